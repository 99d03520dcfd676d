// Visits the screens and public pages: empty, full, offline and failing. Each is saved to
// screenshots/ at 360 × 640, and must have no serious accessibility finding and no sideways spill.
// Those of the accounts, levies, lists and paper books are looked at by their own tests.

import { writeFileSync } from 'node:fs';
import { FUNCTIONS_URL } from '../../dev/addresses';
import { seedSample } from '../../dev/backend/sample';
import samplePeople from '../../dev/backend/samplePeople.json';
import { anyPhone } from '../../dev/backend/world';
import { verifyLink } from '../../functions/domain/receipt';
import { test } from './support/fixtures';
import { LONG_NAME } from './support/intake';
import { look, scrollTo } from './support/look';

const sample = (world) =>
  seedSample(
    world,
    samplePeople.map((person) => ({ ...person, phone: anyPhone() })),
  );

test('screens of signing in and of the account', async ({ newPhone }) => {
  const phone = await newPhone();
  await look(phone, 'auth-welcome', 'Send code');
  await phone.fill({ 'Phone number': '0302123456' });
  await phone.tap('Send code');
  await look(phone, 'auth-welcome-failing', /Use a Ghanaian mobile/);
  const number = anyPhone();
  await phone.fill({ 'Phone number': number });
  await phone.tap('Use password');
  await phone.fill({ Password: number });
  await phone.tap('Sign in');
  await look(phone, 'auth-password-failing', /password is wrong/);
  await phone.tap('Forgot password?');
  await look(phone, 'auth-reset-password', 'Set a new password');
  await phone.back();
  await phone.fill({ Code: await phone.askForCode(number) });
  await look(phone, 'auth-code');
  await phone.tap('Sign in');
  await look(phone, 'auth-name', 'Akwaaba');
  await phone.fill({ 'Your name': 'Yaw Boateng' });
  await phone.tap('Continue');

  await phone.tab('Inbox');
  await look(phone, 'empty-inbox', 'Nothing new');
  await phone.tab('Account');
  await look(phone, 'account', 'Sign out');
  await phone.tap('Set a password');
  await look(phone, 'account-password', 'Save password');
  await phone.back();
  await phone.tap('Receipt printer');
  await phone.choose(/^MTP-II/);
  await look(phone, 'account-printer', 'Test print');
  await phone.back();
  await phone.setSignal(false);
  await phone.tap('Signed-in phones');
  await look(phone, 'account-phones-offline', /as soon as there is signal/);
  await phone.setSignal(true);
  await phone.sees('This phone');
  await phone.back();
  await phone.turnOnLock();
  await phone.leaveFor(3);
  await phone.tap('Cancel the prompt');
  await look(phone, 'auth-unlock', 'Nkae is locked');
});

test('screens of a new event', async ({ newPhone, world }) => {
  const phone = await newPhone(await world.person('Yaw Boateng'));
  await look(phone, 'empty-events', 'No events yet');
  await phone.tap('Create your first event');
  await look(phone, 'event-form', 'Save event');
  await phone.fill({ 'Event name': 'Funeral of Ama' });
  await phone.tap(/^Date/);
  await look(phone, 'event-form-date', 'Cancel');
  await phone.confirm('Cancel');
  await phone.tap('Save event');
  await look(phone, 'empty-dashboard', 'No contributions yet');
  for (const [tile, words] of [
    ['Contributions', 'No contributions yet'],
    ['Announce', 'All read out'],
    ['Team', 'Invite someone'],
  ]) {
    await phone.tap(tile);
    await look(phone, `empty-${tile.toLowerCase()}`, words);
    await phone.back();
  }
  await phone.back();
  await phone.tab('Account');
  await phone.tap('Delete account');
  await look(phone, 'account-delete', 'Deleted with your account');
});

test('screens of recording', async ({ newPhone, world }) => {
  const { eventId, people } = await sample(world);
  const phone = await newPhone(people[0]);
  await look(phone, 'events', 'New event');
  await phone.openEvent();
  await look(phone, 'dashboard');
  await scrollTo(phone.id('by-collector'));
  await look(phone, 'dashboard-lower');
  await phone.tap('Record');
  await phone.save('', '12,50');
  await look(phone, 'record-failing', 'Enter a name.');
  await phone.fill({
    'Phone (optional)': anyPhone(),
    Amount: '150',
    'Contributor name': 'Abena Ɔsɛe',
  });
  await look(phone, 'record');
  await phone.tap(/^More details/);
  await phone.choose('Mobile money');
  await phone.choose('Widow');
  await look(phone, 'record-details', 'Reference');
  await phone.tap('Save');
  const receiptNo = await phone.receiptNumber();
  await look(phone, 'receipt', 'Delivered');
  await scrollTo(phone.role('img', /^QR code/));
  await look(phone, 'receipt-lower');
  await phone.tap('Reprint', 'Print to POS');
  await look(phone, 'receipt-printer-failing', 'Printer not found');
  await phone.tap('Share instead');
  await look(phone, 'receipt-share', 'As a PDF');
  await phone.tap('As an image');
  writeFileSync('screenshots/receipt-shared-image.png', (await phone.sharedFile()).bytes);

  const giver = await newPhone();
  const [entry] = await world.list('contributions', { eventId, receiptNo });
  const visit = async (name, address, words) => {
    await giver.page.goto(address);
    await look(giver, `page-${name}`, words);
  };
  await visit('verify-valid', verifyLink(FUNCTIONS_URL, entry), /Valid/);
  await visit('verify-failing', `${FUNCTIONS_URL}/verify?no=${receiptNo}&code=WRONG`, /No match/);
  await visit('privacy', `${FUNCTIONS_URL}/privacy`, 'What is kept');
  await visit('delete', `${FUNCTIONS_URL}/deleteMyAccount`, 'Send code');

  await phone.tap('Void or correct', /^Void(?! (and|or) )/);
  await look(phone, 'receipt-void-reason', 'Void this contribution?');
  await phone.giveReason('wrong amount', 'Void contribution');
  await phone.sees(/^Void notice from/);
  await scrollTo(phone.id('receipt'));
  await look(phone, 'receipt-void', 'VOID');
  await visit('verify-void', verifyLink(FUNCTIONS_URL, entry), /Void/);
});

test('screens of running the event', async ({ newPhone, world }) => {
  const { eventId, people } = await sample(world);
  const [organiser, agent] = people;
  const [contributionId] = await world.record(eventId, agent, [
    {},
    { contributorName: 'Ama Refused', contributorPhone: '0244444000' },
  ]);
  await agent.call('requestVoid', {
    eventId,
    contributionId,
    requestId: contributionId,
    reason: 'He gave 500, not 50',
  });
  await agent.call('inviteMember', {
    eventId: await world.event(agent),
    phone: organiser.phone,
    role: 'agent',
  });
  await organiser.call('inviteMember', { eventId, phone: anyPhone(), role: 'agent' });
  const phone = await newPhone(organiser);
  await phone.tab('Inbox');
  await look(phone, 'inbox', 'Invitation');
  await phone.tab('Events');
  await phone.tap('Search all events');
  await phone.fill({ 'Name, phone or receipt number': 'kofi' });
  await look(phone, 'search', 'Kofi Mensah');
  await phone.back();
  await phone.openEvent();
  await phone.tap('Contributions');
  await look(phone, 'contributions', '47 contributions');
  await phone.tap('Filters');
  await look(phone, 'contributions-filters', 'Show 47 contributions');
  await phone.confirm('Show 47 contributions');
  await phone.back();
  await phone.tap('Announce');
  await phone.button('Announced').first().click();
  await look(phone, 'announce', 'Undo');
  await phone.back();
  await phone.tap('Team');
  await look(phone, 'team', 'Waiting for an answer');
  await phone.tap(/^Akua/);
  await look(phone, 'team-member', 'Remove from the team');
  await phone.confirm('Done');
  await phone.back();
  await phone.tap('Settings');
  await look(phone, 'settings', 'SMS receipts');
  await scrollTo(phone.button('Add a recipient'));
  await look(phone, 'settings-lower');
  await phone.tap(/^Close event/);
  await look(phone, 'settings-close', 'Close this event?');
  await phone.confirm('Close event');
  await phone.back();
  await world.record(eventId, agent, [{}, { contributorName: 'Yaa Darko' }]);
  await look(phone, 'dashboard-closed', /^2 conflicts/, '1 request to answer', '1 failed SMS');
  await phone.tap('1 failed SMS');
  await look(phone, 'unsent', 'Receipts not delivered');
  await phone.tap('Back', '1 request to answer');
  await look(phone, 'attention', 'Grant void');
  await phone.tap('Decline');
  await look(phone, 'empty-attention', 'All answered');
  await phone.back();
  await phone.tap(/^2 conflicts/);
  await look(phone, 'conflicts', 'Reopen event');
});

test('screens with the longest names, the largest amounts and no signal', async ({
  newPhone,
  world,
}) => {
  const organiser = await world.person(LONG_NAME);
  const givenTo = LONG_NAME.slice(0, 59).trim();
  const eventId = await world.event(organiser, {
    name: `Funeral of ${LONG_NAME}`.slice(0, 80),
    type: 'one_week',
    recipients: [givenTo],
  });
  const gift = {
    contributorName: LONG_NAME,
    from: LONG_NAME,
    givenTo,
    amountPesewas: '999,999.99',
  };
  await world.record(eventId, organiser, Array(12).fill(gift));
  const phone = await newPhone(organiser);
  await phone.sees('12 contributions');
  await phone.setSignal(false);
  await look(phone, 'long-events', /No signal/);
  await phone.openEvent();
  await phone.tap('Record');
  await phone.save(LONG_NAME, '777,777.77');
  await look(phone, 'long-record-confirm', 'Is this amount right?');
  await phone.confirm('Go back');
  await look(phone, 'long-record');
  await phone.tap('Save', 'Yes, save it');
  await look(phone, 'long-receipt', 'PROVISIONAL');
  await phone.back(2);
  await look(phone, 'long-dashboard', '1 not synced');
  await phone.setSignal(true);
  for (const [tile, words] of [
    ['Contributions', '13 contributions'],
    ['Announce', /^To read/],
  ]) {
    await phone.tap(tile);
    await look(phone, `long-${tile.toLowerCase()}`, words);
    await phone.back();
  }
});

test('screens of a team with the longest names', async ({ newPhone, world }) => {
  const [owner, member, former] = await Promise.all(
    ['Yaw Boateng', LONG_NAME, LONG_NAME].map((name) => world.person(name)),
  );
  const eventId = await world.event(owner, {
    team: [member, former].map((each) => [each, 'agent']),
  });
  for (const each of [member, former]) await world.record(eventId, each);
  await owner.call('removeMember', { eventId, userId: former.uid });
  await world.record(eventId, former);
  await member.call('inviteMember', {
    eventId: await world.event(member, { name: `Memorial of ${LONG_NAME}`.slice(0, 80) }),
    phone: owner.phone,
    role: 'organiser',
  });
  const phone = await newPhone(owner);
  await look(phone, 'long-invitation', 'Accept', '2 contributions');
  await phone.openEvent();
  await phone.tap(/^1 conflict/);
  await look(phone, 'long-conflicts', /^Void all from/);
  await phone.tap(/^Void all from/);
  await look(phone, 'long-conflicts-stop', 'Void and stop');
  await phone.confirm('Cancel');
  await phone.tap('Back', 'Team', /^Nana/);
  await phone.role('radio', 'Organiser', phone.page.getByRole('dialog')).click();
  await look(phone, 'long-team-role', 'Change role');
});

// The books belong to the family: nobody can seize or spoil them, and people are told what changes.

import { anyPhone } from '../../dev/backend/world';
import { formatPhone, toE164 } from '../../functions/domain/phone';
import { expect, test } from './support/fixtures';
import { look } from './support/look';

const promoteAgent = ({ eventId, organiser, agent }) =>
  organiser.call('changeRole', { eventId, userId: agent.uid, role: 'organiser' });

test("Trust: a co-organiser is offered no way to change the owner's role", async ({ funeral }) => {
  await promoteAgent(funeral);
  const phone = await funeral.open(funeral.agent);
  await phone.tap('Team');
  await phone.sees('Invite someone');
  await phone.text('Yaw Boateng').click();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.button(/^Yaw Boateng/)).toHaveCount(0);
});

test('Trust: a change of role is confirmed first', async ({ funeral }) => {
  const role = async () => (await funeral.event()).roster[funeral.agent.uid].role;
  const phone = await funeral.open();
  async function chooseOrganiser() {
    await phone.tap(/^Akua Frimpong/);
    await phone.role('radio', 'Organiser', phone.page.getByRole('dialog')).click();
  }
  await phone.tap('Team');
  await chooseOrganiser();
  await look(phone, 'team-role', 'Make Akua Frimpong an organiser?');
  await phone.confirm('Cancel');
  expect(await role()).toBe('agent');

  await chooseOrganiser();
  await phone.confirm('Change role');
  await expect(phone.button(/^Akua Frimpong/)).toContainText('Organiser');
  expect(await role()).toBe('organiser');
});

test('Trust: a member is told of a new role, of owning the event and of removal', async ({
  funeral,
  newPhone,
}) => {
  const { eventId, organiser, agent } = funeral;
  const phone = await newPhone(agent);
  await phone.tab('Inbox');
  await organiser.call('changeRole', { eventId, userId: agent.uid, role: 'announcer' });
  await phone.sees('You are now an announcer.');

  await organiser.call('handOverEvent', { eventId, userId: agent.uid });
  await phone.tap(/You are now the owner of this event/);
  await phone.sees('Organiser · Owner · You');
  await phone.back();

  await agent.call('handOverEvent', { eventId, userId: organiser.uid });
  await organiser.call('removeMember', { eventId, userId: agent.uid });
  await look(phone, 'inbox-removed', /^You were removed from the team/);
  await phone.tap(/You were removed from the team/);
  await expect(phone.button('Mark read', phone.card('notification', 'removed'))).toHaveCount(0);
  await phone.sees(/^You were removed from the team/);
});

test('Trust: an organiser is told of a declined invitation', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser } = funeral;
  const guest = await world.person('Kwame Antwi');
  await organiser.call('inviteMember', { eventId, phone: guest.phone, role: 'agent' });
  await guest.call('answerInvitation', { eventId, accept: false });
  const phone = await newPhone(organiser);
  await phone.tab('Inbox');
  await phone.tap(/declined the invitation/);
  await phone.sees('Invite someone');
});

test('Trust: an organiser is told when someone who holds cash deletes their account', async ({
  funeral,
  world,
  newPhone,
}) => {
  await world.record(funeral.eventId, funeral.agent);
  await funeral.agent.deleteAccount();
  const phone = await newPhone(funeral.organiser);
  await phone.tab('Inbox');
  await phone.tap(/A member who holds GHS 50.00 deleted their account/);
  await phone.sees('Former member', 'In hand', 'GHS 50.00');
});

test('Trust: a recorder is told that their conflict was admitted', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser, agent } = funeral;
  await organiser.call('closeEvent', { eventId });
  const [contributionId] = await world.record(eventId, agent);
  await organiser.call('reopenEvent', { eventId });
  await organiser.call('admitContribution', { eventId, contributionId });
  const phone = await newPhone(agent);
  await phone.tab('Inbox');
  await phone.tap(/An organiser admitted a conflict/);
  expect(await phone.receiptNumber()).toMatch(/00001$/);
});

test('Trust: an invitation names its sender, and is accepted on the Events tab', async ({
  funeral,
  newPhone,
}) => {
  const { eventId, organiser } = funeral;
  const number = anyPhone();
  await organiser.call('inviteMember', { eventId, phone: number, role: 'agent' });
  const phone = await newPhone();
  await phone.signIn(number, 'Kwame Antwi');
  await look(phone, 'events-invited', 'Yaw Boateng invites you to join as an agent.');
  await phone.setSignal(false);
  await phone.tap('Accept');
  await look(phone, 'events-invited-offline', /There is no signal/);
  await phone.setSignal(true);
  await phone.tap('Accept');
  await expect(phone.id('invitation')).toHaveCount(0);
  await phone.openEvent();
});

test('Trust: an organiser can share a ready invitation', async ({ funeral }) => {
  const number = formatPhone(toE164(anyPhone()));
  const phone = await funeral.open();
  await phone.tap('Team');
  await phone.fill({ 'Phone number': number });
  await phone.tap('Send invitation');
  await look(phone, 'team-invited', 'Waiting for an answer');
  await phone.tap(`Share the invitation to ${number}`);
  expect((await phone.sharedFile()).bytes.toString()).toBe(
    `Yaw Boateng invites you to help at Funeral of Ama as an agent. Install the Nkae app, sign in with ${number}, and tap Accept.`,
  );
});

test("Trust: an organiser voids all of a former member's filings, and stops any more", async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  const former = await funeral.open(agent);
  await former.recordOffline(['Yaa Darko', '20']);
  await organiser.call('removeMember', { eventId, userId: agent.uid });
  await world.record(eventId, agent, Array(3).fill({ collectorId: organiser.uid }));

  const phone = await funeral.open();
  await phone.tap(/^3 conflicts/);
  await expect(phone.card('entry', 'Akua Frimpong')).toHaveCount(3);
  await look(phone, 'conflicts-former', 'Void all from Akua Frimpong');
  await phone.tap('Void all from Akua Frimpong');
  await look(phone, 'conflicts-stop', /their 3 conflicts worth GHS\s150.00/);
  await phone.giveReason('No such gifts', 'Void and stop');
  await phone.sees('No conflicts');

  await former.setSignal(true);
  await former.tap(/1 needs a look/);
  await look(former, 'queue-stopped', '1 contribution of GHS 20.00 is only on this phone');
  await former.tap('Dismiss');
  await former.confirm('Remove');
  await former.sees('Everything is synced');
  expect(await funeral.entries()).toMatchObject(Array(3).fill({ status: 'void' }));
});

test('Trust: a former member who files only requests can be stopped too', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  const ids = await world.record(eventId, agent, [{}, { contributorName: 'Yaa Darko' }]);
  await organiser.call('removeMember', { eventId, userId: agent.uid });
  await world.record(
    eventId,
    agent,
    ids.map((replacesId) => ({ replacesId, amountPesewas: '5', correctionReason: 'It was 5' })),
  );
  const phone = await funeral.open();
  await phone.tap('2 requests to answer', 'Decline all from Akua Frimpong');
  await look(phone, 'attention-stop', 'Decline and stop');
  await phone.giveReason('Not true', 'Decline and stop');
  await phone.sees('All answered');
  expect(await funeral.event()).toMatchObject({
    roster: { [agent.uid]: { stopped: true } },
    summary: { totalPesewas: 10000 },
  });
});

test("Trust: saving an event's form keeps what another organiser changed meanwhile", async ({
  funeral,
}) => {
  await promoteAgent(funeral);
  const day = new Date().getUTCDate() === 15 ? 16 : 15;
  const [first, second] = await Promise.all([funeral.open(), funeral.open(funeral.agent)]);
  await second.tap('Settings', /^Rename/);
  await second.fill({ 'Venue (optional)': 'Old Tafo' });

  await first.tap('Settings', /^Rename/, /^Date/);
  await first.page.getByTestId(new RegExp(`day-\\d+-${new Date().getUTCMonth()}-${day}$`)).click();
  await first.fill({ 'Event name': 'Funeral of Ama Serwaa' });
  await first.tap('Save event');
  await first.sees('Settings', 'Funeral of Ama Serwaa');

  await second.tap('Save event');
  await second.sees('SMS receipts');
  expect(await funeral.event()).toMatchObject({
    name: 'Funeral of Ama Serwaa',
    date: expect.stringMatching(`-${day}$`),
    venue: 'Old Tafo',
  });
});

test('Trust: a new name reaches invitations and the inbox', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser } = funeral;
  const guest = await world.person('Kwame Antwi');
  await organiser.call('inviteMember', { eventId, phone: guest.phone, role: 'agent' });
  const [phone, invited] = await Promise.all([funeral.open(), newPhone(guest)]);
  await invited.tab('Inbox');
  await invited.sees('Funeral of Ama');

  await phone.tap('Settings', /^Rename/);
  await phone.fill({ 'Event name': 'Funeral of Ama Serwaa' });
  await phone.tap('Save event');
  await expect(invited.card('notification', 'Invitation')).toContainText('Funeral of Ama Serwaa');
  await invited.tab('Events');
  await expect(invited.id('invitation')).toContainText('Funeral of Ama Serwaa');
});

test('Trust: an honoree corrected before any gift gives the receipts their letters', async ({
  world,
  newPhone,
}) => {
  const owner = await world.person('Yaw Boateng');
  await world.event(owner, { honoree: 'Kfoi Annan' });
  const phone = await newPhone(owner);
  await phone.openEvent();
  await phone.tap('Settings', /^Rename/);
  await phone.fill({ 'Deceased or honoree (optional)': 'Kofi Annan' });
  await phone.tap('Save event');
  await phone.sees('SMS receipts');
  await phone.tap('Back', 'Record');
  await phone.save('Yaa Darko', '20');
  expect(await phone.receiptNumber()).toMatch(/^KOF-\d{4}-00001$/);
});

test('Trust: the owner can delete an event, but only while it has no records', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser, agent } = funeral;
  await world.record(await world.event(organiser, { name: 'Memorial of Esi' }), organiser);
  await promoteAgent(funeral);
  const [phone, other] = await Promise.all([newPhone(organiser), funeral.open(agent)]);
  await phone.openEvent('Memorial of Esi');
  for (const each of [phone, other]) {
    await each.tap('Settings');
    await each.sees('Close event');
    await expect(each.button(/^Delete event/)).toHaveCount(0);
  }

  await phone.back(2);
  await phone.openEvent();
  await phone.tap('Settings', /^Delete event/);
  await look(phone, 'settings-delete', 'Delete this event?');
  await phone.confirm('Delete event');
  await phone.sees('New event', 'Memorial of Esi');
  await expect(phone.text('Funeral of Ama')).toHaveCount(0);
  expect(await world.read(`events/${eventId}`)).toBeNull();

  await other.tap('Back to events');
  await other.tab('Inbox');
  await other.sees('The owner deleted this event, which had no records.');
});

test('Trust: the accounts tell namesakes and former members apart', async ({ world, newPhone }) => {
  const [owner, ...members] = await Promise.all(
    ['Yaw Boateng', 'Kofi Owusu', 'Kofi Owusu', 'Esi Badu', 'Abena Ofori'].map((name) =>
      world.person(name),
    ),
  );
  const eventId = await world.event(owner, { team: members.map((each) => [each, 'agent']) });
  for (const [at, member] of members.entries()) {
    await world.record(eventId, member, [{ amountPesewas: `${at + 1}0` }]);
  }
  for (const member of members.slice(2)) await member.deleteAccount();

  const phone = await newPhone(owner);
  await phone.openEvent();
  await phone.tap('Accounts');
  for (const [name, amount] of [
    ['Kofi Owusu (1)', 'GHS 10.00'],
    ['Kofi Owusu (2)', 'GHS 20.00'],
    ['Former member (1)', 'GHS 30.00'],
    ['Former member (2)', 'GHS 40.00'],
  ]) {
    await expect(phone.card('pocket', name)).toContainText(amount);
  }
  await phone.tap('Back', 'Team');
  await expect(phone.button(/^Kofi Owusu \(2\)/)).toContainText(formatPhone(members[1].phone));
  await look(phone, 'team-namesakes');
});

test('Trust: deleting an account says that an event in which others recorded is kept', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser, agent } = funeral;
  await world.record(eventId, agent);
  await organiser.call('removeMember', { eventId, userId: agent.uid });
  const phone = await newPhone(organiser);
  await phone.tab('Account');
  await phone.tap('Delete account');
  await look(phone, 'account-delete-kept', 'Kept, with no members');
  await phone.fill({ 'Type DELETE to confirm': 'DELETE' });
  await phone.tap('Delete my account');
  await phone.sees('Send code');
  expect(await funeral.entries()).toMatchObject([{ status: 'recorded' }]);
});

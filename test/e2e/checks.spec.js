// The twelve acceptance checks.

import { FUNCTIONS_URL } from '../../dev/addresses';
import { anyPhone } from '../../dev/backend/world';
import { messagesTo } from '../../dev/browser/Phone';
import { verifyLink } from '../../functions/domain/receipt';
import { expect, test } from './support/fixtures';
import { publicPage } from './support/paper';

const YEAR = new Date().getUTCFullYear();

test('Check 1: phone code sign-in', async ({ newPhone, world }) => {
  const phone = await newPhone();
  await phone.signIn('0241234567', 'Ama Serwaa');
  await expect(phone.button('Create your first event')).toBeVisible();
  expect(await world.list('users', { phone: '+233241234567' })).toMatchObject([
    { displayName: 'Ama Serwaa' },
  ]);
});

test('Check 2: event creation', async ({ newPhone, world }) => {
  const phone = await newPhone(await world.person('Yaw Boateng'));
  await phone.tap('Create your first event');
  await phone.fill({ 'Event name': 'Fu' });
  await phone.tap('Save event');
  await phone.sees('Use at least 3 characters.');
  await phone.fill({ 'Event name': 'Funeral of Ama' });
  await phone.choose('Funeral');
  await phone.tap('Save event');
  await expect(phone.id('total')).toHaveText('GHS 0.00');
  await phone.sees('Funeral of Ama', '0 contributors');
});

test('Check 3: recording a contribution', async ({ funeral, page }) => {
  const phone = await funeral.open();
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '50.00');
  const number = await phone.receiptNumber();
  expect(number).toBe(`AMA-${YEAR}-00001`);
  await phone.sees('Kofi Mensah', 'GHS 50.00', 'Fifty Ghana Cedis Only', 'Yaw Boateng', 'Recorded');

  await page.goto(`${FUNCTIONS_URL}/verify`);
  await page.getByLabel('Receipt number').fill(number);
  await page.getByLabel('Verification code').fill(await phone.id('receipt-code').textContent());
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByRole('main')).toContainText(/Valid.*Funeral of Ama.*GHS 50.00/s);

  await phone.back(2);
  await expect(phone.id('total')).toHaveText('GHS 50.00');
});

test('Check 4: amount validation', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '0');
  await phone.sees('The amount must be at least 0.01.');
  await phone.save('Kofi Mensah', '12.345');
  await phone.sees('An amount has at most two decimal places.');
  await expect(phone.field('Amount')).toHaveValue('12.345');
  expect(await funeral.entries()).toEqual([]);
});

test('Check 5: offline recording', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.recordOffline(['Kofi Mensah', '50'], ['Abena Serwaa', '120.50']);
  await expect(phone.id('entry')).toContainText([/P-[0-9A-F]{8}/, /P-[0-9A-F]{8}/]);
  await phone.sees('2 not synced', 'GHS 170.50 more not yet synced');
  await expect(phone.id('total')).toHaveText('GHS 0.00');

  await phone.setSignal(true);
  await expect(phone.id('total')).toHaveText('GHS 170.50');
  await expect(phone.id('entry')).toContainText([`AMA-${YEAR}-00002`, `AMA-${YEAR}-00001`]);
  await expect(phone.id('entry')).toContainText(['Abena Serwaa', 'Kofi Mensah']);
  await expect(phone.text(/not (yet )?synced/)).toHaveCount(0);
  expect((await funeral.event()).summary.totalPesewas).toBe(17050);
});

test('Check 6: agent role limits', async ({ funeral, newPhone }) => {
  const number = anyPhone();
  const organiser = await funeral.open();
  await expect(organiser.button('Settings')).toBeVisible();
  await organiser.tap('Team');
  await organiser.fill({ 'Phone number': number });
  await organiser.choose('Agent');
  await organiser.tap('Send invitation');
  await organiser.sees('Waiting for an answer');

  const agent = await newPhone();
  await agent.signIn(number, 'Kwame Antwi');
  await agent.tab('Inbox');
  await agent.tap('Accept');
  await agent.openEvent();
  await organiser.sees('Kwame Antwi');
  await expect(agent.button(/Settings|Accounts/)).toHaveCount(0);
  await agent.tap('Record');
  await agent.save('Kofi Mensah', '50');
  await agent.receiptNumber();
  await expect(agent.button('A mistake?')).toBeVisible();
  await expect(agent.button(/void|settings/i)).toHaveCount(0);
});

test('Check 7: voiding', async ({ funeral, world, browser }) => {
  const gifts = [{}, { contributorName: 'Yaa Darko', amountPesewas: 2000 }];
  const [id] = await world.record(funeral.eventId, funeral.agent, gifts);
  const phone = await funeral.open();
  await expect(phone.id('total')).toHaveText('GHS 70.00');
  await phone.tap(/^Kofi Mensah/);
  await phone.putRight('Void');
  await phone.giveReason('no', 'Void contribution');
  await phone.sees('Use at least 5 characters.');
  await phone.giveReason('wrong amount', 'Void contribution');
  await phone.sees('VOID');
  await phone.back();
  await expect(phone.id('total')).toHaveText('GHS 20.00');

  const link = verifyLink(FUNCTIONS_URL, await world.read(`contributions/${id}`));
  expect(await publicPage(browser, link)).toContain('Void');

  await phone.back();
  await phone.tab('Inbox, 1 unread');
  await phone.tap(/^Receipt voided.*wrong amount/);
  await phone.sees('VOID', 'Kofi Mensah');
});

test('Check 8: closed event', async ({ funeral }) => {
  const agent = await funeral.open(funeral.agent);
  await agent.recordOffline(['Kofi Mensah', '50']);

  const organiser = await funeral.open();
  await organiser.tap('Settings', /^Close event/);
  await organiser.sees(/Contributions still on other phones will come back as conflicts/);
  await organiser.confirm('Close event');
  await organiser.back();
  await organiser.sees(/This event is closed/);
  await expect(organiser.button('Record')).toHaveCount(0);

  await agent.setSignal(true);
  await organiser.sees('1 conflict of GHS 50.00 is outside the total.');
  await expect(organiser.id('total')).toHaveText('GHS 0.00');
  await expect(agent.button('Record')).toHaveCount(0);
  await agent.back();
  await agent.tab('Inbox');
  await agent.tap(/^Conflict/);
  await expect(agent.id('conflict-sum')).toHaveText('GHS 50.00');
  await agent.sees('It arrived after the event was closed.');
});

test('Check 9: search', async ({ funeral, world }) => {
  const gifts = Array.from({ length: 30 }, (_, at) => ({ contributorName: `Giver ${at + 1}` }));
  await world.record(funeral.eventId, funeral.agent, gifts);
  const phone = await funeral.open();
  await phone.tap('Contributions');
  await phone.sees('30 contributions', 'GHS 1,500.00');
  await phone.fill({ Search: 'nobody' });
  await phone.sees('No matches');
  await phone.fill({ Search: `AMA-${YEAR}-00017` });
  await phone.sees('1 contribution');
  await phone.id('entry').click();
  expect(await phone.receiptNumber()).toBe(`AMA-${YEAR}-00017`);
  await phone.sees('Giver 17');
});

test('Check 10: SMS sender name', async ({ funeral, world }) => {
  const giver = anyPhone();
  const phone = await funeral.open();
  await phone.tap('Settings');
  await phone.fill({ 'Sender name': 'AMAFUNERAL' });
  await phone.tap('Save sender name');
  await phone.sees('The sender name is saved.');
  await phone.back();

  // Held back, so that the log can be seen as sent before the app learns that it was delivered.
  await phone.intercept('checkDelivery', (route) => route.abort());
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '50', { 'Phone (optional)': giver });
  await expect(phone.id('sms')).toContainText(/Sent.*Receipt from AMAFUNERAL/);
  expect(await world.list('smsLogs', { eventId: funeral.eventId })).toMatchObject([
    { sender: 'AMAFUNERAL', status: 'sent' },
  ]);
  expect(messagesTo(giver)).toMatchObject([{ sender: 'AMAFUNERAL' }]);

  await phone.page.unrouteAll();
  await phone.back(2);
  await phone.tap(/^Kofi Mensah/);
  await phone.sees('Delivered');
});

test('Check 11: reprint', async ({ funeral, world }) => {
  await world.record(funeral.eventId, funeral.agent);
  const phone = await funeral.open(funeral.agent);
  await phone.tap(/^Kofi Mensah/);
  await phone.receiptNumber();
  await expect(phone.text('REPRINT')).toHaveCount(0);
  await phone.tap('Reprint');
  await phone.sees('REPRINT');
  await expect.poll(funeral.entries).toMatchObject([{ reprintCount: 1 }]);
  await phone.sees('Reprinted once');
});

test('Check 12: biometric lock', async ({ funeral, newPhone }) => {
  const phone = await newPhone(funeral.organiser);
  await phone.turnOnLock();
  await phone.openEvent();

  await phone.leaveFor(3);
  await phone.sees('Nkae is locked');
  await expect(phone.text(/Funeral of Ama|GHS/)).toHaveCount(0);
  await phone.tap('Cancel the prompt');
  await phone.sees('Nkae is locked');
  await phone.tap('Unlock', 'Touch the sensor');
  await expect(phone.id('total')).toHaveText('GHS 0.00');
});

// At the donation table: quick entry, corrections and the announcer.

import { anyPhone } from '../../dev/backend/world';
import { messagesTo } from '../../dev/browser/Phone';
import { expect, test } from './support/fixtures';
import { holdReply } from './support/replies';
import { countTaps, lists } from './support/table';

test('from one giver to the next takes the typed name and three taps', async ({ funeral }) => {
  const phone = await funeral.open(funeral.agent);
  await phone.setSignal(false);
  await phone.tap('Record');
  const taps = await countTaps(phone);

  for (const name of ['Kofi Mensah', 'Yaa Darko']) {
    await expect(phone.field('Contributor name')).toBeFocused();
    await expect(phone.field('Contributor name')).toBeEmpty();
    await expect(phone.field('Amount')).toBeEmpty();
    for (const needed of [
      phone.field('Contributor name'),
      phone.field('Amount'),
      phone.role('radio', '100'),
      phone.button('Save'),
    ]) {
      await expect(needed).toBeInViewport({ ratio: 1 });
    }
    await phone.page.keyboard.type(name);
    await phone.choose('100');
    await phone.sees('One Hundred Ghana Cedis Only');
    await phone.tap('Save');
    await expect(phone.id('receipt')).toContainText(name);
    await phone.tap('Next contribution');
  }
  expect(await taps()).toBe(2 * 3);
  await phone.sees('2 not synced');
});

test('GHS 10,000 or more is confirmed in words', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '1000000');
  await expect(phone.page.getByRole('dialog')).toContainText(
    /One Million Ghana Cedis Only.*old cedis, it is GHS\s100.00/,
  );
  await phone.confirm('Go back');
  await phone.save('Kofi Mensah', '10,000');
  await phone.confirm('Yes, save it');
  await expect.poll(funeral.entries).toMatchObject([{ amountPesewas: 1_000_000 }]);
});

/** Records GHS 500 with no signal, and corrects it to GHS 50 before the signal returns. */
async function mistypeAndCorrect(phone, giver, way) {
  await phone.setSignal(false);
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '500', { 'Phone (optional)': giver });
  await phone.putRight(way);
  await expect(phone.field('Amount')).toHaveValue('500.00');
  await phone.fill({ Amount: '50' });
  await phone.tap('Save');
  await phone.sees('Fill this in.');
  await phone.fill({ Reason: 'One zero too many' });
  await phone.tap('Save');
  await expect(phone.id('receipt')).toContainText(/Kofi Mensah.*GHS 50.00.*ReplacesP-/);
  await phone.setSignal(true);
  await expect(phone.id('receipt')).toContainText(/ReplacesAMA-\d+-00001/);
}

test('an organiser corrects a typo offline, and the giver hears only the right amount', async ({
  funeral,
}) => {
  const giver = anyPhone();
  const phone = await funeral.open();
  await mistypeAndCorrect(phone, giver, 'Void and re-enter');
  expect(await phone.receiptNumber()).toMatch(/-00002$/);
  await phone.tap('Open the replaced receipt');
  await expect(phone.id('receipt')).toContainText(/VOID.*Replaced byAMA-\d+-00002/);
  await phone.back();
  await phone.tap('Next contribution');
  await expect(phone.field('Contributor name')).toBeEmpty();
  await phone.back();
  await expect(phone.id('total')).toHaveText('GHS 50.00');
  await expect
    .poll(() => messagesTo(giver))
    .toMatchObject([{ text: expect.stringContaining('GHS 50.00') }]);
});

test('an agent asks for a void offline, and the organiser grants it from the inbox', async ({
  funeral,
  newPhone,
}) => {
  const giver = anyPhone();
  await mistypeAndCorrect(await funeral.open(funeral.agent), giver, 'Ask for a correction');
  const organiser = await newPhone(funeral.organiser);
  await organiser.tab('Inbox');
  await organiser.sees(/One zero too many/, 'GHS 500.00 → GHS 50.00');
  expect((await funeral.event()).summary.totalPesewas).toBe(50000);
  await organiser.tap('Grant correction');
  await organiser.sees('Receipt voided');
  expect((await funeral.event()).summary.totalPesewas).toBe(5000);
  await expect
    .poll(() => messagesTo(giver))
    .toMatchObject([{ text: expect.stringContaining('GHS 50.00') }]);
});

test('two announcers share one list, with undo, and marks wait for signal', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  await organiser.call('changeRole', { eventId, userId: agent.uid, role: 'announcer' });
  const [, , , mistaken] = await world.record(eventId, organiser, [
    { from: 'Kumasi' },
    { contributorName: 'Yaa Darko', amountPesewas: 77700, announce: 'name_only' },
    { contributorName: 'Secret Friend', amountPesewas: 88800, announce: 'none' },
    { contributorName: 'Esi Quaye' },
  ]);
  const [first, second] = await Promise.all([funeral.open(agent), funeral.open()]);
  await expect(first.id('entry')).toHaveText([
    /Esi Quaye/,
    /A well-wisherPrivate/,
    /Yaa DarkoPrivate/,
    /Kofi Mensah/,
  ]);
  await Promise.all([first.tap('Announce'), second.tap('Announce')]);
  await lists(first, 'Kofi MensahGHS 50.00from Kumasi', 'Yaa Darko', 'Esi Quaye');
  expect(await first.stored()).not.toMatch(/Secret|\b(77700|88800)\b/);
  expect(await first.desk('awake')).toBe(true);

  const mark = (phone, name) => phone.button('Announced', phone.card('announcement', name)).click();
  await mark(first, 'Kofi Mensah');
  await expect(second.card('announcement', 'Kofi Mensah')).toHaveCount(0);
  await first.tap('Undo');
  await second.sees('To read (3)');
  await organiser.call('voidContribution', {
    eventId,
    contributionId: mistaken,
    reason: 'Entered twice',
  });
  await first.sees('To read (2)');

  await first.setSignal(false);
  await mark(first, 'Yaa Darko');
  await lists(first, 'Kofi Mensah');
  await first.sees('1 change not synced');
  await first.setSignal(true);
  await lists(second, 'Kofi Mensah');
  await first.back();
  await expect.poll(() => first.desk('awake')).toBe(false);
});

test('one tap hides the amounts from onlookers', async ({ funeral, world }) => {
  await world.record(funeral.eventId, funeral.agent, [
    {},
    { kind: 'foreign', foreignCurrency: 'GBP', foreignAmount: '20' },
  ]);
  const phone = await funeral.open();
  await phone.tap('Hide amounts');
  await expect(phone.text(/GHS|GBP/)).toHaveCount(0);
  await phone.tap('Show amounts');
  await expect(phone.id('total')).toHaveText('GHS 50.00');
});

test('a double tap on Admit admits one conflict', async ({ funeral, world }) => {
  const { eventId, organiser, agent } = funeral;
  await organiser.call('closeEvent', { eventId });
  await world.record(eventId, agent, [{}, { contributorName: 'Yaa Darko' }]);
  await organiser.call('reopenEvent', { eventId });
  const phone = await funeral.open();
  await phone.tap(/^2 conflicts/);
  await phone.button('Admit').first().dblclick({ delay: 60 });
  const statuses = async () => (await funeral.entries()).map(({ status }) => status).sort();
  await expect.poll(statuses).toEqual(['conflict', 'recorded']);
  await phone.sees('1 contribution outside the total');
});

test('a message goes when it stops being true', async ({ funeral, world }) => {
  await world.record(funeral.eventId, funeral.agent);
  const phone = await funeral.open();
  await phone.tap('Settings');
  await phone.fill({ 'Sender name': 'AMAFUNERAL' });
  await phone.tap('Save sender name');
  await phone.sees('The sender name is saved.');
  await phone.fill({ 'Sender name': 'AMA' });
  await expect(phone.text('The sender name is saved.')).toHaveCount(0);

  await phone.tap(/^Rename or edit/);
  const reply = await holdReply(phone, 'updateEvent');
  await phone.fill({ 'Event name': 'Funeral of Ama Serwaa' });
  await phone.tap('Save event');
  await reply.carriedOut;
  await phone.back();
  await phone.sees('Leave while it is saving?');
  await reply.deliver();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);

  await phone.tap('Back', 'Contributions');
  await phone.sees('1 contribution');
  await phone.setSignal(false);
  await phone.tap('Export CSV');
  await phone.sees(/There is no signal/);
  await phone.setSignal(true);
  await phone.sees('The signal is back. Try again.');
  await expect(phone.text(/There is no signal/)).toHaveCount(0);
});

// A treasurer's other days: handovers, a budget, a deficit, old records and a small funeral.

import { randomUUID } from 'node:crypto';
import { UNSTATED, handsOf } from '../../functions/domain/accounts/parties';
import { toDay } from '../../functions/domain/time';
import { changeBook } from '../../functions/src/book/change';
import { expect, test } from './support/fixtures';
import { look, scrollTo } from './support/look';
import {
  expectAccounts,
  expectRows,
  pick,
  readStatement,
  saveForm,
  shareAccounts,
  shareWorkbook,
} from './support/treasurer';

const LONG_NAME = 'Obaapanyin Akosua Nyarko Agyemang-Prempeh of Ejisu';
const LONG_EXPENSE = 'Canopies, chairs and the public address system';

test('a small funeral sees no loans, recipients or occasions, on screen or on paper', async ({
  funeral,
  world,
  page,
}) => {
  const phone = await funeral.open();
  await phone.tap('Accounts');
  await look(phone, 'accounts-empty', 'Nobody holds any yet.');
  await phone.tap('Expenses');
  await look(phone, 'expenses-empty', 'No expenses yet');
  await phone.tap('Back', 'Settle');
  await look(phone, 'settle-empty', 'Nobody is owed anything');
  await expect(phone.text(/own contributions|Overpaid/)).toHaveCount(0);
  await phone.back();

  await world.record(funeral.eventId, funeral.organiser, [
    { contributorName: '=Kofi Mensah', contributorPhone: '0302123456' },
    { contributorName: 'Yaa Darko', amountPesewas: '20' },
  ]);
  await expectAccounts(phone, 'GHS 70.00', 'GHS 0.00', 'GHS 70.00');
  await look(phone, 'accounts-small');
  const unused =
    /loan|recipient|occasion|foreign|cheque|charge|shares|who is still owed|movements/i;
  await expect(phone.text(unused)).toHaveCount(0);
  await phone.tap('Move money');
  await look(phone, 'accounts-move-menu');
  await expect(phone.text('Change foreign notes')).toHaveCount(0);
  await phone.tap('Cancel', 'Statement');
  await look(phone, 'accounts-statement-menu');
  await phone.confirm('Cancel');

  const full = await shareAccounts(phone, 'Full statement');
  expect(await readStatement(page, full, 'small-statement')).not.toMatch(unused);
  expect((await shareAccounts(phone, 'Short text')).bytes.toString()).not.toMatch(unused);
  const { Summary, Contributions } = await shareWorkbook(phone);
  expect(Summary.join()).not.toMatch(unused);
  expect(Contributions[1]).toEqual(expect.arrayContaining(['=Kofi Mensah', '030 212 3456', 50]));
});

test('cash, cheques and notes are handed over, and their receiver confirms it', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  await world.record(eventId, organiser, [
    { amountPesewas: '912,345.50' },
    { contributorName: 'Ejisu Credit Union', amountPesewas: '500,000', method: 'cheque' },
    {
      contributorName: 'Efua Quaye',
      kind: 'foreign',
      foreignCurrency: 'GBP',
      foreignAmount: '500',
    },
  ]);
  const [phone, receiver] = await Promise.all([funeral.open(), funeral.open(agent)]);
  await phone.tap('Accounts');
  await look(phone, 'accounts-large', 'and GBP 500.00');
  await phone.card('pocket', 'Yaw Boateng').click();
  await look(phone, 'movements-large', 'Cheques');
  await phone.tap('Record a handover', 'Save');
  await look(phone, 'handover-form', /^Holds GHS\s1,412,345.50 \+ GBP\s500.00/);
  await phone.tap(/^To: /);
  await look(phone, 'handover-picker');
  await phone.choose(/^Akua/);
  await phone.fill({ 'Notes in GBP': '5000' });
  await phone.tap('Save');
  await look(phone, 'handover-many-notes', /^You are recording GBP\s5,000.00.$/);
  await phone.confirm('Go back');
  await phone.fill({ Cash: '900000', Cheques: '500000', 'Notes in GBP': '500' });
  await phone.tap('Save');
  await look(
    phone,
    'handover-old-cedis',
    /GHS\s1,400,000.00. If it was said in old cedis, it is GHS\s140.00/,
  );
  await phone.confirm('Yes, save it');
  await phone.seesFigures({ held: 'GHS 12,345.50' });
  const handover = phone.card('movement', 'Handover');
  await expect(handover).toContainText('Not yet confirmed');

  await receiver.back();
  await receiver.tab('Inbox');
  await receiver.tap(/A handover of GHS 1,400,000.00 \+ GBP 500.00 to you/);
  await receiver.seesFigures({ held: 'GHS 1,400,000.00' });
  await look(receiver, 'handover-received', 'Dispute');
  await receiver.tap('Confirm');
  await expect(handover).toContainText('Confirmed');

  await handover.click();
  await phone.confirm('Void');
  await phone.giveReason('It went to the bank', 'Void record');
  await receiver.seesFigures({ held: 'GHS 0.00' });
  await look(receiver, 'handover-void', 'Void: It went to the bank');
  await phone.back();
  await scrollTo(phone.text('Who holds the money'));
  await look(phone, 'holders-large');
  await phone.id('in-hand').click();
  await look(phone, 'movements-all', 'GHS 1,412,345.50');
  await expect(phone.id('movement')).toHaveCount(3);
});

test('with no signal, a closed event gets a budget, a new price, shares of its deficit and a draft', async ({
  funeral,
  world,
  newPhone,
  page,
}) => {
  const { eventId, organiser } = funeral;
  await world.record(eventId, organiser, [{ amountPesewas: '1000' }]);
  await organiser.call('closeEvent', { eventId });
  const phone = await newPhone(organiser);
  await phone.choose('Closed');
  await phone.openEvent();
  await phone.tap('Accounts');
  await phone.seesFigures({ surplus: 'GHS 1,000.00' });
  await phone.setSignal(false);

  await phone.tap('Expenses', 'Add expense');
  await phone.fill({ 'What it was for': LONG_EXPENSE, 'Agreed price': '9,000,000' });
  await phone.choose('Not yet');
  await phone.tap('Save expense');
  await phone.sees(/If it was said in old cedis, it is GHS\s900.00/);
  await phone.confirm('Go back');
  await phone.fill({ 'Agreed price': '900' });
  await saveForm(phone, 'Save expense');
  await phone.sees(/GHS\s100.00 to spare/);
  await phone.id('expense').click();
  await phone.tap('Change or void');
  await look(phone, 'expense-menu');
  await phone.confirm('Change the price');
  await phone.fill({ 'Agreed price': '2000' });
  await look(phone, 'expense-price');
  await saveForm(phone);
  // Save appears under the second tap, and must not record the whole sum unseen.
  await phone.button('Record a payment').dblclick({ delay: 60 });
  await expect(phone.field('Amount')).toHaveValue('2,000.00');
  await phone.fill({ Amount: '300' });
  await pick(phone, 'Paid from', "Someone's own money", LONG_NAME);
  await look(phone, 'expense-payment');
  await saveForm(phone);
  await look(phone, 'expense-movements', 'GHS 1,700.00', /was GHS\s900.00/);
  await phone.back();
  await look(phone, 'expenses-budget', /GHS\s1,000.00 short/);

  await phone.tap('Back', 'Settle');
  await look(phone, 'settle-deficit', 'Deficit of GHS 1,000.00');
  await phone.tap(`Pay: ${LONG_EXPENSE}`);
  await pick(phone, 'Paid from', LONG_NAME);
  await look(phone, 'payment-long');
  await phone.back();
  await phone.confirm(/^Discard/);
  await phone.tap('Divide it');
  await phone.fill({ 'Name 1': 'Kwesi', 'Share 1': '1/3', 'Name 2': 'Adwoa', 'Share 2': '50%' });
  await phone.tap('Save');
  await look(phone, 'shares-refused', /must add up to the whole/);
  await phone.fill({ 'Share 2': '2/3' });
  await saveForm(phone);
  await expectRows(phone, 'share', { Kwesi: 'GHS 333.33', Adwoa: 'GHS 666.67' });
  await phone.tap('Receive: Kwesi');
  await saveForm(phone);
  await expect(phone.card('share', 'Kwesi')).toContainText('settled');
  await scrollTo(phone.button('Change the shares'));
  await look(phone, 'settle-shares');
  await phone.back();
  await expectAccounts(phone, 'GHS 1,333.33', 'GHS 2,000.00', 'GHS 666.67');
  await look(phone, 'accounts-offline', 'Deficit');

  const figures = /In hand GHS 1,333.33 Still owed GHS 2,000.00 Deficit GHS 666.67/i;
  const file = await shareAccounts(phone, 'Full statement');
  const draft = await readStatement(page, file, 'draft-statement');
  expect(file.name).toMatch(/^Draft/);
  expect(draft).toMatch(/^DRAFT/);
  expect(draft).toMatch(figures);
  expect(draft).not.toContain('signature');
  expect((await shareAccounts(phone, 'Short text')).bytes.toString()).toContain('DRAFT');
  const { Summary } = await shareWorkbook(phone);
  expect(Summary.join()).toContain('DRAFT');

  await phone.setSignal(true);
  await expect(phone.text(/not synced|No signal/)).toHaveCount(0);
  const signed = await readStatement(page, await shareAccounts(phone, 'First page'));
  expect(signed).toMatch(figures);
  expect(signed).not.toContain('DRAFT');
  expect(await world.list('moves', { eventId })).toHaveLength(2);
});

test('a phone that lacks the books shows no figure and makes no statement', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser } = funeral;
  await world.record(eventId, organiser);
  await organiser.call('closeEvent', { eventId });
  const phone = await newPhone(organiser);
  await phone.choose('Closed');
  await phone.sees('Funeral of Ama');
  await phone.setSignal(false);
  await phone.tap(/^Funeral of Ama/, 'Accounts');
  await look(phone, 'accounts-absent', /^This is not on your phone yet/);
  await expect(phone.id('surplus')).toHaveCount(0);
  await phone.tap('Statement', /^Full statement/);
  await look(phone, 'statement-failed', /no file was made/);
  await phone.tap('Cancel', 'Expenses', 'Add expense');
  await phone.sees('Paid from');
  await expect(phone.text(/^Holds/)).toHaveCount(0);
});

test('an organiser says who paid for an expense that names no pocket', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  const id = randomUUID();
  await world.record(eventId, agent, [{ amountPesewas: '500' }]);
  await organiser.call('recordExpense', {
    ...{ eventId, id, what: 'Drummers', amountPesewas: '400', date: toDay(Date.now()) },
    ...{ paid: 'all', from: handsOf(organiser.uid) },
  });
  // As the migration from format 1 leaves them.
  await changeBook(world.ctx, eventId, async (book) => {
    await book.load('expenses', [id]);
    book.put('expenses', id, { paidBy: 'Akua at the table' });
    book.put('moves', `${id}_paid`, { from: UNSTATED });
  });

  const phone = await funeral.open();
  await phone.tap('Accounts');
  await expectRows(phone, 'pocket', { 'Not stated': 'GHS -400.00', 'Akua Frimpong': 'GHS 500.00' });
  await look(phone, 'accounts-unstated');
  expect((await shareAccounts(phone, 'Short text')).bytes.toString()).toContain('not stated');
  await phone.card('pocket', 'Not stated').click();
  await look(phone, 'movements-unstated');
  await phone.tap('Say who it was');
  await pick(phone, 'Paid from', 'Akua');
  await look(phone, 'state-pocket', 'Akua at the table');
  await saveForm(phone);
  await look(phone, 'movements-stated', /^Every record now says/);
  await phone.back();
  await expect(phone.id('pocket')).toContainText('Akua FrimpongGHS 100.00');
  await expect
    .poll(() => world.read(`moves/${id}_paid`))
    .toMatchObject({ from: handsOf(agent.uid) });
});

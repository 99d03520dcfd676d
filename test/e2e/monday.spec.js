// The Monday after a funeral: every kind of money record, and the accounts that the family hears.

import { CURRENCY_NAMES } from '../../functions/domain/currencies';
import { METHOD_NAMES } from '../../functions/domain/entry';
import { formatFigures, formatMoney } from '../../functions/domain/money';
import monday from '../cases/monday.json';
import { columnOf, sumIn } from '../support/sheets';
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

const { steps, atTheEnd } = monday;
const SHARERS = ['Maame Adwoa', 'Wofa Kwesi', 'Nana Poku'];

const owed = Object.values(atTheEnd.owed).reduce((sum, pesewas) => sum + pesewas);
const shares = Object.fromEntries(SHARERS.map((name, at) => [name, atTheEnd.threeEqualShares[at]]));
const charges = steps.reduce(
  (sum, step) => sum + (step.arrived ? step.pesewas - step.arrived : 0),
  0,
);
const reckoning = {
  'Total raised': atTheEnd.raised,
  'From foreign notes': atTheEnd.changedFromForeign,
  Expenses: charges - atTheEnd.costsWithCharges,
  Charges: -charges,
  'Kept by recipients': -atTheEnd.recipientsOwn,
};
const everyFigure = Object.entries({
  'In hand': atTheEnd.inHand,
  'Still owed': owed,
  Surplus: atTheEnd.surplus,
  ...reckoning,
  ...atTheEnd.held,
  ...atTheEnd.owed,
  ...shares,
});

const asMoney = (sums) =>
  Object.fromEntries(Object.entries(sums).map(([name, pesewas]) => [name, formatMoney(pesewas)]));

async function recordGift(phone, { gift, collector, method, currency, givenTo, ...sum }) {
  await phone.fill({ 'Contributor name': gift });
  await phone.choose(givenTo, 'Given to');
  await phone.tap(/^More details/);
  await phone.choose(collector, 'Collector');
  await phone.choose(currency ? 'Foreign notes' : METHOD_NAMES[method]);
  if (currency) await phone.choose(CURRENCY_NAMES[currency]);
  await phone.fill({ Amount: formatFigures(sum.pesewas ?? sum.hundredths) });
  await phone.tap('Save');
  await phone.receiptNumber();
  await phone.tap('Next contribution');
}

/** Each starts and ends at Accounts. */
const PLAY = {
  async loan(phone, { loan, to, pesewas }) {
    await phone.tap('Move money', /^Record a loan/);
    await phone.fill({ 'Lent by: name': loan, Amount: formatFigures(pesewas) });
    await expect(phone.button(`Paid to: ${to}`)).toBeVisible();
    await look(phone, 'monday-loan');
    await saveForm(phone);
  },

  async expense(phone, { expense, agreed, pesewas, from, ownMoneyOf }) {
    await phone.tap('Expenses', 'Add expense');
    await phone.fill({ 'What it was for': expense, 'Agreed price': formatFigures(agreed) });
    if (pesewas < agreed) {
      await phone.choose('In part');
      await phone.fill({ 'Amount paid': formatFigures(pesewas) });
      await look(phone, 'monday-expense');
    }
    await pick(phone, 'Paid from', from ?? "Someone's own money", ownMoneyOf);
    await saveForm(phone, 'Save expense');
    await phone.back();
  },

  async move(phone, { move, from, to, pesewas, hundredths, arrived }) {
    await phone.tap('Move money', /^Hand over/);
    await pick(phone, 'From', from);
    await pick(phone, 'To', to);
    const label = { cash: arrived ? 'Amount' : 'Cash', cheques: 'Cheques' }[move];
    await phone.fill({ [label ?? `Notes in ${move}`]: formatFigures(pesewas ?? hundredths) });
    if (arrived) {
      await phone.fill({ 'What arrived, if there was a charge': formatFigures(arrived) });
      await look(phone, 'monday-cash-out');
    }
    await saveForm(phone);
  },

  async change(phone, { change, by, hundredths, pesewas }) {
    await expect(phone.card('pocket', by)).toContainText(formatMoney(hundredths, change));
    await phone.tap('Move money', /^Change foreign notes/);
    await phone.fill({
      [`Notes in ${change}`]: formatFigures(hundredths),
      'Cedis received': formatFigures(pesewas),
    });
    await look(phone, 'monday-change');
    await saveForm(phone);
  },

  async pay(phone, { pay, from, pesewas }) {
    await phone.tap('Settle', `Pay: ${pay}`);
    await expect(phone.button(`Paid from: ${from}`)).toBeVisible();
    await phone.fill({ Amount: formatFigures(pesewas) });
    await saveForm(phone);
    await phone.back();
  },
};

test('Monday: Accounts, the statement and the workbook say who holds what, who is owed and what is left', async ({
  world,
  newPhone,
  page,
}) => {
  const [yaw, ...agents] = await Promise.all(
    ['Yaw', 'Akua', 'Kwame'].map((name) => world.person(name)),
  );
  await world.event(yaw, {
    team: agents.map((agent) => [agent, 'agent']),
    recipients: ['Family', 'Widow', 'Children'],
  });
  const phone = await newPhone(yaw);
  await phone.openEvent();

  await phone.tap('Record');
  for (const step of steps.filter(({ gift }) => gift)) await recordGift(phone, step);
  await phone.back();
  await expect(phone.id('total')).toHaveText(formatMoney(atTheEnd.raised));
  await phone.tap('Accounts', 'Settle');
  await phone.role('switch', /^Widow/).click();
  await expectRows(phone, 'debt', asMoney({ Widow: atTheEnd.recipientsOwn }));
  await phone.back();
  for (const step of steps.filter(({ gift }) => !gift)) {
    await PLAY[Object.keys(step)[0]](phone, step);
  }

  await test.step('Accounts', async () => {
    await expectAccounts(
      phone,
      ...[atTheEnd.inHand, owed, atTheEnd.surplus].map((pesewas) => formatMoney(pesewas)),
    );
    await expectRows(phone, 'pocket', asMoney(atTheEnd.held));
    await expect(phone.id('pocket')).toHaveCount(Object.keys(atTheEnd.held).length);
    await expect(phone.id('in-hand')).not.toContainText('GBP');
    await look(phone, 'monday-accounts');
    await phone.id('surplus').click();
    for (const [label, sum] of Object.entries(asMoney(reckoning))) {
      await expect(phone.page.getByRole('dialog')).toContainText(`${label}${sum}`);
    }
    await look(phone, 'monday-surplus');
    await phone.confirm('Done');
    await scrollTo(phone.text('Who holds the money'));
    await look(phone, 'monday-holders');

    await phone.card('pocket', 'Yaw').click();
    await expect(phone.id('held')).toHaveText(formatMoney(atTheEnd.held.Yaw));
    await look(phone, 'monday-movements');
    await phone.card('movement', 'Cashed out').click();
    await look(phone, 'monday-move', 'Charge', formatMoney(charges));
    await phone.confirm('Done');
    await phone.back();
    await phone.id('in-hand').click();
    await expect(phone.card('movement', 'Cashed out')).toContainText(formatMoney(-charges));
    await look(phone, 'monday-in-hand');
    await phone.tap('Back', 'Expenses');
    await look(phone, 'monday-expenses', /GHS\s2,000.00 still owed/, /GHS\s6,080.00 to spare/);

    await phone.tap('Back', 'Settle');
    await expectRows(phone, 'debt', asMoney(atTheEnd.owed));
    await look(phone, 'monday-settle');
    await phone.tap('Divide it', 'Add a person');
    for (const [at, name] of SHARERS.entries()) await phone.fill({ [`Name ${at + 1}`]: name });
    await look(phone, 'monday-shares-form');
    await saveForm(phone);
    await expectRows(phone, 'share', asMoney(shares));
    await scrollTo(phone.button('Change the shares'));
    await look(phone, 'monday-shares');
    await phone.back();
  });

  await test.step('the statement', async () => {
    const full = await shareAccounts(phone, 'Full statement');
    const statement = await readStatement(page, full, 'monday-statement');
    const firstPage = await readStatement(page, await shareAccounts(phone, 'First page'));
    const rows = await page.locator('tr, .figures > div').allTextContents();
    const text = (await shareAccounts(phone, 'Short text')).bytes.toString();
    for (const [name, pesewas] of everyFigure) {
      const row = new RegExp(`^${name}.*(?<![\\d,])${formatFigures(pesewas)}$`);
      expect.soft(rows).toContainEqual(expect.stringMatching(row));
      expect.soft(text).toContain(`${name}: ${formatMoney(pesewas)}`);
    }
    expect(statement).toContain('Bantama Traders');
    for (const brief of [firstPage, text]) {
      expect(brief).toContain('GHS 11,200.00 + GBP 200.00 of handovers not yet confirmed');
      expect(brief).not.toMatch(/Bantama Traders|DRAFT/);
    }
  });

  await test.step('the workbook', async () => {
    const sheets = await shareWorkbook(phone);
    const { Summary, Contributions, Expenses, 'Money movements': moves } = sheets;
    expect(Object.keys(sheets)).toHaveLength(4);
    expect(Summary.map((row) => row.slice(0, 2))).toEqual(
      expect.arrayContaining(everyFigure.map(([name, pesewas]) => [name, pesewas / 100])),
    );
    expect(sumIn(Contributions, 'Amount (GHS)')).toBe(atTheEnd.raised);
    expect(sumIn(Expenses, 'Agreed price (GHS)') + sumIn(moves, 'Charge (GHS)')).toBe(
      atTheEnd.costsWithCharges,
    );
    expect(sumIn(Expenses, 'Still owed (GHS)')).toBe(atTheEnd.owed.Coffin);
    expect(columnOf(moves, 'Date')).toEqual(Array(12).fill(expect.any(Date)));
  });
});

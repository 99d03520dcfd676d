// The Monday case reaches the same figures in the accounts and in each of their documents.

import { accountsOf } from '../../functions/domain/accounts';
import { handsOf } from '../../functions/domain/accounts/parties';
import { formatFigures, formatMoney } from '../../functions/domain/money';
import { summaryText } from '../../src/documents/summaryText';
import story from '../cases/monday.json';
import { aBookkeeper, monday } from '../support/bookkeeper';
import { MORNING, anEvent, sharer } from '../support/books';
import { recordsIn, sumIn } from '../support/sheets';
import { readStatement } from './readStatement';
import { readWorkbook } from './readWorkbook';

const { atTheEnd } = story;
const books = [monday().book()];
const YAW = handsOf('organiser');

const FIGURES = [
  ['In hand', atTheEnd.inHand],
  ['Still owed', Object.values(atTheEnd.owed).reduce((sum, pesewas) => sum + pesewas)],
  ['Surplus', atTheEnd.surplus],
];
const ROWS = [
  ['Total raised', atTheEnd.raised],
  ['From foreign notes', atTheEnd.changedFromForeign],
  ['Expenses', 2000 - atTheEnd.costsWithCharges],
  ['Charges', -2000],
  ['Kept by recipients', -atTheEnd.recipientsOwn],
  ...Object.entries({ ...atTheEnd.held, ...atTheEnd.owed }),
  ...['Abena', 'Kojo', 'Kofi'].map((name, at) => [name, atTheEnd.threeEqualShares[at]]),
];

test('the accounts reach every figure', () => {
  const accounts = accountsOf(books);
  const byName = (list, sumOf) =>
    Object.fromEntries(
      list.map((each) => [each.name, sumOf(each).pesewas]).filter(([, sum]) => sum),
    );
  expect({
    raised: accounts.raised,
    changedFromForeign: accounts.changed,
    costsWithCharges: accounts.agreed + accounts.charges,
    recipientsOwn: accounts.recipientsOwn,
    held: byName(accounts.pockets, (pocket) => pocket),
    foreignHeld: accounts.foreignHeld,
    inHand: accounts.inHand,
    owed: byName(accounts.creditors, ({ owed }) => owed),
    surplus: accounts.surplus,
    threeEqualShares: accounts.shares.map(({ part }) => part),
  }).toEqual(atTheEnd);
});

test('the statement has them on its first page, and the records behind them after it', () => {
  const { first, rest } = readStatement({ books });
  for (const [label, pesewas] of FIGURES)
    expect(first).toContain(`${label}\n${formatMoney(pesewas)}`);
  for (const [name, pesewas] of ROWS) {
    expect(first).toMatch(new RegExp(`^${name} (\\| .* )?\\| ${formatFigures(pesewas)}$`, 'm'));
  }
  expect(first).not.toMatch(/To settle|Gave out|Overpaid|Drummers|Levies/);
  expect(rest).toContain('Coffin | Yaw | 6,000.00 | 4,000.00 | 2,000.00');
  expect(rest).toContain('Food | Esi’s own money | 3,500.00 | 3,500.00 | 0.00');
  expect(rest).toContain(
    'Mobile money | Yaw | GHS 2,000.00 | GHS 1,980.00 arrived · charge GHS 20.00',
  );
});

test('the short text has them, and names no contributor', () => {
  const lines = summaryText({ books, madeAt: MORNING }).replace(/• /g, '').split('\n');
  const expected = [...FIGURES, ...ROWS].map(([name, sum]) => `${name}: ${formatMoney(sum)}`);
  expect(lines).toEqual(expect.arrayContaining(expected));
  expect(story.steps.filter(({ gift }) => gift && lines.join().includes(gift))).toEqual([]);
});

test('the short text says how far each share is paid', () => {
  const { move, book } = monday();
  move(YAW, sharer('Abena'), { amountPesewas: 202667 });
  move(YAW, sharer('Kojo'), { amountPesewas: 200000 });
  expect(
    summaryText({ books: [book()], madeAt: MORNING })
      .split('\n')
      .slice(-3),
  ).toEqual([
    '• Abena: GHS 2,026.67 (settled)',
    '• Kojo: GHS 2,026.67 (GHS 26.67 to be paid)',
    '• Kofi: GHS 2,026.66',
  ]);
});

test('the workbook has them as numbers, and its sheets add up to them', async () => {
  const sheets = await readWorkbook(books);
  expect(Object.keys(sheets)).toEqual(['Summary', 'Contributions', 'Money movements', 'Expenses']);
  expect(sheets.Summary.map((cells) => cells.slice(0, 2))).toEqual(
    expect.arrayContaining([...FIGURES, ...ROWS].map(([name, pesewas]) => [name, pesewas / 100])),
  );
  expect(sumIn(sheets.Contributions, 'Amount (GHS)')).toBe(atTheEnd.raised);
  expect(sumIn(sheets.Expenses, 'Still owed (GHS)')).toBe(atTheEnd.owed.Coffin);
  expect(
    sumIn(sheets.Expenses, 'Agreed price (GHS)') + sumIn(sheets['Money movements'], 'Charge (GHS)'),
  ).toBe(atTheEnd.costsWithCharges);
});

test('with a one-week before it, each person has one pocket, and a levy is in no total', async () => {
  const week = aBookkeeper(anEvent({ id: 'event2', name: 'One-week', receiptPrefix: 'ONE' }));
  const pledgeId = week.levy('Wofa Atta', 50000);
  week.gift('Wofa Atta', { amountPesewas: 20000, collectorId: 'organiser', pledgeId });
  const both = [week.book(), ...books];

  const { first } = readStatement({ books: both });
  expect(first).toContain(`Surplus\n${formatMoney(atTheEnd.surplus + 20000)}`);
  expect(first).toContain(`Yaw | ${formatFigures(atTheEnd.held.Yaw + 20000)}`);
  expect(first).toContain('One-week | 1 | 200.00');
  expect(first).toContain('still to come, and in no total: GHS 300.00');
  expect(first).not.toContain('is broken');

  const { Contributions, Levies } = await readWorkbook(both);
  expect(recordsIn(Contributions)[0]).toMatchObject({ Occasion: 'One-week' });
  expect(Levies[1]).toEqual(['Wofa Atta', 'Levy', 500, 200, 300]);
});

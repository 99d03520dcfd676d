// The statement of accounts, read as the text of its pages.

import { formatFigures, formatMoney } from '../../functions/domain/money';
import story from '../cases/funeral-day.json';
import {
  aCorrection,
  aHandover,
  anEntry,
  anEvent,
  anExpense,
  funeralDay,
  inKind,
  voided,
} from '../support/books';
import { readStatement as read } from './readStatement';

const times = (length, make) => Array.from({ length }, (_, at) => make(at + 1));
const numbered = (numbers) => numbers.map((receiptSeq) => anEntry({ receiptSeq }));

describe('the funeral day', () => {
  const books = funeralDay();
  const { atTheEnd } = story;
  const { first, rest } = read(books);

  test.each([
    `Total raised\n${formatMoney(atTheEnd.total)}`,
    `Expenses\n${formatMoney(atTheEnd.expenses)}`,
    `Balance\n${formatMoney(atTheEnd.balance)}`,
    `${atTheEnd.contributions} contributions from ${atTheEnd.contributors} contributors`,
    'Not in the total: 1 gift in kind; GBP 100.00; 2 voided entries.',
    `Widow | 4 | ${formatFigures(atTheEnd.byGivenTo.Widow)}`,
    `Cash | 7 | ${formatFigures(atTheEnd.byMethod.cash)}`,
    '7 Jan 2027 | 11 | 4,390.49',
    'Adwoa Asante | 1,889.99 | 500.00 | 0.00 | 1,389.99 | 1,380.00 | 9.99',
    'Kojo Badu | 2,500.50 | 0.00 | 2,000.00 | 500.50 | 500.50 | 0.00',
    'Mortuary | Voided by Kwame Boateng: Entered twice',
    'Total | 3,700.00',
    'unbroken from 1 to 12',
    'stood on 7 Jan 2027, 09:00 GMT',
    'Head of the family',
  ])('the first page has %j', (text) => {
    expect(first).toContain(text);
  });

  test('every entry is listed once, and voids say who and why', () => {
    expect(rest.match(/^(AMA-2027|P)-\w+/gm).sort()).toEqual([
      ...books.entries.slice(0, 12).map((entry) => entry.receiptNo),
      'P-0000000D',
    ]);
    expect(rest).toContain('Nana Ɔsɛe Bonsu | Kojo Badu | Family | Cheque | 2,000.00');
    expect(rest).toContain('Total | 4,390.49');
    expect(rest).toContain('GHS 1,000.00 | Voided by Kwame Boateng: Wrong amount');
  });

  test('the widow gets her own gifts, and nothing else changes her statement', () => {
    const hers = read({ ...books, recipient: 'Widow' });
    expect(hers.first).toContain('Total given\nGHS 1,520.00');
    expect(hers.rest.match(/^AMA-/gm)).toHaveLength(4);
    const entries = books.entries.filter((entry) => entry.givenTo === 'Widow');
    expect(hers.html).toBe(read({ entries, recipient: 'Widow' }).html);
  });
});

test('gaps and repeats in the numbers are named', () => {
  const { first, rest } = read({
    event: anEvent({ nextSeq: 10 }),
    entries: numbered([2, 3, 3, 7, 8, 11]),
  });
  expect(first).toContain('The run of receipt numbers is broken');
  expect(rest).toContain(
    'Missing: 1, 4 to 6, 9.\nUsed more than once: 3.\nBeyond the last number issued: 11.',
  );
  expect(first + rest).not.toContain('unbroken');
});

test('unsettled handovers stay in sight, and a surplus hides no shortfall', () => {
  const handovers = [
    aHandover({ amountPesewas: 1000, status: 'disputed', disputeReason: 'I gave more' }),
    aHandover({ amountPesewas: 4000, status: 'waiting', collectorId: 'gone' }),
    aHandover(voided('Counted twice')),
  ];
  const { first } = read({ entries: [anEntry()], handovers });
  expect(first).toContain('GHS 40.00 still held by collectors; GHS 40.00 handed over in surplus');
  expect(first).toContain('Adwoa Asante | Disputed: I gave more');
  expect(first).toContain('Former member | Not yet confirmed');
  expect(first).toMatch(/Counted twice .* 50.00\nTotal \| 50.00/);
});

test('conflicts are listed outside the total', () => {
  const entries = [
    anEntry({ receiptSeq: null, status: 'conflict', conflictReason: 'event-closed' }),
    anEntry({ receiptSeq: null, amountPesewas: 700 }),
  ];
  const { first, rest } = read({ entries });
  expect(first).toContain('Total raised\nGHS 0.00');
  expect(first).toContain('2 open conflicts, with GHS 57.00 not in the total');
  expect(rest).toContain('GHS 50.00 | It arrived after the event was closed.');
  expect(rest).toContain('GHS 7.00 | Not yet synced');
});

test('empty books make a whole statement', () => {
  const { html, first } = read();
  expect(first).toContain('No receipt numbers have been issued.');
  expect(html).not.toMatch(/undefined|null|NaN|src=|url\(/);
});

describe('the first page', () => {
  const booksOf = (collectors, expenses) => ({
    event: anEvent({ nextSeq: collectors + 1 }),
    entries: times(collectors, (n) =>
      anEntry({ receiptSeq: n, collectorId: `agent${n}`, givenTo: `Child ${n % 5}` }),
    ),
    handovers: times(collectors * 2, (n) =>
      aHandover({ collectorId: `agent${Math.ceil(n / 2)}`, amountPesewas: 2500 }),
    ),
    expenses: times(expenses, (n) => anExpense({ what: `Bill ${n}` })),
  });

  test('holds all of an ordinary funeral', () => {
    const { first } = read(booksOf(6, 12));
    expect(first.match(/^Bill /gm)).toHaveLength(12);
    expect(first).not.toContain('overleaf');
  });

  test('sums what it cannot hold, and the full lists follow', () => {
    const { first, rest } = read(booksOf(30, 60));
    const others = 60 - first.match(/^Bill /gm).length;
    expect(first).toContain(
      `${others} more, overleaf | ${formatFigures(others * 2000)}\nTotal | 1,200.00`,
    );
    expect(rest.match(/^Bill /gm)).toHaveLength(60);
    expect(rest).toContain('By collector, in GHS: the full list');
  });
});

test('a long list keeps its order, has headings on each page and one total', () => {
  const entries = numbered(times(500, (n) => n));
  const { rest } = read({ entries: [...entries].reverse() });
  expect(rest.match(/^AMA-\S+/gm)).toEqual(entries.map((entry) => entry.receiptNo));
  const pages = rest.split('Receipt | Date | Contributor').slice(1);
  expect(Math.max(...pages.map((page) => page.match(/^AMA-/gm).length))).toBeLessThan(55);
  expect(rest.match(/^Total.*/gm)).toEqual(['Total | 25,000.00']);
});

test.each([false, true])('typed text adds no tags (for one recipient: %s)', (forOne) => {
  const tagsWith = (text) => {
    const details = { contributorName: text, from: text, givenTo: text, reference: text };
    const roster = { agentA: { name: text }, organiser: { name: text } };
    return read({
      event: anEvent({ name: text, honoree: text, venue: text, roster }),
      entries: [
        ...[{}, inKind(text), voided(text)].map((more) => anEntry({ ...details, ...more })),
        ...aCorrection(details, { ...inKind(text), contributorName: `Nana ${text}` }, text),
      ],
      syncedAt: {},
      handovers: [aHandover({ status: 'disputed', disputeReason: text })],
      expenses: [anExpense({ what: text, paidBy: text, ...voided(text) })],
      recipient: forOne ? text : null,
    }).html.match(/<\/?\w+/g);
  };
  expect(tagsWith('</title><b>Ama</b>')).toEqual(tagsWith('Ama'));
});

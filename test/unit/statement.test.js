// The statement of accounts, read as the text of its pages.

import { moveOfHandover, paymentOfExpense } from '../../functions/domain/accounts/fromFormat1';
import { formatFigures, formatMoney } from '../../functions/domain/money';
import story from '../cases/funeral-day.json';
import {
  MORNING,
  aCorrection,
  aHandover,
  anEntry,
  anEvent,
  anExpense,
  funeralDay,
  inKind,
  person,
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
    `Total raised: ${formatMoney(atTheEnd.total)}`,
    `Expenses | ${formatFigures(-atTheEnd.expenses)}\nSurplus | ${formatFigures(atTheEnd.balance)}`,
    `Surplus\n${formatMoney(atTheEnd.balance)}`,
    `${atTheEnd.contributions} contributions from ${atTheEnd.contributors} contributors`,
    'Not in the total: 1 gift in kind; GBP 100.00; 2 void contributions.',
    `Widow | 4 | ${formatFigures(atTheEnd.byGivenTo.Widow)}`,
    `Cash | 7 | ${formatFigures(atTheEnd.byMethod.cash)}`,
    '7 Jan 2027 | 11 | 4,390.49',
    'Adwoa Asante | 9.99',
    'Kojo Badu | GHS 2,000.00 in cheques · and GBP 100.00 | 2,000.00',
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
    expect(rest).toContain('Kojo Badu | 5 | 2,500.50\nAdwoa Asante | 6 | 1,889.99');
    expect(rest).toContain('Mortuary | Voided by Kwame Boateng: Entered twice');
    expect(rest).toContain('Total | 3,700.00 | 3,700.00 | 0.00');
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
  expect(first).toContain(
    'Missing: 1, 4 to 6, 9. Used more than once: 3. Beyond the last number issued: 11.',
  );
  expect(first + rest).not.toContain('unbroken');
});

test('unsettled handovers stay in sight, and a surplus hides no shortfall', () => {
  const handovers = [
    aHandover({ amountPesewas: 1000, status: 'disputed', disputeReason: 'I gave more' }),
    aHandover({ amountPesewas: 4000, status: 'waiting', collectorId: 'gone' }),
    aHandover(voided('Counted twice')),
  ];
  const { first, rest } = read({ entries: [anEntry()], moves: handovers });
  expect(first).toContain(
    'GHS 10.00 of handovers disputed; GHS 40.00 of handovers not yet confirmed',
  );
  expect(first).toContain('Adwoa Asante | GHS 10.00 disputed | 40.00\nTotal | 90.00');
  expect(first).toMatch(/Gave out more than was held\n.*\nFormer member \| Below zero.* -40.00/);
  expect(rest).toContain('Handover | Disputed: I gave more | Adwoa Asante | Kwame Boateng');
  expect(rest).toContain('Handover | Voided by Kwame Boateng: Counted twice');
});

test.each([{ foreign: { GBP: 100 } }, { chequesPesewas: 100 }])(
  'one who hands over %j that they never held is below zero, whatever their cash',
  (sum) => {
    const moves = [aHandover({ amountPesewas: null, ...sum })];
    expect(read({ entries: [anEntry()], moves }).first).toContain('Adwoa Asante | Below zero');
  },
);

test('conflicts are listed outside the total', () => {
  const entries = [
    anEntry({ receiptSeq: null, status: 'conflict', conflictReason: 'event-closed' }),
  ];
  const { first, rest } = read({ entries });
  expect(first).toContain('Total raised: GHS 0.00');
  expect(first).toContain('1 open conflict, with GHS 50.00 not in the total');
  expect(rest).toContain('GHS 50.00 | It arrived after the event was closed.');
});

test('a draft counts what is unsynced, says what it is on every page, and is not for signing', () => {
  const entries = [anEntry({ receiptSeq: null })];
  const { html, first, rest } = read({ entries, isDraft: true, checkedAt: MORNING });
  expect(first).toMatch(/^\nDRAFT.*sent by 7 Jan 2027, 09:00/);
  expect(first).toMatch(/In hand\nGHS 50.00.*Total raised: GHS 50.00/s);
  expect(rest).toContain('P-ABCDEF12');
  expect(html).toContain("content: 'DRAFT · Page '");
  expect(first).not.toMatch(/signature|accept/);
});

test('the first page alone names no contributor', () => {
  const books = [funeralDay()];
  const { html, first, rest } = read({ books, firstPageOnly: true });
  expect([first, rest.trim()]).toEqual([read({ books }).first, '']);
  expect(html).not.toMatch(/Mensah|Darko|Quaye/);
});

test('a funeral that only collects has no section or column for anything else', () => {
  const { html } = read({ event: anEvent({ nextSeq: 3 }), entries: numbered([1, 2]) });
  expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual([
    'Who holds the money',
    'By method',
    'By day',
    'By collector',
    'Contributions in cedis',
  ]);
  expect(html).not.toContain('Given to');
});

test.each([
  [{ givenTo: 'Grandchildren' }, 'Given to'],
  [{ givenTo: 'Grandchildren', method: 'bank', reference: '0000012345678901' }, 'Method'],
])('for the long word in %j, the column %s is widened at the cost of others', (entry, head) => {
  function widthsWith(fields) {
    const [, list] = read({ entries: [anEntry(fields)] }).html.split('Contributions in cedis');
    const heads = [...list.matchAll(/width:([\d.]+)%">([^<]+)/g)];
    return Object.fromEntries(heads.map(([, width, name]) => [name, Number(width)]));
  }
  const [usual, wide] = [{ givenTo: 'Widow' }, entry].map(widthsWith);
  expect(wide[head]).toBeGreaterThan(usual[head] + 2);
  expect(Object.values(wide).reduce((sum, width) => sum + width)).toBeCloseTo(100, 0);
});

test('a gift that was typed up later has both its dates', () => {
  const dates = { givenOn: '2027-01-02', givenAt: Date.UTC(2027, 0, 2), enteredAt: MORNING };
  expect(read({ entries: [anEntry(dates)] }).rest).toContain(
    '2 Jan 2027 | Kofi Mensah | Entered 7 Jan 2027',
  );
});

test('what format 1 did not say is shown as not stated, and as still to settle', () => {
  const expense = anExpense({ paidBy: 'Wɔfa Yaw' });
  const ownCash = moveOfHandover({ ...aHandover(), collectorId: 'organiser' });
  const { first, rest } = read({
    entries: [anEntry({ collectorId: 'organiser' })],
    expenses: [expense],
    moves: [ownCash, paymentOfExpense(expense)],
  });
  expect(first).toContain('Not stated | 30.00');
  expect(first).toContain('GHS 70.00 paid or handed over from or to someone not stated');
  expect(rest).toContain('Not stated (paid by Wɔfa Yaw)');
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
    expenses: times(expenses, (n) => anExpense({ id: `expense${n}`, what: `Bill ${n}` })),
  });

  test('holds all of an ordinary funeral', () => {
    const { first } = read(booksOf(6, 12));
    expect(first.match(/^Bill /gm)).toHaveLength(12);
    expect(first).toContain('By recipient');
    expect(first).not.toContain('overleaf');
  });

  test('gives up the subtotals before any name', () => {
    const { first, rest } = read(booksOf(21, 27));
    expect(first).not.toMatch(/overleaf|By recipient/);
    expect(rest).toMatch(/By recipient.*By method.*By day/s);
  });

  test('sums what it cannot hold, and the full lists follow', () => {
    const { first, rest } = read(booksOf(40, 60));
    const others = 60 - first.match(/^Bill /gm).length;
    expect(first).toContain(
      `${others} more, overleaf | ${formatFigures(others * 2000)}\nTotal | 1,200.00`,
    );
    expect(rest.match(/^Bill /gm)).toHaveLength(60);
    expect(rest).toContain('Who holds the money: the full list');
  });

  test('leaves room for the headings and total of each further table', () => {
    const billsWith = (moves) => read({ ...booksOf(6, 60), moves }).first.match(/^Bill /gm).length;
    expect(billsWith([]) - billsWith([aHandover()])).toBeGreaterThanOrEqual(5);
  });
});

test('a long list keeps its order, has headings on each page and one total', () => {
  const entries = numbered(times(500, (n) => n));
  const { rest } = read({ entries: [...entries].reverse() });
  expect(rest.match(/^AMA-\S+/gm)).toEqual(entries.map((entry) => entry.receiptNo));
  const pages = rest.split('Receipt | Date | Contributor').slice(1);
  expect(Math.max(...pages.map((page) => page.match(/^AMA-/gm).length))).toBeLessThan(55);
  expect(rest.match(/^Total.*/gm)).toEqual(['Total | 500 | 25,000.00', 'Total | 25,000.00']);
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
      moves: [aHandover({ status: 'disputed', disputeReason: text, to: person(text) })],
      plans: [{ keepers: [text], shares: [{ name: text, share: '1' }], sharesAt: MORNING }],
      pledges: [{ kind: 'levy', contributorName: text, amountPesewas: 100 }],
      expenses: [anExpense({ what: text, paidBy: text, ...voided(text) })],
      recipient: forOne ? text : null,
    }).html.match(/<\/?\w+/g);
  };
  expect(tagsWith('</title><b>Ama</b>')).toEqual(tagsWith('Ama'));
});

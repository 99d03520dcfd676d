// The workbook's cells, its making on a phone, and Nkae's own files read back as lists.

import { strFromU8, unzipSync } from 'fflate';
import { accountsOf } from '../../functions/domain/accounts';
import { counts, describeGift } from '../../functions/domain/entry';
import { toDay } from '../../functions/domain/time';
import { entriesCsv } from '../../src/documents/csv';
import { findRepeats, paperNumberOf } from '../../src/lists/repeats';
import { aBookkeeper, monday } from '../support/bookkeeper';
import {
  MORNING,
  aBook,
  aHandover,
  aPayment,
  anEntry,
  anEvent,
  anExpense,
  foreign,
  funeralDay,
  inKind,
} from '../support/books';
import { bytesOf, readBytes } from '../support/lists';
import { recordsIn, sheetsIn, sumIn } from '../support/sheets';
import { readWorkbook, workbookOf } from './readWorkbook';

const times = (length, make) => Array.from({ length }, (_, at) => make(at + 1));

describe('cells', () => {
  test('of amounts and dates are typed, and those of phones and references are text', async () => {
    const entry = anEntry({
      amountPesewas: 1999,
      contributorPhone: '+233241234567',
      method: 'bank',
      reference: '000123',
    });
    const expense = anExpense({ date: '2026-12-31' });
    const book = aBook({ entries: [entry], expenses: [expense], moves: [aPayment(expense)] });
    const sheets = await readWorkbook([book]);
    expect(recordsIn(sheets.Contributions)).toMatchObject([
      {
        Date: new Date('2027-01-07'),
        'Amount (GHS)': 19.99,
        Phone: '024 123 4567',
        Reference: '000123',
      },
    ]);
    expect(recordsIn(sheets.Contributions)[0].Time.toISOString()).toContain('T09:00:00');
    const dated = { Date: new Date('2026-12-31') };
    expect(recordsIn(sheets.Expenses)).toMatchObject([{ ...dated, 'Paid (GHS)': 20 }]);
    expect(recordsIn(sheets['Money movements'])).toMatchObject([{ ...dated, 'Amount (GHS)': 20 }]);
  });

  test.each(['=1+A1', '+44 7400', '@Ama', '1/2', '12E5', 'true', '<b>Ɔsɛe & "Co"</b> 🙏'])(
    'hold %s as it was typed, with no formula and no apostrophe',
    async (text) => {
      const entries = [anEntry({ contributorName: text, note: text })];
      const book = aBook({
        event: anEvent({ name: text }),
        entries,
        expenses: [anExpense({ what: text })],
      });
      const bytes = await workbookOf([book]);
      const { Summary, Contributions, Expenses } = await sheetsIn(bytes);
      expect(Summary[0][0]).toBe(text);
      expect(recordsIn(Contributions)).toMatchObject([{ Contributor: text, Note: text }]);
      expect(recordsIn(Expenses)).toMatchObject([{ What: text }]);
      const xml = Object.values(unzipSync(bytes)).map((part) => strFromU8(part));
      expect(xml.join()).not.toMatch(/<f[ >]|quotePrefix/);
    },
  );

  test('say when the workbook is a draft', async () => {
    const { Summary } = await readWorkbook([aBook()], { isDraft: true });
    expect(Summary[2][0]).toMatch(/^DRAFT/);
  });
});

describe('Nkae’s own files, read as a list', () => {
  function oneWeek() {
    const { act, gift, levy, book } = aBookkeeper(
      anEvent({ id: 'event2', name: 'One-week', receiptPrefix: 'ONE' }),
    );
    const cancel = (contributionId) =>
      act('voidContribution', { contributionId, reason: 'Mistake' });
    const transfer = { amountPesewas: 30000, method: 'mobile_money', reference: '0071234567890' };
    gift('Wofa Atta', { amountPesewas: 20000, pledgeId: levy('Wofa Atta', 50000) });
    gift('Total', { amountPesewas: 123456, paperNo: '12', givenOn: '2027-01-02' });
    gift('Yaa Ɔsɛe', { amountPesewas: 7000, item: 'A goat', paperNo: 'B7', announce: 'none' });
    gift('Kwesi Appiah', { amountPesewas: 1, paperNo: 'P-1A2B3C4D', note: '1/2' });
    gift('Dora Nyarko', transfer);
    gift('Dora Nyarko', transfer);
    gift('Ekow', { ...foreign('USD', 5050), contributorPhone: '+447400123456' });
    gift('Choir', inKind('10 packs of water'));
    cancel(gift('Efua', foreign('GBP', 70000)));
    cancel(gift('Abena', { amountPesewas: 99900, paperNo: '13' }));
    const replacesId = gift('Akosua', { amountPesewas: 100000 });
    gift('Akosua', { amountPesewas: 10000, replacesId, correctionReason: 'Wrong amount' });
    return book();
  }

  const FILES = {
    csv: ([{ event, entries }]) => bytesOf(entriesCsv(event, entries)),
    xlsx: workbookOf,
  };
  const FIELDS = ['contributorName', 'contributorPhone', 'method', 'reference', 'givenTo', 'note'];
  const told = (gift, ...more) =>
    [
      describeGift(gift),
      ...FIELDS.map((name) => gift[name]),
      gift.announce ?? 'full',
      ...more,
    ].join();

  test.each([
    ...Object.keys(FILES).flatMap((kind) => [
      [kind, 'the funeral day', [funeralDay()]],
      [kind, 'Monday', [monday().book()]],
      [kind, 'leaves, levies, voids and notes', [oneWeek()]],
    ]),
    ['xlsx', 'two occasions', [oneWeek(), monday().book()]],
  ])('the %s of %s gives each gift that counts, and all are repeats', async (kind, _, books) => {
    const { rows } = await readBytes(await FILES[kind](books), `Accounts.${kind}`);
    const gifts = rows.flatMap(({ gift }) => gift ?? []);
    const entries = books.flatMap((book) => book.entries);
    const counted = entries.filter(counts);
    expect(rows.filter(({ fault }) => fault)).toEqual([]);
    expect(gifts.reduce((sum, gift) => sum + gift.amountPesewas, 0)).toBe(accountsOf(books).raised);
    expect(gifts.map((gift) => told(gift, gift.givenOn, paperNumberOf(gift)))).toEqual(
      counted.map((entry) => told(entry, toDay(entry.givenAt), entry.paperNo)),
    );
    expect(findRepeats(rows, entries).filter(Boolean)).toEqual(counted);
  });
});

describe('with only a phone’s globals', () => {
  const REAL = { Blob, Buffer };

  /** React Native's Blob takes only text and other Blobs. */
  function PhoneBlob() {
    throw new Error('Creating blobs from ArrayBuffer and ArrayBufferView are not supported');
  }

  afterEach(() => Object.assign(globalThis, REAL));

  test('10,000 gifts and 500 money records make a workbook that reads back whole', async () => {
    const entries = times(10_000, (n) =>
      anEntry({ receiptSeq: n, contributorName: `Giver ${n}`, amountPesewas: 100 + n }),
    );
    const expenses = times(150, (n) => anExpense({ id: `expense${n}`, what: `Bill ${n}` }));
    const moves = [
      ...expenses.map((expense) => aPayment(expense)),
      ...times(200, (n) => aHandover({ id: `handover${n}` })),
    ];
    const books = [aBook({ entries, expenses, moves })];

    expect(globalThis.Worker).toBeUndefined();
    Object.assign(globalThis, { Blob: PhoneBlob, Buffer: undefined });
    // Under Node the zip library would use worker threads, where a phone gets its browser build.
    jest.resetModules();
    jest.doMock('fflate', () => jest.requireActual('fflate/browser'));
    const bytes = await require('../../src/documents/workbook').workbookBytes({
      books,
      madeAt: MORNING,
    });
    const { rows } = await require('../support/lists').readBytes(bytes, 'Accounts.xlsx');
    Object.assign(globalThis, REAL);

    const total = rows.reduce((sum, { gift }) => sum + (gift?.amountPesewas ?? 0), 0);
    expect(total).toBe(accountsOf(books).raised);
    const sheets = await sheetsIn(bytes);
    expect(sumIn(sheets['Money movements'], 'Amount (GHS)')).toBe(150 * 2000 + 200 * 5000);
    expect(sheets.Expenses).toHaveLength(151);
  }, 180_000);
});

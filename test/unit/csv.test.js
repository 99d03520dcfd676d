// The ledger's CSV, read back with a CSV parser.

import { parse } from 'papaparse';
import { entriesCsv } from '../../src/documents/csv';
import story from '../cases/funeral-day.json';
import { MORNING, anEntry, anEvent, foreign, funeralDay, inKind, voided } from '../support/books';

function read(entries, event = anEvent()) {
  const { data, errors } = parse(entriesCsv(event, entries), {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

const pesewasIn = (rows, header) =>
  rows.reduce((sum, row) => sum + Math.round(Number(row[header]) * 100), 0);

describe('the funeral day', () => {
  const { event, entries } = funeralDay();
  const rows = read([...entries].reverse(), event);

  test('the amounts add up to the total raised, with voids in another column', () => {
    expect(pesewasIn(rows, 'Amount (GHS)')).toBe(story.atTheEnd.total);
    expect(pesewasIn(rows, 'Not counted (GHS)')).toBe(104000);
  });

  test('rows are in receipt order, the unnumbered last', () => {
    expect(rows.map((row) => row.Receipt)).toEqual([
      ...entries.slice(0, 12).map((entry) => entry.receiptNo),
      'P-0000000D',
    ]);
  });

  test('each detail has its column', () => {
    expect(rows[3]).toMatchObject({
      Status: 'Recorded',
      Date: '2027-01-07',
      Time: '09:03',
      Phone: '055 123 4567',
      'Given to': 'Children',
      Method: 'Mobile money',
    });
    expect(rows[4]).toMatchObject({
      Status: 'Void',
      'Void reason': 'Wrong amount',
      'Voided by': 'Kwame Boateng',
      'Replaced by': 'AMA-2027-00006',
    });
    expect(rows[5]).toMatchObject({ Replaces: 'AMA-2027-00005', 'Voided by': '' });
    expect(rows[6]).toMatchObject({ Collector: 'Adwoa Asante', 'Recorded by': 'Kwame Boateng' });
    expect(rows[8]).toMatchObject({ Contributor: 'Nana Ɔsɛe Bonsu', 'Amount (GHS)': '2000.00' });
    expect(rows[9]).toMatchObject({
      Kind: 'In kind',
      Item: '10 packs of water',
      'Amount (GHS)': '',
    });
    expect(rows[10]).toMatchObject({
      Phone: "'+44 7400 123456",
      'Foreign currency': 'GBP',
      'Foreign amount': '100.00',
    });
  });
});

test('an empty ledger is the byte order mark and the headers', () => {
  expect(entriesCsv(anEvent(), [])).toMatch(/^\ufeff"Receipt","Status",[^\n]+\s*$/);
});

test('conflicts and proposed entries are listed and not counted, and an unsynced one counts', () => {
  const rows = read(
    ['conflict', 'proposed', 'pending_sync'].map((status) => anEntry({ receiptSeq: null, status })),
  );
  expect([pesewasIn(rows, 'Amount (GHS)'), pesewasIn(rows, 'Not counted (GHS)')]).toEqual([
    5000, 10000,
  ]);
});

test('the date and time are the gift’s, whatever the phone’s clock said', () => {
  const [row] = read([anEntry({ createdAt: Date.UTC(2010, 0, 1) })]);
  expect(row).toMatchObject({ Date: '2027-01-07', Time: '09:00' });
});

test('the foreign amount leaves out voided notes', () => {
  const rows = read([
    anEntry(foreign('GBP', 10000)),
    anEntry({ receiptSeq: 2, ...foreign('GBP', 70000), ...voided('Entered twice') }),
  ]);
  expect(pesewasIn(rows, 'Foreign amount')).toBe(10000);
  expect(pesewasIn(rows, 'Foreign, not counted')).toBe(70000);
});

test('a gift with an earlier date has both dates, and no time of day', () => {
  const givenOn = '2027-01-02';
  const [row] = read([anEntry({ givenOn, givenAt: Date.parse(givenOn), enteredAt: MORNING })]);
  expect(row).toMatchObject({ Date: givenOn, Time: '', 'Entered on': '2027-01-07' });
});

describe('typed text', () => {
  const HEADERS = [
    'Contributor',
    'Given to',
    'Reference',
    'From',
    'Item',
    'Note',
    'Collector',
    'Recorded by',
    'Void reason',
    'Voided by',
  ];

  /** What the text becomes when it is typed into every field. */
  function cellsOf(text) {
    const fields = {
      contributorName: text,
      givenTo: text,
      reference: text,
      from: text,
      note: text,
    };
    const roster = { agentA: { name: text } };
    const [row] = read(
      [anEntry({ ...fields, ...inKind(text), ...voided(text), voidedBy: 'agentA' })],
      anEvent({ roster }),
    );
    return [...new Set(HEADERS.map((header) => row[header]))];
  }

  test.each([
    '=Tema Traders',
    '+Ama',
    '-Ama',
    '@Ama',
    '000123',
    '12345678901234567890',
    '1/2',
    '12E5',
    '10:30 pm',
    '7 Jan',
    'MARCH1',
    '50%',
    '(20)',
    'GH₵ 50',
    'true',
    '#N/A',
  ])('%s is marked as text', (text) => {
    expect(cellsOf(text)).toEqual([`'${text}`]);
  });

  test.each([
    'Kɔfi Ɛdem',
    'May',
    '10 packs of water',
    'MP270107.A1',
    '<b>Ama</b>',
    'Ama, "Junior"',
  ])('%s is left as it is', (text) => {
    expect(cellsOf(text)).toEqual([text]);
  });

  test('line breaks and control characters neither split a row nor hide a formula', () => {
    expect(cellsOf('\t\x00 =1+A1\r\nAma')).toEqual(["'=1+A1 Ama"]);
  });

  test('a semicolon cannot start a new cell', () => {
    expect(entriesCsv(anEvent(), [anEntry({ note: 'Ama;=A1' })])).toContain(',"Ama;=A1",');
  });
});

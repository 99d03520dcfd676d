// Lists of gifts in tables, as people and spreadsheets save them.

import { spawnSync } from 'node:child_process';
import { counts } from '../../functions/domain/entry';
import { GIFT_FIELDS } from '../../functions/domain/giftFields';
import { entriesCsv } from '../../src/documents/csv';
import { openFile, openText, readRows, readTyped, totalsOf } from '../../src/lists';
import expected from '../cases/gift-lists/expected.json';
import { anEntry, anEvent, foreign, funeralDay, inKind } from '../support/books';
import { briefs, bytesOf, readCsv, readText, today } from '../support/lists';

describe('the read-gifts script', () => {
  const run = (file) =>
    spawnSync(process.execPath, ['dev/scripts/readGifts.js', file], { encoding: 'utf8' });
  const caseless = (gifts) => gifts.map((gift) => ({ ...gift, name: gift.name.toLowerCase() }));
  const { about, ...cases } = expected;

  test.each(Object.entries(cases))('reads %s', (file, gifts) => {
    const printed = JSON.parse(run(`test/cases/gift-lists/${file}`).stdout);
    expect(caseless(printed.gifts)).toEqual(caseless(gifts));
    expect(printed.problems).toEqual([]);
  });

  test('fails with the message when it refuses', () => {
    const refused = { status: 1, stdout: '', stderr: expect.stringContaining('Nkae reads .xlsx') };
    expect(run('package.json')).toMatchObject(refused);
  });
});

test.each([
  ['a byte order mark and Windows line ends', '\ufeffName,Amount\r\nKofi,1250.5\r\nAma,50\r\n'],
  [
    'titles and empty rows',
    'Funeral of Ama\nDate,2/1/27\n,\nNAME ,amount\n\nKofi,1250.5\n,,\nAma,50',
  ],
  ['decimal commas', 'Name;Amount\nKofi;1.250,50\nAma;50'],
  ['spaces between thousands', 'sep=;\nName;Amount\nKofi;1\u00a0250,5\nAma;50,00'],
  ['currency signs', 'Donor, Amt (GH¢)\nKofi, "GH₵ 1,250.50"\nAma, 50 cedis'],
  ['tabs, in another order', 'GHS\tContributor\n1250.50\tKofi\n50\tAma'],
  ['bars', '| Name | Amount |\n|---|---|\n| Kofi | 1,250.50 |\n| Ama | 50 |'],
  ['no headings', '1,Kofi,0245550141,1250.50\n2,Ama,,50\n3,,,'],
  ['headings that are not known', 'Ŋkɔ,Ga\nKofi,1250.50\nAma,50'],
  [
    'what was paid beside what was due',
    'Name,Levy,Paid,Balance\nKofi,2000,1250.5,749.5\nAma,50,50,0',
  ],
  ['a column for each method', 'Name,Cash,MoMo\nKofi,-,1250.5\nAma,50,0'],
  ['headings again, in another order', 'Name,Amount\nKofi,1250.5\nAmount,Name\n50,Ama'],
  ['a sum with no label', 'Name,Amount\nKofi,1250.5\nAma,50\n,1300.50'],
  ['lines in one column', 'Kofi - 1250.50\nAma - 50'],
])('reads a table with %s', async (_, text) => {
  const read = briefs(await readCsv(text)).filter((row) => !row.startsWith('-'));
  expect(read).toEqual(['Kofi 1250.5', 'Ama 50']);
});

test.each([
  ['Name,Amount\nKofi,1.500', '!amount-separators'],
  ['Name;Amount\nKofi;1.500\nAma;20,50', 'Kofi 1500|Ama 20.5'],
  ['Name;Amount\nKofi;1,500\nAma;20,50\nYaw;3,00', '!amount-separators|Ama 20.5|Yaw 3'],
  ['Name,Amount\nKofi,"1,50"', '!amount-separators'],
  ['Name,Amount\nKofi,1,500', '!amount-cut'],
  ['Name,Amount,Note\nKofi,1,500', '!amount-cut'],
  ['Kofi,200,300\nAma,50,70', '!amount-several|!amount-several'],
  ['Name,Cash,MoMo\nKofi,50,50', '!amount-several'],
  ['Name,Amount\nKofi,-200\nAma,(50.00)', '!amount-negative|!amount-negative'],
  ['Name,Amount\nKofi,1.25E+03', '!amount-rounded'],
  ['Name,Amount\nKofi,\n,50\nYaw,#REF!', '!amount-empty|!name-empty|!amount-not-a-number'],
  ['Kofi - 1,500\nAma - 2,500', '!amount-cut|!amount-cut'],
  ['Name,Amount,Name,Amount\nKofi,200,Ama,50\nYaw,20,Esi,', '!amount-several|!row-two-givers'],
  ['Name,Amount\nGift Mensah,', '!amount-empty'],
  ['Name,Age\nKofi,45', '!amount-empty'],
  ['Name,Amount,Phone\nKofi,200,2.46E+08', '!phone-rounded'],
  ['Name,Amount,Transaction ID\nKofi,200,7E+10', '!reference-rounded'],
  ['Name,Amount,Remarks\nKofi,200,pledged\nAma,50,pledge paid', '!row-not-paid|Ama 50'],
  ['Name,Amount pledged\nKofi,200', '!row-not-paid'],
  ['Name,Amount,Paid?\nA,5,yes\nB,5,✓\nC,5,no\nD,5,', 'A 5|B 5|!row-not-paid|!row-not-ticked'],
  ['Name,Amount,Status\nKofi,200,VOID\nAma,50,half', '-not-counted|!status-unknown'],
  ['Name,Amount\nKofi,200\nEXPENSES,\nCanopy,90', 'Kofi 200|-heading|!row-under-expenses'],
  ['Name,Amount,Type\nKofi,200,Credit\nIce Depot,35,Debit', 'Kofi 200|-money-out'],
  ['Name,Amount\nBalance b/f,900\nTotal Energies,500', '-balance|!row-may-be-total'],
  ['Kofi,200\nName,Amount\nAma,50', '!row-above-headings|Ama 50'],
  ['Title,First name,Surname,Amount\nMr,Kofi,Osei,200', 'Mr Kofi Osei 200'],
  ['Name,Amount,Date\nKofi,2,12/13/2026\nAma,5,12/05/2026', '!date-month-first|!date-two-ways'],
])('%j is %s', async (text, reading) => {
  expect(briefs(await readCsv(text)).join('|')).toBe(reading);
});

describe('one value', () => {
  const read = (typed) =>
    readTyped({ contributorName: 'Kofi', amountPesewas: '50', ...typed }, { today });

  // prettier-ignore
  test.each([
    '3/1/27', '03-01-2027', '3.1.2027', '2027-01-03', '2027/1/3', '20270103', '03-Jan-27', '3jan2027',
    'Sunday, 3rd of January 2027', 'Jan. 3, 2027', '3 JAN', '3/1', '46390', '03/01/2027 2:05 PM',
    '2027-01-03T23:30:00.000Z', '2027-01-04T00:30:00+01:00',
  ])('%s is 3 January', (givenOn) => expect(read({ givenOn }).gift.givenOn).toBe('2027-01-03'));

  test.each([
    [{ givenOn: '8 Jan' }, { givenOn: '2026-01-08' }],
    [{ givenOn: '29 Feb' }, { givenOn: '2024-02-29' }],
    [{ givenOn: '1st August' }, { givenOn: '2026-08-01' }],
    [{ contributorPhone: '245550141.0' }, { contributorPhone: '+233245550141' }],
    [{ contributorPhone: '2.45550141E+08' }, { contributorPhone: '+233245550141' }],
    [{ method: 'Telecel Cash' }, { method: 'mobile_money' }],
    [
      { method: 'mobile_money', announce: 'name_only' },
      { method: 'mobile_money', announce: 'name_only' },
    ],
    [{ reference: '0012345' }, { reference: '0012345', method: null, announce: null }],
    [{ amountPesewas: '£20' }, { kind: 'foreign', foreignAmount: 2000, amountPesewas: 0 }],
    [{ foreignCurrency: 'usd' }, { foreignCurrency: 'USD', foreignAmount: 5000 }],
    [{ foreignCurrency: 'GHS' }, { kind: 'cedis', amountPesewas: 5000 }],
    [{ amountPesewas: '', item: 'A goat' }, { kind: 'in_kind' }],
    [{ receipt: 'p-1a2b3c4d' }, { provisionalNo: 'P-1A2B3C4D', receiptNo: null }],
    [{ receipt: '0042' }, { leaf: 42, receiptNo: null }],
  ])('%j gives %j', (typed, gift) => expect(read(typed).gift).toMatchObject(gift));

  test.each([
    ['givenOn', '8/1/2027', 'date-not-yet'],
    ['givenOn', '31/11/2026', 'date-unreadable'],
    ['givenOn', '26-12-13', 'date-unreadable'],
    ['givenOn', 'Dec 2026', 'date-unreadable'],
    ['method', 'card', 'method-unknown'],
    ['leaf', '4b', 'leaf-unreadable'],
  ])('%s %s is refused', (field, text, code) => {
    expect(read({ [field]: text })).toEqual({ fault: { code, params: { text }, field } });
  });
});

test('a column of dates that are plainly month first is read so', async () => {
  const { rows } = await readCsv(
    'Name,Amount,Date',
    'A,1,12/13/2026',
    'B,1,12/20/2026',
    'C,1,1/3/2027',
  );
  expect(rows.map(({ gift }) => gift.givenOn)).toEqual(['2026-12-13', '2026-12-20', '2027-01-03']);
});

test('columns are shown, and can be reassigned', async () => {
  const source = await openFile(bytesOf('Name,Amount,Clan\n\nKofi,200,Asona'), 'LIST.CSV');
  expect(source.columns).toEqual([
    { heading: 'Name', sample: 'Kofi', field: 'contributorName' },
    { heading: 'Amount', sample: '200', field: 'amountPesewas' },
    { heading: 'Clan', sample: 'Asona', field: null },
  ]);
  const fields = ['contributorName', 'amountPesewas', 'from'];
  expect(readRows(source, { fields, today }).rows).toMatchObject([
    { line: 3, gift: { from: 'Asona' } },
  ]);
  expect(readRows(source, { today }).rows[0].gift.from).toBeNull();
});

test('pasted cells are a table, and a list numbered with tabs is not', () => {
  expect(openText('Kofi\t200\nAma\t50').columns).toHaveLength(2);
  expect(briefs(readText('1.\tKofi - 200', '2.\tAma - 50'))).toEqual(['Kofi 200', 'Ama 50']);
});

test('a total is checked again once a row is mended', async () => {
  const { rows, totals } = await readCsv(
    'No,Name,Amount',
    '1,Kofi,1.500',
    '2,Ama,50',
    'Total,,1550',
  );
  expect(totals).toEqual([{ line: 4, stated: 155000, sum: 5000 }]);
  const mended = readTyped({ ...rows[0].typed, amountPesewas: '1500' }, { today });
  expect(totalsOf([mended, ...rows.slice(1)])[0].sum).toBe(155000);
});

describe("Nkae's own CSV reads back", () => {
  const exported = GIFT_FIELDS.filter(({ label }) => label).map(({ name }) => name);
  const valuesOf = (gift) => Object.fromEntries(exported.map((name) => [name, gift[name] ?? null]));

  async function expectSameGifts(event, entries) {
    const { rows } = await readCsv(entriesCsv(event, entries));
    expect(rows.map(({ gift, fault, skipped }) => fault ?? skipped ?? valuesOf(gift))).toEqual(
      entries.map((entry) => (counts(entry) ? valuesOf(entry) : 'not-counted')),
    );
    return rows;
  }

  test('for the funeral day', async () => {
    const { event, entries } = funeralDay();
    const rows = await expectSameGifts(event, entries);
    expect(rows[5].gift).toMatchObject({ receiptNo: 'AMA-2027-00006', replaces: 'AMA-2027-00005' });
    expect(rows[6].gift).toMatchObject({ collectorName: 'Adwoa Asante', givenOn: today });
  });

  test('with awkward text, other kinds and an unsynced gift', async () => {
    const entries = [
      { contributorName: '=Kofi', note: '1/2', from: '-' },
      { contributorName: "'98 Year Group", method: 'cheque', reference: '000123' },
      { contributorName: 'Total', note: 'Pledged more; "not paid"' },
      inKind('A goat'),
      foreign('GBP', 10000),
      { status: 'pending_sync', receiptNo: null },
    ].map((values, at) => anEntry({ receiptSeq: at + 1, ...values }));
    const rows = await expectSameGifts(anEvent(), entries);
    expect(rows[5].gift.provisionalNo).toMatch(/^P-[0-9A-F]{8}$/);
  });
});

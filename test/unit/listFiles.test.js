// Workbooks, the limits on a list, and mangled input, with only the globals that a phone has.

import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { Refusal } from '../../functions/domain/refusal';
import en from '../../src/i18n/locales/en.json';
import { openFile } from '../../src/lists';
import { brief, briefs, bytesOf, dateCell, readBytes, workbookOf } from '../support/lists';

// Metro bundles this build. Node's would find a worker thread where a phone has none.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const SHEET = 'xl/worksheets/sheet1.xml';
const MEGABYTE = 1024 * 1024;
const ONE_GIFT = [
  ['Name', 'Amount'],
  ['Kofi', 200],
];
const read = async (sheets) => readBytes(await workbookOf(sheets), 'list.xlsx');
const expectRefused = (bytes, name, code, params = {}) =>
  expect(openFile(bytes, name)).rejects.toMatchObject({ code, params });

afterEach(() => jest.restoreAllMocks());

describe('a workbook', () => {
  test('of 10,000 rows is read with no Worker, which its library alone cannot do', async () => {
    const gifts = Array.from({ length: 10_000 }, (_, at) => [
      `Giver ${at}`,
      20.5,
      dateCell('2027-01-02'),
    ]);
    const bytes = await workbookOf({ Gifts: [['Name', 'Amount', 'Date'], ...gifts] });
    jest.spyOn(global, 'Blob').mockImplementation(() => {
      throw new Error("React Native's Blob cannot be made from bytes");
    });
    expect([global.Worker, global.DOMParser]).toEqual([undefined, undefined]);
    await expect(readWorkbook(bytes)).rejects.toThrow(/Worker|Blob/);
    const { rows } = await readBytes(bytes, 'list.xlsx');
    expect(rows.filter(({ gift }) => gift?.amountPesewas === 2050)).toHaveLength(10_000);
  });

  test('has typed cells, and rows numbered as Excel shows them', async () => {
    const { rows } = await read({
      Sheet1: [
        ['Nsawa'],
        [null],
        ['Name', 'Amount', 'Phone', 'Date', 'Ref'],
        ['Kɔfi', 0.1 + 0.2, 245550141, dateCell('2027-01-03'), 70000000011],
        ['Ama', 50, null, null, 1234567890123450],
      ],
    });
    const gift = {
      amountPesewas: 30,
      contributorPhone: '+233245550141',
      givenOn: '2027-01-03',
      reference: '70000000011',
    };
    expect(rows).toMatchObject([
      { line: 1, skipped: 'heading' },
      { line: 4, gift },
      { line: 5, fault: { code: 'reference-rounded' } },
    ]);
  });

  test("laid out as Nkae's own gives only its contributions", async () => {
    const time = { value: 0.375, type: Number, format: 'hh:mm' };
    const row = (...cells) => [
      ...cells.slice(0, 2),
      dateCell('2027-01-07'),
      time,
      ...cells.slice(2),
    ];
    const { rows } = await read({
      Summary: [
        ['Total raised', 200],
        ['Adwoa Asante', 200],
      ],
      Contributions: [
        ['Receipt', 'Status', 'Date', 'Time', 'Contributor', 'Amount (GHS)', 'Not counted (GHS)'],
        row('AMA-2027-00001', 'Recorded', 'Kofi', 200),
        row('AMA-2027-00002', 'Void', 'Ama', null, 50),
      ],
      'Money movements': [
        ['From', 'To', 'Amount (GHS)'],
        ['Adwoa', 'Kwame', 200],
      ],
      Expenses: [
        ['Name', 'Amount (GHS)'],
        ['Ice', 35],
      ],
      Levies: [
        ['Name', 'Expected', 'Paid', 'Owing'],
        ['Kofi', 300, 200, 100],
      ],
    });
    expect(rows.map((each) => `${each.sheet}: ${brief(each)}`)).toEqual([
      'Contributions: Kofi 200',
      'Contributions: -not-counted',
      ...['Summary', 'Money movements', 'Expenses', 'Levies'].map(
        (name) => `${name}: -other-sheet`,
      ),
    ]);
  });

  test('gives the gifts of every sheet, and asks about those on two', async () => {
    const sheets = {
      Friday: ONE_GIFT,
      Saturday: [
        ['Amount', 'Donor'],
        [50, 'Ama'],
        [200, 'Kofi'],
      ],
    };
    expect(briefs(await read(sheets))).toEqual(['Kofi 200', 'Ama 50', '!row-on-two-sheets']);
  });

  test('is asked about where Excel may have swapped a day and a month', async () => {
    const Gifts = [
      ['Name', 'Amount', 'Date'],
      ['Kofi', 200, dateCell('2026-05-12')],
      ['Ama', 50, '13/12/2026'],
    ];
    expect(briefs(await read({ Gifts }))).toEqual(['!date-two-ways', 'Ama 50']);
  });
});

describe('refuses', () => {
  const locked = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1);

  test.each([
    ['list-too-large', 'a.xlsx', new Uint8Array(5 * MEGABYTE + 1), { most: 5 }],
    ['list-too-long', 'a.csv', bytesOf(`Name,Amount${'\nKofi,5'.repeat(10_001)}`), {}],
    ['list-too-long', 'a.txt', bytesOf('Kofi 5\n'.repeat(10_001)), { most: 10_000 }],
    ['list-too-wide', 'a.csv', bytesOf('Kofi,5,'.repeat(101)), {}],
    [
      'list-not-unicode',
      'a.csv',
      Buffer.from('Name,Amount\r\nA,5\r\nRené,5', 'latin1'),
      { line: 3 },
    ],
    ['list-not-unicode', 'a.txt', Buffer.from('\ufeffKofi 5', 'utf16le'), { line: 1 }],
    ['list-open-quote', 'a.csv', bytesOf('Name,Amount\n"Kofi,5\nAma,5'), { line: 2 }],
    ['list-empty', 'a.csv', bytesOf('Name,Amount\n,\n'), {}],
    ['list-kind-unknown', 'a.pdf', bytesOf('Kofi 5'), {}],
    ['workbook-old', 'a.xls', locked, {}],
    ['workbook-locked', 'a.xlsx', locked, {}],
    ['workbook-damaged', 'a.xlsx', bytesOf('Name,Amount'), {}],
  ])('with %s (%s)', (code, name, bytes, params) => expectRefused(bytes, name, code, params));

  test('a workbook that unpacks to over 50 MB, whatever it says of itself', async () => {
    const bytes = Buffer.from(
      zipSync({ [SHEET]: new Uint8Array(50 * MEGABYTE + 1) }, { level: 1 }),
    );
    await expectRefused(bytes, 'a.xlsx', 'workbook-too-large');
    // The size is stated before the part, and again in the directory.
    bytes.writeUInt32LE(100, 22);
    bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + 24);
    await expectRefused(bytes, 'a.xlsx', 'workbook-too-large');
  });

  test("a workbook with a value in Excel's last cell", async () => {
    const parts = unzipSync(await workbookOf({ Gifts: ONE_GIFT }));
    const stray = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    parts[SHEET] = Uint8Array.from(bytesOf(strFromU8(parts[SHEET]).replace('</sheetData>', stray)));
    await expectRefused(zipSync(parts), 'a.xlsx', 'workbook-sprawls');
  });
});

describe('mangled input gives worded rows or a worded refusal', () => {
  async function expectOutcome(bytes, name) {
    const { rows } = await readBytes(bytes, name).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      return { rows: [{ fault: error }] };
    });
    for (const { gift, fault, skipped } of rows) {
      expect([gift, fault, skipped].filter(Boolean)).toHaveLength(1);
      if (gift) expect(Number.isSafeInteger(gift.amountPesewas)).toBe(true);
      else expect(fault ? en.errors[fault.code] : en.lists.skipped[skipped]).toBeDefined();
    }
  }

  const edits = (piece) =>
    fc.array(fc.tuple(fc.nat(9999), fc.nat(6), piece), { minLength: 1, maxLength: 8 });
  function mangled(original, changes) {
    const all = [...original];
    for (const [at, cut, piece] of changes) all.splice(at % (all.length + 1), cut, ...piece);
    return all;
  }

  test('text', async () => {
    const samples = ['alerts.txt', 'chat.txt', 'committee.csv', 'secretary.csv'].map((file) =>
      readFileSync(`test/cases/gift-lists/${file}`, 'utf8'),
    );
    const piece = fc.oneof(
      fc.constantFrom(...',;\t\n\r"\'.-/()09$✅ ', 'E+99', 'Total', 'GHS', '99999999999999999999'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...samples),
      edits(piece),
      fc.constantFrom('a.csv', 'a.txt'),
      (sample, changes, name) => expectOutcome(bytesOf(mangled(sample, changes).join('')), name),
    );
    await fc.assert(property, { seed: 2027, numRuns: 500 });
  });

  test("a workbook's bytes, and those of its sheet", async () => {
    const whole = await workbookOf({ Gifts: ONE_GIFT });
    const parts = unzipSync(whole);
    const property = fc.asyncProperty(edits(fc.uint8Array({ maxLength: 6 })), async (changes) => {
      await expectOutcome(Uint8Array.from(mangled(whole, changes)), 'a.xlsx');
      const sheet = Uint8Array.from(mangled(parts[SHEET], changes));
      await expectOutcome(zipSync({ ...parts, [SHEET]: sheet }), 'a.xlsx');
    });
    await fc.assert(property, { seed: 2027, numRuns: 80 });
  });
});

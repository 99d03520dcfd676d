// One gift, one source: transaction ids, paper leaves, and the rows of a list that repeat the books.

import {
  leafGapsOf,
  nextPaperNumber,
  readPaperNumber,
  transactionIdOf,
} from '../../functions/domain/sources';
import { findRepeats } from '../../src/lists/repeats';
import { aBookkeeper } from '../support/bookkeeper';
import { anEntry, voided } from '../support/books';
import { readCsv } from '../support/lists';

describe('a transaction id', () => {
  test.each([
    ['71234567890', ' 7123 4567 890 '],
    ['71234567890', 'Transaction ID: 71234567890.'],
    ['71234567890', 'Financial Transaction Id 71234567890'],
    ['71234567890', 'MoMo ref no. 71234567890'],
    ['71234567890', 'MTN 71234567890'],
    ['71234567890', 'Transaction number 71234567890'],
    ['0000012345678901', 'Telecel Cash 12345678901'],
    ['0000012345678901', '12345678901'],
    ['MP270107.1234.A12345', 'mp270107 1234 a12345'],
  ])('%s is the same as %j', (id, typed) => {
    expect(transactionIdOf(id)).not.toBeNull();
    expect(transactionIdOf(typed)).toBe(transactionIdOf(id));
  });

  test.each([
    null,
    '',
    '1',
    'nsawa',
    '000123',
    '000000001',
    '0000000000',
    '07/01/2027',
    'Funeral 07012027',
    '024 123 4567',
    '241234567',
    '+233 24 123 4567',
  ])('is not %j', (reference) => expect(transactionIdOf(reference)).toBeNull());

  test('makes a conflict of its second entry unless the first is void, and cheques have none', () => {
    const { act, gift, book } = aBookkeeper();
    const give = (method, reference) => gift('Dora', { amountPesewas: 30000, method, reference });
    const ids = ['71234567890', '7123 4567 890'].map((id) => give('mobile_money', id));
    const statuses = () => book().entries.map(({ status }) => status);
    expect(statuses()).toEqual(['recorded', 'conflict']);
    for (const contributionId of ids)
      act('voidContribution', { contributionId, reason: 'Mistake' });
    for (const method of ['mobile_money', 'cheque', 'cheque']) give(method, '71234567890');
    expect(statuses().slice(2)).toEqual(['recorded', 'recorded', 'recorded']);
  });
});

describe('a paper number', () => {
  test.each([
    ['0012', '12', '13'],
    ['No. 99', '99', '100'],
    ['#7', '7', '8'],
    ['b-009', 'B9', 'B10'],
    ['P12', 'P12', 'P13'],
    ['p-1a2b3c4o', 'P-1A2B3C40', 'P-'],
  ])('%j is %s, and then comes %s', (typed, read, next) => {
    expect([readPaperNumber(typed), readPaperNumber(read)]).toEqual([read, read]);
    expect(nextPaperNumber(read)).toBe(next);
  });

  test.each([
    ['twelve', 'leaf-unreadable'],
    ['12/13', 'leaf-unreadable'],
    ['1.5', 'leaf-unreadable'],
    ['P-1A2B', 'slip-number-invalid'],
  ])('%j is refused as %s', (typed, code) => expect(() => readPaperNumber(typed)).toThrow(code));

  test('that is missing is listed, book by book', () => {
    const numbers = ['10', 'B13', '6', '8', '9', '9', 'B8', 'P-1A2B3C4D', null, 'C50'];
    expect(leafGapsOf(numbers.map((paperNo) => ({ paperNo })))).toEqual(['7', 'B9 to B12']);
    expect(leafGapsOf([])).toEqual([]);
  });
});

describe('a list’s row', () => {
  const onSaturday = { givenOn: '2027-01-02', givenAt: Date.UTC(2027, 0, 2) };
  const ENTRIES = [
    { contributorName: 'Kofi Mensah' },
    { contributorName: 'Dora Nyarko', method: 'mobile_money', reference: '71234567890' },
    { contributorName: 'Yaw Owusu', paperNo: '12', ...onSaturday },
    { contributorName: 'Esi Badu', paperNo: '13', ...voided('Import voided') },
    { contributorName: 'Ama Darko', ...voided('Wrong amount'), replacedById: 'another' },
  ].map((entry, at) => anEntry({ receiptSeq: at + 1, ...entry }));

  test.each([
    ['repeats one name and amount', ['KOFI MENSAH,50'], [0]],
    ['with another amount is new', ['Kofi Mensah,60'], [-1]],
    [
      'is new once its entry has answered for another',
      ['Kofi Mensah,50', 'Kofi Mensah,50'],
      [0, -1],
    ],
    ['repeats a transaction id under any name', ['D. Nyarko,55,,7123 4567 890'], [1]],
    ['with another transaction id is new', ['Dora Nyarko,50,,79999999999'], [-1]],
    [
      'with the id comes before one that is only alike',
      ['Dora Nyarko,50', 'Dora Nyarko,50,,71234567890'],
      [-1, 1],
    ],
    ['repeats a leaf', ['Y. Owusu,50,,,012'], [2]],
    ['of another day is new', ['Yaw Owusu,50,1 Jan 2027', 'Yaw Owusu,50,3 Jan 2027'], [-1, -1]],
    ['repeats an entry that was made later with no date', ['Kofi Mensah,50,2 Jan 2027'], [0]],
    ['whose entry was voided is new', ['Esi Badu,50,,,13'], [-1]],
    ['whose entry was corrected is not', ['Ama Darko,50'], [4]],
    [
      'from a lost phone repeats only its own slip',
      ['Kofi Mensah,50,,,,P-0000000F', 'Dora,50,,,,P-00000002'],
      [-1, 1],
    ],
    ['with another family’s receipt number is new', ['Abena Serwaa,50,,,,AMA-2027-00001'], [-1]],
  ])('%s', async (_, lines, places) => {
    const { rows } = await readCsv('Name,Amount,Date,Reference,Leaf,Receipt', ...lines);
    expect(rows.filter(({ gift }) => !gift)).toEqual([]);
    expect(findRepeats(rows, ENTRIES).map((entry) => ENTRIES.indexOf(entry))).toEqual(places);
  });
});

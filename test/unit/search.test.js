// Searching, filtering and summing a list on the phone.

import { searchEntries, wordsOf } from '../../functions/domain/search';
import { nearKeysOf, spellingOf } from '../../functions/domain/spelling';
import { ORDERS, filterEntries, newestFirst, sumsByStatus } from '../../src/utils/filters';
import { usualAmounts } from '../../src/utils/usualAmounts';
import spellings from '../cases/spellings.json';
import { anEntry } from '../support/books';

const entry = (id, receiptSeq, fields) => anEntry({ id: `${id}-0000`, receiptSeq, ...fields });

const ENTRIES = [
  entry('1a2b3c4d', 1, {
    contributorName: 'Kofi Mensah',
    contributorPhone: '+233241234567',
    givenAt: Date.UTC(2027, 0, 7, 23, 59),
  }),
  entry('9f8e7d6c', 17, {
    contributorName: 'Nana Ɔsɛe Bonsu',
    from: 'Kumasi',
    givenAt: Date.UTC(2027, 0, 8),
    givenTo: 'Widow',
    note: 'For the drummers',
    paperNo: 'B42',
  }),
  entry('abcdef01', 117, {
    contributorName: 'Ama Owusu-Ansah',
    contributorPhone: '+447400999888',
    status: 'void',
    amountPesewas: 700,
    givenAt: 0,
  }),
  entry('55555555', null, {
    contributorName: '1993 Year Group',
    status: 'pending_sync',
    amountPesewas: 9,
    givenAt: 0,
  }),
];

const placesOf = (found) => found.map((each) => ENTRIES.indexOf(each));

test.each([
  ['', [0, 1, 2, 3]],
  ['ensa KOF', [0]],
  ['bonsu osee', [1]],
  [')s3', [1]],
  ['s3', [1]],
  ['ansah owusu', [2]],
  ['kuma', [1]],
  ['ama', [2]],
  ['1993', [3]],
  ['AMA-2027-00017', [1]],
  ['ama 2027 17', [1]],
  ['AMA-2027-000', [0, 1]],
  ['17', [1, 2]],
  ['00017', [1]],
  ['#117', [2]],
  ['P-9F8E7D6C', [1]],
  ['p9f8', [1]],
  ['p-abcd', [2]],
  ['pab', []],
  ['024 123 4567', [0]],
  ['+233 (0) 24-123-4567', [0]],
  ['\u202a00233241234567\u202c', [0]],
  ['024', [0]],
  ['4567', [0]],
  ['0044 7400', [2]],
  ['07400 999888', [2]],
  ['2027-00017', [1]],
  ['AMA-00017', [1]],
  ['ama 17', [1, 2]],
  ['OPA-00017', []],
  ['kofi 024', [0]],
  ['kofi 020', []],
  ['drummers', [1]],
  ['leaf b42', [1]],
  ['kofi bonsu', []],
  ['.*', []],
])('%j finds %j', (typed, places) =>
  expect(placesOf(searchEntries(ENTRIES, typed))).toEqual(places),
);

describe('a name that is spelt as it was heard', () => {
  const find = (typed, names) =>
    searchEntries(
      names.map((contributorName) => anEntry({ contributorName })),
      typed,
    ).map(({ contributorName }) => contributorName);

  // More of each kind in the case, which must also be found the other way round.
  const ALIKE = [
    ['Kobina Essel', 'Kwabena Essel'],
    ['Kwesi', 'Akwasi'],
    ['Adjoa', 'Adwoa'],
    ['Ekua', 'Akua'],
    ['Fiifi', 'Kofi'],
    ['Yao', 'Yaw'],
    ['Serwaa', 'Sewah'],
    ['Agyei', 'Adjei'],
    ['Agyemang', 'Agyeman'],
    ['Acheampong', 'Akyeampong'],
    ['Frimpong', 'Frempong'],
    ['Tetteh', 'Tete'],
    ['Quaye', 'Kwaye'],
    ['Mohammed', 'Muhammad'],
    ['Mohamed', 'Muhammad'],
    ['Agyapong', 'Adjepong'],
    ['Ɔsɛe', 'Osee'],
    ['Owusu', 'Owsuu'],
    ['Darko', 'Danko'],
    ['Asantewaa', 'Asntewaa'],
    ['Rev. Dr. Kofi Annor', 'Mr Kofi Annor'],
    ['Alhaji Issah', 'Issah'],
    ['Owusu Ansah', 'Owusu-Ansah'],
    ['Osei Tutu', 'Oseitutu'],
  ];

  test.each([...spellings.finds, ...ALIKE, ...ALIKE.map(([a, b]) => [b, a])])(
    '%s finds %s',
    (typed, name) => expect(find(typed, [name, 'Grace Ofori'])).toEqual([name]),
  );

  test.each([
    ...spellings.doesNotFind,
    ['Yaw', 'Yaa Asantewaa'],
    ['Akua', 'Afua Kobi'],
    ['Kwaku', 'Kwasi Antwi'],
    ['Dr Rose Appiah', 'Dr Rose Asante'],
    ['Dr', 'Rose Appiah'],
    ['1998 Year Group', '1993 Year Group'],
  ])('%s does not find %s', (typed, name) => expect(find(typed, [name])).toEqual([]));

  test('comes after those that are spelt as typed', () => {
    expect(find('Kojo Badu', ['Kwadwo Badu', 'Kojo Baadu', 'Kojo Badu'])).toEqual([
      'Kojo Badu',
      'Kwadwo Badu',
      'Kojo Baadu',
    ]);
  });

  test.each(ALIKE.filter((pair) => !/[ -]/.test(pair.join(''))))(
    '%s shares a key of the server’s index with %s',
    (...pair) => {
      const [a, b] = pair.map((name) => nearKeysOf(spellingOf(wordsOf(name)[0])));
      expect(a.some((key) => b.includes(key))).toBe(true);
    },
  );
});

test('a list sorts by name or by amount', () => {
  expect(placesOf(ORDERS.name(ENTRIES))).toEqual([3, 2, 0, 1]);
  expect(placesOf(ORDERS.amount([...ENTRIES].reverse()))).toEqual([1, 0, 2, 3]);
});

test.each([
  [{ firstDay: '2027-01-07', lastDay: '2027-01-07' }, [0]],
  [{ firstDay: '2027-01-08' }, [1]],
  [{ status: 'void', collector: null }, [2]],
  [{ givenTo: '', status: 'recorded' }, [0]],
])('the filters %j keep %j', (filters, places) =>
  expect(placesOf(filterEntries(ENTRIES, filters))).toEqual(places),
);

test('a list runs from the unnumbered to the oldest, and sums each status apart', () => {
  expect(placesOf(newestFirst(ENTRIES))).toEqual([3, 2, 1, 0]);
  expect(sumsByStatus(ENTRIES)).toEqual({ recorded: 10000, void: 700, pending_sync: 9 });
});

test('the usual amounts follow the event, but not a single gift', () => {
  const gifts = (...amounts) => amounts.map((amountPesewas) => ({ amountPesewas }));
  expect(usualAmounts(gifts(777, 0, 0))).toEqual([2000, 5000, 10000, 20000]);
  expect(usualAmounts(gifts(50000, 50000, 20000, 777))).toEqual([5000, 10000, 20000, 50000]);
});

// Two spellings of a recipient are one person in every figure and list.

import { accountOf, accountsOf } from '../../functions/domain/accounts';
import { recipientsOf } from '../../functions/domain/accounts/lines';
import { notesByOwner } from '../../functions/domain/accounts/notes';
import { handsOf } from '../../functions/domain/accounts/parties';
import { eachRecipient } from '../../functions/domain/recipients';
import { subtotalsOf } from '../../functions/domain/subtotals';
import { filterEntries } from '../../src/utils/filters';
import { aBookkeeper } from '../support/bookkeeper';
import { aCorrection, foreign, recipient } from '../support/books';
import { readStatement } from './readStatement';

const SPELLINGS = ['The Widow', 'The widow'];

function withBothSpellings(values = { amountPesewas: 50000 }) {
  const keeper = aBookkeeper();
  for (const givenTo of SPELLINGS) keeper.gift('Kofi', { ...values, givenTo });
  return keeper;
}

test('they keep their gifts under every spelling', () => {
  const { act, book } = withBothSpellings();
  act('setKeeping', { name: 'The Widow', keeps: true });
  const accounts = accountsOf([book()]);
  expect(accounts).toMatchObject({ owed: 100000, surplus: 0 });
  expect(accountOf(accounts, recipient('The Widow')).lines).toMatchObject([{ count: 2 }]);
  expect(recipientsOf([book()], accounts.gifts).filter(({ name }) => /^The/.test(name))).toEqual([
    { name: 'The Widow', state: 'keeps' },
  ]);
  act('setKeeping', { name: 'The widow', keeps: false });
  expect(accountsOf([book()])).toMatchObject({ owed: 0, surplus: 100000 });
});

test('they have one subtotal, which opens all their gifts', () => {
  const { gift, book } = withBothSpellings();
  gift('Ama', { amountPesewas: 700, givenTo: null });
  const { entries } = book();
  const { byGivenTo } = subtotalsOf(entries);
  expect(byGivenTo).toEqual([
    { key: 'The Widow', count: 2, pesewas: 100000 },
    { key: '', count: 1, pesewas: 700 },
  ]);
  expect(byGivenTo.map(({ key }) => filterEntries(entries, { givenTo: key }).length)).toEqual([
    2, 1,
  ]);
});

test('they are one choice', () => {
  expect(eachRecipient([null, ...SPELLINGS, 'Nana Ɔsɛe', 'nana osee'])).toEqual([
    'The Widow',
    'Nana Ɔsɛe',
  ]);
});

test('notes that were passed on under one spelling are not left to change under another', () => {
  const { move, book } = withBothSpellings(foreign('GBP', 10000));
  move(handsOf('agentA'), recipient('The Widow'), { foreign: { GBP: 15000 } });
  expect(notesByOwner(accountsOf([book()]), 'GBP')).toEqual([{ name: 'The Widow', amount: 5000 }]);
});

test('their statement names a request on a gift under another spelling', () => {
  const entries = aCorrection({ givenTo: 'The widow' }, { givenTo: 'Family' }, 'Wrong recipient');
  const { first } = readStatement({ entries, recipient: 'The Widow' });
  expect(first).toMatch(/Total given\nGHS 50.00\n.*Not yet answered: 1 request/s);
});

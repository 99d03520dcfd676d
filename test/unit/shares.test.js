// Dividing money to the pesewa: a family's shares, and the cedis that foreign notes became.

import * as fc from 'fast-check';
import { accountOf, accountsOf } from '../../functions/domain/accounts';
import { notesByOwner, takenFrom } from '../../functions/domain/accounts/notes';
import { handsOf } from '../../functions/domain/accounts/parties';
import { divide, readShares, weightsOf } from '../../functions/domain/accounts/shares';
import { aBookkeeper } from '../support/bookkeeper';
import { foreign, recipient, sharer } from '../support/books';
import { readStatement } from './readStatement';

const AGENT = handsOf('agentA');
const NAMES = ['Abena', 'Kojo', 'Kofi'];
const named = (shares) => shares.map((share, at) => ({ name: NAMES[at], share }));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

describe('shares', () => {
  test.each([
    [['1', '1', '1'], 100, [34, 33, 33]],
    [['1', '1', '1'], -200, [-67, -67, -66]],
    [['1', '2'], 100, [33, 67]],
    [['1/3', '⅔'], 100, [33, 67]],
    [['50%', '1/4', '25 %'], 101, [51, 25, 25]],
    [['1.5', '0,5'], 1000, [750, 250]],
    [['33.33%', '66.67%'], 10000, [3333, 6667]],
    [['1', '1'], 0, [0, 0]],
  ])('of %j divide %i as %j', (shares, pesewas, parts) => {
    expect(divide(pesewas, weightsOf(readShares(named(shares))))).toEqual(parts);
  });

  test.each([
    ...['', '0', '-1', 'half', '1/0', '1,000'].map((share) => [[share, '1'], 'share-invalid']),
    [['50%', '40%'], 'shares-not-whole'],
    [['1½', '1'], 'shares-not-whole'],
    [['1/2', '2'], 'shares-not-whole'],
  ])('of %j are refused as %s', (shares, code) => {
    expect(() => readShares(named(shares))).toThrow(code);
  });

  test('always add up, and none is a whole pesewa out', () => {
    const amounts = fc.integer({ min: -1e10, max: 1e10 });
    const weightLists = fc.array(fc.integer({ min: 1, max: 999_999 }), { minLength: 1 });
    const property = fc.property(amounts, weightLists, (amount, weights) => {
      const parts = divide(amount, weights);
      const errors = parts.map((part, at) =>
        Math.abs(part - amount * (weights[at] / sum(weights))),
      );
      expect([sum(parts), Math.max(...errors) < 1]).toEqual([amount, true]);
    });
    fc.assert(property, { seed: 2027, numRuns: 300 });
  });

  test('stay as they were while they are paid, and leave out what went to someone since dropped', () => {
    const { act, gift, move, book } = aBookkeeper();
    const shares = () => accountsOf([book()]).shares.map(({ part, due }) => `${due} of ${part}`);
    gift('Esi', { amountPesewas: 1000 });
    act('setShares', { shares: named(['1', '1', '1']) });
    move(AGENT, sharer('kofi'), { amountPesewas: 300 });
    expect(shares()).toEqual(['334 of 334', '333 of 333', '33 of 333']);
    act('setShares', { shares: named(['1', '1']) });
    expect(shares()).toEqual(['350 of 350', '350 of 350']);
  });
});

describe('of GBP 100 that the widow keeps and GBP 200 of the family’s', () => {
  function setUp() {
    const keeper = aBookkeeper();
    keeper.act('setKeeping', { name: 'Widow', keeps: true });
    keeper.gift('Efua', { ...foreign('GBP', 10000), givenTo: 'Widow' });
    keeper.gift('Ekow', { ...foreign('GBP', 20000), givenTo: 'Family' });
    const accounts = () => accountsOf([keeper.book()]);
    const owners = () => notesByOwner(accounts(), 'GBP');

    /** At fifteen cedis to the pound. */
    function change(amount, whose) {
      const all = owners();
      const chosen = all.filter(({ name }) => name === whose);
      const sums = { foreign: { GBP: amount }, arrivedPesewas: 15 * amount };
      return keeper.move(AGENT, AGENT, { ...sums, owners: takenFrom(all, amount, chosen) });
    }
    return { ...keeper, owners, change, widow: () => accountOf(accounts(), recipient('Widow')) };
  }

  test.each([
    ['all, she is owed a third of the cedis', 30000, null, 150000, {}],
    ['half, she is owed cedis and notes', 15000, null, 75000, { GBP: 5000 }],
    ['the family’s, she is still owed her notes', 20000, 'Family', 0, { GBP: 10000 }],
    ['hers, she is owed their cedis', 10000, 'Widow', 150000, {}],
    ['more than hers as hers, the rest is the family’s', 25000, 'Widow', 150000, {}],
    ['more than the family’s as theirs, the rest is hers', 25000, 'Family', 75000, { GBP: 5000 }],
    ['more than the books hold, she gains nothing by it', 60000, null, 150000, {}],
  ])('after changing %s', (_, amount, whose, pesewas, notes) => {
    const { change, widow } = setUp();
    change(amount, whose);
    expect(widow().owed).toEqual({ pesewas, cheques: 0, foreign: notes });
    expect(widow().overpaid.foreign).toEqual({});
  });

  test('notes that were passed on are not there to change, and a voided change gives its own back', () => {
    const { act, move, change, owners } = setUp();
    move(AGENT, recipient('Widow'), { foreign: { GBP: 10000 } });
    const moveId = change(5000);
    expect(owners()).toEqual([{ name: 'Family', amount: 15000 }]);
    act('voidMove', { moveId, reason: 'Wrong rate' });
    expect(owners()).toEqual([{ name: 'Family', amount: 20000 }]);
  });

  test('her statement says what became of her notes, and nothing of the family’s', () => {
    const { change, book } = setUp();
    change(15000);
    const { first, rest } = readStatement({ books: [book()], recipient: 'Widow' });
    expect(first).toContain('Still owed to them\nGHS 750.00');
    expect(first).toContain('GBP 50.00 of their notes became GHS 750.00');
    expect(first).toContain('Also still owed to them: GBP 50.00.');
    expect(first + rest).not.toMatch(/GBP (150|200)|2,250/);
  });
});

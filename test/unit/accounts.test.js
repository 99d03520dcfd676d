// Random records and voids, in any order, leave the accounts in step with a plain model of the money.

import * as fc from 'fast-check';
import { accountsOf } from '../../functions/domain/accounts';
import { handsOf, supplierOf } from '../../functions/domain/accounts/parties';
import { METHODS } from '../../functions/domain/entry';
import { aBookkeeper } from '../support/bookkeeper';
import { BANK, MOBILE_MONEY, foreign, lender, person, recipient, sharer } from '../support/books';

const COLLECTORS = { 'Kwame Boateng': 'organiser', 'Adwoa Asante': 'agentA' };
const POCKETS = {
  'Kwame Boateng': handsOf('organiser'),
  'Adwoa Asante': handsOf('agentA'),
  Wofa: person('Wofa'),
  Bank: BANK,
  'Mobile money': MOBILE_MONEY,
};
const OTHERS = { Esi: lender('Esi'), Widow: recipient('Widow'), Heir: sharer('Heir') };
const PARTIES = { ...POCKETS, ...OTHERS };
const reason = 'Entered twice';

const oneOf = (table) => fc.constantFrom(...Object.keys(table));
const pick = (list, at) => list[at % list.length];
const standing = (records) => records.filter(({ isVoid, bill }) => !isVoid && !bill?.isVoid);
const bills = (records) => standing(records).filter(({ what }) => what);

/**
 * Each step acts on the real books and returns the model's record of it, or records. One has the
 * `cedis` and `pounds` that names gained, its `gain` to the surplus, and what is `widows` in it.
 */
const STEPS = {
  gift({ gift }, { collector, method, givenTo, amount }) {
    const collectorId = COLLECTORS[collector];
    const id = gift('Kofi', { collectorId, method, givenTo, amountPesewas: amount });
    const pocket = { bank: 'Bank', mobile_money: 'Mobile money' }[method] ?? collector;
    const widows = givenTo === 'Widow' && { cedis: amount };
    return { contributionId: id, cedis: [[pocket, amount]], gain: amount, widows };
  },
  notes({ gift }, { collector, givenTo, amount }) {
    const id = gift('Efua', {
      collectorId: COLLECTORS[collector],
      givenTo,
      ...foreign('GBP', amount),
    });
    const widows = givenTo === 'Widow' && { pounds: amount };
    return { contributionId: id, pounds: [[collector, amount]], widows };
  },
  change({ move }, { from, to, givenTo, amount, other }) {
    const owners = [{ name: givenTo, amount }];
    const moveId = move(PARTIES[from], PARTIES[to], {
      foreign: { GBP: amount },
      arrivedPesewas: other,
      owners,
    });
    const widows = givenTo === 'Widow' && { cedis: other, pounds: -amount };
    return { moveId, cedis: [[to, other]], pounds: [[from, -amount]], gain: other, widows };
  },
  handover({ move }, { from, to, amount, other }) {
    if (from === to) return [];
    const moveId = move(PARTIES[from], PARTIES[to], {
      chequesPesewas: amount,
      foreign: { GBP: other },
    });
    return { moveId, cedis: passed(from, to, amount), pounds: passed(from, to, other) };
  },
  cashOut({ move }, { from, to, amount, other: charge }) {
    const moveId = move(PARTIES[from], PARTIES[to], {
      amountPesewas: amount + charge,
      arrivedPesewas: amount,
    });
    return { moveId, cedis: [...passed(from, to, amount), [from, -charge]], gain: -charge };
  },
  settle({ move }, { from: pocket, outsider, amount, yes: isOut }) {
    const [from, to] = isOut ? [pocket, outsider] : [outsider, pocket];
    const moveId = move(PARTIES[from], PARTIES[to], { amountPesewas: amount });
    const gain = outsider === 'Heir' && (isOut ? -amount : amount);
    return { moveId, cedis: passed(from, to, amount), gain };
  },
  expense({ act }, { payer, amount, other, yes: isPaid }, records) {
    const [what, price] = [`Bill ${records.length}`, amount + other];
    const payment = { paid: isPaid ? 'part' : 'none', paidPesewas: amount, from: PARTIES[payer] };
    const expenseId = act('recordExpense', { what, amountPesewas: price, ...payment });
    const bill = { expenseId, what, price };
    const paid = { moveId: `${expenseId}_paid`, bill, cedis: passed(payer, what, amount) };
    return isPaid ? [bill, paid] : bill;
  },
  pay({ move }, { payer, amount, at }, records) {
    const bill = pick(bills(records), at);
    if (!bill) return [];
    const to = supplierOf({ id: bill.expenseId, what: bill.what });
    const moveId = move(PARTIES[payer], to, { amountPesewas: amount });
    return { moveId, bill, cedis: passed(payer, bill.what, amount) };
  },
  reprice({ act }, { amount, at }, records) {
    const bill = pick(bills(records), at);
    if (!bill) return [];
    act('repriceExpense', { expenseId: bill.expenseId, amountPesewas: amount });
    bill.price = amount;
    return [];
  },
  keep({ act }, { yes: keeps }) {
    act('setKeeping', { name: 'Widow', keeps });
    return { keeps };
  },
  void({ act }, { at }, records) {
    const record = pick(
      records.filter((each) => !('keeps' in each)),
      at,
    );
    if (!record) return [];
    const { contributionId, moveId, expenseId } = record;
    const name = contributionId ? 'voidContribution' : `void${moveId ? 'Move' : 'Expense'}`;
    act(name, { contributionId, moveId, expenseId, reason });
    record.isVoid = true;
    return [];
  },
};

function passed(from, to, amount) {
  return [
    [from, -amount],
    [to, amount],
  ];
}

function balancesOf(gains) {
  const sums = {};
  for (const [name, amount] of gains) sums[name] = (sums[name] ?? 0) + (amount || 0);
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum));
}

function modelOf(records) {
  const keeps = records.findLast((record) => 'keeps' in record)?.keeps;
  const [allCedis, allPounds] = [[], []];
  let surplus = 0;
  for (const { cedis = [], pounds = [], gain, what, price = 0, widows } of standing(records)) {
    const own = { cedis: 0, pounds: 0, ...(keeps && widows) };
    allCedis.push(...cedis, [what, -price], ['Widow', -own.cedis]);
    allPounds.push(...pounds, ['Widow', -own.pounds]);
    surplus += (gain || 0) - price - own.cedis;
  }
  return { cedis: balancesOf(allCedis), pounds: balancesOf(allPounds), surplus };
}

function figuresOf({ byKey, surplus }) {
  const of = (read) => balancesOf([...byKey.values()].map((each) => [each.name, read(each)]));
  return { cedis: of(({ pesewas }) => pesewas), pounds: of((each) => each.foreign.GBP), surplus };
}

const amount = fc.integer({ min: 1, max: 5_000_000 });
const step = fc.record({
  kind: oneOf(STEPS),
  collector: oneOf(COLLECTORS),
  from: oneOf(POCKETS),
  to: oneOf(POCKETS),
  payer: fc.constantFrom('Esi', ...Object.keys(POCKETS)),
  outsider: oneOf(OTHERS),
  method: fc.constantFrom(...METHODS),
  givenTo: fc.constantFrom('Widow', 'Family', null),
  amount,
  other: amount,
  yes: fc.boolean(),
  at: fc.nat(),
});

test('the surplus is what is in hand, less what is owed, and every balance is the model’s', () => {
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const keeper = aBookkeeper();
    keeper.act('setShares', {
      shares: [
        { name: 'Heir', share: '1' },
        { name: 'Twin', share: '2' },
      ],
    });
    const records = [];
    for (const each of steps) {
      records.push(...[STEPS[each.kind](keeper, each, records)].flat());
      const accounts = accountsOf([keeper.book()]);
      const { surplus, inHand, owed, overpaid, shares } = accounts;
      expect(figuresOf(accounts)).toEqual(modelOf(records));
      expect(inHand - owed + overpaid).toBe(surplus);
      expect(shares[0].due + shares[1].due).toBe(surplus);
    }
    const book = keeper.book();
    for (const part of ['entries', 'moves', 'expenses']) book[part].reverse();
    expect(figuresOf(accountsOf([book]))).toEqual(modelOf(records));
  });
  fc.assert(property, { seed: 2027, numRuns: 100 });
});

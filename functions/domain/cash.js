// Who holds the cash, and what is left after expenses.

const { METHODS, counts } = require('./entry');
const { sumPesewas } = require('./totals');

/** Ghana's notes and coins, in pesewas. One and two cedis come as both. */
const DENOMINATIONS = [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 1];

/** The worth of a count, given as `[{ pesewas, count }]`. */
const sumCounted = (counted) => counted.reduce((sum, row) => sum + row.pesewas * row.count, 0);

const withStatus = (rows, status) => rows.filter((row) => row.status === status);
const standing = (rows) => rows.filter((row) => row.status !== 'void');
const countAndSum = (rows) => ({ count: rows.length, pesewas: sumPesewas(rows) });

/**
 * One collector's position, in pesewas. Every handover that is not void counts; `waiting` and
 * `disputed` say how much of that is not agreed.
 * @param {{ entries: object[], handovers: object[] }} book
 * @returns {{ collectorId: string, gifts: object[], collected: object, conflicts: object,
 *   handedOver: number, inHand: number, waiting: number, disputed: number }} `collected` has a
 *   `{ count, pesewas }` for each method, and `conflicts` is one for what lies outside the total.
 *   `inHand` is cash collected less cash handed over; below zero it is a surplus.
 */
function cashPosition({ entries, handovers }, collectorId) {
  const theirs = (rows) => rows.filter((row) => row.collectorId === collectorId);
  const own = theirs(entries);
  const gifts = own.filter(counts);
  const collected = Object.fromEntries(
    METHODS.map((method) => [method, countAndSum(gifts.filter((gift) => gift.method === method))]),
  );
  const handed = standing(theirs(handovers));
  const handedOver = sumPesewas(handed);
  return {
    collectorId,
    gifts,
    collected,
    conflicts: countAndSum(withStatus(own, 'conflict')),
    handedOver,
    inHand: collected.cash.pesewas - handedOver,
    waiting: sumPesewas(withStatus(handed, 'waiting')),
    disputed: sumPesewas(withStatus(handed, 'disputed')),
  };
}

/** The position of everyone who collected or handed over anything, and of those in `alsoIds`. */
function cashPositions({ entries, handovers }, alsoIds = []) {
  const ids = new Set([...alsoIds, ...handovers.map(({ collectorId }) => collectorId)]);
  const byCollector = new Map();
  for (const entry of entries) {
    if (!byCollector.has(entry.collectorId)) byCollector.set(entry.collectorId, []);
    byCollector.get(entry.collectorId).push(entry);
    if (counts(entry)) ids.add(entry.collectorId);
  }
  return [...ids].map((id) => cashPosition({ entries: byCollector.get(id) ?? [], handovers }, id));
}

/** The sum of the expenses that stand. */
const spentOf = (expenses) => sumPesewas(standing(expenses));

/**
 * @param {{ entries: object[], expenses: object[] }} book
 * @returns {{ raised: number, spent: number, balance: number }}
 */
function balanceOf({ entries, expenses }) {
  const raised = sumPesewas(entries.filter(counts));
  const spent = spentOf(expenses);
  return { raised, spent, balance: raised - spent };
}

module.exports = {
  DENOMINATIONS,
  balanceOf,
  cashPosition,
  cashPositions,
  countAndSum,
  spentOf,
  sumCounted,
};

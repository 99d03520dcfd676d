// Who holds the cash, and what is left after expenses.

const { METHODS } = require('./entry');
const { SUBTOTALS, sumPesewas } = require('./totals');

/** Ghana's notes and coins, in pesewas. One and two cedis come as both. */
const DENOMINATIONS = [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 1];

/** The worth of a count, given as `[{ pesewas, count }]`. */
const sumCounted = (counted) => counted.reduce((sum, row) => sum + row.pesewas * row.count, 0);

const standing = (rows) => rows.filter((row) => row.status !== 'void');

/**
 * One collector's position, in pesewas. `held` is cash collected less cash handed over: above zero
 * it is still to come, below zero it is a surplus. Other methods never pass through their hands.
 * Every handover that is not void counts; `waiting` and `disputed` say how much is not agreed.
 */
function cashPosition(summary, handovers, collectorId) {
  const collected = Object.fromEntries(
    METHODS.map((method) => {
      const key = SUBTOTALS.byCollectorMethod({ collectorId, method });
      return [method, summary.byCollectorMethod.find((row) => row.key === key)?.pesewas ?? 0];
    }),
  );
  const own = standing(handovers).filter((handover) => handover.collectorId === collectorId);
  const sumOf = (status) => sumPesewas(own.filter((handover) => handover.status === status));
  const handedOver = sumPesewas(own);
  return {
    collectorId,
    collected,
    handedOver,
    held: collected.cash - handedOver,
    waiting: sumOf('waiting'),
    disputed: sumOf('disputed'),
  };
}

/** The position of everyone who collected or handed over anything, on the team or not. */
function cashPositions(summary, handovers, alsoIds = []) {
  const ids = new Set([
    ...summary.byCollector.map((row) => row.key),
    ...handovers.map((handover) => handover.collectorId),
    ...alsoIds,
  ]);
  return [...ids].map((id) => cashPosition(summary, handovers, id));
}

/** The total raised, the expenses that stand, and what is left. */
function balanceOf(summary, expenses) {
  const spent = sumPesewas(standing(expenses));
  return { raised: summary.totalPesewas, spent, balance: summary.totalPesewas - spent };
}

module.exports = { DENOMINATIONS, balanceOf, cashPosition, cashPositions, sumCounted };

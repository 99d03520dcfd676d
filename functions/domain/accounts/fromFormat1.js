// Format 1's handovers and expenses as moves. The server and the phone each migrate their own.

const { toDay } = require('../time');
const { firstPaymentId } = require('./moves');
const { UNSTATED, handsOf, supplierOf } = require('./parties');

/**
 * A handover named no receiver. That is its recorder, unless it was their own cash.
 * @param {Stamps & { id: string, collectorId: string, amountPesewas: number,
 *   status: string }} handover
 * @returns {Move}
 */
function moveOfHandover({ collectorId, ...handover }) {
  const { recordedById, status, createdAt } = handover;
  const isOwn = collectorId === recordedById;
  return {
    ...handover,
    from: handsOf(collectorId),
    to: isOwn ? UNSTATED : handsOf(recordedById),
    answers: isOwn || status === 'void' ? {} : { from: status },
    date: toDay(createdAt),
  };
}

/**
 * An expense was paid in full, from no stated pocket. The expense keeps `paidBy` as a hint.
 * @param {Omit<Expense, 'paymentIds'>} expense
 * @returns {Move}
 */
function paymentOfExpense({ what, paidBy, ...expense }) {
  const { id, status } = expense;
  return {
    ...expense,
    id: firstPaymentId(id),
    from: UNSTATED,
    to: supplierOf({ id, what }),
    answers: {},
    status: status === 'void' ? status : 'confirmed',
  };
}

module.exports = { moveOfHandover, paymentOfExpense };

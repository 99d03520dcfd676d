// A move takes money `from` one party `to` another. What it is called follows from those two.

const { isPocket, partyName } = require('./parties');
const { emptySum } = require('./sums');

/**
 * What a user gives for a move. docs/data.md says what each field means. `amountPesewas` does not
 * include the cheques.
 * @typedef {{ id: string, from: Party, to: Party, date: string, amountPesewas: ?number,
 *   counted: ?{ pesewas: number, count: number }[], chequesPesewas: ?number,
 *   foreign: ?Object<string, number>, arrivedPesewas: ?number, owners: ?NotesOwner[] }} MoveValues
 */

/**
 * @typedef {MoveValues & Stamps & { status: MoveAnswer | 'void',
 *   answers: { from?: MoveAnswer, to?: MoveAnswer }, disputeReason: ?string }} Move
 */

/** @typedef {'waiting' | 'confirmed' | 'disputed'} MoveAnswer */

/**
 * An agreed price, which moves pay. Only one from format 1 has `paidBy` and `paidById`.
 * @typedef {Stamps & { id: string, what: string, amountPesewas: number, date: string,
 *   status: 'recorded' | 'void', paymentIds: string[], earlierPrices?: number[], paidBy?: string,
 *   paidById?: ?string }} Expense
 */

const SIDES = ['from', 'to'];

/** Whether a record is not void. @param {{ status?: string }} record @returns {boolean} */
const isStanding = ({ status }) => status !== 'void';

/** The sum that left. @param {Partial<MoveValues>} move @returns {Sum} */
const sentOf = ({ amountPesewas, chequesPesewas, foreign }) => ({
  pesewas: (amountPesewas ?? 0) + (chequesPesewas ?? 0),
  cheques: chequesPesewas ?? 0,
  foreign: foreign ?? {},
});

/**
 * The sum that arrived. A cheque stays a cheque only in someone's hands.
 * @param {MoveValues} move
 * @returns {Sum}
 */
function arrivedOf(move) {
  if (move.arrivedPesewas) return { ...emptySum(), pesewas: move.arrivedPesewas };
  return { ...sentOf(move), ...(move.to.kind !== 'hands' && { cheques: 0 }) };
}

/** Whether foreign notes became cedis. @param {MoveValues} move @returns {boolean} */
const isChange = ({ foreign, arrivedPesewas }) => Boolean(foreign && arrivedPesewas);

/** What a bank or a network kept, in pesewas. @param {MoveValues} move @returns {number} */
const chargeOf = (move) => (isChange(move) ? 0 : sentOf(move).pesewas - arrivedOf(move).pesewas);

// These are printed on the statement and in the workbook, as well as shown.
const PAID_TO = {
  expense: 'Payment',
  lender: 'Repayment',
  recipient: 'Contributions passed on',
  share: 'Share paid out',
};
const PAID_BY = { lender: 'Loan', share: 'Share paid in', expense: 'Refund', recipient: 'Refund' };

/** @param {MoveValues} move @returns {string} such as `Handover` or `Loan` */
function moveName(move) {
  const { from, to } = move;
  if (!isPocket(to)) return PAID_TO[to.kind];
  if (!isPocket(from)) return PAID_BY[from.kind];
  if (isChange(move)) return 'Notes changed';
  if (to.kind === 'bank') return 'Banked';
  if (to.kind === 'mobile_money') return 'Put on mobile money';
  return from.kind === 'hands' && !move.arrivedPesewas ? 'Handover' : 'Cashed out';
}

/**
 * The name of one of a move's SIDES.
 * @param {Pick<Event, 'roster'>} event
 * @param {MoveValues} move
 * @param {'from' | 'to'} side
 * @returns {string}
 */
function sideName(event, move, side) {
  const name = partyName(event, move[side]);
  const isOwnMoney = side === 'from' && move.from.kind === 'lender' && !isPocket(move.to);
  return isOwnMoney ? `${name}’s own money` : name;
}

/**
 * `Akua Frimpong → Bank`
 * @param {Pick<Event, 'roster'>} event
 * @param {MoveValues} move
 * @returns {string}
 */
const describeRoute = (event, move) => SIDES.map((side) => sideName(event, move, side)).join(' → ');

/** Oldest first. @param {Move | Expense} a @param {Move | Expense} b @returns {number} */
const byDate = (a, b) => a.date.localeCompare(b.date) || a.createdAt - b.createdAt;

/**
 * The id of the payment that is saved together with an expense.
 * @param {string} expenseId
 * @returns {string}
 */
const firstPaymentId = (expenseId) => `${expenseId}_paid`;

module.exports = {
  SIDES,
  arrivedOf,
  byDate,
  chargeOf,
  describeRoute,
  firstPaymentId,
  isChange,
  isStanding,
  moveName,
  sentOf,
  sideName,
};

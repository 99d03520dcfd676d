// A move takes money `from` one party `to` another. What it is called follows from those two.

const { isPocket, partyName } = require('./parties');
const { emptySum } = require('./sums');

const SIDES = ['from', 'to'];

const isStanding = ({ status }) => status !== 'void';

/** The sum that left. */
const sentOf = ({ amountPesewas, chequesPesewas, foreign }) => ({
  pesewas: (amountPesewas ?? 0) + (chequesPesewas ?? 0),
  cheques: chequesPesewas ?? 0,
  foreign: foreign ?? {},
});

/** The sum that arrived. A cheque stays a cheque only in someone's hands. */
function arrivedOf(move) {
  if (move.arrivedPesewas) return { ...emptySum(), pesewas: move.arrivedPesewas };
  return { ...sentOf(move), ...(move.to.kind !== 'hands' && { cheques: 0 }) };
}

/** Whether foreign notes became cedis. */
const isChange = ({ foreign, arrivedPesewas }) => Boolean(foreign && arrivedPesewas);

/** What a bank or a network kept, in pesewas. */
const chargeOf = (move) => (isChange(move) ? 0 : sentOf(move).pesewas - arrivedOf(move).pesewas);

// These are printed on the statement and in the workbook, as well as shown.
const PAID_TO = {
  expense: 'Payment',
  lender: 'Repayment',
  recipient: 'Contributions passed on',
  share: 'Share paid out',
};
const PAID_BY = { lender: 'Loan', share: 'Share paid in', expense: 'Refund', recipient: 'Refund' };

function moveName(move) {
  const { from, to } = move;
  if (!isPocket(to)) return PAID_TO[to.kind];
  if (!isPocket(from)) return PAID_BY[from.kind];
  if (isChange(move)) return 'Notes changed';
  if (to.kind === 'bank') return 'Banked';
  if (to.kind === 'mobile_money') return 'Put on mobile money';
  return from.kind === 'hands' && !move.arrivedPesewas ? 'Handover' : 'Cashed out';
}

/** The name of one of a move's SIDES. */
function sideName(event, move, side) {
  const name = partyName(event, move[side]);
  const isOwnMoney = side === 'from' && move.from.kind === 'lender' && !isPocket(move.to);
  return isOwnMoney ? `${name}’s own money` : name;
}

/** `Akua Frimpong → Bank` */
const describeRoute = (event, move) => SIDES.map((side) => sideName(event, move, side)).join(' → ');

/** Oldest first, for moves or expenses. */
const byDate = (a, b) => a.date.localeCompare(b.date) || a.createdAt - b.createdAt;

/** The id of the payment that is saved together with an expense. */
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

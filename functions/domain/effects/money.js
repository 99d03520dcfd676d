// What each action on a move, an expense or the family's plan does to the book. Moves and expenses
// are saved once, and voided with a reason.

const { SIDES, firstPaymentId, isChange, sentOf } = require('../accounts/moves');
const { isPocket, partyKey, supplierOf } = require('../accounts/parties');
const { isNothing } = require('../accounts/sums');
const { sumCounted } = require('../cash');
const { ensureSameValues } = require('../fields');
const { LIMITS } = require('../limits');
const { ensure } = require('../refusal');
const { sameNameAs } = require('../recipients');
const { openRecord, stampOf, voidRecord } = require('./records');

/** Whether a record is in the book already. It must then be with the same values. */
function isSaved(book, part, { id, ...values }) {
  const saved = book.get(part, id);
  if (saved) ensureSameValues({ ...saved, eventId: book.event.id }, values);
  return Boolean(saved);
}

function ensurePossible(event, move) {
  const { from, to, counted, amountPesewas, arrivedPesewas, owners } = move;
  const sent = sentOf(move);
  const isKnown = ({ memberId }) => !memberId || Object.hasOwn(event.roster, memberId);
  ensure(isKnown(from) && isKnown(to), 'not-a-member');
  ensure(isPocket(from) || isPocket(to) || from.kind === 'lender', 'choice-missing');
  ensure(!isNothing(sent), 'amount-empty');
  ensure(partyKey(from) !== partyKey(to) || arrivedPesewas, 'same-pocket');
  ensure(!counted || sumCounted(counted) === amountPesewas, 'count-invalid');
  if (!isChange(move)) {
    ensure(!(arrivedPesewas > sent.pesewas), 'arrived-too-much');
    return;
  }
  const [notes, ...others] = Object.values(sent.foreign);
  const owned = (owners ?? []).reduce((sum, { amount }) => sum + amount, 0);
  ensure(!sent.pesewas && !others.length && owned <= notes, 'change-one-currency');
}

/**
 * A member is asked to agree when someone else says that money came into their hands, or left them
 * for another pocket.
 */
function answersWanted(move, uid, sides = SIDES) {
  const isAsked = (side) =>
    move[side].kind === 'hands' &&
    ![undefined, uid].includes(move[side].memberId) &&
    isPocket(move.to);
  return Object.fromEntries(sides.filter(isAsked).map((side) => [side, 'waiting']));
}

const withStatus = (answers) => ({
  answers,
  status:
    ['disputed', 'waiting'].find((each) => Object.values(answers).includes(each)) ?? 'confirmed',
});

/** An expense lists its payments and refunds, so that voiding it can void them too. */
function listPayment(book, { expenseId }, moveId) {
  const { status, paymentIds } = openRecord(book, 'expenses', expenseId);
  const most = LIMITS.paymentsOfExpense;
  ensure(status !== 'void', 'already-void');
  ensure(paymentIds.length < most, 'too-many-payments', { most });
  book.put('expenses', expenseId, { paymentIds: [...paymentIds, moveId] });
}

/** @type {Effect<MoveValues>} */
function recordMove(book, move, by) {
  if (isSaved(book, 'moves', move)) return;
  ensurePossible(book.event, move);
  const supplier = [move.from, move.to].find(({ kind }) => kind === 'expense');
  if (supplier) listPayment(book, supplier, move.id);
  book.put('moves', move.id, {
    ...move,
    ...withStatus(answersWanted(move, by.uid)),
    ...stampOf(by),
  });
}

/** @type {Effect<{ moveId: string, confirm: boolean, reason: ?string }>} */
function answerMove(book, { moveId, confirm, reason }, { uid }) {
  const move = openRecord(book, 'moves', moveId);
  const sides = SIDES.filter((side) => move.answers[side] && move[side].memberId === uid);
  ensure(sides.length, 'not-allowed');
  const [before, answer] = [move.answers[sides[0]], confirm ? 'confirmed' : 'disputed'];
  if (before === answer) return;
  ensure(move.status !== 'void', 'already-void');
  ensure(before !== 'confirmed', 'already-answered');
  const answers = { ...move.answers, ...Object.fromEntries(sides.map((side) => [side, answer])) };
  book.put('moves', moveId, { ...withStatus(answers), ...(!confirm && { disputeReason: reason }) });
}

/**
 * Says which pocket a record from format 1 left unstated.
 * @type {Effect<{ moveId: string, party: Party }>}
 */
function statePocket(book, { moveId, party }, { uid }) {
  const before = openRecord(book, 'moves', moveId);
  const side = SIDES.find((each) => before[each].kind === 'unstated');
  if (!side && SIDES.some((each) => partyKey(before[each]) === partyKey(party))) return;
  ensure(side, 'already-answered');
  ensure(before.status !== 'void', 'already-void');
  ensure(isPocket(party) || (side === 'from' && party.kind === 'lender'), 'choice-missing');
  const move = { ...before, [side]: party };
  ensurePossible(book.event, move);
  const answers = { ...move.answers, ...answersWanted(move, uid, [side]) };
  book.put('moves', moveId, { [side]: party, ...withStatus(answers) });
}

/**
 * With `from` it also saves a payment, of `paidPesewas` or else of the whole price.
 * @type {Effect<{ id: string, what: string, amountPesewas: number, date: string,
 *   paid: 'all' | 'part' | 'none', paidPesewas: ?number, from: ?Party }>}
 */
function recordExpense(book, { paid, paidPesewas, from, ...expense }, by) {
  const { id, amountPesewas, date } = expense;
  const payment = from && {
    id: firstPaymentId(id),
    from,
    to: supplierOf(expense),
    amountPesewas: paidPesewas ?? amountPesewas,
    date,
  };
  if (isSaved(book, 'expenses', expense)) {
    const wasPaid = book.get('expenses', id).paymentIds.includes(firstPaymentId(id));
    ensure(payment ? isSaved(book, 'moves', payment) : !wasPaid, 'already-saved');
    return;
  }
  ensure(!(paidPesewas > amountPesewas), 'paid-too-much');
  if (payment) ensurePossible(book.event, payment);
  book.put('expenses', id, { ...expense, status: 'recorded', paymentIds: [], ...stampOf(by) });
  if (payment) recordMove(book, payment, by);
}

/**
 * Gives an expense a new price. The earlier ones stay on the record.
 * @type {Effect<{ expenseId: string, amountPesewas: number }>}
 */
function repriceExpense(book, { expenseId, amountPesewas }) {
  const expense = openRecord(book, 'expenses', expenseId);
  if (expense.amountPesewas === amountPesewas) return;
  ensure(expense.status !== 'void', 'already-void');
  const earlierPrices = [...(expense.earlierPrices ?? []), expense.amountPesewas];
  const most = LIMITS.paymentsOfExpense;
  ensure(earlierPrices.length <= most, 'too-many-payments', { most });
  book.put('expenses', expenseId, { amountPesewas, earlierPrices });
}

/** Also voids its payments and refunds. @type {Effect<{ expenseId: string, reason: string }>} */
function voidExpense(book, { expenseId, reason }, by) {
  const { paymentIds } = openRecord(book, 'expenses', expenseId);
  voidRecord(book, 'expenses', expenseId, reason, by);
  for (const id of paymentIds) if (book.get('moves', id)) voidRecord(book, 'moves', id, reason, by);
}

/**
 * Says whether what is given to a recipient is theirs to keep. An event has one plan, under its id.
 * @type {Effect<{ eventId: string, name: string, keeps: boolean }>}
 */
function setKeeping(book, { eventId, name, keeps }) {
  const others = (book.get('plans', eventId)?.keepers ?? []).filter(
    (each) => !sameNameAs(name)(each),
  );
  const most = LIMITS.recipientsEver;
  ensure(others.length < most || !keeps, 'too-many-recipients', { most });
  book.put('plans', eventId, { keepers: keeps ? [...others, name] : others });
}

module.exports = {
  answerMove,
  recordExpense,
  recordMove,
  repriceExpense,
  setKeeping,
  /** @type {Effect<{ eventId: string, shares: Share[] }>} */
  setShares: (book, { eventId, shares }, { at }) =>
    void book.put('plans', eventId, { shares, sharesAt: at }),
  statePocket,
  voidExpense,
  /** @type {Effect<{ moveId: string, reason: string }>} */
  voidMove: (book, { moveId, reason }, by) => voidRecord(book, 'moves', moveId, reason, by),
};

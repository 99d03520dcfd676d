// What each action on a handover or an expense does to the book. Both are saved once, voided with a
// reason, and never edited.

const { sumCounted } = require('../cash');
const { memberNamed } = require('../event');
const { ensureSameValues } = require('../fields');
const { ensure } = require('../refusal');

function addRecord(book, part, { id, ...values }, state, { uid, at }) {
  const saved = book.get(part, id);
  if (saved) ensureSameValues(saved, values);
  else book.put(part, id, { ...values, ...state, recordedById: uid, createdAt: at });
}

function openRecord(book, part, id) {
  const record = book.get(part, id);
  ensure(record, 'not-found');
  return record;
}

function voidRecord(book, part, id, voidReason, { uid, at }) {
  if (openRecord(book, part, id).status === 'void') return;
  book.put(part, id, { status: 'void', voidReason, voidedBy: uid, voidedAt: at });
}

function recordHandover(book, values, by) {
  const { collectorId, counted, amountPesewas } = values;
  ensure(Object.hasOwn(book.event.roster, collectorId), 'not-a-member');
  ensure(!counted || sumCounted(counted) === amountPesewas, 'count-invalid');
  addRecord(
    book,
    'handovers',
    values,
    { status: collectorId === by.uid ? 'confirmed' : 'waiting' },
    by,
  );
}

function answerHandover(book, { handoverId, confirm, reason }, { uid }) {
  const handover = openRecord(book, 'handovers', handoverId);
  ensure(handover.collectorId === uid, 'not-allowed');
  const status = confirm ? 'confirmed' : 'disputed';
  if (handover.status === status) return;
  ensure(handover.status !== 'void', 'already-void');
  ensure(handover.status !== 'confirmed', 'already-answered');
  book.put('handovers', handoverId, { status, ...(!confirm && { disputeReason: reason }) });
}

module.exports = {
  recordHandover,
  answerHandover,
  voidHandover: (book, { handoverId, reason }, by) =>
    voidRecord(book, 'handovers', handoverId, reason, by),
  recordExpense: (book, values, by) => {
    // The id says whose name it is after they rename themselves, and among namesakes.
    const paidById = memberNamed(book.event, values.paidBy, by.uid);
    addRecord(book, 'expenses', values, { status: 'recorded', paidById }, by);
  },
  voidExpense: (book, { expenseId, reason }, by) =>
    voidRecord(book, 'expenses', expenseId, reason, by),
};

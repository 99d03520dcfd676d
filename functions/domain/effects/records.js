// Steps that moves, expenses and pledges share. Each is saved once, and voided with a reason.

const { ensure } = require('../refusal');

const stampOf = ({ uid, at }) => ({ recordedById: uid, createdAt: at });

function openRecord(book, part, id) {
  const record = book.get(part, id);
  ensure(record, 'not-found');
  return record;
}

function voidRecord(book, part, id, voidReason, { uid, at }) {
  if (openRecord(book, part, id).status === 'void') return;
  book.put(part, id, { status: 'void', voidReason, voidedBy: uid, voidedAt: at });
}

module.exports = { openRecord, stampOf, voidRecord };

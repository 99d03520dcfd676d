// Steps that moves, expenses and pledges share. Each is saved once, and voided with a reason.

const { ensure } = require('../refusal');

/**
 * What a move, an expense and a pledge all have. `unsynced` is as on an Entry.
 * @typedef {{ recordedById: string, createdAt: number, voidReason: ?string, voidedBy: ?string,
 *   voidedAt: ?number, eventId?: string, revision?: number, unsynced?: boolean }} Stamps
 */

/** @param {Actor} by @returns {{ recordedById: string, createdAt: number }} */
const stampOf = ({ uid, at }) => ({ recordedById: uid, createdAt: at });

/**
 * A record, void or not. A missing one is refused.
 * @param {Draft} book
 * @param {'moves' | 'expenses' | 'pledges'} part
 * @param {string} id
 * @returns {Move | Expense | Pledge}
 */
function openRecord(book, part, id) {
  const record = book.get(part, id);
  ensure(record, 'not-found');
  return record;
}

/**
 * @param {Draft} book
 * @param {'moves' | 'expenses' | 'pledges'} part
 * @param {string} id
 * @param {string} voidReason
 * @param {Actor} by
 */
function voidRecord(book, part, id, voidReason, { uid, at }) {
  if (openRecord(book, part, id).status === 'void') return;
  book.put(part, id, { status: 'void', voidReason, voidedBy: uid, voidedAt: at });
}

module.exports = { openRecord, stampOf, voidRecord };

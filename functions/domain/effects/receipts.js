// What printing and texting a receipt do to the book.

const { counts, isQueried } = require('../entry');
const { isGhanaMobile } = require('../phone');
const { ensure } = require('../refusal');
const { can } = require('../roles');
const { openEntry } = require('./entries');

/** Enough of an entry's latest reprints for a phone to know its own among them. */
const REPRINTS_REMEMBERED = 10;

/** Notes that the one unmarked slip has been printed. @type {Effect<{ contributionId: string }>} */
function markPrinted(book, { contributionId }, by) {
  const { id, printed } = openEntry(book, contributionId, by);
  if (!printed) book.put('entries', id, { printed: true });
}

/** @type {Effect<{ contributionId: string, requestId: string }>} */
function countReprint(book, { contributionId, requestId }, by) {
  const { id, reprintCount, reprintIds } = openEntry(book, contributionId, by);
  if (reprintIds?.includes(requestId)) return;
  book.put('entries', id, {
    reprintCount: (reprintCount ?? 0) + 1,
    reprintIds: [...(reprintIds ?? []), requestId].slice(-REPRINTS_REMEMBERED),
  });
}

/**
 * The id of a receipt's message. `cause` is `auto`, or names the request for it.
 * @param {{ id: string }} entry
 * @param {string} cause
 * @returns {string}
 */
const receiptMessageId = (entry, cause) => `${entry.id}_receipt_${cause}`;

/** Refuses unless an entry's receipt can go by SMS. @param {Entry} entry */
function ensureTextable(entry) {
  ensure(counts(entry), 'not-recorded');
  ensure(!isQueried(entry), 'void-requested');
  ensure(isGhanaMobile(entry.contributorPhone), 'sms-not-ghana-mobile');
}

/**
 * Shows a message as `unsynced` on the phone. The server decides whether it goes.
 * @type {Effect<{ contributionId: string, requestId: string }>}
 */
function textReceipt(book, { contributionId, requestId }, by) {
  const entry = openEntry(book, contributionId, by);
  const id = receiptMessageId(entry, `asked-${requestId}`);
  if (book.get('messages', id)) return;
  ensureTextable(entry);
  const message = { purpose: 'receipt', to: entry.contributorPhone, status: 'unsynced', at: by.at };
  book.put('messages', id, { ...message, contributionId });
}

/** Takes a failed message off the list of those to send. @type {Effect<{ messageId: string }>} */
function dismissMessage(book, { messageId }, { uid }) {
  const message = book.get('messages', messageId);
  ensure(message, 'not-found');
  ensure(message.collectorId === uid || can(book.event, uid, 'readAll'), 'not-allowed');
  book.put('messages', messageId, { dismissed: true });
}

module.exports = {
  countReprint,
  dismissMessage,
  ensureTextable,
  markPrinted,
  receiptMessageId,
  textReceipt,
};

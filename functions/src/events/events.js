// Changing an event's settings, closing it and reopening it.

const { changeBookFor } = require('../book/change');
const { changeDrained } = require('../entries/drain');
const { notices } = require('../inbox/notices');
const { post, renameInInboxes, withdraw } = require('../inbox/post');
const { prefixFor } = require('./prefix');

/**
 * Saves only the details that the form `changed`, so that it undoes nobody else's.
 * @type {Handler}
 */
async function updateEvent(ctx, request) {
  const { eventId, changed, ...details } = request.data;
  const changes = Object.entries(details).filter(([name]) => !changed || changed.includes(name));
  await changeBookFor(ctx, request, async (book) => {
    const after = { ...book.event, ...Object.fromEntries(changes) };
    book.changeEvent(Object.fromEntries(changes));
    // Until a receipt carries it, the prefix follows the name.
    if (book.ledger.nextSeq === 1) {
      book.changeEvent({ receiptPrefix: await prefixFor(ctx, after.ownerId, after) });
    }
  });
  await renameInInboxes(ctx, eventId);
}

/**
 * Saves a form's values on the event.
 * @type {Handler}
 */
function saveSetting(ctx, request) {
  const { eventId, ...values } = request.data;
  return changeBookFor(ctx, request, (book) => book.changeEvent(values));
}

/**
 * @param {'active' | 'closed'} status
 * @param {typeof post} tell posts or withdraws the notice that the event is closed
 * @returns {Handler}
 */
const setStatus = (status, tell) => (ctx, request) =>
  changeDrained(ctx, request, (book) => {
    const { event } = book;
    if (event.status === status) return;
    book.changeEvent({ status, closedAt: status === 'closed' ? ctx.now() : null });
    tell(ctx, book, event, event.memberIds, notices.closed());
  });

module.exports = {
  updateEvent,
  setSenderName: saveSetting,
  setAutoSms: saveSetting,
  closeEvent: setStatus('closed', post),
  reopenEvent: setStatus('active', withdraw),
};

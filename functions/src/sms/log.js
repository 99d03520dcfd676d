// The SMS log. Putting a queued message in the book is how anything asks for one. Until it has an
// outcome for good it has a `dueAt`, from when its trigger or the schedule may send it.

const { isWaiting } = require('../../domain/messageState');

/** What one event sends of one purpose in a minute, when it has many to send. */
const PER_MINUTE = 50;

const freshlyQueued = (ctx) => ({ status: 'queued', error: null, at: ctx.now(), dueAt: ctx.now() });

/**
 * The id says what the message is for, so that asking twice cannot make two.
 * @param {Context} ctx
 * @param {OpenBook} book
 * @param {string} id
 * @param {Partial<Message>} fields at least `purpose` and `to`
 */
function queueSms(ctx, book, id, fields) {
  book.put('messages', id, {
    contributionId: null,
    collectorId: null,
    sender: book.event.smsSenderName ?? ctx.settings.defaultSender,
    claimedAt: null,
    providerId: null,
    ...freshlyQueued(ctx),
    ...fields,
  });
}

/**
 * Starts a waiting message afresh, unless it is being sent at this moment.
 * @param {Context} ctx
 * @param {OpenBook} book
 * @param {Message} log
 * @param {Partial<Message>} [fields]
 */
function hurrySms(ctx, book, log, fields) {
  if (!isWaiting(log) || log.claimedAt) return;
  book.put('messages', log.id, { ...freshlyQueued(ctx), failures: 0, dismissed: false, ...fields });
}

/**
 * Whether a message has gone out, or may have. One that is to be retried has no `claimedAt`.
 * @param {Message} log
 * @returns {boolean}
 */
const mayHaveGone = (log) =>
  log.status === 'failed' && !isWaiting(log) ? log.error === 'unknown' : Boolean(log.claimedAt);

module.exports = { PER_MINUTE, hurrySms, mayHaveGone, queueSms };

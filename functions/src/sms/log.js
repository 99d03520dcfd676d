// The SMS log. Putting a queued message in the book is how anything asks for one; its trigger sends it.

/** The id says what the message is for, so that asking twice cannot make two. */
function queueSms(ctx, book, id, fields) {
  book.put('messages', id, {
    contributionId: null,
    collectorId: null,
    ...fields,
    sender: book.event.smsSenderName ?? ctx.settings.defaultSender,
    status: 'queued',
    claimedAt: null,
    providerId: null,
    error: null,
    at: ctx.now(),
  });
}

/** Whether a message has gone out, or may have. */
const mayHaveGone = (log) =>
  log.status === 'failed' ? log.error === 'unknown' : Boolean(log.claimedAt);

module.exports = { mayHaveGone, queueSms };

// The SMS log. Writing a queued entry is how anything asks for a message; its trigger sends it.

const { ref, serverTime } = require('../common/store');

/** The id says what the message is for, so that asking twice cannot make two. */
function queueSms(ctx, writer, event, id, fields) {
  writer.set(ref(ctx, 'smsLogs', id), {
    eventId: event.id,
    contributionId: null,
    collectorId: null,
    ...fields,
    sender: event.smsSenderName ?? ctx.settings.defaultSender,
    status: 'queued',
    claimedAt: null,
    providerId: null,
    error: null,
    at: serverTime(),
  });
}

/** Whether a message has gone out, or may have. */
const mayHaveGone = (log) =>
  log.status === 'failed' ? log.error === 'unknown' : Boolean(log.claimedAt);

module.exports = { mayHaveGone, queueSms };

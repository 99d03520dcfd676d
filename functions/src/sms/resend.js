// "Send SMS" on a receipt.

const { openEntry } = require('../../domain/effects/entries');
const { ensureTextable, receiptMessageId } = require('../../domain/effects/receipts');
const { isSentOrGoing, isWaiting } = require('../../domain/messageState');
const { ensure } = require('../../domain/refusal');
const { changeSettled } = require('../book/applyEffect');
const { HOUR_MS } = require('../common/counters');
const { hurrySms } = require('./log');
const { logsOf, queueReceipt } = require('./receipts');
const { sendQueued } = require('./send');

// A failure does not count towards the cap, but the entry lists each one, and that list has an end.
const MOST_TRIES = 50;

/** A time-out may have sent nothing, so it counts towards the cap for only an hour. */
function ensureUnderCap(ctx, sends) {
  const most = ctx.settings.caps.smsPerReceipt;
  const isSure = ({ error }) => error !== 'unknown';
  ensure(sends.filter(isSure).length < most, 'sms-receipt-cap', { most });
  const counted = sends.filter((log) => isSure(log) || ctx.now() - log.at < HOUR_MS);
  ensure(counted.length < most, 'sms-receipt-wait');
}

/**
 * Queues a message, or sends at once the one that is waiting to be tried again. `sentBefore` is how
 * many the user knew of. If more have gone since, the giver has what was asked for.
 * @type {Handler}
 */
async function textReceipt(ctx, request) {
  const { contributionId, requestId, reprint, sentBefore } = request.data;
  const asked = `asked-${requestId}`;
  let waiting;
  await changeSettled(ctx, request, async (book) => {
    const entry = openEntry(book, contributionId, request);
    const askedId = receiptMessageId(entry, asked);
    if (entry.smsIds.includes(askedId)) return;
    ensureTextable(entry);
    ensure(entry.smsIds.length < MOST_TRIES, 'sms-receipt-cap', { most: MOST_TRIES });
    const logs = await logsOf(book, [entry]);
    waiting = logs.find(isWaiting);
    if (waiting) {
      hurrySms(ctx, book, waiting);
      // Listed with no message of its own, so that this request does nothing if it comes again.
      book.put('entries', entry.id, { smsIds: [...entry.smsIds, askedId] });
      return;
    }
    const sends = logs.filter(isSentOrGoing);
    if (sends.length > (sentBefore ?? Infinity)) return;
    ensureUnderCap(ctx, sends);
    // A second message must not pass for a second gift.
    queueReceipt(ctx, book, entry, asked, { reprint: reprint || sends.length > 0 });
  });
  // Only a new message has a trigger.
  if (waiting) await sendQueued(ctx, waiting.id);
}

module.exports = { textReceipt };

// "Send SMS" on a receipt.

const { openEntry } = require('../../domain/effects/entries');
const { isQueried } = require('../../domain/entry');
const { isGhanaMobile } = require('../../domain/phone');
const { ensure } = require('../../domain/refusal');
const { changeSettled } = require('../book/applyEffect');
const { mayHaveGone } = require('./log');
const { logsOf, queueReceipt, receiptLogId } = require('./receipts');

// A failure does not count towards the cap, but the entry lists each one, and that list has an end.
const MOST_TRIES = 50;

function textReceipt(ctx, request) {
  const { contributionId, requestId, reprint } = request.data;
  const asked = `asked-${requestId}`;
  return changeSettled(ctx, request, async (book) => {
    const entry = openEntry(book, contributionId, request);
    if (entry.smsIds.includes(receiptLogId(entry, asked))) return;
    ensure(entry.status === 'recorded', 'not-recorded');
    ensure(!isQueried(entry), 'void-requested');
    ensure(isGhanaMobile(entry.contributorPhone), 'sms-not-ghana-mobile');
    const most = ctx.settings.caps.smsPerReceipt;
    const logs = await logsOf(book, [entry]);
    const sends = logs.filter((log) => log.status === 'queued' || mayHaveGone(log));
    ensure(sends.length < most, 'sms-receipt-cap', { most });
    ensure(logs.length < MOST_TRIES, 'sms-receipt-cap', { most: MOST_TRIES });
    // A second message must not pass for a second gift.
    queueReceipt(ctx, book, entry, asked, { reprint: reprint || sends.length > 0 });
  });
}

module.exports = { textReceipt };

// "Send SMS" on a receipt.

const { isQueried } = require('../../domain/entry');
const { readId } = require('../../domain/fields');
const { isGhanaMobile } = require('../../domain/phone');
const { ensure } = require('../../domain/refusal');
const { changeEntry } = require('../ledger/entryChange');
const { mayHaveGone } = require('./log');
const { logsOf, queueReceipt, receiptLogId } = require('./receipts');

function textReceipt(ctx, request) {
  return changeEntry(ctx, request, 'record', async (ledger, entry) => {
    const asked = `asked-${readId(request.data.requestId)}`;
    if (entry.smsIds.includes(receiptLogId(entry, asked))) return;
    ensure(entry.status === 'recorded', 'not-recorded');
    ensure(!isQueried(entry), 'void-requested');
    ensure(isGhanaMobile(entry.contributorPhone), 'sms-not-ghana-mobile');
    const most = ctx.settings.caps.smsPerReceipt;
    const logs = await logsOf(ctx, entry, ledger.tx);
    const sends = logs.filter((log) => log.status === 'queued' || mayHaveGone(log));
    ensure(sends.length < most, 'sms-receipt-cap', { most });
    // A second message must not pass for a second gift.
    queueReceipt(ctx, ledger, entry, asked, sends.length > 0 || request.data.reprint === true);
  });
}

module.exports = { textReceipt };

// Decides when a giver is texted about a receipt.

const { isQueried } = require('../../domain/entry');
const { isGhanaMobile } = require('../../domain/phone');
const { readEach, ref } = require('../common/store');
const { mayHaveGone, queueSms } = require('./log');

// An entry lists its messages, so that a transaction can read them all without a query.
const logsOf = (ctx, entry, tx = ctx.db) =>
  readEach(
    (entry.smsIds ?? []).map((id) => ref(ctx, 'smsLogs', id)),
    tx,
  );

const receiptLogId = (entry, request) => `${entry.id}_receipt_${request}`;

function queueFor(ctx, ledger, entry, id, fields) {
  if (entry.smsIds.includes(id)) return;
  ledger.change(entry, { smsIds: [...entry.smsIds, id] });
  const { id: contributionId, collectorId, contributorPhone: to } = entry;
  queueSms(ctx, ledger, ledger.event, id, { ...fields, contributionId, collectorId, to });
}

const queueReceipt = (ctx, ledger, entry, request, reprint = false) =>
  queueFor(ctx, ledger, entry, receiptLogId(entry, request), { purpose: 'receipt', reprint });

/** Queues the automatic receipt, once, when an entry is numbered and nobody doubts it. */
function textAutomatically(ctx, ledger, entry) {
  const wanted = ledger.event.autoSms && isGhanaMobile(entry.contributorPhone);
  if (!wanted || entry.status !== 'recorded' || isQueried(entry)) return;
  queueReceipt(ctx, ledger, entry, 'auto');
}

/** Tells a giver who was sent the receipt. One still waiting to be sent is stopped by its trigger. */
async function textVoid(ctx, ledger, entry) {
  const logs = await logsOf(ctx, entry, ledger.tx);
  if (logs.some(mayHaveGone)) queueFor(ctx, ledger, entry, `${entry.id}_void`, { purpose: 'void' });
}

module.exports = { logsOf, queueReceipt, receiptLogId, textAutomatically, textVoid };

// Decides when a giver is texted about a receipt.

const { isQueried } = require('../../domain/entry');
const { readId } = require('../../domain/fields');
const { isGhanaMobile } = require('../../domain/phone');
const { ensure } = require('../../domain/refusal');
const { inEvent, openEntry } = require('../common/access');
const { matching, readAll } = require('../common/store');
const { mayHaveGone, queueSms } = require('./log');

const logsOf = (ctx, entry) => matching(ctx, 'smsLogs', { contributionId: entry.id });

const logId = (entry, purpose, request) => `${entry.id}_${purpose}_${request}`;

const queueFor = (ctx, writer, event, entry, purpose, request) =>
  queueSms(ctx, writer, event, logId(entry, purpose, request), {
    purpose,
    contributionId: entry.id,
    collectorId: entry.collectorId,
    to: entry.contributorPhone,
  });

/** Queues the automatic receipt, once, when an entry is numbered and nobody doubts it. */
function textAutomatically(ctx, ledger, entry) {
  const wanted = ledger.event.autoSms && isGhanaMobile(entry.contributorPhone);
  if (!wanted || entry.status !== 'recorded' || isQueried(entry) || entry.autoTexted) return;
  ledger.change(entry, { autoTexted: true });
  queueFor(ctx, ledger, ledger.event, entry, 'receipt', 'auto');
}

/** Tells a giver who was sent the receipt. One still waiting to be sent is stopped by its trigger. */
async function textVoid(ctx, ledger, entry) {
  if (!entry.contributorPhone) return;
  const logs = await readAll(logsOf(ctx, entry), ledger.tx);
  if (logs.some(mayHaveGone)) queueFor(ctx, ledger, ledger.event, entry, 'void', 'auto');
}

function textReceipt(ctx, request) {
  return inEvent(ctx, request, 'record', async (tx, event) => {
    const entry = await openEntry(ctx, request, event, tx);
    const asked = `asked-${readId(request.data.requestId)}`;
    const logs = await readAll(logsOf(ctx, entry), tx);
    if (logs.some(({ id }) => id === logId(entry, 'receipt', asked))) return;
    ensure(entry.status === 'recorded', 'not-recorded');
    ensure(isGhanaMobile(entry.contributorPhone), 'sms-not-ghana-mobile');
    const most = ctx.settings.caps.smsPerReceipt;
    const sends = logs.filter((log) => log.status === 'queued' || mayHaveGone(log));
    ensure(sends.length < most, 'sms-receipt-cap', { most });
    queueFor(ctx, tx, event, entry, 'receipt', asked);
  });
}

module.exports = { logsOf, textAutomatically, textReceipt, textVoid };

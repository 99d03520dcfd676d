// Decides when a giver is texted about a receipt.

const { versionsOf } = require('../../domain/effects/corrections');
const { receiptMessageId } = require('../../domain/effects/receipts');
const { isQueried } = require('../../domain/entry');
const { isGhanaMobile } = require('../../domain/phone');
const { mayHaveGone, queueSms } = require('./log');

/**
 * An entry lists its messages, so that a transaction can read them all without a query.
 * @param {OpenBook} book
 * @param {Entry[]} entries
 * @returns {Promise<Message[]>}
 */
async function logsOf(book, entries) {
  const ids = entries.flatMap(({ smsIds }) => smsIds ?? []);
  await book.load('messages', ids);
  return ids.map((id) => book.get('messages', id)).filter(Boolean);
}

/** The last message that may have reached this entry's phone, about any version of its gift. */
async function lastHeardBy(book, entry) {
  const logs = await logsOf(book, versionsOf(book, entry));
  return logs
    .filter((log) => log.to === entry.contributorPhone && mayHaveGone(log))
    .sort((a, b) => a.at - b.at)
    .at(-1);
}

function queueFor(ctx, book, { id: contributionId }, id, fields) {
  const { smsIds, collectorId, contributorPhone: to } = book.get('entries', contributionId);
  if (smsIds.includes(id)) return;
  book.put('entries', contributionId, { smsIds: [...smsIds, id] });
  queueSms(ctx, book, id, { ...fields, contributionId, collectorId, to });
}

/**
 * @param {Context} ctx
 * @param {OpenBook} book
 * @param {Entry} entry
 * @param {string} request ends the message's id, such as `auto` or `asked-<requestId>`
 * @param {{ reprint?: boolean, corrects?: ?string }} fields `corrects` is a receipt's number
 */
const queueReceipt = (ctx, book, entry, request, fields) =>
  queueFor(ctx, book, entry, receiptMessageId(entry, request), { purpose: 'receipt', ...fields });

/**
 * Queues an entry's own message, once, when it is numbered and nobody doubts it. A giver who has an
 * earlier version is sent the correction even if automatic messages are off.
 * @param {Context} ctx
 * @param {OpenBook} book
 * @param {Entry} entry
 */
async function textAutomatically(ctx, book, entry) {
  if (entry.status !== 'recorded' || isQueried(entry)) return;
  if (!isGhanaMobile(entry.contributorPhone)) return;
  const heard = entry.replacesId && (await lastHeardBy(book, entry));
  const earlier = heard && heard.contributionId !== entry.id && heard.contributionId;
  const corrects = book.get('entries', earlier)?.receiptNo ?? null;
  if (!corrects && (!book.event.autoSms || entry.skipSms)) return;
  // A message that was stopped keeps its id, so the next needs another.
  const stopped = (await logsOf(book, [entry])).filter(
    ({ id, error }) => id.startsWith(receiptMessageId(entry, 'auto')) && error === 'voided',
  );
  queueReceipt(ctx, book, entry, `auto${stopped.length || ''}`, { corrects });
}

/**
 * Tells a giver who was sent a receipt. One that is still waiting is stopped when it comes due.
 * @param {Context} ctx
 * @param {OpenBook} book
 * @param {Entry} entry
 */
async function textVoid(ctx, book, entry) {
  const heard = entry.receiptNo && (await lastHeardBy(book, entry));
  if (heard) queueFor(ctx, book, entry, `${entry.id}_void`, { purpose: 'void' });
}

module.exports = { logsOf, queueReceipt, textAutomatically, textVoid };

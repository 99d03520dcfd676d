// Follows a sent message through to delivered: by asking the gateway, or by its report.

const { ensure } = require('../../domain/refusal');
const { canHandle } = require('../../domain/roles');
const { recordRef } = require('../book/parts');
const { sameSecret } = require('../common/secrets');
const { matching, read, readAll } = require('../common/store');
const { recordOutcome } = require('./outcome');
const { sendQueued } = require('./send');

const recordDelivery = (ctx, log, status) =>
  recordOutcome(ctx, log, { status, error: status === 'failed' ? 'undelivered' : null });

/** @type {Handler} */
async function checkDelivery(ctx, { uid, event, data: { eventId, contributionId } }) {
  const entry = await read(recordRef(ctx, 'entries', contributionId));
  ensure(entry?.eventId === eventId && canHandle(event, uid, entry), 'not-allowed');
  for (const log of await readAll(matching(ctx, 'smsLogs', { contributionId }))) {
    // Picks up a message whose trigger was lost, or whose sender died.
    if (log.status === 'queued') await sendQueued(ctx, log.id);
    const status = log.status === 'sent' && (await ctx.gateway.askDelivery?.(log.providerId));
    if (status) await recordDelivery(ctx, log, status);
  }
}

/**
 * Reports are unsigned, so the address that the operator gives the gateway carries a secret.
 * @type {PageHandler}
 */
async function receiveReport(ctx, { method, query, body }) {
  const { secret } = query;
  if (typeof secret !== 'string' || !sameSecret(secret, ctx.settings.callbackSecret)) {
    return { status: 403, html: '' };
  }
  const report = method === 'POST' && ctx.gateway.readReport?.(body);
  if (report) {
    const sent = matching(ctx, 'smsLogs', { providerId: report.providerId, status: 'sent' });
    for (const log of await readAll(sent)) await recordDelivery(ctx, log, report.status);
  }
  return { status: 200, html: '' };
}

module.exports = { checkDelivery, receiveReport };

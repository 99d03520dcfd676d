// Sends one message that is due. It is claimed first, so that a repeated trigger sends nothing.

const { receiptMessage, thanksMessage } = require('../../domain/messages');
const { isStillWanted } = require('../../domain/messageState');
const { describeReceipt } = require('../../domain/receipt');
const { Refusal, ensure } = require('../../domain/refusal');
const { earnsThanks } = require('../../domain/thanks');
const { readEvent } = require('../book/open');
const { TIMEOUT_SECONDS } = require('../common/context');
const { smsFailed } = require('../common/logs');
const { matching, read, readAll, ref, transact } = require('../common/store');
const { afterFailure } = require('./backOff');
const { spendOnMessage } = require('./budget');
const { recordOutcome, reportRefusedSender } = require('./outcome');
const { composeReminder } = require('./reminders');

/** A message that an earlier release queued has no `dueAt`. */
const isDue = (ctx, log) => (log?.dueAt ? log.dueAt <= ctx.now() : log?.status === 'queued');

/** Read after the claim: a void before it stops the receipt, and one after it is texted too. */
async function compose(ctx, event, log) {
  if (log.purpose === 'reminder') return composeReminder(ctx, event, log.to);
  if (log.purpose === 'thanks') {
    const gifts = matching(ctx, 'contributions', { eventId: event.id, contributorPhone: log.to });
    ensure((await readAll(gifts)).some(earnsThanks), 'voided');
    return thanksMessage(event, log.wording);
  }
  const entry = await read(ref(ctx, 'contributions', log.contributionId));
  ensure(isStillWanted(log, entry), 'voided');
  const { publicUrl } = ctx.settings;
  const receipt = describeReceipt({ entry, event, publicUrl, reprint: log.reprint });
  return receiptMessage(receipt, log.corrects);
}

/** `{ text, refund }` once the message is paid for, or null if it is not to go now. */
async function prepare(ctx, event, log) {
  try {
    const text = await compose(ctx, event, log);
    return { text, refund: await spendOnMessage(ctx, event.ownerId) };
  } catch (error) {
    if (error instanceof Refusal) {
      await recordOutcome(ctx, log, afterFailure(ctx, log, error.code));
      return null;
    }
    // Nothing has gone out, so the next try may claim it again.
    await ref(ctx, 'smsLogs', log.id).update({ claimedAt: null });
    throw error;
  }
}

async function transmit(ctx, event, log, { text, refund }) {
  let { sender } = log;
  let answer = await ctx.gateway.send({ to: log.to, sender, text });
  if (answer.error === 'sender-refused' && sender !== ctx.settings.defaultSender) {
    sender = ctx.settings.defaultSender;
    answer = await ctx.gateway.send({ to: log.to, sender, text });
  }
  const { error, providerId } = answer;
  if (error) ctx.log(smsFailed(error, log.purpose));
  const hasFailed = error && error !== 'unknown';
  // One that was held up went long after it was asked for.
  const wentAt = log.failures && !hasFailed && { wentAt: ctx.now() };
  const outcome = error ? afterFailure(ctx, log, error) : { status: 'sent', providerId };
  await recordOutcome(ctx, log, { ...outcome, ...wentAt, sender });
  if (hasFailed) await refund();
  if (sender !== log.sender) await reportRefusedSender(ctx, event, log.sender);
}

/**
 * Does nothing to a message that is not due, so it is safe to call for any, at any time.
 * @param {Context} ctx
 * @param {string} id
 */
async function sendQueued(ctx, id) {
  const target = ref(ctx, 'smsLogs', id);
  const seen = await read(target);
  const event = isDue(ctx, seen) && (await readEvent(ctx, seen.eventId));
  if (!event) return;
  if (seen.claimedAt && ctx.now() - seen.claimedAt > TIMEOUT_SECONDS * 1000) {
    // Its sender died without a word. It may have gone, so it is not sent again unasked.
    await recordOutcome(ctx, seen, { status: 'failed', error: 'unknown' });
    return;
  }
  const log = await transact(ctx, async (tx) => {
    const found = await read(target, tx);
    if (!isDue(ctx, found) || found.claimedAt) return null;
    const claimedAt = ctx.now();
    tx.update(target, { claimedAt: new Date(claimedAt) });
    return { ...found, claimedAt };
  });
  const prepared = log && (await prepare(ctx, event, log));
  if (prepared) await transmit(ctx, event, log, prepared);
}

module.exports = { sendQueued };

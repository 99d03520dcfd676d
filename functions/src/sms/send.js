// Sends one queued message. It is claimed first, so that a repeated trigger sends nothing.

const { isQueried } = require('../../domain/entry');
const { describeReceipt } = require('../../domain/receipt');
const { Refusal, ensure } = require('../../domain/refusal');
const { earnsThanks } = require('../../domain/thanks');
const { readEvent } = require('../book/open');
const { TIMEOUT_SECONDS } = require('../common/context');
const { spendDaily, transactInTurn } = require('../common/counters');
const { matching, read, readAll, ref, transact } = require('../common/store');
const { receiptMessage, thanksMessage } = require('../../domain/messages');
const { recordOutcome, reportRefusedSender } = require('./outcome');

/** Read after the claim: a void before it stops the receipt, and one after it is texted too. */
async function compose(ctx, event, log) {
  if (log.purpose === 'thanks') {
    const gifts = matching(ctx, 'contributions', { eventId: event.id, contributorPhone: log.to });
    ensure((await readAll(gifts)).some(earnsThanks), 'voided');
    return thanksMessage(event, log.wording);
  }
  const entry = await read(ref(ctx, 'contributions', log.contributionId));
  // A request made since it was queued stops it too, as the number may be the mistake.
  ensure(log.purpose === 'void' || (entry.status === 'recorded' && !isQueried(entry)), 'voided');
  const { publicUrl } = ctx.settings;
  const receipt = describeReceipt({ entry, event, publicUrl, reprint: log.reprint });
  return receiptMessage(receipt, log.corrects);
}

function spendBudget(ctx, event) {
  const { caps } = ctx.settings;
  return transactInTurn(ctx, 'sms', (tx) =>
    spendDaily(ctx, tx, [
      { name: `sms of ${event.ownerId}`, most: caps.smsPerOwner, code: 'daily-cap' },
      { name: 'sms', most: caps.smsOverall, code: 'daily-cap' },
    ]),
  );
}

/** The message's text once it is paid for, or null if it is not to go. */
async function prepare(ctx, event, log) {
  try {
    const text = await compose(ctx, event, log);
    await spendBudget(ctx, event);
    return text;
  } catch (error) {
    if (error instanceof Refusal) {
      await recordOutcome(ctx, log, { status: 'failed', error: error.code });
      return null;
    }
    // Nothing has gone out, so the trigger's retry may claim it again.
    await ref(ctx, 'smsLogs', log.id).update({ claimedAt: null });
    throw error;
  }
}

async function transmit(ctx, event, log, text) {
  let { sender } = log;
  let answer = await ctx.gateway.send({ to: log.to, sender, text });
  if (answer.error === 'sender-refused' && sender !== ctx.settings.defaultSender) {
    sender = ctx.settings.defaultSender;
    answer = await ctx.gateway.send({ to: log.to, sender, text });
  }
  await recordOutcome(ctx, log, { ...answer, sender, status: answer.error ? 'failed' : 'sent' });
  if (sender !== log.sender) await reportRefusedSender(ctx, event, log.sender);
}

async function sendQueued(ctx, id) {
  const target = ref(ctx, 'smsLogs', id);
  const waiting = await read(target);
  const event = waiting?.status === 'queued' && (await readEvent(ctx, waiting.eventId));
  if (!event) return;
  const log = await transact(ctx, async (tx) => {
    const found = await read(target, tx);
    if (!found.claimedAt) tx.update(target, { claimedAt: new Date(ctx.now()) });
    return found;
  });
  if (!log.claimedAt) {
    const text = await prepare(ctx, event, log);
    if (text) await transmit(ctx, event, log, text);
  } else if (ctx.now() - log.claimedAt > TIMEOUT_SECONDS * 1000) {
    // Its sender died without a word. It may have gone, so it is not sent again unasked.
    await recordOutcome(ctx, waiting, { status: 'failed', error: 'unknown' });
  }
}

module.exports = { sendQueued };

// Thank-you messages. A message's id holds its giver and which try it is, so none goes twice.

const { thanksWordingsOf } = require('../../domain/messages');
const { giversToThank, isUnthanked, thanksProgressOf } = require('../../domain/thanks');
const { changeBookFor } = require('../book/change');
const { TIMEOUT_SECONDS } = require('../common/context');
const { MINUTE_MS } = require('../common/counters');
const { shortDigest } = require('../common/secrets');
const { PAGE, matching, readAll } = require('../common/store');
const { PER_MINUTE, hurrySms, queueSms } = require('./log');
const { sendQueued } = require('./send');

const NUDGED_AT_ONCE = 10;

/** As much of the book as says whom to thank. */
async function readThanks(ctx, eventId) {
  const gifts = matching(ctx, 'contributions', { eventId, status: 'recorded' });
  const [entries, messages] = await Promise.all([
    readAll(gifts.select('status', 'contributorName', 'contributorPhone', 'voidRequest', 'held')),
    readAll(matching(ctx, 'smsLogs', { eventId, purpose: 'thanks' })),
  ]);
  return { entries, messages };
}

/** Also picks up a few messages whose trigger was lost, or whose sender died. */
async function thanksProgress(ctx, { event }) {
  const book = await readThanks(ctx, event.id);
  const isStuck = ({ status, at, dueAt }) =>
    status === 'queued' && ctx.now() - (dueAt ?? at) > TIMEOUT_SECONDS * 1000;
  const stuck = book.messages.filter(isStuck).slice(0, NUDGED_AT_ONCE);
  await Promise.all(stuck.map(({ id }) => sendQueued(ctx, id)));
  return { wordings: thanksWordingsOf(event), ...thanksProgressOf(book) };
}

/**
 * Queues thanks for those who have none, and hurries any that wait. They come due a minute's worth
 * at a time, so that they do not fill the function that sends everyone's receipts.
 */
async function sendThanks(ctx, request) {
  const { eventId, wording } = request.data;
  const givers = giversToThank(await readThanks(ctx, eventId)).filter(isUnthanked);
  const messages = givers.map(({ to, tries, waitingId }, place) => ({
    id: waitingId ?? `${shortDigest(`phone:${to}`)}_thanks_${eventId}_${tries + 1}`,
    purpose: 'thanks',
    to,
    wording,
    dueAt: ctx.now() + Math.floor(place / PER_MINUTE) * MINUTE_MS,
  }));
  while (messages.length) {
    const page = messages.splice(0, PAGE);
    const ids = page.map(({ id }) => id);
    await changeBookFor(ctx, request, async (book) => {
      await book.load('messages', ids);
      for (const { id, ...fields } of page) {
        const stored = book.get('messages', id);
        if (stored) hurrySms(ctx, book, stored, fields);
        else queueSms(ctx, book, id, fields);
      }
    });
  }
}

module.exports = { sendThanks, thanksProgress };

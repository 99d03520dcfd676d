// Thank-you messages. A message's id holds its giver and which try it is, so none goes twice.

const { thanksWordingsOf } = require('../../domain/messages');
const { occasionsOf } = require('../../domain/occasions');
const { giversToThank, isUnthanked, thanksProgressOf } = require('../../domain/thanks');
const { changeBookFor } = require('../book/change');
const { TIMEOUT_SECONDS } = require('../common/context');
const { MINUTE_MS } = require('../common/counters');
const { shortDigest } = require('../common/secrets');
const { PAGE, eventsOf, matching, readAll } = require('../common/store');
const { PER_MINUTE, hurrySms, queueSms } = require('./log');
const { sendQueued } = require('./send');

const NUDGED_AT_ONCE = 10;

const GIFT_FIELDS = 'eventId status contributorName contributorPhone voidRequest held'.split(' ');

/** As much as says whom to thank, of the books of all the occasions that the caller organises. */
async function readThanks(ctx, { event, uid }) {
  const others = event.groupId ? await readAll(eventsOf(ctx, uid)) : [];
  const fromEach = async (queryOf) => {
    const queries = occasionsOf(event, others, uid).map(({ id }) => queryOf(id));
    return (await Promise.all(queries.map((query) => readAll(query)))).flat();
  };
  const [entries, messages] = await Promise.all([
    fromEach((eventId) =>
      matching(ctx, 'contributions', { eventId, status: 'recorded' }).select(...GIFT_FIELDS),
    ),
    fromEach((eventId) => matching(ctx, 'smsLogs', { eventId, purpose: 'thanks' })),
  ]);
  return { entries, messages };
}

/** Also picks up a few messages whose trigger was lost, or whose sender died. */
async function thanksProgress(ctx, request) {
  const { event } = request;
  const book = await readThanks(ctx, request);
  const isStuck = ({ status, at, dueAt }) =>
    status === 'queued' && ctx.now() - (dueAt ?? at) > TIMEOUT_SECONDS * 1000;
  const stuck = book.messages.filter(isStuck).slice(0, NUDGED_AT_ONCE);
  await Promise.all(stuck.map(({ id }) => sendQueued(ctx, id)));
  return { wordings: thanksWordingsOf(event), ...thanksProgressOf(book) };
}

async function queueInPages(ctx, request, messages) {
  for (let at = 0; at < messages.length; at += PAGE) {
    const page = messages.slice(at, at + PAGE);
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

/**
 * Queues thanks for those who have none, and hurries any that wait. They come due a minute's worth
 * at a time, so that they do not fill the function that sends everyone's receipts.
 */
async function sendThanks(ctx, request) {
  const { wording } = request.data;
  const givers = giversToThank(await readThanks(ctx, request)).filter(isUnthanked);
  const messages = givers.map(({ to, tries, waitingId, eventId }, place) => ({
    eventId,
    id: waitingId ?? `${shortDigest(`phone:${to}`)}_thanks_${eventId}_${tries + 1}`,
    purpose: 'thanks',
    to,
    wording,
    dueAt: ctx.now() + Math.floor(place / PER_MINUTE) * MINUTE_MS,
  }));
  // Each goes in the book of an occasion at which they gave, so that no team learns of another's givers.
  for (const eventId of new Set(messages.map((message) => message.eventId))) {
    const own = messages.filter((message) => message.eventId === eventId);
    await queueInPages(ctx, { ...request, data: { eventId } }, own);
  }
}

module.exports = { sendThanks, thanksProgress };

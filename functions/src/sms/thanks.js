// Thank-you messages.

const { thanksWordingsOf } = require('../../domain/messages');
const { occasionsOf } = require('../../domain/occasions');
const { giversToThank, isUnthanked, thanksProgressOf } = require('../../domain/thanks');
const { TIMEOUT_SECONDS } = require('../common/context');
const { eventsOf, matching, readAll } = require('../common/store');
const { queueForEach } = require('./many');
const { sendQueued } = require('./send');

const NUDGED_AT_ONCE = 10;

const GIFT_FIELDS = 'eventId status contributorName contributorPhone voidRequest held'.split(' ');

/**
 * The entries and messages that say whom to thank, from each occasion that the caller organises.
 */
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

/**
 * Also picks up a few messages whose trigger was lost, or whose sender died.
 * @type {Handler} resolves to what `thanksProgressOf` gives, with `wordings: { key, text }[]`
 */
async function thanksProgress(ctx, request) {
  const { event } = request;
  const book = await readThanks(ctx, request);
  const isStuck = ({ status, at, dueAt }) =>
    status === 'queued' && ctx.now() - (dueAt ?? at) > TIMEOUT_SECONDS * 1000;
  const stuck = book.messages.filter(isStuck).slice(0, NUDGED_AT_ONCE);
  await Promise.all(stuck.map(({ id }) => sendQueued(ctx, id)));
  return { wordings: thanksWordingsOf(event), ...thanksProgressOf(book) };
}

/**
 * Queues thanks for those who have none, and hurries any that wait. Each goes in the book of an
 * occasion at which they gave, so that no team learns of another's contributors.
 * @type {Handler}
 */
async function sendThanks(ctx, request) {
  const givers = giversToThank(await readThanks(ctx, request)).filter(isUnthanked);
  await queueForEach(ctx, request, givers, { purpose: 'thanks', wording: request.data.wording });
}

module.exports = { sendThanks, thanksProgress };

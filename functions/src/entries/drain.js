// Works through an event's pending entries, many to a transaction. One transaction per entry stalls
// when a burst arrives, because all of them want the event's next number.

const { setTimeout: sleep } = require('node:timers/promises');
const { changeBookFor } = require('../book/change');
const { recordRef } = require('../book/parts');
const { matching, read } = require('../common/store');
const { isPending, settle } = require('./settle');

const BATCH = 100;
// Several entries at once mean that phones are emptying their queues, and more are on the way.
const BURST = 5;
const GATHER_MS = 250;

async function settleAll(ctx, eventId, gatherMs) {
  let oldest = matching(ctx, 'contributions', { eventId, status: 'pending_sync' })
    .orderBy('receivedAt')
    .orderBy('deviceSeq')
    .select('receivedAt', 'deviceSeq')
    .limit(BATCH);
  // Found outside the transaction: inside, the query would lock out phones that are uploading.
  for (let { docs } = await oldest.get(); docs.length; { docs } = await oldest.get()) {
    const ids = docs.map(({ id }) => id);
    await settle(ctx, eventId, ids);
    // Going on from here passes over an entry that could not be settled at all.
    oldest = oldest.startAfter(docs.at(-1));
    if (ids.length >= BURST && ids.length < BATCH) await sleep(gatherMs);
  }
}

/** Joins this instance's drain of the event, or starts one. */
function joinDrain(ctx, eventId, gatherMs) {
  if (!ctx.drains.has(eventId)) {
    const running = settleAll(ctx, eventId, gatherMs).finally(() => ctx.drains.delete(eventId));
    ctx.drains.set(eventId, running);
  }
  return ctx.drains.get(eventId);
}

/**
 * Settles all that had arrived before this call. A drain that is under way may have missed some, so
 * this waits for it and then runs another.
 * @param {Context} ctx
 * @param {string} eventId
 */
async function drain(ctx, eventId) {
  await Promise.allSettled([ctx.drains.get(eventId)]);
  await joinDrain(ctx, eventId, 0);
}

/**
 * The trigger on a new entry. It returns only once that entry has been tried.
 * @param {Context} ctx
 * @param {string} id
 */
async function numberContribution(ctx, id) {
  const target = recordRef(ctx, 'entries', id);
  const entry = await read(target);
  if (!isPending(entry)) return;
  for (let round = 0; round < 2; round += 1) {
    await joinDrain(ctx, entry.eventId, GATHER_MS);
    if (!isPending(await read(target))) return;
  }
  // Only an entry that lacks the fields that drains sort by gets this far.
  await settle(ctx, entry.eventId, [id]);
}

/** @type {Handler} */
const drainEvent = (ctx, { data }) => drain(ctx, data.eventId);

/**
 * Settles the entries that have arrived and then runs `changeBookFor`, so that closing the event or
 * removing a member does not turn them into conflicts.
 * @param {Context} ctx
 * @param {ActionRequest} request
 * @param {(book: OpenBook) => any} decide
 */
async function changeDrained(ctx, request, decide) {
  await drainEvent(ctx, request);
  await changeBookFor(ctx, request, decide);
}

module.exports = { changeDrained, drain, drainEvent, numberContribution };

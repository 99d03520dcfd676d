// Sends the messages whose time has come: retries, paced thanks, and any whose trigger was lost.

const pLimit = require('p-limit');
const { matching, readAll } = require('../common/store');
const { PER_MINUTE } = require('./log');
const { sendQueued } = require('./send');

const MOST_URGENT_FIRST = ['void', 'receipt', 'thanks', 'reminder'];
const MOST_READ = 5000;
const EVENTS_AT_ONCE = 20;
// A run ends before the next minute's, which starts with the voids again.
const RUN_MS = 45_000;

/** For each event, the ids of its messages that have been due for longest. */
async function dueByEvent(ctx, purpose) {
  const due = matching(ctx, 'smsLogs', { purpose })
    .where('dueAt', '<=', new Date(ctx.now()))
    .orderBy('dueAt');
  const lists = new Map();
  for (const { id, eventId } of await readAll(due.select('eventId').limit(MOST_READ))) {
    const ids = lists.get(eventId) ?? [];
    if (ids.length < PER_MINUTE) lists.set(eventId, [...ids, id]);
  }
  return [...lists.values()];
}

/**
 * Each event's messages go one at a time, beside those of the other events.
 * @param {Context} ctx
 */
async function sendDue(ctx) {
  const deadline = ctx.now() + RUN_MS;
  const limit = pLimit(EVENTS_AT_ONCE);
  async function sendEach(ids) {
    for (const id of ids) {
      if (ctx.now() < deadline) await sendQueued(ctx, id).catch(ctx.reportError);
    }
  }
  for (const purpose of MOST_URGENT_FIRST) {
    await Promise.all((await dueByEvent(ctx, purpose)).map((ids) => limit(sendEach, ids)));
  }
}

module.exports = { sendDue };

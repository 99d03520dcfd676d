// Settles an event's pending entries, many to a transaction. One transaction per entry stalls when
// a burst arrives, because all of them want the event's next number.

const { setTimeout: sleep } = require('node:timers/promises');
const { inEvent, openEvent } = require('../common/access');
const { matching, read, readEach, ref, refsOf, serverTime } = require('../common/store');
const { notices } = require('../inbox/notices');
const { organisersOf, post } = require('../inbox/post');
const { changeLedger } = require('./change');
const { judge } = require('./judge');
const { giveNumber } = require('./numbering');
const { judgeReplacement, linkReplacements } = require('./replacements');
const { searchTermsOf } = require('./search');

const BATCH = 100;
// Several entries at once mean that phones are emptying their queues, and more are on the way.
const BURST = 5;
const GATHER_MS = 250;

const isPending = (entry) => entry?.status === 'pending_sync';

const CONFLICT = { status: 'conflict', receiptNo: null, verifyCode: null };

async function settleOne(ctx, ledger, pending) {
  const verdict = judge(ledger.event, pending);
  let entry = ledger.change(pending, {
    ...verdict,
    syncedAt: serverTime(),
    reprintCount: 0,
    smsIds: [],
  });
  if (entry.conflictReason === 'malformed')
    return ledger.change(entry, { ...CONFLICT, replacesId: null });
  if (entry.replacesId) entry = ledger.change(entry, await judgeReplacement(ledger, entry));
  entry = entry.conflictReason
    ? ledger.change(entry, { ...CONFLICT, searchTerms: searchTermsOf(entry) })
    : giveNumber(ctx, ledger, entry);
  await linkReplacements(ledger, entry);
  return entry;
}

function settle(ctx, eventId, refs) {
  return changeLedger(ctx, eventId, async (ledger) => {
    const pending = (await readEach(refs, ledger.tx)).filter(isPending);
    if (!ledger.event) {
      // Its phone still holds it, and will learn that the event is gone.
      pending.forEach(({ id }) => ledger.delete(ref(ctx, 'contributions', id)));
      return;
    }
    const settled = [];
    for (const entry of pending) settled.push(await settleOne(ctx, ledger, entry));
    const refused = settled.filter(({ status }) => status === 'conflict');
    if (refused.length) {
      const told = [...organisersOf(ledger.event), ...refused.map((entry) => entry.recordedById)];
      post(ctx, ledger, ledger.event, told, notices.conflict());
    }
  });
}

async function settleAll(ctx, eventId) {
  const oldest = matching(ctx, 'contributions', { eventId, status: 'pending_sync' })
    .orderBy('receivedAt')
    .orderBy('deviceSeq')
    .limit(BATCH);
  // Found outside the transaction: inside, the query would lock out phones that are uploading.
  for (let refs = await refsOf(oldest); refs.length; refs = await refsOf(oldest)) {
    await settle(ctx, eventId, refs);
    if (refs.length >= BURST && refs.length < BATCH) await sleep(GATHER_MS);
  }
}

/** Joins this instance's drain of the event, or starts one. */
function joinDrain(ctx, eventId) {
  if (!ctx.drains.has(eventId)) {
    const running = settleAll(ctx, eventId).finally(() => ctx.drains.delete(eventId));
    ctx.drains.set(eventId, running);
  }
  return ctx.drains.get(eventId);
}

/** Settles all that had arrived before this call. A drain already ending may have missed some. */
async function drain(ctx, eventId) {
  await Promise.allSettled([ctx.drains.get(eventId)]);
  await joinDrain(ctx, eventId);
}

/** The trigger on a new entry. It returns only once that entry is settled. */
async function numberContribution(ctx, id) {
  const target = ref(ctx, 'contributions', id);
  const entry = await read(target);
  if (!isPending(entry)) return;
  for (let round = 0; round < 2; round += 1) {
    await joinDrain(ctx, entry.eventId);
    if (!isPending(await read(target))) return;
  }
  // Only an entry that lacks the fields that drains sort by gets this far.
  await settle(ctx, entry.eventId, [target]);
}

async function drainEvent(ctx, request) {
  await drain(ctx, (await openEvent(ctx, request)).id);
}

/** `inEvent`, after numbering what has arrived: a change of status or team does not reach back. */
async function inDrainedEvent(ctx, request, action, work) {
  await drain(ctx, (await openEvent(ctx, request, action)).id);
  await inEvent(ctx, request, action, work);
}

module.exports = { drain, drainEvent, inDrainedEvent, numberContribution };

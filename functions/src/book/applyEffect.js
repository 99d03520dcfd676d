// The handler of every action that has an effect.

const { read, ref, serverTime } = require('../common/store');
const { drain } = require('../entries/drain');
const { giveNumbers } = require('../entries/numbering');
const { changeBookFor } = require('./change');
const { followChanges } = require('./consequences');

const requestRef = (ctx, eventId, requestId) => ref(ctx, 'events', eventId, 'requests', requestId);

/** Whether a request has been carried out, though its reply may never have arrived. */
const wasDone = async (ctx, eventId, requestId) =>
  Boolean(requestId && (await read(requestRef(ctx, eventId, requestId))));

/** True the first time that a request's id is seen, and never again. */
async function isFirstSending(ctx, book, requestId) {
  const target = requestRef(ctx, book.event.id, requestId);
  if (await read(target, book.tx)) return false;
  book.set(target, { at: serverTime() });
  return true;
}

const UNSETTLED = new Error('An action concerns an entry that could not be settled.');

/** Runs `decide(book)`. An action can outrun the trigger, so its entry is settled first. */
function changeSettled(ctx, request, decide) {
  const { eventId, contributionId: id } = request.data;
  const attempt = () =>
    changeBookFor(ctx, request, async (book) => {
      if (id) await book.load('entries', [id]);
      if (book.get('entries', id)?.status === 'pending_sync') throw UNSETTLED;
      await decide(book);
    });
  return attempt().catch((error) => {
    if (error !== UNSETTLED) throw error;
    return drain(ctx, eventId).then(attempt);
  });
}

function applyEffect(ctx, request) {
  const { action, uid, data, requestId, timeMade } = request;
  return changeSettled(ctx, request, async (book) => {
    if (data.receiptSeq) await book.loadNumbered(data.receiptSeq);
    for (const [part, id] of action.concerns(data)) {
      if (part !== 'event') await book.load(part, [id]);
    }
    if (requestId && !(await isFirstSending(ctx, book, requestId))) return;
    action.effect(book, data, { uid, at: timeMade(book.event) });
    giveNumbers(ctx, book);
    await followChanges(ctx, book);
  });
}

module.exports = { applyEffect, changeSettled, wasDone };

// The handler of every action that has an effect.

const { read, ref, serverTime } = require('../common/store');
const { drain } = require('../entries/drain');
const { giveNumbers } = require('../entries/numbering');
const { changeBookFor } = require('./change');
const { followChanges } = require('./consequences');
const { COLLECTIONS } = require('./parts');

/**
 * @param {Context} ctx
 * @param {string} eventId
 * @param {string} requestId
 * @returns {DocRef} a document that exists once the request has been carried out
 */
const requestRef = (ctx, eventId, requestId) => ref(ctx, 'events', eventId, 'requests', requestId);

/**
 * Whether a request has been carried out, though its reply may never have arrived.
 * @param {Context} ctx
 * @param {string} eventId
 * @param {?string} [requestId]
 * @returns {Promise<boolean>}
 */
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

/**
 * Runs `decide(book)`. An action can outrun the trigger, so its entries are settled first.
 * @param {Context} ctx
 * @param {ActionRequest} request its entries are `data.ids`, or else `data.contributionId`
 * @param {(book: OpenBook) => any} decide
 * @returns {Promise<void>}
 */
function changeSettled(ctx, request, decide) {
  const { eventId, contributionId, ids = contributionId ? [contributionId] : [] } = request.data;
  const attempt = () =>
    changeBookFor(ctx, request, async (book) => {
      await book.load('entries', ids);
      if (ids.some((id) => book.get('entries', id)?.status === 'pending_sync')) throw UNSETTLED;
      await decide(book);
    });
  return attempt().catch((error) => {
    if (error !== UNSETTLED) throw error;
    return drain(ctx, eventId).then(attempt);
  });
}

async function loadConcerns(book, concerns) {
  for (const part of Object.keys(COLLECTIONS)) {
    const ids = concerns.filter(([each]) => each === part).map(([, id]) => id);
    await book.load(part, ids);
  }
}

/** @type {Handler} */
function applyEffect(ctx, request) {
  const { action, uid, data, requestId, timeMade } = request;
  return changeSettled(ctx, request, async (book) => {
    if (data.receiptSeq) await book.loadNumbered(data.receiptSeq);
    await loadConcerns(book, action.concerns(data));
    // Either of these may be about to enter the books.
    const entry = book.get('entries', data.contributionId);
    const proposal = book.get('entries', entry?.voidRequest?.replacementId);
    await book.loadTwins([entry?.status === 'conflict' && entry, proposal].filter(Boolean));
    if (requestId && !(await isFirstSending(ctx, book, requestId))) return;
    action.effect(book, data, { uid, at: timeMade(book.event) });
    giveNumbers(ctx, book);
    await followChanges(ctx, book);
  });
}

module.exports = { applyEffect, changeSettled, requestRef, wasDone };

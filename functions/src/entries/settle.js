// Settles some pending entries in one transaction, so that a bad one among them stops no other.

const { datedOn } = require('../../domain/clock');
const { addEntry } = require('../../domain/effects/newEntry');
const { keysHeldBy } = require('../../domain/sources');
const { changeBook } = require('../book/change');
const { followChanges } = require('../book/consequences');
const { recordRef } = require('../book/parts');
const { isOutage } = require('../common/store');
const { readArrival } = require('./arrival');
const { giveNumbers } = require('./numbering');
const { searchTermsOf } = require('./searchTerms');

/** @param {?Entry} entry @returns {boolean} */
const isPending = (entry) => entry?.status === 'pending_sync';

const onArrival = (ctx) => ({ syncedAt: ctx.now(), reprintCount: 0, smsIds: [] });
const UNNUMBERED = { receiptNo: null, verifyCode: null, conflictReason: null };

/** Keeps an entry as a conflict, with no work that its contents could break. */
function keepAsConflict(ctx, book, id) {
  const { fields, malformed } = readArrival(ctx, book.event, book.get('entries', id));
  const verdict = { status: 'conflict', conflictReason: malformed ? 'malformed' : 'set-aside' };
  const times = datedOn(fields.givenOn, fields.givenAt);
  // Only its sources, so that a later entry of the same gift finds it.
  const searchTerms = keysHeldBy({ ...fields, id });
  const added = { ...times, ...onArrival(ctx), ...UNNUMBERED, ...verdict, searchTerms };
  book.put('entries', id, { ...fields, ...added });
}

async function settleOne(ctx, book, id, underWay) {
  const sent = book.get('entries', id);
  if (!isPending(sent) || underWay.includes(id)) return;
  const { fields, malformed } = readArrival(ctx, book.event, sent);
  if (malformed) {
    keepAsConflict(ctx, book, id);
    return;
  }
  const entry = { ...sent, ...fields, ...onArrival(ctx), ...UNNUMBERED };
  if (entry.replacesId) {
    if (isPending(book.get('entries', entry.replacesId)))
      await settleEach(ctx, book, [entry.replacesId], [...underWay, id]);
    const old = book.get('entries', entry.replacesId);
    if (!old || isPending(old)) entry.replacesId = null;
  }
  entry.searchTerms = searchTermsOf(entry);
  addEntry(book, entry, { uid: entry.recordedById, at: ctx.now() });
  giveNumbers(ctx, book);
}

async function settleEach(ctx, book, ids, underWay = []) {
  const cleaned = (id) => ({ ...readArrival(ctx, book.event, book.get('entries', id)).fields, id });
  await book.loadTwins(ids.map(cleaned));
  for (const id of ids) await settleOne(ctx, book, id, underWay);
}

const setEachAside = (ctx, book, ids) => ids.forEach((id) => keepAsConflict(ctx, book, id));

const changePending = (ctx, eventId, ids, change) =>
  changeBook(ctx, eventId, async (book) => {
    // Their phones still hold them, and will learn that the event is gone.
    if (!book.event) return ids.forEach((id) => book.delete(recordRef(ctx, 'entries', id)));
    await book.load('entries', ids);
    const pending = ids.filter((id) => isPending(book.get('entries', id)));
    await change(ctx, book, pending);
    return followChanges(ctx, book);
  });

/**
 * A batch that fails is halved until the entry at fault stands alone. That one becomes a conflict
 * or, if even that fails, stays pending. Only an outage of the database rejects.
 * @param {Context} ctx
 * @param {string} eventId
 * @param {string[]} ids in the order in which to number them
 */
async function settle(ctx, eventId, ids) {
  const unlessOutage = (error) => {
    if (isOutage(error)) throw error;
    return error;
  };
  const fault = await changePending(ctx, eventId, ids, settleEach).catch(unlessOutage);
  if (!fault) return;
  if (ids.length === 1) {
    ctx.reportError(fault);
    await changePending(ctx, eventId, ids, setEachAside).catch(unlessOutage);
    return;
  }
  await settle(ctx, eventId, ids.slice(0, ids.length / 2));
  await settle(ctx, eventId, ids.slice(ids.length / 2));
}

module.exports = { isPending, settle };

// References and reads. Every id is checked here before it becomes part of a path.

const { FieldValue } = require('firebase-admin/firestore');
const { fromSnapshot } = require('../../domain/documents');
const { readId } = require('../../domain/fields');
const { inParts } = require('../../domain/packing');

/** `ref(ctx, 'events', id, 'givers', giverId)` */
const ref = (ctx, ...path) => ctx.db.doc(path.map(readId).join('/'));

const membershipRef = (ctx, eventId, userId) =>
  ref(ctx, 'memberships', `${readId(eventId)}_${readId(userId)}`);

/** A query for the documents whose fields equal these. */
const matching = (ctx, path, fields) =>
  Object.entries(fields).reduce(
    (query, [field, value]) => query.where(field, '==', value),
    ctx.db.collection(path),
  );

const eventsOf = (ctx, userId) =>
  ctx.db.collection('events').where('memberIds', 'array-contains', userId);

const get = (target, tx) => (tx ? tx.get(target) : target.get());

/** A document or null, within the transaction if one is given. */
const read = async (target, tx) => fromSnapshot(await get(target, tx));

const readAll = async (query, tx) => (await get(query, tx)).docs.map(fromSnapshot);

const readEach = async (refs, tx) =>
  refs.length ? (await tx.getAll(...refs)).map(fromSnapshot) : [];

const refsOf = async (query) => (await query.select().get()).docs.map((doc) => doc.ref);

const countOf = async (query, tx) => (await get(query.count(), tx)).data().count;

const PAGE = 200;

/** Hands `work` a query's references, a page at a time. */
async function inPages(query, work) {
  for (const refs of inParts(await refsOf(query), PAGE)) await work(refs);
}

/** Writes to each of a query's documents, as `write(batch, ref)`. */
const writeEach = (ctx, query, write) =>
  inPages(query, (refs) => {
    const batch = ctx.db.batch();
    refs.forEach((each) => write(batch, each));
    return batch.commit();
  });

const deleteAll = (ctx, query) => writeEach(ctx, query, (batch, each) => batch.delete(each));

const TRANSACTION_TRIES = 3;

/**
 * A read that loses the wait for a lock is sent again by the SDK, inside the transaction that the
 * loss has closed. Nothing was written then, so the whole transaction can start over.
 */
async function transact(ctx, work, options) {
  for (let tried = 1; ; tried += 1) {
    try {
      return await ctx.db.runTransaction(work, options);
    } catch (error) {
      const closed = /transaction is invalid or closed/i.test(error.message);
      if (!closed || tried === TRANSACTION_TRIES) throw error;
    }
  }
}

const serverTime = () => FieldValue.serverTimestamp();

// gRPC's DEADLINE_EXCEEDED, RESOURCE_EXHAUSTED, ABORTED and UNAVAILABLE.
const OUTAGES = [4, 8, 10, 14];

/** Whether Firestore failed for a reason of its own, whatever it had been asked. */
const isOutage = (error) => OUTAGES.includes(error.code);

module.exports = {
  PAGE,
  countOf,
  deleteAll,
  eventsOf,
  inPages,
  isOutage,
  matching,
  membershipRef,
  read,
  readAll,
  readEach,
  ref,
  refsOf,
  serverTime,
  transact,
  writeEach,
};

// References and reads. Every id is checked here before it becomes part of a path.

const { FieldValue } = require('firebase-admin/firestore');
const { fromSnapshot } = require('../../domain/documents');
const { readId } = require('../../domain/fields');
const { inParts } = require('../../domain/packing');

/**
 * @typedef {import('firebase-admin/firestore').DocumentReference} DocRef
 * @typedef {import('firebase-admin/firestore').Query} DbQuery
 * @typedef {import('firebase-admin/firestore').Transaction} Transaction
 * @typedef {import('firebase-admin/firestore').WriteBatch} WriteBatch
 * @typedef {{ id: string, [field: string]: any }} StoredDoc its times are in milliseconds
 */

/**
 * `ref(ctx, 'events', id, 'givers', giverId)`
 * @param {Context} ctx
 * @param {...string} path
 * @returns {DocRef}
 */
const ref = (ctx, ...path) => ctx.db.doc(path.map(readId).join('/'));

/** @param {Context} ctx @param {string} eventId @param {string} userId @returns {DocRef} */
const membershipRef = (ctx, eventId, userId) =>
  ref(ctx, 'memberships', `${readId(eventId)}_${readId(userId)}`);

/**
 * A query for the documents whose fields equal these.
 * @param {Context} ctx
 * @param {string} path a collection's
 * @param {Object<string, any>} fields a key may be a path, such as `from.memberId`
 * @returns {DbQuery}
 */
const matching = (ctx, path, fields) =>
  Object.entries(fields).reduce(
    (query, [field, value]) => query.where(field, '==', value),
    ctx.db.collection(path),
  );

/**
 * A query for the events in which a user is an active member.
 * @param {Context} ctx
 * @param {string} userId
 * @returns {DbQuery}
 */
const eventsOf = (ctx, userId) =>
  ctx.db.collection('events').where('memberIds', 'array-contains', userId);

const get = (target, tx) => (tx ? tx.get(target) : target.get());

/** @param {DocRef} target @param {Transaction} [tx] @returns {Promise<?StoredDoc>} */
const read = async (target, tx) => fromSnapshot(await get(target, tx));

/** @param {DbQuery} query @param {Transaction} [tx] @returns {Promise<StoredDoc[]>} */
const readAll = async (query, tx) => (await get(query, tx)).docs.map(fromSnapshot);

/**
 * @param {DocRef[]} refs
 * @param {Transaction | Context['db']} tx `ctx.db` reads outside any transaction
 * @returns {Promise<(?StoredDoc)[]>} in the order of `refs`, with null for one that is missing
 */
const readEach = async (refs, tx) =>
  refs.length ? (await tx.getAll(...refs)).map(fromSnapshot) : [];

/** @param {DbQuery} query @returns {Promise<DocRef[]>} */
const refsOf = async (query) => (await query.select().get()).docs.map((doc) => doc.ref);

/** @param {DbQuery} query @param {Transaction} [tx] @returns {Promise<number>} */
const countOf = async (query, tx) => (await get(query.count(), tx)).data().count;

const PAGE = 200;

/**
 * Hands `work` a query's references, a page at a time.
 * @param {DbQuery} query
 * @param {(refs: DocRef[]) => Promise<any>} work
 */
async function inPages(query, work) {
  for (const refs of inParts(await refsOf(query), PAGE)) await work(refs);
}

/**
 * Writes to each of a query's documents, in one batch for each page.
 * @param {Context} ctx
 * @param {DbQuery} query
 * @param {(batch: WriteBatch, target: DocRef) => void} write
 * @returns {Promise<void>}
 */
const writeEach = (ctx, query, write) =>
  inPages(query, (refs) => {
    const batch = ctx.db.batch();
    refs.forEach((each) => write(batch, each));
    return batch.commit();
  });

/** @param {Context} ctx @param {DbQuery} query @returns {Promise<void>} */
const deleteAll = (ctx, query) => writeEach(ctx, query, (batch, each) => batch.delete(each));

const TRANSACTION_TRIES = 3;

/**
 * Runs a transaction. A read that loses the wait for a lock is sent again by the SDK, inside the
 * transaction that the loss has closed. Nothing was written then, so this starts over.
 * @template T
 * @param {Context} ctx
 * @param {(tx: Transaction) => Promise<T>} work may run more than once
 * @param {{ readOnly?: boolean }} [options]
 * @returns {Promise<T>}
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

/** @returns {FieldValue} stands for the time of the commit */
const serverTime = () => FieldValue.serverTimestamp();

// gRPC's DEADLINE_EXCEEDED, RESOURCE_EXHAUSTED, ABORTED and UNAVAILABLE.
const OUTAGES = [4, 8, 10, 14];

/**
 * Whether Firestore failed for a reason of its own, whatever it had been asked.
 * @param {{ code?: number | string }} error
 * @returns {boolean}
 */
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

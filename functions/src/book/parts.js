// Where an event's book is kept.

const { matching, ref, refsOf } = require('../common/store');

/**
 * What changes with every gift, kept apart from the event. Only the server reads it.
 * @typedef {object} Ledger
 * @property {number} nextSeq the next receipt's place in the event's run
 * @property {number} revision
 * @property {Object<string, number>} latest the last revision of each part, of the `totals`, and
 *   under `slips` that of the last entry typed from a provisional slip
 * @property {LedgerSummary} summary always equals `summaryOf` the event's entries
 */

/** The collection that holds each part's records. */
const COLLECTIONS = {
  entries: 'contributions',
  moves: 'moves',
  expenses: 'expenses',
  plans: 'plans',
  pledges: 'pledges',
  messages: 'smsLogs',
};

/** @param {Context} ctx @param {string} part @param {string} id @returns {DocRef} */
const recordRef = (ctx, part, id) => ref(ctx, COLLECTIONS[part], id);

/**
 * The reference to the entry at a place in an event's run of receipts, if there is one.
 * @param {Context} ctx
 * @param {string} eventId
 * @param {number} receiptSeq
 * @returns {Promise<DocRef | undefined>}
 */
const numberedRef = async (ctx, eventId, receiptSeq) =>
  (await refsOf(matching(ctx, COLLECTIONS.entries, { eventId, receiptSeq }).limit(1)))[0];

/** @param {Context} ctx @param {string} eventId @returns {DocRef} */
const eventRef = (ctx, eventId) => ref(ctx, 'events', eventId);

/** @param {Context} ctx @param {string} eventId @returns {DocRef} */
const ledgerRef = (ctx, eventId) => ref(ctx, 'events', eventId, 'book', 'ledger');

/** `{ revision }` and nothing more, which members listen to in order to know when to ask. */
const newsRef = (ctx, eventId) => ref(ctx, 'events', eventId, 'book', 'news');

/**
 * Also writes the revision that members listen to.
 * @param {Context} ctx
 * @param {Transaction} tx
 * @param {string} eventId
 * @param {Ledger} ledger
 */
function writeLedger(ctx, tx, eventId, { nextSeq, revision, latest, summary }) {
  tx.set(ledgerRef(ctx, eventId), { nextSeq, revision, latest, summary });
  tx.set(newsRef(ctx, eventId), { revision });
}

module.exports = { COLLECTIONS, eventRef, ledgerRef, numberedRef, recordRef, writeLedger };

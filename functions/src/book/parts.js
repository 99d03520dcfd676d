// Where an event's book is kept.

const { matching, ref, refsOf } = require('../common/store');

/** The collection that holds each part's records. */
const COLLECTIONS = {
  entries: 'contributions',
  moves: 'moves',
  expenses: 'expenses',
  plans: 'plans',
  pledges: 'pledges',
  messages: 'smsLogs',
};

const recordRef = (ctx, part, id) => ref(ctx, COLLECTIONS[part], id);

/** The reference to the entry at a place in an event's run of receipts, if there is one. */
const numberedRef = async (ctx, eventId, receiptSeq) =>
  (await refsOf(matching(ctx, COLLECTIONS.entries, { eventId, receiptSeq }).limit(1)))[0];

const eventRef = (ctx, eventId) => ref(ctx, 'events', eventId);

/**
 * What changes with every gift, apart from the event's settings and team. Only the server reads it:
 * `{ nextSeq, revision, latest, summary }`, where `latest` has each part's last revision, and under
 * `slips` that of the last entry typed from a provisional slip.
 */
const ledgerRef = (ctx, eventId) => ref(ctx, 'events', eventId, 'book', 'ledger');

/** `{ revision }` and nothing more, which members listen to in order to know when to ask. */
const newsRef = (ctx, eventId) => ref(ctx, 'events', eventId, 'book', 'news');

function writeLedger(ctx, tx, eventId, { nextSeq, revision, latest, summary }) {
  tx.set(ledgerRef(ctx, eventId), { nextSeq, revision, latest, summary });
  tx.set(newsRef(ctx, eventId), { revision });
}

module.exports = { COLLECTIONS, eventRef, ledgerRef, numberedRef, recordRef, writeLedger };

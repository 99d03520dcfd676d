// Format 1 to 2. Totals leave the event, an entry gains its time and the announcer's mark,
// handovers and payments become moves, and every record gains a revision. No entry's status
// changes: a gift that counts twice is left for an organiser, who is shown it.

const { FieldValue } = require('firebase-admin/firestore');
const fromFormat1 = require('../../domain/accounts/fromFormat1');
const { withTimestamps } = require('../../domain/documents');
const { memberNamed } = require('../../domain/event');
const { summaryOf } = require('../../domain/totals');
const { eventRef, recordRef, writeLedger } = require('../book/parts');
const { phoneRowOf } = require('../book/views');
const store = require('../common/store');
const { readArrival } = require('../entries/arrival');
const { searchTermsOf } = require('../entries/searchTerms');

const { deleteAll, inPages, matching, read, readAll, readEach, ref, transact } = store;

/** Nothing else writes to an event in format 1, but another instance may finish this first. */
const whileOutdated = (ctx, { id }, work) =>
  transact(ctx, async (tx) => {
    if ((await read(eventRef(ctx, id), tx))?.format === 1) await work(tx);
  });

const update = (tx, target, record, fields) =>
  tx.update(target, { ...withTimestamps(fields), phoneRow: phoneRowOf({ ...record, ...fields }) });

function upgradedEntry(ctx, event, entry, mark) {
  const { fields, malformed } = readArrival(ctx, event, entry);
  const { givenAt, timeSource } = fields;
  return {
    // One that was spoilt only by an optional value can now be admitted.
    ...(entry.conflictReason === 'malformed' && {
      ...fields,
      conflictReason: malformed ? 'malformed' : 'set-aside',
    }),
    ...(mark?.announced && { announced: true, markedAt: mark.markedAt }),
    format: 2,
    givenAt,
    timeSource,
    searchTerms: searchTermsOf({ ...entry, ...fields }),
  };
}

async function upgradeEntries(ctx, tx, event, refs) {
  const entries = (await readEach(refs, tx)).filter(
    (entry) => entry && entry.status !== 'pending_sync' && entry.format !== 2,
  );
  const markRefs = entries.map(({ receiptSeq = 0 }) =>
    ref(ctx, 'events', event.id, 'announcements', String(receiptSeq)),
  );
  const marks = await readEach(markRefs, tx);
  entries.forEach((entry, at) => {
    const fields = upgradedEntry(ctx, event, entry, marks[at]);
    update(tx, ref(ctx, 'contributions', entry.id), entry, fields);
    if (marks[at]) tx.delete(markRefs[at]);
  });
}

const addMove = (ctx, tx, { id, ...move }) =>
  tx.set(recordRef(ctx, 'moves', id), withTimestamps(move));

async function upgradeHandovers(ctx, tx, refs) {
  const handovers = (await readEach(refs, tx)).filter(Boolean);
  handovers.forEach((handover) => addMove(ctx, tx, fromFormat1.moveOfHandover(handover)));
  refs.forEach((each) => tx.delete(each));
}

async function upgradeExpenses(ctx, tx, event, refs) {
  (await readEach(refs, tx)).forEach((expense, at) => {
    if (expense.paymentIds) return;
    const payment = fromFormat1.paymentOfExpense(expense);
    const paidById = memberNamed(event, expense.paidBy, expense.recordedById);
    addMove(ctx, tx, payment);
    tx.update(refs[at], { paidById, paymentIds: [payment.id] });
  });
}

/** @param {Context} ctx @param {StoredDoc} event in format 1 */
async function toFormat2(ctx, event) {
  const all = (collection, fields) => matching(ctx, collection, { eventId: event.id, ...fields });
  const eachPage = (collection, work) =>
    inPages(all(collection), (refs) => whileOutdated(ctx, event, (tx) => work(tx, refs)));

  await eachPage('contributions', (tx, refs) => upgradeEntries(ctx, tx, event, refs));
  await eachPage('handovers', (tx, refs) => upgradeHandovers(ctx, tx, refs));
  await eachPage('expenses', (tx, refs) => upgradeExpenses(ctx, tx, event, refs));

  // Queries come in the order of their ids, so every run gives a record the same revision.
  const revisions = new Map();
  const latest = { entries: event.revision, totals: event.revision };
  const others = { moves: 'moves', expenses: 'expenses', messages: 'smsLogs' };
  for (const [part, collection] of Object.entries(others)) {
    await eachPage(collection, async (tx, refs) => {
      const records = await readEach(refs, tx);
      for (const [at, each] of refs.entries()) {
        if (!revisions.has(each.path))
          revisions.set(each.path, event.revision + revisions.size + 1);
        const revision = revisions.get(each.path);
        if (!records[at].revision) update(tx, each, records[at], { revision });
      }
    });
    latest[part] = event.revision + revisions.size;
  }

  // Organisers now find an open request in the book itself.
  await deleteAll(ctx, all('notifications', { kind: 'void_request' }));

  const summary = summaryOf(await readAll(all('contributions')));
  const revision = event.revision + revisions.size + 1;
  // Format 1 did not keep when an event closed. It was no later than now.
  const closedAt = event.status === 'closed' ? new Date(ctx.now()) : null;
  await whileOutdated(ctx, event, (tx) => {
    writeLedger(ctx, tx, event.id, { nextSeq: event.nextSeq, revision, latest, summary });
    const moved = { nextSeq: FieldValue.delete(), summary: FieldValue.delete() };
    tx.update(eventRef(ctx, event.id), { ...moved, format: 2, revision, closedAt });
  });
}

module.exports = { toFormat2 };

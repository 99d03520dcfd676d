// The one way that entries change on the server. The summary, the revision and the announcer's list
// change in the same transaction, so they never disagree with the entries.

const { read, ref, serverTime, transact } = require('../common/store');
const { writeAnnouncement } = require('./announcements');
const { summaryAfter } = require('./summary');

/**
 * Runs `decide(ledger)`, which reads through `ledger.tx` and states what changes. Its writes wait
 * until all reading is done, as Firestore demands. `ledger.event` is null if the event is gone.
 */
function changeLedger(ctx, eventId, decide) {
  const eventRef = ref(ctx, 'events', eventId);
  return transact(ctx, async (tx) => {
    const event = await read(eventRef, tx);
    const changes = new Map();
    const writes = [];
    const ledger = {
      tx,
      event,
      set: (...write) => writes.push(() => tx.set(...write)),
      delete: (target) => writes.push(() => tx.delete(target)),
      takeSeq: () => event.nextSeq++,
      /** An entry as it stands after the changes so far. */
      read: async (id) => changes.get(id)?.after ?? read(ref(ctx, 'contributions', id), tx),
      change(entry, fields) {
        const { before, patch } = changes.get(entry.id) ?? { before: entry };
        const after = { ...before, ...patch, ...fields };
        changes.set(entry.id, { before, after, patch: { ...patch, ...fields } });
        return after;
      },
    };
    await decide(ledger);

    if (changes.size) {
      const summary = await summaryAfter(ctx, ledger, [...changes.values()]);
      let { revision } = event;
      for (const [id, { before, after, patch }] of changes) {
        revision += 1;
        tx.update(ref(ctx, 'contributions', id), { ...patch, revision, updatedAt: serverTime() });
        writeAnnouncement(ctx, tx, before, after);
      }
      tx.update(eventRef, { summary, revision, nextSeq: event.nextSeq });
    }
    writes.forEach((write) => write());
  });
}

/** True the first time that a request's id is seen, and never again. */
async function isFirstSending(ctx, ledger, requestId) {
  const target = ref(ctx, 'events', ledger.event.id, 'requests', requestId);
  if (await read(target, ledger.tx)) return false;
  ledger.set(target, { at: serverTime() });
  return true;
}

module.exports = { changeLedger, isFirstSending };

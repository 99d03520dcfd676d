// The one way that an event or its records change on the server. Each changed record takes the next
// revision, and the totals change in the same transaction, so that they never disagree.

const { withTimestamps } = require('../../domain/documents');
const { createDraft } = require('../../domain/draft');
const { linksOf, twinKeysOf } = require('../../domain/effects/corrections');
const { inParts } = require('../../domain/packing');
const { ensure } = require('../../domain/refusal');
const { isSlipKey, isSlipNumber, keysHeldBy } = require('../../domain/sources');
const { inTurn } = require('../common/turns');
const { matching, readEach, refsOf, serverTime } = require('../common/store');
const { updateSummary } = require('../entries/summary');
const { inBook } = require('./open');
const { eventRef, numberedRef, recordRef, writeLedger } = require('./parts');
const { phoneRowOf } = require('./views');

/**
 * A draft of the book, with what only the server needs. `get` finds only records that have been
 * loaded or put. Its writes wait until all reading is done.
 * @typedef {Draft & HeldBook & BookAccess} OpenBook
 */

/**
 * @typedef {object} BookAccess
 * @property {(part: string, ids: string[]) => Promise<void>} load
 * @property {(entries: Entry[]) => Promise<void>} loadTwins
 * @property {(receiptSeq: number) => Promise<void>} loadNumbered lets `get` find it by that place
 * @property {(target: DocRef, fields: object, options?: { merge: boolean }) => void} set
 * @property {(target: DocRef, fields: object) => void} update
 * @property {(target: DocRef) => void} delete
 * @property {(() => void)[]} writes what those three have put off
 * @property {Set<string>} elsewhere
 */

// Firestore takes this many values in one query.
const KEYS_AT_ONCE = 30;

/** Asked outside the transaction, so it locks nothing. Holding the ledger keeps it true. */
async function idsHolding(ctx, eventId, keys) {
  const queries = inParts(keys, KEYS_AT_ONCE).map((some) =>
    matching(ctx, 'contributions', { eventId }).where('searchTerms', 'array-contains-any', some),
  );
  const found = (await Promise.all(queries.map(refsOf))).flat();
  return [...new Set(found.map(({ id }) => id))];
}

/** @param {Context} ctx @param {HeldBook} held @returns {OpenBook} */
function openDraft(ctx, { tx, event, ledger }) {
  const loaded = new Map();
  const elsewhere = new Set();
  function keep(part, key, record) {
    const isOwn = record?.eventId === event.id;
    loaded.set(`${part}/${key}`, isOwn ? record : null);
    if (record && !isOwn) elsewhere.add(`${part}/${key}`);
  }

  const bySource = new Map();

  const book = {
    ...createDraft(
      event,
      (part, key) => loaded.get(`${part}/${key}`),
      (key) => bySource.get(key) ?? [],
    ),
    tx,
    ledger,
    writes: [],

    /** The `<part>/<id>` of each record that was asked for and is another event's. */
    elsewhere,

    /**
     * Reads records so that `get` finds them. An entry brings its gift's other versions with it,
     * and an expense its payments.
     */
    async load(part, ids) {
      const wanted = [...new Set(ids)].filter((id) => !loaded.has(`${part}/${id}`));
      const refs = wanted.map((id) => recordRef(ctx, part, id));
      (await readEach(refs, tx)).forEach((record, at) => keep(part, wanted[at], record));
      const settled = wanted
        .map((id) => loaded.get(`entries/${id}`))
        .filter((entry) => entry && entry.status !== 'pending_sync');
      if (settled.length) await book.load(part, settled.flatMap(linksOf));
      const payments = wanted.flatMap((id) => loaded.get(`${part}/${id}`)?.paymentIds ?? []);
      if (payments.length) await book.load('moves', payments);
    },

    /**
     * Reads these entries' other versions, and the entries that may record the same gifts, so that
     * `withSource` finds them.
     */
    async loadTwins(entries) {
      await book.load('entries', entries.flatMap(linksOf));
      const sought = new Set(entries.flatMap((entry) => twinKeysOf(book, entry)));
      // An ordinary gift needs no query until some entry has been typed from a slip.
      const keys = [...sought].filter(
        (key) => !bySource.has(key) && (ledger.latest.slips || !isSlipKey(key)),
      );
      if (!keys.length) return;
      const ids = await idsHolding(ctx, event.id, keys);
      await book.load('entries', ids);
      keys.forEach((key) => bySource.set(key, []));
      for (const entry of ids.map((id) => book.get('entries', id))) {
        const held = keysHeldBy(entry).filter((key) => keys.includes(key));
        held.forEach((key) => bySource.get(key).push(entry));
      }
    },

    async loadNumbered(receiptSeq) {
      const entry = await numberedRef(ctx, event.id, receiptSeq);
      if (!entry) return;
      await book.load('entries', [entry.id]);
      keep('entries', receiptSeq, book.get('entries', entry.id));
    },

    // For documents outside the book.
    set: (...write) => book.writes.push(() => tx.set(...write)),
    update: (...write) => book.writes.push(() => tx.update(...write)),
    delete: (target) => book.writes.push(() => tx.delete(target)),
  };
  return book;
}

function writeRecord(ctx, { tx, event, ledger }, { part, before, after: { id, ...after } }) {
  ledger.revision += 1;
  ledger.latest[part] = ledger.revision;
  if (isSlipNumber(after.paperNo)) ledger.latest.slips = ledger.revision;
  const changed = Object.entries(after).filter(([field, value]) => value !== before?.[field]);
  const fields = {
    ...withTimestamps(Object.fromEntries(changed)),
    revision: ledger.revision,
    phoneRow: phoneRowOf({ ...after, id, revision: ledger.revision }),
    updatedAt: serverTime(),
  };
  if (before) tx.update(recordRef(ctx, part, id), fields);
  else tx.create(recordRef(ctx, part, id), { ...fields, eventId: event.id });
}

async function save(ctx, book) {
  const { tx, event, ledger, changes } = book;
  ensure(![...changes.keys()].some((key) => book.elsewhere.has(key)), 'already-saved');
  const eventChanges = book.eventChanges();
  if (changes.size) await updateSummary(ctx, book);
  for (const change of changes.values()) writeRecord(ctx, book, change);
  if (eventChanges) {
    ledger.revision += 1;
    tx.update(eventRef(ctx, event.id), {
      ...withTimestamps(eventChanges),
      revision: ledger.revision,
    });
  }
  if (changes.size || eventChanges) writeLedger(ctx, tx, event.id, ledger);
  book.writes.forEach((write) => write());
}

/**
 * Runs `decide(book)` and saves what it changed. `book.event` is null if the event is gone.
 * @template T
 * @param {Context} ctx
 * @param {string} eventId
 * @param {(book: OpenBook) => T | Promise<T>} decide runs again if the transaction is retried
 * @returns {Promise<T>}
 */
const changeBook = (ctx, eventId, decide) =>
  inTurn(ctx, `book ${eventId}`, () =>
    inBook(ctx, eventId, async (opened) => {
      const book = openDraft(ctx, opened);
      const result = await decide(book);
      await save(ctx, book);
      return result;
    }),
  );

/**
 * `changeBook` for a caller, whose right to act is checked again inside the transaction.
 * @template T
 * @param {Context} ctx
 * @param {ActionRequest} request the event is its `data.eventId`
 * @param {(book: OpenBook) => T | Promise<T>} decide
 * @returns {Promise<T>}
 */
const changeBookFor = (ctx, { data, ensureAllowed }, decide) =>
  changeBook(ctx, data.eventId, (book) => {
    ensureAllowed(book.event);
    return decide(book);
  });

module.exports = { changeBook, changeBookFor };

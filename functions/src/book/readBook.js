// Gives a phone what changed in an event's book since a revision, a page at a time.

const { linksOf } = require('../../domain/effects/corrections');
const { LIMITS } = require('../../domain/limits');
const { inParts, pack } = require('../../domain/packing');
const { can, roleOf } = require('../../domain/roles');
const { totalsFor } = require('../../domain/totals');
const { matching, readAll, readEach } = require('../common/store');
const { teamOf } = require('../team/synced');
const { inBook } = require('./open');
const { COLLECTIONS, numberedRef, recordRef } = require('./parts');
const { scopesOf, viewOf } = require('./views');

/** `{ cursor, records }`: all that the reader may find from `after` up to `cursor`. */
async function readChanges(ctx, { tx, event, ledger }, uid, after, limit) {
  let cursor = limit ? ledger.revision : after;
  async function find([part, scope]) {
    const query = matching(ctx, COLLECTIONS[part], { eventId: event.id, ...scope })
      .where('revision', '>', after)
      .where('revision', '<=', cursor)
      .orderBy('revision')
      .select('phoneRow')
      .limit(limit);
    return (await readAll(query, tx)).map(({ phoneRow }) => [part, JSON.parse(phoneRow)]);
  }

  const searches = Object.entries(scopesOf(event, uid))
    .filter(([part]) => ledger.latest[part] > after && cursor > after)
    .flatMap(([part, scopes]) => scopes.map((scope) => [part, scope]));
  // Where the page may fill, each search waits for the last, which tells it where to stop.
  const atOnce = cursor - after <= limit ? searches.length : 1;
  let records = [];
  for (const together of inParts(searches, atOnce)) {
    records = records.concat(...(await Promise.all(together.map(find))));
    if (records.length < limit) continue;
    records = records.sort(([, a], [, b]) => a.revision - b.revision).slice(0, limit);
    cursor = records.at(-1)[1].revision;
  }
  return { cursor, records };
}

async function readNamed(ctx, { tx, event }, names) {
  const known = names.filter(([part, id]) => id && Object.hasOwn(COLLECTIONS, part));
  const refOf = async ([part, key]) =>
    (part === 'entries' && /^\d+$/.test(key) && (await numberedRef(ctx, event.id, Number(key)))) ||
    recordRef(ctx, part, key);
  const refs = await Promise.all(known.map(refOf));
  return (await readEach(refs, tx))
    .map((record, at) => [known[at][0], record])
    .filter(([, record]) => record?.eventId === event.id);
}

/** A page never ends between a correction's two entries, or a phone would count both. */
async function withOtherVersions(ctx, book, records) {
  const all = [...records];
  const asked = new Set(records.map(([, { id }]) => id));
  for (let last = records; last.length; all.push(...last)) {
    const ids = new Set(last.flatMap(([, each]) => linksOf(each)).filter((id) => !asked.has(id)));
    ids.forEach((id) => asked.add(id));
    const names = [...ids].map((id) => ['entries', id]);
    last = await readNamed(ctx, book, names);
  }
  return all;
}

function packed(event, uid, records) {
  const parts = {};
  for (const [part, row] of records.map((each) => viewOf(event, uid, ...each)).filter(Boolean)) {
    (parts[part] ??= new Map()).set(row.id, row);
  }
  return Object.fromEntries(
    Object.entries(parts).map(([part, rows]) => [part, pack([...rows.values()])]),
  );
}

function packedTotals({ event, ledger }, uid) {
  const totals = totalsFor(ledger.summary, can(event, uid, 'readAll'));
  const lists = { byCollector: pack(totals.byCollector), recent: pack(totals.recent) };
  return { ...totals, ...lists, nextSeq: ledger.nextSeq };
}

/**
 * All of an answer is from one moment.
 * @type {Handler} resolves to a page, as in "Reading a book" in docs/data.md
 */
function readBook(ctx, { uid, data, ensureAllowed }) {
  async function answer(book) {
    const { event, ledger } = book;
    ensureAllowed(event);
    const role = roleOf(event, uid);
    // What the phone holds under another role is of no use to this one.
    const onPhone = data.role === role ? data : {};
    const isNews = (revision = 0) => revision > (onPhone.seen ?? -1);
    const limit = Math.min(data.limit ?? Infinity, LIMITS.pageRecords);
    const [{ cursor, records }, named, team] = await Promise.all([
      readChanges(ctx, book, uid, onPhone.after ?? 0, limit),
      readNamed(ctx, book, data.also ?? []),
      can(event, uid, 'manageTeam') &&
        teamOf(ctx, book, isNews(event.revision) ? null : (onPhone.syncedAfter ?? 0)),
    ]);
    const isPending = ([, record]) => record.status === 'pending_sync';
    const found = [...records, ...named.filter((each) => !isPending(each))];
    const whole = cursor < ledger.revision ? await withOtherVersions(ctx, book, found) : found;
    return {
      role,
      revision: ledger.revision,
      cursor,
      rows: packed(event, uid, whole),
      pending: named.filter(isPending).map(([, { id }]) => id),
      ...(isNews(event.revision) && { eventName: event.name, ...(role && { event }) }),
      ...(role && isNews(ledger.latest.totals) && { totals: packedTotals(book, uid) }),
      ...(event.roster[uid].stopped && { stopped: true }),
      ...team,
    };
  }
  return inBook(ctx, data.eventId, answer, { readOnly: true });
}

module.exports = { readBook };

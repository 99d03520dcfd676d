// What the day's screens show, worked out from a book with the phone's queue applied to it. A
// `change` is one of a draft's: an entry `before` and `after` the queue.

const { cashPosition } = require('./cash');
const { announcementOf, counts, teamView } = require('./entry');
const { RECENT, tally, tallyForTeam, totalsOf } = require('./totals');

const asRecorded = (entry) => ({ ...entry, status: 'recorded' });

/**
 * What the queue will add to the server's totals, and take from them.
 * @returns {{ added: object, removed: object }} totals, as the reader's role is given them
 */
function unsyncedOf(changes, readsAll) {
  const moved = (to, from) =>
    totalsOf(
      changes
        .filter((change) => counts(change[to]) && !counts(change[from]))
        .map((change) => asRecorded(change[to])),
      readsAll ? tally : tallyForTeam,
    );
  return { added: moved('after', 'before'), removed: moved('before', 'after') };
}

/**
 * The last ten gifts as the whole team may see them, this phone's unsynced ones first.
 * @returns {object[]} each with the `id` to open it by, and its `status`
 */
function latestOf(recent, changes) {
  const changed = new Map(changes.map(({ after }) => [after.receiptSeq, after]));
  const shown = (entry) => ({ ...teamView(entry), id: entry.id, status: entry.status });
  const unnumbered = changes
    .map(({ after }) => after)
    .filter((entry) => !entry.receiptSeq && counts(entry));
  const numbered = recent.map((row) =>
    changed.has(row.receiptSeq)
      ? shown(changed.get(row.receiptSeq))
      : { ...row, id: String(row.receiptSeq), status: 'recorded' },
  );
  return [...unnumbered.slice(-RECENT).reverse().map(shown), ...numbered.filter(counts)]
    .slice(0, RECENT)
    .map(({ gift, ...row }) => ({ ...row, ...gift }));
}

/**
 * The announcer's two lists: what is to be read, oldest first after any that were put first, and
 * what was read, latest first.
 * @param {{ entries: object[], announcements: object[] }} book
 * @returns {{ unread: object[], announced: object[] }} a row's `key` names it in `markAnnounced`
 */
function announcerListsOf({ entries, announcements }) {
  const rows = announcements
    .filter(({ receiptSeq }) => receiptSeq)
    .map((row) => ({ ...row, key: { receiptSeq: row.receiptSeq } }));
  for (const entry of entries) {
    const row = announcementOf(entry);
    if (row) rows.push({ ...row, id: entry.id, key: { contributionId: entry.id } });
  }
  const placeOf = ({ receiptSeq }) => receiptSeq ?? Number.MAX_SAFE_INTEGER;
  const inTurn = (a, b) => (b.nextAt ?? 0) - (a.nextAt ?? 0) || placeOf(a) - placeOf(b);
  return {
    unread: rows.filter((row) => !row.announced).sort(inTurn),
    announced: rows.filter((row) => row.announced).sort((a, b) => b.markedAt - a.markedAt),
  };
}

/**
 * A collector's position, with what else they would account for at the end of the day.
 * @returns `cashPosition`'s figures, the `totals` of their gifts, and the entries that are `unsynced`
 */
function collectionsOf(book, collectorId) {
  const position = cashPosition(book, collectorId);
  const isUnsynced = (entry) =>
    [entry.collectorId, entry.recordedById].includes(collectorId) &&
    !entry.revision &&
    entry.status !== 'void';
  return {
    ...position,
    totals: totalsOf(position.gifts.map(asRecorded)),
    unsynced: book.entries.filter(isUnsynced),
  };
}

module.exports = { announcerListsOf, collectionsOf, latestOf, unsyncedOf };

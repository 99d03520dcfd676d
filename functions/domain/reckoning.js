// What the day's screens show, worked out from a book with the phone's queue applied to it. A
// `change` is one of a draft's: an entry `before` and `after` the queue.

const { accountOf, accountsOf, unagreedOf } = require('./accounts');
const { handsOf, isPocket } = require('./accounts/parties');
const { METHODS, announcementOf, counts, teamView } = require('./entry');
const { pledgeAnnouncementOf } = require('./pledges');
const { RECENT, sumPesewas, tally, tallyForTeam, totalsOf } = require('./totals');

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
 * @param {{ entries: object[], announcements: object[], pledges: object[] }} book
 * @returns {{ unread: object[], announced: object[] }} a row's `key` names it in `markAnnounced`
 */
function announcerListsOf({ entries, announcements, pledges }) {
  const rows = [];
  const add = (row, id, key) => row && rows.push({ ...row, id, key });
  for (const row of announcements) {
    const { id, receiptSeq, pledgeId } = row;
    if (receiptSeq || pledgeId) add(row, id, pledgeId ? { pledgeId } : { receiptSeq });
  }
  for (const entry of entries) add(announcementOf(entry), entry.id, { contributionId: entry.id });
  for (const pledge of pledges)
    add(pledgeAnnouncementOf(pledge), pledge.id, { pledgeId: pledge.id });
  const placeOf = ({ receiptSeq, beforeSeq }) => receiptSeq ?? (beforeSeq ?? 1e9) - 0.5;
  const inTurn = (a, b) => (b.nextAt ?? 0) - (a.nextAt ?? 0) || placeOf(a) - placeOf(b);
  return {
    unread: rows.filter((row) => !row.announced).sort(inTurn),
    announced: rows.filter((row) => row.announced).sort((a, b) => b.markedAt - a.markedAt),
  };
}

const countAndSum = (rows) => ({ count: rows.length, pesewas: sumPesewas(rows) });

/**
 * All that a collector would account for at the end of the day.
 * @param {object} book with its `event`
 * @returns {{ collectorId, collected, conflicts, totals, unsynced, pocket, received, handedOver,
 *   paidOut, inHand, waiting, disputed }} `collected` has a `{ count, pesewas }` for each method, and
 *   `conflicts` is one for what lies outside the total. `pocket` is their account. The four figures
 *   after it are pesewas of cash alone, and the last two are sums.
 */
function collectionsOf(book, collectorId) {
  const own = book.entries.filter((entry) => entry.collectorId === collectorId);
  const gifts = own.filter(counts);
  const pocket = accountOf(accountsOf([{ ...book, entries: own }]), handsOf(collectorId));
  const cashOf = (test) =>
    pocket.lines
      .filter((line) => line.move && !line.isVoid && test(line))
      .reduce((sum, { pesewas, cheques }) => sum + Math.abs(pesewas - cheques), 0);
  const withMethod = (method) => gifts.filter((gift) => gift.method === method);
  const isUnsynced = (entry) =>
    [entry.collectorId, entry.recordedById].includes(collectorId) &&
    !entry.revision &&
    entry.status !== 'void';
  return {
    collectorId,
    collected: Object.fromEntries(METHODS.map((each) => [each, countAndSum(withMethod(each))])),
    conflicts: countAndSum(own.filter(({ status }) => status === 'conflict')),
    totals: totalsOf(gifts.map(asRecorded)),
    unsynced: book.entries.filter(isUnsynced),
    pocket,
    received: cashOf(({ side }) => side === 'to'),
    handedOver: cashOf(({ side, move }) => side === 'from' && isPocket(move.to)),
    paidOut: cashOf(({ side, move }) => side === 'from' && !isPocket(move.to)),
    inHand: pocket.pesewas - pocket.cheques,
    waiting: unagreedOf(pocket, 'waiting'),
    disputed: unagreedOf(pocket, 'disputed'),
  };
}

module.exports = { announcerListsOf, asRecorded, collectionsOf, latestOf, unsyncedOf };

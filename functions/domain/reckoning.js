// What the day's screens show, worked out from a book with the phone's queue applied to it. A
// `change` is one of a draft's: an entry `before` and `after` the queue.

const { accountOf, accountsOf, unagreedOf } = require('./accounts');
const { handsOf, isPocket } = require('./accounts/parties');
const { METHODS, announcementOf, counts, teamView } = require('./entry');
const { pledgeAnnouncementOf } = require('./pledges');
const { RECENT, sumPesewas, tally, tallyForTeam, totalsOf } = require('./totals');

/**
 * @typedef {object} Collections
 * @property {string} collectorId
 * @property {Object<string, { count: number, pesewas: number }>} collected by method
 * @property {{ count: number, pesewas: number }} conflicts which lie outside the totals
 * @property {Totals} totals of their gifts that count, synced or not
 * @property {Entry[]} unsynced
 * @property {Account} pocket the account of their hands
 * @property {number} received by moves. This and the next three are pesewas of cash alone.
 * @property {number} handedOver
 * @property {number} paidOut
 * @property {number} inHand
 * @property {Sum} waiting the moves that they have not answered
 * @property {Sum} disputed the moves that they dispute
 */

/** A copy that totals will count. @param {Entry} entry @returns {Entry} */
const asRecorded = (entry) => ({ ...entry, status: 'recorded' });

/**
 * What the queue will add to the server's totals, and take from them.
 * @param {Change[]} changes to entries
 * @param {boolean} readsAll false leaves withheld gifts out of the sums
 * @returns {{ added: Totals, removed: Totals }}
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
 * @param {TeamView[]} recent from the server's totals
 * @param {Change[]} changes to entries
 * @returns {(Omit<TeamView, 'gift'> & Partial<Given> & { id: string, status: string })[]} `id`
 *   opens the entry: it is the entry's own, or its `receiptSeq`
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
 * @param {Pick<Book, 'entries' | 'announcements' | 'pledges'>} book
 * @returns {Record<'unread' | 'announced', (Announcement & { id: string, key: GiftKey })[]>}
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
 * @param {Book} book
 * @param {string} collectorId
 * @returns {Collections}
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

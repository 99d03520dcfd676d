// An event's totals: kept up entry by entry on the server, or recounted from all the entries.
// They hold one row a member and one a currency, so no run of gifts can make them outgrow their
// document.

const { hasOpenRequest, isPrivate, teamView } = require('./entry');
const { searchKey } = require('./names');

/**
 * @typedef {object} Totals
 * @property {number} totalPesewas
 * @property {number} contributionCount
 * @property {number} inKindCount gifts with an item, whether or not money came with it
 * @property {number} privateCount gifts that are counted, but withheld from this reader's sums
 * @property {number} voidCount
 * @property {number} conflictCount
 * @property {number} conflictPesewas
 * @property {number} requestCount open requests
 * @property {{ key: string, count: number, amount: number }[]} foreign hundredths by currency
 * @property {Subtotal[]} byCollector
 * @property {number} [contributorCount] only from `totalsFor`
 * @property {TeamView[]} [recent] only from `totalsFor`
 */

/**
 * What the server keeps about all of an event's entries. `all` are the organisers' totals, and
 * `team` everyone else's.
 * @typedef {{ all: Totals, team: Totals, contributorCount: number,
 *   recent: TeamView[] }} LedgerSummary
 */

const RECENT = 10;

/** @returns {Totals} */
const emptyTotals = () => ({
  totalPesewas: 0,
  contributionCount: 0,
  inKindCount: 0,
  privateCount: 0,
  voidCount: 0,
  conflictCount: 0,
  conflictPesewas: 0,
  requestCount: 0,
  foreign: [],
  byCollector: [],
});

/** @param {{ amountPesewas: number }[]} rows @returns {number} */
const sumPesewas = (rows) => rows.reduce((sum, row) => sum + row.amountPesewas, 0);

function file(rows, key, sign, field, amount) {
  let at = rows.findIndex((row) => row.key >= key);
  if (at < 0) at = rows.length;
  if (rows[at]?.key !== key) rows.splice(at, 0, { key, count: 0, [field]: 0 });
  rows[at].count += sign;
  rows[at][field] += sign * amount;
  if (!rows[at].count) rows.splice(at, 1);
}

/**
 * Adds an entry to some totals (sign 1) or takes it out (sign -1), in place.
 * @param {Totals} totals
 * @param {Entry} entry one that is `pending_sync` is in no sum
 * @param {1 | -1} sign
 */
function tally(totals, entry, sign) {
  const pesewas = entry.amountPesewas;
  if (hasOpenRequest(entry)) totals.requestCount += sign;
  if (entry.status === 'void') totals.voidCount += sign;
  if (entry.status === 'conflict') {
    totals.conflictCount += sign;
    totals.conflictPesewas += sign * pesewas;
  }
  if (entry.status !== 'recorded') return;
  totals.totalPesewas += sign * pesewas;
  totals.contributionCount += sign;
  if (entry.kind === 'private') totals.privateCount += sign;
  if (entry.item) totals.inKindCount += sign;
  if (entry.kind === 'foreign') {
    file(totals.foreign, entry.foreignCurrency, sign, 'amount', entry.foreignAmount);
  }
  file(totals.byCollector, entry.collectorId, sign, 'pesewas', pesewas);
}

/** Like `tally`, for totals from which no withheld gift can be worked out. @type {typeof tally} */
function tallyForTeam(totals, entry, sign) {
  if (entry.status !== 'recorded') return;
  const hidden = isPrivate(entry) && { kind: 'private', amountPesewas: 0, item: null };
  tally(totals, { ...entry, voidRequest: null, ...hidden }, sign);
}

/**
 * The totals of exactly these entries. `add` is `tally` or `tallyForTeam`.
 * @param {Entry[]} entries
 * @param {typeof tally} [add]
 * @returns {Totals}
 */
function totalsOf(entries, add = tally) {
  const totals = emptyTotals();
  for (const entry of entries) add(totals, entry, 1);
  return totals;
}

/**
 * The counters that a recorded entry adds one to, as `[key, side]`. Contributors are the distinct
 * phones, plus the distinct names that only ever come without a phone.
 * @param {Entry} entry
 * @returns {[key: string, side: 'own' | 'withPhone'][]}
 */
function giverTallies({ contributorName, contributorPhone }) {
  const name = `name:${searchKey(contributorName)}`;
  if (!contributorPhone) return [[name, 'own']];
  return [
    [name, 'withPhone'],
    [`phone:${contributorPhone}`, 'own'],
  ];
}

/**
 * Whether a counter of `giverTallies` stands for one contributor.
 * @param {{ own: number, withPhone: number }} counter
 * @returns {boolean}
 */
const isContributor = ({ own, withPhone }) => own > 0 && !withPhone;

const recorded = (entries) => entries.filter((entry) => entry.status === 'recorded');

/** @param {Entry[]} entries only the `recorded` ones count @returns {number} */
function countContributors(entries) {
  const givers = new Map();
  for (const [key, side] of recorded(entries).flatMap(giverTallies)) {
    if (!givers.has(key)) givers.set(key, { own: 0, withPhone: 0 });
    givers.get(key)[side] += 1;
  }
  return [...givers.values()].filter(isContributor).length;
}

/**
 * The team's view of the last ten recorded entries among these, newest first.
 * @param {Entry[]} entries
 * @returns {TeamView[]}
 */
const recentOf = (entries) =>
  recorded(entries)
    .sort((a, b) => b.receiptSeq - a.receiptSeq)
    .slice(0, RECENT)
    .map(teamView);

/** @param {Entry[]} entries all of an event's @returns {LedgerSummary} */
const summaryOf = (entries) => ({
  all: totalsOf(entries),
  team: totalsOf(entries, tallyForTeam),
  contributorCount: countContributors(entries),
  recent: recentOf(entries),
});

/**
 * One reader's totals from a summary, with its `contributorCount` and `recent`.
 * @param {LedgerSummary} summary
 * @param {boolean} readsAll whether the reader is an organiser
 * @returns {Totals}
 */
const totalsFor = ({ all, team, ...shared }, readsAll) => ({
  ...(readsAll ? all : team),
  ...shared,
});

/**
 * Whether these entries are all of those that an organiser's totals count.
 * @param {Entry[]} entries
 * @param {Totals} totals
 * @returns {boolean}
 */
function isWhole(entries, totals) {
  const counted = totalsOf(entries);
  return ['totalPesewas', 'contributionCount', 'voidCount', 'conflictCount'].every(
    (figure) => counted[figure] === totals[figure],
  );
}

module.exports = {
  RECENT,
  countContributors,
  giverTallies,
  isContributor,
  isWhole,
  recentOf,
  sumPesewas,
  summaryOf,
  tally,
  tallyForTeam,
  totalsFor,
  totalsOf,
};

// An event's summary: kept up entry by entry on the server, or recounted from all the entries.

const { teamView } = require('./entry');
const { searchKey } = require('./names');
const { toDay } = require('./time');

const RECENT = 10;

/**
 * Each set of subtotals, and the key that it files an entry under. A set is a list of
 * `{ key, count, pesewas }` in key order; `''` stands for "none". Lists keep users' text out of
 * Firestore's field names.
 */
const SUBTOTALS = {
  byCollector: (entry) => entry.collectorId,
  byMethod: (entry) => entry.method ?? '',
  byCollectorMethod: (entry) => `${entry.collectorId}/${entry.method ?? ''}`,
  byGivenTo: (entry) => entry.givenTo ?? '',
  byDay: (entry) => toDay(entry.createdAt),
};

const emptySummary = () => ({
  totalPesewas: 0,
  contributionCount: 0,
  contributorCount: 0,
  inKindCount: 0,
  voidCount: 0,
  conflictCount: 0,
  conflictPesewas: 0,
  // `{ key: currency, count, amount }`, in hundredths and unconverted.
  foreign: [],
  ...Object.fromEntries(Object.keys(SUBTOTALS).map((set) => [set, []])),
  recent: [],
});

// A malformed entry is kept as a conflict, and may hold anything.
const pesewasOf = ({ amountPesewas }) =>
  Number.isSafeInteger(amountPesewas) && amountPesewas > 0 ? amountPesewas : 0;

/** The sum of `amountPesewas` over entries, handovers or expenses. */
const sumPesewas = (rows) => rows.reduce((sum, row) => sum + pesewasOf(row), 0);

function file(rows, key, sign, field, amount) {
  let at = rows.findIndex((row) => row.key >= key);
  if (at < 0) at = rows.length;
  if (rows[at]?.key !== key) rows.splice(at, 0, { key, count: 0, [field]: 0 });
  rows[at].count += sign;
  rows[at][field] += sign * amount;
  if (!rows[at].count) rows.splice(at, 1);
}

/**
 * Adds an entry to a summary (sign 1) or takes it out (sign -1), in place. The contributor count
 * and the last ten depend on the other entries too: see `giverTallies` and `recentOf`.
 */
function tally(summary, entry, sign) {
  const pesewas = pesewasOf(entry);
  if (entry.status === 'void') summary.voidCount += sign;
  if (entry.status === 'conflict') {
    summary.conflictCount += sign;
    summary.conflictPesewas += sign * pesewas;
  }
  if (entry.status !== 'recorded') return;
  summary.totalPesewas += sign * pesewas;
  summary.contributionCount += sign;
  if (entry.kind === 'in_kind') summary.inKindCount += sign;
  if (entry.kind === 'foreign') {
    file(summary.foreign, entry.foreignCurrency, sign, 'amount', entry.foreignAmount);
  }
  for (const set in SUBTOTALS) file(summary[set], SUBTOTALS[set](entry), sign, 'pesewas', pesewas);
}

/**
 * The counters that a recorded entry adds one to, as `[key, side]`. Contributors are the distinct
 * phones, plus the distinct names that only ever come without a phone.
 */
function giverTallies({ contributorName, contributorPhone }) {
  const name = `name:${searchKey(contributorName)}`;
  if (!contributorPhone) return [[name, 'own']];
  return [
    [name, 'withPhone'],
    [`phone:${contributorPhone}`, 'own'],
  ];
}

/** Whether a counter, `{ own, withPhone }`, stands for one contributor. */
const isContributor = ({ own, withPhone }) => own > 0 && !withPhone;

/** The team's view of the last ten recorded entries among these, newest first. */
const recentOf = (entries) =>
  entries
    .filter((entry) => entry.status === 'recorded')
    .sort((a, b) => b.receiptSeq - a.receiptSeq)
    .slice(0, RECENT)
    .map(teamView);

/** The summary of exactly these entries. */
function recount(entries) {
  const summary = emptySummary();
  const givers = new Map();
  for (const entry of entries) {
    tally(summary, entry, 1);
    if (entry.status !== 'recorded') continue;
    for (const [key, side] of giverTallies(entry)) {
      if (!givers.has(key)) givers.set(key, { own: 0, withPhone: 0 });
      givers.get(key)[side] += 1;
    }
  }
  summary.contributorCount = [...givers.values()].filter(isContributor).length;
  summary.recent = recentOf(entries);
  return summary;
}

/** Whether these entries are all of those that the summary counts. */
function isWhole(entries, summary) {
  const counted = emptySummary();
  for (const entry of entries) tally(counted, entry, 1);
  return ['totalPesewas', 'contributionCount', 'voidCount', 'conflictCount'].every(
    (figure) => counted[figure] === summary[figure],
  );
}

module.exports = {
  RECENT,
  SUBTOTALS,
  emptySummary,
  giverTallies,
  isContributor,
  isWhole,
  recentOf,
  recount,
  sumPesewas,
  tally,
};

// Narrows, orders and adds up a list of entries.

import { sameNameAs } from '../../functions/domain/recipients';
import { wordsOf } from '../../functions/domain/search';
import { DAY_MS } from '../../functions/domain/time';

const is = (keyOf) => (wanted) => (entry) => keyOf(entry) === wanted;

/** Each filter, as a function from its chosen value to a test of an entry. */
const FILTERS = {
  collector: is((entry) => entry.collectorId),
  method: is((entry) => entry.method),
  givenTo: (name) => (entry) => sameNameAs(name)(entry.givenTo),
  status: is((entry) => entry.status),
  kind: (kind) => (entry) => (kind === 'in_kind' ? entry.item : entry.kind === kind),
  firstDay(day) {
    const start = Date.parse(day);
    return (entry) => entry.givenAt >= start;
  },
  lastDay(day) {
    const end = Date.parse(day) + DAY_MS;
    return (entry) => entry.givenAt < end;
  },
};

export const activeFilters = (filters) =>
  Object.keys(FILTERS).filter((name) => filters[name] != null);

export const filterEntries = (entries, filters) =>
  activeFilters(filters).reduce((kept, name) => kept.filter(FILTERS[name](filters[name])), entries);

// Entries that still wait for a number come first, and those voided without one last.
const placeOf = ({ receiptSeq, status }) => receiptSeq ?? (status === 'void' ? 0 : 1e9);

export const newestFirst = (entries) =>
  [...entries].sort((a, b) => placeOf(b) - placeOf(a) || b.givenAt - a.givenAt);

function byName(entries) {
  const named = entries.map((entry) => [wordsOf(entry.contributorName ?? '').join(' '), entry]);
  return named.sort(([a], [b]) => (a < b ? -1 : Number(a > b))).map(([, entry]) => entry);
}

/** Each order, as a function of a list that has the newest first. */
export const ORDERS = {
  time: (entries) => entries,
  name: byName,
  amount: (entries) => [...entries].sort((a, b) => b.amountPesewas - a.amountPesewas),
};

/** `{ [status]: pesewas }` for the statuses that occur, so that voids never swell a sum. */
export function sumsByStatus(entries) {
  const sums = {};
  for (const { status, amountPesewas } of entries)
    sums[status] = (sums[status] ?? 0) + amountPesewas;
  return sums;
}

// Narrows, orders and adds up a list of entries.

import { sameNameAs } from '../../functions/domain/recipients';
import { wordsOf } from '../../functions/domain/search';
import { DAY_MS } from '../../functions/domain/time';

/**
 * @typedef {{ collector?, method?, givenTo?, status?, kind?, firstDay?, lastDay? }} Filters each is
 *   a string, or null for any. `collector` is an id, and an empty `givenTo` means "not stated".
 */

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

/** @param {Filters} filters @returns {string[]} the names of those that are set */
export const activeFilters = (filters) =>
  Object.keys(FILTERS).filter((name) => filters[name] != null);

/** @param {Entry[]} entries @param {Filters} filters @returns {Entry[]} */
export const filterEntries = (entries, filters) =>
  activeFilters(filters).reduce((kept, name) => kept.filter(FILTERS[name](filters[name])), entries);

// Entries that still wait for a number come first, and those voided without one last.
const placeOf = ({ receiptSeq, status }) => receiptSeq ?? (status === 'void' ? 0 : 1e9);

/** @param {Entry[]} entries @returns {Entry[]} a new list */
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

/**
 * A sum for each status that occurs, so that voids never swell another.
 * @param {Entry[]} entries @returns {{ [status: string]: number }} pesewas
 */
export function sumsByStatus(entries) {
  const sums = {};
  for (const { status, amountPesewas } of entries)
    sums[status] = (sums[status] ?? 0) + amountPesewas;
  return sums;
}

// Where the money came from: the gifts that count, added up in several ways.

const { counts } = require('./entry');
const { allOf } = require('./occasions');
const { oneSpelling } = require('./recipients');
const { DAY_MS, toDay } = require('./time');

/** @typedef {{ key: string, count: number, pesewas: number }} Subtotal */

/**
 * Days are in order, and the others largest first. The key `''` stands for "none".
 * @typedef {Record<'byCollector' | 'byMethod' | 'byGivenTo' | 'byDay', Subtotal[]>} Subtotals
 */

function addUp(entries, keyOf) {
  const rows = new Map();
  for (const entry of entries) {
    const key = keyOf(entry);
    const row = rows.get(key) ?? rows.set(key, { key, count: 0, pesewas: 0 }).get(key);
    row.count += 1;
    row.pesewas += entry.amountPesewas;
  }
  return [...rows.values()];
}

/** @param {Subtotal[]} rows @returns {Subtotal[]} a sorted copy */
const largestFirst = (rows) => [...rows].sort((a, b) => b.pesewas - a.pesewas);

/** @param {Entry[]} entries @returns {Subtotals} */
function subtotalsOf(entries) {
  const counted = entries.filter(counts);
  const by = (keyOf) => largestFirst(addUp(counted, keyOf));
  const spelt = oneSpelling();
  const byDay = addUp(counted, ({ givenAt }) => Math.floor(givenAt / DAY_MS))
    .sort((a, b) => a.key - b.key)
    .map((row) => ({ ...row, key: toDay(row.key * DAY_MS) }));
  return {
    byCollector: by(({ collectorId }) => collectorId),
    byMethod: by(({ method }) => method ?? ''),
    byGivenTo: by(({ givenTo }) => spelt(givenTo) ?? ''),
    byDay,
  };
}

/**
 * @param {Pick<Book, 'event' | 'entries'>[]} books
 * @returns {Subtotals & { byOccasion: Subtotal[] }} an occasion's key is its event's id
 */
const subtotalsOfBooks = (books) => ({
  ...subtotalsOf(allOf(books, 'entries')),
  byOccasion: books.flatMap(({ event, entries }) => addUp(entries.filter(counts), () => event.id)),
});

module.exports = { largestFirst, subtotalsOf, subtotalsOfBooks };

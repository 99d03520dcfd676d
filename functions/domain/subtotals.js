// Where the money came from: the gifts that count, added up in several ways.

const { counts } = require('./entry');
const { allOf } = require('./occasions');
const { oneSpelling } = require('./recipients');
const { DAY_MS, toDay } = require('./time');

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

const largestFirst = (rows) => [...rows].sort((a, b) => b.pesewas - a.pesewas);

/**
 * @returns {{ byCollector, byMethod, byGivenTo, byDay }} each a list of `{ key, count, pesewas }`:
 *   days in order, the others largest first. The key `''` stands for "none".
 */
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

/** The same for several books, each with its `event`, and with `byOccasion` by the events' ids. */
const subtotalsOfBooks = (books) => ({
  ...subtotalsOf(allOf(books, 'entries')),
  byOccasion: books.flatMap(({ event, entries }) => addUp(entries.filter(counts), () => event.id)),
});

module.exports = { largestFirst, subtotalsOf, subtotalsOfBooks };

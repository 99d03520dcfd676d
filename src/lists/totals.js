// The totals that a list states, each with the sum that it should be.

const { METHOD, methodOf } = require('./words');

const NAMES_METHOD = new RegExp(`\\b${METHOD}\\b`, 'i');

const nearest = (sums, stated) =>
  sums.reduce((best, sum) => (Math.abs(sum - stated) < Math.abs(best - stated) ? sum : best));

/**
 * A total may be of its section, of all above it, of one method or of the whole list. It is checked
 * against whichever of those it can be that is nearest. Each sheet is added up by itself.
 * @param {Row[]} rows in their order. A mended row counts once it has a `gift`.
 * @returns {{ line: number, stated: number, sum: number, sheet?: string }[]} in pesewas
 */
function totalsOf(rows) {
  const sheets = new Map();
  const found = [];
  for (const row of rows) {
    const { sheet, gift, skipped, stated } = row;
    if (!sheets.has(sheet)) sheets.set(sheet, { all: 0, sinceTotal: 0, sinceHeading: 0 });
    const sums = sheets.get(sheet);
    if (gift) {
      for (const key of ['all', 'sinceTotal', 'sinceHeading', gift.method ?? 'cash']) {
        sums[key] = (sums[key] ?? 0) + gift.amountPesewas;
      }
    } else if (stated) {
      found.push({ row, above: { ...sums }, whole: sums });
      sums.sinceTotal = 0;
    } else if (skipped === 'heading') sums.sinceHeading = 0;
  }
  const everything = [...sheets.values()].reduce((sum, { all }) => sum + all, 0);
  return found.map(({ row: { line, sheet, stated, text, typed }, above, whole }) => {
    const method = methodOf(typed.method || (NAMES_METHOD.exec(text)?.[0] ?? ''));
    const parts = /grand|overall/i.test(text)
      ? [everything]
      : [whole[method], above.sinceTotal, above.sinceHeading, above.all];
    const sum = nearest([...parts.filter(Boolean), whole.all], stated);
    return { line, stated, sum, ...(sheet && { sheet }) };
  });
}

/**
 * Finds the sums that have no label: an amount by itself that is just what the gifts above add up
 * to.
 * @param {Row[]} rows of one sheet
 * @param {(row: Row) => ?number} amountOf in pesewas
 * @returns {Set<Row>}
 */
function unlabelledTotals(rows, amountOf) {
  const found = new Set();
  let [all, section, count] = [0, 0, 0];
  for (const row of rows) {
    if (row.gift) {
      all += row.gift.amountPesewas;
      section += row.gift.amountPesewas;
      count += 1;
    }
    const { contributorName, contributorPhone, givenOn } = row.typed;
    const isAlone = row.fault && !contributorName && !contributorPhone && !givenOn;
    if (isAlone && count > 1 && [all, section].includes(amountOf(row))) found.add(row);
    if (row.stated || found.has(row)) section = 0;
  }
  return found;
}

module.exports = { totalsOf, unlabelledTotals };

// Text whose cells are parted by commas, semicolons, tabs or bars, as a table.

const { parse } = require('papaparse');
const { LIMITS } = require('../../functions/domain/limits');
const { ensure } = require('../../functions/domain/refusal');
const { ensureRows } = require('./bounds');
const { TOP_ROWS, holdsGifts, tableOf, toRow } = require('./table');

// Commas come last, because they are also in names and amounts.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE = { characters: 20_000, rows: 200 };

/** Papa Parse takes a quote after a space as text, and would split `Ama, "1,000"` in three. */
const closedUp = (text, delimiter) =>
  text.replace(new RegExp(`([${delimiter}]) (?="[^"${delimiter}\\n])`, 'g'), '$1');

/** The top of the text as a table, and the share of its rows of figures that are split. */
function trial(text, delimiter) {
  const top = closedUp(text.slice(0, SAMPLE.characters), delimiter);
  const rows = parse(top, { delimiter, newline: '\n', preview: SAMPLE.rows })
    .data.map((cells, at) => toRow(cells.slice(0, LIMITS.listColumns), at + 1))
    .filter(Boolean);
  const figured = rows.filter(({ cells }) => cells.some((cell) => /\d/.test(cell)));
  const share = figured.filter(({ cells }) => cells.length > 1).length / figured.length;
  return { ...tableOf(rows, { delimiter }), share };
}

function rowsOf(text, delimiter) {
  const rows = [];
  let line = 0;
  const step = ({ data, errors }) => {
    line += 1;
    // A quote that is never closed swallows the rows after it.
    const swallows = errors.length && data.some((cell) => cell.trim().includes('\n'));
    ensure(!swallows, 'list-open-quote', { line });
    const row = toRow(data, line);
    if (row) rows.push(row);
    ensureRows(rows.length - TOP_ROWS);
  };
  parse(closedUp(text, delimiter), { delimiter, newline: '\n', step });
  return rows;
}

const isPlainlyTable = (tried) =>
  tried.share > 0.5 && (tried.headed || (tried.delimiter === '\t' && holdsGifts(tried)));

/**
 * @param {string} whole with `\n` at its lines' ends
 * @param {{ onlyIfPlain?: boolean }} [options] to get null for text that may be no table
 * @returns {?Table}
 */
function delimitedTable(whole, { onlyIfPlain } = {}) {
  // Excel shows no row for the line that tells it the separator.
  const text = whole.replace(/^"?sep=."?\n/i, '');
  const trials = DELIMITERS.map((delimiter) => trial(text, delimiter));
  const best =
    trials.find(({ headed }) => headed) ?? trials.find(({ share }) => share > 0.5) ?? trials.at(-1);
  if (onlyIfPlain && !isPlainlyTable(best)) return null;
  const { delimiter } = best;
  return tableOf(rowsOf(text, delimiter), { delimiter });
}

module.exports = { delimitedTable };

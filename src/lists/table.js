// Rows of cells as a table: its titles, its headings and the rows below them.

const { looksLikeValue } = require('../../functions/domain/cells');
const { LIMITS } = require('../../functions/domain/limits');
const { cleanText } = require('../../functions/domain/text');
const { isAmount } = require('./amounts');
const { ensureColumns } = require('./bounds');
const { NEEDED, fieldsOf } = require('./columns');
const { readHeading } = require('./headings');
const { saysSomething } = require('./words');

/**
 * @typedef {{ line: number, cells: string[] }} Cells
 * @typedef {object} Table
 * @property {Cells[]} titles the rows above the headings
 * @property {string[]} headings one for each column, blank where there is none
 * @property {boolean} headed whether the headings were recognised
 * @property {(?string)[]} fields
 * @property {Cells[]} rows
 * @property {string} [sheet] its name in a workbook
 * @property {string} [delimiter] what parted its cells in text
 */

/** The headings are looked for in this many rows. */
const TOP_ROWS = 30;
const SAMPLE_ROWS = 200;

/** Without the apostrophe that keeps a spreadsheet from taking text as a value or a formula. */
function cleanCell(cell) {
  // No field is nearly this long, so one that is cut is still refused.
  const text = cell && cleanText(cell.trim().slice(0, LIMITS.listLine));
  if (!text.startsWith("'")) return text;
  const rest = text.slice(1);
  return /^[=+\-@]/.test(rest) || looksLikeValue(rest) ? rest : text;
}

/**
 * @param {string[]} written its cells
 * @param {number} line
 * @returns {?Cells} null for a row that is empty, or only a ruled line
 */
function toRow(written, line) {
  if (!written.some(saysSomething)) return null;
  const width = written.findLastIndex((cell) => cell.trim()) + 1;
  ensureColumns(width);
  return { line, cells: written.slice(0, width).map(cleanCell) };
}

const hasSeveral = (cells) => cells.filter(Boolean).length > 1;

/**
 * How many fields a row names, or 0 if it is no row of headings.
 * @param {string[]} cells @returns {number}
 */
function headingCount(cells) {
  if (!hasSeveral(cells) || cells.some(isAmount)) return 0;
  const named = new Set(cells.map((cell) => readHeading(cell)?.field).filter(Boolean));
  return NEEDED.some((field) => named.has(field)) ? named.size : 0;
}

/** Headings in words that are not known are the row of words just above the first amount. */
function unknownHeadingsAt(top) {
  const at = top.findIndex(({ cells }) => cells.some(isAmount)) - 1;
  if (at < 0) return -1;
  const { cells } = top[at];
  const coversAmounts = top[at + 1].cells.every((cell, column) => cells[column] || !isAmount(cell));
  return hasSeveral(cells) && coversAmounts && !/\d/.test(cells.join()) ? at : -1;
}

/**
 * @param {Cells[]} all
 * @param {{ sheet?: string, delimiter?: string }} origin
 * @returns {Table}
 */
function tableOf(all, origin) {
  const top = all.slice(0, TOP_ROWS);
  const counts = top.map(({ cells }) => headingCount(cells));
  const headed = counts.some(Boolean);
  const at = headed ? counts.indexOf(Math.max(...counts)) : unknownHeadingsAt(top);
  const rows = all.slice(at + 1);
  const length = all.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headings = Array.from({ length }, (_, column) => all[at]?.cells[column] ?? '');
  const fields = fieldsOf(headings, rows.slice(0, SAMPLE_ROWS), headed);
  // Headings that were only guessed are listed with the titles, in case they were a gift.
  return { ...origin, titles: all.slice(0, headed ? at : at + 1), headings, headed, fields, rows };
}

/** @param {Table} table @returns {boolean} */
const holdsGifts = ({ fields }) =>
  fields.includes('contributorName') &&
  ['amountPesewas', 'foreignAmount', 'item'].some((field) => fields.includes(field));

/**
 * A table's columns as the user is shown them.
 * @param {Table} table @returns {{ heading: string, sample: string, field: ?string }[]}
 */
const columnsOf = ({ headings, fields, rows }) =>
  headings.map((heading, at) => ({
    heading,
    sample: rows.find(({ cells }) => cells[at])?.cells[at] ?? '',
    field: fields[at],
  }));

module.exports = { TOP_ROWS, columnsOf, headingCount, holdsGifts, tableOf, toRow };

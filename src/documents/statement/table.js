// The statement's tables. One with no rows is left out.

import { markup } from '../../../functions/domain/html';
import { formatFigures } from '../../../functions/domain/money';
import { cleanText } from '../../../functions/domain/text';
import { fitBand, rowsByPage } from './fit';
import { formatCount } from './wording';

/**
 * @typedef {(row: object) => ?string} CellText
 * @typedef {{ head: string, width: number, text: CellText, note?: CellText, kind?: string,
 *   wraps?: boolean, total?: (rows: object[]) => string }} StatementColumn `width` is a share of
 *   100, and `kind` is its cells' class
 * @typedef {{ title: string, columns: StatementColumn[], rows: object[], result?: string }}
 *   StatementTable `result` labels its total on the first page
 */

/**
 * A column of text, with an optional smaller `note` below it.
 * @type {(head: string, width: number, text: CellText, note?: CellText) => StatementColumn}
 */
export const words = (head, width, text, note) => ({ head, width, text, note });

/**
 * A column of dates or receipt numbers, which never wrap.
 * @type {(head: string, width: number, text: CellText) => StatementColumn}
 */
export const oneLine = (head, width, text) => ({ head, width, text, kind: 'line' });

/** A column of figures that has no total. @type {typeof oneLine} */
export const figures = (head, width, text) => ({ head, width, text, kind: 'figure' });

/**
 * A column of sums in words and figures, such as `GHS 50.00 + GBP 20.00`, which may wrap.
 * @type {typeof words}
 */
export const sums = (...column) => ({ ...words(...column), kind: 'figure wraps', wraps: true });

const isVoid = (row) => row.status === 'void';

const summed = (format) => (head, width, amount, note) => ({
  ...figures(head, width, (row) => format(amount(row))),
  note,
  total: (rows) => format(rows.reduce((sum, row) => sum + (isVoid(row) ? 0 : amount(row)), 0)),
});

/**
 * A column of pesewas, with a total. A void row's figure is struck out and not added.
 * @type {(head: string, width: number, amount: (row: object) => number, note?: CellText) =>
 *   StatementColumn}
 */
export const money = summed(formatFigures);
/** The same for counts. @type {typeof money} */
export const count = summed(formatCount);

const classOf = ({ kind }) => kind && markup` class="${kind}"`;

const headCell = (column) =>
  markup`<th${classOf(column)} style="width:${column.width}%">${column.head}</th>`;

function cell(column, row) {
  const note = cleanText(column.note?.(row));
  const below = note && markup`<small>${note}</small>`;
  return markup`<td${classOf(column)}>${cleanText(column.text(row))}${below}</td>`;
}

const bodyRow = (columns, row) =>
  markup`<tr${isVoid(row) && markup` class="void"`}>${columns.map((column) => cell(column, row))}</tr>\n`;

function sumRow(kind, label, columns, rows) {
  const first = columns.findIndex((column) => column.total);
  if (first < 0 || !rows.length) return null;
  const totals = columns
    .slice(first)
    .map(({ total }) => markup`<td class="figure">${total?.(rows)}</td>`);
  return markup`<tr class="${kind}"><td colspan="${first}">${label}</td>${totals}</tr>`;
}

const gridHtml = (title, columns, rows, lastRows) => markup`<h2>${title}</h2><table>
<thead><tr>${columns.map(headCell)}</tr></thead>
<tbody>${rows.map((row) => bodyRow(columns, row))}${lastRows}</tbody></table>`;

/**
 * A table on the first page: its first `shown` rows, and any others summed in one line.
 * @param {StatementTable} table @param {number} shown @returns {Markup}
 */
export function briefTableHtml({ title, columns, rows, result = 'Total' }, shown) {
  const others = rows.slice(shown);
  const lastRows = [
    sumRow('others', `${formatCount(others.length)} more, overleaf`, columns, others),
    sumRow('total', result, columns, rows),
  ];
  return markup`<section>${gridHtml(title, columns, rows.slice(0, shown), lastRows)}</section>`;
}

/**
 * Every row, as one table to a page. iOS does not repeat a long table's headings, and Chromium's
 * time to print one grows faster than its length.
 * @param {StatementTable} table @returns {Markup[][]}
 */
export const fullTableHtml = (table) =>
  fitBand([table]).map(({ title, columns, rows }) =>
    rowsByPage({ columns, rows }).map((page, at, { length }) => {
      const total = at === length - 1 && sumRow('total', 'Total', columns, rows);
      const grid = gridHtml(at ? `${title} (continued)` : title, columns, page, total);
      return markup`<section class="whole">${grid}</section>`;
    }),
  );

// An event's ledger as a CSV file that a spreadsheet opens without changing what it says.

import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { looksLikeValue } from '../../functions/domain/cells';
import { formatFigures } from '../../functions/domain/money';
import { cleanText } from '../../functions/domain/text';
import { formatTime, toDay } from '../../functions/domain/time';
import { ENTRY_COLUMNS } from './columns';
import { exportRows } from './exportRows';

/**
 * Quotes do not stop a spreadsheet reading `000123` as 123 or `1/2` as a date. An apostrophe does,
 * and Papa Parse puts the same one before a formula.
 */
function typed(text) {
  const clean = cleanText(text);
  return looksLikeValue(clean) ? `'${clean}` : clean;
}

const CELLS = {
  text: (text, { isOwnWording }) => (isOwnWording ? text : typed(text)),
  money: (hundredths) => formatFigures(hundredths).replace(/,/g, ''),
  day: toDay,
  time: (ms) => formatTime(ms),
};

/**
 * One row for each entry, and no row of totals: `Amount (GHS)` adds up to the total raised.
 * @param {Event} event
 * @param {Entry[]} entries
 * @param {SheetColumn[]} [columns]
 * @returns {string} to be saved as UTF-8. Its byte order mark tells Excel so, which keeps ɛ and ɔ.
 */
export function entriesCsv(event, entries, columns = ENTRY_COLUMNS) {
  const fields = columns.map(({ header }) => header);
  const cellOf = (entry) => (column) => {
    const value = column.read(entry, event);
    return (value && CELLS[column.type](value, column)) || null;
  };
  const data = exportRows(entries).map((entry) => columns.map(cellOf(entry)));
  // Text is always quoted, since some spreadsheets split at a semicolon too.
  const quotes = columns.map(({ type }) => type === 'text');
  return BYTE_ORDER_MARK + unparse({ fields, data }, { quotes, escapeFormulae: true });
}

// An event's ledger as a CSV file that a spreadsheet opens without changing what it says.

import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { formatFigures } from '../../functions/domain/money';
import { cleanText } from '../../functions/domain/text';
import { formatTime, toDay } from '../../functions/domain/time';
import { ENTRY_COLUMNS } from './columns';
import { exportRows } from './exportRows';

// The only letters that a spreadsheet accepts in a date, a time, a sum of money or a power of ten.
const MONTHS =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?';
const WEEKDAYS = '(mon|fri|sun)(day)?|tue(sday)?|wed(nesday)?|thu(rsday)?|sat(urday)?';
const VALUE_WORD = new RegExp(`^(${MONTHS}|${WEEKDAYS}|[ap]m?|ghs?|[etz])$`, 'i');
const CONSTANT = /^(true|false|#n\/a|#[a-z/0]+[!?])$/i;

const looksLikeValue = (text) =>
  CONSTANT.test(text) ||
  (/\d/.test(text) && (text.match(/[a-z]+/gi) ?? []).every((word) => VALUE_WORD.test(word)));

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
 * @returns {string} to be saved as UTF-8. Its byte order mark tells Excel so, which keeps ɛ and ɔ.
 */
export function ledgerCsv(event, entries, columns = ENTRY_COLUMNS) {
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

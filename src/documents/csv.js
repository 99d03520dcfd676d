// An event's ledger as a CSV file that a spreadsheet opens without changing what it says.

import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { STATUS_NAMES, linkedNumber, numberOf } from '../../functions/domain/entry';
import { memberName } from '../../functions/domain/event';
import { GIFT_FIELDS, shownValue } from '../../functions/domain/giftFields';
import { formatFigures } from '../../functions/domain/money';
import { cleanText } from '../../functions/domain/text';
import { formatTime, toDay } from '../../functions/domain/time';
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

const figure = (hundredths) => (hundredths ? formatFigures(hundredths).replace(/,/g, '') : null);
const isCounted = (entry) => entry.status === 'recorded';

// Text is always quoted, since some spreadsheets split at a semicolon too.
const text = (header, read) => ({ header, read, quoted: true });
const value = (header, read) => ({ header, read, quoted: false });

// Amounts are cells that a spreadsheet can add up. Every other field of a gift is text.
const FIGURE_COLUMNS = {
  amountPesewas: (label) => [
    value(label, (entry) => figure(isCounted(entry) && entry.amountPesewas)),
    value('Not counted (GHS)', (entry) => figure(!isCounted(entry) && entry.amountPesewas)),
  ],
  foreignAmount: (label) => [value(label, (entry) => figure(entry.foreignAmount))],
};

function columnsOf(field) {
  const { name, label, shown } = field;
  const read = (entry) => (shown ? shownValue(field, entry) : typed(entry[name]));
  return FIGURE_COLUMNS[name]?.(label) ?? [text(label, read)];
}

const COLUMNS = [
  text('Receipt', numberOf),
  text('Status', (entry) => STATUS_NAMES[entry.status]),
  value('Date', (entry) => toDay(entry.givenAt)),
  value('Time', (entry) => formatTime(entry.givenAt)),
  ...GIFT_FIELDS.filter(({ label }) => label).flatMap(columnsOf),
  text('Collector', (entry, event) => typed(memberName(event, entry.collectorId))),
  text('Recorded by', (entry, event) => typed(memberName(event, entry.recordedById))),
  text('Replaces', (entry) => linkedNumber(entry.replacesId, entry.replacesNo)),
  text('Replaced by', (entry) => linkedNumber(entry.replacedById, entry.replacedByNo)),
  text('Void reason', (entry) => typed(entry.voidReason)),
  text('Voided by', (entry, event) => entry.voidedBy && typed(memberName(event, entry.voidedBy))),
];

/**
 * One row for each entry, and no row of totals: `Amount (GHS)` adds up to the total raised.
 * @returns {string} to be saved as UTF-8. Its byte order mark tells Excel so, which keeps ɛ and ɔ.
 */
export function ledgerCsv(event, entries) {
  const fields = COLUMNS.map(({ header }) => header);
  const data = exportRows(entries).map((entry) =>
    COLUMNS.map(({ read }) => read(entry, event) || null),
  );
  const quotes = COLUMNS.map(({ quoted }) => quoted);
  return BYTE_ORDER_MARK + unparse({ fields, data }, { quotes, escapeFormulae: true });
}

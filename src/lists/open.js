// Opens a file or pasted text as a source of rows, or refuses it.

const { ensure } = require('../../functions/domain/refusal');
const { ensureRows, ensureSize } = require('./bounds');
const { delimitedTable } = require('./delimited');
const { pastedDrafts } = require('./pasted');
const { columnsOf, holdsGifts, tableOf, toRow } = require('./table');
const { sheetsOf } = require('./workbook');

/**
 * @typedef {object} Source
 * @property {?{ heading: string, sample: string, field: ?string }[]} columns null unless a table
 * @property {Table[]} [tables] the first is the one that `columns` describes
 * @property {string[]} [otherSheets] the names of a workbook's sheets that are not read
 * @property {RowDraft[]} [drafts] the rows of text that is no table
 */

const OTHER_BOOK = /summary|expens|expenditure|budget|movements|\blev(y|ies)|pledge/i;
const GIFT_BOOK = /contribution|donation|gift|nsawa/i;
// What the decoder puts for bytes that are not UTF-8.
const UNDECODED = '\ufffd';

const withPlainLineEnds = (text) => text.replace(/\r\n?|[\u2028\u2029]/g, '\n');

function tableSource(tables, otherSheets = []) {
  const count = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  ensure(count, 'list-empty');
  ensureRows(count);
  return { columns: columnsOf(tables[0]), tables, otherSheets };
}

function textSource(text) {
  const drafts = pastedDrafts(text);
  ensure(drafts.length, 'list-empty');
  return { columns: null, drafts };
}

/** Every sheet of gifts is read, so a workbook with one for each day comes in whole. */
async function workbookSource(bytes) {
  const tables = (await sheetsOf(bytes))
    .map(({ sheet, data }) => {
      const rows = data.map((cells, at) => toRow(cells, at + 1));
      return tableOf(rows.filter(Boolean), { sheet });
    })
    .filter(({ rows }) => rows.length);
  const lists = tables.filter(holdsGifts);
  const ofGifts = lists.filter(({ sheet }) => GIFT_BOOK.test(sheet) || !OTHER_BOOK.test(sheet));
  const used = ofGifts.length ? ofGifts : [...lists, ...tables].slice(0, 1);
  used.sort((a, b) => b.headed - a.headed);
  const others = tables.filter((table) => !used.includes(table)).map(({ sheet }) => sheet);
  return tableSource(used, others);
}

/**
 * @param {string} pasted a list as people write it, a spreadsheet's cells, or mobile-money alerts
 * @returns {Source}
 */
function openText(pasted) {
  ensureSize(pasted.length);
  const text = withPlainLineEnds(pasted);
  const table = delimitedTable(text, { onlyIfPlain: true });
  return table ? tableSource([table]) : textSource(text);
}

/**
 * @param {Uint8Array} bytes
 * @param {string} fileName ends in .csv, .tsv, .xlsx or .txt
 * @returns {Promise<Source>}
 */
async function openFile(bytes, fileName) {
  const kind = fileName.trim().split('.').pop().toLowerCase();
  ensureSize(bytes.length);
  ensure(kind !== 'xls', 'workbook-old');
  ensure(['csv', 'tsv', 'txt', 'xlsx'].includes(kind), 'list-kind-unknown');
  ensure(bytes.length, 'list-empty');
  if (kind === 'xlsx') return workbookSource(bytes);

  const text = withPlainLineEnds(new TextDecoder().decode(bytes));
  const spoilt = text.indexOf(UNDECODED);
  ensure(spoilt < 0, 'list-not-unicode', { line: text.slice(0, spoilt + 1).split('\n').length });
  if (kind === 'txt') return openText(text);
  const table = delimitedTable(text);
  return table.fields.length > 1 ? tableSource([table]) : textSource(text);
}

module.exports = { openFile, openText };

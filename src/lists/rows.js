// A source's rows, each as a gift, a fault or something that is no gift.

const { LIMITS } = require('../../functions/domain/limits');
const { toPesewas } = require('../../functions/domain/money');
const { Refusal } = require('../../functions/domain/refusal');
const { settleAmounts } = require('./amounts');
const { settleDays } = require('./days');
const { COLUMN_FIELDS } = require('./headings');
const { settleSections } = require('./sections');
const { tableDrafts } = require('./tableRows');
const { totalsOf, unlabelledTotals } = require('./totals');
const { readTyped } = require('./typed');
const { plain } = require('./words');

/**
 * @typedef {object} Row has exactly one of `gift`, `fault` and `skipped`
 * @property {number} line as the user sees it. Sheets, and alerts run together, can share one.
 * @property {string} [sheet] in a workbook that has several
 * @property {string} text as it was written, without any balance
 * @property {Typed} typed has every field
 * @property {ListGift} [gift]
 * @property {Fault} [fault]
 * @property {string} [skipped] worded as `lists.skipped.<code>`
 * @property {?number} [stated] a total's pesewas
 *
 * @typedef {{ line: number, text: string, typed?: object, fault?: ?object, skipped?: ?string,
 *   ticked?: boolean }} RowDraft a row whose values are not yet read. `skipped` outweighs `fault`.
 */

const BLANK = Object.fromEntries(COLUMN_FIELDS.map((field) => [field, '']));

function statedIn({ typed }) {
  try {
    return toPesewas(typed.amountPesewas, { most: LIMITS.bulkPesewas });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function rowOf({ line, text, typed, skipped, fault }, today) {
  if (skipped === 'balance') {
    return { line, text: text.replace(/\d[\d,.]*/g, '…'), typed: { ...BLANK }, skipped };
  }
  if (skipped === 'total') return { line, text, typed, skipped, stated: statedIn({ typed }) };
  if (skipped) return { line, text, typed, skipped };
  if (!fault) return { line, text, typed, ...readTyped(typed, { today }) };
  const { code, params = {}, field = null } = fault;
  return { line, text, typed, fault: { code, params, field } };
}

/** One list or sheet, whose rows settle each other's spelling. */
function readList(written, origin, today) {
  const drafts = written.map((draft) => ({ ...draft, typed: { ...BLANK, ...draft.typed } }));
  settleAmounts(drafts, origin);
  settleDays(drafts, origin, today);
  settleSections(drafts, origin);
  const rows = drafts.map((draft) => rowOf(draft, today));
  const sums = unlabelledTotals(rows, statedIn);
  return rows.map((row) => (sums.has(row) ? rowOf({ ...row, skipped: 'total' }) : row));
}

/** A later sheet may be a copy of an earlier one, or with no headings may be no gifts at all. */
function joinSheets(lists, tables) {
  const firstSheets = new Map();
  return tables.flatMap(({ sheet, headed }, at) =>
    lists[at].map(({ gift, ...row }) => {
      if (!gift) return { ...row, sheet };
      const key = [plain(gift.contributorName), gift.amountPesewas, gift.givenOn].join();
      const first = firstSheets.get(key) ?? sheet;
      firstSheets.set(key, first);
      if (first === sheet && headed === tables[0].headed) return { ...row, sheet, gift };
      const code = first === sheet ? 'row-sheet-unheaded' : 'row-on-two-sheets';
      return { ...row, sheet, fault: { code, params: { sheet: first }, field: null } };
    }),
  );
}

function readTables({ tables, otherSheets }, fields, today) {
  const layoutOf = ({ headings }) => headings.map(plain).join();
  const lists = tables.map((table) => {
    const isReassigned = fields && layoutOf(table) === layoutOf(tables[0]);
    return readList(tableDrafts(table, isReassigned ? fields : table.fields), table, today);
  });
  if (tables.length + otherSheets.length === 1) return lists[0];
  const unread = otherSheets.map((sheet) => ({
    line: 1,
    sheet,
    text: sheet,
    typed: { ...BLANK },
    skipped: 'other-sheet',
  }));
  return [...joinSheets(lists, tables), ...unread];
}

/**
 * @param {Source} source is not changed, so it can be read again
 * @param {{ fields?: (?string)[], today: string }} options `fields` reassigns `source.columns`
 * @returns {{ rows: Row[], totals: { line: number, stated: number, sum: number }[] }}
 */
function readRows(source, { fields, today }) {
  const rows = source.tables
    ? readTables(source, fields, today)
    : readList(source.drafts, {}, today);
  return { rows, totals: totalsOf(rows) };
}

module.exports = { readRows };

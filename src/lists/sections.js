// What a list's headings and ticks say about the rows around them.

const { methodOf, plain, saysSpending, saysUnpaid } = require('./words');

const RECEIVED =
  /\b(?:contribut\w+|donations?|donors|gifts|nsawa|paid|received|redeemed|income)\b/i;
// Anything longer is a remark.
const HEADING_WORDS = 6;

/** The fault of the rows under a heading, given that of the rows above it. */
function faultUnder(heading, above) {
  const words = plain(heading);
  if (words.split(' ').length > HEADING_WORDS || /\b(?:please|pls|kindly)\b/.test(words)) {
    return above;
  }
  if (RECEIVED.test(words) && /\b(?:and|for|towards?)\b|[&/]/i.test(heading)) return null;
  if (saysSpending(words)) return { code: 'row-under-expenses', params: { heading } };
  if (saysUnpaid(words)) return { code: 'row-not-paid' };
  return RECEIVED.test(words) ? null : above;
}

/**
 * Rows under "Expenses" or "Pledges" are asked about, and those under "MoMo" came that way. Where
 * several rows are marked as paid, those with no mark are asked about too.
 * @param {RowDraft[]} drafts are changed
 * @param {{ sheet?: string }} origin a sheet's name is its first heading
 */
function settleSections(drafts, { sheet = '' }) {
  const usesTicks = drafts.filter(({ ticked, skipped }) => ticked && !skipped).length > 1;
  let fault = faultUnder(sheet, null);
  let method = null;
  for (const draft of drafts) {
    if (draft.skipped === 'heading') {
      fault = faultUnder(draft.text, fault);
      method = methodOf(draft.text);
    }
    if (draft.skipped) continue;
    draft.typed.method ||= method ?? '';
    if (!draft.ticked || fault?.code === 'row-under-expenses') draft.fault ??= fault;
    if (!draft.ticked && usesTicks) draft.fault ??= { code: 'row-not-ticked' };
  }
}

module.exports = { settleSections };

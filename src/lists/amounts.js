// Figures as spreadsheets write them, and what a whole column says about its points and commas.

const { FOREIGN_SIGN } = require('../../functions/domain/currencies');
const { CEDI } = require('../../functions/domain/money');

const SIGN = `(?:${CEDI}|${FOREIGN_SIGN})`;
const AMOUNT = new RegExp(
  `^[-(]?(?:${SIGN}[.:]? ?)?-?\\d[\\d., ]{0,20}(?:e[+-]?\\d+)?(?:${SIGN}|/[=-])?\\)?$`,
  'i',
);
const FIGURES = /\d(?:[\d., ]*\d)?/;
const POWER_OF_TEN = /^(\d)(?:[.,](\d+))?e\+?(\d{1,2})$/i;
const DECIMAL_COMMA = /^(?:\d+|\d{1,3}(?:[. ]\d{3})+),\d{1,2}$/;
const THOUSANDS_POINTS = /^[1-9]\d{0,2}(?:\.\d{3})+$/;
const THOUSANDS_COMMA = /^\d{1,3},\d{3}$/;

const figuresIn = (text) => FIGURES.exec(text)?.[0] ?? '';

/**
 * Whether a cell has the look of money, however well it is written.
 * @param {string} cell @returns {boolean}
 */
const isAmount = (cell) => AMOUNT.test(cell);

/**
 * Whether it is like `1.500`, which is one and a half to some and 1,500 to others.
 * @param {string} text @returns {boolean}
 */
const hasThousandsPoints = (text) => THOUSANDS_POINTS.test(figuresIn(text));

/**
 * `245550141` for `2.45550141E+08`, null for the rounded `2.46E+08`, and other text as it is.
 * @param {string} text @returns {?string}
 */
function inFullDigits(text) {
  const [, first, rest = '', power] = POWER_OF_TEN.exec(text) ?? [];
  if (!first) return text;
  return rest.length === Number(power) ? first + rest : null;
}

function settleCommas(drafts, field, semicolons) {
  const all = drafts.map(({ typed }) => figuresIn(typed[field]));
  const commas = all.filter((figures) => DECIMAL_COMMA.test(figures));
  const points = all.filter((figures) => /\.\d{1,2}$|,\d{3}$/.test(figures));
  // One "1,50" by itself may be 1,500 with a figure missing.
  const sure = semicolons || commas.length > 1 || commas.some((each) => each.indexOf(',') > 3);
  if (!sure || commas.length <= points.length) return;
  drafts.forEach((draft, at) => {
    const figures = all[at];
    if (THOUSANDS_COMMA.test(figures)) draft.fault ??= { code: 'amount-separators', field };
    if (!DECIMAL_COMMA.test(figures) && !THOUSANDS_POINTS.test(figures)) return;
    const withPoint = figures.replace(/[. ]/g, '').replace(',', '.');
    draft.typed[field] = draft.typed[field].replace(figures, withPoint);
  });
}

/** Excel's scientific format rounds every number to two places. Other powers of ten are exact. */
function settlePowers(drafts, field) {
  const powers = drafts.filter(({ typed }) => POWER_OF_TEN.test(typed[field]));
  if (powers.every(({ typed }) => /[.,]\d\de/i.test(typed[field]))) return;
  for (const { typed } of powers) typed[field] = String(Number(typed[field].replace(',', '.')));
}

/**
 * Rewrites one list's amounts as a form takes them, where the rest of the column shows how.
 * @param {RowDraft[]} drafts are changed
 * @param {{ delimiter?: string }} origin
 */
function settleAmounts(drafts, { delimiter }) {
  for (const field of ['amountPesewas', 'foreignAmount']) {
    const filled = drafts.filter(({ typed }) => typed[field]);
    settlePowers(filled, field);
    settleCommas(filled, field, delimiter === ';');
  }
}

module.exports = { POWER_OF_TEN, SIGN, hasThousandsPoints, inFullDigits, isAmount, settleAmounts };

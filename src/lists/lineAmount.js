// Which of the numbers in a written line is the amount.

const { CURRENCIES } = require('../../functions/domain/currencies');
const { CEDI } = require('../../functions/domain/money');
const { SIGN } = require('./amounts');

const SIGN_BEFORE = `(?:(?<!\\p{L})(?:${CEDI}|(?:us|ca?|au?)\\$|cfa|${CURRENCIES.join('|')})|[₵¢$£€₦¥])`;
// "2k" and "2 million" are taken whole, so that they are refused and not read as 2.
const NUMBER = new RegExp(
  `(?:(${SIGN_BEFORE}[.:]? ?-?)|(?<![\\p{L}\\d'’#]|\\d[,.]))` +
    `((?:(?<= )\\.)?\\d+(?:[,.]\\d+| 000)*(?: ?(?:k|m|mil|million|thousand|hundred)(?![\\p{L}.]))?)` +
    `( ?(?:${SIGN}(?:,? (?:and )?\\d\\d? ?(?:g?p|pesewas?))?|pesewas?)|g?p|/[=-])?(?![\\p{L}\\d]|[,.]\\d)`,
  'giu',
);
const NUMBERED_THING =
  /\b(?:(?:class|batch|set|group|year) of|class|batch|set|year|group|zone|ward|no|number|form|unit|community|branch|room|house|block|table|day|week|page|part)\.? $/i;
const PARTED_BEFORE = /(?:[-–—−:=,;|(>→]|\.\.) *$/;
const PARTED_AFTER = /^ *(?:[-–—−:=,;|()>→.]|$)/;

/** The years in "MOBA 1998" and the 37 in "37 Military Hospital" are no round sums. */
function isInName({ text, signed, before, after }) {
  if (signed || !/^\d+$/.test(text)) return false;
  if (NUMBERED_THING.test(before)) return true;
  if (PARTED_BEFORE.test(before)) return false;
  if (/^(?:19[4-9]|20[0-4])\d$/.test(text)) return text % 50 !== 0;
  return !before && text < 100 && text % 5 !== 0 && /^ \p{L}/u.test(after);
}

/**
 * @param {string} line with no numbering, phone or date in it
 * @returns {?{ text: string, signed: boolean, before: string, after: string, negative: boolean,
 *   runsOn: boolean, several: boolean }} null if it has no amount. `runsOn` is a bare number that
 *   words follow directly, and `several` says that another number could be the amount.
 */
function findAmount(line) {
  const numbers = [...line.matchAll(NUMBER)].map(({ 0: text, 1: sign, 3: unit, index }) => ({
    text,
    signed: Boolean(sign || unit),
    before: line.slice(0, index),
    after: line.slice(index + text.length),
  }));
  const amount = numbers.find((number) => !isInName(number));
  if (!amount) return null;
  const { text, signed, before, after } = amount;
  const isParted = before.trim() ? PARTED_BEFORE.test(before) : PARTED_AFTER.test(after);
  const followsNumber = !signed && !isParted && /\d *$/.test(before);
  // In "Kofi,200,300" the commas may part cells.
  const mayBeCells = before.endsWith(',') && text.includes(',');
  const hasRival = numbers.some((number) => number !== amount && !isInName(number));
  return {
    ...amount,
    negative: /(?:^|[:=(]|[-–—:=.] )[-−]$|−$/.test(before),
    runsOn: !signed && !PARTED_AFTER.test(after),
    several: hasRival || followsNumber || mayBeCells,
  };
}

module.exports = { findAmount };

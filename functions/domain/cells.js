// Text that a spreadsheet would change, which a CSV therefore guards with an apostrophe.

// The only letters that a spreadsheet accepts in a date, a time, a sum of money or a power of ten.
const MONTHS =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?';
const WEEKDAYS = '(mon|fri|sun)(day)?|tue(sday)?|wed(nesday)?|thu(rsday)?|sat(urday)?';
const VALUE_WORD = new RegExp(`^(${MONTHS}|${WEEKDAYS}|[ap]m?|ghs?|[etz])$`, 'i');
const CONSTANT = /^(true|false|#n\/a|#[a-z/0]+[!?])$/i;

/**
 * Whether a spreadsheet may take text for a number, a date, a truth value or an error.
 * @param {string} text
 * @returns {boolean}
 */
const looksLikeValue = (text) =>
  CONSTANT.test(text) ||
  (/\d/.test(text) && (text.match(/[a-z]+/gi) ?? []).every((word) => VALUE_WORD.test(word)));

module.exports = { MONTHS, looksLikeValue };

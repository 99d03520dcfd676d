// The foreign notes that can be recorded, and their signs as people type them.

const { LIMITS } = require('./limits');
const { checkAmount, toHundredths } = require('./money');
const { ensure } = require('./refusal');
const { cleanText } = require('./text');

const DOLLAR = '\\$|dollars?';
const CROWN = 'kron(?:er|or|a|e)|kr';

/** `[name, what else it is typed as, whether one unit is worth far less than a cedi]` */
const NOTES = {
  USD: ['US dollars', `(?:us ?)?(?:${DOLLAR})`],
  GBP: ['Pounds', '£|pounds?(?: sterling)?'],
  EUR: ['Euros', '€|euros?'],
  CAD: ['Canadian dollars', `(?:canadian |ca?)?(?:${DOLLAR})`],
  XOF: ['CFA francs', 'f?cfa(?: francs?)?', true],
  NGN: ['Naira', '₦|naira', true],
  AUD: ['Australian dollars', `(?:australian |au?)?(?:${DOLLAR})`],
  CHF: ['Swiss francs', 'swiss francs?'],
  ZAR: ['Rand', 'rands?'],
  CNY: ['Yuan', '¥|yuan|rmb'],
  AED: ['Dirhams', 'dirhams?'],
  NOK: ['Norwegian kroner', CROWN],
  SEK: ['Swedish kronor', CROWN],
  DKK: ['Danish kroner', CROWN],
  JPY: ['Yen', '¥|yen', true],
};

/** The three commonest come first. */
const CURRENCIES = Object.keys(NOTES);
const CURRENCY_NAMES = Object.fromEntries(CURRENCIES.map((code) => [code, NOTES[code][0]]));

/** The source of a pattern for any of their signs, names and codes. */
const FOREIGN_SIGN = `(?:${CURRENCIES.map((code) => `${NOTES[code][1]}|${code}`).join('|')})`;

const SIGNS = CURRENCIES.map((code) => {
  const sign = `(?:${NOTES[code][1]}|${code})`;
  return [code, new RegExp(`^(?:${sign} ?){1,2}(?=\\d)|(?<=\\d) ?${sign}$`, 'gi')];
});

/**
 * Typed text without one currency's sign or name. Another's is left, to be refused.
 * @param {string} text
 * @param {?string} currency a code such as `GBP`
 * @returns {string}
 */
function withoutSign(text, currency) {
  const [, sign] = SIGNS.find(([code]) => code === currency) ?? [];
  return sign ? cleanText(text).normalize('NFKC').replace(sign, '') : text;
}

const currenciesIn = (text) =>
  CURRENCIES.filter((code) => withoutSign(text, code) !== cleanText(text).normalize('NFKC'));

/**
 * The currency that text such as `£100` names, or null. A bare `$` is the US dollar.
 * @param {string} text
 * @returns {?string} one of CURRENCIES
 */
function currencyIn(text) {
  const all = currenciesIn(text);
  // Of `$20 CAD`, only one currency accounts for both signs.
  const left = all.map((code) => withoutSign(text, code).length);
  const named = all.filter((_, at) => left[at] === Math.min(...left));
  return named.length === 1 || named[0] === 'USD' ? named[0] : null;
}

/**
 * Hundredths, from typed figures or a stored number.
 * @param {string | number} value figures with no sign, or hundredths
 * @returns {number}
 */
function readForeignAmount(value) {
  if (typeof value === 'number') return checkAmount(value);
  ensure(!currenciesIn(value).length, 'currency-differs');
  return toHundredths(value);
}

/**
 * Whether an amount of notes is so large that it may be a typing mistake.
 * @param {?number} hundredths
 * @param {?string} currency
 * @returns {boolean}
 */
const isLargeForeign = (hundredths, currency) =>
  hundredths >= LIMITS.confirmForeign * (NOTES[currency]?.[2] ? 500 : 1);

module.exports = {
  CURRENCIES,
  CURRENCY_NAMES,
  FOREIGN_SIGN,
  currencyIn,
  isLargeForeign,
  readForeignAmount,
  withoutSign,
};

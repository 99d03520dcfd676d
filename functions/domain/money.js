// Cedis as people type, read and say them. Money is held as whole pesewas.

const { toCardinal } = require('n2words/en-GH');
const { LIMITS } = require('./limits');
const { ensure } = require('./refusal');
const { cleanText } = require('./text');

const CEDI = '(?:(?:gh(?:ana)?\\.? ?)?(?:cedis?|[₵¢])|gh[sc]?)';
const CEDI_BEFORE = new RegExp(`^${CEDI}(?:\\. |:)? ?`);
const CEDI_AFTER = new RegExp(` ?${CEDI}\\.?$`);
const FLOURISH = / ?(?:only|\/[=-])$/;
const WITH_PESEWAS = new RegExp(`^(?:(.+?) ?${CEDI},? (?:and )?)?(\\d{1,2}) ?(?:g?p|pesewas?)$`);
const OTHER_CURRENCY = /[$£€₦¥]|\b(?:usd|gbp|eur|cfa|dollars?|pounds?|euros?|naira)/;
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}([, ])\d{3}(?:\1\d{3})*)$/;

/** `1,250.50` for 125050. @param {number} hundredths @returns {string} */
function formatFigures(hundredths) {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${hundredths < 0 ? '-' : ''}${whole}.${digits.slice(-2)}`;
}

/**
 * `GHS 1,250.50` for 125050.
 * @param {number} hundredths
 * @param {string} [currency]
 * @returns {string}
 */
const formatMoney = (hundredths, currency = 'GHS') => `${currency} ${formatFigures(hundredths)}`;

/**
 * Refuses an amount unless it is a whole number from 1 to `most`.
 * @param {number} hundredths
 * @param {number} [most] hundredths
 * @returns {number} the same amount
 */
function checkAmount(hundredths, most = LIMITS.pesewas) {
  ensure(!(hundredths > most), 'amount-too-large', { most: formatFigures(most) });
  ensure(Number.isInteger(hundredths), 'amount-not-a-number');
  ensure(hundredths > 0, 'amount-too-small');
  return hundredths;
}

/**
 * Reads plain figures, with no currency, as hundredths.
 * @param {?string} text
 * @param {number} [most] hundredths
 * @returns {number}
 */
function toHundredths(text, most) {
  const figures = cleanText(text).normalize('NFKC');
  ensure(figures, 'amount-empty');
  ensure(!/^[-−–]/.test(figures), 'amount-too-small');
  ensure(/^[\d., ]+$/.test(figures) && /\d/.test(figures), 'amount-not-a-number');
  const [whole, decimals = '', ...more] = figures.split('.');
  ensure(!more.length && WHOLE_PART.test(whole) && /^\d*$/.test(decimals), 'amount-separators');
  ensure(decimals.length <= 2, 'amount-too-precise');
  return checkAmount(Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0')), most);
}

/**
 * Reads a typed cedi amount, such as `GH₵ 1,250.50` or `50 cedis`, as pesewas.
 * @param {?string} text
 * @param {{ most?: number }} [limits] in pesewas
 * @returns {number}
 */
function toPesewas(text, { most } = {}) {
  const typed = cleanText(text).normalize('NFKC').toLowerCase().replace(FLOURISH, '');
  ensure(!OTHER_CURRENCY.test(typed), 'amount-other-currency');
  // "GHS.50" is fifty cedis to some and fifty pesewas to others.
  ensure(!/[a-z₵¢]\.\d/.test(typed), 'amount-separators');
  const figures = typed
    .replace(WITH_PESEWAS, (_, cedis = '', pesewas) => `${cedis}.${pesewas.padStart(2, '0')}`)
    .replace(/(\.\d\d) ?g?p$/, '$1')
    .replace(CEDI_BEFORE, '')
    .replace(CEDI_AFTER, '');
  return toHundredths(figures, most);
}

/** `One Hundred and Five` for 105. @param {number} count @returns {string} */
const numberInWords = (count) =>
  toCardinal(count).replace(/\b(?!and\b)[a-z]/g, (letter) => letter.toUpperCase());

const countInWords = (count, unit) => `${numberInWords(count)} ${unit}${count === 1 ? '' : 's'}`;

/** `Fifty Ghana Cedis Only` for 5000, as on a cheque. @param {number} pesewas @returns {string} */
function pesewasInWords(pesewas) {
  ensure(Number.isSafeInteger(pesewas) && pesewas >= 0, 'amount-not-a-number');
  const cedis = Math.floor(pesewas / 100);
  const rest = pesewas % 100;
  const parts = [];
  if (cedis || !rest) parts.push(countInWords(cedis, 'Ghana Cedi'));
  if (rest) parts.push(countInWords(rest, 'Pesewa'));
  return `${parts.join(' and ')} Only`;
}

module.exports = {
  CEDI,
  checkAmount,
  formatFigures,
  formatMoney,
  numberInWords,
  pesewasInWords,
  toHundredths,
  toPesewas,
};

// Phone numbers as people type or paste them. They are held in E.164.

const { parsePhoneNumberFromString, validatePhoneNumberLength } = require('libphonenumber-js');
const { Refusal, ensure } = require('./refusal');
const { cleanText } = require('./text');

const GHANA = { defaultCountry: 'GH', extract: false };
const GHANA_DIGITS = 9;

function faultOf(typed, number) {
  if (typed.replace(/\D/g, '').length >= 2 * GHANA_DIGITS) return 'phone-several';
  if (/[a-z]/i.test(typed)) return 'phone-letters';
  if (number?.countryCallingCode === '233') {
    const { length } = number.nationalNumber.replace(/^(233)?0?/, '');
    if (length === GHANA_DIGITS) return 'phone-invalid';
    return length < GHANA_DIGITS ? 'phone-too-short' : 'phone-too-long';
  }
  const faults = { TOO_SHORT: 'phone-too-short', TOO_LONG: 'phone-too-long' };
  return faults[validatePhoneNumberLength(typed, GHANA)] ?? 'phone-invalid';
}

/**
 * `+233241234567` for `024 123 4567`. A number with no country code is Ghanaian.
 * @param {?string} text refused unless it is one valid number
 * @returns {string}
 */
function toE164(text) {
  const typed = cleanText(text)
    .normalize('NFKC')
    .replace(/^tel[:.]? ?/i, '')
    .replace(/^\(\+/, '+(');
  ensure(typed, 'phone-empty');
  const number = parsePhoneNumberFromString(typed, GHANA);
  const wholeNumber =
    number?.countryCallingCode !== '233' || number.nationalNumber.length === GHANA_DIGITS;
  if (number?.isValid() && wholeNumber && !number.ext) return number.number;
  throw new Refusal(faultOf(typed, number));
}

/** Whether an E.164 number can sign in and be texted. @param {?string} e164 @returns {boolean} */
const isGhanaMobile = (e164) => /^\+233[25]\d{8}$/.test(e164 ?? '');

/**
 * Like toE164, for a number that must be a Ghanaian mobile.
 * @param {?string} text
 * @returns {string}
 */
function toGhanaMobile(text) {
  const e164 = toE164(text);
  ensure(isGhanaMobile(e164), 'phone-not-ghana-mobile');
  return e164;
}

/**
 * `024 123 4567` for a Ghanaian number, `+44 7400 123456` for any other.
 * @param {string} e164
 * @returns {string}
 */
function formatPhone(e164) {
  // Exports format thousands of numbers, nearly all Ghanaian, so those skip the parser.
  const local = /^\+233(\d\d)(\d{3})(\d{4})$/.exec(e164);
  if (local) return `0${local.slice(1).join(' ')}`;
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

module.exports = { formatPhone, isGhanaMobile, toE164, toGhanaMobile };

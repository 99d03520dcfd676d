// Receipt numbers and verification codes, read back as people type them.

const { cleanText } = require('./text');

/**
 * @param {string} prefix
 * @param {number | string} year
 * @param {number} seq
 * @returns {string} such as `ABC-2027-00001`
 */
const receiptNumber = (prefix, year, seq) => `${prefix}-${year}-${String(seq).padStart(5, '0')}`;

/** Capitals and digits only. @param {?string} text @returns {string} */
const squeeze = (text) =>
  cleanText(text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

const asDigits = (text) => text.replace(/O/g, '0').replace(/[IL]/g, '1');

/**
 * Forgives case, spaces, dashes, dropped zeros, O for 0 and I for 1. Null if it is no number.
 * @param {?string} text
 * @returns {?string}
 */
function readReceiptNumber(text) {
  if (/^\s*P[- ]/i.test(text) && readProvisionalNumber(text)) return null;
  const typed = squeeze(text);
  const prefix = typed.slice(0, 3).replace(/0/g, 'O').replace(/1/g, 'I');
  const [, year, seq] = /^(2\d{3})(\d{1,9})$/.exec(asDigits(typed.slice(3))) ?? [];
  return year && /^[A-Z]{3}$/.test(prefix) ? receiptNumber(prefix, year, Number(seq)) : null;
}

/**
 * `P-1A2B3C4D`, or null if it is no provisional number.
 * @param {?string} text
 * @returns {?string}
 */
function readProvisionalNumber(text) {
  const [, digits] = /^P([0-9A-F]{8})$/.exec(squeeze(text)) ?? [];
  return digits ? `P-${digits}` : null;
}

/** @param {?string} text @returns {string} in capitals, with 0 for O, and 1 for I or L */
const readVerifyCode = (text) => asDigits(squeeze(text));

module.exports = {
  readProvisionalNumber,
  readReceiptNumber,
  readVerifyCode,
  receiptNumber,
  squeeze,
};

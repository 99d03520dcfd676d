// Receipt numbers and verification codes, read back as people type them.

const { cleanText } = require('./text');

const receiptNumber = (prefix, year, seq) => `${prefix}-${year}-${String(seq).padStart(5, '0')}`;

/** Capitals and digits only. */
const squeeze = (text) =>
  cleanText(text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

const asDigits = (text) => text.replace(/O/g, '0').replace(/[IL]/g, '1');

/** Forgives case, spaces, dashes, dropped zeros, O for 0 and I for 1. Null if it is no number. */
function readReceiptNumber(text) {
  if (/^\s*P[- ]/i.test(text) && readProvisionalNumber(text)) return null;
  const typed = squeeze(text);
  const prefix = typed.slice(0, 3).replace(/0/g, 'O').replace(/1/g, 'I');
  const [, year, seq] = /^(2\d{3})(\d{1,9})$/.exec(asDigits(typed.slice(3))) ?? [];
  return year && /^[A-Z]{3}$/.test(prefix) ? receiptNumber(prefix, year, Number(seq)) : null;
}

/** `P-1A2B3C4D`, or null if it is no provisional number. */
function readProvisionalNumber(text) {
  const [, digits] = /^P([0-9A-F]{8})$/.exec(squeeze(text)) ?? [];
  return digits ? `P-${digits}` : null;
}

const readVerifyCode = (text) => asDigits(squeeze(text));

module.exports = {
  readProvisionalNumber,
  readReceiptNumber,
  readVerifyCode,
  receiptNumber,
  squeeze,
};

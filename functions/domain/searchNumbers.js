// Finds a typed receipt number or phone number, whole or in part.

const { readReceiptNumber, squeeze } = require('./receiptNumbers');

const FIGURES = /^[\d\s+().#/-]+$/;
// Fewer digits than this would match nearly every phone.
const PHONE_DIGITS = 3;

// Of what was typed, only letters and digits ever reach a pattern.

function figurePatterns(digits) {
  const receiptEnd = `-\\d*${digits} `;
  if (digits.length < PHONE_DIGITS) return [receiptEnd];
  const phoneStart = digits.replace(/^(?:(?:00)?2330?|0(?!0))/, '233').replace(/^00/, '');
  // A whole number may be in another country's own spelling, such as 07400 123456.
  const phonePart = digits.length > 9 ? digits.replace(/^0/, '') : digits;
  return [receiptEnd, `\\+(?:${phoneStart}|\\d*${phonePart})`];
}

/** `2027-00012` and `OPA-12`: a receipt number without its prefix, or without its year. */
function shortNumberPattern(typed) {
  const [, year, prefix, seq] =
    /^(?:(20\d\d)[\s/-]+|([A-Z]{3})[\s/-]*)0*(\d{1,9})$/.exec(typed.toUpperCase()) ?? [];
  return seq && `${prefix ?? ''}-${year ?? '\\d{4}'}-0*${seq} `;
}

function patternsOf(typed) {
  const plain = squeeze(typed);
  if (plain && FIGURES.test(typed)) return figurePatterns(plain);
  const whole = readReceiptNumber(typed);
  return [
    whole && `${whole} `,
    /^[A-Z]{3}\d/.test(plain) && `${plain.slice(0, 3)}-${plain.slice(3, 7)}-?${plain.slice(7)}`,
    /^P[0-9A-F]+$/.test(plain) && /^p[- ]|\d/i.test(typed) && ` P-${plain.slice(1)}`,
  ];
}

/**
 * A test for an entry's numbers, as `<receipt> +<phone> P-<id>`. Null if no number was typed.
 * @param {string} typed
 * @returns {?RegExp}
 */
function numberPatternOf(typed) {
  const patterns = [...patternsOf(typed), shortNumberPattern(typed)].filter(Boolean);
  return patterns.length ? new RegExp(patterns.join('|')) : null;
}

module.exports = { numberPatternOf };

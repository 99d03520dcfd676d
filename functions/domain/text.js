// Turns typed or pasted text into one clean line.

const { ensure } = require('./refusal');

// Soft hyphens, zero-width and direction marks. Joiners stay: emoji and some scripts need them.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const HALF_A_CHARACTER = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const GAPS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/**
 * One line with single spaces, and no control or invisible characters.
 * @param {?string} text null gives `''`, and any other type is refused
 * @returns {string}
 */
function cleanText(text) {
  ensure(typeof (text ?? '') === 'string', 'not-text');
  return (text ?? '')
    .replace(HALF_A_CHARACTER, '$1')
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .replace(GAPS, ' ')
    .trim();
}

module.exports = { cleanText };

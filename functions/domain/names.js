// Ghanaian names in their many spellings: one key to find them by, plain letters to print them in.

const { cleanText } = require('./text');

const eachOf = (groups) =>
  Object.fromEntries(
    Object.entries(groups).flatMap(([signs, plain]) => [...signs].map((sign) => [sign, plain])),
  );

// Letters of Akan, Ewe, Ga, Dagbani and Hausa, the Greek and Cyrillic look-alikes that people
// use for them, and the European letters that have no accent to drop.
// prettier-ignore
const LETTERS = eachOf({
  'ɛεєԑəǝ': 'e', 'ƐЄԐƏƎ': 'E', 'ɔͻↄᴐø': 'o', 'ƆϽↃØ': 'O', 'ɖɗđð': 'd', 'ƉƊĐÐ': 'D',
  'ƒ': 'f', 'Ƒ': 'F', 'ɣ': 'g', 'Ɣ': 'G', 'ŋ': 'ng', 'Ŋ': 'Ng', 'ʋ': 'v', 'Ʋ': 'V',
  'ʒ': 'z', 'Ʒ': 'Z', 'ɩɪı': 'i', 'Ɩ': 'I', 'ʊ': 'u', 'Ʊ': 'U', 'ɓ': 'b', 'Ɓ': 'B',
  'ƙ': 'k', 'Ƙ': 'K', 'ƴ': 'y', 'Ƴ': 'Y', 'ɲ': 'ny', 'Ɲ': 'Ny',
  'ß': 'ss', 'æ': 'ae', 'Æ': 'Ae', 'œ': 'oe', 'Œ': 'Oe', 'ł': 'l', 'Ł': 'L',
});

// Signs that GSM-7 lacks or charges double for.
// prettier-ignore
const SIGNS = eachOf({
  '‘’‚‛ʼʻ′`': "'", '“”„«»': '"', '‐‑‒–—―−~•·': '-', '[{': '(', ']}': ')', '\\|⁄': '/',
  '×': 'x', '£': 'GBP', '€': 'EUR', '₦': 'NGN',
});

const ACCENTS = /[\u0300-\u036f]/g;
const BEYOND_ASCII = /[^ -~]/g;
const BEYOND_PLAIN = /[^ -Z_a-z]/g;
const NOT_WORD = /[^\p{L}\p{N}]+/gu;

const withoutAccents = (text) =>
  cleanText(text)
    .replace(/´/g, "'")
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .replace(BEYOND_ASCII, (sign) => LETTERS[sign] ?? sign);

/** On keyboards with no ɔ people type `)`. One that closes a bracket is left alone. */
function readBrackets(text) {
  let open = 0;
  return text.replace(/[()]/g, (bracket, at) => {
    if (bracket === '(') {
      open += 1;
      return bracket;
    }
    const before = text.slice(0, at);
    const after = text.slice(at + 1);
    if (open && !/^[^(]*\)/.test(after)) {
      open -= 1;
      return bracket;
    }
    return /[a-z][3)]*$/.test(before) || /^[3)]*[a-z]/.test(after) ? 'o' : bracket;
  });
}

/** On keyboards with no ɛ people type `3`. In `3`, `3rd`, `3B` and `1993` it is a figure. */
const readThrees = (word) =>
  word !== '3rd' && /^(3+[a-z]3*)?[a-z][a-z3]*$/.test(word) ? word.replace(/3/g, 'e') : word;

/**
 * Lower-case words, equal for two spellings of one name.
 * @param {?string} text
 * @returns {string}
 */
function searchKey(text) {
  return readBrackets(withoutAccents(text).toLowerCase())
    .replace(/['‘’ʼ`]/g, '')
    .replace(/&/g, ' and ')
    .replace(NOT_WORD, ' ')
    .replace(/\S*3\S*/g, readThrees)
    .trim();
}

/**
 * Text that GSM-7 and any thermal printer carry as it is. Other scripts and emoji drop out.
 * @param {?string} text
 * @returns {string}
 */
function toPlainLetters(text) {
  return cleanText(
    withoutAccents(text)
      .replace(/(?:GH ?)?[₵¢]/gi, 'GHS')
      .replace(BEYOND_PLAIN, (sign) => SIGNS[sign] ?? ''),
  );
}

module.exports = { searchKey, toPlainLetters };

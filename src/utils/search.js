// Finds entries on the phone as the user types: by name, town, receipt number or phone.

import { provisionalNumber } from '../../functions/domain/entry';
import { GIFT_FIELDS } from '../../functions/domain/giftFields';
import { searchKey } from '../../functions/domain/names';
import { readReceiptNumber, squeeze } from '../../functions/domain/receiptNumbers';
import { cleanText } from '../../functions/domain/text';

const SEARCHED = GIFT_FIELDS.filter(({ searched }) => searched);

const FIGURES = /^[\d\s+().#-]+$/;
// Fewer digits than this would match nearly every phone.
const PHONE_DIGITS = 3;

/** Works something out once for each entry or list, and forgets it with that object. */
function remembered(work) {
  const results = new WeakMap();
  return (subject) => results.get(subject) ?? results.set(subject, work(subject)).get(subject);
}

/** What an entry is found by: its words, and its numbers as `<receipt> +<phone> P-<id>`. */
export const keysOf = remembered((entry) => ({
  words: SEARCHED.map(({ name }) => entry[name])
    .filter(Boolean)
    .map(searchKey)
    .join(' '),
  numbers: [entry.receiptNo, entry.contributorPhone, provisionalNumber(entry.id)].join(' '),
}));

/** A list as one text with a line per entry: one scan is far quicker than 10,000 small ones. */
const pageOf = (key) =>
  remembered((entries) => {
    const lines = entries.map((entry) => keysOf(entry)[key]);
    let end = -1;
    return { text: lines.join('\n'), ends: lines.map(({ length }) => (end += length + 1)) };
  });

const wordsOf = pageOf('words');
const numbersOf = pageOf('numbers');

function forEachLine({ text, ends }, source, onMatch) {
  const pattern = new RegExp(source, 'g');
  let line = 0;
  while (pattern.test(text)) {
    while (ends[line] < pattern.lastIndex) line += 1;
    onMatch(line);
    pattern.lastIndex = ends[line];
  }
}

// Of what was typed, only letters and digits ever reach a pattern.

/** Half-way through "3dem", a 3 may still be an ɛ. */
const wordPatterns = (typed) =>
  searchKey(typed)
    .split(' ')
    .filter(Boolean)
    .map((part) => (/[a-z]/.test(part) ? part.replace(/3/g, '[3e]') : part));

function figurePatterns(digits) {
  const receiptEnd = `-\\d*${digits} `;
  if (digits.length < PHONE_DIGITS) return [receiptEnd];
  const phoneStart = digits.replace(/^(?:(?:00)?2330?|0(?!0))/, '233').replace(/^00/, '');
  // A whole number may be in another country's own spelling, such as 07400 123456.
  const phonePart = digits.length > 9 ? digits.replace(/^0/, '') : digits;
  return [receiptEnd, `\\+(?:${phoneStart}|\\d*${phonePart})`];
}

function numberPatterns(typed) {
  const plain = squeeze(typed);
  if (plain && FIGURES.test(typed)) return figurePatterns(plain);
  const whole = readReceiptNumber(typed);
  return [
    whole && `${whole} `,
    /^[A-Z]{3}\d/.test(plain) && `${plain.slice(0, 3)}-${plain.slice(3, 7)}-?${plain.slice(7)}`,
    /^P[0-9A-F]+$/.test(plain) && /^p[- ]|\d/i.test(typed) && ` P-${plain.slice(1)}`,
  ].filter(Boolean);
}

/** The entries that have all of the typed words, or the typed number, in the order given. */
export function searchEntries(entries, query) {
  const typed = cleanText(query).normalize('NFKC');
  if (!typed) return entries;
  const words = wordPatterns(typed);
  const wordsFound = new Uint32Array(entries.length);
  const found = new Uint8Array(entries.length);
  for (const word of words) {
    forEachLine(wordsOf(entries), word, (line) => {
      wordsFound[line] += 1;
      if (wordsFound[line] === words.length) found[line] = 1;
    });
  }
  for (const number of numberPatterns(typed)) {
    forEachLine(numbersOf(entries), number, (line) => (found[line] = 1));
  }
  return entries.filter((_, at) => found[at]);
}

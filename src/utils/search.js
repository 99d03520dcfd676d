// Finds entries on the phone as the user types: by name, town, receipt number or phone.

import { provisionalNumber } from '../../functions/domain/entry';
import { searchKey } from '../../functions/domain/names';
import { readReceiptNumber, squeeze } from '../../functions/domain/receiptNumbers';
import { cleanText } from '../../functions/domain/text';

const FIGURES = /^[\d\s+().#-]+$/;
// Fewer digits than this would match nearly every phone.
const PHONE_DIGITS = 3;

const keys = new WeakMap();

/** The words that an entry is found by. Worked out once per version of the entry. */
export function wordsOf(entry) {
  let words = keys.get(entry);
  if (words === undefined) {
    const texts = [entry.contributorName, entry.from, entry.item, entry.reference];
    words = texts.filter(Boolean).map(searchKey).join(' ');
    keys.set(entry, words);
  }
  return words;
}

// The same words side by side with their list, which is quicker to run through than to look up.
const lists = new WeakMap();

function byWords(entries, typed) {
  const parts = searchKey(typed).split(' ').filter(Boolean);
  if (!parts.length) return () => false;
  if (!lists.has(entries)) lists.set(entries, entries.map(wordsOf));
  const words = lists.get(entries);
  // A key holds only letters and digits. Half-way through "3dem", a 3 may still be an ɛ.
  const patterns = parts.map(
    (part) => new RegExp(/[a-z]/.test(part) ? part.replace(/3/g, '[3e]') : part),
  );
  return (_, at) => {
    for (const pattern of patterns) if (!pattern.test(words[at])) return false;
    return true;
  };
}

function byFigures(typed) {
  const digits = typed.replace(/\D/g, '');
  const start = digits.replace(/^(?:(?:00)?2330?|0(?!0))/, '233').replace(/^00/, '');
  // A whole number in another country's own spelling, such as 07400 123456.
  const end = digits.length > 9 ? digits.replace(/^0/, '') : digits;
  const inPhone = (phone) => phone.includes(end) || phone.startsWith(start, 1);
  return ({ receiptNo, contributorPhone }) =>
    receiptNo?.endsWith(digits) ||
    (digits.length >= PHONE_DIGITS && contributorPhone && inPhone(contributorPhone));
}

function byReceiptNumber(typed) {
  const whole = readReceiptNumber(typed);
  const start = squeeze(typed).replace(/^([A-Z]{3})(\d{4}(?=\d))?/, (_, prefix, year) =>
    year ? `${prefix}-${year}-` : `${prefix}-`,
  );
  return ({ receiptNo }) => receiptNo && (receiptNo === whole || receiptNo.startsWith(start));
}

function byProvisionalNumber(typed) {
  const start = `P-${squeeze(typed).slice(1)}`;
  return ({ id }) => provisionalNumber(id).startsWith(start);
}

/** The entries that match what was typed, in the order given. */
export function searchEntries(entries, query) {
  const typed = cleanText(query).normalize('NFKC');
  if (!typed) return entries;
  const plain = squeeze(typed);
  const tests = [
    byWords(entries, typed),
    plain && FIGURES.test(typed) && byFigures(typed),
    /^[A-Z]{3}\d/.test(plain) && byReceiptNumber(typed),
    /^P[0-9A-F]+$/.test(plain) && /^p[- ]|\d/i.test(typed) && byProvisionalNumber(typed),
  ].filter(Boolean);
  return entries.filter(tests.reduce((a, b) => (entry, at) => a(entry, at) || b(entry, at)));
}

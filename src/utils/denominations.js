// Counting cash by notes and coins.

import { DENOMINATIONS } from '../../functions/domain/cash';
import { cleanText } from '../../functions/domain/text';

/** `50p` or `GHS 20`. @param {number} pesewas @returns {string} */
export const denominationName = (pesewas) =>
  pesewas < 100 ? `${pesewas}p` : `GHS ${pesewas / 100}`;

/**
 * How many were typed: 0 for a blank, null for anything but a whole number.
 * @param {?string} typed @returns {?number}
 */
export function readCount(typed) {
  const text = cleanText(typed).normalize('NFKC');
  return /^(\d{0,6}|\d{1,3}[, ]\d{3})$/.test(text) ? Number(text.replace(/\D/, '')) : null;
}

/**
 * @param {{ [pesewas: number]: string }} counts as they were typed
 * @returns {{ pesewas: number, count: ?number }[]} without blanks and zeros; null if unreadable
 */
export const countedOf = (counts) =>
  DENOMINATIONS.map((pesewas) => ({ pesewas, count: readCount(counts[pesewas]) })).filter(
    ({ count }) => count !== 0,
  );

// File names that every phone, chat app and computer accepts.

import { toPlainLetters } from '../../functions/domain/names';

const LONGEST = 180;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/**
 * `Funeral-of-Kofi-Edem.csv` for `Funeral of Kɔfi Ɛdem` and `csv`.
 * @param {string} title @param {string} extension @returns {string}
 */
export function safeFileName(title, extension) {
  const plain = toPlainLetters(title).replace(/'/g, '').slice(0, LONGEST);
  const name = (plain.match(/[a-z\d]+/gi) ?? ['Nkae']).join('-');
  return `${name.replace(WINDOWS_DEVICE, 'Nkae-$1')}.${extension}`;
}

// Short ways to read a list in a test. Every list and alert in these tests is invented, and its
// right reading is model-labelled.

import writeWorkbook from 'write-excel-file/universal-single-thread';
import { openFile, openText, readRows } from '../../src/lists';

export const today = '2027-01-07';

export const bytesOf = (text) => new TextEncoder().encode(text);

export const readText = (...lines) => readRows(openText(lines.join('\n')), { today });
export const readBytes = async (bytes, name) => readRows(await openFile(bytes, name), { today });
export const readCsv = (...lines) => readBytes(bytesOf(lines.join('\n')), 'list.csv');

/** `Kofi 200` for a gift of 200 cedis, `!code` for a fault and `-code` for what is left out. */
export function brief({ gift, fault, skipped }) {
  if (gift) return `${gift.contributorName} ${gift.amountPesewas / 100}`;
  return fault ? `!${fault.code}` : `-${skipped}`;
}

export const briefs = ({ rows }) => rows.map(brief);

export const dateCell = (day) => ({ value: new Date(day), type: Date, format: 'dd/mm/yyyy' });

/** @param {Object<string, Array[]>} sheets rows of cells, by the sheet's name */
export async function workbookOf(sheets) {
  const all = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeWorkbook(all).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

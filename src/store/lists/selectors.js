// The lists that have been brought into an event.

import { createSelector } from '@reduxjs/toolkit';
import { selectBook } from '../book/selectors';

function importsIn(part, records) {
  const imports = new Map();
  for (const { id, importId, status, amountPesewas, createdAt, revision } of records) {
    if (!importId || status === 'void' || status === 'proposed') continue;
    if (!imports.has(importId)) {
      imports.set(importId, { id: importId, part, createdAt, ids: [], pesewas: 0, synced: 0 });
    }
    const list = imports.get(importId);
    list.ids.push(id);
    list.pesewas += amountPesewas;
    if (revision) list.synced += 1;
  }
  return [...imports.values()];
}

/**
 * Latest first, with what still stands of each.
 * @returns {{ id: string, part: 'entries' | 'pledges', createdAt: number, ids: string[],
 *   pesewas: number, synced: number }[]} `synced` counts the records that the server has
 */
export const selectImports = createSelector(selectBook, (book) =>
  ['entries', 'pledges']
    .flatMap((part) => importsIn(part, book[part]))
    .sort((a, b) => b.createdAt - a.createdAt),
);

// Reads a book from the server as a phone does.

import { unpack } from '../../functions/domain/packing';

export const PARTS = ['entries', 'announcements', 'handovers', 'expenses', 'messages'];

/** One answer of `readBook`, with a list for each part in place of its packed `rows`. */
export async function bookOf(scene, person, request) {
  const { rows, ...page } = await scene.as(person, 'readBook', request);
  const lists = PARTS.map((part) => [part, rows[part] ? unpack(rows[part]) : []]);
  return { ...page, ...Object.fromEntries(lists) };
}

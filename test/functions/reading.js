// Reads a book from the server as a phone does.

import { accountsOf } from '../../functions/domain/accounts';
import { unpack } from '../../functions/domain/packing';
import { PARTS } from '../../src/store/book/slice';

/** One answer of `readBook`, with a list for each part in place of its packed `rows`. */
export async function bookOf(scene, person, request) {
  const { rows, ...page } = await scene.as(person, 'readBook', request);
  const lists = PARTS.map((part) => [part, rows[part] ? unpack(rows[part]) : []]);
  return { ...page, ...Object.fromEntries(lists) };
}

/** The accounts as an organiser has them, with `held`: the pesewas in each pocket, by its name. */
export async function readAccounts(scene, person = scene.organiser) {
  const accounts = accountsOf([await bookOf(scene, person)]);
  const held = Object.fromEntries(accounts.pockets.map(({ name, pesewas }) => [name, pesewas]));
  return { ...accounts, held };
}

export const search = async (person, query, eventIds) =>
  unpack((await person.call('searchEvents', { query, eventIds })).entries);

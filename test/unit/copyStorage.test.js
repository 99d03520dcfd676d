// Copies of the server's data on the phone.

import { createCopyStorage } from '../../src/services/copyStorage';
import { memoryStorage } from '../support/storage';

const rowsOf = (length) => Array.from({ length }, (_, at) => ({ id: `row ${at}`, name: 'Kɔfi' }));

function fresh(stored) {
  const disk = memoryStorage(stored);
  return {
    disk,
    copies: createCopyStorage(disk.storage),
    chunkKeys: () => [...disk.stored.keys()].filter((key) => key.includes('#')),

    /** A copy as the next start of the app finds it, or null. */
    async reopened(name, uid = 'u') {
      const copies = createCopyStorage(disk.storage);
      const notes = (await copies.open(uid))[name];
      const lists = await copies.load(uid, name);
      return lists && { ...notes, ...lists };
    },
  };
}

test('a book is stored in chunks, of which only the changed ones are written again', async () => {
  const { disk, copies, reopened } = fresh();
  const entries = rowsOf(1000);
  await copies.save('u', 'book', { cursor: 1000 }, { entries });
  const multiSet = jest.spyOn(disk.storage, 'multiSet');
  const next = [
    ...entries.with(300, { id: 'row 300', name: 'Voided' }),
    { id: 'new', name: 'Ama' },
  ];
  await copies.save('u', 'book', { cursor: 1002 }, { entries: next });
  expect(multiSet.mock.calls[0][0].map(([, text]) => text.match(/Voided|Ama/g))).toEqual([
    ['Voided'],
    ['Ama'],
  ]);
  expect(await reopened('book')).toEqual({ cursor: 1002, entries: next });
});

test('a long book is written in parts, and until it is whole the one before stands', async () => {
  const { disk, copies, chunkKeys, reopened } = fresh();
  await copies.save('u', 'book', { cursor: 1 }, { entries: rowsOf(1) });
  const saved = copies.save('u', 'book', { cursor: 5000 }, { entries: rowsOf(5000) });
  while (chunkKeys().length === 1) await null;
  const killed = fresh(Object.fromEntries(disk.stored));
  expect(await killed.reopened('book')).toEqual({ cursor: 1, entries: rowsOf(1) });
  expect(killed.chunkKeys()).toHaveLength(1);
  await saved;
  expect(await reopened('book')).toEqual({ cursor: 5000, entries: rowsOf(5000) });
});

test('a list that shrinks leaves no old chunks on the disk', async () => {
  const { disk, copies, chunkKeys } = fresh();
  await copies.save('u', 'book', {}, { entries: rowsOf(1000) });
  await copies.save('u', 'book', {}, { entries: rowsOf(1) });
  expect(chunkKeys()).toHaveLength(1);
  expect([...disk.stored.values()].join().match(/row \d+/g)).toEqual(['row 0']);
});

test.each([
  ['missing', (stored, key) => stored.delete(key)],
  ['cut short', (stored, key) => stored.set(key, stored.get(key).slice(0, 100))],
])('a copy with a chunk %s is no copy', async (_, spoil) => {
  const { disk, copies, chunkKeys, reopened } = fresh();
  await copies.save('u', 'book', {}, { entries: rowsOf(600) });
  spoil(disk.stored, chunkKeys()[1]);
  expect(await reopened('book')).toBeNull();
});

test('a book that did not fit is no copy, and neither is the one before it', async () => {
  const { disk, copies, reopened } = fresh();
  await copies.save('u', 'book', {}, { entries: rowsOf(1) });
  disk.room = disk.used() + 6000;
  expect(await copies.save('u', 'book', {}, { entries: rowsOf(600) })).toBe(false);
  expect([await reopened('book'), disk.stored.size]).toEqual([null, 0]);
});

test('the list of events outlasts a write that did not fit, since recording needs it', async () => {
  const { disk, copies, reopened } = fresh();
  await copies.save('u', 'events', {}, { rows: rowsOf(1) });
  disk.room = 0;
  await copies.save('u', 'events', {}, { rows: rowsOf(2) });
  expect(await reopened('events')).toEqual({ rows: rowsOf(1) });
});

test('making room for the queue gives up every copy but the list of events', async () => {
  const { copies, reopened } = fresh();
  for (const name of ['events', 'book']) await copies.save('u', name, {}, { rows: rowsOf(1) });
  await copies.makeRoom();
  expect([await reopened('events'), await reopened('book')]).toEqual([{ rows: rowsOf(1) }, null]);
});

test('one user’s copies are removed when another opens the app', async () => {
  const { disk, copies, reopened } = fresh();
  await copies.save('u', 'book', {}, { entries: rowsOf(1) });
  expect([await reopened('book', 'other'), disk.stored.size]).toEqual([null, 0]);
});

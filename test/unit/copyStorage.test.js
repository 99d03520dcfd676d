// Copies of the server's data on the phone.

import { createCopyStorage } from '../../src/services/copyStorage';
import { memoryStorage } from '../support/storage';

const rowsOf = (length) => Array.from({ length }, (_, at) => ({ id: `row ${at}`, name: 'Kɔfi' }));

function fresh() {
  const disk = memoryStorage();
  return {
    disk,
    copies: createCopyStorage(disk.storage),
    reopened: () => createCopyStorage(disk.storage),
  };
}

test('a ledger is stored in chunks, of which only the changed ones are written again', async () => {
  const { disk, copies, reopened } = fresh();
  const rows = rowsOf(1000);
  await copies.save('u/e/ledger', rows, { cursor: 1000 });
  const multiSet = jest.spyOn(disk.storage, 'multiSet');
  const next = [...rows.with(300, { id: 'row 300', name: 'Voided' }), { id: 'new', name: 'Ama' }];
  await copies.save('u/e/ledger', next, { cursor: 1002 });
  expect(multiSet.mock.calls[0][0].map(([key]) => key.split('#')[1])).toEqual(['1', '4']);
  expect(await reopened().load('u/e/ledger')).toEqual({ cursor: 1002, rows: next });
});

test('a copy with a chunk missing, or that did not fit, is no copy', async () => {
  const { disk, copies, reopened } = fresh();
  await copies.save('u/e/ledger', rowsOf(600));
  disk.stored.delete('nkae/copy/u/e/ledger#1');
  expect(await reopened().load('u/e/ledger')).toBeNull();
  disk.room = disk.used() + 6000;
  await copies.save('u/f/ledger', rowsOf(600));
  expect(await reopened().load('u/f/ledger')).toBeNull();
});

test('the list of events outlasts a write that did not fit, since recording needs it', async () => {
  const { disk, copies, reopened } = fresh();
  await copies.save('u/account/events', rowsOf(1));
  disk.room = 0;
  await copies.save('u/account/events', rowsOf(2));
  expect((await reopened().load('u/account/events')).rows).toEqual(rowsOf(1));
});

test('only the five ledgers last saved are kept', async () => {
  const { copies } = fresh();
  const names = [0, 1, 2, 3, 4, 5].map((at) => `u/${at}/ledger`);
  for (const [savedAt, name] of names.entries()) await copies.save(name, rowsOf(1), { savedAt });
  expect((await Promise.all(names.map(copies.load))).map(Boolean)).toEqual([
    false,
    true,
    true,
    true,
    true,
    true,
  ]);
});

// A world that holds a stored format's fixture. A fixture is never edited: a later format adds its own,
// and a migration that keeps the earlier tests passing.

import { readFileSync } from 'node:fs';
import { runCallable } from '../../functions/src/dispatch';
import { isolatedWorld } from '../support/server';

export const readFixture = (format) =>
  JSON.parse(readFileSync(`test/fixtures/format-${format}.json`, 'utf8'), (_, value) =>
    value?.$time ? new Date(value.$time) : value,
  );

/** Runs `body(world, holderOf)` on a fixture's database. `holderOf(uid, claims)` can call it. */
export async function inFixture({ firestore }, body) {
  const world = isolatedWorld();
  function holderOf(uid, claims) {
    const call = (name, data, ctx = world.ctx) =>
      runCallable(ctx, name, { auth: { uid, token: claims }, data });
    const { displayName } = firestore[`users/${uid}`];
    return { uid, claims, call, profile: { id: uid, displayName } };
  }
  try {
    const { db } = world.ctx;
    const batch = db.batch();
    Object.entries(firestore).forEach(([path, data]) => batch.set(db.doc(path), data));
    await batch.commit();
    const result = await body(world, holderOf);
    expect(world.faults).toEqual([]);
    return result;
  } finally {
    await world.close();
  }
}

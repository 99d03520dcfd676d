// A world that holds the format-1 fixture. The fixture is never edited: a later format adds its own,
// and a migration that keeps these tests passing.

import { readFileSync } from 'node:fs';
import { runCallable } from '../../functions/src/dispatch';
import { isolatedWorld } from '../support/server';

const readFixture = () =>
  JSON.parse(readFileSync('test/fixtures/format-1.json', 'utf8'), (_, value) =>
    value?.$time ? new Date(value.$time) : value,
  );

export const eventId = '12d3cee3d370e23ab0df7460';

/**
 * Runs `body({ world, stored, organiser, agent })`, where `stored` is the fixture.
 * @param {(stored: object) => void} [change] alters this run's copy of the fixture first
 */
export async function inFormat1(body, change = () => {}) {
  const stored = readFixture();
  change(stored);
  const world = isolatedWorld();
  function personWith(role) {
    const { roster } = stored.firestore[`events/${eventId}`];
    const uid = Object.keys(roster).find((id) => roster[id].role === role);
    const claims = { gen: stored.firestore[`accounts/${uid}`].generation };
    const call = (name, data, ctx = world.ctx) =>
      runCallable(ctx, name, { auth: { uid, token: claims }, data });
    return { uid, claims, call, profile: { id: uid, displayName: roster[uid].name } };
  }
  try {
    const { db } = world.ctx;
    const batch = db.batch();
    Object.entries(stored.firestore).forEach(([path, data]) => batch.set(db.doc(path), data));
    await batch.commit();
    const [organiser, agent] = ['organiser', 'agent'].map(personWith);
    const result = await body({ world, stored, organiser, agent });
    expect(world.faults).toEqual([]);
    return result;
  } finally {
    await world.close();
  }
}

/** Like `test`, with `inFormat1`'s arguments. */
export const format1Test = (title, body, change) => test(title, () => inFormat1(body, change));

/** A `change` by which the announcer had read out the receipt at this place in the run. */
export const readOut = (receiptSeq, markedAt) => (stored) =>
  Object.assign(stored.firestore[`events/${eventId}/announcements/${receiptSeq}`], {
    announced: true,
    markedAt: new Date(markedAt),
  });

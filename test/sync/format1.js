// The event and the people in the format-1 fixture.

import { inFixture, readFixture } from './fixtures';

export const eventId = '12d3cee3d370e23ab0df7460';

/**
 * Runs `body({ world, stored, organiser, agent })`, where `stored` is the fixture.
 * @param {(stored: object) => void} [change] alters this run's copy of the fixture first
 */
export function inFormat1(body, change = () => {}) {
  const stored = readFixture(1);
  change(stored);
  const { roster } = stored.firestore[`events/${eventId}`];
  return inFixture(stored, (world, holderOf) => {
    const [organiser, agent] = ['organiser', 'agent']
      .map((role) => Object.keys(roster).find((uid) => roster[uid].role === role))
      .map((uid) => holderOf(uid, { gen: stored.firestore[`accounts/${uid}`].generation }));
    return body({ world, stored, organiser, agent });
  });
}

/** Like `test`, with `inFormat1`'s arguments. */
export const format1Test = (title, body, change) => test(title, () => inFormat1(body, change));

/** A `change` by which the announcer had read out the receipt at this place in the run. */
export const readOut = (receiptSeq, markedAt) => (stored) =>
  Object.assign(stored.firestore[`events/${eventId}/announcements/${receiptSeq}`], {
    announced: true,
    markedAt: new Date(markedAt),
  });

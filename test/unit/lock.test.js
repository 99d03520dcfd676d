// How long the app can be left before it locks.

import { appLeft, appReturned, lockSlice } from '../../src/store/session/lock';

const LEFT_AT = Date.UTC(2027, 0, 7, 10);

test.each([
  [119_999, false],
  [120_000, true],
  [-1, true],
])('after %i ms away, locked is %s', (away, locked) => {
  const open = { ...lockSlice.getInitialState(), enabled: true };
  const left = lockSlice.reducer(open, appLeft(LEFT_AT));
  expect(lockSlice.reducer(left, appReturned(LEFT_AT + away)).locked).toBe(locked);
});

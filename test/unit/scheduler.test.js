// When the queue is sent.

import { createScheduler } from '../../src/store/sync/scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function watched(passMs = 0) {
  const seen = { starts: [], hasWork: true };
  const pass = async () => {
    seen.starts.push(Math.floor(Date.now() / 1000));
    if (passMs) await new Promise((resolve) => setTimeout(resolve, passMs));
  };
  return Object.assign(
    seen,
    createScheduler(pass, () => seen.hasWork),
  );
}

test('it backs off to half a minute, starts afresh on a kick, and rests when the queue is empty', async () => {
  const sync = watched();
  sync.kick();
  await jest.advanceTimersByTimeAsync(100_000);
  sync.kick();
  await jest.advanceTimersByTimeAsync(500);
  sync.hasWork = false;
  await jest.advanceTimersByTimeAsync(100_000);
  expect(sync.starts).toEqual([0, 1, 3, 7, 15, 31, 61, 91, 100, 101]);
});

test('kicks during a pass bring one more pass after it, never one beside it', async () => {
  const sync = watched(20_000);
  sync.kick();
  await jest.advanceTimersByTimeAsync(5000);
  sync.kick();
  sync.kick();
  await jest.advanceTimersByTimeAsync(20_000);
  sync.stop();
  await jest.advanceTimersByTimeAsync(100_000);
  expect(sync.starts).toEqual([0, 20]);
});

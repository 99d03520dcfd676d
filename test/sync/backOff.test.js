// The running app, left alone with something that will not go: it goes on trying, ever more slowly.
// Time is faked, so the server's answers are given here.

import { selectStoredBook } from '../../src/store/book/selectors';
import { keepSyncing } from '../../src/store/running/syncing';
import { errorResponse } from '../support/link';
import { actionsIn, phoneTest, saveExpense } from './scene';

const MINUTE_MS = 60_000;

const refusedCommit = () =>
  Response.json({ error: { status: 'PERMISSION_DENIED' } }, { status: 403 });

/**
 * A test of the organiser's `phone` with its scheduler running. `answerWith(outcomes)` makes a server
 * whose book has nothing new, and which gives these outcomes by action, or crashes on a 'crash'.
 */
const runningTest = (title, body) =>
  phoneTest(title, async ({ eventId, organiser, as, phoneOf }) => {
    const phone = await phoneOf(organiser);
    const { role, cursor } = phone.select(selectStoredBook, eventId);
    const page = await as(organiser, 'readBook', { role, after: cursor, seen: cursor });

    function answerWith(given) {
      phone.carry = async (_, request) => {
        const outcomes = actionsIn(request).map(
          ({ name }) => given[name] ?? { result: name === 'readBook' ? page : null },
        );
        if (!outcomes.length) return refusedCommit();
        if (outcomes.includes('crash')) return errorResponse();
        return Response.json({ result: { now: Date.now(), outcomes } });
      };
    }

    answerWith({});
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const stops = phone.dispatch(keepSyncing());
    try {
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      phone.requests = [];
      await body({ eventId, phone, answerWith });
    } finally {
      stops.forEach((stop) => stop());
      jest.useRealTimers();
    }
  });

/** The requests that a phone makes in the next minutes. */
async function requestsIn(phone, minutes) {
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
  return phone.requests.splice(0);
}

/** A few quick tries, then one or two a minute. A try is at most two requests. */
async function expectBackOff(phone, tried) {
  const tries = (requests) => requests.filter((names) => names.includes(tried)).length;
  const early = await requestsIn(phone, 1);
  expect(tries(early)).toBeGreaterThanOrEqual(4);
  expect(early.length).toBeLessThanOrEqual(14);
  const later = await requestsIn(phone, 10);
  expect(tries(later)).toBeGreaterThanOrEqual(8);
  expect(later.length).toBeLessThanOrEqual(22);
}

runningTest('with nothing to do, it asks for nothing', async ({ phone }) => {
  expect(await requestsIn(phone, 10)).toEqual([]);
});

runningTest('with no signal it backs off, and sends once there is some', async (scene) => {
  const { eventId, phone, answerWith } = scene;
  phone.carry = () => Promise.reject(new TypeError('Network request failed'));
  await saveExpense(phone, eventId, 9000);
  await expectBackOff(phone, 'recordExpense');

  answerWith({});
  expect(await requestsIn(phone, 0.6)).toEqual(['recordExpense readBook', 'reportSynced readBook']);
  expect([phone.queue(), await requestsIn(phone, 10)]).toEqual([[], []]);
});

runningTest('with an entry that the rules refuse', async ({ eventId, phone }) => {
  await phone.record(eventId);
  await expectBackOff(phone, 'commit');
  expect(phone.queue()).toMatchObject([{ refusal: { code: 'entry-refused' } }]);

  await saveExpense(phone, eventId, 9000);
  expect((await requestsIn(phone, 0.01))[0]).toBe('recordExpense readBook');
});

describe.each([
  ['keeps failing', { recordExpense: { failed: true } }],
  ['keeps crashing its call', { recordExpense: 'crash' }],
  ['the server never has time for', { recordExpense: { skipped: true } }],
  ['goes to a server that is down', { readBook: 'crash' }],
])('an action that %s', (_, outcomes) => {
  runningTest('is tried ever more slowly', async ({ eventId, phone, answerWith }) => {
    answerWith(outcomes);
    await saveExpense(phone, eventId, 9000);
    await expectBackOff(phone, 'recordExpense');
  });
});

runningTest('with a refusal that a full disk cannot store', async (scene) => {
  const { eventId, phone, answerWith } = scene;
  answerWith({ recordExpense: { refusal: { code: 'not-allowed' } } });
  await saveExpense(phone, eventId, 9000);
  phone.disk.room = 0;
  await expectBackOff(phone, 'recordExpense');
});

// The phone's copy of a book: how it arrives, when it is whole, and when it is taken away.

import { setTimeout as sleep } from 'node:timers/promises';
import { selectTotals } from '../../src/store/book/reckonings';
import { selectIsWhole, selectRole } from '../../src/store/book/selectors';
import { selectEvents } from '../../src/store/events/selectors';
import { sendInBackground } from '../../src/store/running/backgroundTask';
import { start } from '../../src/store/session/start';
import { fetchWholeBook } from '../../src/store/sync/operations';
import { newsHeard } from '../../src/store/sync/slice';
import { createPhone } from '../support/phone';
import {
  LOST_REPLY,
  NO_SIGNAL,
  actionsIn,
  crashingOn,
  diskText,
  keysWith,
  phoneTest,
  reason,
  saveExpense,
  spoilMethod,
} from './scene';

/** A test with `count` gifts on the server, of which the organiser's `phone` has yet to hear. */
const bookTest = (title, count, body) =>
  phoneTest(title, async (scene) => {
    const phone = await scene.phoneOf(scene.organiser);
    const ids = await scene.record(Array(count).fill({}));
    await body({ ...scene, ids, phone });
  });

/** `[whether the phone says that its book is whole, how many entries it has]` */
const heldBy = (phone, eventId) => [
  phone.select(selectIsWhole, eventId),
  phone.book(eventId).entries.length,
];

/** Gives a list that gains the input of each page asked for. `meanwhile` runs while it is on its way. */
function watchPages(phone, meanwhile = () => {}) {
  const pages = [];
  phone.carry = async (send, request) => {
    for (const { name, data } of actionsIn(request)) {
      if (name === 'readBook') await meanwhile(data, pages.push(data));
    }
    return send();
  };
  return pages;
}

/** Has each page seem to take 200 ms for each record asked for. */
const slowly =
  (phone) =>
  ({ limit }) =>
    void (phone.clockError += limit * 200);

bookTest('it opens from storage, and then asks only for what changed', 520, async (scene) => {
  const { eventId, organiser, ids, as, record, phone } = scene;
  await phone.open(eventId);
  const { revision } = await scene.entry(ids.at(-1));
  phone.requests = [];
  await phone.restart();
  expect([heldBy(phone, eventId), phone.requests]).toEqual([[true, 520], []]);

  await record([{}]);
  await as(organiser, 'voidContribution', { contributionId: ids[0], reason });
  const pages = watchPages(phone);
  await phone.open(eventId);
  expect(pages).toMatchObject([{ after: revision }]);
  // The head and three chunks: those that were rewritten are gone.
  expect(keysWith(phone, '/books/')).toHaveLength(4);
  await phone.restart();
  expect(heldBy(phone, eventId)).toEqual([true, 521]);
  expect(phone.book(eventId).entries[0]).toMatchObject({ id: ids[0], status: 'void' });
});

describe('a download', () => {
  bookTest('that is cut off is not whole, and resumes after a restart', 130, async (scene) => {
    const { eventId, ids, phone } = scene;
    expect(await phone.open(eventId, { kind: 'dead', after: 1 })).toBe('unreachable');
    expect(heldBy(phone, eventId)).toEqual([false, 100]);
    await phone.restart();
    expect(heldBy(phone, eventId)).toEqual([false, 100]);
    expect(phone.select(selectTotals, eventId).totalPesewas).toBe(130 * 5000);

    const pages = watchPages(phone);
    await phone.sync();
    expect(pages).toMatchObject([{ after: (await scene.entry(ids[99])).revision }]);
    expect(heldBy(phone, eventId)).toEqual([true, 130]);
  });

  bookTest(
    'asks for a page while the last is written, and ends on the disk',
    130,
    async (scene) => {
      const { eventId, phone } = scene;
      const { storage } = phone.disk;
      const { multiSet } = storage;
      const secondAsked = new Promise((resolve) => {
        watchPages(phone, (page, count) => count === 2 && resolve());
      });
      storage.multiSet = async (pairs) => {
        if (pairs[0][0].includes('/books/')) await secondAsked.then(() => sleep(100));
        return multiSet(pairs);
      };
      await phone.restart();
      await phone.open(eventId);
      await phone.restart();
      expect(heldBy(phone, eventId)).toEqual([true, 130]);
    },
  );

  bookTest('asks for smaller pages on a slow link', 160, async ({ eventId, phone }) => {
    const pages = watchPages(phone, slowly(phone));
    await phone.open(eventId);
    expect(pages.map(({ limit }) => limit)).toEqual([100, 25, 25, 25]);
    expect(heldBy(phone, eventId)).toEqual([true, 160]);
  });

  bookTest('halves a page that does not arrive in time', 20, async ({ eventId, phone }) => {
    const pages = watchPages(phone, ({ limit }) => {
      if (limit > 25) throw new DOMException('Aborted', 'AbortError');
    });
    for (let pass = 0; pass < 3; pass += 1) await phone.open(eventId);
    expect(pages.map(({ limit }) => limit)).toEqual([100, 50, 25]);
    expect(heldBy(phone, eventId)).toEqual([true, 20]);
  });

  bookTest('gives way to a new gift', 160, async ({ eventId, phone }) => {
    watchPages(phone, async (page, count) => {
      slowly(phone)(page);
      if (count === 1) await phone.record(eventId);
    });
    await phone.open(eventId);
    expect(phone.requests).toEqual([
      'readBook',
      'commit 1',
      'drainEvent reportSynced readBook',
      'readBook',
      'readBook',
    ]);
    expect(heldBy(phone, eventId)).toEqual([true, 161]);
  });

  bookTest('gives way to a gift whose batch failed after a lost reply', 120, async (scene) => {
    const { eventId, phone } = scene;
    await phone.record(eventId);
    await phone.sync(LOST_REPLY);
    await phone.record(eventId);
    phone.requests = [];
    await phone.sync();
    expect(phone.requests).toEqual([
      'commit 2',
      'drainEvent readBook',
      'commit 1',
      'drainEvent reportSynced readBook',
      'readBook',
    ]);
    expect(heldBy(phone, eventId)).toEqual([true, 122]);
  });
});

describe('a part of a book never passes for the whole', () => {
  bookTest('when news was heard and could not be fetched', 1, async (scene) => {
    const { eventId, ids, phone } = scene;
    phone.dispatch(newsHeard({ eventId, revision: (await scene.entry(ids[0])).revision }));
    await phone.sync(NO_SIGNAL);
    expect(heldBy(phone, eventId)).toEqual([false, 0]);
  });

  bookTest('when the app is killed at any step of storing it', 3, async (scene) => {
    const { world, eventId, organiser, record, phone: first } = scene;
    await first.open(eventId);
    await record(Array(110).fill({}));
    const seen = new Set();
    for (let after = 0, outcome; outcome !== 'ok'; after += 1) {
      const phone = await createPhone(world, organiser, Object.fromEntries(first.disk.stored));
      outcome = await phone.open(eventId, { kind: 'kill', after });
      const [isWhole, count] = heldBy(phone, eventId);
      const { contributionCount } = phone.select(selectTotals, eventId);
      seen.add(`${count} of ${contributionCount}, ${isWhole ? 'whole' : 'not whole'}`);
      expect(keysWith(phone, '/books/')).toHaveLength(2);
      await phone.open(eventId);
      expect(heldBy(phone, eventId)).toEqual([true, 113]);
    }
    expect([...seen]).toEqual(['3 of 3, whole', '103 of 113, not whole', '113 of 113, whole']);
  });

  bookTest('when it has given its room to the queue', 30, async ({ eventId, phone }) => {
    await phone.open(eventId);
    phone.disk.room = phone.disk.used();
    expect((await phone.record(eventId)).outcome).toBe('ok');
    expect(keysWith(phone, '/books/')).toEqual([]);
    await phone.restart();
    expect(phone.select(selectRole, eventId)).toBe('organiser');
    expect([heldBy(phone, eventId), phone.select(selectTotals, eventId)]).toEqual([
      [false, 1],
      null,
    ]);

    // With one more entry it no longer fits.
    await phone.sync();
    expect([heldBy(phone, eventId), phone.queue()]).toEqual([[true, 31], []]);
    await phone.restart();
    expect(heldBy(phone, eventId)).toEqual([false, 0]);
  });

  bookTest('when it gave its room before its rows had been read', 230, async (scene) => {
    const { eventId, phone } = scene;
    await phone.open(eventId);
    await phone.restart({ opened: false });
    await phone.run(start());
    phone.disk.room = phone.disk.used();
    await phone.record(eventId);
    phone.disk.room = Infinity;
    await phone.run(sendInBackground());
    await phone.restart();
    expect([heldBy(phone, eventId), phone.queue()]).toEqual([[false, 101], []]);
  });
});

describe('an export', () => {
  bookTest('sends this phone’s own entries first', 1, async ({ eventId, phone }) => {
    const { id } = await phone.record(eventId);
    expect(await phone.run(fetchWholeBook(eventId), NO_SIGNAL)).toBe('unreachable');
    const { entries } = await phone.dispatch(fetchWholeBook(eventId));
    expect(entries).toMatchObject([{ receiptSeq: 1 }, { id, receiptSeq: 2 }]);
  });

  bookTest('waits for one that cannot be sent', 1, async ({ eventId, phone }) => {
    await saveExpense(phone, eventId, 9000);
    phone.carry = crashingOn('recordExpense');
    for (let pass = 0; pass < 7; pass += 1) await phone.sync();
    expect(await phone.run(fetchWholeBook(eventId))).toBe('sync-first');
  });

  bookTest('leaves out a correction that the rules refused', 1, async (scene) => {
    const { eventId, ids, phone } = scene;
    const { id } = await phone.record(eventId, { replacesId: ids[0], correctionReason: reason });
    spoilMethod(phone, id);
    await phone.restart();
    const { entries } = await phone.dispatch(fetchWholeBook(eventId));
    expect(entries).toMatchObject([{ id: ids[0], status: 'recorded' }]);
  });
});

describe('an organiser’s refresh', () => {
  /** The agent's `phone` holds the book as an organiser, with one gift of her own among 261. */
  const organiserTest = (title, body) =>
    phoneTest(title, async (scene) => {
      const { eventId, organiser, agent, as, record, phone } = scene;
      await record([{ amountPesewas: 7000 }]);
      await record(
        Array(260).fill({ contributorName: 'Abena Serwaa', announce: 'none' }),
        organiser,
      );
      await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
      await phone.open(eventId);
      expect(heldBy(phone, eventId)).toEqual([true, 261]);
      expect(keysWith(phone, '/books/')).toHaveLength(3);
      await body(scene);
    });

  function expectOnlyHerOwn({ eventId, organiser, phone }) {
    expect(phone.book(eventId).entries).toMatchObject([{ amountPesewas: 7000 }]);
    expect(keysWith(phone, '/books/')).toHaveLength(2);
    const everything = diskText(phone) + JSON.stringify(phone.state());
    for (const secret of ['Abena Serwaa', ':1307000', organiser.phone]) {
      expect(everything).not.toContain(secret);
    }
  }

  organiserTest('takes the event off the phone once she is removed', async (scene) => {
    const { eventId, organiser, agent, as, phone } = scene;
    await as(organiser, 'removeMember', { userId: agent.uid });
    await phone.open(eventId);
    expectOnlyHerOwn(scene);
    await phone.restart();
    expect([phone.select(selectEvents), phone.select(selectTotals, eventId)]).toEqual([[], null]);
  });

  organiserTest('leaves only an agent’s book once she is demoted', async (scene) => {
    const { eventId, organiser, agent, as, phone } = scene;
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'agent' });
    await phone.open(eventId);
    expectOnlyHerOwn(scene);
    await phone.restart();
    expect([phone.select(selectRole, eventId), phone.select(selectTotals, eventId)]).toMatchObject([
      'agent',
      { totalPesewas: 7000, privateCount: 260 },
    ]);
  });

  bookTest('takes a deleted event away, but not its unsynced gift', 2, async (scene) => {
    const { world, eventId, phone } = scene;
    await phone.open(eventId);
    const { id } = await phone.record(eventId);
    await world.ctx.db.doc(`events/${eventId}`).delete();
    expect(await phone.open(eventId)).toBe('event-gone');
    expect(keysWith(phone, '/books/')).toEqual([]);
    await phone.restart();
    expect(phone.select(selectEvents)).toEqual([]);
    expect(phone.queue()).toMatchObject([{ id, refusal: { code: 'event-gone' } }]);
  });
});

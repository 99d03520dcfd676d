// The queue, case by case.

import { TIMEOUT_MS } from '../../src/services/requests';
import { selectLatestGifts } from '../../src/store/book/reckonings';
import { selectProblem } from '../../src/store/book/selectors';
import { requestVoid, voidContribution } from '../../src/store/entries/operations';
import { linkChanged, selectOnline } from '../../src/store/phone/slice';
import { dismiss } from '../../src/store/queue/operations';
import { selectTroubleCount } from '../../src/store/queue/slice';
import { sendInBackground } from '../../src/store/running/backgroundTask';
import { createPhone } from '../support/phone';
import { expectSoundBooks, outcomeOf } from '../support/server';
import { LOST_REPLY, NO_SIGNAL, keysWith, phoneTest, reason, spoilMethod } from './scene';

phoneTest(
  'entries go oldest first, 25 at a time, across restarts and whatever the clock says',
  async ({ phone, save, entry }) => {
    const ids = [];
    for (let count = 0; count < 53; count += 1) {
      phone.clockError -= 60_000;
      ids.push(await save());
      if (count % 10 === 4) await phone.restart();
    }
    await phone.sync();
    expect(phone.requests).toEqual([
      'commit 25',
      'drainEvent readBook',
      'commit 25',
      'drainEvent readBook',
      'commit 3',
      'drainEvent reportSynced readBook',
    ]);
    expect([phone.queue(), keysWith(phone, 'outbox')]).toEqual([[], []]);
    expect((await Promise.all(ids.map(entry))).map(({ receiptSeq }) => receiptSeq)).toEqual(
      ids.map((_, at) => at + 1),
    );
  },
);

phoneTest('a batch that times out is halved, and grows again on a better link', async (scene) => {
  const { phone, save, event } = scene;
  for (let count = 0; count < 47; count += 1) await save();
  phone.carry = async () => {
    phone.clockError += TIMEOUT_MS;
    throw new DOMException('Aborted', 'AbortError');
  };
  await phone.sync();
  await phone.sync();
  phone.carry = null;
  await phone.sync();
  expect(phone.requests.filter((each) => each.startsWith('commit'))).toEqual(
    [25, 13, 7, 14, 25, 1].map((count) => `commit ${count}`),
  );
  expect((await event()).summary.contributionCount).toBe(47);
});

phoneTest('an uploaded entry stays until the book shows it', async ({ phone, save, entry }) => {
  const id = await save();
  expect(await phone.sync({ kind: 'dead', after: 1 })).toBe('unreachable');
  await phone.restart();
  expect([await entry(id), phone.queue()]).toMatchObject([{ status: 'pending_sync' }, [{ id }]]);
});

phoneTest(
  'an entry that the rules refuse is kept, cannot be dismissed, and blocks no other',
  async ({ phone, save, event }) => {
    const [, bad] = [await save(), await save(), await save()];
    spoilMethod(phone, bad);
    await phone.restart();
    await phone.sync();
    await phone.run(dismiss(phone.queue()));
    await phone.restart();
    expect(phone.queue()).toMatchObject([{ id: bad, refusal: { code: 'entry-refused' } }]);
    expect((await event()).summary.contributionCount).toBe(2);
  },
);

phoneTest(
  'a void is not sent ahead of its entry when a lost reply fails their batch',
  async ({ eventId, organiser, phoneOf, entry, event }) => {
    const phone = await phoneOf(organiser);
    await phone.record(eventId, { amountPesewas: 7000 });
    await phone.sync(LOST_REPLY);
    const { id: contributionId } = await phone.record(eventId, { amountPesewas: 50000 });
    await phone.run(voidContribution({ eventId, contributionId, reason }));
    await phone.syncFully();
    expect([phone.queue(), (await entry(contributionId)).status]).toEqual([[], 'void']);
    expect((await event()).summary.totalPesewas).toBe(7000);
  },
);

phoneTest(
  'a request is not sent ahead of its entry when a refused one fails their batch',
  async ({ eventId, phone, save, entry }) => {
    const [bad, contributionId] = [await save(), await save()];
    await phone.run(requestVoid({ eventId, contributionId, reason }));
    spoilMethod(phone, bad);
    await phone.restart();
    await phone.syncFully();
    expect(phone.queue()).toMatchObject([{ id: bad }]);
    expect((await entry(contributionId)).voidRequest).toMatchObject({ status: 'open', reason });
  },
);

phoneTest(
  'when the sign-in has ended, the entry waits for the next one',
  async ({ world, agent, phone, save, entry }) => {
    const id = await save();
    const session = phone.disk.stored.get('nkae/session');
    const renewed = world.holderOf(await agent.call('setPassword', { password: id }));
    expect(await phone.sync()).toBe('signed-out');
    expect(phone.state().session).toMatchObject({ profile: null, ended: { unsynced: 1 } });
    expect(keysWith(phone, '').sort()).toEqual([
      'nkae/clock',
      'nkae/endings',
      `nkae/outbox/${agent.uid}/${id}`,
    ]);

    const again = await createPhone(world, renewed, {
      ...Object.fromEntries(phone.disk.stored),
      'nkae/session': session,
    });
    await again.syncFully();
    expect((await entry(id)).status).toBe('recorded');
  },
);

phoneTest(
  'a correction made offline by someone since removed cannot be admitted twice over',
  async ({ world, eventId, organiser, agent, as, event, phone, save }) => {
    const typo = await save({ amountPesewas: 50000 });
    const fixed = await save({ replacesId: typo, correctionReason: reason });
    await as(organiser, 'removeMember', { userId: agent.uid });
    await phone.syncFully();

    const total = async () => (await event()).summary.totalPesewas;
    const admit = (contributionId) =>
      outcomeOf(as(organiser, 'admitContribution', { contributionId }));
    expect([await admit(typo), await admit(fixed), await total()]).toEqual([
      'ok',
      'void-requested',
      50000,
    ]);
    await as(organiser, 'answerVoidRequest', { contributionId: typo, grant: true });
    expect([await admit(typo), await total()]).toEqual(['already-void', 5000]);
    await expectSoundBooks(world, eventId);
  },
);

phoneTest(
  'a private gift is still known to the duplicate warning after it has synced',
  async ({ eventId, phone, save }) => {
    const id = await save({ announce: 'none' });
    await phone.syncFully();
    await phone.open(eventId);
    expect(phone.select(selectLatestGifts, eventId)).toMatchObject([{ id, amountPesewas: 5000 }]);
  },
);

phoneTest(
  'the queue is sent even while the phone wrongly says that it has no link',
  async ({ phone, save }) => {
    phone.dispatch(linkChanged(false));
    await save();
    await phone.syncFully();
    expect([phone.queue(), phone.select(selectOnline)]).toEqual([[], true]);
  },
);

phoneTest(
  'an app that is too old is told to update, and keeps its queue',
  async ({ eventId, phone, save, entry, event }) => {
    const contributionId = await save();
    await phone.run(requestVoid({ eventId, contributionId, reason }));
    const saved = phone.queue();
    phone.carry = (send, { options }) =>
      send({ body: options.body.replace('{"data":{"format":2', '{"data":{"format":1') });
    for (let pass = 0; pass < 4; pass += 1) expect(await phone.sync()).toBe('update-app');
    expect(phone.select(selectProblem, eventId)).toBe('update-app');
    expect(phone.select(selectTroubleCount)).toBe(0);

    phone.carry = null;
    await phone.restart();
    expect(phone.queue()).toEqual(saved);
    await phone.sync();
    expect([phone.queue(), (await event()).summary.totalPesewas]).toEqual([[], 5000]);
    expect((await entry(contributionId)).voidRequest.status).toBe('open');
  },
);

phoneTest(
  'organisers hear that a phone has synced only once nothing is left on it',
  async ({ eventId, organiser, announcer, phoneOf, world }) => {
    const heardAt = async () =>
      (await phoneOf(organiser)).state().books[eventId].syncedAt[announcer.uid];
    const phone = await createPhone(world, announcer);
    const { id: contributionId } = await phone.record(eventId);
    for (let count = 0; count < 25; count += 1) await phone.record(eventId);
    await phone.run(requestVoid({ eventId, contributionId, reason }));

    await phone.sync({ kind: 'dead', after: 2 });
    expect([phone.queue().length, await heardAt()]).toEqual([2, undefined]);

    const began = Date.now();
    phone.requests = [];
    await phone.sync();
    expect(phone.requests).toEqual([
      'commit 1',
      'drainEvent requestVoid readBook',
      'reportSynced readBook',
    ]);
    expect(await heardAt()).toBeGreaterThanOrEqual(began);
  },
);

phoneTest('a phone with a refused entry never says that it has synced', async (scene) => {
  const { eventId, phone, save } = scene;
  spoilMethod(phone, await save());
  await phone.restart();
  await phone.syncFully();
  await phone.open(eventId);
  expect(new Set(phone.requests)).toEqual(new Set(['commit 1', 'drainEvent readBook', 'readBook']));
});

describe('the background task', () => {
  phoneTest('sends the queue from a cold start', async ({ phone, save, event }) => {
    await save({ amountPesewas: 7000 });
    await phone.sync(LOST_REPLY);
    await save({ amountPesewas: 4500 });
    await phone.restart({ opened: false });
    expect(phone.state().session.started).toBe(false);

    expect(await phone.run(sendInBackground())).toBe('ok');
    expect((await event()).summary).toMatchObject({ totalPesewas: 11500, contributionCount: 2 });
    expect([keysWith(phone, 'outbox'), phone.wantsWaking]).toEqual([[], false]);
  });

  phoneTest('keeps the stored book, though no screen has read it', async (scene) => {
    const { eventId, phone, save } = scene;
    const first = await save();
    await phone.sync();
    const second = await save();
    await phone.restart({ opened: false });
    await phone.run(sendInBackground());
    await phone.restart();
    expect(phone.book(eventId).entries).toMatchObject([
      { id: first, receiptSeq: 1 },
      { id: second, receiptSeq: 2 },
    ]);
  });

  phoneTest('stays booked when there is no signal', async ({ phone, save }) => {
    const id = await save();
    await phone.restart({ opened: false });
    expect(await phone.run(sendInBackground(), NO_SIGNAL)).toBe('unreachable');
    expect([phone.queue(), phone.wantsWaking]).toMatchObject([[{ id }], true]);
  });
});

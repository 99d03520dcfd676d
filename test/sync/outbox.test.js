// The queue, case by case.

import { isToCome, selectLatestGifts, selectUncounted } from '../../src/store/ledger/selectors';
import { syncLedger } from '../../src/store/ledger/thunks';
import { dismiss, queueAction } from '../../src/store/queue/operations';
import { selectUnsyncedCount } from '../../src/store/queue/slice';
import { linkChanged, selectOnline } from '../../src/store/phone/slice';
import { createPhone } from '../support/phone';
import { outcomeOf, sceneTest } from '../support/server';

const phoneTest = (title, body) =>
  sceneTest(title, async (scene) => {
    const phone = await createPhone(scene.world, scene.agent);
    await phone.open(scene.eventId);
    const save = async (gift) => (await phone.record(scene.eventId, gift)).id;
    await body({ ...scene, phone, save });
  });

const keyOf = (phone, id) => [...phone.disk.stored.keys()].find((key) => key.endsWith(id));

phoneTest(
  'entries go oldest first, ten at a time, across restarts and whatever the clock says',
  async ({ phone, save, entry }) => {
    const ids = [];
    for (let count = 0; count < 23; count += 1) {
      phone.clockError -= 60_000;
      ids.push(await save());
      if (count % 10 === 4) await phone.restart();
    }
    phone.requests = [];
    await phone.sync();
    expect(phone.requests).toEqual([ids.slice(0, 10), ids.slice(10, 20), ids.slice(20)]);
    expect(phone.queue()).toHaveLength(23);

    await phone.syncFully();
    expect(phone.queue()).toEqual([]);
    expect((await Promise.all(ids.map(entry))).map(({ receiptSeq }) => receiptSeq)).toEqual(
      ids.map((_, at) => at + 1),
    );
  },
);

phoneTest(
  'an entry that the rules refuse is kept, cannot be dismissed, and blocks no other',
  async ({ phone, save, event }) => {
    const [, bad] = [await save(), await save(), await save()];
    const { stored } = phone.disk;
    stored.set(keyOf(phone, bad), stored.get(keyOf(phone, bad)).replace('"cash"', '"card"'));
    await phone.restart();
    await phone.syncFully();
    await phone.run(dismiss(phone.queue()));
    await phone.restart();
    expect(phone.queue()).toMatchObject([{ id: bad, refusal: 'entry-refused' }]);
    expect((await event()).summary.contributionCount).toBe(2);
  },
);

phoneTest(
  'an item that cannot be read is left alone and reported, and the rest still go',
  async ({ phone, save, event }) => {
    const [damaged] = [await save(), await save()];
    phone.disk.stored.set(keyOf(phone, damaged), '{"format":1,');
    await phone.restart();
    await phone.syncFully();
    expect([phone.reported.length, (await event()).summary.contributionCount]).toEqual([1, 1]);
    expect(keyOf(phone, damaged)).toBeDefined();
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
    expect([...phone.disk.stored.keys()]).toEqual([keyOf(phone, id)]);

    const again = await createPhone(world, renewed, {
      ...Object.fromEntries(phone.disk.stored),
      'nkae/session': session,
    });
    await again.syncFully();
    expect((await entry(id)).status).toBe('recorded');
  },
);

phoneTest(
  'a refused action is shown until dismissed, and is not sent again',
  async ({ eventId, phone }) => {
    await phone.run(queueAction('markAnnounced', { eventId, receiptSeq: 1, announced: true }));
    phone.requests = [];
    await phone.syncFully();
    await phone.sync();
    expect([phone.requests, phone.queue()]).toMatchObject([
      ['markAnnounced'],
      [{ refusal: 'not-allowed' }],
    ]);
    await phone.run(dismiss(phone.queue()));
    expect(phone.queue()).toEqual([]);
  },
);

phoneTest(
  'a correction made offline by someone since removed cannot be admitted twice over',
  async (scene) => {
    const { eventId, organiser, agent, as, phone, save } = scene;
    const typo = await save({ amountPesewas: 50000 });
    await phone.run(
      queueAction('voidContribution', { eventId, contributionId: typo, reason: 'wrong amount' }),
    );
    const fixed = await save({ replacesId: typo });
    await as(organiser, 'removeMember', { userId: agent.uid });
    await phone.syncFully();

    expect(await scene.inbox(organiser, 'void_request')).toMatchObject([{ contributionId: typo }]);
    const admit = (contributionId) =>
      outcomeOf(as(organiser, 'admitContribution', { contributionId }));
    expect([await admit(typo), await admit(fixed)]).toEqual(['replacement-stands', 'ok']);
  },
);

phoneTest(
  'a queued void counts as unsynced, and a sent entry is not summed again',
  async ({ eventId, phone, save, record }) => {
    const [contributionId] = await record([{}]);
    await save();
    await phone.sync();
    await save({ amountPesewas: 700 });
    await phone.run(
      queueAction('requestVoid', { eventId, contributionId, reason: 'wrong amount' }),
    );
    expect(selectUnsyncedCount(phone.state())).toBe(3);
    expect(selectUncounted(phone.state(), eventId).filter(isToCome)).toMatchObject([
      { amountPesewas: 700 },
    ]);
  },
);

phoneTest(
  'a private gift is still known to the duplicate warning after the list has synced',
  async ({ eventId, phone, save }) => {
    const id = await save({ announce: 'none' });
    await phone.syncFully();
    await phone.open(eventId);
    await phone.run(syncLedger(eventId));
    expect(selectLatestGifts(phone.state(), eventId)).toMatchObject([{ id }]);
  },
);

phoneTest(
  'the queue is sent even while the phone wrongly says that it has no link',
  async ({ phone, save }) => {
    phone.dispatch(linkChanged(false));
    await save();
    await phone.syncFully();
    expect([phone.queue(), selectOnline(phone.state())]).toEqual([[], true]);
  },
);

// The phone's copy of a ledger.

import { selectEntries } from '../../src/store/ledger/selectors';
import { fetchWholeLedger, openLedger, syncLedger } from '../../src/store/ledger/thunks';
import { createPhone } from '../support/phone';
import { sceneTest } from '../support/server';

const copyTest = (title, count, body) =>
  sceneTest(title, async (scene) => {
    const { world, organiser, eventId } = scene;
    const ids = await scene.record(Array(count).fill({}));
    const phone = await createPhone(world, organiser);
    const catchUp = () => phone.open(eventId).then(() => phone.run(syncLedger(eventId)));
    await catchUp();
    await body({
      ...scene,
      ids,
      phone,
      catchUp,
      shown: () => selectEntries(phone.state(), eventId),
    });
  });

copyTest('it opens from storage, and then asks only for what changed', 520, async (scene) => {
  const { phone, eventId, shown } = scene;
  await phone.restart();
  phone.requests = [];
  await phone.run(syncLedger(eventId));
  expect([shown().length, phone.requests]).toEqual([520, []]);

  await scene.record([{}]);
  await scene.as(scene.organiser, 'voidContribution', {
    contributionId: scene.ids[0],
    reason: 'wrong amount',
  });
  await scene.catchUp();
  expect(phone.requests.at(-1).where).toContainEqual(['revision', '>', 520]);
  await phone.restart();
  await phone.run(openLedger(eventId));
  expect([shown().length, shown()[0].status]).toEqual([521, 'void']);
});

copyTest('it gives way when the queue needs the room', 30, async ({ phone, eventId }) => {
  phone.disk.room = phone.disk.used();
  expect((await phone.record(eventId)).outcome).toBe('ok');
  expect([...phone.disk.stored.keys()].join()).toMatch(/^(?!.*ledger).*events/);
});

copyTest('a damaged copy is fetched again rather than exported', 30, async ({ phone, eventId }) => {
  const { stored } = phone.disk;
  const key = [...stored.keys()].find((each) => each.endsWith('ledger#0'));
  stored.set(key, JSON.stringify(JSON.parse(stored.get(key)).slice(0, -1)));
  await phone.restart();
  expect(await phone.run(fetchWholeLedger(eventId), { kind: 'dead', after: 1 })).toBe(
    'unreachable',
  );
  expect((await phone.dispatch(fetchWholeLedger(eventId))).entries).toHaveLength(30);
});

copyTest('an export waits for this phone’s own entries', 1, async ({ phone, eventId }) => {
  await phone.record(eventId);
  expect(await phone.run(fetchWholeLedger(eventId))).toBe('sync-first');
});

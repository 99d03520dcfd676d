// No entry, however odd, stops an event's other gifts from being numbered.

import { DAY_MS } from '../../functions/domain/time';
import { expectSoundBooks, outcomeOf, sceneTest } from '../support/server';
import { breakWrites } from './breaking';
import { bookOf, search } from './reading';

const reason = 'wrong amount';
const SEVEN = Array(7).fill({});

const numbersOf = ({ entry }, ids) =>
  Promise.all(ids.map(async (id) => (await entry(id)).receiptSeq));

sceneTest(
  'a name that unfolds into a very long word is numbered, found and voided',
  async (scene) => {
    const { world, eventId, organiser, as, record } = scene;
    const names = ['㌖'.repeat(84), '㌖'.repeat(120), 'ﷺ'.repeat(120), '__name__', 'Ama'];
    const ids = await record(names.map((contributorName) => ({ contributorName })));
    expect(await numbersOf(scene, ids)).toEqual([1, 2, 3, 4, 5]);
    expect((await search(organiser, names[0])).map(({ id }) => id)).toContain(ids[0]);
    await as(organiser, 'voidContribution', { contributionId: ids[0], reason });
    await as(organiser, 'closeEvent');
    expect((await expectSoundBooks(world, eventId)).event).toMatchObject({
      status: 'closed',
      summary: { totalPesewas: 20000 },
    });
  },
);

sceneTest(
  'a gift is numbered though the server would not have accepted an optional value',
  async (scene) => {
    const { world, eventId, organiser, agent, as, upload, entry } = scene;
    const oddities = [
      { givenTo: 'Nobody listed' },
      { contributorPhone: '+233000000000' },
      { contributorPhone: '+999123456' },
      { createdAt: 'today' },
    ];
    const ids = await upload(oddities.map(() => ({})));
    await Promise.all(
      ids.map((id, at) => world.ctx.db.doc(`contributions/${id}`).update(oddities[at])),
    );
    await as(agent, 'drainEvent');
    expect(await Promise.all(ids.map(entry))).toMatchObject(
      oddities.map((kept, at) => ({ ...kept, receiptSeq: at + 1, givenAt: expect.any(Number) })),
    );
    await as(organiser, 'sendThanks', { wording: 'family' });
    expect(await world.list('smsLogs')).toEqual([]);
    await expectSoundBooks(world, eventId);
  },
);

sceneTest(
  '2,000 distinct days and recipients leave the ledger and the event the same size',
  async ({ world, organiser }) => {
    const eventId = await world.event(organiser, { daysOld: 2001 });
    const gifts = Array.from({ length: 2000 }, (_, at) => ({
      createdAt: Date.now() - at * DAY_MS,
      givenTo: `Child ${at}`,
    }));
    // Firestore stores every number in eight bytes.
    const sizeOf = async (path) =>
      JSON.stringify(await world.read(path)).replace(/:\d+/g, ':0').length;
    const sizes = () =>
      Promise.all([`events/${eventId}`, `events/${eventId}/book/ledger`].map(sizeOf));

    await world.record(eventId, organiser, gifts.slice(0, 10));
    const early = await sizes();
    const ids = await world.record(eventId, organiser, gifts.slice(10));
    expect(await sizes()).toEqual(early);
    expect((await world.read(`contributions/${ids.at(-1)}`)).givenAt).toBe(gifts.at(-1).createdAt);
    expect((await world.eventWithTotals(eventId)).summary.contributionCount).toBe(2000);
  },
);

sceneTest(
  'an entry that fails for an unforeseen cause is set aside, and can be admitted',
  async (scene) => {
    const { world, eventId, organiser, as, upload, entry } = scene;
    const ids = await upload(SEVEN);
    const contributionId = ids[2];
    const mend = breakWrites(
      world,
      (id, { status }) => id === contributionId && status === 'recorded',
    );
    await Promise.all(ids.map((id) => world.trigger('numberContribution', id)));

    expect(await numbersOf(scene, ids)).toEqual([1, 2, undefined, 3, 4, 5, 6]);
    expect(await entry(contributionId)).toMatchObject({
      status: 'conflict',
      conflictReason: 'set-aside',
      // By these a later entry of the same gift finds it.
      searchTerms: [`P-${contributionId.slice(0, 8).toUpperCase()}`],
    });
    expect((await expectSoundBooks(world, eventId)).event.summary).toMatchObject({
      totalPesewas: 30000,
      conflictPesewas: 5000,
    });
    expect(world.faults.splice(0)).toHaveLength(1);
    expect(await scene.inbox(organiser, 'conflict')).toHaveLength(1);

    mend();
    await as(organiser, 'admitContribution', { contributionId });
    expect((await expectSoundBooks(world, eventId)).event.summary.totalPesewas).toBe(35000);
  },
);

sceneTest(
  'an entry that cannot even be set aside stays pending, and blocks nothing',
  async (scene) => {
    const { world, eventId, organiser, agent, as, upload, record } = scene;
    const ids = await upload(SEVEN);
    const mend = breakWrites(world, (id) => id === ids[0]);
    await Promise.all(ids.map((id) => world.trigger('numberContribution', id)));
    ids.push(...(await record([{}])));
    expect(await numbersOf(scene, ids)).toEqual([undefined, 1, 2, 3, 4, 5, 6, 7]);
    for (const name of ['voidContribution', 'closeEvent', 'reopenEvent']) {
      expect(await outcomeOf(as(organiser, name, { contributionId: ids[1], reason }))).toBe('ok');
    }
    expect((await bookOf(scene, agent, { also: [['entries', ids[0]]] })).pending).toEqual([ids[0]]);
    expect(new Set(world.faults.splice(0).map(String))).toEqual(new Set(['Error: A write broke']));

    mend();
    await as(agent, 'drainEvent');
    expect(await numbersOf(scene, [ids[0]])).toEqual([8]);
    await expectSoundBooks(world, eventId);
  },
);

sceneTest(
  'an outage of the database sets nothing aside, and the trigger is tried again',
  async (scene) => {
    const { world, upload } = scene;
    const ids = await upload([{}, {}]);
    const outage = jest.spyOn(world.ctx.db, 'runTransaction').mockRejectedValue({ code: 14 });
    expect(await outcomeOf(world.trigger('numberContribution', ids[0]))).toBe(14);
    outage.mockRestore();
    await world.trigger('numberContribution', ids[0]);
    expect(await numbersOf(scene, ids)).toEqual([1, 2]);
  },
);

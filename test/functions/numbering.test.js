// Numbering, with triggers delivered as production delivers them: at once, shuffled and twice.

import { randomUUID } from 'node:crypto';
import { sample, shuffledSubarray } from 'fast-check';
import { inventGifts } from '../../dev/backend/gifts';
import { pendingEntry } from '../../dev/backend/world';
import { expectSoundBooks, outcomeOf, sceneTest, twice } from '../support/server';

const YEAR = new Date().getUTCFullYear();
const reason = 'wrong amount';

const shuffled = (list) =>
  sample(shuffledSubarray(list, { minLength: list.length }), { seed: 1, numRuns: 1 })[0];

const giftsOf = (person, count, seed) =>
  inventGifts({ count, seed, collectors: [person.uid], recipients: ['Widow'] });

sceneTest(
  'a repeated trigger gives one entry one number',
  async ({ world, upload, entry, event }) => {
    const [id] = await upload([{}]);
    await Promise.all(
      [world.ctx, world.ctx, world.instance()].map((ctx) =>
        world.trigger('numberContribution', id, ctx),
      ),
    );
    await world.trigger('numberContribution', id);
    expect(await entry(id)).toMatchObject({
      status: 'recorded',
      receiptNo: `AMA-${YEAR}-00001`,
      verifyCode: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{6}$/),
      reprintCount: 0,
    });
    expect(await event()).toMatchObject({
      nextSeq: 2,
      summary: { totalPesewas: 5000, contributionCount: 1 },
    });
  },
);

sceneTest(
  '10 collectors × 100 entries end with no gap, duplicate or stuck entry',
  async ({ world, organiser }) => {
    const collectors = await Promise.all(
      Array.from({ length: 10 }, (_, at) => world.person(`Collector ${at}`)),
    );
    const eventId = await world.event(organiser, {
      team: collectors.map((each) => [each, 'agent']),
      recipients: ['Widow'],
    });
    const instances = [world.ctx, world.instance()];
    const triggers = [];
    const queues = await Promise.all(
      collectors.map(async (collector, seed) => {
        const gifts = giftsOf(collector, 100, seed);
        const ids = [];
        while (gifts.length) {
          const batch = await world.upload(eventId, collector, gifts.splice(0, 10));
          ids.push(...batch);
          const deliver = (id, at) => world.trigger('numberContribution', id, instances[at % 2]);
          triggers.push(...shuffled([...batch, batch[0]]).map(deliver));
        }
        return ids;
      }),
    );
    await Promise.all(triggers);

    const { event, entries } = await expectSoundBooks(world, eventId);
    expect(event.summary.contributionCount).toBe(1000);
    const numberOf = new Map(entries.map(({ id, receiptSeq }) => [id, receiptSeq]));
    for (const numbers of queues.map((ids) => ids.map((id) => numberOf.get(id)))) {
      expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
    }
  },
);

sceneTest(
  'voids racing a burst, each action sent twice, leave the summary equal to a recount',
  async (scene) => {
    const { world, eventId, organiser, agent, as } = scene;
    const early = await scene.record(giftsOf(agent, 12, 1));
    const burst = await scene.upload(giftsOf(agent, 150, 2));
    const doomed = [early[0], early[11], burst[3], burst[149]];
    const voidAll = async () => {
      for (const contributionId of doomed)
        await as(organiser, 'voidContribution', { contributionId, reason });
      await as(agent, 'countReprint', { contributionId: early[1], requestId: 'once' });
    };
    await Promise.all([
      twice(voidAll),
      ...shuffled(burst).map((id) => world.trigger('numberContribution', id)),
    ]);

    const { event } = await expectSoundBooks(world, eventId);
    expect(event.summary).toMatchObject({ contributionCount: 158, voidCount: 4 });
    expect((await scene.entry(early[1])).reprintCount).toBe(1);
    expect(await scene.inbox(agent, 'void')).toHaveLength(4);
  },
);

sceneTest(
  'the contributor count follows names and phones through voids',
  async ({ organiser, as, record, event }) => {
    const ids = await record([
      { contributorPhone: '0241234567' },
      { contributorName: 'KOFI  mensah' },
      { contributorPhone: '0201234567' },
      { contributorName: 'K. Mensah', contributorPhone: '0201234567' },
    ]);
    const counts = [(await event()).summary.contributorCount];
    for (const at of [0, 2, 3, 1]) {
      await as(organiser, 'voidContribution', { contributionId: ids[at], reason });
      counts.push((await event()).summary.contributorCount);
    }
    expect(counts).toEqual([2, 1, 2, 1, 0]);
  },
);

sceneTest(
  'a malformed entry becomes a conflict and blocks nothing',
  async ({ world, eventId, organiser, agent, as, upload, entry }) => {
    const faults = [
      { amountPesewas: '50' },
      { contributorName: '\u200b' },
      { method: 'card' },
      { kind: 'pledge' },
    ];
    const broken = [
      ...faults.map((fault) => ({
        ...pendingEntry(eventId, agent),
        receivedAt: new Date(0),
        ...fault,
      })),
      { eventId, status: 'pending_sync' },
    ];
    const ids = broken.map(() => randomUUID());
    await Promise.all(
      broken.map((data, at) => world.ctx.db.doc(`contributions/${ids[at]}`).set(data)),
    );
    const [good] = await upload([{}]);
    await Promise.all([good, ...ids].map((id) => world.trigger('numberContribution', id)));

    expect((await entry(good)).receiptSeq).toBe(1);
    for (const id of ids)
      expect(await entry(id)).toMatchObject({ status: 'conflict', conflictReason: 'malformed' });
    expect(await outcomeOf(as(organiser, 'admitContribution', { contributionId: ids[0] }))).toBe(
      'malformed',
    );
    await as(organiser, 'voidContribution', { contributionId: ids[0], reason });
    await expectSoundBooks(world, eventId);
  },
);

sceneTest(
  'closing numbers what had arrived; later entries are conflicts to admit or void',
  async (scene) => {
    const { world, eventId, organiser, agent, announcer, as, entry, inbox } = scene;
    const [arrived] = await scene.upload([{}]);
    await twice(() => as(organiser, 'closeEvent'));
    const [kept, dropped] = await scene.record([{ amountPesewas: 300 }, { amountPesewas: 40 }]);
    expect((await entry(arrived)).status).toBe('recorded');
    expect(await entry(kept)).toMatchObject({
      status: 'conflict',
      conflictReason: 'event-closed',
      receiptNo: null,
    });
    expect((await scene.event()).summary).toMatchObject({
      totalPesewas: 5000,
      conflictCount: 2,
      conflictPesewas: 340,
    });
    const told = await Promise.all(
      [organiser, agent, announcer].map((person) => inbox(person, 'conflict')),
    );
    expect(told.map(({ length }) => length)).toEqual([1, 1, 0]);

    const admit = (contributionId) =>
      outcomeOf(as(organiser, 'admitContribution', { contributionId }));
    expect(await admit(kept)).toBe('reopen-first');
    await as(organiser, 'voidContribution', { contributionId: dropped, reason });
    await as(organiser, 'reopenEvent');
    expect([await admit(kept), await admit(kept), await admit(dropped)]).toEqual([
      'ok',
      'ok',
      'already-void',
    ]);
    expect((await expectSoundBooks(world, eventId)).event).toMatchObject({
      nextSeq: 3,
      summary: { totalPesewas: 5300, conflictCount: 0 },
    });
  },
);

sceneTest(
  'only an organiser names another collector, who must be on the team',
  async ({ organiser, agent, announcer, record, entry }) => {
    const [byAgent] = await record([{ collectorId: announcer.uid }]);
    const [forAgent, forNobody] = await record(
      [{ collectorId: agent.uid }, { collectorId: 'constructor' }],
      organiser,
    );
    expect((await entry(byAgent)).conflictReason).toBe('collector-not-allowed');
    expect(await entry(forAgent)).toMatchObject({ status: 'recorded', collectorId: agent.uid });
    expect(await entry(forNobody)).toMatchObject({
      conflictReason: 'collector-not-allowed',
      collectorId: organiser.uid,
    });
  },
);

sceneTest(
  'the year is the server’s, and the sequence outgrows five digits',
  async ({ world, eventId, record, entry }) => {
    await world.ctx.db.doc(`events/${eventId}/book/ledger`).update({ nextSeq: 100_000 });
    world.skip(Date.UTC(YEAR + 1, 0, 2) - Date.now());
    const [id] = await record([{ createdAt: 0 }]);
    expect((await entry(id)).receiptNo).toBe(`AMA-${YEAR + 1}-100000`);
  },
);

// What a correction keeps of the gift, and what its giver and the announcer hear of it.

import { announcerListsOf } from '../../functions/domain/reckoning';
import { DAY_MS } from '../../functions/domain/time';
import { sceneTest } from '../support/server';
import { bookOf, readAccounts } from './reading';

const GIVER = '+233551234567';
const WRONG = '+233201234567';

const correcting = (replacesId, values) => [
  { replacesId, correctionReason: 'a slip of the thumb', ...values },
];

const answer = ({ as, organiser }, contributionId, grant) =>
  as(organiser, 'answerVoidRequest', { contributionId, grant });

/** Sends what is queued, and gives it as `[to, the words before the receipt's details]`. */
async function texted({ world }) {
  await world.sendSms();
  return world.sent
    .splice(0)
    .map(({ to, text }) => [to, text.split(':')[0].replace(/AMA-\d{4}-0+/g, '')]);
}

sceneTest(
  'a removed agent’s gift keeps its collector, its time and its announced mark',
  async (scene) => {
    const { world, eventId, organiser, agent, announcer, as, record, entry } = scene;
    await world.ctx.db
      .doc(`events/${eventId}`)
      .update({ createdAt: new Date(Date.now() - 7 * DAY_MS) });
    const givenAt = Date.now() - 2 * DAY_MS;
    const [old] = await record([{ amountPesewas: 50000, createdAt: givenAt }]);
    await as(announcer, 'markAnnounced', { receiptSeq: 1, announced: true });
    await as(organiser, 'removeMember', { userId: agent.uid });
    const [fresh] = await record(correcting(old, { collectorId: agent.uid }), organiser);

    expect(await entry(fresh)).toMatchObject({
      status: 'recorded',
      recordedById: organiser.uid,
      givenAt,
      timeSource: null,
    });
    expect((await readAccounts(scene)).held).toEqual({ [agent.name]: 5000 });
    expect(announcerListsOf(await bookOf(scene, announcer))).toMatchObject({
      unread: [],
      announced: [{ receiptSeq: 2 }],
    });
  },
);

sceneTest('only an organiser’s correction moves a gift to another collector', async (scene) => {
  const { organiser, agent, announcer, record, entry } = scene;
  const [old] = await record([{}]);
  const [byAgent] = await record(correcting(old, { collectorId: announcer.uid }));
  await answer(scene, old, true);
  expect(await entry(byAgent)).toMatchObject({ status: 'recorded', collectorId: agent.uid });
  const [moved] = await record(correcting(byAgent, { collectorId: announcer.uid }), organiser);
  expect(await entry(moved)).toMatchObject({ status: 'recorded', collectorId: announcer.uid });
});

sceneTest('a mark that arrives after the correction reaches the new entry', async (scene) => {
  const { organiser, announcer, as, record } = scene;
  await record(correcting((await record([{}]))[0]), organiser);
  await as(announcer, 'markAnnounced', { receiptSeq: 1, announced: true });
  expect(announcerListsOf(await bookOf(scene, announcer))).toMatchObject({
    unread: [],
    announced: [{ receiptSeq: 2 }],
  });
});

for (const who of ['organiser', 'agent']) {
  sceneTest(
    `an ${who}’s change of recipient sends one corrected receipt and no VOID`,
    async (scene) => {
      const [old] = await scene.record([{ contributorPhone: GIVER }]);
      expect(await texted(scene)).toEqual([[GIVER, 'Receipt 1']]);
      await scene.as(scene.organiser, 'setAutoSms', { autoSms: who === 'agent' });
      await scene.record(
        correcting(old, { contributorPhone: GIVER, givenTo: 'Widow' }),
        scene[who],
      );
      if (who === 'agent') {
        expect(await texted(scene)).toEqual([]);
        await answer(scene, old, true);
        await answer(scene, old, true);
      }
      expect(await texted(scene)).toEqual([[GIVER, 'Corrected receipt 2 replaces 1']]);
    },
  );
}

sceneTest('a giver who never had the first receipt gets only the second', async (scene) => {
  const [old] = await scene.record([{ contributorPhone: GIVER }]);
  await scene.record(correcting(old, { contributorPhone: GIVER }), scene.organiser);
  expect(await texted(scene)).toEqual([[GIVER, 'Receipt 2']]);
});

sceneTest(
  'a number reported as wrong hears nothing more, before the grant or after',
  async (scene) => {
    const { organiser, as, record } = scene;
    const thank = () => as(organiser, 'sendThanks', { wording: 'family' });
    const [old] = await record([{ contributorPhone: WRONG }]);
    expect(await texted(scene)).toEqual([[WRONG, 'Receipt 1']]);
    // These thanks are still queued when the report comes.
    await thank();
    await record(correcting(old, { contributorPhone: GIVER }));
    expect(await texted(scene)).toEqual([]);
    await thank();
    expect([await texted(scene), (await as(organiser, 'thanksProgress')).reach]).toEqual([[], 0]);

    await answer(scene, old, true);
    expect(await texted(scene)).toEqual([[GIVER, 'Receipt 2']]);
    await thank();
    expect(await texted(scene)).toEqual([[GIVER, 'Funeral of Ama']]);
  },
);

sceneTest(
  'a receipt still queued when its number is reported goes only if that is declined',
  async (scene) => {
    const [old] = await scene.record([{ contributorPhone: GIVER }]);
    for (const expected of [[[GIVER, 'Receipt 1']], []]) {
      await scene.record(correcting(old, { contributorPhone: WRONG }));
      expect(await texted(scene)).toEqual([]);
      await answer(scene, old, false);
      expect(await texted(scene)).toEqual(expected);
    }
  },
);

sceneTest(
  'a wish for privacy takes effect before the grant, and outlasts a decline',
  async (scene) => {
    const { announcer, record } = scene;
    const gift = { contributorName: 'Shy Giver', amountPesewas: 7700 };
    const [old] = await record([gift]);
    const { role, cursor, announcements } = await bookOf(scene, announcer);
    expect(announcements).toMatchObject([{ id: '1', contributorName: 'Shy Giver' }]);
    const expectWithdrawn = async () => {
      const page = await bookOf(scene, announcer, { role, after: cursor, seen: cursor });
      expect(page.announcements).toEqual([{ id: '1', revision: expect.any(Number) }]);
      expect(page.totals).toMatchObject({ totalPesewas: 0, privateCount: 1 });
      expect(JSON.stringify(page)).not.toMatch(/Shy|\b7700\b/);
    };
    await record(correcting(old, { ...gift, announce: 'none' }));
    await expectWithdrawn();
    await answer(scene, old, false);
    await record(correcting(old, { ...gift, announce: 'full' }));
    await expectWithdrawn();
  },
);

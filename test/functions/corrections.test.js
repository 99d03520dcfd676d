// Requests for voids, replacements, and what the announcer sees of them.

import { outcomeOf, sceneTest } from '../support/server';

const reason = 'wrong amount';
const contributorPhone = '0551234567';

sceneTest(
  'a declined request leaves the entry, tells the agent, and releases its SMS once',
  async (scene) => {
    const { world, organiser, agent, as, inbox } = scene;
    const [contributionId] = await scene.record([{ contributorPhone, held: true }]);
    const ask = (requestId) => as(agent, 'requestVoid', { contributionId, reason, requestId });
    const answer = (grant) =>
      outcomeOf(as(organiser, 'answerVoidRequest', { contributionId, grant }));
    await ask('first');
    expect(await inbox(organiser, 'void_request')).toHaveLength(1);
    expect(await world.list('smsLogs')).toEqual([]);

    expect([await answer(false), await answer(false), await answer(true)]).toEqual([
      'ok',
      'ok',
      'already-answered',
    ]);
    await ask('first');
    expect(await inbox(organiser, 'void_request')).toEqual([]);
    expect(await inbox(agent, 'void_declined')).toHaveLength(1);
    await world.sendSms();

    await ask('second');
    await answer(false);
    await world.sendSms();
    expect(world.sent).toHaveLength(1);
    expect((await scene.entry(contributionId)).status).toBe('recorded');
  },
);

sceneTest(
  'a void needs a reason, and the first one stands',
  async ({ organiser, as, record, entry }) => {
    const [contributionId] = await record([{}]);
    const attempt = (text) =>
      outcomeOf(as(organiser, 'voidContribution', { contributionId, reason: text }));
    expect([
      await attempt('  oops  '),
      await attempt(reason),
      await attempt('another reason'),
    ]).toEqual(['text-too-short', 'ok', 'ok']);
    expect(await entry(contributionId)).toMatchObject({
      voidReason: reason,
      voidedBy: organiser.uid,
    });
  },
);

sceneTest(
  'a replacement and its original point to each other, unless it is someone else’s',
  async ({ announcer, record, entry }) => {
    const [old] = await record([{}]);
    const [meddling] = await record([{ replacesId: old }], announcer);
    expect((await entry(meddling)).replacesId).toBeNull();
    expect((await entry(old)).replacedById).toBeUndefined();

    const [fresh] = await record([{ replacesId: old }]);
    expect(await entry(old)).toMatchObject({
      replacedById: fresh,
      replacedByNo: (await entry(fresh)).receiptNo,
    });
    expect((await entry(fresh)).replacesNo).toBe((await entry(old)).receiptNo);
  },
);

sceneTest('the announcer’s list and the last ten leave out what was withheld', async (scene) => {
  const { world, eventId, organiser, agent, announcer, as } = scene;
  const list = () => world.list(`events/${eventId}/announcements`);
  const [contributionId] = await scene.record([
    { from: 'Kumasi', givenTo: 'Widow' },
    { contributorName: 'Modest', announce: 'name_only', kind: 'in_kind', item: 'A cow' },
    { contributorName: 'Secret', announce: 'none', from: 'Hidden Town' },
  ]);
  expect(await list()).toMatchObject([
    {
      contributorName: 'Kofi Mensah',
      from: 'Kumasi',
      givenTo: 'Widow',
      gift: { amountPesewas: 5000 },
      announced: false,
    },
    { contributorName: 'Modest', gift: null },
  ]);
  expect(JSON.stringify([await list(), await scene.event()])).not.toMatch(/cow|Secret|Hidden/);

  await as(announcer, 'markAnnounced', { receiptSeq: 1, announced: true });
  await as(agent, 'requestVoid', { contributionId, reason, requestId: 'ask' });
  expect((await list())[0]).toMatchObject({ announced: true, queried: true });
  await as(organiser, 'answerVoidRequest', { contributionId, grant: true });
  await as(announcer, 'markAnnounced', { receiptSeq: 1, announced: false });
  expect(await list()).toMatchObject([{ contributorName: 'Modest' }]);
});

sceneTest(
  'a gift that two people re-enter counts once',
  async ({ organiser, agent, as, record, entry, event }) => {
    const [contributionId] = await record([{ amountPesewas: 50000 }]);
    await as(agent, 'requestVoid', { contributionId, reason, requestId: 'ask' });
    await as(organiser, 'answerVoidRequest', { contributionId, grant: true });
    const [first] = await record([{ replacesId: contributionId }], organiser);
    const [second] = await record([{ replacesId: contributionId }]);
    expect(await entry(second)).toMatchObject({
      status: 'conflict',
      conflictReason: 'already-replaced',
    });
    expect((await entry(contributionId)).replacedById).toBe(first);
    expect((await event()).summary.totalPesewas).toBe(5000);
  },
);

sceneTest(
  'an entry that was re-entered is not texted, and its void cannot be declined',
  async ({ organiser, agent, as, record }) => {
    const [contributionId] = await record([{ contributorPhone, held: true }]);
    await as(agent, 'requestVoid', { contributionId, reason, requestId: 'ask' });
    const [replacement] = await record([{ replacesId: contributionId }]);
    const decline = () =>
      outcomeOf(as(organiser, 'answerVoidRequest', { contributionId, grant: false }));
    expect(await outcomeOf(as(agent, 'textReceipt', { contributionId, requestId: 'text' }))).toBe(
      'void-requested',
    );
    expect(await decline()).toBe('replacement-stands');
    await as(organiser, 'voidContribution', { contributionId: replacement, reason });
    expect(await decline()).toBe('ok');
  },
);

// Voids and requests for them, and what organisers and the announcer see of them.

import { attentionOf } from '../../functions/domain/attention';
import { memberName } from '../../functions/domain/event';
import { outcomeOf, sceneTest } from '../support/server';
import { bookOf } from './reading';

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
    const requests = async () => attentionOf(await bookOf(scene, organiser)).requests;
    await ask('first');
    expect(await requests()).toMatchObject([{ entry: { id: contributionId } }]);
    expect(await world.list('smsLogs')).toEqual([]);

    expect([await answer(false), await answer(false), await answer(true)]).toEqual([
      'ok',
      'ok',
      'already-answered',
    ]);
    await ask('first');
    expect(await requests()).toEqual([]);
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

sceneTest('a new owner finds an open request, who asked and the new values', async (scene) => {
  const { world, organiser, agent, announcer, as, record } = scene;
  const [old] = await record([{ amountPesewas: 50000 }]);
  const [fresh] = await record([{ replacesId: old, correctionReason: reason, givenTo: 'Widow' }]);
  const { role, cursor, revision } = await bookOf(scene, announcer);
  await as(organiser, 'handOverEvent', { userId: announcer.uid });
  await as(organiser, 'leaveEvent');

  const book = await bookOf(scene, announcer, { role, after: cursor, seen: revision });
  const { requests } = attentionOf(book);
  expect(requests).toMatchObject([
    {
      entry: { id: old, amountPesewas: 50000, voidRequest: { id: fresh, reason } },
      proposal: { id: fresh, amountPesewas: 5000, givenTo: 'Widow' },
    },
  ]);
  expect(memberName(book.event, requests[0].entry.voidRequest.by)).toBe(agent.name);
  expect(book.totals).toMatchObject({ totalPesewas: 50000, requestCount: 1 });
  expect(await world.list('notifications', { userId: announcer.uid })).toMatchObject([
    { message: 'madeOwner' },
  ]);

  await as(announcer, 'answerVoidRequest', { contributionId: old, grant: true });
  expect((await scene.event()).summary).toMatchObject({ totalPesewas: 5000, requestCount: 0 });
});

sceneTest('the announcer’s list and the last ten leave out what was withheld', async (scene) => {
  const { organiser, agent, announcer, as } = scene;
  const list = async () =>
    (await bookOf(scene, announcer)).announcements
      .filter(({ receiptSeq }) => receiptSeq)
      .sort((a, b) => a.receiptSeq - b.receiptSeq);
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
  expect(JSON.stringify([await bookOf(scene, announcer), await scene.event()])).not.toMatch(
    /cow|Secret|Hidden/,
  );

  await as(announcer, 'markAnnounced', { receiptSeq: 1, announced: true });
  await as(agent, 'requestVoid', { contributionId, reason, requestId: 'ask' });
  expect((await list())[0]).toMatchObject({ announced: true, queried: true });
  await as(organiser, 'answerVoidRequest', { contributionId, grant: true });
  await as(announcer, 'markAnnounced', { receiptSeq: 1, announced: false });
  expect(await list()).toMatchObject([{ contributorName: 'Modest' }]);
});

sceneTest(
  'an entry whose correction waits is not texted until that is declined',
  async ({ world, organiser, agent, as, record }) => {
    const [contributionId] = await record([{ contributorPhone, held: true }]);
    const [proposal] = await record([
      { contributorPhone, replacesId: contributionId, correctionReason: reason },
    ]);
    const text = (id) =>
      outcomeOf(as(agent, 'textReceipt', { contributionId: id, requestId: 'text' }));
    expect([await text(contributionId), await text(proposal)]).toEqual([
      'void-requested',
      'not-recorded',
    ]);
    expect(await world.list('smsLogs')).toEqual([]);
    await as(organiser, 'answerVoidRequest', { contributionId, grant: false });
    expect(await world.list('smsLogs')).toMatchObject([{ contributionId, purpose: 'receipt' }]);
  },
);

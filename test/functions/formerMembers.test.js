// What someone who has left a team can still file, and how an organiser stops it.

import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { pendingEntry } from '../../dev/backend/world';
import { PAGE } from '../../functions/src/common/store';
import { expectSoundBooks, outcomeOf, sceneTest, twice } from '../support/server';

const reason = 'Not a real gift';

const ask = ({ agent, as }, contributionId, requestId = randomUUID()) =>
  outcomeOf(as(agent, 'requestVoid', { contributionId, reason, requestId }));

sceneTest(
  'a former member’s conflict is filed under their own name',
  async ({ organiser, agent, announcer, as, record, entry }) => {
    const [contributionId] = await record([{}], announcer);
    await as(organiser, 'voidContribution', { contributionId, reason });
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await as(organiser, 'removeMember', { userId: agent.uid });
    for (const replacesId of [null, contributionId]) {
      const [id] = await record([{ collectorId: announcer.uid, replacesId }]);
      expect(await entry(id)).toMatchObject({
        replacesId,
        conflictReason: 'member-removed',
        collectorId: agent.uid,
      });
    }
  },
);

sceneTest('a former member cannot reopen a declined request, in any way', async (scene) => {
  const { world, eventId, organiser, agent, as, record, entry } = scene;
  const [contributionId] = await record([{}]);
  await as(organiser, 'removeMember', { userId: agent.uid });
  expect(await ask(scene, contributionId, 'first')).toBe('ok');
  await as(organiser, 'answerVoidRequest', { contributionId, grant: false });
  expect(await ask(scene, contributionId, 'first')).toBe('ok');
  expect(await ask(scene, contributionId)).toBe('already-answered');

  const correct = async (replacesId) =>
    entry((await record([{ replacesId, correctionReason: reason, announce: 'none' }]))[0]);
  const correction = await correct(contributionId);
  expect([correction.status, (await correct(correction.id)).status]).toEqual(['void', 'void']);
  expect(await entry(contributionId)).toMatchObject({
    status: 'recorded',
    announce: 'full',
    voidRequest: { id: 'first', status: 'declined' },
  });
  await expectSoundBooks(world, eventId);
});

sceneTest(
  'stopping voids all their conflicts and declines their requests, and nobody else’s',
  async (scene) => {
    const { world, eventId, organiser, agent, announcer, as, record, entry } = scene;
    const [asked, corrected] = await record([{}, {}]);
    const [contributionId] = await record([{}], announcer);
    await as(announcer, 'requestVoid', { contributionId, reason, requestId: 'fair' });
    await as(organiser, 'removeMember', { userId: agent.uid });
    await as(organiser, 'closeEvent');
    await record([{ amountPesewas: 700 }], announcer);
    const [conflict] = await record(Array(PAGE + 1).fill({}));
    await record([corrected, conflict].map((id) => ({ replacesId: id, correctionReason: reason })));
    await ask(scene, asked);
    const inboxes = await world.list('notifications');

    await twice(() => as(organiser, 'stopFormerMember', { userId: agent.uid, reason }));
    const { event, entries } = await expectSoundBooks(world, eventId);
    expect(event.summary).toMatchObject({
      totalPesewas: 15000,
      conflictPesewas: 700,
      requestCount: 1,
    });
    expect(entries.filter(({ status }) => status === 'void')).toHaveLength(PAGE + 3);
    expect(await entry(conflict)).toMatchObject({ voidReason: reason, voidedBy: organiser.uid });
    expect(await world.list('notifications')).toEqual(inboxes);
  },
);

sceneTest('someone who is stopped files nothing more, unless they join again', async (scene) => {
  const { world, eventId, organiser, agent, as } = scene;
  const [own] = await scene.record([{}]);
  const db = world.clientOf(agent);
  const gift = { ...pendingEntry(eventId, agent), receivedAt: serverTimestamp() };
  const file = async () => [
    await outcomeOf(setDoc(doc(db, 'contributions', randomUUID()), gift)),
    await ask(scene, own),
  ];
  const stop = () => outcomeOf(as(organiser, 'stopFormerMember', { userId: agent.uid, reason }));
  const inviteBack = async (accept) => {
    await as(organiser, 'inviteMember', { phone: agent.phone, role: 'agent' });
    await as(agent, 'answerInvitation', { accept });
  };
  expect(await stop()).toBe('still-a-member');
  await as(agent, 'leaveEvent');
  expect(await file()).toEqual(['ok', 'ok']);
  expect(await stop()).toBe('ok');
  expect(await world.list('contributions', { status: 'void' })).toHaveLength(1);
  expect(await file()).toEqual(['permission-denied', 'not-allowed']);
  await inviteBack(false);
  expect(await file()).toEqual(['permission-denied', 'not-allowed']);
  await inviteBack(true);
  expect(await file()).toEqual(['ok', 'ok']);
});

// Nobody can seize an event, or erase what others recorded in it.

import { roleOf } from '../../functions/domain/roles';
import { expectSoundBooks, outcomeOf, sceneTest } from '../support/server';
import { beforeTransaction } from './breaking';

async function expectReceiptsVerify({ world, eventId }, count) {
  expect(await world.list('contributions', { eventId })).toHaveLength(count);
  for (const { receiptNo, verifyCode } of (await expectSoundBooks(world, eventId)).entries) {
    const { html } = await world.page('verify', { query: { no: receiptNo, code: verifyCode } });
    expect(html).toContain('This contribution is in the books.');
  }
}

sceneTest(
  'a co-organiser cannot demote, remove or replace the owner',
  async ({ organiser, agent, as, event }) => {
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    const before = await event();
    expect([
      await outcomeOf(as(agent, 'changeRole', { userId: organiser.uid, role: 'agent' })),
      await outcomeOf(as(agent, 'removeMember', { userId: organiser.uid })),
      await outcomeOf(as(agent, 'handOverEvent', { userId: agent.uid })),
    ]).toEqual(['owner-stays', 'owner-stays', 'not-allowed']);
    expect(await event()).toEqual(before);
  },
);

sceneTest('an event in which another recorded outlives every account', async (scene) => {
  const { world, organiser, agent, announcer, as } = scene;
  await scene.record([{}, { contributorPhone: '0551234567' }]);
  for (const { uid } of [agent, announcer]) await as(organiser, 'removeMember', { userId: uid });
  await organiser.deleteAccount();
  await expectReceiptsVerify(scene, 2);
  expect(await scene.event()).toMatchObject({ status: 'closed', ownerId: null, memberIds: [] });
  await world.sendSms();
  expect(world.sent).toHaveLength(1);

  await agent.deleteAccount();
  await expectReceiptsVerify(scene, 2);
  const everything = JSON.stringify(await world.dump());
  for (const { uid, name } of [organiser, agent])
    expect(everything).not.toMatch(new RegExp(`${uid}|${name}`));
});

sceneTest(
  'an event that is left with no members withdraws its invitations',
  async ({ world, organiser, agent, announcer, as, record, inbox }) => {
    const guest = await world.person('Kwame Antwi');
    await record([{}]);
    for (const { uid } of [agent, announcer]) await as(organiser, 'removeMember', { userId: uid });
    for (const { phone } of [guest, agent])
      await as(organiser, 'inviteMember', { phone, role: 'organiser' });
    await organiser.deleteAccount();
    for (const person of [guest, agent]) {
      expect(await inbox(person, 'invite')).toEqual([]);
      expect(await outcomeOf(as(person, 'answerInvitation', { accept: true }))).toBe(
        'invitation-gone',
      );
    }
  },
);

sceneTest(
  'an event handed to someone whose account is being deleted goes back to an organiser',
  async ({ world, organiser, agent, announcer, as, event }) => {
    const { memberIds } = await event();
    const [bystander, leaver, owner] = memberIds.map((id) =>
      [organiser, agent, announcer].find(({ uid }) => uid === id),
    );
    await as(organiser, 'handOverEvent', { userId: owner.uid });
    await as(owner, 'changeRole', { userId: bystander.uid, role: 'agent' });
    beforeTransaction(world, 2, () => as(owner, 'handOverEvent', { userId: leaver.uid }));
    await leaver.deleteAccount();
    const after = await event();
    expect([after.ownerId, roleOf(after, bystander.uid)]).toEqual([owner.uid, 'agent']);
  },
);

sceneTest(
  'a user learns beforehand what deleting their account does to each event',
  async ({ world, eventId, organiser, agent }) => {
    const own = await world.event(organiser, { name: 'Memorial of Esi' });
    const kept = await world.event(organiser, { name: 'Burial of Yaa', team: [[agent, 'agent']] });
    await world.record(own, organiser);
    await world.record(kept, organiser, [{ collectorId: agent.uid }]);
    await agent.call('leaveEvent', { eventId: kept });
    expect(await organiser.call('planDeletion')).toEqual({
      toHandOver: [{ id: eventId, name: 'Funeral of Ama' }],
      toDelete: [{ id: own, name: 'Memorial of Esi' }],
      toKeep: [{ id: kept, name: 'Burial of Yaa' }],
    });
    expect(await agent.call('planDeletion')).toEqual({ toHandOver: [], toDelete: [], toKeep: [] });
  },
);

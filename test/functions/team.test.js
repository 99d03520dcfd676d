// Events and their teams.

import { anyPhone } from '../../dev/backend/world';
import { RECENTLY_MS, notHeardFrom } from '../../functions/domain/attention';
import { LIMITS } from '../../functions/domain/limits';
import { roleOf } from '../../functions/domain/roles';
import { outcomeOf, sceneTest } from '../support/server';
import { bookOf } from './reading';

const DETAILS = { name: 'Funeral of Ama', type: 'funeral', date: '2027-01-09' };

sceneTest(
  'an event sent twice is one event, with a prefix unlike its creator’s others',
  async ({ world, organiser }) => {
    const create = (changes) =>
      organiser.call('createEvent', { id: 'form', ...DETAILS, ...changes });
    const [first, second] = [await create(), await create()];
    expect(second.event.id).toBe(first.event.id);
    expect(await outcomeOf(create({ name: 'Renamed since' }))).toBe('already-saved');
    expect(await outcomeOf(create({ id: 'next', date: '2027-02-30' }))).toBe('date-invalid');
    expect((await world.list('events')).map((event) => event.receiptPrefix).sort()).toEqual([
      'AMA',
      'AMF',
    ]);
  },
);

sceneTest(
  'a number with no account finds its invitation on signing up',
  async ({ world, organiser, as, inbox, event }) => {
    const phone = anyPhone();
    await as(organiser, 'inviteMember', { phone, role: 'agent' });
    await as(organiser, 'inviteMember', { phone, role: 'announcer' });
    const guest = await world.person('Kwame Antwi', phone);
    expect(await inbox(guest, 'invite')).toMatchObject([{ eventName: 'Funeral of Ama' }]);
    await as(guest, 'answerInvitation', { accept: true, role: 'organiser' });
    expect(roleOf(await event(), guest.uid)).toBe('announcer');
    expect(await outcomeOf(as(organiser, 'inviteMember', { phone, role: 'agent' }))).toBe(
      'already-member',
    );
  },
);

sceneTest(
  'a cancelled invitation cannot be accepted, and a former member stays one',
  async ({ world, eventId, organiser, agent, as }) => {
    await as(agent, 'leaveEvent');
    await as(organiser, 'inviteMember', { phone: agent.phone, role: 'agent' });
    await as(organiser, 'cancelInvitation', { userId: agent.uid });
    expect(await outcomeOf(as(agent, 'answerInvitation', { accept: true }))).toBe(
      'invitation-gone',
    );
    expect(await world.read(`memberships/${eventId}_${agent.uid}`)).toMatchObject({
      status: 'removed',
      wasActive: true,
    });
  },
);

sceneTest(
  'the last organiser cannot leave, step down or be removed before handing over',
  async ({ organiser, agent, as, event }) => {
    const userId = organiser.uid;
    for (const name of ['leaveEvent', 'changeRole', 'removeMember']) {
      expect(await outcomeOf(as(organiser, name, { userId, role: 'agent' }))).toBe(
        'hand-over-first',
      );
    }
    await as(organiser, 'handOverEvent', { userId: agent.uid });
    expect(await outcomeOf(as(organiser, 'handOverEvent', { userId }))).toBe('not-allowed');
    await as(organiser, 'leaveEvent');
    expect(await event()).toMatchObject({
      ownerId: agent.uid,
      roster: { [agent.uid]: { role: 'organiser' } },
    });
  },
);

sceneTest(
  'when two organisers remove each other at once, one remains',
  async ({ organiser, agent, announcer, as, event }) => {
    const pair = [agent, announcer];
    for (const { uid } of pair)
      await as(organiser, 'changeRole', { userId: uid, role: 'organiser' });
    const outcomes = await Promise.all([
      outcomeOf(as(agent, 'removeMember', { userId: announcer.uid })),
      outcomeOf(as(announcer, 'removeMember', { userId: agent.uid })),
    ]);
    expect([...outcomes].sort()).toEqual(['not-allowed', 'ok']);
    expect(new Set((await event()).memberIds)).toEqual(
      new Set([organiser.uid, pair[outcomes.indexOf('ok')].uid]),
    );
  },
);

sceneTest(
  'removal numbers what had arrived, and makes later entries conflicts',
  async ({ organiser, agent, as, upload, record, entry }) => {
    const [before] = await upload([{}]);
    await as(organiser, 'removeMember', { userId: agent.uid });
    const [after] = await record([{}]);
    expect([await entry(before), await entry(after)]).toMatchObject([
      { status: 'recorded' },
      { conflictReason: 'member-removed' },
    ]);
  },
);

sceneTest(
  'a recipient taken off the list is still accepted from a phone that was offline',
  async ({ organiser, as, record, entry, event }) => {
    await as(organiser, 'removeRecipient', { name: 'Widow' });
    const [id] = await record([{ givenTo: 'Widow' }]);
    expect((await entry(id)).status).toBe('recorded');
    await as(organiser, 'addRecipient', { name: 'WIDOW ' });
    await as(organiser, 'addRecipient', { name: 'widow' });
    expect((await event()).recipients).toEqual(['Widow']);
  },
);

sceneTest(
  'a new name reaches each event’s team, and changes nothing else of a profile',
  async ({ world, agent, event }) => {
    const rename = (displayName) =>
      outcomeOf(agent.call('setName', { displayName, phone: '+233200000001', hasPassword: true }));
    const displayName = 'ɛ'.repeat(LIMITS.name);
    expect(await Promise.all(['', `${displayName}a`, 5, displayName].map(rename))).toEqual([
      'name-empty',
      'text-too-long',
      'not-text',
      'ok',
    ]);
    expect(await world.read(`users/${agent.uid}`)).toMatchObject({
      displayName,
      phone: agent.phone,
      hasPassword: false,
    });
    expect((await event()).roster[agent.uid]).toMatchObject({ name: displayName, role: 'agent' });
  },
);

sceneTest(
  'a user marks only their own inbox items as read',
  async ({ world, organiser, agent, as }) => {
    await as(organiser, 'closeEvent');
    const ids = (await world.list('notifications')).map(({ id }) => id);
    await agent.call('markRead', { ids: [...ids, 'withdrawn'] });
    expect(ids).toHaveLength(3);
    expect(await world.list('notifications', { read: true })).toMatchObject([
      { userId: agent.uid },
    ]);
  },
);

sceneTest('organisers learn whose phones have not been heard from', async (scene) => {
  const { world, organiser, agent, announcer, as } = scene;
  const unheard = async () => {
    const { event, syncedAt } = await bookOf(scene, organiser);
    return notHeardFrom(event, syncedAt, world.ctx.now()).map(({ name }) => name);
  };
  const report = (...people) => Promise.all(people.map((each) => as(each, 'reportSynced')));
  await report(organiser, agent);
  expect(await unheard()).toEqual([announcer.name]);
  world.skip(RECENTLY_MS + 1);
  await report(organiser, announcer);
  expect(await unheard()).toEqual([agent.name]);

  await report(agent);
  world.skip(1000);
  await as(organiser, 'removeMember', { userId: agent.uid });
  expect(await unheard()).toEqual([agent.name]);
  await report(agent);
  world.skip(1000);
  await as(organiser, 'closeEvent');
  await report(organiser);
  world.skip(10 * RECENTLY_MS);
  expect(await unheard()).toEqual([announcer.name]);
});

sceneTest(
  'members and events are refused past their limits',
  async ({ world, eventId, organiser, as }) => {
    const { db } = world.ctx;
    const batch = db.batch();
    for (let held = 3; held < LIMITS.members - 1; held += 1)
      batch.set(db.doc(`memberships/${held}`), { eventId, status: 'invited' });
    for (let held = 1; held < LIMITS.events - 1; held += 1)
      batch.set(db.doc(`events/${held}`), { memberIds: [organiser.uid] });
    await batch.commit();
    const invite = () =>
      outcomeOf(as(organiser, 'inviteMember', { phone: anyPhone(), role: 'agent' }));
    const create = (id) => outcomeOf(organiser.call('createEvent', { id, ...DETAILS }));
    expect([await invite(), await invite()]).toEqual(['ok', 'too-many-members']);
    expect([await create('last'), await create('over')]).toEqual(['ok', 'too-many-events']);
  },
);

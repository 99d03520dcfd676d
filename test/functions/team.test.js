// Events and their teams.

import { anyPhone } from '../../dev/backend/world';
import { LIMITS } from '../../functions/domain/limits';
import { roleOf } from '../../functions/domain/roles';
import { outcomeOf, sceneTest } from '../support/server';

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
  async ({ organiser, agent, as, event }) => {
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    const outcomes = await Promise.all([
      outcomeOf(as(organiser, 'removeMember', { userId: agent.uid })),
      outcomeOf(as(agent, 'removeMember', { userId: organiser.uid })),
    ]);
    expect([...outcomes].sort()).toEqual(['not-allowed', 'ok']);
    const after = await event();
    expect(after.ownerId).toBe([organiser, agent][outcomes.indexOf('ok')].uid);
    expect(after.memberIds.filter((id) => roleOf(after, id) === 'organiser')).toEqual([
      after.ownerId,
    ]);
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

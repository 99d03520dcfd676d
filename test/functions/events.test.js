// Changing an event's details, and deleting one.

import { anyPhone } from '../../dev/backend/world';
import { outcomeOf, sceneTest } from '../support/server';
import { beforeTransaction } from './breaking';
import { BANK, EXPENSE, move, pledge } from './inputs';

const FORM = { name: 'Funeral of Ama', type: 'funeral', date: '2027-01-09' };
const name = 'Funeral of Ama Serwaa';

/** Saves a form that was opened before any other change. */
const save = ({ as, organiser }, changes, person = organiser) =>
  as(person, 'updateEvent', { ...FORM, ...changes, changed: Object.keys(changes) });

const namesInInboxes = async (world) =>
  (await world.list('notifications')).map(({ eventName }) => eventName).sort();

sceneTest('a save changes only what its form changed', async (scene) => {
  const { organiser, agent, as, event } = scene;
  const corrected = { name, date: '2027-01-16' };
  await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
  await save(scene, corrected);
  await save(scene, { venue: 'Bantama' }, agent);
  expect(await event()).toMatchObject({ ...corrected, venue: 'Bantama' });
  await Promise.all([save(scene, { venue: '' }, agent), save(scene, { type: 'memorial' })]);
  await save(scene, {});
  expect(await event()).toMatchObject({ ...corrected, venue: null, type: 'memorial' });
  const forged = { ...FORM, ownerId: agent.uid, changed: ['ownerId'] };
  expect(await outcomeOf(as(agent, 'updateEvent', forged))).toBe('choice-missing');
});

sceneTest('a new name reaches that event’s invitations and inbox items', async (scene) => {
  const { world, eventId, organiser, as } = scene;
  for (const id of [eventId, await world.event(organiser, { name: 'Memorial of Esi' })])
    await as(organiser, 'inviteMember', { eventId: id, phone: anyPhone(), role: 'agent' });
  await as(organiser, 'closeEvent');
  await save(scene, { name });
  expect(await namesInInboxes(world)).toEqual([...Array(4).fill(name), 'Memorial of Esi']);
});

sceneTest('a slow save does not put an earlier name back in the inbox', async (scene) => {
  const { world, organiser, as } = scene;
  await as(organiser, 'inviteMember', { phone: anyPhone(), role: 'agent' });
  beforeTransaction(world, 2, () => save(scene, { name }));
  await save(scene, { venue: 'Bantama' });
  expect(await namesInInboxes(world)).toEqual([name]);
});

sceneTest('the prefix follows the honoree until the first receipt', async (scene) => {
  const { world, organiser } = scene;
  const eventId = await world.event(organiser, { honoree: 'Kfoi Mensah' });
  const prefixAfter = async (honoree) => {
    await organiser.call('updateEvent', { eventId, ...FORM, honoree, changed: ['honoree'] });
    return (await world.read(`events/${eventId}`)).receiptPrefix;
  };
  // The organiser's other event has AMA.
  expect(await prefixAfter('Ama Serwaa')).toBe('AMS');
  expect(await prefixAfter('Kofi Mensa')).toBe('KOF');
  expect(await prefixAfter('Kofi Mensah')).toBe('KOF');
  const [id] = await world.record(eventId, organiser);
  expect((await scene.entry(id)).receiptNo).toMatch(/^KOF-\d{4}-00001$/);
  expect(await prefixAfter('Yaw Mensah')).toBe('KOF');
});

sceneTest(
  'an event with no records is deleted in one step, and its team is told',
  async ({ world, eventId, organiser, agent, announcer, as }) => {
    await as(organiser, 'inviteMember', { phone: anyPhone(), role: 'agent' });
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await as(organiser, 'setKeeping', { name: 'Widow', keeps: true, requestId: 'keep' });
    const { db } = world.ctx;
    const runTransaction = db.runTransaction.bind(db);
    db.runTransaction = (work) =>
      runTransaction(work).then(() => Promise.reject({ code: 'crash' }));
    expect(await outcomeOf(as(organiser, 'deleteEvent'))).toBe('crash');
    expect(await outcomeOf(as(organiser, 'deleteEvent'))).toBe('event-gone');

    const left = Object.entries(await world.dump())
      .filter((each) => JSON.stringify(each).includes(eventId))
      .map(([path, { userId, message }]) => (message ? `${userId} ${message}` : path));
    expect(left.sort()).toEqual([agent, announcer].map(({ uid }) => `${uid} eventDeleted`).sort());
  },
);

for (const [what, prepare] of Object.entries({
  'a void gift': async ({ organiser, as, record }) => {
    const [contributionId] = await record([{}]);
    await as(organiser, 'voidContribution', { contributionId, reason: 'Only a trial' });
  },
  'an expense': ({ organiser, as }) => as(organiser, 'recordExpense', { id: 'paid', ...EXPENSE }),
  'a loan': ({ organiser, as }) =>
    as(organiser, 'recordMove', move('lent', { kind: 'lender', name: 'Yaw' }, BANK)),
  'a pledge': ({ agent, as }) => as(agent, 'notePledge', pledge()),
  'a gift that arrives at the last moment': ({ world, upload }) =>
    beforeTransaction(world, 1, () => upload([{}])),
})) {
  sceneTest(`an event with ${what} cannot be deleted`, async (scene) => {
    await prepare(scene);
    expect(await outcomeOf(scene.as(scene.organiser, 'deleteEvent'))).toBe('has-records');
  });
}

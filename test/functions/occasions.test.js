// The occasions of one bereavement.

import { outcomeOf, sceneTest, twice } from '../support/server';
import { bookOf, search } from './reading';

const DETAILS = { id: 'next', name: 'Thanksgiving for Ama', type: 'memorial', date: '2099-01-07' };
const [BOTH, FIRST, SECOND] = ['+233551234567', '+233201234567', '+233271234567'];

const giftsFrom = (...phones) =>
  phones.map((contributorPhone) => ({ contributorPhone, skipSms: true }));

async function thank({ world }, person, eventId) {
  await person.call('sendThanks', { eventId, wording: 'family' });
  await world.sendSms();
}

sceneTest(
  'a new occasion has the team and settings of the last, and books of its own',
  async (scene) => {
    const { world, eventId, organiser, agent, announcer, as, record, entry } = scene;
    await as(organiser, 'setSenderName', { smsSenderName: 'AMAFUNERAL' });
    await as(organiser, 'setKeeping', { name: 'Widow', keeps: true });
    await as(announcer, 'leaveEvent');
    await record([{}]);
    const [{ event }, again] = await twice(() =>
      as(organiser, 'createEvent', { ...DETAILS, copyOf: eventId }),
    );
    const { groupId, receiptPrefix } = await scene.event();
    expect(event).toMatchObject({
      id: again.event.id,
      groupId,
      smsSenderName: 'AMAFUNERAL',
      recipients: ['Widow'],
    });
    expect(event.receiptPrefix).not.toBe(receiptPrefix);
    expect(Object.keys(event.roster).sort()).toEqual([organiser.uid, agent.uid].sort());
    expect(await scene.inbox(agent, 'team')).toMatchObject([{ eventId: event.id }]);
    expect(await bookOf(scene, organiser, { eventId: event.id })).toMatchObject({
      entries: [],
      plans: [{ keepers: ['Widow'] }],
    });
    const [id] = await world.record(event.id, agent);
    expect(await entry(id)).toMatchObject({ status: 'recorded', receiptSeq: 1 });
  },
);

sceneTest('joining two events parts neither from the occasions that it has', async (scene) => {
  const { world, eventId: a, organiser } = scene;
  const [b, c, d, e] = await Promise.all([1, 2, 3, 4].map(() => world.event(organiser)));
  const join = (eventId, otherId) => organiser.call('joinOccasion', { eventId, otherId });
  const sizeOfGroup = async (id) =>
    (await world.list('events', { groupId: (await world.read(`events/${id}`)).groupId })).length;
  await Promise.all([join(a, b), join(b, a)]);
  expect(await sizeOfGroup(a)).toBe(2);
  await join(c, b);
  expect(await sizeOfGroup(a)).toBe(3);
  await join(d, e);
  await join(d, a);
  expect(await sizeOfGroup(a)).toBe(5);
  await organiser.call('leaveOccasions', { eventId: c });
  expect(await sizeOfGroup(a)).toBe(4);
});

sceneTest(
  'a giver is thanked once, and one team learns nothing of the other’s book',
  async (scene) => {
    const { world, eventId, organiser, agent, as, record } = scene;
    const otherId = await world.event(organiser, DETAILS);
    await as(organiser, 'joinOccasion', { otherId });
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await record(giftsFrom(BOTH, FIRST));
    await world.record(otherId, organiser, giftsFrom(BOTH, SECOND));
    await Promise.all([eventId, otherId].map((id) => thank(scene, organiser, id)));
    await thank(scene, organiser, eventId);
    expect(world.sent.map(({ to }) => to).sort()).toEqual([BOTH, FIRST, SECOND].sort());
    expect(await as(organiser, 'thanksProgress')).toMatchObject({ reach: 3, sent: 3 });

    const progress = await as(agent, 'thanksProgress');
    expect(progress.reach).toBe(2);
    const also = (await world.list('smsLogs')).map(({ id }) => ['messages', id]);
    const seen = JSON.stringify([
      progress,
      await as(agent, 'readBook', { also }),
      await search(agent, 'Kofi'),
      await world.list('notifications', { userId: agent.uid }),
    ]);
    for (const secret of [SECOND, otherId, DETAILS.name]) expect(seen).not.toContain(secret);
    expect(await outcomeOf(as(agent, 'joinOccasion', { otherId }))).toBe('event-gone');
  },
);

sceneTest(
  'thanks that failed at one occasion go again only to those who have none',
  async (scene) => {
    const { world, eventId, organiser, as, record } = scene;
    const otherId = await world.event(organiser, DETAILS);
    async function failToThank(id) {
      const failing = jest
        .spyOn(world.ctx.gateway, 'send')
        .mockResolvedValue({ error: 'rejected' });
      await thank(scene, organiser, id);
      failing.mockRestore();
    }
    await record(giftsFrom(BOTH));
    await thank(scene, organiser, eventId);
    await record(giftsFrom(FIRST));
    await failToThank(eventId);
    await world.record(otherId, organiser, giftsFrom(BOTH));
    await failToThank(otherId);
    await as(organiser, 'joinOccasion', { otherId });
    expect(await as(organiser, 'thanksProgress')).toMatchObject({
      sent: 1,
      unsent: 1,
      failures: [{ to: FIRST }],
    });

    await world.record(otherId, organiser, giftsFrom(FIRST));
    await failToThank(otherId);
    await as(organiser, 'leaveOccasions');
    await thank(scene, organiser, otherId);
    expect(world.sent.filter(({ to }) => to === FIRST)).toHaveLength(1);
  },
);

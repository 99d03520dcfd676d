// What people are told of changes to a team.

import { formatMoney } from '../../functions/domain/money';
import { formatPhone } from '../../functions/domain/phone';
import { sceneTest, twice } from '../support/server';
import { move } from './inputs';

/** The sentences in each person's inbox. */
const told = (world, ...people) =>
  Promise.all(
    people.map(async ({ uid }) =>
      (await world.list('notifications', { userId: uid })).map(({ text }) => text),
    ),
  );

for (const [name, text] of Object.entries({
  changeRole: 'You are now an announcer.',
  handOverEvent: 'You are now the owner of this event, and an organiser.',
  removeMember: 'You were removed from the team. What you collected stays in the books.',
})) {
  sceneTest(`${name} tells that member alone, and only once`, async (scene) => {
    const { world, organiser, agent, announcer } = scene;
    const send = () => scene.as(organiser, name, { userId: agent.uid, role: 'announcer' });
    await send();
    expect(await told(world, agent, organiser, announcer)).toEqual([[text], [], []]);
    await agent.call('markRead', { ids: [(await scene.inbox(agent, 'team'))[0].id] });
    await send();
    expect(await scene.inbox(agent, 'team')).toMatchObject([{ read: true }]);
  });
}

sceneTest(
  'an invitation names its sender, until they delete their account',
  async ({ world, organiser, agent, as }) => {
    const guest = await world.person('Kwame Antwi');
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await as(agent, 'inviteMember', { phone: guest.phone, role: 'agent' });
    expect(await told(world, guest)).toEqual([['Akua Frimpong invites you to join as an agent.']]);
    await agent.deleteAccount();
    expect(await told(world, guest)).toEqual([['You are invited to join as an agent.']]);
    expect(JSON.stringify(await world.dump())).not.toMatch(new RegExp(`${agent.uid}|Frimpong`));
  },
);

sceneTest(
  'organisers are told which number declined, until its account is deleted',
  async ({ world, organiser, agent, as }) => {
    const guest = await world.person('Kwame Antwi');
    await as(organiser, 'inviteMember', { phone: guest.phone, role: 'agent' });
    await twice(() => as(guest, 'answerInvitation', { accept: false }));
    expect(await told(world, organiser, agent, guest)).toEqual([
      [`${formatPhone(guest.phone)} declined the invitation.`],
      [],
      [],
    ]);
    await guest.deleteAccount();
    expect(await told(world, organiser)).toEqual([['Someone declined the invitation.']]);
    expect(JSON.stringify(await world.dump())).not.toContain(formatPhone(guest.phone));
  },
);

sceneTest(
  'whoever recorded a conflict is told its number once it is admitted',
  async ({ world, organiser, agent, as, record, entry }) => {
    await as(organiser, 'closeEvent');
    const [contributionId] = await record([{}]);
    await as(organiser, 'reopenEvent');
    await as(organiser, 'admitContribution', { contributionId });
    const { receiptNo } = await entry(contributionId);
    expect(await world.list('notifications', { contributionId })).toMatchObject([
      { userId: agent.uid, text: expect.stringContaining(`It now counts as ${receiptNo} (Kofi`) },
    ]);
  },
);

sceneTest(
  'organisers are told of a deleted account only if it holds cash',
  async ({ world, organiser, agent, announcer, as, record }) => {
    for (const [person, amountPesewas] of [
      [announcer, 5000],
      [agent, 1500],
    ]) {
      await record([{}, { method: 'mobile_money' }], person);
      await as(
        organiser,
        'recordMove',
        move(`h${amountPesewas}`, person, organiser, amountPesewas),
      );
      await person.deleteAccount();
    }
    expect(await told(world, organiser)).toEqual([
      [
        `A member who holds ${formatMoney(3500)} deleted their account. The accounts now call them “Former member (2)”.`,
      ],
    ]);
  },
);

// People in one event who bear the same name.

import { memberName } from '../../functions/domain/event';
import { sceneTest } from '../support/server';
import { BANK, move } from './inputs';
import { bookOf, readAccounts } from './reading';

sceneTest('namesakes, and former members, are numbered in the accounts', async (scene) => {
  const { organiser, agent, announcer, as, record } = scene;
  const collectors = async () => {
    const { event, entries } = await bookOf(scene, organiser);
    return entries
      .sort((a, b) => a.receiptSeq - b.receiptSeq)
      .map(({ collectorId }) => memberName(event, collectorId));
  };
  for (const person of [agent, announcer]) await record([{}], person);
  await announcer.call('setName', { displayName: 'AKUA Frimpong' });
  await as(agent, 'leaveEvent');
  await as(organiser, 'inviteMember', { phone: agent.phone, role: 'agent' });
  await as(agent, 'answerInvitation', { accept: true });
  expect(await collectors()).toEqual(['Akua Frimpong (1)', 'AKUA Frimpong (2)']);
  await announcer.deleteAccount();
  expect(await collectors()).toEqual(['Akua Frimpong', 'Former member']);
  await agent.deleteAccount();
  expect(await collectors()).toEqual(['Former member (2)', 'Former member (1)']);
});

sceneTest('namesakes keep their own pockets and loans, also when one is deleted', async (scene) => {
  const { organiser, agent, announcer, as } = scene;
  const lender = ({ uid }) => ({ kind: 'lender', memberId: uid });
  await agent.call('setName', { displayName: announcer.name });
  await as(organiser, 'recordMove', move('first', lender(agent), announcer, 700));
  await as(organiser, 'recordMove', move('second', lender(announcer), BANK, 200));
  await agent.deleteAccount();
  expect(await readAccounts(scene)).toMatchObject({
    held: { [announcer.name]: 700, Bank: 200 },
    creditors: [
      { name: 'Former member', owed: { pesewas: 700 } },
      { name: announcer.name, owed: { pesewas: 200 } },
    ],
  });
});

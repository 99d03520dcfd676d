// People in one event who bear the same name.

import { memberName } from '../../functions/domain/event';
import { sceneTest } from '../support/server';
import { bookOf } from './reading';

const remove = (person) => person.call('deleteAccount', { confirmation: 'DELETE' });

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
  await remove(announcer);
  expect(await collectors()).toEqual(['Akua Frimpong', 'Former member']);
  await remove(agent);
  expect(await collectors()).toEqual(['Former member (2)', 'Former member (1)']);
});

sceneTest(
  'deletion takes an earlier name out of “Paid by”, and leaves a namesake’s',
  async (scene) => {
    const { organiser, agent, announcer, as } = scene;
    const expense = { what: 'Chairs', amountPesewas: 100, date: '2027-01-07' };
    const pay = (id, paidBy) => as(organiser, 'recordExpense', { id, paidBy, ...expense });
    await pay('earlier', 'akua frimpong');
    await pay('namesake', announcer.name);
    await agent.call('setName', { displayName: announcer.name });
    await pay('first', `${announcer.name} (1)`);
    await pay('second', `${announcer.name} (2)`);
    await remove(agent);
    const { expenses } = await bookOf(scene, organiser);
    expect(Object.fromEntries(expenses.map(({ id, paidBy }) => [id, paidBy]))).toEqual({
      earlier: 'Former member',
      namesake: announcer.name,
      first: 'Former member',
      second: `${announcer.name} (2)`,
    });
  },
);

// Handovers and expenses.

import { balanceOf, cashPosition } from '../../functions/domain/cash';
import { outcomeOf, sceneTest } from '../support/server';
import { bookOf } from './reading';

const reason = 'Counted wrongly';

sceneTest(
  'a handover is saved once, never edited, and its count must match its sum',
  async ({ world, organiser, agent, as, inbox }) => {
    const counted = [
      { pesewas: 2000, count: 2 },
      { pesewas: 50, count: 1 },
    ];
    const save = (changes) =>
      outcomeOf(
        as(organiser, 'recordHandover', {
          id: 'form',
          collectorId: agent.uid,
          amountPesewas: 4050,
          counted,
          ...changes,
        }),
      );
    expect(await save({ amountPesewas: 4000 })).toBe('count-invalid');
    expect(await save({ collectorId: 'nobody' })).toBe('not-a-member');
    expect([await save(), await save(), await save({ amountPesewas: 1, counted: null })]).toEqual([
      'ok',
      'ok',
      'already-saved',
    ]);
    expect(await world.list('handovers')).toMatchObject([
      { amountPesewas: 4050, status: 'waiting' },
    ]);
    expect(await inbox(agent, 'handover')).toHaveLength(1);
  },
);

sceneTest('a surplus and a dispute stay in sight after a void and a removal', async (scene) => {
  const { organiser, agent, as } = scene;
  const position = async () => cashPosition(await bookOf(scene, organiser), agent.uid);
  const answer = (confirm) =>
    outcomeOf(as(agent, 'answerHandover', { handoverId: 'one', confirm, reason }));
  const [contributionId] = await scene.record([
    {},
    { amountPesewas: 2000 },
    { method: 'mobile_money' },
  ]);
  await as(organiser, 'closeEvent');
  await as(organiser, 'recordHandover', { id: 'one', collectorId: agent.uid, amountPesewas: 7000 });
  expect(await position()).toMatchObject({
    inHand: 0,
    waiting: 7000,
    collected: { mobile_money: { count: 1, pesewas: 5000 } },
  });

  await as(organiser, 'voidContribution', { contributionId, reason });
  await as(organiser, 'removeMember', { userId: agent.uid });
  expect(await answer(false)).toBe('ok');
  expect(await position()).toMatchObject({ inHand: -5000, disputed: 7000 });
  expect(await scene.inbox(organiser, 'handover')).toMatchObject([
    { text: expect.stringContaining(reason) },
  ]);

  expect([await answer(true), await answer(true), await answer(false)]).toEqual([
    'ok',
    'ok',
    'already-answered',
  ]);
  await as(organiser, 'voidHandover', { handoverId: 'one', reason });
  expect([await answer(true), (await position()).inHand]).toEqual(['already-void', 2000]);
});

sceneTest('expenses lower the balance and leave the total raised', async (scene) => {
  const { organiser, as, record, event } = scene;
  await record([{}]);
  const expense = {
    what: 'Chairs',
    amountPesewas: 6000,
    date: '2027-01-07',
    paidBy: 'Uncle Yaw',
  };
  for (const id of ['one', 'one', 'two']) await as(organiser, 'recordExpense', { id, ...expense });
  expect(await outcomeOf(as(organiser, 'voidExpense', { expenseId: 'two' }))).toBe('text-empty');
  await as(organiser, 'voidExpense', { expenseId: 'two', reason });
  expect((await event()).summary.totalPesewas).toBe(5000);
  expect(balanceOf(await bookOf(scene, organiser))).toEqual({
    raised: 5000,
    spent: 6000,
    balance: -1000,
  });
});

sceneTest(
  'naming one’s own event gives no way into another’s records',
  async ({ world, organiser, agent, as, record }) => {
    const [contributionId] = await record([{}], organiser);
    await as(organiser, 'recordHandover', {
      id: 'one',
      collectorId: agent.uid,
      amountPesewas: 100,
    });
    const data = { eventId: await world.event(agent), contributionId, handoverId: 'one', reason };
    for (const name of ['voidContribution', 'voidHandover'])
      expect(await outcomeOf(agent.call(name, data))).toBe('not-found');
    expect(await outcomeOf(agent.call('voidHandover', { ...data, handoverId: '../users/x' }))).toBe(
      'id-invalid',
    );
  },
);

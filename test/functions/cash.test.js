// Moves, expenses and the family's plan.

import { accountOf, unagreedOf } from '../../functions/domain/accounts';
import { handsOf, supplierOf } from '../../functions/domain/accounts/parties';
import { outcomeOf, sceneTest, twice } from '../support/server';
import { BANK, EXPENSE, move } from './inputs';
import { readAccounts } from './reading';

const reason = 'Counted wrongly';
const CHAIRS = supplierOf({ id: 'chairs', ...EXPENSE });

sceneTest('a move is saved once, never edited, and must be possible', async (scene) => {
  const { world, organiser, agent, as, inbox } = scene;
  const counted = [
    { pesewas: 2000, count: 2 },
    { pesewas: 50, count: 1 },
  ];
  const save = (changes) =>
    outcomeOf(as(organiser, 'recordMove', { ...move('form', agent, organiser, 4050), ...changes }));
  for (const [code, changes] of Object.entries({
    'count-invalid': { counted, amountPesewas: 4000 },
    'not-a-member': { from: handsOf('constructor') },
    'same-pocket': { to: handsOf(agent.uid) },
    'amount-empty': { amountPesewas: 0 },
    'arrived-too-much': { arrivedPesewas: 4051 },
    'change-one-currency': { foreign: { GBP: 100 }, arrivedPesewas: 9000 },
    'choice-missing': { from: { kind: 'unstated' } },
    'not-found': { to: CHAIRS },
  })) {
    expect(await save(changes)).toBe(code);
  }
  expect(await twice(() => save({ counted }))).toEqual(['ok', 'ok']);
  expect(await save({ counted, to: BANK })).toBe('already-saved');
  expect(await world.list('moves')).toMatchObject([
    { amountPesewas: 4050, status: 'waiting', answers: { from: 'waiting' } },
  ]);
  expect(await inbox(agent, 'handover')).toHaveLength(1);
});

sceneTest('an expense that is sent again must have the same payment', async (scene) => {
  const save = (values) => outcomeOf(scene.as(scene.organiser, 'recordExpense', values));
  const unpaid = { ...EXPENSE, id: 'chairs' };
  const paid = { ...EXPENSE, id: 'tables', paid: 'all', from: BANK };
  for (const values of [unpaid, paid, unpaid, paid]) expect(await save(values)).toBe('ok');
  for (const values of [
    { ...paid, id: unpaid.id },
    { ...unpaid, id: paid.id },
    { ...paid, paid: 'part', paidPesewas: 50 },
  ]) {
    expect(await save(values)).toBe('already-saved');
  }
  expect(await scene.world.list('moves')).toMatchObject([{ amountPesewas: 100 }]);
});

sceneTest('each end of a handover answers for itself', async (scene) => {
  const { world, organiser, agent, announcer, as, inbox } = scene;
  const answer = (person, confirm) => as(person, 'answerMove', { moveId: 'one', confirm, reason });
  await as(organiser, 'recordMove', move('one', agent, announcer));
  await Promise.all([answer(agent, true), answer(announcer, false)]);
  expect(await world.read('moves/one')).toMatchObject({
    status: 'disputed',
    answers: { from: 'confirmed', to: 'disputed' },
  });
  expect(await outcomeOf(answer(organiser, true))).toBe('not-allowed');
  await answer(announcer, true);
  expect((await world.read('moves/one')).status).toBe('confirmed');

  await as(organiser, 'voidMove', { moveId: 'one', reason });
  for (const person of [agent, announcer])
    expect(await inbox(person, 'handover')).toMatchObject([{ message: 'handoverVoided' }]);
});

sceneTest('a surplus and a dispute stay in sight after a void and a removal', async (scene) => {
  const { organiser, agent, as } = scene;
  async function position() {
    const pocket = accountOf(await readAccounts(scene), handsOf(agent.uid));
    return [
      pocket.pesewas,
      ...['waiting', 'disputed'].map((each) => unagreedOf(pocket, each).pesewas),
    ];
  }
  const answer = (confirm) =>
    outcomeOf(as(agent, 'answerMove', { moveId: 'one', confirm, reason }));
  const [contributionId] = await scene.record([
    {},
    { amountPesewas: 2000 },
    { method: 'mobile_money' },
  ]);
  await as(organiser, 'closeEvent');
  await as(organiser, 'recordMove', move('one', agent, organiser, 7000));
  expect(await position()).toEqual([0, 7000, 0]);

  await as(organiser, 'voidContribution', { contributionId, reason });
  await as(organiser, 'removeMember', { userId: agent.uid });
  expect(await answer(false)).toBe('ok');
  expect(await position()).toEqual([-5000, 0, 7000]);
  expect(await scene.inbox(organiser, 'handover')).toMatchObject([
    { text: expect.stringContaining(reason) },
  ]);

  expect([await answer(true), await answer(true), await answer(false)]).toEqual([
    'ok',
    'ok',
    'already-answered',
  ]);
  await as(organiser, 'voidMove', { moveId: 'one', reason });
  expect([await answer(false), await position()]).toEqual(['already-void', [2000, 0, 0]]);
});

sceneTest(
  'on a closed event an expense is part-paid, repriced, and voided with its payments',
  async (scene) => {
    const { world, organiser, as, record } = scene;
    const act = (name, data) => as(organiser, name, { expenseId: 'chairs', ...data });
    await record([{}], organiser);
    await act('closeEvent');
    const part = { paid: 'part', paidPesewas: 1000, from: handsOf(organiser.uid) };
    expect(await outcomeOf(act('recordExpense', { id: 'chairs', ...EXPENSE, ...part }))).toBe(
      'paid-too-much',
    );
    await twice(() =>
      act('recordExpense', { id: 'chairs', ...EXPENSE, ...part, amountPesewas: 6000 }),
    );
    await Promise.all([
      act('recordMove', move('own', { kind: 'lender', name: 'Uncle Yaw' }, CHAIRS, 2000)),
      act('recordMove', move('more', organiser, CHAIRS, 500)),
    ]);
    expect(await readAccounts(scene)).toMatchObject({
      raised: 5000,
      inHand: 3500,
      owed: 4500,
      surplus: -1000,
    });

    // The first request comes again, late.
    for (const amountPesewas of [4000, 4500, 4000])
      await act('repriceExpense', { amountPesewas, requestId: `to${amountPesewas}` });
    expect(await world.read('expenses/chairs')).toMatchObject({
      amountPesewas: 4500,
      earlierPrices: [6000, 4000],
    });
    await act('voidMove', { moveId: 'more', reason: 'Never paid' });
    expect(await readAccounts(scene)).toMatchObject({ inHand: 4000, owed: 3500, surplus: 500 });

    expect(await outcomeOf(act('voidExpense'))).toBe('text-empty');
    await twice(() => act('voidExpense', { reason }));
    expect(await outcomeOf(act('recordMove', move('late', BANK, CHAIRS)))).toBe('already-void');
    expect((await world.list('moves')).map(({ voidReason }) => voidReason)).toEqual([
      reason,
      'Never paid',
      reason,
    ]);
    expect(await readAccounts(scene)).toMatchObject({ inHand: 5000, owed: 0, surplus: 5000 });
  },
);

sceneTest('keepers and shares that are set at once undo nothing of each other', async (scene) => {
  const { organiser, as, record } = scene;
  const setShares = (...shares) =>
    as(organiser, 'setShares', {
      shares: shares.map((share, at) => ({ name: `Heir ${at}`, share })),
    });
  await record([{ givenTo: 'Widow' }, { givenTo: 'Children' }, { amountPesewas: 1000 }]);
  await as(organiser, 'closeEvent');
  await Promise.all([
    ...['Widow', 'Children'].map((name) => as(organiser, 'setKeeping', { name, keeps: true })),
    setShares('1/3', '2/3'),
  ]);
  expect(await outcomeOf(setShares('50%', '40%'))).toBe('shares-not-whole');
  expect(await readAccounts(scene)).toMatchObject({
    owed: 10000,
    shares: [{ due: 333 }, { due: 667 }],
  });
  await as(organiser, 'setKeeping', { name: 'Widow', keeps: false });
  expect(await readAccounts(scene)).toMatchObject({ owed: 5000, surplus: 6000 });
});

sceneTest('naming one’s own event gives no way into another’s records', async (scene) => {
  const { world, organiser, agent, as, record } = scene;
  const [contributionId] = await record([{}], organiser);
  await as(organiser, 'recordMove', move('one', agent, organiser));
  await as(organiser, 'recordExpense', { id: 'chairs', ...EXPENSE });
  const eventId = await world.event(agent);
  const before = await world.dump();
  const attempt = (name, data) => outcomeOf(agent.call(name, { eventId, reason, ...data }));
  for (const [name, data, outcome] of [
    ['voidContribution', { contributionId }, 'not-found'],
    ['voidContributions', { ids: [contributionId] }, 'ok'],
    ['voidMove', { moveId: 'one' }, 'not-found'],
    ['voidMove', { moveId: '../users/x' }, 'id-invalid'],
    ['voidExpense', { expenseId: 'chairs' }, 'not-found'],
    ['recordMove', move('paid', BANK, CHAIRS), 'not-found'],
    ['recordMove', move('one', agent, BANK), 'already-saved'],
    ['recordExpense', { id: 'chairs', ...EXPENSE }, 'already-saved'],
  ]) {
    expect([name, await attempt(name, data)]).toEqual([name, outcome]);
  }
  expect(await world.dump()).toEqual(before);
});

// The callable that takes a list of actions.

import { FORMATS, OLDEST_APP_FORMAT } from '../../functions/domain/formats';
import { LIMITS } from '../../functions/domain/limits';
import { DAY_MS } from '../../functions/domain/time';
import { outcomeOf, sceneTest } from '../support/server';
import { breakWrites } from './breaking';

const reason = 'Entered twice';
const EXPENSE = { what: 'Chairs', amountPesewas: 100, date: '2027-01-07', paidBy: 'Yaw' };
const DONE = { result: null };

const refusal = (code) => ({ refusal: { code, params: {} } });

const expense = (eventId, id) => ({ name: 'recordExpense', data: { eventId, id, ...EXPENSE } });

const act = async (person, actions, format = FORMATS.database) =>
  (await person.call('act', { format, actions })).outcomes;

sceneTest(
  'an action that fails holds up only those behind it on the same record',
  async ({ world, eventId, organiser, record, entry }) => {
    const [contributionId] = await record([{}]);
    const actions = [
      expense(eventId, 'broken'),
      expense(eventId, 'sound'),
      { name: 'voidExpense', data: { eventId, expenseId: 'broken', reason } },
      { name: 'voidContribution', data: { eventId, contributionId, reason } },
      expense(await world.event(organiser), 'elsewhere'),
    ];
    const expenses = async () =>
      (await world.list('expenses')).map(({ id, status }) => `${id} ${status}`);
    const mend = breakWrites(world, (id) => id === 'broken');
    expect(await act(organiser, actions)).toEqual([
      { failed: true },
      DONE,
      { skipped: true },
      DONE,
      DONE,
    ]);
    expect(await expenses()).toEqual(['elsewhere recorded', 'sound recorded']);
    expect((await entry(contributionId)).status).toBe('void');
    expect(world.faults.splice(0)).toHaveLength(1);

    mend();
    expect(await act(organiser, actions)).toEqual(Array(5).fill(DONE));
    expect(await expenses()).toEqual(['broken void', 'elsewhere recorded', 'sound recorded']);
  },
);

sceneTest(
  'a refusal is an answer with its cause, and holds up nothing',
  async ({ eventId, agent, record, entry }) => {
    const [contributionId] = await record([{}]);
    const data = { eventId, contributionId, reason, requestId: 'ask' };
    expect(
      await act(agent, [
        { name: 'voidContribution', data },
        { name: 'requestVoid', data: { ...data, reason: 'no' } },
        { name: 'requestVoid', data: { ...data, eventId: 'gone' } },
        { name: 'requestVoid' },
        { name: 'constructor', data },
        null,
        { name: 'requestVoid', data },
      ]),
    ).toEqual([
      refusal('not-allowed'),
      { refusal: { code: 'text-too-short', params: { least: LIMITS.reasonMin } } },
      ...['event-gone', 'id-invalid', 'unknown-action', 'unknown-action'].map(refusal),
      DONE,
    ]);
    expect((await entry(contributionId)).voidRequest).toMatchObject({ status: 'open', reason });
  },
);

sceneTest(
  'nothing runs for an old app, an ended sign-in or too long a list',
  async ({ world, eventId, organiser }) => {
    const actions = [expense(eventId, 'one')];
    const attempts = [
      act(organiser, actions, OLDEST_APP_FORMAT - 1),
      act(organiser, actions, null),
      act(world, actions),
      act(organiser, Array(LIMITS.actionsAtOnce + 1).fill(actions[0])),
      act(organiser, 'recordExpense'),
    ];
    expect(await Promise.all(attempts.map(outcomeOf))).toEqual([
      'update-app',
      'update-app',
      'signed-out',
      'malformed',
      'malformed',
    ]);
    expect(await world.list('expenses')).toEqual([]);
  },
);

sceneTest(
  'a record keeps the time at which it was saved, if that is possible',
  async ({ world, organiser }) => {
    const eventId = await world.event(organiser, { daysOld: 7 });
    const start = Date.now();
    await act(organiser, [
      { ...expense(eventId, 'late'), madeAt: start - DAY_MS },
      { ...expense(eventId, 'reset'), madeAt: Date.UTC(2010, 0, 1) },
    ]);
    const [late, reset] = await world.list('expenses');
    expect(late.createdAt).toBe(start - DAY_MS);
    expect(reset.createdAt).toBeGreaterThanOrEqual(start);
  },
);

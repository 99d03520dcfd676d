// The callable that takes a list of actions.

import { ACTIONS } from '../../functions/domain/actions';
import { parse } from '../../functions/domain/fields';
import { FORMATS, OLDEST_APP_FORMAT } from '../../functions/domain/formats';
import { LIMITS } from '../../functions/domain/limits';
import { Refusal } from '../../functions/domain/refusal';
import { DAY_MS } from '../../functions/domain/time';
import { outcomeOf, sceneTest } from '../support/server';
import { breakWrites } from './breaking';
import { EXPENSE } from './inputs';

const reason = 'Entered twice';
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

const SHAPELESS = { toString: 1 };
const ODD = [
  7,
  -1,
  true,
  'P',
  {},
  SHAPELESS,
  { kind: 'hands', memberId: 7 },
  { GBP: SHAPELESS },
  null,
];
const WRONG_SHAPES = ODD.flatMap((each) => [each, [each], [[each], [each]], [['id'], [each]]]);

test('an input of any shape is read or refused, and is never a fault', () => {
  const faults = new Set();
  for (const [action, { input }] of Object.entries(ACTIONS)) {
    for (const name of Object.keys(input.fields)) {
      for (const value of WRONG_SHAPES) {
        try {
          parse(input, { [name]: value });
        } catch (error) {
          if (!(error instanceof Refusal)) faults.add(`${action} ${name}`);
        }
      }
    }
  }
  expect([...faults]).toEqual([]);
});

sceneTest(
  'an action of the wrong shape fails no other in its list',
  async ({ eventId, organiser }) => {
    const outcomes = await act(organiser, [
      { name: 'voidMove', data: { eventId, moveId: SHAPELESS, reason } },
      { name: 'voidPledges', data: { eventId, ids: [SHAPELESS], reason } },
      { name: 'importGifts', data: { eventId, gifts: [[SHAPELESS], [1]] } },
      expense(eventId, 'sound'),
    ]);
    expect(outcomes).toEqual([...['id-invalid', 'id-invalid', 'malformed'].map(refusal), DONE]);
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

// What a phone shows while some of its work is unsynced.

import { selectLatest, selectTotals, selectUnsynced } from '../../src/store/book/reckonings';
import { requestVoid, voidContribution } from '../../src/store/entries/operations';
import { selectCollections } from '../../src/store/money/selectors';
import { selectUnsyncedCount } from '../../src/store/queue/slice';
import {
  LOST_REPLY,
  phoneTest,
  reason,
  saveExpense,
  saveHandover,
  selectBalance,
  totalAndUnsynced,
  watchSum,
} from './scene';

phoneTest(
  'cash recorded offline is in hand, and mobile money is not',
  async ({ eventId, agent, phone, save }) => {
    await save({ amountPesewas: 7000 });
    await save({ amountPesewas: 4500 });
    await save({ amountPesewas: 20000, method: 'mobile_money' });
    const position = {
      inHand: 11500,
      collected: { cash: { count: 2, pesewas: 11500 }, mobile_money: { count: 1, pesewas: 20000 } },
      totals: { totalPesewas: 31500, contributionCount: 3 },
    };
    const collections = () => phone.select(selectCollections, eventId, agent.uid);

    await phone.restart();
    expect(collections()).toMatchObject({ ...position, unsynced: [{}, {}, {}] });
    expect(phone.select(totalAndUnsynced, eventId)).toEqual([0, 31500]);
    await phone.sync();
    expect(collections()).toMatchObject({ ...position, unsynced: [] });
    expect(phone.select(totalAndUnsynced, eventId)).toEqual([31500, 0]);
  },
);

phoneTest(
  'a void, a handover and an expense count once, offline and after a lost reply',
  async ({ eventId, organiser, agent, record, phoneOf }) => {
    const [contributionId] = await record([{ amountPesewas: 7000 }, { amountPesewas: 4500 }]);
    const phone = await phoneOf(organiser);
    await phone.run(voidContribution({ eventId, contributionId, reason }));
    await saveHandover(phone, eventId, agent, 4000);
    await saveExpense(phone, eventId, 1000);
    const figures = () => ({
      ...phone.select(selectBalance, eventId),
      inHand: phone.select(selectCollections, eventId, agent.uid).inHand,
      total: phone.select(selectTotals, eventId).totalPesewas,
      waiting: phone.select(selectUnsyncedCount),
    });
    const always = { raised: 4500, agreed: 1000, surplus: 3500, inHand: 500 };

    expect(figures()).toEqual({ ...always, total: 11500, unsynced: -7000, waiting: 3 });
    await phone.sync(LOST_REPLY);
    await phone.restart();
    expect(figures()).toEqual({ ...always, total: 11500, unsynced: -7000, waiting: 3 });
    await phone.sync();
    expect(figures()).toEqual({ ...always, total: 4500, unsynced: 0, waiting: 0 });
  },
);

phoneTest(
  'a request to void is unsynced work, but its gift goes on counting',
  async ({ eventId, agent, phone, save }) => {
    const contributionId = await save();
    await phone.sync();
    await save({ amountPesewas: 700 });
    await phone.run(requestVoid({ eventId, contributionId, reason }));
    expect(phone.select(selectUnsyncedCount)).toBe(2);
    expect(phone.select(totalAndUnsynced, eventId)).toEqual([5000, 700]);
    expect(phone.select(selectCollections, eventId, agent.uid).inHand).toBe(5700);
  },
);

describe.each([
  ['the reply to its upload is lost', LOST_REPLY],
  ['the reply with its number is lost', { kind: 'lost', after: 1 }],
  ['the server numbers it and then crashes', { kind: 'internal', after: 1 }],
])('a gift is never both in the total and unsynced when %s', (_, fault) => {
  phoneTest('on a phone that is up to date', async ({ eventId, agent, as, phone, save }) => {
    await save({ amountPesewas: 40000 });
    await save({ amountPesewas: 20000 });
    const sums = watchSum(phone, eventId);
    await phone.sync(fault);
    await as(agent, 'drainEvent');
    await phone.open(eventId);
    await phone.sync();
    expect([sums, phone.select(totalAndUnsynced, eventId)]).toEqual([[60000], [60000, 0]]);
  });

  phoneTest('on a phone that is pages behind', async (scene) => {
    const { eventId, agent, as, record, phone, save } = scene;
    await record(Array(110).fill({ amountPesewas: 1 }));
    await save({ amountPesewas: 40000 });
    await save({ amountPesewas: 20000 });
    const sums = watchSum(phone, eventId);
    await phone.sync(fault);
    await as(agent, 'drainEvent');
    await phone.sync();
    expect([sums, phone.queue()]).toEqual([[60000, 60110], []]);
  });
});

phoneTest('an unsynced goat is a gift in kind, and pounds are pounds', async (scene) => {
  const { eventId, phone, save } = scene;
  await save({ kind: 'in_kind', item: 'A goat' });
  await save({ kind: 'foreign', foreignCurrency: 'GBP', foreignAmount: 10000 });
  expect(phone.select(selectUnsynced, eventId).added).toMatchObject({
    totalPesewas: 0,
    contributionCount: 2,
    inKindCount: 1,
    foreign: [{ key: 'GBP', count: 1, amount: 10000 }],
  });
  expect(phone.select(selectLatest, eventId)[1]).toMatchObject({ item: 'A goat' });
});

phoneTest(
  'what a giver withheld is left out of the last ten and the totals, synced or not',
  async ({ eventId, phone, save }) => {
    await save({ contributorName: 'Efua Quaye', amountPesewas: 7000 });
    await save({ contributorName: 'Yaw Owusu', amountPesewas: 30000, announce: 'name_only' });
    await save({ contributorName: 'Abena Serwaa', amountPesewas: 90000, announce: 'none' });
    const latest = () =>
      phone.select(selectLatest, eventId).map((row) => [row.contributorName, row.amountPesewas]);
    const withheld = [
      [null, undefined],
      ['Yaw Owusu', undefined],
      ['Efua Quaye', 7000],
    ];
    const totals = { totalPesewas: 7000, contributionCount: 3, privateCount: 2 };

    expect(latest()).toEqual(withheld);
    expect(phone.select(selectUnsynced, eventId).added).toMatchObject(totals);
    await phone.sync();
    expect(latest()).toEqual(withheld);
    expect(phone.select(selectTotals, eventId)).toMatchObject(totals);
  },
);

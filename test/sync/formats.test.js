// What was stored in format 1 opens whole.

import { doc, getDoc } from 'firebase/firestore/lite';
import { pack, unpack } from '../../functions/domain/packing';
import * as reckonings from '../../src/store/book/reckonings';
import { selectIsWhole } from '../../src/store/book/selectors';
import { loadRows } from '../../src/store/book/storage';
import { statePocket } from '../../src/store/money/operations';
import { selectAccounts, selectCollections } from '../../src/store/money/selectors';
import { start } from '../../src/store/session/start';
import { exportStatement } from '../../src/store/sharing/accounts';
import { fetchWholeBook } from '../../src/store/sync/operations';
import { createPhone } from '../support/phone';
import { expectSoundBooks, outcomeOf } from '../support/server';
import { eventId, format1Test, inFormat1, readOut } from './format1';
import { NO_SIGNAL, diskText, keysWith, reason, selectBalance, verdictOf } from './scene';

const MARKED_AT = Date.UTC(2027, 0, 7, 19, 59);

/** `{ [name]: pesewas }` for each pocket. */
const holdingsOn = (phone) =>
  Object.fromEntries(
    phone.select(selectAccounts, eventId).pockets.map(({ name, pesewas }) => [name, pesewas]),
  );

const linesOf = (entries) =>
  entries
    .map(({ receiptSeq, contributorName, amountPesewas, status, reprintCount }) => [
      receiptSeq ?? 0,
      contributorName,
      amountPesewas,
      status,
      reprintCount,
    ])
    .sort();

/** The places in the run of what is still to be read out, and of what has been. */
function announcerListsOn(phone) {
  const { unread, announced } = phone.select(reckonings.selectAnnouncerLists, eventId);
  return [unread, announced].map((rows) => rows.map(({ receiptSeq }) => receiptSeq).sort());
}

/** What the fixture's phone shows before it has had signal. */
function expectFirstStart(phone, { uid }) {
  const shown = (selector, ...args) => phone.select(selector, eventId, ...args);
  expect(phone.state()).toMatchObject({
    session: { profile: { displayName: 'Yaw Boateng' } },
    phone: { preferences: { paperMm: 80 }, unreadable: [] },
    queue: { unreadable: [] },
  });
  expect([phone.queue().length, phone.requests, phone.reported]).toEqual([7, [], []]);
  expect(linesOf(phone.book(eventId).entries)).toEqual([
    [0, 'Abena Serwaa', 30000, 'conflict', 0],
    [0, 'Efua Quaye', 0, 'pending_sync', undefined],
    [0, 'Yaw Owusu', 7000, 'pending_sync', undefined],
    [0, 'Yaw Owusu', 70000, 'void', undefined],
    [1, 'Kɔfi Ɛdem', 5000, 'recorded', 1],
    [2, 'Akosua Darko', 100000, 'void', 0],
    [3, 'Old Students Union', 0, 'recorded', 0],
    [4, 'Akosua Darko', 10000, 'recorded', 0],
  ]);
  expect(shown(reckonings.selectTotals)).toMatchObject({
    totalPesewas: 15000,
    contributionCount: 3,
    conflictPesewas: 30000,
    requestCount: 1,
  });
  expect(shown(reckonings.selectUnsynced)).toMatchObject({
    added: { totalPesewas: 7000, contributionCount: 2, foreign: [{ key: 'GBP', amount: 10000 }] },
    removed: { contributionCount: 0 },
  });
  expect(shown(selectCollections, uid).inHand).toBe(7000);
  expect(announcerListsOn(phone)[1]).toEqual([1]);
  // This phone had never opened the screens that fetched the others.
  const parts = ['entries', 'moves', 'expenses', 'announcements'];
  expect(parts.filter((part) => shown(selectIsWhole, [part]))).toEqual(['entries']);
  expect(keysWith(phone, 'nkae/copy/')).toEqual([]);
}

format1Test('the database, a phone’s storage and printed links all open whole', async (scene) => {
  const { world, stored, organiser } = scene;
  const { call } = organiser;
  const verdicts = () =>
    Promise.all(Object.values(stored.links).map((link) => verdictOf(world, link)));
  expect(await verdicts()).toEqual([
    'Valid',
    'Void',
    'Waiting for the organiser',
    'Not received yet',
  ]);

  const phone = await createPhone(world, organiser, stored.phone);
  expectFirstStart(phone, organiser);
  await phone.restart();
  expectFirstStart(phone, organiser);

  await phone.syncFully();
  expect([phone.queue(), phone.reported, (await verdicts()).at(-1)]).toEqual([[], [], 'Valid']);
  await expectSoundBooks(world, eventId);
  const book = await phone.dispatch(fetchWholeBook(eventId));
  expect(linesOf(book.entries)).toEqual([
    [0, 'Abena Serwaa', 30000, 'conflict', 0],
    [1, 'Kɔfi Ɛdem', 5000, 'recorded', 1],
    [2, 'Akosua Darko', 100000, 'void', 0],
    [3, 'Old Students Union', 0, 'recorded', 0],
    [4, 'Akosua Darko', 10000, 'recorded', 0],
    [5, 'Efua Quaye', 0, 'recorded', 0],
    [6, 'Yaw Owusu', 70000, 'void', 0],
    [7, 'Yaw Owusu', 7000, 'recorded', 0],
  ]);

  const shown = (selector) => phone.select(selector, eventId);
  expect(shown(selectBalance)).toEqual({
    raised: 22000,
    agreed: 9000,
    surplus: 13000,
    unsynced: 0,
  });
  expect(holdingsOn(phone)).toEqual({
    'Yaw Boateng': 11000,
    'Akua Frimpong': 1000,
    'Mobile money': 10000,
    'Not stated': -9000,
  });
  expect(shown(reckonings.selectAttention)).toMatchObject({
    requests: [{ entry: { receiptSeq: 3, voidRequest: { reason: 'It was 12 packs' } } }],
    conflicts: [{ contributorName: 'Abena Serwaa' }],
    doubles: [],
  });
  await phone.dispatch(exportStatement({ eventId }));
  expect(phone.shared[0].html).toContain('GBP 100.00');
  expect(unpack((await call('searchEvents', { query: 'kofi edem' })).entries)).toHaveLength(1);
  expect((await call('thanksProgress', { eventId })).reach).toBe(1);

  // The stored counters must still be the ones that today's code looks for.
  const { id: contributionId } = book.entries.find(({ receiptSeq }) => receiptSeq === 1);
  await call('voidContribution', { eventId, contributionId, reason });
  await expectSoundBooks(world, eventId);
});

format1Test('a phone’s migration that is killed at any step runs again', async (scene) => {
  const { world, stored, organiser } = scene;
  const phone = await createPhone(world, organiser, stored.phone);
  let after = 0;
  for (let outcome; outcome !== 'ok'; after += 1) {
    phone.disk.stored.clear();
    Object.entries(stored.phone).forEach((pair) => phone.disk.stored.set(...pair));
    await phone.restart({ opened: false });
    outcome = await phone.run(start(), { kind: 'kill', after });
    await phone.run(loadRows(eventId));
    expectFirstStart(phone, organiser);
  }
  expect(after).toBeGreaterThan(20);
});

format1Test('a phone with no room for both formats keeps its queue and event', async (scene) => {
  const { world, stored, organiser } = scene;
  const phone = await createPhone(world, organiser, {});
  Object.entries(stored.phone).forEach((pair) => phone.disk.stored.set(...pair));
  phone.disk.room = phone.disk.used();
  await phone.restart();
  expect([phone.queue().length, phone.select(selectIsWhole, eventId, ['entries'])]).toEqual([
    7,
    false,
  ]);
  expect(phone.state().feeds.events.rows).toMatchObject([{ id: eventId }]);
  expect(phone.select(selectCollections, eventId, organiser.uid).inHand).toBe(7000);
});

/** Adds a handover of the organiser's own cash, a void one and a void expense, and the phone's copies. */
function withMoreMoney({ firestore, phone }) {
  const recordsIn = (collection) =>
    Object.entries(firestore)
      .filter(([path]) => path.startsWith(collection))
      .map(([path, data]) => ({ ...data, id: path.split('/')[1] }));
  const [{ id: _, ...handover }] = recordsIn('handovers');
  const [{ id, ...expense }] = recordsIn('expenses');
  const uid = expense.recordedById;
  const voided = { status: 'void', voidReason: reason, voidedBy: uid };
  Object.assign(firestore, {
    'handovers/own': {
      ...handover,
      collectorId: uid,
      amountPesewas: 2500,
      counted: null,
      status: 'confirmed',
    },
    'handovers/wrong': { ...handover, ...voided },
    'expenses/twice': { ...expense, ...voided },
  });
  for (const collection of ['handovers', 'expenses']) {
    const key = `nkae/copy/${uid}/${eventId}.organiser/${collection}`;
    const rows = recordsIn(collection).map((row) => ({ ...row, createdAt: Number(row.createdAt) }));
    phone[key] = '{"format":1,"chunks":1}';
    phone[`${key}#0`] = JSON.stringify(pack(rows));
  }
}

format1Test(
  'handovers and expenses become the same moves with no signal as on the server',
  async ({ world, stored, organiser, agent }) => {
    const phone = await createPhone(world, organiser, stored.phone);
    const hands = { 'Yaw Boateng': 8500, 'Akua Frimpong': 1000, 'Mobile money': 10000 };
    expect(holdingsOn(phone)).toEqual({ ...hands, 'Not stated': 2500 - 9000 });
    expect(await phone.run(exportStatement({ eventId }), NO_SIGNAL)).toBe('ok');
    expect(phone.shared[0].name).toMatch(/^Draft/);
    expect(phone.shared[0].html).not.toMatch(/undefined|NaN/);

    const [paymentId] = phone.book(eventId).expenses[0].paymentIds;
    await phone.run(statePocket({ eventId, moveId: 'own', party: { kind: 'bank' } }));
    const lender = { kind: 'lender', name: 'Yaw Boateng' };
    await phone.run(statePocket({ eventId, moveId: paymentId, party: lender }));
    const routes = () =>
      Object.fromEntries(
        phone
          .book(eventId)
          .moves.map(({ id, from, to, status, answers, date }) => [
            id,
            { from, to, status, answers, date },
          ]),
      );
    const withNoSignal = routes();

    await phone.syncFully();
    expect([phone.queue(), routes()]).toEqual([[], withNoSignal]);
    expect(holdingsOn(phone)).toEqual({ ...hands, Bank: 2500, 'Not stated': 0 });
    expect(phone.select(selectAccounts, eventId)).toMatchObject({ owed: 9000, surplus: 13000 });
    expect(await world.list('handovers')).toEqual([]);

    const theirs = await createPhone(world, agent);
    await theirs.open(eventId);
    expect(theirs.book(eventId).moves).toMatchObject([
      {
        from: { memberId: agent.uid },
        to: { memberId: organiser.uid },
        answers: { from: 'waiting' },
      },
      { id: 'wrong', status: 'void' },
    ]);
  },
  withMoreMoney,
);

describe('the database’s migration', () => {
  const migrated = (body) =>
    inFormat1(
      (scene) => {
        // Or each run would note its own time on the account.
        scene.world.stopClockAt(MARKED_AT);
        return body(scene).then(() => scene.world.dump());
      },
      (stored) => {
        readOut(4, MARKED_AT)(stored);
        withMoreMoney(stored);
      },
    );
  const open = ({ organiser }, ctx) => organiser.call('readBook', { eventId }, ctx);
  let expected;
  beforeAll(async () => {
    expected = await migrated(open);
  });

  test('ends the same when it is cut short at any write', async () => {
    let cuts = 0;
    for (let wasCut = true; wasCut; cuts += 1) {
      const database = await migrated(async (scene) => {
        const { db } = scene.world.ctx;
        const send = db.request.bind(db);
        let left = cuts;
        db.request = (method, ...rest) =>
          method === 'commit' && left-- === 0
            ? Promise.reject(Object.assign(new Error('Cut short'), { code: 'cut' }))
            : send(method, ...rest);
        wasCut = (await outcomeOf(open(scene))) === 'cut';
        await open(scene, scene.world.instance());
      });
      expect(database).toEqual(expected);
    }
    expect(cuts).toBeGreaterThan(6);
  });

  test('ends the same when two instances run it at once', async () => {
    const both = (scene) => Promise.all([open(scene), open(scene, scene.world.instance())]);
    expect(await migrated(both)).toEqual(expected);
  });
});

format1Test(
  'what was read out stays so, on the server and in a phone’s copy',
  async ({ world, stored, organiser }) => {
    const copy = `nkae/copy/${organiser.uid}/${eventId}.organiser/announced`;
    const phone = await createPhone(world, organiser, {
      ...stored.phone,
      [copy]: '{"format":1,"chunks":1}',
      [`${copy}#0`]: `[["id","receiptSeq","announced","markedAt"],["4",4,true,${MARKED_AT}]]`,
    });
    // The mark on the first is in the fixture's queue.
    expect(announcerListsOn(phone)[1]).toEqual([1, 4]);

    await phone.syncFully();
    expect(announcerListsOn(phone)).toEqual([
      [3, 5, 7],
      [1, 4],
    ]);
    expect(await world.list('contributions', { receiptSeq: 4 })).toMatchObject([
      { announced: true, markedAt: MARKED_AT },
    ]);
    expect(await world.list(`events/${eventId}/announcements`)).toEqual([]);
  },
  readOut(4, MARKED_AT),
);

format1Test('an agent can no longer read the total that held a withheld gift', async (scene) => {
  const { world, agent } = scene;
  const phone = await createPhone(world, agent);
  await phone.open(eventId);
  expect(phone.select(reckonings.selectTotals, eventId)).toMatchObject({
    totalPesewas: 5000,
    privateCount: 1,
  });
  expect(diskText(phone)).not.toMatch(/\b15000\b/);

  const read = (path) => getDoc(doc(world.clientOf(agent), path));
  const event = (await read(`events/${eventId}`)).data();
  expect([event.name, event.summary]).toEqual(['Funeral of Ama', undefined]);
  expect(await outcomeOf(read(`events/${eventId}/book/ledger`))).toBe('permission-denied');
});

/** As if the request to void the second receipt had been declined after it was entered again. */
function countTwice({ firestore }) {
  const voided = Object.values(firestore).find(({ status }) => status === 'void');
  ['voidedBy', 'voidedAt', 'voidReason'].forEach((field) => delete voided[field]);
  voided.status = 'recorded';
  voided.voidRequest = { id: 'declined', by: voided.collectorId, reason, status: 'declined' };
}

format1Test(
  'a pair that already counts twice is flagged for an organiser, and not changed',
  async ({ world, organiser }) => {
    const phone = await createPhone(world, organiser);
    await phone.open(eventId);
    const first = { receiptSeq: 2, amountPesewas: 100000, status: 'recorded' };
    const second = { receiptSeq: 4, amountPesewas: 10000, status: 'recorded' };
    expect(phone.select(reckonings.selectAttention, eventId).doubles).toMatchObject([
      { first, second },
    ]);
    expect(phone.select(reckonings.selectTotals, eventId).totalPesewas).toBe(115000);
    expect(await world.list('contributions', { contributorName: 'Akosua Darko' })).toMatchObject([
      first,
      second,
    ]);
  },
  countTwice,
);

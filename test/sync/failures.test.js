// Queued actions that the server fails on, or refuses.

import { ACTIONS } from '../../functions/domain/actions';
import { LIMITS } from '../../functions/domain/limits';
import { answerVoidRequest, markAnnounced } from '../../src/store/entries/operations';
import { addRecipient } from '../../src/store/events/operations';
import { answerMove, voidMove } from '../../src/store/money/operations';
import { selectCollections } from '../../src/store/money/selectors';
import { dismiss } from '../../src/store/queue/operations';
import {
  selectFailing,
  selectRefused,
  selectTroubleCount,
  selectUnsyncedCount,
} from '../../src/store/queue/slice';
import {
  crashingOn,
  keysWith,
  phoneTest,
  reason,
  saveExpense,
  saveHandover,
  selectBalance,
} from './scene';

afterEach(() => jest.restoreAllMocks());

const causesOn = (phone) =>
  phone.select(selectRefused).map(({ type, refusal }) => [type, refusal.code]);

/** Makes an action's effect throw on the server, whose draft is the one with a transaction. */
function breakOnServer(name) {
  const { effect } = ACTIONS[name];
  jest.spyOn(ACTIONS[name], 'effect').mockImplementation((book, ...rest) => {
    if (book.tx) throw new Error('A bug');
    effect(book, ...rest);
  });
}

describe.each([
  ['crashes the whole call', (phone) => (phone.carry = crashingOn('recordMove')), []],
  ['fails by itself', () => breakOnServer('recordMove'), ['A bug']],
])('an action that always %s', (_, spoil, reported) => {
  phoneTest('delays only those behind it on its record, and then shows', async (scene) => {
    const { world, eventId, organiser, agent, entry, phoneOf } = scene;
    const phone = await phoneOf(organiser);
    const otherId = await world.event(organiser, { name: 'Funeral of Kojo' });
    await phone.open(otherId);
    const moveId = await saveHandover(phone, eventId, agent, 4000);
    await phone.run(voidMove({ eventId, moveId, reason }));
    await saveExpense(phone, eventId, 9000);
    const gift = await phone.record(eventId);
    await saveExpense(phone, otherId, 1000);
    const spent = async (id) =>
      (await world.list('expenses', { eventId: id })).map((each) => each.amountPesewas);

    spoil(phone);
    await phone.sync();
    expect([await spent(otherId), phone.select(selectFailing)]).toEqual([[1000], {}]);
    await phone.sync();
    await phone.sync();
    expect(phone.queue().map(({ type }) => type)).toEqual(['recordMove', 'voidMove']);
    expect([await spent(eventId), (await entry(gift.id)).receiptSeq]).toEqual([[9000], 1]);
    expect(phone.select(selectFailing)).toEqual({ [moveId]: 'server-fault' });
    expect([phone.select(selectTroubleCount), causesOn(phone)]).toEqual([1, []]);

    const later = await phone.record(eventId);
    await phone.sync();
    expect([(await entry(later.id)).receiptSeq, phone.queue().length]).toEqual([2, 2]);
    expect([...new Set(world.faults.splice(0).map(({ message }) => message))]).toEqual(reported);

    phone.carry = null;
    jest.restoreAllMocks();
    await phone.sync();
    expect([phone.queue(), phone.select(selectTroubleCount)]).toEqual([[], 0]);
    expect(await world.read(`moves/${moveId}`)).toMatchObject({ status: 'void' });
  });
});

phoneTest('a refused action is shown until dismissed, and is not sent again', async (scene) => {
  const { eventId, organiser, announcer, as, record, phoneOf } = scene;
  await record([{}]);
  const phone = await phoneOf(announcer);
  await phone.run(markAnnounced([{ eventId, receiptSeq: 1, announced: true }]));
  await as(organiser, 'changeRole', { userId: announcer.uid, role: 'agent' });
  await phone.sync();
  await phone.restart();
  await phone.sync();
  expect(phone.requests.filter((names) => names.includes('markAnnounced'))).toHaveLength(1);
  expect(causesOn(phone)).toEqual([['markAnnounced', 'not-allowed']]);
  await phone.run(dismiss(phone.queue()));
  expect([phone.queue(), keysWith(phone, 'outbox')]).toEqual([[], []]);
});

phoneTest(
  'a refused handover and expense stay with their cause, and stop counting',
  async ({ world, eventId, organiser, agent, announcer, as, record, phone }) => {
    await record([{ amountPesewas: 7000 }]);
    await as(organiser, 'changeRole', { userId: agent.uid, role: 'organiser' });
    await phone.open(eventId);
    await saveHandover(phone, eventId, announcer, 4000);
    await saveExpense(phone, eventId, 9000);
    const figures = () => [
      phone.select(selectCollections, eventId, agent.uid).inHand,
      phone.select(selectBalance, eventId).agreed,
      phone.select(selectUnsyncedCount),
    ];
    expect(figures()).toEqual([2000, 9000, 2]);

    await as(organiser, 'changeRole', { userId: agent.uid, role: 'agent' });
    await phone.sync();
    await phone.restart();
    expect(figures()).toEqual([7000, 0, 0]);
    const refusal = { code: 'not-allowed' };
    expect(phone.select(selectRefused)).toMatchObject([
      { refusal, about: { name: 'Okyeame Sarpong → Akua Frimpong', sum: 'GHS 40.00' } },
      { refusal, about: { name: 'Canopies', sum: 'GHS 90.00' } },
    ]);
    expect([await world.list('moves'), await world.list('expenses')]).toEqual([[], []]);
  },
);

phoneTest(
  'the answer to a handover that was voided meanwhile stays with its cause',
  async ({ eventId, organiser, agent, as, record, phone, phoneOf }) => {
    await record([{ amountPesewas: 7000 }]);
    const theirs = await phoneOf(organiser);
    const moveId = await saveHandover(theirs, eventId, agent, 4000);
    await theirs.sync();
    await phone.open(eventId);
    await phone.run(answerMove({ eventId, moveId, confirm: false, reason }));
    const position = () => phone.select(selectCollections, eventId, agent.uid);
    expect(position()).toMatchObject({
      inHand: 3000,
      waiting: { pesewas: 0 },
      disputed: { pesewas: 4000 },
    });

    await as(organiser, 'voidMove', { moveId, reason });
    await phone.sync();
    expect(position()).toMatchObject({ inHand: 7000, disputed: { pesewas: 0 } });
    expect(causesOn(phone)).toEqual([['answerMove', 'already-void']]);
  },
);

phoneTest(
  'the grant of a correction that was declined meanwhile stays with its cause',
  async ({ eventId, organiser, as, record, phoneOf }) => {
    const [contributionId] = await record([{ amountPesewas: 50000 }]);
    const [voidRequestId] = await record([
      { replacesId: contributionId, correctionReason: reason },
    ]);
    const phone = await phoneOf(organiser);
    await phone.run(answerVoidRequest({ eventId, contributionId, voidRequestId, grant: true }));
    expect(phone.select(selectBalance, eventId)).toMatchObject({ raised: 5000, unsynced: -45000 });

    await as(organiser, 'answerVoidRequest', { contributionId, grant: false });
    await phone.sync();
    expect(phone.select(selectBalance, eventId)).toMatchObject({ raised: 50000, unsynced: 0 });
    expect(causesOn(phone)).toEqual([['answerVoidRequest', 'already-answered']]);
  },
);

phoneTest(
  'one recipient too many is refused at once, though the rest are unsynced',
  async (scene) => {
    const phone = await scene.phoneOf(scene.organiser);
    const add = (name) => phone.run(addRecipient({ eventId: scene.eventId, name }));
    for (let count = 1; count < LIMITS.recipients; count += 1) await add(`Child ${count}`);
    expect(await add('Church')).toBe('too-many-recipients');
  },
);

phoneTest('a refusal that a full disk cannot store holds up nothing else', async (scene) => {
  const { eventId, organiser, announcer, as, record, phoneOf } = scene;
  await record([{}]);
  const phone = await phoneOf(announcer);
  await phone.run(markAnnounced([{ eventId, receiptSeq: 1, announced: true }]));
  await phone.record(eventId);
  await as(organiser, 'changeRole', { userId: announcer.uid, role: 'agent' });
  phone.disk.room = 0;
  await phone.syncFully();
  expect(phone.queue()).toMatchObject([{ type: 'markAnnounced' }]);
  expect(Object.values(phone.select(selectFailing))).toEqual(['storage-full']);

  phone.disk.room = Infinity;
  await phone.sync();
  expect(causesOn(phone)).toEqual([['markAnnounced', 'not-allowed']]);
});

// Whatever is cut short on the phone's disk, the app opens and says what it could not read.

import { selectTotals } from '../../src/store/book/reckonings';
import { selectIsWhole } from '../../src/store/book/selectors';
import { savePreferences } from '../../src/store/phone/operations';
import { selectIsUnreadable, selectPreferences } from '../../src/store/phone/slice';
import { notePledge } from '../../src/store/pledges/operations';
import { dismissUnreadable } from '../../src/store/queue/operations';
import { selectTroubleCount, selectUnreadable } from '../../src/store/queue/slice';
import { fetchWholeBook } from '../../src/store/sync/operations';
import {
  LOST_REPLY,
  NO_SIGNAL,
  editStored,
  keysWith,
  phoneTest,
  saveExpense,
  saveHandover,
  truncate,
} from './scene';

phoneTest(
  'a damaged item is left alone and shown by what remains of it, and the rest still go',
  async ({ eventId, phone, save, event }) => {
    const id = await save({ contributorName: 'Efua Quaye', amountPesewas: 7000 });
    await save();
    truncate(phone, id);
    await phone.restart();
    await phone.sync();
    await phone.restart();
    expect(phone.select(selectUnreadable)).toEqual([
      {
        id,
        eventId,
        type: 'recordContribution',
        eventName: 'Funeral of Ama',
        contributorName: 'Efua Quaye',
        amountPesewas: 7000,
      },
    ]);
    expect(phone.select(selectTroubleCount)).toBe(1);
    expect((await event()).summary).toMatchObject({ totalPesewas: 5000, contributionCount: 1 });
    expect(phone.requests).toEqual(['commit 1', 'drainEvent readBook']);

    await phone.run(dismissUnreadable({ id }));
    expect([phone.select(selectTroubleCount), keysWith(phone, id)]).toEqual([0, []]);
  },
);

phoneTest('wherever an item is cut, it is shown, and never with a wrong amount', async (scene) => {
  const { phone, save } = scene;
  const id = await save({ amountPesewas: 123400 });
  const amounts = new Set();
  while (phone.disk.stored.get(keysWith(phone, id)[0])) {
    truncate(phone, id, -1);
    await phone.restart();
    expect([phone.queue(), phone.select(selectUnreadable)]).toMatchObject([[], [{ id }]]);
    amounts.add(phone.select(selectUnreadable)[0].amountPesewas);
  }
  expect([...amounts]).toEqual([123400, undefined]);
});

phoneTest(
  'damaged items that had reached the server are found there, and count once',
  async ({ eventId, organiser, agent, phoneOf }) => {
    const phone = await phoneOf(organiser);
    const pledge = { id: 'a-pledge', contributorName: 'Wofa Atta', amountPesewas: 700 };
    const ids = [
      (await phone.record(eventId)).id,
      await saveHandover(phone, eventId, agent, 4000),
      await saveExpense(phone, eventId, 9000),
      pledge.id,
    ];
    await phone.run(notePledge({ ...pledge, eventId }));
    await phone.sync({ ...LOST_REPLY, after: 1 });
    ids.forEach((id) => truncate(phone, id, 12));
    await phone.restart();
    expect(phone.select(selectTroubleCount)).toBe(4);

    await phone.open(eventId);
    expect([phone.select(selectUnreadable), keysWith(phone, 'outbox')]).toEqual([[], []]);
    const { entries, moves, expenses, pledges } = phone.book(eventId);
    expect([...entries, moves[0], ...expenses, ...pledges].map(({ id }) => id)).toEqual(ids);
    expect(phone.select(selectTotals, eventId).totalPesewas).toBe(5000);
  },
);

phoneTest('damaged preferences give way to the usual ones', async ({ phone, save }) => {
  const id = await save();
  await phone.run(savePreferences({ paperMm: 80 }));
  const shown = () => [
    phone.select(selectPreferences).paperMm,
    phone.select(selectIsUnreadable, 'preferences'),
  ];
  truncate(phone, 'nkae/preferences');
  await phone.restart();
  expect([shown(), phone.queue()]).toMatchObject([[58, true], [{ id }]]);

  await phone.run(savePreferences({ paperMm: 80 }));
  expect(shown()).toEqual([80, false]);
  await phone.restart();
  expect(shown()).toEqual([80, false]);
});

phoneTest('with a damaged profile, the queue waits for the next sign-in', async (scene) => {
  const { phone, save, entry } = scene;
  const id = await save();
  const session = phone.disk.stored.get('nkae/session');
  truncate(phone, 'nkae/session');
  await phone.restart();
  expect(phone.state().session).toMatchObject({ started: true, profile: null });
  expect(phone.select(selectIsUnreadable, 'session')).toBe(true);
  expect([phone.queue(), phone.state().books]).toEqual([[], {}]);

  phone.disk.stored.set('nkae/session', session);
  await phone.restart();
  await phone.sync();
  expect((await entry(id)).status).toBe('recorded');
});

phoneTest('a damaged note of the clock is learnt again', async ({ phone, save, entry }) => {
  truncate(phone, 'nkae/clock');
  await phone.restart();
  expect(phone.state().phone).toMatchObject({ clock: null, unreadable: ['clock'] });
  const id = await save();
  await phone.sync();
  await phone.restart();
  expect(await entry(id)).toMatchObject({ status: 'recorded', timeSource: null });
  const clock = { offset: expect.any(Number) };
  expect(phone.state().phone).toMatchObject({ clock, unreadable: [] });
});

const chunkOf = (phone) => keysWith(phone, '/books/').find((key) => key.includes('#'));
const withoutLastRow = (text) => JSON.stringify(JSON.parse(text).slice(0, -1));

describe.each([
  ['its head is cut short', (phone, eventId) => truncate(phone, `books/${eventId}`)],
  ['a chunk is cut short', (phone) => truncate(phone, chunkOf(phone))],
  ['a chunk lacks a row', (phone) => editStored(phone, chunkOf(phone), withoutLastRow)],
  ['a chunk is missing', (phone) => phone.disk.stored.delete(chunkOf(phone))],
])('a book of which %s', (_, damage) => {
  phoneTest('is fetched again rather than shown as whole or exported', async (scene) => {
    const { eventId, organiser, record, phoneOf } = scene;
    await record(Array(4).fill({}));
    const phone = await phoneOf(organiser);
    const held = () => [phone.select(selectIsWhole, eventId), phone.book(eventId).entries.length];
    damage(phone, eventId);
    await phone.restart();
    expect(held()).toEqual([false, 0]);
    expect(await phone.run(fetchWholeBook(eventId), NO_SIGNAL)).toBe('unreachable');
    expect((await phone.record(eventId)).outcome).toBe('ok');

    expect((await phone.dispatch(fetchWholeBook(eventId))).entries).toHaveLength(5);
    await phone.restart();
    expect([held(), keysWith(phone, '/books/').length]).toEqual([[true, 5], 2]);
  });
});

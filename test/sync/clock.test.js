// A phone whose battery went flat, and which believes that it is 2010.

import { TIME_NOTES } from '../../functions/domain/clock';
import { markup } from '../../functions/domain/html';
import { DAY_MS, formatDate } from '../../functions/domain/time';
import { selectEntry } from '../../src/store/book/selectors';
import { phoneTest, saveExpense } from './scene';

const MINUTE_MS = 60_000;

const setTo2010 = (phone) => void (phone.clockError = Date.UTC(2010, 0, 1, 12) - Date.now());

const expectAbout = (time, expected) => expect(Math.abs(time - expected)).toBeLessThan(MINUTE_MS);

/** The server, the phone and Verify all give the gift this time, and say where it came from. */
async function expectSettled({ world, eventId, phone, entry }, id, time, timeSource) {
  const saved = await entry(id);
  expectAbout(saved.givenAt, time);
  expect([saved.timeSource, new Date(saved.createdAt).getUTCFullYear()]).toEqual([
    timeSource,
    2010,
  ]);
  const { givenAt } = saved;
  expect(phone.select(selectEntry, eventId, id)).toMatchObject({ givenAt, timeSource });
  const { html } = await world.page('verify', { query: { id } });
  expect(html).toContain(`<dd>${formatDate(givenAt)}</dd>`);
  expect(html).toContain(String(markup`${TIME_NOTES[timeSource]}`));
}

phoneTest('with signal, even the provisional receipt has the true time', async (scene) => {
  const { eventId, phone, save } = scene;
  setTo2010(phone);
  await phone.open(eventId);
  await phone.restart();
  const id = await save();
  const { givenAt, timeSource } = phone.select(selectEntry, eventId, id);
  expectAbout(givenAt, Date.now());
  expect(timeSource).toBe('corrected');

  await phone.sync();
  await expectSettled(scene, id, givenAt, 'corrected');
});

phoneTest('with no signal for two days, the gift gets the day that it was given', async (scene) => {
  const { world, eventId, phone, save } = scene;
  const createdAt = new Date(Date.now() - 5 * DAY_MS);
  await world.ctx.db.doc(`events/${eventId}`).update({ createdAt });
  setTo2010(phone);
  const id = await save();
  expect(phone.select(selectEntry, eventId, id)).toMatchObject({
    givenAt: phone.state().phone.clock.serverTime,
    timeSource: 'unknown',
  });

  phone.clockError += 2 * DAY_MS;
  await phone.sync();
  await expectSettled(scene, id, Date.now() - 2 * DAY_MS, 'corrected');
});

phoneTest('put right before any signal, the gift gets its time of arrival', async (scene) => {
  const { phone, save, entry } = scene;
  setTo2010(phone);
  const id = await save();
  phone.clockError = 0;
  await phone.sync();
  await expectSettled(scene, id, Date.now(), 'arrival');
  const { givenAt, receivedAt } = await entry(id);
  expect(givenAt).toBe(receivedAt);
});

phoneTest('put right after its error was learnt, it is not corrected twice', async (scene) => {
  const { eventId, phone, save, entry } = scene;
  setTo2010(phone);
  await phone.open(eventId);
  const before = await save();
  phone.clockError = 0;
  const after = await save();
  expectAbout(phone.select(selectEntry, eventId, after).givenAt, Date.now());

  await phone.sync();
  await expectSettled(scene, before, Date.now(), 'corrected');
  expectAbout((await entry(after)).givenAt, Date.now());
  expect((await entry(after)).timeSource).toBeNull();
});

phoneTest('an expense is not dated 2010 either', async ({ world, eventId, organiser, phoneOf }) => {
  const phone = await phoneOf(organiser);
  setTo2010(phone);
  const id = await saveExpense(phone, eventId, 9000);
  await phone.sync();
  expectAbout((await world.read(`expenses/${id}`)).createdAt, Date.now());
});

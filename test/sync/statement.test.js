// A statement is final only if the server's books agree with the phone's.

import { randomUUID } from 'node:crypto';
import { createEvent } from '../../src/store/events/operations';
import { linkChanged } from '../../src/store/phone/slice';
import { saveItems } from '../../src/store/queue/operations';
import { start } from '../../src/store/session/start';
import { exportStatement } from '../../src/store/sharing/accounts';
import { NO_SIGNAL, keysWith, phoneTest, saveExpense } from './scene';

function expectStatement(phone, isDraft, ...figures) {
  const { name, html } = phone.shared.pop();
  expect([/^Draft/.test(name), />[^<{]*draft/i.test(html)]).toEqual([isDraft, isDraft]);
  expect(figures.filter((figure) => !html.includes(figure))).toEqual([]);
  expect(html).not.toMatch(/undefined|NaN/);
}

phoneTest('with no signal it is a draft of the stored book and the queue', async (scene) => {
  const { eventId, organiser, record, phoneOf } = scene;
  await record([{ amountPesewas: 7000 }]);
  const phone = await phoneOf(organiser);
  await phone.record(eventId, { amountPesewas: 4500 });
  await saveExpense(phone, eventId, 1200);

  await phone.restart({ opened: false });
  await phone.run(start());
  phone.dispatch(linkChanged(false));
  expect(await phone.run(exportStatement({ eventId }))).toBe('ok');
  expectStatement(phone, true, '115.00', '103.00');

  phone.dispatch(linkChanged(true));
  for (const kind of ['dead', 'portal', 'lost', 'none']) {
    expect(await phone.run(exportStatement({ eventId }), { kind, after: 0 })).toBe('ok');
    expectStatement(phone, kind !== 'none', '115.00', '103.00');
  }
});

phoneTest('an event that has had no signal since it was created has a draft', async (scene) => {
  const { phone } = scene;
  const values = { id: randomUUID(), name: 'Funeral of Kojo', type: 'funeral', date: '2027-01-07' };
  const { id: eventId } = await phone.dispatch(createEvent(values));
  await phone.record(eventId);
  await phone.run(exportStatement({ eventId }), NO_SIGNAL);
  expectStatement(phone, true, '50.00');
});

phoneTest('a part of the book does not pass even for a draft', async (scene) => {
  const { eventId, organiser, record, phoneOf } = scene;
  await record([{}]);
  const phone = await phoneOf(organiser);
  keysWith(phone, `books/${eventId}#`).forEach((key) => phone.disk.stored.delete(key));
  await phone.restart();
  expect(await phone.run(exportStatement({ eventId }), NO_SIGNAL)).toBe('books-incomplete');
});

phoneTest('an entry that the server refused makes it a draft', async (scene) => {
  const { eventId, organiser, phoneOf } = scene;
  const phone = await phoneOf(organiser);
  await phone.record(eventId);
  const [item] = phone.queue();
  await phone.dispatch(saveItems(organiser.uid, [{ ...item, data: { ...item.data, extra: 1 } }]));
  await phone.syncFully();
  expect(phone.queue()).toMatchObject([{ refusal: { code: 'entry-refused' } }]);
  await phone.run(exportStatement({ eventId }));
  expectStatement(phone, true, '50.00');
});

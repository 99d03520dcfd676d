// Slips and text messages: what a phone claims to have printed or sent did happen, and once.

import { voidContribution } from '../../src/store/entries/operations';
import { selectSentCount, textReceipts } from '../../src/store/messages/operations';
import { savePreferences } from '../../src/store/phone/operations';
import { linkChanged } from '../../src/store/phone/slice';
import { printReceipt, printUnprinted } from '../../src/store/printing/operations';
import { selectUnprinted } from '../../src/store/printing/slice';
import { PRINTER } from '../support/phone';
import { LOST_REPLY, NO_SIGNAL, phoneTest, reason } from './scene';

const contributorPhone = '+233551234567';

const areMarked = (texts) => texts.map((text) => text.includes('REPRINT'));
const choosePrinter = (phone) => phone.dispatch(savePreferences({ printer: PRINTER }));
const switchPrinter = (phone, isOn) =>
  (phone.device.bluetooth.paired = async () => (isOn ? [PRINTER] : []));

phoneTest(
  'only the first slip is unmarked, and only a copy that was made counts',
  async (scene) => {
    const { eventId, organiser, entry, phone, phoneOf, save } = scene;
    await choosePrinter(phone);
    phone.dispatch(linkChanged(false));
    const id = await save();
    const print = () => phone.run(printReceipt(eventId, id));
    await Promise.all([print(), print()]);
    switchPrinter(phone, false);
    expect(await print()).toBe('printer-not-found');
    expect(phone.select(selectUnprinted, eventId)).toEqual([]);

    await phone.restart();
    await phone.sync({ ...LOST_REPLY, after: 1 });
    await phone.syncFully();
    expect(await entry(id)).toMatchObject({ printed: true, reprintCount: 1 });

    const another = await phoneOf(organiser);
    await choosePrinter(another);
    await another.run(printReceipt(eventId, id));
    expect(areMarked([...phone.slips, ...another.slips])).toEqual([false, true, true]);
  },
);

phoneTest('a print dialog that is cancelled counts for nothing', async (scene) => {
  const { eventId, entry, phone, save } = scene;
  const id = await save();
  await phone.sync();
  phone.device.bluetooth.supported = false;
  await phone.restart();
  const pages = [];
  for (const isPrinted of [false, true, false, true]) {
    phone.device.sharing.printPage = async (html) => pages.push(html) && isPrinted;
    expect(Boolean(await phone.dispatch(printReceipt(eventId, id)))).toBe(isPrinted);
  }
  await phone.sync();
  expect(areMarked(pages)).toEqual([false, false, true, true]);
  expect(await entry(id)).toMatchObject({ printed: true, reprintCount: 1 });
});

phoneTest('slips that failed outlast a restart, and are then printed once each', async (scene) => {
  const { eventId, organiser, record, phoneOf } = scene;
  const ids = await record([{}, {}, {}]);
  const phone = await phoneOf(organiser);
  const unprinted = () => phone.select(selectUnprinted, eventId).map(({ id }) => id);
  await choosePrinter(phone);
  switchPrinter(phone, false);
  for (const id of ids) await phone.run(printReceipt(eventId, id));
  expect(await phone.run(printUnprinted(eventId))).toBe('printer-not-found');
  await phone.restart();
  expect(unprinted()).toEqual(ids);

  await phone.run(voidContribution({ eventId, contributionId: ids[1], reason }));
  switchPrinter(phone, true);
  await Promise.all([1, 2].map(() => phone.run(printUnprinted(eventId))));
  await phone.restart();
  expect(phone.slips.map((slip) => /-0000(\d)/.exec(slip)[1])).toEqual(['1', '3']);
  expect([areMarked(phone.slips), unprinted()]).toEqual([[false, false], []]);
});

phoneTest('Send SMS waits for the number, and goes once through a lost reply', async (scene) => {
  const { world, eventId, organiser, as, entry, phone, save } = scene;
  await as(organiser, 'setAutoSms', { autoSms: false });
  await phone.open(eventId);
  const id = await save({ contributorPhone });
  const { entries } = phone.book(eventId);
  const sentCount = () => phone.select(selectSentCount, eventId, phone.book(eventId).entries[0]);
  expect(await phone.run(textReceipts(eventId, entries), NO_SIGNAL)).toBe('ok');

  for (const fault of [NO_SIGNAL, { ...LOST_REPLY, after: 1 }, null, null]) {
    await phone.sync(fault);
    await world.sendSms();
    await phone.restart();
    expect(sentCount()).toBe(1);
  }
  const text = expect.stringContaining((await entry(id)).receiptNo);
  expect([phone.queue(), world.sent]).toMatchObject([[], [{ to: contributorPhone, text }]]);
  expect(areMarked([world.sent[0].text])).toEqual([false]);
});

phoneTest('two phones that each ask for a first SMS send one', async (scene) => {
  const { world, eventId, organiser, agent, as, record, phoneOf } = scene;
  await as(organiser, 'setAutoSms', { autoSms: false });
  await record([{ contributorPhone }]);
  const phones = await Promise.all([organiser, agent].map(phoneOf));
  for (const phone of phones) await phone.run(textReceipts(eventId, phone.book(eventId).entries));
  for (const phone of phones) await phone.sync().then(() => world.sendSms());
  expect([world.sent.length, phones.flatMap((phone) => phone.queue())]).toEqual([1, []]);
});

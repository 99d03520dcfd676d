// Slips and messages: the app says only what was really printed and sent.

import { startOutage } from '../../dev/backend/messages';
import { anyPhone } from '../../dev/backend/world';
import { messagesTo } from '../../dev/browser/Phone';
import { expect, test } from './support/fixtures';
import { look } from './support/look';
import { printedSlip, printedSlips } from './support/paper';

const GIVERS = [
  'Kofi Mensah',
  'Nana Akosua Agyeman-Prempeh Boakye-Yiadom II',
  'Esi Quaye',
  'Kwame Antwi',
  'Abena Osei',
];

// The stand-in gateway refuses this number.
const UNKNOWN_NUMBER = '0244123000';

// The server deals with the five gifts one after another.
const FIVE_IN_TURN = { timeout: 60_000 };

let endOutage;
test.afterEach(() => endOutage?.());

test('Busy table: printer and gateway fail for five gifts, and each giver ends with one slip and one SMS', async ({
  funeral,
  newPhone,
}) => {
  const numbers = GIVERS.map(anyPhone);
  const phone = await newPhone(funeral.agent);
  await phone.choosePrinter({ onEverySave: true });
  await phone.openEvent();
  await phone.setDesk({ printerOn: false });
  endOutage = startOutage(numbers);

  await phone.tap('Record');
  for (const [at, name] of GIVERS.entries()) {
    await phone.save(name, '50', { 'Phone (optional)': numbers[at] });
    await phone.sees('Printer not found');
    if (at === 1) await look(phone, 'receipt-both-failing', /had a fault/);
    await phone.tap('Next contribution');
  }
  await expect(phone.id('unprinted')).toContainText(GIVERS.join(', '));
  await phone.tap('Print all 5');
  await look(phone, 'record-unprinted', 'Printer not found');
  await phone.tap(/^5 slips did not print/);
  await phone.button('Dismiss').first().click();
  await look(phone, 'unsent-dismiss', 'Dismiss all 5?');
  await phone.confirm('Cancel');
  await expect(phone.text('5 failed SMS')).toBeVisible(FIVE_IN_TURN);
  await look(phone, 'unsent-full');
  for (const name of GIVERS) await expect(phone.button(new RegExp(`^${name}`))).toHaveCount(2);

  endOutage();
  await phone.setDesk({ printerOn: true });
  await phone.tap('Print all 5');
  const slips = (await printedSlips(phone, 5)).map(({ text }) => text);
  await expect(phone.button(/^Print/)).toHaveCount(0);
  await phone.tap('Send 5 now');
  await expect
    .poll(() => numbers.map((each) => messagesTo(each).length), FIVE_IN_TURN)
    .toEqual([1, 1, 1, 1, 1]);
  await look(phone, 'unsent-empty', 'Nothing to try again');

  const texts = numbers.flatMap(messagesTo).map(({ text }) => text);
  const onePerGift = GIVERS.map((_, at) => expect.stringContaining(`-0000${at + 1}`));
  expect([slips, texts]).toEqual([onePerGift, onePerGift]);
  expect([...slips, ...texts].join()).not.toContain('REPRINT');
});

test('an SMS is queued with no signal, a second is asked about, and a refused number says so', async ({
  funeral,
  newPhone,
}) => {
  const { eventId, organiser } = funeral;
  await organiser.call('setAutoSms', { eventId, autoSms: false });
  const giver = anyPhone();
  const phone = await newPhone(funeral.agent);
  await phone.choosePrinter({ onEverySave: true });
  await phone.openEvent();
  await phone.setSignal(false);
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '50', { 'Phone (optional)': giver });
  await phone.sees('None has been sent.');
  await phone.tap('Send SMS');
  await look(phone, 'receipt-sms-queued', 'It goes when there is signal.');
  await phone.setSignal(true);
  await phone.sees(/^(Sent|Delivered)$/);
  await expect(phone.id('sms')).toBeInViewport({ ratio: 1 });

  await phone.tap('Send SMS');
  await look(phone, 'receipt-sms-again', 'Send another SMS?');
  expect(messagesTo(giver)).toHaveLength(1);
  await phone.confirm('Send another');
  await expect
    .poll(() => messagesTo(giver).map(({ text }) => text.includes('REPRINT')))
    .toEqual([true, false]);

  // The slip is still waiting for its number when the SMS is asked for.
  const upload = new Promise((resolve) => phone.page.route(/:commit/, resolve, { times: 1 }));
  await phone.tap('Next contribution');
  await phone.save('Yaa Darko', '20', { 'Phone (optional)': UNKNOWN_NUMBER });
  await phone.tap('Send SMS');
  await (await upload).continue();
  await look(phone, 'receipt-sms-refused', 'Failed', 'The network does not know this number.');
  await expect(phone.id('sms')).toBeInViewport({ ratio: 1 });
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('every slip after the first says REPRINT, and only a copy that was made counts', async ({
  funeral,
  world,
}) => {
  const gifts = [{}, { contributorName: 'Yaa Darko' }];
  const ids = await world.record(funeral.eventId, funeral.organiser, gifts);
  const phone = await funeral.open();
  await phone.tap(/^Kofi Mensah/, 'Reprint');
  await look(phone, 'receipt-reprint-no-printer', 'REPRINT', 'Reprinted once');
  await phone.tap('Reprint', 'Share this copy', 'As a PDF');
  expect((await phone.sharedFile()).bytes.toString()).toMatch(
    /REPRINT.*type its number and code at.*\/verify/s,
  );

  await phone.tap('Back', /^Yaa Darko/, 'Print to POS', 'Choose printer');
  await phone.choose(/^MTP-II/);
  await phone.back();
  await expect(phone.text('Printer not found')).toHaveCount(0);
  await phone.tap('Print to POS');
  expect((await printedSlip(phone)).text).not.toContain('REPRINT');

  await phone.setDesk({ printerOn: false });
  await phone.tap('Reprint');
  await phone.sees('Printer not found');
  await expect(phone.text(/^(Reprinted|Sent to the printer)/)).toHaveCount(0);
  await phone.setDesk({ printerOn: true });
  await phone.tap('Back', /^Yaa Darko/, 'Print to POS');
  expect((await printedSlip(phone)).text).toContain('REPRINT');
  await expect
    .poll(() => Promise.all(ids.map((id) => world.read(`contributions/${id}`))))
    .toMatchObject([{ reprintCount: 1 }, { reprintCount: 1 }]);
});

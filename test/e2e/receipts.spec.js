// A receipt on its way to the giver, and finding it again.

import { anyPhone } from '../../dev/backend/world';
import { messagesTo } from '../../dev/browser/Phone';
import { expect, test } from './support/fixtures';
import { csvRows, csvTotal, printedSlip, publicPage, qrOnScreen, readQr } from './support/paper';

const SHARP = { deviceScaleFactor: 2 };

test('the screen, image, slip and SMS all lead to one valid Verify page', async ({
  funeral,
  newPhone,
  browser,
}) => {
  const giver = anyPhone();
  const phone = await newPhone(funeral.agent, SHARP);
  await phone.choosePrinter({ onEverySave: true });
  await phone.page.goto('/');
  await phone.openEvent();
  await phone.tap('Record');
  await phone.save('Kɔfi Ɛdem <b>Ama</b>', '1,250.50', { 'Phone (optional)': giver });
  expect((await printedSlip(phone)).text).toContain('Kofi Edem <b>Ama</b>');
  const number = await phone.receiptNumber();
  await phone.sees('Kɔfi Ɛdem <b>Ama</b>');

  const link = await qrOnScreen(phone);
  const page = await publicPage(browser, link);
  expect(page).toMatch(new RegExp(`Valid.*Funeral of Ama.*GHS 1,250.50.*${number}`, 's'));
  expect(page).not.toMatch(new RegExp(`dem|${giver.slice(1)}`));

  await phone.tap('Print to POS');
  expect(await printedSlip(phone)).toEqual({ link, text: expect.stringContaining(number) });

  await expect
    .poll(() => messagesTo(giver))
    .toMatchObject([{ text: expect.stringContaining('Kofi Edem') }]);
  expect(messagesTo(giver)[0].text.split(' ').pop()).toBe(link);
  await phone.tap('Send SMS');
  await phone.confirm('Send another');
  await expect.poll(() => messagesTo(giver)).toHaveLength(2);

  await phone.tap('Share', 'As an image');
  const image = await phone.sharedFile();
  expect([image.name, readQr(image.bytes)]).toEqual([`${number}.png`, link]);

  await phone.tap('Share', 'As a PDF');
  expect((await phone.sharedFile()).bytes.toString()).toContain('Kɔfi Ɛdem &lt;b&gt;Ama&lt;/b&gt;');
});

test('a provisional slip prints and reprints offline, and its QR verifies after sync', async ({
  funeral,
  newPhone,
  browser,
  page,
}) => {
  const phone = await newPhone(funeral.agent);
  await phone.choosePrinter();
  await phone.openEvent();
  await phone.recordOffline(['Kofi Mensah', '50']);
  await phone.tap(/^Kofi Mensah/, 'Print to POS');
  const { text, link } = await printedSlip(phone);
  expect(text.replace(/\n/g, '')).toMatch(
    /PROVISIONAL.*Your contribution is recorded.*type its number at.*\/verify/,
  );
  expect(await publicPage(browser, link)).toContain('Not received yet');
  await phone.tap('Reprint');
  expect((await printedSlip(phone)).text).toContain('REPRINT');

  await phone.setSignal(true);
  const number = await phone.receiptNumber();
  expect(await publicPage(browser, link)).toMatch(new RegExp(`Valid.*${number}`, 's'));
  await expect.poll(funeral.entries).toMatchObject([{ reprintCount: 1 }]);

  const [provisional] = /P-\w{8}/.exec(text);
  await page.goto(link.split('?')[0]);
  await page.getByLabel('Receipt number').fill(provisional);
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByRole('main')).toContainText(new RegExp(`Valid.*${number}`, 's'));

  await phone.back();
  await phone.tap('Contributions');
  await phone.fill({ Search: provisional.toLowerCase() });
  await expect(phone.id('entry')).toContainText([number]);
});

test('a printer that cannot be used says why, and offers Share', async ({ funeral, world }) => {
  await world.record(funeral.eventId, funeral.organiser);
  const phone = await funeral.open();
  await phone.tap(/^Kofi Mensah/, 'Print to POS', 'Choose printer');
  await phone.choose(/^InnerPrinter/);
  await phone.choose('80 mm');
  await phone.tap('Test print');
  expect((await printedSlip(phone)).text).toContain('80 mm');
  await phone.back();

  const faults = [
    [{ printerOn: false }, 'Printer not found'],
    [{ bluetoothOn: false }, /^Bluetooth is off/],
    [{ bluetoothAllowed: false }, /^Nkae may not use Bluetooth/],
  ];
  for (const [fault, message] of faults) {
    await phone.setDesk(fault);
    await phone.tap('Print to POS');
    await phone.sees(message);
  }
  await phone.tap('Share instead', 'As a PDF');
  expect((await phone.sharedFile()).name).toMatch(/^AMA-.*\.pdf$/);
});

test('the list filters and sums, works offline, follows voids, and exports whole or not at all', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  const [kofi] = await world.record(eventId, agent, [
    { contributorPhone: '0302123456' },
    { contributorName: 'Nana Ɔsɛe Bonsu', amountPesewas: 20000, from: 'Kumasi' },
  ]);
  await world.record(eventId, organiser, [
    { contributorName: '=Tema Traders', amountPesewas: 1999, method: 'cheque' },
  ]);
  const phone = await funeral.open();
  await phone.tap('Contributions');
  await phone.sees('3 contributions', 'GHS 269.99');

  await phone.setSignal(false);
  for (const [typed, name] of [
    ['bonsu )s3e', 'Ɔsɛe'],
    ['kumasi', 'Ɔsɛe'],
    ['+233 30 212 3456', 'Kofi'],
    ['003', 'Tema'],
  ]) {
    await phone.fill({ Search: typed });
    await expect(phone.id('entry')).toHaveText([new RegExp(name)]);
  }
  await phone.fill({ Search: '' });
  await phone.tap('Filters');
  await phone.choose('Akua Frimpong');
  await phone.confirm('Show 2 contributions');
  await expect(phone.id('list-sum')).toHaveText('GHS 250.00');
  await phone.tap('Export CSV');
  await phone.sees(/There is no signal/);

  await organiser.call('voidContribution', {
    eventId,
    contributionId: kofi,
    reason: 'wrong amount',
  });
  await phone.setSignal(true);
  await phone.sees('Not in this sum: void GHS 50.00');
  await phone.tap('Export CSV');
  const rows = csvRows((await phone.sharedFile()).bytes);
  expect(rows.map((row) => row.Status)).toEqual(['Void', 'Recorded', 'Recorded']);
  expect(csvTotal(rows)).toBe(21999);

  const own = await funeral.open(agent);
  await own.tap('Contributions');
  await own.sees('2 contributions');
});

test('search across events finds what one giver gave, within what the user may read', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser, agent } = funeral;
  await world.record(eventId, organiser, [{ amountPesewas: 99900 }]);
  await world.record(eventId, agent, [{}, { contributorName: 'Kofi Owusu' }]);
  await world.record(await world.event(agent, { name: 'Memorial of Esi' }), agent, [
    { amountPesewas: 7000 },
  ]);
  const phone = await newPhone(agent);
  await phone.tap('Search all events');
  await phone.fill({ 'Name, phone or receipt number': 'MENSAH kofi' });
  await expect(phone.id('entry')).toHaveText([
    /Memorial of Esi.*GHS\s70.00/s,
    /Funeral of Ama.*GHS\s50.00/s,
  ]);
  await phone.id('entry').first().click();
  expect(await phone.receiptNumber()).toMatch(/^ESI-/);
});

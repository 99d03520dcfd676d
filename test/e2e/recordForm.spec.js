// The Record form: quick for the usual gift, and losing nothing of a rarer one.

import { expect, test } from './support/fixtures';
import { look } from './support/look';
import { countTaps } from './support/table';

async function fitsTheScreen(...parts) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
}

const inOrder = (funeral) => async () =>
  (await funeral.entries()).sort((a, b) => a.receiptSeq - b.receiptSeq);

test('Busy table: with a pinned recipient and a known town, a gift takes the name and four taps', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  for (const name of ['Widow', 'Children', 'The Asona family of Kwahu Abetifi']) {
    await organiser.call('addRecipient', { eventId, name });
  }
  await world.record(eventId, organiser, [
    { contributorName: 'Kofi Secret', from: 'Hohoe', announce: 'none' },
  ]);
  await world.record(eventId, agent, [
    { from: 'Keta' },
    { from: 'Wenchi', contributorPhone: '0302123456' },
  ]);
  const phone = await funeral.open(agent);
  const firstScreen = () =>
    fitsTheScreen(
      ...['Contributor name', 'Amount', 'From'].map((label) => phone.field(label)),
      phone.role('radio', 'Widow'),
      phone.role('radio', 'Wenchi'),
      phone.button('Save'),
    );
  await phone.tap('Record');
  await phone.choose('Widow');
  await phone.tap('Pin Widow');
  await phone.page.goto('/');
  await phone.openEvent();
  await phone.tap('Record');
  await look(phone, 'record-pinned', /pinned: Widow/);

  const taps = await countTaps(phone);
  for (const name of ['Yaa Darko', 'Esi Quaye']) {
    await expect(phone.field('Contributor name')).toBeFocused();
    await phone.page.keyboard.type(name);
    await firstScreen();
    await phone.choose('100');
    await phone.choose('Wenchi');
    await phone.tap('Save');
    await expect(phone.id('receipt')).toContainText(new RegExp(`${name}.*Widow.*Wenchi`));
    await phone.tap('Next contribution');
  }
  expect(await taps()).toBe(2 * 4);

  await phone.page.keyboard.type('kof');
  const earlier = phone.role('radiogroup', 'Earlier contributors').getByRole('radio');
  await expect(earlier).toHaveText([/Kofi Mensah.*Wenchi.*456/, /Kofi Mensah.*Keta/]);
  await look(phone, 'record-suggestions');
  await firstScreen();
  const amountsAt = await phone.role('radio', '100').boundingBox();
  await earlier.first().click();
  await expect(phone.field('Contributor name')).toHaveValue('Kofi Mensah');
  await expect(phone.field('From')).toHaveValue('Wenchi');
  await expect(phone.field('Phone (optional)')).toHaveValue('030 212 3456');
  expect(await phone.role('radio', '100').boundingBox()).toEqual(amountsAt);
  await expect(phone.text('Hohoe')).toHaveCount(0);
  await phone.setSignal(false);
  await look(phone, 'record-pinned-offline', /^No signal/);
});

test('Next and Done go through the form, a comma key is the point, and a double tap blames nobody', async ({
  funeral,
}) => {
  const phone = await funeral.open(funeral.organiser, { locale: 'de-DE' });
  const { keyboard } = phone.page;
  await phone.tap('Record');
  for (const [label, typed] of [
    ['Contributor name', 'Kofi Mensah'],
    ['Amount', '37,50'],
    ['From', 'Hamburg'],
    ['Phone (optional)', ''],
  ]) {
    await expect(phone.field(label)).toBeFocused();
    await keyboard.type(typed);
    await keyboard.press('Enter');
  }
  await expect(phone.id('receipt')).toContainText(/GHS 37.50.*Hamburg/);

  await phone.button('Next contribution').dblclick({ delay: 40 });
  await expect(phone.field('Contributor name')).toBeEmpty();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await expect(phone.field('Note (optional)')).toHaveCount(0);
  await phone.tap(/^More details/, 'Add a recipient');
  await phone.fill({ Name: 'Widow' });
  await phone.confirm('Add');
  await expect(phone.role('radio', 'Widow')).toBeChecked();
  await fitsTheScreen(phone.role('radio', 'Widow'));
  await look(phone, 'record-recipient-added');
  await phone.save('Yaa Darko', '20');
  await expect
    .poll(inOrder(funeral))
    .toMatchObject([{ amountPesewas: 3750 }, { givenTo: 'Widow' }]);
});

test('cash with a goat is one visit to the form, and foreign notes assume no currency', async ({
  funeral,
}) => {
  const phone = await funeral.open(funeral.agent);
  await phone.tap('Record');
  await phone.fill({ 'Contributor name': 'Kofi Mensah', Amount: '70' });
  await phone.tap(/^More details/);
  await fitsTheScreen(phone.role('radio', 'In kind'), phone.field('Note (optional)'));
  await look(phone, 'record-details-opened');
  await phone.choose('In kind');
  await fitsTheScreen(phone.field('Contributor name'), phone.field('What was given'));
  await phone.page.keyboard.type('A goat');
  await look(phone, 'record-cash-and-goat');
  await phone.tap('Save');
  await expect(phone.id('receipt')).toContainText(/GHS 70.00.*A goat/);

  await phone.tap('Next contribution', /^More details/);
  await phone.choose('Foreign notes');
  const currencies = phone.role('radiogroup', 'Currency');
  await expect(currencies.getByRole('radio')).toHaveText([
    'US dollars',
    'Pounds',
    'Euros',
    'Other',
  ]);
  await phone.save('Yaa Darko', '100');
  await look(phone, 'record-no-currency', 'Choose one.');
  await phone.fill({ Amount: '£100' });
  await expect(phone.role('radio', 'Pounds')).toBeChecked();
  await phone.tap('Save', 'Next contribution', /^More details/);

  await phone.choose('Foreign notes');
  await phone.choose('Other');
  await look(phone, 'record-other-currency', 'Naira');
  await phone.choose('Canadian dollars');
  await phone.choose('US dollars');
  await phone.save('Esi Quaye', '100,000');
  await look(phone, 'record-large-foreign', 'One Hundred Thousand US dollars');
  await expect.poll(inOrder(funeral)).toMatchObject([
    { amountPesewas: 7000, item: 'A goat' },
    { foreignCurrency: 'GBP', foreignAmount: 10000 },
  ]);
});

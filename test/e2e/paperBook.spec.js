// Gifts that were first written down elsewhere: in a paper book, or on a phone that was then lost.

import { formatDate, toDay } from '../../functions/domain/time';
import { expect, test } from './support/fixtures';
import { LONG_NAME, bringIn, chooseFile, totalBecomes } from './support/intake';
import { look } from './support/look';
import { csvRows, publicPage, qrOnScreen } from './support/paper';

/** The cursor must come to each field by itself, after the keyboard's own key. */
async function type(phone, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await expect(phone.field(label)).toBeFocused();
    await phone.page.keyboard.insertText(text);
    await phone.page.keyboard.press('Enter');
  }
}

const typeLine = (phone, name, amount) => type(phone, { 'Contributor name': name, Amount: amount });

function midMonth(monthsOn) {
  const now = new Date();
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthsOn, 15));
}

const calendarDay = (phone, date) =>
  phone.id(`react-native-paper-dates-day-${date.getUTCFullYear()}-${date.getUTCMonth()}-15`);

/** Records gifts with no signal, and gives each slip's number and link. */
async function slipsOf(phone, ...gifts) {
  const slips = [];
  await phone.setSignal(false);
  await phone.tap('Record');
  for (const gift of gifts) {
    await phone.save(...gift);
    const number = await phone.id('receipt-number').textContent();
    slips.push({ number, link: await qrOnScreen(phone) });
    await phone.tap('Next contribution');
  }
  await phone.back();
  return slips;
}

test('Paper book: lines are typed with no tap between them, on an earlier day', async ({
  funeral,
}) => {
  const phone = await funeral.open();
  const givenOn = toDay(midMonth(-1).getTime());
  await phone.tap('Bring in');
  await look(phone, 'bring-in', 'Paper book');
  await phone.tap(/^Paper book/, 'Start typing');
  await expect(phone.page.getByRole('alert')).toHaveCount(1);
  await look(phone, 'paper-book-failing', 'Start typing');
  await phone.fill({ 'First leaf number': '41' });
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await phone.tap(/^Given on/, 'Next');
  await expect(calendarDay(phone, midMonth(1))).toBeDisabled();
  await phone.confirm('Cancel');
  await phone.tap(/^Given on/, 'Previous');
  await calendarDay(phone, midMonth(-1)).click();
  await phone.choose('Akua Frimpong');
  await look(phone, 'paper-book-start');
  await phone.setSignal(false);
  await phone.tap('Start typing');
  await look(phone, 'paper-book-empty', 'Save line');

  await typeLine(phone, 'Grace Ofori', '200');
  await typeLine(phone, 'Ben Amoako', '50');
  await typeLine(phone, 'Ben Amoako', '50');
  await phone.seesFigures({ 'running-sum': 'GHS 300.00' });
  await expect(phone.field('Leaf')).toHaveValue('44');
  await look(phone, 'paper-book-offline');
  await phone.setSignal(true);
  await phone.fill({ Leaf: '' });
  await type(phone, { Leaf: '47' });
  await typeLine(phone, LONG_NAME, '1000.50');
  await look(phone, 'paper-book', 'Leaves not in the books: 44 to 46');

  await phone.fill({ Leaf: '' });
  await type(phone, { Leaf: '41' });
  await typeLine(phone, 'Dora Nyarko', '20');
  await look(phone, 'paper-book-repeat', 'Already recorded?', /GHS\s200.00 from Grace Ofori/);
  await phone.confirm('Go back');
  await phone.tap(/^Akua Frimpong/, 'Back');
  await phone.confirm('Discard');
  await totalBecomes(funeral, 1300.5);

  await phone.tap('Announce');
  await phone.sees('All read out');
  await phone.tap('Back', 'Contributions', 'Export CSV');
  const rows = csvRows((await phone.sharedFile()).bytes);
  expect(rows.map(({ Leaf }) => Leaf)).toEqual(["'41", "'42", "'43", "'47"]);
  expect(rows[0]).toMatchObject({
    Collector: 'Akua Frimpong',
    Date: givenOn,
    'Entered on': toDay(Date.now()),
  });
  await phone.fill({ Search: 'leaf 41' });
  await expect(phone.id('entry')).toHaveCount(1);
  await phone.card('entry', 'Grace Ofori').click();
  await phone.sees('Given on', formatDate(givenOn), 'Entered', 'Leaf');
});

test('Lost phone: its gifts come in from a file or its slips, verify, and count once', async ({
  browser,
  funeral,
}) => {
  const [lost, phone] = await Promise.all([funeral.open(funeral.agent), funeral.open()]);
  const filed = await slipsOf(lost, ['Grace Ofori', '200'], ['Ben Amoako', '50']);
  await lost.tap('My collections', /^Share unsynced contributions/);
  const file = await lost.sharedFile();
  await lost.back();
  const typed = await slipsOf(lost, ['Dora Nyarko', '30'], ['Kofi Mensah', '70']);
  expect(await publicPage(browser, filed[0].link)).toContain('Not received yet');

  await bringIn(phone, 'Add from a list');
  await chooseFile(phone, file);
  await look(phone, 'lost-phone-preview', 'GHS 250.00');
  await phone.tap('Add 2 contributions');
  await expect(phone.id('import')).toContainText('GHS 250.00');
  await phone.back();
  await bringIn(phone, 'Paper book');
  await phone.fill({ 'First leaf number': typed[0].number.toLowerCase() });
  await phone.choose('Akua Frimpong');
  await phone.tap('Start typing');
  await typeLine(phone, 'Dora Nyarko', '30');
  await type(phone, { Slip: typed[1].number.slice(2) });
  await look(phone, 'lost-phone-slip');
  // This amount is misread, so that it is not simply a repeat.
  await typeLine(phone, 'Kofi Mensah', '10');
  await totalBecomes(funeral, 290);
  const collectors = (await funeral.entries()).map(({ collectorId }) => collectorId);
  expect(collectors).toEqual(Array(4).fill(funeral.agent.uid));
  const slipsVerify = async () => {
    expect(await publicPage(browser, filed[0].link)).toMatch(/Valid[^]*GHS 200.00/);
    expect(await publicPage(browser, typed[0].link)).toMatch(/Valid[^]*GHS 30.00/);
  };
  await slipsVerify();

  await phone.back();
  await lost.setSignal(true);
  await phone.tap(/^4 conflicts/);
  await look(phone, 'lost-phone-conflicts', 'Void the 3 repeats');
  await phone.tap('Void the 3 repeats');
  await look(phone, 'lost-phone-void', 'Void what is repeated?');
  await phone.confirm('Void repeats');
  await expect(phone.id('entry')).toHaveCount(1);
  await look(phone, 'lost-phone-differs', /GHS\s10.00 from Kofi Mensah/, 'Admit, and count both');
  await expect
    .poll(async () => (await funeral.entries()).filter(({ status }) => status === 'void'))
    .toHaveLength(3);
  await totalBecomes(funeral, 290);
  await lost.seesFigures({ total: 'GHS 290.00' });
  await slipsVerify();
});

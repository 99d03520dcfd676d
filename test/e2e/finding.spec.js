// Finding a gift in one event, and a giver in all of them.

import { expect, test } from './support/fixtures';
import { look } from './support/look';

const YEAR = new Date().getUTCFullYear();
const LONG_NAME = 'Nana Akosua Agyeman-Prempeh Boakye-Yiadom II';

test('six rows tell namesakes apart, sort, name their filters and forgive spelling', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser } = funeral;
  await organiser.call('addRecipient', { eventId, name: 'Widow' });
  await world.record(eventId, organiser, [
    { contributorName: LONG_NAME, amountPesewas: 500000, item: 'Two sheep', from: 'Abetifi' },
    { contributorName: 'Kwadwo Badu', note: 'For the canopies' },
    { contributorName: 'Rose Appiah' },
    { contributorName: 'Ben Amoako' },
    { contributorName: 'Afua Boateng' },
    { from: 'Keta', method: 'mobile_money', contributorPhone: '0245550123', skipSms: true },
    { from: 'Wenchi', givenTo: 'Widow' },
  ]);
  const phone = await funeral.open();
  const startsWith = (...texts) =>
    expect
      .poll(async () => (await phone.rows('entry')).slice(0, texts.length))
      .toEqual(texts.map(expect.stringContaining));
  await phone.tap('Contributions');
  await phone.sees('7 contributions');
  await startsWith('Wenchi · to Widow · Cash', 'Keta · Mobile money');
  await look(phone, 'contributions-namesakes');
  await expect(phone.button(/^Kwadwo Badu/)).toBeInViewport({ ratio: 1 });

  for (const [typed, found] of [
    ['Kojo Badu', 'Kwadwo Badu'],
    ['Amoaku', 'Ben Amoako'],
    ['Boatneg', 'Afua Boateng'],
    ['Dr Rose Appiah', 'Rose Appiah'],
    ['canopies', 'Kwadwo Badu'],
    [`${YEAR}-00004`, 'Ben Amoako'],
    ['AMA-00003', 'Rose Appiah'],
    ['kofi 024', 'Keta'],
  ]) {
    await phone.fill({ Search: typed });
    await startsWith(found);
    await phone.sees('1 contribution');
  }
  await phone.fill({ Search: 'Kwasi' });
  await look(phone, 'contributions-nobody', 'No matches');
  await phone.fill({ Search: '' });

  await phone.tap('Filters');
  await phone.choose('Name');
  await look(phone, 'contributions-sorting');
  await phone.confirm('Show 7 contributions');
  await startsWith('Afua', 'Ben', 'Kofi');
  await phone.tap('Filters');
  await phone.choose('Amount');
  await phone.choose('Cash');
  await phone.confirm('Show 6 contributions');
  await startsWith(LONG_NAME);
  await look(phone, 'contributions-named-filters', 'Method: Cash', 'Largest first');
  await phone.tap('Remove Method: Cash');
  await phone.sees('7 contributions');
});

test('a book crosses the network at under a third of its size', async ({
  funeral,
  world,
  newPhone,
}) => {
  await world.record(funeral.eventId, funeral.organiser, Array(10).fill({}));
  const phone = await newPhone();
  const isBook = async (answer) =>
    answer.url().endsWith('/act') && (await answer.text()).includes('verifyCode');
  const [book] = await Promise.all([
    phone.page.waitForResponse(isBook),
    phone.signIn(funeral.organiser.phone),
  ]);
  const { responseBodySize } = await book.request().sizes();
  expect(responseBodySize).toBeLessThan((await book.body()).length / 3);
});

test('across events a person has one card with all they gave, however many gifts, and a void shows at once', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser } = funeral;
  await world.record(eventId, organiser, [
    ...Array(55).fill({ from: 'Keta', amountPesewas: 100 }),
    { from: 'Wenchi' },
    { contributorName: LONG_NAME, amountPesewas: 500000, item: 'Two sheep' },
    { contributorName: 'Nana Addo', kind: 'in_kind', amountPesewas: '', item: 'A goat' },
  ]);
  await world.record(await world.event(organiser, { name: 'Memorial of Esi' }), organiser, [
    { from: 'Wenchi', amountPesewas: 7000 },
  ]);
  const phone = await newPhone(organiser);
  const search = (typed) => phone.fill({ 'Name, phone or receipt number': typed });
  const inAll = (town) => phone.card('contributor', town).getByTestId('given-in-all');
  await phone.tap('Search all events');
  await look(phone, 'search-start', 'Who gave what?');
  await search('nana');
  await look(phone, 'search-long', LONG_NAME, 'Nana Addo');
  await expect(inAll('Nana Addo')).toHaveText('1 gift in kind');
  await search('Mensa Kofi');
  await expect(inAll('Wenchi')).toHaveText('GHS 120.00');
  await expect(inAll('Keta')).toHaveText('GHS 55.00');

  await phone.tap(/^Memorial of Esi.*GHS 70.00/);
  await phone.putRight('Void');
  await phone.giveReason('Entered twice', 'Void contribution');
  await phone.sees('VOID');
  await phone.back();
  await expect(inAll('Wenchi')).toHaveText('GHS 50.00');
  await look(phone, 'search-people', /· Void$/);
});

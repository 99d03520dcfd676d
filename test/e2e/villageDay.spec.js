// A whole funeral day with no signal.

import { handsOf } from '../../functions/domain/accounts/parties';
import { toDay } from '../../functions/domain/time';
import { sumPesewas } from '../../functions/domain/totals';
import { expect, test } from './support/fixtures';
import { look, scrollTo } from './support/look';
import { printedSlip } from './support/paper';
import { expectAccounts, expectRows } from './support/treasurer';

async function record(phone, name, amount, ...choices) {
  await phone.tap('Record');
  if (choices.length) await phone.tap(/^More details/);
  for (const choice of choices) await phone.choose(choice);
  await phone.fill({
    'Contributor name': name,
    [/\d/.test(amount) ? 'Amount' : 'What was given']: amount,
  });
  await phone.tap('Save');
  await phone.sees('PROVISIONAL');
  await phone.back(2);
}

async function correct(phone, name, [menu, button], amount) {
  await phone.tap(new RegExp(`^${name}`), menu, new RegExp(`^${button}`));
  await phone.fill({ Reason: 'One zero too many', Amount: amount });
  await look(phone, `village-${button.split(' ')[0].toLowerCase()}-form`);
  await phone.tap('Save');
  await look(phone, `village-${button.split(' ')[0].toLowerCase()}-receipt`, 'PROVISIONAL');
  await phone.back(2);
}

async function announce(phone, ...names) {
  await phone.tap('Announce');
  for (const name of names)
    await phone.button('Announced', phone.card('announcement', name)).click();
  await phone.back();
}

async function expectToRead(phone, count) {
  await phone.tap('Announce');
  await phone.sees(`To read (${count})`);
  await phone.back();
}

async function closingSlip(phone) {
  await phone.tap('Print slip');
  return (await printedSlip(phone)).text.replace(/\s+/g, ' ');
}

test('Village day: three phones keep the books with no signal, and then agree to the pesewa', async ({
  world,
  newPhone,
}) => {
  const people = await Promise.all(
    ['Yaw Boateng', 'Akua Frimpong', 'Kwame Antwi'].map((name) => world.person(name)),
  );
  const eventId = await world.event(people[0], {
    team: people.slice(1).map((each) => [each, 'agent']),
  });

  // In town that morning there was still signal.
  await world.record(eventId, people[1], [
    { contributorName: 'Dora Nyarko', amountPesewas: '500' },
  ]);
  const [, twice] = await world.record(eventId, people[2], [
    { contributorName: 'Presby Choir', amountPesewas: '200' },
    { contributorName: 'Nii Lamptey', amountPesewas: '80' },
  ]);
  await people[2].call('requestVoid', {
    eventId,
    contributionId: twice,
    requestId: 'ask',
    reason: 'He took it back',
  });
  await people[0].call('recordMove', {
    eventId,
    id: eventId,
    from: handsOf(people[2].uid),
    to: handsOf(people[0].uid),
    date: toDay(Date.now()),
    amountPesewas: '100',
  });
  const phones = await Promise.all(
    people.map(async (person) => {
      const phone = await newPhone(person);
      await phone.choosePrinter();
      await phone.openEvent();
      await phone.seesFigures({ total: 'GHS 780.00' });
      await phone.setSignal(false);
      return phone;
    }),
  );
  const [yaw, akua, kwame] = phones;

  await record(akua, 'Kofi Mensah', '70');
  await record(akua, 'Abena Serwaa', '45');
  await record(akua, 'Efua Quaye', '300', 'Mobile money');
  await record(akua, 'Ejisu Traders', 'A goat', 'In kind');
  await announce(akua, 'Dora Nyarko', 'Kofi Mensah');
  await correct(akua, 'Dora Nyarko', ['A mistake?', 'Ask for a correction'], '50');

  await record(kwame, 'Grace Ofori', '120');
  await record(kwame, 'Shy Uncle', '60', 'No announcement');
  await announce(kwame, 'Presby Choir');
  await kwame.tap('My collections', 'Confirm');

  await record(yaw, 'Kojo Boateng', '1000');
  await correct(yaw, 'Kojo Boateng', ['Void or correct', 'Void and re-enter'], '100');
  await yaw.tap('1 request to answer', 'Grant void', 'Back', 'Accounts');
  await yaw.card('pocket', 'Akua').click();
  await yaw.tap('Record a handover');
  await yaw.fill({ Cash: '115' });
  await yaw.tap('Save');
  await yaw.sees('Not yet confirmed');
  await yaw.tap('Back', 'Expenses', 'Add expense');
  await yaw.fill({ 'What it was for': 'Drummers', 'Agreed price': '150' });
  await yaw.tap('Save expense');
  await look(yaw, 'village-expenses', 'Drummers', 'Not yet synced');

  for (const phone of phones) {
    await phone.restartOffline();
    await phone.openEvent();
    await phone.sees(/^No signal. As of \d+ \w+, \d\d:\d\d/);
    await phone.seesFigures({ total: 'GHS 780.00' });
  }

  await look(akua, 'village-dashboard', 'GHS 415.00 and 1 gift in kind more not yet synced');
  await akua.tap('Announce');
  await look(akua, 'village-announce', 'To read (3)');
  await akua.tap('Back', 'My collections');
  // Her correction is only a request, so the 500 still counts.
  await akua.seesFigures({
    held: 'GHS 615.00',
    'not-cash': /Mobile moneyGHS 300.00Gifts in kind1$/,
  });
  await look(akua, 'village-collections');
  const akuasSlip = await closingSlip(akua);
  expect(akuasSlip).toMatch(
    /Cash \(3\) GHS 615.00 Mobile money \(1\) GHS 300.00 Gifts in kind 1 .*Cash in hand GHS 615.00/,
  );
  expect(akuasSlip).toMatch(
    /Only on this phone: 5 P-\w{8} GHS 70.00 Kofi Mensah P-\w{8} GHS 45.00 Abena/,
  );
  await scrollTo(akua.button('Share slip'));
  await akua.tap('Share slip');
  expect((await akua.sharedFile()).bytes.toString()).toContain('GHS 615.00');
  await look(akua, 'village-closing-slip');
  await akua.back();

  await kwame.sees('GHS 120.00 and 1 private contribution more not yet synced', 'A well-wisher');
  await expect(kwame.text(/Shy Uncle|60\.00/)).toHaveCount(0);
  await kwame.tap('My collections');
  await kwame.seesFigures({ held: 'GHS 360.00' });
  await expect(kwame.card('movement', 'Handover')).toContainText('Confirmed');
  expect(await closingSlip(kwame)).toMatch(
    /Cash \(4\) GHS 460.00 Handed over GHS 100.00 .*Cash in hand GHS 360.00/,
  );
  await kwame.back();

  await yaw.sees('GHS 100.00 more not yet synced', 'GHS 80.00 less not yet synced');
  await announce(yaw, 'Kojo Boateng');
  await yaw.tap('Accounts');
  await expectAccounts(yaw, 'GHS 650.00', 'GHS 0.00', 'GHS 650.00');
  await look(yaw, 'village-accounts', 'With GHS 20.00 not yet synced');
  await yaw.card('pocket', 'Yaw').click();
  expect(await closingSlip(yaw)).toMatch(
    /Received GHS 215.00 .*Paid out GHS 150.00 .*Cash in hand GHS 165.00 .*Only on this phone: 1 /,
  );
  await yaw.tap('Back', 'Back', /^5 not synced/, 'Send now');
  await look(yaw, 'village-queue', 'Correction', /There is no signal/);

  for (const phone of phones) await phone.setSignal(true);
  await look(yaw, 'empty-queue', 'Everything is synced');
  await yaw.back();
  await yaw.seesFigures({ total: 'GHS 1,395.00' });
  await yaw.tap('1 request to answer');
  await look(
    yaw,
    'village-request',
    'Akua Frimpong asks to correct it: One zero too many',
    'GHS 500.00 → GHS 50.00',
  );
  await yaw.tap('Grant correction', 'Back');

  await yaw.seesFigures({ total: 'GHS 945.00' });
  for (const [agent, held] of [
    [akua, 'GHS 50.00'],
    [kwame, 'GHS 280.00'],
  ]) {
    await agent.seesFigures({ total: 'GHS 885.00' });
    await look(agent, 'village-private', 'and 1 private contribution');
    await expect(agent.text(/not (yet )?synced/)).toHaveCount(0);
    await agent.tap('My collections');
    await agent.seesFigures({ held });
  }
  // Of nine gifts one is private, and four were read out, one of them before it was corrected.
  await expectToRead(yaw, 4);
  await yaw.tap('Team');
  await expect(yaw.text(/All synced as of/)).toHaveCount(2);
  await yaw.tap('Back', 'Accounts');
  await expectAccounts(yaw, 'GHS 795.00', 'GHS 0.00', 'GHS 795.00');
  await expectRows(yaw, 'pocket', {
    'Mobile money': 'GHS 300.00',
    'Kwame Antwi': 'GHS 280.00',
    'Yaw Boateng': 'GHS 165.00',
    'Akua Frimpong': 'GHS 50.00',
  });

  const sumOf = async (collection, fields) =>
    sumPesewas(await world.list(collection, { eventId, ...fields }));
  expect([
    (await world.eventWithTotals(eventId)).summary.totalPesewas,
    await sumOf('contributions', { status: 'recorded' }),
    await sumOf('moves'),
    await sumOf('expenses'),
  ]).toEqual([94500, 94500, 36500, 15000]);
});

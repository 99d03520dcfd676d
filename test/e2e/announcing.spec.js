// At the microphone: every gift is read once, whoever else is reading and whatever the signal does.

import { expect, test } from './support/fixtures';
import { look } from './support/look';
import { lists } from './support/table';

const named = (...names) => names.map((contributorName) => ({ contributorName }));

const tick = (phone, name) => phone.button('Announced', phone.card('announcement', name));

test('Two announcers: with interleaved taps and a spell with no signal, none is skipped and no mark is lost', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser, agent } = funeral;
  const stillToRead = (...names) =>
    expect
      .poll(async () =>
        (await funeral.entries())
          .filter(({ announced }) => !announced)
          .map(({ contributorName }) => contributorName)
          .sort(),
      )
      .toEqual(names);
  await organiser.call('changeRole', { eventId, userId: agent.uid, role: 'announcer' });
  await world.record(eventId, organiser, named('Kofi', 'Yaa', 'Esi', 'Kwame'));
  const [akua, yaw] = await Promise.all([funeral.open(agent), funeral.open()]);

  // Akua's phone follows the list while she is elsewhere.
  await akua.tap('Announce');
  await lists(akua, 'Kofi', 'Yaa', 'Esi', 'Kwame');
  await akua.back();
  await yaw.tap('Announce');
  await tick(yaw, 'Kofi').click();
  await lists(yaw, 'Yaa', 'Esi', 'Kwame');
  await tick(yaw, 'Yaa').click();
  await stillToRead('Esi', 'Kwame');
  await world.record(eventId, organiser, named('Abena', 'Kojo'));
  await akua.sees('Kojo');
  await akua.recordOffline(['Adwoa', '30']);
  await akua.tap('Announce');
  await lists(akua, 'Esi', 'Kwame', 'Abena', 'Kojo', 'Adwoa');
  await look(akua, 'announce-no-signal', /marks cannot be seen/);

  // Her undo takes off her own mark and leaves his.
  await tick(akua, 'Esi').click();
  await tick(yaw, 'Esi').click();
  await stillToRead('Abena', 'Kojo', 'Kwame');
  await akua.tap('Undo');
  await lists(akua, 'Esi', 'Kwame', 'Abena', 'Kojo', 'Adwoa');
  await akua.setSignal(true);
  await lists(yaw, 'Kwame', 'Abena', 'Kojo', 'Adwoa');
  await expect(akua.text(/not synced/)).toHaveCount(0);
  await lists(akua, 'Kwame', 'Abena', 'Kojo', 'Adwoa');

  // His mark moves nothing under her thumb.
  const aimedAt = await tick(akua, 'Abena').boundingBox();
  await tick(yaw, 'Kwame').click();
  await lists(akua, 'Abena', 'Kojo', 'Adwoa');
  await look(akua, 'announce-others-marked', 'Others changed the list. Update it');
  expect(await tick(akua, 'Abena').boundingBox()).toEqual(aimedAt);
  await tick(akua, 'Abena').click();
  await lists(akua, 'Kojo', 'Adwoa');

  await tick(akua, 'Kojo').dblclick({ delay: 40 });
  await lists(yaw, 'Adwoa');
  await lists(akua, 'Adwoa');
  await tick(yaw, 'Adwoa').click();
  await stillToRead();
  await akua.sees('To read (0)');
  await akua.tap('Others changed the list. Update it');
  await look(akua, 'announce-all-read', 'All read out');
});

test('an announcer finds a dignitary, reads for one recipient, and marks all up to a gift', async ({
  funeral,
  world,
}) => {
  const { eventId, organiser } = funeral;
  const chief = 'Nana Akosua Agyeman-Prempeh Boakye-Yiadom II';
  await organiser.call('addRecipient', { eventId, name: 'Widow' });
  await world.record(eventId, organiser, [
    { from: 'Wenchi', givenTo: 'Widow' },
    { contributorName: 'Yaa Darko', from: 'Keta' },
    { contributorName: 'Esi Quaye', givenTo: 'Widow' },
    { contributorName: chief, from: 'Kwahu Abetifi', amountPesewas: 500000, item: 'Two sheep' },
  ]);
  const phone = await funeral.open();
  await phone.tap('Announce');
  await expect(phone.card('announcement', 'Esi Quaye')).toBeInViewport({ ratio: 1 });
  await look(phone, 'announce-several');

  await phone.tap('Search or filter');
  await phone.choose('Widow');
  await lists(phone, 'Kofi', 'Esi');
  await look(phone, 'announce-one-recipient');
  await phone.fill({ Search: 'prempe' });
  await phone.sees('No matches');
  await phone.choose('All');
  await phone.tap(`More for ${chief}`, /^Read next/);
  await lists(phone, chief, 'Kofi', 'Yaa', 'Esi');
  await look(phone, 'announce-dignitary');

  await phone.tap('More for Yaa Darko');
  await look(phone, 'announce-menu', '3 contributions');
  await phone.tap(/^Mark all up to here/);
  await lists(phone, 'Esi');
  await phone.choose('Already read');
  await look(phone, 'announce-read-together', 'Announced: 3 contributions', chief);
  await phone.tap('Undo');
  await phone.sees('To read (4)', 'None read yet');
});

test('with no signal a collector shows their own gifts, and marks them', async ({
  funeral,
  world,
}) => {
  await world.record(funeral.eventId, funeral.organiser);
  const phone = await funeral.open(funeral.agent);
  await phone.recordOffline(['Yaa Darko', '20']);
  await phone.tap('Announce');
  await lists(phone, 'Yaa Darko');
  await tick(phone, 'Yaa Darko').click();
  await look(phone, 'announce-own-offline', 'No more on this phone', /marks cannot be seen/);
  await phone.setSignal(true);
  await expect
    .poll(() => world.list('contributions', { eventId: funeral.eventId, announced: true }))
    .toMatchObject(named('Yaa Darko'));
});

// What was given, printed, sent and read out.

import { announcerListsOf } from '../../functions/domain/reckoning';
import { DAY_MS, formatDate, toDay } from '../../functions/domain/time';
import { expectSoundBooks, sceneTest, twice } from '../support/server';
import { breakWrites } from './breaking';
import { bookOf } from './reading';

const contributorPhone = '+233551234567';
const correctionReason = 'wrong amount';

sceneTest('cash with an item counts as both, and its slip and copies count once', async (scene) => {
  const { world, eventId, agent, as, record, upload, entry } = scene;
  await record([{ kind: 'foreign', foreignCurrency: 'GBP', foreignAmount: 100, item: 'Schnapps' }]);
  const [contributionId] = await upload([
    { amountPesewas: 7000, item: 'A goat', contributorPhone },
  ]);
  await twice(() => as(agent, 'markPrinted', { contributionId }));
  expect(await entry(contributionId)).toMatchObject({
    printed: true,
    reprintCount: 0,
    receiptSeq: 2,
  });
  await twice(() => as(agent, 'countReprint', { contributionId, requestId: 'copy' }));
  expect((await entry(contributionId)).reprintCount).toBe(1);

  await world.sendSms();
  expect(world.sent).toMatchObject([{ text: expect.stringMatching(/GHS 70.00 . A goat/) }]);
  const { event } = await expectSoundBooks(world, eventId);
  expect(event.summary).toMatchObject({ totalPesewas: 7000, inKindCount: 2 });

  const [fresh] = await record([{ replacesId: contributionId, correctionReason }], scene.organiser);
  expect((await entry(fresh)).printed).toBeUndefined();
});

sceneTest('a second message goes only if its sender knew of the first', async (scene) => {
  const { world, organiser, agent, as, upload } = scene;
  const [contributionId] = await upload([{ contributorPhone }]);
  const text = (person, requestId, sentBefore) =>
    as(person, 'textReceipt', { contributionId, requestId, sentBefore });
  await text(agent, 'early', 0);
  await world.sendSms();
  expect(world.sent).toHaveLength(1);

  await Promise.all([text(agent, 'one', 1), text(agent, 'one', 1), text(organiser, 'other', 1)]);
  await world.sendSms();
  expect(world.sent.map((each) => each.text.includes('REPRINT'))).toEqual([false, true]);
});

sceneTest(
  'a late undo takes off only its own mark, and “read next” is for everyone',
  async (scene) => {
    const { organiser, announcer, as, record } = scene;
    const mark = (person, announced, name) =>
      as(person, 'markAnnounced', {
        receiptSeq: 1,
        announced,
        marks: [name],
        requestId: `${name}-${announced}`,
      });
    const unread = async () =>
      announcerListsOf(await bookOf(scene, announcer)).unread.map(({ receiptSeq }) => receiptSeq);
    const [first, , third] = await record([{}, {}, {}]);
    await Promise.all([mark(announcer, true, 'm'), mark(organiser, true, 'n')]);
    await as(organiser, 'readNext', { contributionId: third });
    await mark(announcer, false, 'm');
    expect(await unread()).toEqual([3, 2]);

    await record(
      [first, third].map((replacesId) => ({ replacesId, correctionReason })),
      organiser,
    );
    expect(await unread()).toEqual([5, 2]);
    await mark(organiser, false, 'n');
    await mark(announcer, true, 'm');
    expect(await unread()).toEqual([5, 2, 4]);
  },
);

sceneTest(
  'recipients added at once all stand, and one with gifts keeps its spelling',
  async (scene) => {
    const { organiser, as, record, event } = scene;
    const add = (name, requestId) => as(organiser, 'addRecipient', { name, requestId });
    await record([{ givenTo: 'Widow' }]);
    await Promise.all([add('Children'), add('Church', 'church'), add('WIDOW')]);
    for (const name of ['WIDOW', 'church']) await as(organiser, 'removeRecipient', { name });
    await add('Church', 'church');
    await add('widow');
    expect((await event()).recipients).toEqual(['Children', 'Widow']);
  },
);

sceneTest(
  'a gift takes an earlier day, never a later one, however it comes to count',
  async (scene) => {
    const { world, eventId, organiser, as, record, entry } = scene;
    const start = Date.now();
    const [earlier, later] = [-30, 2].map((days) => toDay(start + days * DAY_MS));
    const gifts = [earlier, later].map((givenOn) => ({ givenOn, createdAt: start }));
    const times = [
      { status: 'recorded', givenOn: earlier, givenAt: Date.parse(earlier), enteredAt: start },
      { status: 'recorded', givenOn: null, givenAt: start, enteredAt: null },
    ];
    const ids = await record(gifts);
    expect(await Promise.all(ids.map(entry))).toMatchObject(times);
    expect((await world.page('verify', { query: { id: ids[0] } })).html).toContain(
      formatDate(Date.parse(earlier)),
    );

    const swapped = gifts.map(({ givenOn }, at) => ({
      givenOn,
      replacesId: ids[1 - at],
      correctionReason,
    }));
    expect(await Promise.all((await record(swapped, organiser)).map(entry))).toMatchObject(times);

    const mend = breakWrites(world, (_, { status }) => status === 'recorded');
    const setAside = await record(gifts);
    mend();
    expect(world.faults.splice(0)).toHaveLength(2);
    for (const contributionId of setAside)
      await as(organiser, 'admitContribution', { contributionId });
    expect(await Promise.all(setAside.map(entry))).toMatchObject(times);
    await expectSoundBooks(world, eventId);
  },
);

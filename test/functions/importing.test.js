// Bringing in a list of gifts, and voiding it.

import { LIMITS } from '../../functions/domain/limits';
import { pack } from '../../functions/domain/packing';
import { expectSoundBooks, outcomeOf, sceneTest } from '../support/server';
import { beforeTransaction } from './breaking';
import { listed } from './inputs';
import { bookOf } from './reading';

const reason = 'The list of 2026/27';
const contributorPhone = '+233551234567';
const QUIET = { contributorPhone, skipAnnouncing: true, skipSms: true, importId: 'list' };
const UNAVAILABLE = 14;

sceneTest(
  'a list counts once and in order, and is announced or texted only if asked',
  async (scene) => {
    const { world, eventId, organiser, agent, announcer, as, entry } = scene;
    const rows = listed(agent, [
      ...Array(5).fill(QUIET),
      { contributorPhone, contributorName: 'Esi' },
    ]);
    const bring = (person, requestId) =>
      as(person, 'importGifts', { gifts: pack([...rows, rows[0]]), requestId });
    const setRole = (role) => as(organiser, 'changeRole', { userId: agent.uid, role });
    await setRole('organiser');
    beforeTransaction(world, 2, () => Promise.reject({ code: UNAVAILABLE }));
    expect(await outcomeOf(bring(agent, 'theirs'))).toBe(UNAVAILABLE);
    await Promise.all([bring(agent, 'theirs'), bring(organiser, 'ours')]);
    await setRole('agent');
    expect([await outcomeOf(bring(agent, 'theirs')), await outcomeOf(bring(agent, 'new'))]).toEqual(
      ['ok', 'not-allowed'],
    );

    const entries = await Promise.all(rows.map(({ id }) => entry(id)));
    expect(entries).toMatchObject(
      rows.map((_, at) => ({ receiptSeq: at + 1, collectorId: agent.uid })),
    );
    expect((await expectSoundBooks(world, eventId)).event.summary.totalPesewas).toBe(30000);
    await world.sendSms();
    expect(world.sent).toMatchObject([{ text: expect.stringContaining('Esi') }]);
    expect((await bookOf(scene, announcer)).announcements).toMatchObject([
      { contributorName: 'Esi' },
    ]);
  },
);

sceneTest('a list with one bad row adds nothing, and a row cannot number itself', async (scene) => {
  const { world, eventId, organiser, agent, as, entry } = scene;
  const bring = (gifts) => outcomeOf(as(organiser, 'importGifts', { gifts }));
  const [good, other] = listed(organiser, [{}, {}]);
  const [taken] = await world.record(await world.event(agent), agent);
  for (const gifts of [
    null,
    'gifts',
    [],
    [[]],
    [good],
    pack(Array(LIMITS.recordsAtOnce + 1).fill(good)),
  ])
    expect(await bring(gifts)).toBe('malformed');
  for (const [code, fault] of Object.entries({
    'id-invalid': { id: '1' },
    'name-empty': { contributorName: ' ' },
    'date-invalid': { givenOn: '2027-02-30' },
    'not-text': { paperNo: ['P'] },
    'already-saved': { id: taken },
  })) {
    expect(await bring(pack([good, { ...other, ...fault }]))).toBe(code);
  }
  expect(await world.list('contributions', { eventId })).toEqual([]);

  await as(organiser, 'closeEvent');
  await bring(pack([{ ...good, status: 'recorded', receiptNo: 'X', recordedById: agent.uid }]));
  expect(await entry(good.id)).toMatchObject({
    conflictReason: 'event-closed',
    receiptNo: null,
    recordedById: organiser.uid,
  });
});

sceneTest('one action voids each gift as it now stands, and is told once', async (scene) => {
  const { world, eventId, organiser, agent, as, record, upload, inbox } = scene;
  const rows = listed(agent, [...Array(5).fill(QUIET), { contributorPhone }]);
  await as(organiser, 'importGifts', { gifts: pack(rows) });
  await record(
    [{ ...QUIET, replacesId: rows[0].id, correctionReason: reason }, { amountPesewas: 300 }],
    organiser,
  );
  await world.sendSms();
  const ids = [...rows.map(({ id }) => id), ...(await upload([{}])), 'missing'];
  for (const requestId of ['void', 'void', 'again'])
    await as(organiser, 'voidContributions', { ids, reason, requestId });

  expect((await expectSoundBooks(world, eventId)).event.summary.totalPesewas).toBe(300);
  expect((await inbox(agent, 'void')).map(({ message }) => message).sort()).toEqual([
    'corrected',
    'manyVoided',
  ]);
  await world.sendSms();
  expect(world.sent.map(({ text }) => text.startsWith('VOID'))).toEqual([false, true]);
});

// A transaction id, a paper leaf and a provisional slip each name one gift.

import { randomUUID } from 'node:crypto';
import { provisionalNumber } from '../../functions/domain/entry';
import { expectSoundBooks, outcomeOf, sceneTest } from '../support/server';

const reason = 'wrong name';
const [COUNTS, REPEAT] = ['recorded', 'same-source'];

const transfer = (reference) => ({ method: 'mobile_money', reference });
const TRANSFER = transfer('58120034471');
const fromSlip = (id) => ({ paperNo: provisionalNumber(id) });
const correcting = (replacesId, gift) => ({ ...gift, replacesId, correctionReason: reason });

async function verdictsOf({ entry }, ids) {
  const entries = await Promise.all(ids.map(entry));
  return entries.map(({ status, conflictReason }) =>
    status === 'conflict' ? conflictReason : status,
  );
}

const enter = async (scene, gifts, person = scene.organiser) =>
  verdictsOf(scene, await scene.record(gifts, person));

const countOf = async ({ world, eventId }) =>
  (await expectSoundBooks(world, eventId)).event.summary.contributionCount;

for (const isOneBatch of [false, true]) {
  sceneTest(
    `a source that comes again ${isOneBatch ? 'in one batch' : 'later'} is a conflict`,
    async (scene) => {
      const [synced, lost, typedTwice] = [randomUUID(), randomUUID(), randomUUID()];
      const cheque = { method: 'cheque', reference: '000123456789' };
      const pairs = [
        [TRANSFER, transfer('ID: 5812 0034 471'), REPEAT],
        [
          transfer('mp270107.1234.a56789'),
          { method: 'bank', reference: 'MP270107 1234 A56789' },
          REPEAT,
        ],
        [{ paperNo: 'b12' }, { paperNo: 'B 012' }, REPEAT],
        [{ id: synced }, fromSlip(synced), REPEAT],
        [fromSlip(lost), { id: lost }, REPEAT],
        [fromSlip(typedTwice), fromSlip(typedTwice), REPEAT],
        [{ paperNo: '12' }, { paperNo: 'A12' }, COUNTS],
        ...['1', 'nsawa', '0241234567'].map((each) => [transfer(each), transfer(each), COUNTS]),
        [cheque, cheque, COUNTS],
      ];
      const [firsts, seconds, verdicts] = [0, 1, 2].map((at) => pairs.map((pair) => pair[at]));
      const ids = await (isOneBatch ? scene.upload : scene.record)(firsts);
      expect(await enter(scene, seconds)).toEqual(verdicts);
      expect(await verdictsOf(scene, ids)).toEqual(pairs.map(() => COUNTS));
      expect(await countOf(scene)).toBe(16);
    },
  );
}

sceneTest(
  'two servers count a transfer once, until an organiser admits the second',
  async (scene) => {
    const { world, organiser, as, upload } = scene;
    const ids = (await Promise.all([upload([TRANSFER]), upload([TRANSFER], organiser)])).flat();
    await Promise.all(ids.map((id) => world.trigger('numberContribution', id, world.instance())));
    const verdicts = await verdictsOf(scene, ids);
    expect([...verdicts].sort()).toEqual([COUNTS, REPEAT]);

    const contributionId = ids[verdicts.indexOf(REPEAT)];
    await as(organiser, 'admitContribution', { contributionId });
    expect(await enter(scene, [correcting(contributionId, TRANSFER)])).toEqual([COUNTS]);
    expect(await countOf(scene)).toBe(2);
    const elsewhere = await world.record(await world.event(organiser), organiser, [TRANSFER]);
    expect(await verdictsOf(scene, elsewhere)).toEqual([COUNTS]);
  },
);

sceneTest('no correction or re-entry lets a repeated source count', async (scene) => {
  const { organiser, as, record } = scene;
  const [first, repeat, mistyped, plain, asked] = await record([
    TRANSFER,
    TRANSFER,
    TRANSFER,
    {},
    {},
  ]);
  expect(
    await enter(scene, [
      correcting(first, TRANSFER),
      correcting(repeat, TRANSFER),
      correcting(mistyped, transfer('58120034472')),
      correcting(plain, TRANSFER),
    ]),
  ).toEqual([COUNTS, REPEAT, COUNTS, REPEAT]);
  const proposals = await record([correcting(asked, TRANSFER)]);
  await as(organiser, 'answerVoidRequest', { contributionId: asked, grant: true });
  expect(await verdictsOf(scene, proposals)).toEqual([REPEAT]);

  const leaf = { paperNo: '7' };
  const [contributionId] = await record([leaf]);
  await as(organiser, 'voidContribution', { contributionId, reason });
  expect(await enter(scene, [leaf, { ...leaf, replacesId: contributionId }])).toEqual([
    COUNTS,
    REPEAT,
  ]);
  expect(await countOf(scene)).toBe(3);
});

sceneTest('a lost phone’s gift counts once, whichever of its versions was typed', async (scene) => {
  const { organiser, as, record } = scene;
  const [a, b, c, d, e, f] = Array.from({ length: 6 }, () => randomUUID());
  await record([a, d, e].map(fromSlip), organiser);

  await record([{ id: a }, correcting(a, { id: b }), correcting(b)], organiser);
  await record([{ id: c }, correcting(c, { id: d }), { id: e }, correcting(e)]);
  for (const contributionId of [c, e])
    await as(organiser, 'answerVoidRequest', { contributionId, grant: true });
  expect(await countOf(scene)).toBe(3);

  await record([{ id: f }, correcting(f)], organiser);
  expect(await enter(scene, [fromSlip(f)])).toEqual([REPEAT]);
});

sceneTest(
  'a lost phone’s slip verifies by its link and its number, as whichever entry counts',
  async (scene) => {
    const { world, organiser, as, record } = scene;
    async function expectShown(id, pattern) {
      for (const query of [{ id }, { no: provisionalNumber(id) }])
        expect((await world.page('verify', { query })).html).toMatch(pattern);
    }
    const [lost, synced, late] = [randomUUID(), randomUUID(), randomUUID()];
    await expectShown(lost, /Not received yet/);
    await record([fromSlip(lost)], organiser);
    await expectShown(lost, /Valid.*-00001/s);
    await record([{ id: lost }, { id: synced }]);
    await expectShown(lost, /Valid.*-00001/s);

    const [typed] = await record([fromSlip(synced)], organiser);
    await as(organiser, 'voidContribution', { contributionId: synced, reason });
    await world.record(await world.event(organiser), organiser, [fromSlip(synced)]);
    await expectShown(synced, /cancelled.*-00002/s);
    await as(organiser, 'admitContribution', { contributionId: typed });
    await expectShown(synced, /Valid.*-00003/s);

    await as(organiser, 'closeEvent');
    const [contributionId] = await record([fromSlip(late)], organiser);
    await expectShown(late, /Waiting for the organiser/);
    await as(organiser, 'voidContribution', { contributionId, reason });
    await expectShown(late, /cancelled/);
  },
);

sceneTest(
  'a conflict of another cause is admitted beside its twin only knowingly',
  async (scene) => {
    const { organiser, as, record } = scene;
    const [first] = await record([TRANSFER]);
    await as(organiser, 'voidContribution', { contributionId: first, reason });
    const [twinId] = await record([TRANSFER], organiser);
    const [contributionId] = await record([correcting(first, TRANSFER)]);
    expect(await verdictsOf(scene, [contributionId])).toEqual(['already-void']);
    expect(await outcomeOf(as(organiser, 'admitContribution', { contributionId }))).toBe(
      'twin-stands',
    );
    expect(await countOf(scene)).toBe(1);
    await as(organiser, 'admitContribution', { contributionId, twinId });
    expect(await countOf(scene)).toBe(2);
  },
);

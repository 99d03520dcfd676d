// A gift of 500 that is corrected counts once, in whatever order corrections and answers arrive.

import { attentionOf } from '../../functions/domain/attention';
import { expectSoundBooks, outcomeOf, sceneTest, twice } from '../support/server';
import { breakWrites } from './breaking';
import { bookOf } from './reading';

const reason = 'wrong amount';

/** A scene in which the agent has recorded `old`, of 500. Amounts here are in pesewas. */
const giftTest = (title, body) =>
  sceneTest(title, async (scene) => {
    const { world, eventId, organiser, agent, as } = scene;
    const [old] = await scene.record([{ amountPesewas: 500 }]);
    const correction = (amountPesewas, more) => ({
      amountPesewas,
      collectorId: agent.uid,
      replacesId: old,
      correctionReason: reason,
      ...more,
    });
    const on = (name, contributionId, data, person = organiser) =>
      outcomeOf(as(person, name, { contributionId, reason, ...data }));
    await body({
      ...scene,
      old,
      on,
      correction,
      correct: async (person, ...values) =>
        (await scene.record([correction(...values)], person))[0],
      ask: (requestId) => on('requestVoid', old, { requestId }, agent),
      answer: (grant, voidRequestId, id = old) =>
        on('answerVoidRequest', id, { grant, voidRequestId }),
      setRole: ({ uid }, role) => as(organiser, 'changeRole', { userId: uid, role }),

      /** The amounts that count, once the totals are known to agree with the entries. */
      async counted() {
        const { entries } = await expectSoundBooks(world, eventId);
        return entries
          .filter(({ status }) => status === 'recorded')
          .map((each) => each.amountPesewas);
      },
    });
  });

giftTest('an agent’s correction waits unnumbered, and a grant swaps the two', async (scene) => {
  const { world, agent, old, correct, answer, counted, entry } = scene;
  const fresh = await correct(agent, 50);
  expect(await counted()).toEqual([500]);
  expect(await entry(fresh)).toMatchObject({ status: 'proposed', receiptNo: null });
  expect((await world.page('verify', { query: { id: fresh } })).html).toContain(
    'The earlier receipt counts',
  );
  expect(await scene.on('admitContribution', fresh)).toBe('void-requested');

  expect(await twice(() => answer(true, fresh))).toEqual(['ok', 'ok']);
  expect([await answer(false, fresh), await counted()]).toEqual(['already-answered', [50]]);
  const [first, second] = [await entry(old), await entry(fresh)];
  expect(first).toMatchObject({
    voidReason: reason,
    replacedById: fresh,
    replacedByNo: second.receiptNo,
  });
  expect(second).toMatchObject({ receiptSeq: 2, replacesId: old, replacesNo: first.receiptNo });
});

giftTest(
  'a decline voids the correction for good',
  async ({ agent, correct, answer, counted, entry, on }) => {
    const fresh = await correct(agent, 50);
    expect([
      await answer(false, fresh),
      await answer(true, fresh),
      await on('admitContribution', fresh),
    ]).toEqual(['ok', 'already-answered', 'already-void']);
    expect(await entry(fresh)).toMatchObject({ status: 'void', receiptNo: null });
    expect(await counted()).toEqual([500]);
  },
);

giftTest(
  'a correction that arrives after a decline asks again',
  async ({ agent, ask, correct, answer, counted }) => {
    await ask('ask');
    await answer(false, 'ask');
    const fresh = await correct(agent, 50);
    expect(await counted()).toEqual([500]);
    expect([await answer(true, fresh), await counted()]).toEqual(['ok', [50]]);
  },
);

giftTest('an answer to a request that has since changed does nothing', async (scene) => {
  const { agent, ask, correct, answer, counted, entry } = scene;
  await ask('ask');
  const first = await correct(agent, 50);
  const second = await correct(agent, 55, { replacesId: first });
  expect([
    await answer(true, 'ask'),
    await answer(true, first),
    await answer(false, first),
  ]).toEqual(Array(3).fill('request-changed'));
  expect([(await entry(first)).status, await counted()]).toEqual(['void', [500]]);
  expect([await answer(true, second), await counted()]).toEqual(['ok', [55]]);
});

giftTest('an organiser’s correction applies at once, and ends an agent’s', async (scene) => {
  const { organiser, agent, correct, counted, entry } = scene;
  const proposal = await correct(agent, 50);
  await correct(organiser, 55);
  await scene.answer(true, proposal);
  expect([(await entry(proposal)).status, await counted()]).toEqual(['void', [55]]);
});

for (const [fate, change] of [
  ['demoted', 'changeRole'],
  ['removed', 'removeMember'],
  ['too late for the closing', 'closeEvent'],
]) {
  giftTest(`the correction of an organiser who was ${fate} becomes a request`, async (scene) => {
    const { organiser, agent, announcer, as, correct, answer, counted, entry } = scene;
    await scene.setRole(announcer, 'organiser');
    await as(organiser, change, { userId: announcer.uid, role: 'agent' });
    const fresh = await correct(announcer, 50);
    expect([await scene.on('admitContribution', fresh), await counted()]).toEqual([
      'void-requested',
      [500],
    ]);
    expect([await answer(true, fresh), await counted()]).toEqual(['ok', [50]]);
    expect((await entry(fresh)).collectorId).toBe(agent.uid);
  });
}

for (const role of ['agent', 'organiser']) {
  giftTest(`an ${role} who corrects a gift that was just corrected has to ask`, async (scene) => {
    const { organiser, agent, correct, answer, counted, entry } = scene;
    await scene.setRole(agent, role);
    const first = await correct(organiser, 50);
    const second = await correct(agent, 55);
    expect(await entry(second)).toMatchObject({ status: 'proposed', replacesId: first });
    expect(await counted()).toEqual([50]);
    expect([await answer(true, second, first), await counted()]).toEqual(['ok', [55]]);
  });
}

giftTest('two corrections that two instances settle at once leave one counting', async (scene) => {
  const { world, organiser, correction, counted } = scene;
  const ids = await scene.upload([correction(50), correction(55)], organiser);
  await Promise.all(ids.map((id) => world.trigger('numberContribution', id, world.instance())));
  expect(await counted()).toEqual([50]);
});

giftTest('a void gift that two people enter again counts once', async (scene) => {
  const { organiser, agent, old, ask, answer, correct, counted, entry } = scene;
  await ask('ask');
  await answer(true, 'ask');
  const first = await correct(organiser, 50, { correctionReason: null });
  const second = await correct(agent, 55, { correctionReason: null });
  expect(await entry(second)).toMatchObject({ status: 'proposed', replacesId: first });
  expect([(await entry(old)).replacedById, await counted()]).toEqual([first, [50]]);
});

for (const order of ['before', 'after']) {
  giftTest(`a void ${order} a correction keeps that for an organiser to admit`, async (scene) => {
    const { agent, old, on, correct, counted, entry } = scene;
    if (order === 'before') await on('voidContribution', old);
    const fresh = await correct(agent, 50);
    if (order === 'after') await on('voidContribution', old);
    expect(await entry(fresh)).toMatchObject({
      status: 'conflict',
      conflictReason: 'already-void',
    });
    expect(await counted()).toEqual([]);
    expect([await on('admitContribution', fresh), await counted()]).toEqual(['ok', [50]]);
  });
}

giftTest(
  'a void that comes after a finished correction is told that the gift still counts',
  async (scene) => {
    const { organiser, old, on, ask, correct, counted } = scene;
    await correct(organiser, 50);
    expect([await on('voidContribution', old, { reason: 'given back' }), await ask('ask')]).toEqual(
      ['already-corrected', 'already-corrected'],
    );
    expect(await counted()).toEqual([50]);
  },
);

giftTest(
  'voiding a waiting correction declines it',
  async ({ agent, on, correct, answer, counted }) => {
    const fresh = await correct(agent, 50);
    await on('voidContribution', fresh);
    expect([await answer(true, fresh), await counted()]).toEqual(['already-answered', [500]]);
  },
);

giftTest(
  'a correction of someone else’s gift changes nothing until it is granted',
  async (scene) => {
    const { announcer, old, correct, counted, entry } = scene;
    await correct(announcer, 50, { collectorId: announcer.uid });
    expect([(await entry(old)).replacedById, await counted()]).toEqual([undefined, [500]]);
  },
);

describe('a correction that the server had to set aside', () => {
  async function setAside({ world }, record) {
    const mend = breakWrites(
      world,
      (_, fields) => fields.searchTerms && fields.conflictReason !== 'set-aside',
    );
    const id = await record();
    mend();
    expect(world.faults.splice(0)).toHaveLength(1);
    return id;
  }

  giftTest(
    'takes the old entry’s place when admitted, so that is not entered again',
    async (scene) => {
      const { organiser, agent, old, on, correct, counted } = scene;
      const fresh = await setAside(scene, () => correct(agent, 50));
      expect([await on('admitContribution', fresh), await counted()]).toEqual([
        'replacement-stands',
        [500],
      ]);
      await on('voidContribution', old);
      await on('admitContribution', fresh);
      await correct(organiser, 55, { correctionReason: null });
      expect(await counted()).toEqual([50]);
    },
  );

  giftTest('cannot be admitted together with the conflict that it corrects', async (scene) => {
    const { organiser, agent, old, on, correct, counted } = scene;
    await on('voidContribution', old);
    const [first] = await setAside(scene, () => scene.record([{ amountPesewas: 700 }]));
    const second = await setAside(scene, () => correct(agent, 70, { replacesId: first }));
    for (const id of [second, first]) await on('admitContribution', id);
    expect(await counted()).toEqual([70]);
    expect(attentionOf(await bookOf(scene, organiser))).toMatchObject({
      conflicts: [],
      doubles: [],
    });
  });
});

sceneTest('a late correction does not undo the privacy that another gave', async (scene) => {
  const { organiser, as, record, entry } = scene;
  const [replacesId] = await record([{}]);
  const correction = { replacesId, correctionReason: 'wrong name' };
  const [contributionId] = await record([{ ...correction, announce: 'none' }], organiser);
  const [late] = await record([correction]);
  await as(organiser, 'answerVoidRequest', { contributionId, grant: true });
  expect(await entry(late)).toMatchObject({ status: 'recorded', announce: 'none' });
});

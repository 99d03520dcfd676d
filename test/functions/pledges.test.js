// Levies, pledges, their payments and their reminders.

import { pack } from '../../functions/domain/packing';
import { pledgeListOf } from '../../functions/domain/pledges';
import { announcerListsOf } from '../../functions/domain/reckoning';
import { DAY_MS } from '../../functions/domain/time';
import { sendDue } from '../../functions/src/sms/due';
import { outcomeOf, sceneTest, twice } from '../support/server';
import { pledge } from './inputs';
import { bookOf } from './reading';

const reason = 'wrong amount';
const PHONES = ['+233551234567', '+233201234567', '+233271234567'];

const levy = ({ organiser, as }, rows) =>
  as(organiser, 'addPledges', { kind: 'levy', pledges: pack(rows) });

/** Sends what is due, and gives it as `<phone> <cedis>`. */
async function reminded({ world }) {
  await sendDue(world.ctx);
  return world.sent
    .splice(0)
    .map(({ to, text }) => `${to} ${/GHS (\d+)/.exec(text)[1]}`)
    .sort();
}

sceneTest(
  'a payment counts towards its levy through corrections, until it is voided',
  async (scene) => {
    const { organiser, as, record, event } = scene;
    const rows = [pledge(), pledge()];
    const pledgeId = rows[0].id;
    const list = async () => pledgeListOf(await bookOf(scene, organiser));
    await twice(() => levy(scene, rows));
    const [paid] = await record([{ pledgeId }], organiser);
    const [contributionId] = await record([{ pledgeId }]);
    expect(await list()).toMatchObject({ expected: 40000, paid: 5000, owing: 35000 });

    await record([{ replacesId: contributionId, correctionReason: reason, amountPesewas: 30000 }]);
    await as(organiser, 'linkPayment', { contributionId, pledgeId });
    await as(organiser, 'answerVoidRequest', { contributionId, grant: true });
    expect(await list()).toMatchObject({ paid: 35000, owing: 20000 });
    await as(organiser, 'voidContribution', { contributionId: paid, reason });
    expect(await list()).toMatchObject({ paid: 30000 });

    await as(organiser, 'voidPledges', { ids: [pledgeId, 'missing'], reason });
    await levy(scene, rows);
    expect(await outcomeOf(as(organiser, 'linkPayment', { contributionId, pledgeId }))).toBe(
      'already-void',
    );
    expect(await list()).toMatchObject({ expected: 20000, paid: 0 });
    expect((await event()).summary.totalPesewas).toBe(30000);
  },
);

sceneTest('a pledge is read out in its turn, and a levy never', async (scene) => {
  const { organiser, agent, announcer, as, record } = scene;
  const unread = async () => announcerListsOf(await bookOf(scene, announcer)).unread;
  const [open, modest] = [
    pledge({ contributorPhone: PHONES[0] }),
    pledge({ announce: 'name_only' }),
  ];
  await levy(scene, [pledge()]);
  await twice(() => as(agent, 'notePledge', open));
  await record([{}]);
  await as(agent, 'notePledge', modest);
  expect(await unread()).toMatchObject([
    { pledgeId: open.id, gift: { amountPesewas: 20000 } },
    { receiptSeq: 1 },
    { pledgeId: modest.id, gift: null },
  ]);
  await as(announcer, 'markAnnounced', { pledgeId: open.id, announced: true, marks: ['m'] });
  await as(organiser, 'voidPledges', { ids: [modest.id], reason });
  expect(await unread()).toMatchObject([{ receiptSeq: 1 }]);
});

sceneTest('someone who owes is reminded of all of it, at most once a week', async (scene) => {
  const { world, organiser, as, record } = scene;
  const rows = [...PHONES, PHONES[0], '+447400123456', null].map((contributorPhone) =>
    pledge({ contributorPhone }),
  );
  const pay = (at, amountPesewas) => record([{ pledgeId: rows[at].id, amountPesewas }], organiser);
  const remind = (data) => as(organiser, 'sendReminders', data);
  await levy(scene, rows);
  await remind({ pledgeId: rows[0].id });
  expect(await reminded(scene)).toEqual([`${PHONES[0]} 400`]);

  world.skip(6 * DAY_MS);
  await twice(remind);
  await pay(1, 5000);
  await pay(2, 20000);
  expect(await reminded(scene)).toEqual([`${PHONES[1]} 150`]);
  world.skip(DAY_MS);
  await remind();
  expect(await reminded(scene)).toEqual([`${PHONES[0]} 400`]);
});

for (const error of [undefined, 'unknown']) {
  sceneTest(
    `a reminder waits for the cap, and its week starts when it ${error ? 'may have gone' : 'goes'}`,
    async (scene) => {
      const { world, organiser, as } = scene;
      const send = jest
        .spyOn(world.ctx.gateway, 'send')
        .mockResolvedValue({ error, providerId: 'id' });
      async function sendsAfter(days) {
        world.skip(days * DAY_MS);
        await sendDue(world.ctx);
        await as(organiser, 'sendReminders');
        await sendDue(world.ctx);
        return send.mock.calls.length;
      }
      await levy(scene, [pledge({ contributorPhone: PHONES[0] })]);
      world.setCaps({ smsPerOwner: 0 });
      expect([await sendsAfter(0), await sendsAfter(0)]).toEqual([0, 0]);
      world.setCaps({});
      expect([await sendsAfter(2), await sendsAfter(6), await sendsAfter(1)]).toEqual([1, 1, 2]);
    },
  );
}

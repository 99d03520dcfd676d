// Messages that a cap or a failing gateway stops: what they cost, and how they go later.

import { DAY_MS } from '../../functions/domain/time';
import { SCHEDULES } from '../../functions/src/schedules';
import { outcomeOf, sceneTest, setScene, twice } from '../support/server';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const reason = 'wrong amount';
const givers = (length, from = 1) =>
  Array.from({ length }, (_, at) => ({ contributorPhone: `0${551234000 + from + at}` }));

const runSchedule = (world) => SCHEDULES.sendDueSms.run(world.ctx);
const openings = (world) => world.sent.map(({ text }) => text.split(' ')[0]);

/** Lets time pass, and runs the schedule on two instances at once. */
async function later(world, ms) {
  world.skip(ms);
  await Promise.all([runSchedule(world), SCHEDULES.sendDueSms.run(world.instance())]);
}

/** Has the gateway give this error until `mend` is called. */
function failWith({ ctx }, error) {
  const { gateway } = ctx;
  const send = jest.fn(async () => ({ error }));
  ctx.gateway = { send };
  return { send, mend: () => Object.assign(ctx, { gateway }) };
}

/** Records gifts whose messages meet this error, and gives their ids with the gateway mended. */
async function recordDuring({ world, record }, error, gifts = givers(1)) {
  const { mend } = failWith(world, error);
  const ids = await record(gifts);
  await world.sendSms();
  mend();
  return ids;
}

/** Starts early in a day, so that no test runs across midnight by chance. */
const dayTest = (title, body) =>
  sceneTest(title, (scene) => {
    scene.world.skip(DAY_MS - (Date.now() % DAY_MS));
    scene.world.ctx.log = () => {};
    return body(scene);
  });

dayTest('resends to a refused number cost nothing', async ({ world, agent, as, record }) => {
  world.setCaps({ smsPerOwner: 2, smsOverall: 2 });
  const [contributionId] = await record(givers(1, 0));
  for (const requestId of ['a', 'b', 'c']) {
    await world.sendSms();
    await as(agent, 'textReceipt', { contributionId, requestId });
  }
  await world.sendSms();
  await record(givers(2));
  await world.sendSms();
  expect(world.sent).toHaveLength(2);
});

for (const error of ['gateway-error', 'no-funds', 'bad-key']) {
  dayTest(`after ${error} a message waits, and goes once by itself`, async (scene) => {
    const { world } = scene;
    await recordDuring(scene, error);
    const [{ phoneRow }] = await world.list('smsLogs');
    const waiting = { status: 'failed', error, dueAt: expect.any(Number) };
    expect(JSON.parse(phoneRow)).toMatchObject(waiting);
    await later(world, MINUTE);
    await later(world, HOUR);
    expect(openings(world)).toEqual(['Receipt']);
    const sent = { status: 'sent', error: null, dueAt: null };
    expect(await world.list('smsLogs')).toMatchObject([sent]);
  });
}

for (const error of ['unknown', 'bad-number', 'rejected']) {
  dayTest(`after ${error} nothing goes by itself`, async (scene) => {
    await recordDuring(scene, error);
    await later(scene.world, HOUR);
    expect(scene.world.sent).toEqual([]);
  });
}

dayTest(
  'the wait doubles up to an hour, and ends after three days; the inbox tells of the start and the end',
  async ({ world, agent, record, inbox }) => {
    const { send } = failWith(world, 'gateway-error');
    await record(givers(1));
    await world.sendSms();
    const told = await inbox(agent, 'sms_failed');
    for (const minutes of [1, 2, 4, 8, 16, 32, 60, 60]) {
      send.mockClear();
      await later(world, (minutes * MINUTE) / 2);
      expect(send).toHaveBeenCalledTimes(0);
      await later(world, (minutes * MINUTE) / 2);
      expect(send).toHaveBeenCalledTimes(1);
    }
    expect(await inbox(agent, 'sms_failed')).toEqual(told);

    await later(world, 3 * DAY_MS);
    const ended = { status: 'failed', error: 'gateway-error', dueAt: null };
    expect(await world.list('smsLogs')).toMatchObject([ended]);
    expect(await inbox(agent, 'sms_failed')).toHaveLength(2);
  },
);

dayTest(
  'what a cap stopped goes the next day, voids first and thanks last',
  async ({ world, organiser, as, record }) => {
    world.setCaps({ smsPerOwner: 1 });
    const [contributionId] = await record(givers(1));
    await world.sendSms();
    await record(givers(1, 2));
    await as(organiser, 'sendThanks', { wording: 'family' });
    await world.sendSms();
    await as(organiser, 'voidContribution', { contributionId, reason });
    await world.sendSms();
    for (let day = 0; day < 3; day += 1) {
      world.skip(DAY_MS);
      await runSchedule(world);
    }
    expect(openings(world)).toEqual(['Receipt', 'VOID:', 'Receipt', 'Funeral']);
  },
);

dayTest('a message whose trigger was lost goes by itself', async ({ world, record }) => {
  await record(givers(1));
  await later(world, MINUTE);
  expect(openings(world)).toEqual(['Receipt']);
});

dayTest('a receipt that is voided or queried while it waits is not sent', async (scene) => {
  const { world, organiser, agent, as } = scene;
  const [voided, queried] = await recordDuring(scene, 'no-funds', givers(2));
  await as(organiser, 'voidContribution', { contributionId: voided, reason });
  await as(agent, 'requestVoid', { contributionId: queried, reason, requestId: 'a' });
  await later(world, MINUTE);
  expect(world.sent).toEqual([]);
  expect(await world.list('smsLogs', { error: 'voided', dueAt: null })).toHaveLength(2);

  await as(organiser, 'answerVoidRequest', { contributionId: queried, grant: false });
  await later(world, HOUR);
  expect(openings(world)).toEqual(['Receipt']);
});

dayTest('a void while a retry is with the gateway is texted too', async (scene) => {
  const { world, organiser, as } = scene;
  const [contributionId] = await recordDuring(scene, 'no-funds');
  const { gateway } = world.ctx;
  world.ctx.gateway = {
    async send(message) {
      world.ctx.gateway = gateway;
      await as(organiser, 'voidContribution', { contributionId, reason });
      return gateway.send(message);
    },
  };
  world.skip(MINUTE);
  await runSchedule(world);
  await world.sendSms();
  expect(openings(world)).toEqual(['Receipt', 'VOID:']);
});

dayTest('Send SMS hurries a waiting receipt, also when its request comes again', async (scene) => {
  const { world, agent, as } = scene;
  const [contributionId] = await recordDuring(scene, 'gateway-error');
  const ask = () => as(agent, 'textReceipt', { contributionId, requestId: 'a' });
  await twice(ask);
  expect(openings(world)).toEqual(['Receipt']);
  await ask();
  await later(world, HOUR);
  expect([world.sent.length, (await world.list('smsLogs')).length]).toEqual([1, 1]);
});

dayTest('sending thanks again hurries those that wait', async (scene) => {
  const { world, organiser, as, record } = scene;
  await as(organiser, 'setAutoSms', { autoSms: false });
  await record(givers(2));
  const { mend } = failWith(world, 'no-funds');
  await as(organiser, 'sendThanks', { wording: 'family' });
  await world.sendSms();
  const waiting = { waiting: 2, waitingFor: 'no-funds', failed: 0 };
  expect(await as(organiser, 'thanksProgress')).toMatchObject(waiting);
  mend();
  await twice(() => as(organiser, 'sendThanks', { wording: 'family' }));
  await later(world, 0);
  expect(world.sent).toHaveLength(2);
  await later(world, HOUR);
  expect([world.sent.length, (await world.list('smsLogs')).length]).toEqual([2, 2]);
});

dayTest('three time-outs hold a receipt back for only an hour', async (scene) => {
  const { world, agent, as, record } = scene;
  const { mend } = failWith(world, 'unknown');
  const [contributionId] = await record(givers(1));
  const ask = (requestId) => outcomeOf(as(agent, 'textReceipt', { contributionId, requestId }));
  await ask('a');
  await ask('b');
  await world.sendSms();
  mend();
  const tooSoon = await ask('c');
  world.skip(HOUR);
  expect([tooSoon, await ask('d')]).toEqual(['sms-receipt-wait', 'ok']);
  await world.sendSms();
  expect(openings(world)).toEqual(['REPRINT.']);
});

dayTest('a few owners cannot empty everyone’s cap', async ({ world, eventId, record }) => {
  world.setCaps({ smsPerOwner: 5, smsAssured: 1, smsOverall: 10 });
  for (let owners = 0; owners < 3; owners += 1) {
    await (await setScene(world)).record(givers(5));
    await world.sendSms();
  }
  await record(givers(1));
  await world.sendSms();
  expect(await world.list('smsLogs', { eventId })).toMatchObject([{ status: 'sent' }]);
  expect(world.sent).toHaveLength(5 + 1 + 1 + 1);
});

dayTest('two families’ messages share no counter', async (scene) => {
  const { world } = scene;
  for (const { record } of [scene, await setScene(world)]) await record(givers(1));
  await world.sendSms();
  expect(await world.list('counters')).toMatchObject([{ count: 1 }, { count: 1 }]);
});

dayTest('thanks go 50 a minute, and behind another family’s receipt', async (scene) => {
  const { world, organiser, as, record } = scene;
  await as(organiser, 'setAutoSms', { autoSms: false });
  await record(givers(110));
  // The clock stands still, so that a slow machine brings no more of them due.
  let now = world.ctx.now();
  world.ctx.now = () => now;
  await recordDuring(await setScene(world), 'gateway-error');
  await as(organiser, 'sendThanks', { wording: 'family' });
  await world.sendSms();
  expect(world.sent).toHaveLength(50);
  now += HOUR;
  await runSchedule(world);
  expect(openings(world).slice(50)).toEqual(['Receipt', ...Array(50).fill('Funeral')]);
});

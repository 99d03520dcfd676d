// A funeral at which everything goes wrong. A seed gives a story; the books must survive it.

import * as fc from 'fast-check';
import { DAY_MS } from '../../functions/domain/time';
import { fetchWholeLedger, syncLedger } from '../../src/store/ledger/thunks';
import { queueAction } from '../../src/store/outbox/queue';
import { selectWaiting } from '../../src/store/outbox/slice';
import { callServer } from '../../src/store/server';
import { createPhone } from './phone';
import { expectSoundBooks, isolatedWorld, setScene } from './server';

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );

const step = fc.record({
  act: weighted({
    record: 12,
    rush: 1,
    sync: 10,
    void: 3,
    reprint: 3,
    triggers: 5,
    late: 2,
    list: 2,
    close: 1,
    reopen: 2,
    remove: 1,
    admit: 2,
    storage: 1,
    clock: 1,
  }),
  fault: fc.record({
    kind: weighted({ none: 4, kill: 4, lost: 3, dead: 3, late: 2 }),
    after: fc.oneof(fc.constant(0), fc.nat(2), fc.nat(14)),
  }),
  who: fc.nat(2),
  picks: fc.array(fc.nat(999), { minLength: 1, maxLength: 12 }),
  // Whether triggers fire while the step runs.
  racing: weighted({ no: 7, yes: 1 }),
});

const story = fc.array(step, { minLength: 40, maxLength: 60 });

const CLOCK_ERRORS = [-57 * 365 * DAY_MS, -DAY_MS, 0, 9 * 365 * DAY_MS];

const pick = (list, at) => list[at % list.length];

function actsOn({ world, eventId, phones, gifts }) {
  const [organiser] = phones;
  const manage = (name, data, fault) =>
    organiser.run(callServer(name, { eventId, ...data }), fault);
  const receipted = (phone) =>
    gifts.filter((gift) => gift.outcome === 'ok' && (!phone || gift.phone === phone));

  async function record({ phone, fault }) {
    const values = {
      amountPesewas: 100 + gifts.length,
      contributorPhone: `+23355${1_000_001 + gifts.length}`,
    };
    gifts.push({
      phone,
      values,
      reprints: [],
      voids: [],
      ...(await phone.record(eventId, values, fault)),
    });
  }

  return {
    record,
    async rush(given) {
      for (let count = 0; count < 12; count += 1) await record({ ...given, fault: null });
    },
    sync: ({ phone, fault }) => phone.sync(fault),
    late: ({ phone }) => phone.deliverLate(),
    async void({ picks, fault }) {
      const gift = pick(receipted(), picks[0]);
      const data = { eventId, contributionId: gift?.id, reason: 'wrong amount' };
      gift?.voids.push(await organiser.run(queueAction('voidContribution', data), fault));
    },
    async reprint({ phone, picks, fault }) {
      const gift = pick(receipted(phone), picks[0]);
      gift?.reprints.push(
        await phone.run(queueAction('countReprint', { eventId, contributionId: gift.id }), fault),
      );
    },
    // Some are repeated, all are shuffled, and those never picked are dropped.
    async triggers({ picks }) {
      const ids = gifts.length ? picks.map((at) => pick(gifts, at).id) : [];
      await Promise.all(ids.map((id) => world.trigger('numberContribution', id)));
      const logs = await world.list('smsLogs');
      for (const at of logs.length ? picks : []) await deliverSms(world, pick(logs, at).id);
    },
    async list({ phone, fault }) {
      await phone.open(eventId);
      await phone.run(syncLedger(eventId), fault);
    },
    close: ({ fault }) => manage('closeEvent', {}, fault),
    reopen: ({ fault }) => manage('reopenEvent', {}, fault),
    remove: ({ phone, fault }) => manage('removeMember', { userId: phone.person.uid }, fault),
    async admit({ picks, fault }) {
      const conflict = pick(await world.list('contributions', { status: 'conflict' }), picks[0]);
      if (conflict) await manage('admitContribution', { contributionId: conflict.id }, fault);
    },
    storage({ phone: { disk }, picks }) {
      disk.room = disk.room === Infinity ? 4 * picks[0] : Infinity;
    },
    clock({ phone, picks }) {
      phone.clockError = pick(CLOCK_ERRORS, picks[0]);
    },
  };
}

/** Delivers a message's trigger, and again while the gateway is still working on the first. */
function deliverSms(world, id) {
  const send = (message) =>
    world.trigger('sendReceiptSms', id).then(() => world.ctx.gateway.send(message));
  return world.trigger('sendReceiptSms', id, { ...world.ctx, gateway: { send } });
}

function checkGift({ id, phone, values, outcome, voids, reprints }, entry, [organiser]) {
  // A save cut short by a kill showed no receipt, and may or may not have been stored.
  if (outcome !== 'killed') expect([outcome, Boolean(entry)]).toEqual([outcome, outcome === 'ok']);
  if (!entry) return;
  expect(entry).toMatchObject({ ...values, collectorId: phone.person.uid });

  const refused = (holder, type) =>
    holder.queue().filter((item) => item.type === type && item.data.contributionId === id).length;
  const count = (outcomes, ...wanted) => outcomes.filter((each) => wanted.includes(each)).length;
  if (count(voids, 'ok') > refused(organiser, 'voidContribution'))
    expect(entry.status).toBe('void');
  if (!count(voids, 'ok', 'killed')) expect(['recorded', 'conflict']).toContain(entry.status);
  expect(entry.reprintCount).toBeGreaterThanOrEqual(
    count(reprints, 'ok') - refused(phone, 'countReprint'),
  );
  expect(entry.reprintCount).toBeLessThanOrEqual(count(reprints, 'ok', 'killed'));
}

async function checkBooks({ world, eventId, phones, gifts }) {
  for (const phone of phones) {
    phone.disk.room = Infinity;
    await phone.restart();
    await phone.syncFully();
    await phone.deliverLate();
    expect([selectWaiting(phone.state()), phone.reported]).toEqual([[], []]);
  }
  const { entries } = await expectSoundBooks(world, eventId);
  // Each gift has its own amount, so a doubled one would show here even under another id.
  expect(new Set(entries.map(({ amountPesewas }) => amountPesewas)).size).toBe(entries.length);
  for (const gift of gifts)
    checkGift(
      gift,
      entries.find(({ id }) => id === gift.id),
      phones,
    );

  for (const { id } of await world.list('smsLogs')) await deliverSms(world, id);
  const messages = world.sent.map(({ to, text }) => `${to} ${text.split(' ')[0]}`);
  expect(messages).toEqual([...new Set(messages)]);
  const owed = entries.filter(({ status, held }) => status === 'recorded' && !held);
  expect(messages).toEqual(
    expect.arrayContaining(owed.map(({ contributorPhone }) => `${contributorPhone} Receipt`)),
  );

  const versions = (rows) => rows.map(({ id, revision }) => `${id} ${revision}`).sort();
  expect(versions((await phones[0].dispatch(fetchWholeLedger(eventId))).entries)).toEqual(
    versions(entries),
  );
}

async function play(steps) {
  const world = isolatedWorld();
  try {
    const { eventId, organiser, agent, announcer } = await setScene(world);
    const phones = await Promise.all(
      [organiser, agent, announcer].map((person) => createPhone(world, person)),
    );
    await Promise.all(phones.map((phone) => phone.open(eventId)));
    const funeral = { world, eventId, phones, gifts: [] };
    const acts = actsOn(funeral);
    for (const { act, who, racing, ...given } of steps) {
      const race = racing === 'yes' && act !== 'triggers' && acts.triggers(given);
      await Promise.all([acts[act]({ ...given, phone: phones[who] }), race]);
    }
    await checkBooks(funeral);
  } finally {
    await world.close();
  }
}

export const simulate = (seed) =>
  fc.assert(fc.asyncProperty(story, play), {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  });

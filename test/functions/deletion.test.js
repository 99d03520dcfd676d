// Deleting an account.

import { expectSoundBooks, outcomeOf, sceneTest } from '../support/server';
import { BANK, EXPENSE, move, pledge } from './inputs';
import { readAccounts, search } from './reading';

const reason = 'wrong amount';
const remove = (person) => outcomeOf(person.deleteAccount());

/** The organiser touches every collection, hands the event over, and keeps one event to themself. */
async function leaveTraces({ world, organiser, agent, as, record, upload }) {
  const [voided, queried] = await record(
    [{}, {}, { contributorPhone: '0551234567' }, { collectorId: agent.uid }],
    organiser,
  );
  await as(organiser, 'voidContribution', { contributionId: voided, reason });
  await as(organiser, 'requestVoid', { contributionId: queried, reason, requestId: 'ask' });
  await as(organiser, 'recordMove', move('banked', organiser, BANK, 700));
  await as(organiser, 'recordMove', move('handed', agent, organiser, 1000));
  const from = { kind: 'lender', memberId: organiser.uid };
  await as(organiser, 'recordExpense', { id: 'paid', ...EXPENSE, paid: 'all', from });
  const promised = pledge();
  await as(organiser, 'notePledge', promised);
  await as(organiser, 'voidPledges', { ids: [promised.id], reason });
  await as(organiser, 'voidExpense', { expenseId: 'paid', reason });
  await upload([{}], organiser);
  await agent.call('inviteMember', {
    eventId: await world.event(agent),
    phone: organiser.phone,
    role: 'agent',
  });
  const ownEvent = await world.event(organiser, { name: 'Memorial of Esi' });
  await world.record(ownEvent, organiser, [
    { contributorName: 'Only There', contributorPhone: '0207654321' },
  ]);
  await as(organiser, 'notePledge', pledge({ eventId: ownEvent }));
  await as(organiser, 'setKeeping', { eventId: ownEvent, name: 'Widow', keeps: true });
  await organiser.call('inviteMember', { eventId: ownEvent, phone: agent.phone, role: 'agent' });
  await world.call('requestCode', { phone: organiser.phone });

  expect(await remove(organiser)).toBe('hand-over-first');
  await as(organiser, 'handOverEvent', { userId: agent.uid });
  return ownEvent;
}

async function expectForgotten(scene, ownEvent) {
  const { world, eventId, organiser, agent } = scene;
  const everything = JSON.stringify(await world.dump());
  for (const trace of [
    organiser.phone.slice(4),
    organiser.name,
    organiser.uid,
    ownEvent,
    'Only There',
  ]) {
    expect(everything).not.toContain(trace);
  }
  const { event } = await expectSoundBooks(world, eventId);
  expect(event.summary.totalPesewas).toBe(20000);
  expect((await readAccounts(scene, agent)).held).toEqual({
    'Akua Frimpong': 4000,
    'Former member': 15300,
    Bank: 700,
  });
}

sceneTest(
  'no trace of the user is left, totals stand, and the number starts afresh',
  async (scene) => {
    const { world, organiser } = scene;
    const ownEvent = await leaveTraces(scene);
    await world.ctx.auth.createUser({ uid: organiser.uid });
    expect(await outcomeOf(organiser.call('deleteAccount', { confirmation: 'yes' }))).toBe(
      'confirmation-wrong',
    );
    expect(await remove(organiser)).toBe('ok');
    await expectForgotten(scene, ownEvent);
    expect((await world.ctx.auth.listUsers()).users).toEqual([]);

    const next = await world.person('Next Holder', organiser.phone);
    await world.trigger('finishDeletion', next.uid);
    expect(next.uid).toBe(organiser.uid);
    expect(await search(next, 'Kofi')).toEqual([]);
    expect(await outcomeOf(scene.as(next, 'drainEvent'))).toBe('event-gone');
    expect(await outcomeOf(organiser.call('checkSession'))).toBe('signed-out');
  },
);

sceneTest('a deletion that breaks off after any step is finished by its trigger', async (scene) => {
  const { world, organiser } = scene;
  const ownEvent = await leaveTraces(scene);
  const { db } = world.ctx;
  const runTransaction = db.runTransaction.bind(db);
  let [allowed, left] = [2, 2];
  db.runTransaction = (work) =>
    left-- > 0 ? runTransaction(work) : Promise.reject({ code: 'crash' });

  let outcome = await remove(organiser);
  expect([outcome, await outcomeOf(organiser.call('checkSession'))]).toEqual([
    'crash',
    'signed-out',
  ]);
  while (outcome === 'crash') {
    left = ++allowed;
    outcome = await outcomeOf(world.trigger('finishDeletion', organiser.uid));
  }
  expect(allowed).toBeGreaterThan(3);
  db.runTransaction = runTransaction;
  await expectForgotten(scene, ownEvent);
  // A crash is reported if it falls on the waiting gift, which depends on the order of the events' ids.
  expect(world.faults.splice(0).filter(({ code }) => code !== 'crash')).toEqual([]);
});

sceneTest('the web page says why it sent no code', async ({ world, agent: { phone } }) => {
  const ask = async (outcome) => {
    world.ctx.gateway.send = async () => outcome;
    return (await world.page('deleteMyAccount', { method: 'POST', body: { phone } })).html;
  };
  world.ctx.log = () => {};
  for (const [error, cause] of Object.entries({
    'gateway-error': 'has a fault',
    'no-funds': 'has no credit',
    'bad-key': 'is not set up correctly',
    'bad-number': 'does not know this number',
    rejected: 'refused the message',
  })) {
    expect(await ask({ error })).toContain(cause);
  }
  for (const cap of ['codesPerPhone', 'codesPerAddress']) {
    world.setCaps({ [cap]: 0 });
    expect(await ask({})).toMatch(/Ask again in \d+ min/);
  }
});

// An invented funeral, half-way through its day.

const { randomUUID } = require('node:crypto');
const { handsOf } = require('../../functions/domain/accounts/parties');
const { pack } = require('../../functions/domain/packing');
const { toDay } = require('../../functions/domain/time');
const { inventGifts } = require('./gifts');
const samplePeople = require('./samplePeople.json');

async function seedAccounts(call, [organiser, agent]) {
  const [from, date] = [handsOf(organiser.uid), toDay(Date.now())];
  const move = (values) => call('recordMove', { date, to: from, ...values });
  const expense = (what, amountPesewas, values) =>
    call('recordExpense', { what, amountPesewas, date, paid: 'all', from, ...values });
  await move({ from: handsOf(agent.uid), amountPesewas: '500' });
  await move({ from: { kind: 'lender', name: 'Auntie Mansa' }, amountPesewas: '2000' });
  await expense('Canopies and chairs', '1500');
  await expense('Sound system', '800', { paid: 'part', paidPesewas: '300' });
  await call('setKeeping', { name: 'Widow', keeps: true });
}

/** Levies three of the family, and gives what the first two have paid. */
async function seedLevies(call) {
  const levies = ['Abena Boateng', 'Kojo Boateng', 'Yaa Boateng'].map((contributorName) => ({
    id: randomUUID(),
    contributorName,
    amountPesewas: 50_000,
  }));
  await call('addPledges', { kind: 'levy', pledges: pack(levies) });
  return ['500', '200'].map((amountPesewas, at) => {
    const { id: pledgeId, contributorName } = levies[at];
    return { contributorName, amountPesewas, pledgeId, skipAnnouncing: true };
  });
}

async function seedSample(world, cast = samplePeople) {
  const people = await Promise.all(cast.map(({ name, phone }) => world.person(name, phone)));
  const [organiser, agent, otherAgent] = people;
  const recipients = ['Family', 'Widow', 'Children'];
  const eventId = await world.event(organiser, {
    name: 'Funeral of Opanin Kwaku Boateng',
    honoree: 'Opanin Kwaku Boateng',
    venue: 'Ejisu Methodist School park',
    recipients,
    daysOld: 7,
    team: people.map((person, at) => [person, cast[at].role]).slice(1),
  });
  const call = (name, data) => organiser.call(name, { eventId, id: randomUUID(), ...data });

  await call('setAutoSms', { autoSms: false });
  const collectors = [organiser, agent, agent, otherAgent, otherAgent].map(({ uid }) => uid);
  const [mistyped] = await world.record(
    eventId,
    organiser,
    inventGifts({ count: 40, seed: 7, collectors, recipients }),
  );
  await world.record(eventId, agent, [
    { contributorName: 'Ejisu Drivers’ Union', kind: 'in_kind', item: '10 packs of water' },
    {
      contributorName: 'Efua Quaye',
      from: 'London',
      givenTo: 'Widow',
      kind: 'foreign',
      foreignCurrency: 'GBP',
      foreignAmount: '100',
    },
    { contributorName: 'Kɔfi Ɛdem', amountPesewas: '300', announce: 'name_only' },
  ]);
  await world.record(eventId, organiser, await seedLevies(call));
  await call('setAutoSms', { autoSms: true });

  await call('voidContribution', { contributionId: mistyped, reason: 'Entered twice' });
  for (let receiptSeq = 1; receiptSeq <= 38; receiptSeq += 1) {
    await call('markAnnounced', { receiptSeq, announced: true });
  }
  await seedAccounts(call, people);
  return { eventId, people };
}

module.exports = { seedSample };

// An invented funeral, half-way through its day.

const { randomUUID } = require('node:crypto');
const { toDay } = require('../../functions/domain/time');
const { inventGifts } = require('./gifts');
const samplePeople = require('./samplePeople.json');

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
  await call('setAutoSms', { autoSms: true });

  await call('voidContribution', { contributionId: mistyped, reason: 'Entered twice' });
  for (let receiptSeq = 1; receiptSeq <= 38; receiptSeq += 1) {
    await call('markAnnounced', { receiptSeq, announced: true });
  }
  await call('recordHandover', { collectorId: agent.uid, amountPesewas: '500' });
  const paid = { date: toDay(Date.now()), paidBy: organiser.name };
  await call('recordExpense', { what: 'Canopies and chairs', amountPesewas: '1500', ...paid });
  await call('recordExpense', { what: 'Sound system', amountPesewas: '800', ...paid });
  return { eventId, people };
}

module.exports = { seedSample };

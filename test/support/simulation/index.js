// A funeral at which everything goes wrong. A seed gives a story; the books must survive it.

import * as fc from 'fast-check';
import { moveOfHandover } from '../../../functions/domain/accounts/fromFormat1';
import { changeBook } from '../../../functions/src/book/change';
import { createPhone } from '../phone';
import { isolatedWorld, setScene } from '../server';
import { actsOn } from './acts';
import { checkEnd, checkMoment } from './checks';
import { QUEUED } from './inputs';

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );

const step = fc.record({
  act: weighted({
    ...Object.fromEntries(Object.keys(QUEUED).map((type) => [type, 2])),
    recordContribution: 12,
    answerVoidRequest: 7,
    admitContribution: 4,
    recordMove: 6,
    answerMove: 4,
    sameSource: 4,
    correct: 10,
    reenter: 3,
    rush: 1,
    markRead: 1,
    sync: 15,
    refresh: 11,
    goodSignal: 6,
    triggers: 7,
    late: 3,
    restart: 1,
    signOutAndIn: 2,
    close: 2,
    reopen: 3,
    remove: 1,
    role: 2,
    storage: 1,
    clock: 1,
  }),
  fault: fc.record({
    kind: weighted({ none: 6, kill: 4, lost: 3, dead: 2, late: 2, internal: 2, portal: 1 }),
    after: fc.oneof(fc.constant(0), fc.nat(2), fc.nat(24)),
  }),
  who: fc.nat(3),
  picks: fc.array(fc.nat(999), { minLength: 1, maxLength: 12 }),
  // Whether triggers fire while the step runs.
  racing: weighted({ no: 7, yes: 1 }),
});

const story = fc.array(step, { minLength: 70, maxLength: 90 });

/** Only format 1 left moves with a pocket that is not stated. */
function addUnstatedMove(world, eventId, { uid }) {
  const handover = { collectorId: uid, recordedById: uid, amountPesewas: 99, status: 'confirmed' };
  const move = moveOfHandover({ ...handover, createdAt: Date.now() });
  return changeBook(world.ctx, eventId, (book) => void book.put('moves', 'old', move));
}

// Done with no faults before the story, so that there is something to admit, dismiss, pay and void.
const OPENING = [
  ...['importGifts', 'recordContribution', 'recordContribution', 'sameSource'],
  ...['recordExpense', 'addPledges', 'recordMove', 'sync', 'triggers', 'refresh'],
];

async function play(steps) {
  const world = isolatedWorld();
  try {
    const { eventId, organiser, agent, announcer, as } = await setScene(world);
    const treasurer = await world.person('Esi Owusu');
    await as(organiser, 'inviteMember', { phone: treasurer.phone, role: 'organiser' });
    await as(treasurer, 'answerInvitation', { accept: true });
    const phones = await Promise.all(
      [organiser, treasurer, agent, announcer].map((person) => createPhone(world, person)),
    );
    await addUnstatedMove(world, eventId, organiser);
    await Promise.all(phones.map((phone) => phone.open(eventId)));
    const funeral = { world, eventId, phones, saved: [], began: Date.now() };
    const acts = actsOn(funeral);
    for (const [at, act] of OPENING.entries())
      await acts[act]({ phone: phones[0], picks: steps[at].picks });
    for (const { act, who, racing, ...given } of steps) {
      const race = racing === 'yes' && act !== 'triggers' && acts.triggers(given);
      await Promise.all([acts[act]({ ...given, phone: phones[who] }), race]);
      await checkMoment(funeral);
    }
    await checkEnd(funeral);
  } finally {
    await world.close();
  }
}

export const simulate = (seed) => play(fc.sample(story, { seed, numRuns: 1, unbiased: true })[0]);

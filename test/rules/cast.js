// One person of every kind, and a way to try something as each of them.

import { EXPENSE, move, pledge } from '../functions/inputs';
import { signOut } from '../functions/signingIn';
import { isolatedWorld, outcomeOf, setScene } from '../support/server';

export const TEAM = ['announcer', 'agent', 'organiser'];
export const ONCE_ACTIVE = [...TEAM, 'removed'];
export const SIGNED_IN = [...ONCE_ACTIVE, 'stranger', 'invited', 'otherOrganiser'];
export const EVERYONE = [...SIGNED_IN, 'signedOut', 'signedOutPhone', 'deleted'];
const GIVERS_PHONE = '+233551234567';

/** The agent has an entry, a message, a handover and a pledge. The removed member has an entry. */
export async function setCast() {
  const world = isolatedWorld();
  const scene = await setScene(world);
  const { eventId, organiser, agent, announcer, as } = scene;
  const [stranger, invited, removed, otherOrganiser, deleted] = await Promise.all(
    ['Stranger', 'Invited', 'Removed', 'Other', 'Deleted'].map((name) => world.person(name)),
  );
  await world.event(otherOrganiser);
  // As organisers, so that a role left over from before would show.
  for (const person of [invited, removed, deleted]) {
    await as(organiser, 'inviteMember', { phone: person.phone, role: 'organiser' });
    if (person !== invited) await as(person, 'answerInvitation', { accept: true });
  }
  const [contributionId] = await scene.record([
    { contributorPhone: GIVERS_PHONE, note: 'A private note' },
  ]);
  const [removedsEntry] = await scene.record([{}], removed);
  await as(organiser, 'removeMember', { userId: removed.uid });
  await deleted.deleteAccount();
  // The number's next holder has the same uid and is an organiser. The old token still gets nothing.
  const nextHolder = await world.person('Next holder', deleted.phone);
  await as(organiser, 'inviteMember', { phone: deleted.phone, role: 'organiser' });
  await as(nextHolder, 'answerInvitation', { accept: true });

  await as(organiser, 'recordMove', move('handover', agent, organiser));
  await as(organiser, 'setKeeping', { name: 'Widow', keeps: true });
  const promised = pledge();
  await as(agent, 'notePledge', promised);
  await as(organiser, 'recordExpense', { id: 'expense', ...EXPENSE });
  await as(agent, 'countReprint', { contributionId, requestId: 'reprint' });
  await world.call('requestCode', { phone: organiser.phone });

  // The organiser's other phone has kept the token that it had before it was signed out.
  const signedOutPhone = await world.person(organiser.name, organiser.phone);
  await signOut(signedOutPhone, signedOutPhone);

  const signedOut = { call: world.call };
  const people = {
    signedOut,
    signedOutPhone,
    stranger,
    invited,
    announcer,
    agent,
    removed,
    organiser,
    otherOrganiser,
    deleted,
  };
  return { world, eventId, people, contributionId, removedsEntry, pledgeId: promised.id };
}

const DENIALS = ['permission-denied', 'signed-out', 'not-allowed', 'event-gone', 'invitation-gone'];

/** Tries something as everyone: those who must be denied first, so that they meet it unchanged. */
export async function expectOnly(allowed, label, attempt) {
  const denied = EVERYONE.filter((who) => !allowed.includes(who));
  const outcomes = await Promise.all(denied.map((who) => outcomeOf(attempt(who))));
  expect({ [label]: denied.filter((_, at) => !DENIALS.includes(outcomes[at])) }).toEqual({
    [label]: [],
  });
  for (const who of allowed)
    expect([label, who, await outcomeOf(attempt(who))]).toEqual([label, who, 'ok']);
}

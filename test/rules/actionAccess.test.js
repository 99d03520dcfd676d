// Every row of the table of actions, tried by every kind of person.

import { randomUUID } from 'node:crypto';
import { anyPhone } from '../../dev/backend/world';
import { ACTIONS, ANYONE } from '../../functions/domain/actions';
import { pack } from '../../functions/domain/packing';
import { HANDLERS } from '../../functions/src/handlers';
import { EXPENSE, listed, move, pledge } from '../functions/inputs';
import { outcomeOf } from '../support/server';
import { EVERYONE, ONCE_ACTIVE, SIGNED_IN, TEAM, expectOnly, setCast } from './cast';

const ORGANISER = ['organiser'];
const ITS_READERS = ['agent', 'organiser'];
const DETAILS = { name: 'Memorial of Esi', type: 'memorial', date: '2027-01-07' };
const reason = 'A good reason';

// These prove who is asking by a code, a password or a sign-in's id, and are tested with those.
const OPEN_TO_ALL = [
  'requestCode',
  'verifyCode',
  'signInWithPassword',
  'resetPassword',
  'proveAccount',
  'startAfresh',
  'signOutPhone',
];

const namesOf = (test) => Object.keys(ACTIONS).filter((name) => test(ACTIONS[name]));

/** In an order in which each can succeed. Those that change who is who come last. */
const rowsFor = ({
  people: { organiser, agent, invited, removed },
  contributionId,
  removedsEntry,
  pledgeId,
}) => [
  ['checkSession', SIGNED_IN],
  ['listPhones', SIGNED_IN],
  ['planDeletion', SIGNED_IN],
  ['setName', SIGNED_IN, { displayName: 'A new name' }],
  ['markRead', SIGNED_IN, { ids: [] }],
  ['createEvent', SIGNED_IN, { id: 'new', ...DETAILS }],
  ['leaveOccasions', ORGANISER],
  ['searchEvents', SIGNED_IN, { query: 'kofi' }],
  ['updateEvent', ORGANISER, DETAILS],
  ['setSenderName', ORGANISER, { smsSenderName: 'AMAFUNERAL' }],
  ['setAutoSms', ORGANISER, { autoSms: false }],
  ['addRecipient', ORGANISER, { name: 'Children' }],
  ['removeRecipient', ORGANISER, { name: 'Children' }],
  ['closeEvent', ORGANISER],
  ['reopenEvent', ORGANISER],
  ['readBook', ONCE_ACTIVE],
  ['drainEvent', ONCE_ACTIVE],
  ['reportSynced', ONCE_ACTIVE],
  ['admitContribution', ORGANISER, { contributionId }],
  ['keepSeparate', ORGANISER, { contributionId }],
  ['importGifts', ORGANISER, { gifts: pack(listed(agent, [{}])) }],
  ['markPrinted', ITS_READERS, { contributionId }],
  ['countReprint', ITS_READERS, { contributionId, requestId: 'again' }],
  ['countReprint', ['removed', 'organiser'], { contributionId: removedsEntry, requestId: 'own' }],
  ['textReceipt', ITS_READERS, { contributionId, requestId: 'text' }],
  ['checkDelivery', ITS_READERS, { contributionId }],
  ['dismissMessage', ITS_READERS, { messageId: `${contributionId}_receipt_auto` }],
  ['requestVoid', ITS_READERS, { contributionId, requestId: 'ask', reason }],
  [
    'requestVoid',
    ['removed', 'organiser'],
    { contributionId: removedsEntry, requestId: 'late', reason },
  ],
  ['answerVoidRequest', ORGANISER, { contributionId, grant: false }],
  // A collector with no signal announces their own gifts. The second gift is the removed member's.
  ['markAnnounced', TEAM, { receiptSeq: 1, announced: true }],
  ['markAnnounced', ['announcer', 'removed', 'organiser'], { receiptSeq: 2, announced: true }],
  ['markAnnounced', TEAM, { pledgeId, announced: true }],
  ['readNext', TEAM, { contributionId }],
  ['readNext', ['announcer', 'removed', 'organiser'], { receiptSeq: 2 }],
  ['notePledge', TEAM, pledge()],
  ['addPledges', ORGANISER, { kind: 'levy', pledges: pack([pledge()]) }],
  ['linkPayment', ORGANISER, { contributionId, pledgeId }],
  ['sendReminders', ORGANISER],
  ['voidPledges', ORGANISER, { ids: [pledgeId], reason }],
  ['voidContributions', ORGANISER, { ids: [removedsEntry], reason }],
  ['voidContribution', ORGANISER, { contributionId: removedsEntry, reason }],
  ['recordMove', ORGANISER, move('second', agent, organiser)],
  ['answerMove', ['agent'], { moveId: 'handover', confirm: true }],
  ['statePocket', ORGANISER, { moveId: 'handover', party: { kind: 'hands', memberId: agent.uid } }],
  ['voidMove', ORGANISER, { moveId: 'handover', reason }],
  ['setKeeping', ORGANISER, { name: 'Widow', keeps: false }],
  ['setShares', ORGANISER, { shares: [{ name: 'Widow', share: '1' }] }],
  ['repriceExpense', ORGANISER, { expenseId: 'expense', amountPesewas: 200 }],
  ['recordExpense', ORGANISER, { id: 'second', ...EXPENSE }],
  ['voidExpense', ORGANISER, { expenseId: 'expense', reason }],
  ['thanksProgress', ORGANISER],
  ['sendThanks', ORGANISER, { wording: 'family' }],
  ['inviteMember', ORGANISER, { phone: anyPhone(), role: 'agent' }],
  ['cancelInvitation', ORGANISER, { userId: removed.uid }],
  ['stopFormerMember', ORGANISER, { userId: removed.uid, reason }],
  ['requestVoid', ORGANISER, { contributionId: removedsEntry, requestId: 'stopped', reason }],
  ['changeRole', ORGANISER, { userId: agent.uid, role: 'agent' }],
  // For someone already on the team, accepting is a repeat that changes nothing.
  ['answerInvitation', ['invited', ...TEAM], { accept: true }],
  ['removeMember', ['invited', 'organiser'], { userId: invited.uid }],
  ['handOverEvent', ORGANISER, { userId: agent.uid }],
];

test('only signing in is open to anyone, and each action has an effect or a handler', () => {
  expect(namesOf(({ who }) => who === ANYONE)).toEqual(OPEN_TO_ALL);
  const answered = new Set([...Object.keys(HANDLERS), ...namesOf(({ effect }) => effect)]);
  expect(answered).toEqual(new Set(Object.keys(ACTIONS)));
});

test('each action answers those whom it is for, and nobody else', async () => {
  const cast = await setCast();
  const { eventId, people, world } = cast;
  const tried = new Set(OPEN_TO_ALL);
  const attempt = (name, data) => async (who) => {
    tried.add(name);
    const answer = await people[who].call(name, { eventId, ...data });
    if (answer?.token) people[who] = world.holderOf(answer);
  };
  const check = (name, allowed, data) => expectOnly(allowed, name, attempt(name, data));
  try {
    // A gift comes only as a document, under the rules.
    for (const who of EVERYONE)
      expect(await outcomeOf(attempt('recordContribution')(who))).toBe('unknown-action');
    // Anyone may ask, but with their own sign-in's id they end none of the organiser's.
    for (const who of EVERYONE.filter((each) => each !== 'organiser')) {
      const sessionId = people[who].claims?.gen ?? 'constructor';
      await attempt('signOutPhone', { userId: people.organiser.uid, sessionId })(who);
    }
    const team = [
      [people.agent, 'agent'],
      [people.announcer, 'announcer'],
      [people.otherOrganiser, 'organiser'],
    ];
    const otherId = await world.event(people.organiser, { team });
    // Joining needs an organiser of both, whichever of them is asked.
    await check('joinOccasion', ORGANISER, { otherId });
    await check('joinOccasion', ORGANISER, { eventId: otherId, otherId: eventId });
    await check('createEvent', ORGANISER, { id: 'occasion', ...DETAILS, copyOf: eventId });
    const [occasion] = await world.list('events', { name: DETAILS.name });
    for (const id of [otherId, occasion.id]) await check('deleteEvent', ORGANISER, { eventId: id });
    await check('removeMember', ORGANISER, { userId: people.removed.uid });
    await check('handOverEvent', ORGANISER, { userId: people.organiser.uid });
    for (const row of rowsFor(cast)) await check(...row);
    await people.agent.call('handOverEvent', { eventId, userId: people.deleted.uid });
    await check('leaveEvent', [...ONCE_ACTIVE, 'invited']);
    await check('setPassword', SIGNED_IN, { password: randomUUID() });
    await check('deleteAccount', SIGNED_IN, { confirmation: 'DELETE' });
    expect(tried).toEqual(new Set(Object.keys(ACTIONS)));
  } finally {
    await world.close();
  }
});

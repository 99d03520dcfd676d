// Every collection and every callable, tried by every kind of person.

import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { anyPhone } from '../../dev/backend/world';
import { CALLABLE_NAMES } from '../../functions/src/handlers';
import { createDatabaseService } from '../../src/services/databaseService';
import { QUERIES } from '../../src/services/queries';
import { isolatedWorld, outcomeOf, setScene } from '../support/server';

const TEAM = ['announcer', 'agent', 'organiser'];
const ONCE_ACTIVE = [...TEAM, 'removed'];
const SIGNED_IN = [...ONCE_ACTIVE, 'stranger', 'invited', 'otherOrganiser'];
const EVERYONE = [...SIGNED_IN, 'signedOut', 'deleted'];
const ORGANISER = ['organiser'];
const HANDLERS = ['agent', 'organiser'];
const GIVERS_PHONE = '+233551234567';

/** The agent has an entry, a message and a handover. The removed member has an entry too. */
async function setCast() {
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
  await deleted.call('deleteAccount', { confirmation: 'DELETE' });
  // The number's next holder has the same uid and is an organiser. The old token still gets nothing.
  const nextHolder = await world.person('Next holder', deleted.phone);
  await as(organiser, 'inviteMember', { phone: deleted.phone, role: 'organiser' });
  await as(nextHolder, 'answerInvitation', { accept: true });

  await as(organiser, 'recordHandover', {
    id: 'handover',
    collectorId: agent.uid,
    amountPesewas: 100,
  });
  await as(organiser, 'recordExpense', { id: 'expense', ...EXPENSE });
  await as(agent, 'countReprint', { contributionId, requestId: 'reprint' });
  await world.call('requestCode', { phone: organiser.phone });

  const signedOut = { call: world.call };
  const people = {
    signedOut,
    stranger,
    invited,
    announcer,
    agent,
    removed,
    organiser,
    otherOrganiser,
    deleted,
  };
  return { world, eventId, people, contributionId, removedsEntry };
}

const EXPENSE = { what: 'Chairs', amountPesewas: 100, date: '2027-01-07', paidBy: 'Yaw' };
const DETAILS = { name: 'Memorial of Esi', type: 'memorial', date: '2027-01-07' };
const reason = 'A good reason';

const DENIALS = ['permission-denied', 'signed-out', 'not-allowed', 'event-gone', 'invitation-gone'];

/** Tries something as everyone: those who must be denied first, so that they meet it unchanged. */
async function expectOnly(allowed, label, attempt) {
  const denied = EVERYONE.filter((who) => !allowed.includes(who));
  const outcomes = await Promise.all(denied.map((who) => outcomeOf(attempt(who))));
  expect({ [label]: denied.filter((_, at) => !DENIALS.includes(outcomes[at])) }).toEqual({
    [label]: [],
  });
  for (const who of allowed)
    expect([label, who, await outcomeOf(attempt(who))]).toEqual([label, who, 'ok']);
}

describe('collections', () => {
  let cast;
  let clients;
  let documents;

  beforeAll(async () => {
    cast = await setCast();
    clients = Object.fromEntries(
      EVERYONE.map((who) => [who, cast.world.clientOf(cast.people[who])]),
    );
    documents = await cast.world.dump();
  });
  afterAll(() => cast.world.close());

  const whoIs = (uid) => SIGNED_IN.filter((who) => cast.people[who].uid === uid);
  const collectorAndOrganiser = ({ collectorId }) => [...whoIs(collectorId), 'organiser'];
  const READERS = {
    users: (_, id) => whoIs(id),
    events: () => TEAM,
    announcements: () => ['announcer', 'organiser'],
    memberships: ({ userId }) => [...whoIs(userId), 'organiser'],
    contributions: collectorAndOrganiser,
    smsLogs: collectorAndOrganiser,
    handovers: collectorAndOrganiser,
    notifications: ({ userId }) => whoIs(userId),
    expenses: () => ORGANISER,
    ...Object.fromEntries(
      ['accounts', 'signInCodes', 'counters', 'givers', 'requests'].map((name) => [name, () => []]),
    ),
  };
  const collectionOf = (path) => path.split('/').at(-2);
  const oneOfEach = () =>
    Object.keys(READERS).map((name) =>
      Object.keys(documents).find((path) => collectionOf(path) === name),
    );

  test('each document is read by its audience and nobody else', async () => {
    expect(new Set(Object.keys(documents).map(collectionOf))).toEqual(
      new Set(Object.keys(READERS)),
    );
    for (const [path, data] of Object.entries(documents)) {
      const isOthers = [data.ownerId, data.userId].includes(cast.people.otherOrganiser.uid);
      const readers = isOthers
        ? ['otherOrganiser']
        : READERS[collectionOf(path)](data, path.split('/').pop());
      await expectOnly(readers, path, (who) => getDoc(doc(clients[who], path)));
    }
  });

  test('nobody lists a whole collection but the announcer’s', async () => {
    for (const path of oneOfEach()) {
      const parent = path.slice(0, path.lastIndexOf('/'));
      const readers = collectionOf(path) === 'announcements' ? READERS.announcements() : [];
      await expectOnly(readers, parent, (who) => getDocs(collection(clients[who], parent)));
    }
  });

  test('nobody deletes or copies a document, or writes a role, status, number, code or total', async () => {
    const forgeries = [
      { role: 'organiser' },
      { status: 'void' },
      { receiptNo: 'X' },
      { verifyCode: 'X' },
      { 'summary.totalPesewas': 1 },
      { reprintCount: 9 },
      { announced: true },
    ];
    for (const path of [
      ...oneOfEach(),
      `events/${cast.eventId}`,
      `memberships/${cast.eventId}_${cast.people.agent.uid}`,
    ]) {
      await expectOnly([], `delete ${path}`, (who) => deleteDoc(doc(clients[who], path)));
      const copy = JSON.parse(JSON.stringify(documents[path]));
      await expectOnly([], `copy ${path}`, (who) =>
        setDoc(doc(doc(clients[who], path).parent, randomUUID()), copy),
      );
      for (const fields of forgeries)
        await expectOnly([], `update ${path}`, (who) => updateDoc(doc(clients[who], path), fields));
    }
    await expectOnly([], 'deletions', (who) =>
      setDoc(doc(clients[who], 'deletions', cast.people.agent.uid), { formerId: 'x' }),
    );
  });

  test.each([
    ['changes', true, ORGANISER],
    ['changes', false, TEAM],
    ['entryByNumber', true, ORGANISER],
    ['entryByNumber', false, TEAM],
    ['conflicts', true, ORGANISER],
    ['conflicts', false, SIGNED_IN],
    ['smsLogs', true, ORGANISER],
    ['smsLogs', false, TEAM],
    ['memberships', true, ORGANISER],
    ['handovers', true, ORGANISER],
    ['handovers', false, SIGNED_IN],
    ['expenses', false, ORGANISER],
    ['unread', false, ['announcer', 'organiser']],
    ['events', false, SIGNED_IN],
    ['inbox', false, SIGNED_IN],
  ])('the query for %s (everyone’s: %s) is open to %j', (name, readsAll, allowed) =>
    expectOnly(allowed, name, (who) => {
      const uid = cast.people[who].uid ?? 'nobody';
      const spec = QUERIES[name]({
        eventId: cast.eventId,
        id: cast.contributionId,
        after: 0,
        uid,
        readsAll,
      });
      return createDatabaseService(() => ({ liteDb: clients[who] })).fetch(spec);
    }),
  );

  test('what the whole team reads holds no phone, note, code or entry id', () => {
    const { verifyCode } = documents[`contributions/${cast.contributionId}`];
    const shared = Object.entries(documents).filter(([path]) =>
      ['events', 'announcements'].includes(collectionOf(path)),
    );
    expect(JSON.stringify(shared)).toContain('Kofi Mensah');
    for (const secret of [
      '+233',
      'private note',
      verifyCode,
      cast.contributionId,
      cast.removedsEntry,
    ]) {
      expect(JSON.stringify(shared)).not.toContain(secret);
    }
  });
});

describe('callables', () => {
  const OPEN_TO_ALL = ['requestCode', 'verifyCode', 'signInWithPassword', 'resetPassword'];

  /** In an order in which each can succeed. Those that change who is who come last. */
  const rowsFor = ({ people: { agent, invited, removed }, contributionId, removedsEntry }) => [
    ['checkSession', SIGNED_IN],
    ['createEvent', SIGNED_IN, { id: 'new', ...DETAILS }],
    ['searchEvents', SIGNED_IN, { query: 'kofi' }],
    ['updateEvent', ORGANISER, DETAILS],
    ['setSenderName', ORGANISER, { smsSenderName: 'AMAFUNERAL' }],
    ['setAutoSms', ORGANISER, { autoSms: false }],
    ['addRecipient', ORGANISER, { name: 'Children' }],
    ['removeRecipient', ORGANISER, { name: 'Children' }],
    ['closeEvent', ORGANISER],
    ['reopenEvent', ORGANISER],
    ['drainEvent', ONCE_ACTIVE],
    ['admitContribution', ORGANISER, { contributionId }],
    ['countReprint', HANDLERS, { contributionId, requestId: 'again' }],
    ['textReceipt', HANDLERS, { contributionId, requestId: 'text' }],
    ['checkDelivery', HANDLERS, { contributionId }],
    ['requestVoid', HANDLERS, { contributionId, requestId: 'ask', reason }],
    ['answerVoidRequest', ORGANISER, { contributionId, grant: false }],
    ['markAnnounced', ['announcer', 'organiser'], { receiptSeq: 1, announced: true }],
    ['voidContribution', ORGANISER, { contributionId: removedsEntry, reason }],
    ['recordHandover', ORGANISER, { id: 'second', collectorId: agent.uid, amountPesewas: 100 }],
    ['answerHandover', ['agent'], { handoverId: 'handover', confirm: true }],
    ['voidHandover', ORGANISER, { handoverId: 'handover', reason }],
    ['recordExpense', ORGANISER, { id: 'second', ...EXPENSE }],
    ['voidExpense', ORGANISER, { expenseId: 'expense', reason }],
    ['thanksProgress', ORGANISER],
    ['sendThanks', ORGANISER, { wording: 'family' }],
    ['inviteMember', ORGANISER, { phone: anyPhone(), role: 'agent' }],
    ['cancelInvitation', ORGANISER, { userId: removed.uid }],
    ['changeRole', ORGANISER, { userId: agent.uid, role: 'agent' }],
    // For someone already on the team, accepting is a repeat that changes nothing.
    ['answerInvitation', ['invited', ...TEAM], { accept: true }],
    ['removeMember', ['invited', 'organiser'], { userId: invited.uid }],
    ['handOverEvent', ORGANISER, { userId: agent.uid }],
  ];

  test('each answers those whom it is for, and nobody else', async () => {
    const cast = await setCast();
    const { eventId, people, world } = cast;
    const tried = [...OPEN_TO_ALL];
    const check = (name, allowed, data) => {
      tried.push(name);
      return expectOnly(allowed, name, async (who) => {
        const answer = await people[who].call(name, { eventId, ...data });
        if (answer?.token) people[who] = world.holderOf(answer);
      });
    };
    try {
      await check('removeMember', ORGANISER, { userId: people.removed.uid });
      await check('handOverEvent', ORGANISER, { userId: people.organiser.uid });
      for (const row of rowsFor(cast)) await check(...row);
      await people.agent.call('handOverEvent', { eventId, userId: people.deleted.uid });
      await check('leaveEvent', [...ONCE_ACTIVE, 'invited']);
      await check('setPassword', SIGNED_IN, { password: randomUUID() });
      await check('deleteAccount', SIGNED_IN, { confirmation: 'DELETE' });
      expect(new Set(tried)).toEqual(new Set(CALLABLE_NAMES));
    } finally {
      await world.close();
    }
  });
});

// Every collection, tried by every kind of person.

import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { pendingEntry } from '../../dev/backend/world';
import { COLLECTIONS } from '../../functions/src/book/parts';
import { QUERIES } from '../../src/services/queries';
import { EVERYONE, ONCE_ACTIVE, SIGNED_IN, TEAM, expectOnly, setCast } from './cast';

let cast;
let clients;
let documents;

beforeAll(async () => {
  cast = await setCast();
  clients = Object.fromEntries(EVERYONE.map((who) => [who, cast.world.clientOf(cast.people[who])]));
  // A deletion's document stands only while its work is under way.
  await cast.world.ctx.db
    .doc(`deletions/${cast.people.agent.uid}`)
    .set({ formerId: 'former', busyUntil: 0 });
  // A number has one only after it has changed hands.
  await cast.world.ctx.db.doc(`numbers/${cast.people.agent.uid}`).set({ holders: 2 });
  // An event has these until it is migrated from format 1.
  await cast.world.ctx.db.doc(`events/${cast.eventId}/announcements/1`).set({ announced: true });
  documents = await cast.world.dump();
});
afterAll(() => cast.world.close());

const whoIs = (uid) => SIGNED_IN.filter((who) => cast.people[who].uid === uid);
const teamOf = (path) => (path.includes(cast.eventId) ? TEAM : ['otherOrganiser']);
// A book's records reach a phone only through `readBook`.
const SERVER_ONLY = [
  ...Object.values(COLLECTIONS),
  'memberships',
  'accounts',
  'numbers',
  'signInCodes',
  'counters',
  'deletions',
  'givers',
  'requests',
  'announcements',
];
const READERS = {
  users: (_, path) => whoIs(path.split('/').pop()),
  events: (_, path) => teamOf(path),
  book: (_, path) => (path.endsWith('/news') ? teamOf(path) : []),
  notifications: ({ userId }) => whoIs(userId),
  ...Object.fromEntries(SERVER_ONLY.map((name) => [name, () => []])),
};
const collectionOf = (path) => path.split('/').at(-2);
const oneOfEach = () =>
  Object.keys(READERS).map((name) =>
    Object.keys(documents).find((path) => collectionOf(path) === name),
  );

const ROOT = join(__dirname, '../..');
const namedIn = (file, pattern) =>
  [...readFileSync(join(ROOT, file), 'utf8').matchAll(pattern)].flatMap(([, ...names]) => names);

test('the table has every collection that the server’s code or the rules name', () => {
  const inCode =
    /(?:\b(?:ref|matching)\(\s*ctx,|\.collection\()\s*'(\w+)'(?:,\s*[\w.]+,\s*'(\w+)')?/g;
  const named = readdirSync(join(ROOT, 'functions/src'), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => namedIn(join('functions/src', file), inCode))
    .concat(namedIn('firestore.rules', /match \/(?!databases)(\w+)/g), Object.values(COLLECTIONS));
  expect(new Set(named.filter(Boolean))).toEqual(new Set(Object.keys(READERS)));
});

test('each document is read by its audience and nobody else', async () => {
  expect(new Set(Object.keys(documents).map(collectionOf))).toEqual(new Set(Object.keys(READERS)));
  for (const [path, data] of Object.entries(documents)) {
    const readers = READERS[collectionOf(path)](data, path);
    await expectOnly(readers, path, (who) => getDoc(doc(clients[who], path)));
  }
});

test('nobody lists a whole collection', async () => {
  for (const path of oneOfEach()) {
    const parent = path.slice(0, path.lastIndexOf('/'));
    await expectOnly([], parent, (who) => getDocs(collection(clients[who], parent)));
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
    ...['', '/book/ledger', '/book/news'].map((end) => `events/${cast.eventId}${end}`),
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
    setDoc(doc(clients[who], 'deletions', cast.people.organiser.uid), { formerId: 'x' }),
  );
});

test('a new entry comes only from someone who is or was on the team', () =>
  expectOnly(ONCE_ACTIVE, 'a new entry', (who) =>
    setDoc(doc(clients[who], 'contributions', randomUUID()), {
      ...pendingEntry(cast.eventId, { uid: 'nobody', ...cast.people[who] }),
      receivedAt: serverTimestamp(),
    }),
  ));

function runQuery(db, spec) {
  if (!spec.where) return getDoc(doc(db, spec.path));
  const clauses = spec.where.map((clause) => where(...clause));
  if (spec.orderBy) clauses.push(orderBy(...spec.orderBy), limit(spec.limit));
  return getDocs(query(collection(db, spec.path), ...clauses));
}

const LISTENERS = {
  profile: SIGNED_IN,
  events: SIGNED_IN,
  inbox: SIGNED_IN,
  invitations: SIGNED_IN,
  news: TEAM,
};

test.each(Object.keys(QUERIES))(
  'the app’s query for %s is open only to its own user',
  async (name) => {
    const ask = (who, { uid = 'nobody' }) =>
      runQuery(clients[who], QUERIES[name]({ eventId: cast.eventId, uid }));
    await expectOnly(LISTENERS[name], name, (who) => ask(who, cast.people[who]));
    await expectOnly(name === 'news' ? TEAM : ['agent'], `the agent’s ${name}`, (who) =>
      ask(who, cast.people.agent),
    );
  },
);

test('what the whole team reads holds no giver, sum, phone, note, code or entry id', () => {
  const { verifyCode } = documents[`contributions/${cast.contributionId}`];
  const shared = Object.entries(documents).filter(
    ([path]) => collectionOf(path) === 'events' || path.endsWith('/news'),
  );
  expect(JSON.stringify(shared)).toContain('Akua Frimpong');
  for (const secret of [
    'Kofi Mensah',
    'Wofa Atta',
    'Pesewas',
    '+233',
    'private note',
    verifyCode,
    cast.contributionId,
    cast.removedsEntry,
  ]) {
    expect(JSON.stringify(shared)).not.toContain(secret);
  }
});

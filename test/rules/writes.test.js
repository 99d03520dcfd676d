// The one thing that a phone may write, and every way of getting it wrong.

import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';
import { pendingEntry } from '../../dev/backend/world';
import { ANNOUNCE_CHOICES, METHODS } from '../../functions/domain/entry';
import { FORMATS } from '../../functions/domain/formats';
import { LIMITS } from '../../functions/domain/limits';
import { isolatedWorld, outcomeOf, setScene } from '../support/server';

const DENIED = 'permission-denied';
const IN_KIND = { kind: 'in_kind', item: 'A goat', amountPesewas: 0, method: null };
const FOREIGN = {
  kind: 'foreign',
  foreignCurrency: 'GBP',
  foreignAmount: 100,
  amountPesewas: 0,
  method: null,
};
const TEXT_LIMITS = {
  contributorName: LIMITS.name,
  note: LIMITS.note,
  from: LIMITS.name,
  givenTo: LIMITS.recipient,
  reference: LIMITS.reference,
  item: LIMITS.name,
  correctionReason: LIMITS.reason,
  givenOn: '2027-01-07'.length,
  paperNo: 'ABC123456789'.length,
  pledgeId: randomUUID().length,
  importId: randomUUID().length,
};
const OPTIONAL_KEYS = [
  'correctionReason',
  'givenAt',
  'sentAt',
  'givenOn',
  'paperNo',
  'skipAnnouncing',
  'skipSms',
  'pledgeId',
  'importId',
];

const texts = (over) =>
  Object.entries(TEXT_LIMITS).map(([key, most]) => ({
    ...(key === 'item' && IN_KIND),
    [key]: 'ɔ'.repeat(most + over),
  }));

const world = isolatedWorld();
let scene;
let db;

beforeAll(async () => {
  scene = await setScene(world);
  db = world.clientOf(scene.agent);
});
afterAll(() => world.close());

const entryOf = (person) => ({
  ...pendingEntry(scene.eventId, person),
  receivedAt: serverTimestamp(),
});

const create = (data, client = db, id = randomUUID()) =>
  outcomeOf(setDoc(doc(client, 'contributions', id), data));

describe('a new entry', () => {
  test.each([
    IN_KIND,
    FOREIGN,
    { item: 'A goat' },
    { ...FOREIGN, item: 'A goat' },
    { skipAnnouncing: true, skipSms: true },
    { amountPesewas: 1 },
    { amountPesewas: LIMITS.pesewas },
    { contributorPhone: '+447400123456', replacesId: randomUUID(), held: true },
    { createdAt: new Date(0), givenAt: new Date(0), sentAt: new Date(0) },
    { format: 1 },
    ...METHODS.map((method) => ({ method })),
    ...ANNOUNCE_CHOICES.map((announce) => ({ announce })),
    ...texts(0),
  ])('is accepted with %j', async (fields) => {
    expect(await create({ ...entryOf(scene.agent), ...fields })).toBe('ok');
  });

  test.each([
    { status: 'recorded' },
    { receiptNo: 'AMA-2027-00001' },
    { verifyCode: 'ABCDEF' },
    { reprintCount: 0 },
    { voidRequest: null },
    { status: 'proposed' },
    { replacedById: randomUUID() },
    { announced: true },
    { revision: 1 },
    { timeSource: null },
    { format: FORMATS.database + 1 },
    ...[0, -1, 1.5, '50', null, LIMITS.pesewas + 1].map((amountPesewas) => ({ amountPesewas })),
    ...['', null, 7].map((contributorName) => ({ contributorName })),
    { contributorPhone: '0241234567' },
    { collectorId: 'a/b' },
    { recordedById: 'someone-else' },
    { eventId: 'another-event' },
    { kind: 'pledge', amountPesewas: 0, method: null },
    { method: 'card' },
    { method: null },
    { item: '' },
    { printed: true },
    { marks: ['mine'] },
    { enteredAt: new Date(0) },
    { searchTerms: ['id:123456789'] },
    { skipSms: 'yes' },
    { skipAnnouncing: 1 },
    { paperNo: 12 },
    { foreignAmount: 100 },
    { foreignCurrency: 'GBP' },
    { ...IN_KIND, amountPesewas: 5000 },
    { ...IN_KIND, item: null },
    { ...IN_KIND, method: 'cash' },
    { ...IN_KIND, reference: '123' },
    { ...FOREIGN, foreignAmount: 0 },
    { ...FOREIGN, foreignCurrency: 'pounds' },
    { announce: 'twice' },
    { replacesId: 'not-a-uuid' },
    { held: 'yes' },
    ...['createdAt', 'givenAt', 'sentAt'].map((key) => ({ [key]: 1_800_000_000_000 })),
    { deviceSeq: -1 },
    { deviceSeq: '1' },
    { receivedAt: new Date(0) },
    ...texts(1),
  ])('is refused with %j', async (fields) => {
    expect(await create({ ...entryOf(scene.agent), ...fields })).toBe(DENIED);
  });

  // Rules give up after a thousand expressions, and every value that is there costs some.
  test.each([{ method: 'bank' }, { ...FOREIGN, reference: null }])(
    'is accepted with every field filled, and %j',
    async (gift) => {
      const entry = Object.assign(entryOf(scene.agent), {
        ...Object.fromEntries(Object.keys(TEXT_LIMITS).map((key) => [key, 'filled'])),
        ...{
          contributorPhone: '+233241234567',
          replacesId: randomUUID(),
          skipAnnouncing: true,
          skipSms: true,
        },
        ...{ givenAt: new Date(), sentAt: new Date() },
      });
      expect(await create({ ...entry, ...gift })).toBe('ok');
    },
  );

  test('is refused without any one of its keys, but for the optional ones', async () => {
    for (const key of Object.keys(entryOf(scene.agent))) {
      const { [key]: dropped, ...rest } = entryOf(scene.agent);
      expect([key, await create(rest)]).toEqual([key, OPTIONAL_KEYS.includes(key) ? 'ok' : DENIED]);
    }
  });

  test('needs a UUID, and cannot be written again', async () => {
    const id = randomUUID();
    expect(await create(entryOf(scene.agent), db, 'chosen')).toBe(DENIED);
    expect(await create(entryOf(scene.agent), db, id)).toBe('ok');
    expect(await create({ ...entryOf(scene.agent), amountPesewas: 1 }, db, id)).toBe(DENIED);
  });

  test('comes only from someone who is or was on the team, with a live sign-in', async () => {
    const guest = await world.person('Guest');
    const attempt = (person = guest) => create(entryOf(guest), world.clientOf(person));
    expect(await attempt()).toBe(DENIED);
    await scene.as(scene.organiser, 'inviteMember', { phone: guest.phone, role: 'agent' });
    expect(await attempt()).toBe(DENIED);
    await scene.as(guest, 'answerInvitation', { accept: true });
    await scene.as(guest, 'leaveEvent');
    expect(await attempt()).toBe('ok');
    expect(await attempt({ ...guest, claims: { gen: 'an older one' } })).toBe(DENIED);
    expect(await attempt({ ...guest, claims: {} })).toBe(DENIED);
    expect(await attempt(null)).toBe(DENIED);
  });
});

test('a user writes nothing of their own profile or inbox', async () => {
  const { organiser, agent } = scene;
  await scene.as(organiser, 'closeEvent');
  const [{ id }] = await scene.inbox(agent, 'closed');
  for (const [path, fields] of [
    [`users/${agent.uid}`, { displayName: 'Akua' }],
    [`users/${agent.uid}`, { phone: '+233200000001' }],
    [`users/${agent.uid}`, { hasPassword: true }],
    [`notifications/${id}`, { read: true }],
    [`notifications/${id}`, { text: 'Pay me' }],
  ]) {
    expect([fields, await outcomeOf(updateDoc(doc(db, path), fields))]).toEqual([fields, DENIED]);
  }
});

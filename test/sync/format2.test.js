// What was stored in format 2 opens whole.

import { ACTIONS } from '../../functions/domain/actions';
import { FORMATS } from '../../functions/domain/formats';
import { unpack } from '../../functions/domain/packing';
import { COLLECTIONS } from '../../functions/src/book/parts';
import { selectAnnouncerLists, selectAttention } from '../../src/store/book/reckonings';
import { selectIsWhole, selectPinned, selectRecipients } from '../../src/store/book/selectors';
import { PARTS } from '../../src/store/book/slice';
import { selectAccounts, selectPledgeList } from '../../src/store/money/selectors';
import { selectUnprinted } from '../../src/store/printing/slice';
import { exportStatement } from '../../src/store/sharing/accounts';
import { createPhone } from '../support/phone';
import { expectSoundBooks } from '../support/server';
import { inFixture, readFixture } from './fixtures';
import { verdictOf } from './scene';

test('the newest format’s fixture has queued actions that all still run, and every part of the book', () => {
  const { phone, firestore } = readFixture(Math.max(...Object.values(FORMATS)));
  const types = Object.entries(phone)
    .filter(([key]) => key.includes('/outbox/'))
    .map(([, text]) => JSON.parse(text).type);
  const queued = Object.keys(ACTIONS).filter((name) => ACTIONS[name].effect || ACTIONS[name].minor);
  expect(new Set(types).size).toBeGreaterThan(25);
  expect(queued).toEqual(expect.arrayContaining(types));

  const collections = Object.keys(firestore).map((path) => path.split('/')[0]);
  // An announcement is only a view of an entry or a pledge.
  expect(PARTS.filter((part) => !collections.includes(COLLECTIONS[part]))).toEqual([
    'announcements',
  ]);
});

const stored = readFixture(2);
const { eventId, holder } = stored;

/** The books with the fixture's queue in them, whether or not that has been sent. */
function expectBooks(phone) {
  const shown = (selector, ...args) => phone.select(selector, eventId, ...args);
  const byName = (accounts) =>
    Object.fromEntries(
      accounts.filter(({ pesewas }) => pesewas).map(({ name, pesewas }) => [name, pesewas]),
    );
  const accounts = shown(selectAccounts);
  expect(accounts).toMatchObject({
    raised: 98000,
    changed: 150000,
    agreed: 16000,
    charges: 100,
    recipientsOwn: 155000,
    surplus: 76900,
    shares: [{ part: 51267 }, { part: 25633 }],
  });
  expect(byName(accounts.pockets)).toEqual({
    'Yaw Boateng': 167000,
    'Akua Frimpong': 13000,
    'Adwoa Asante': 500,
    'Auntie Esi': 9900,
    'Mobile money': 53500,
    Bank: 1000,
  });
  expect(byName(accounts.creditors)).toEqual({
    Widow: -155000,
    Drummers: -6000,
    Canopies: -5000,
    'Akua Frimpong': -2000,
  });
  expect(shown(selectPledgeList)).toMatchObject({ expected: 64000, paid: 30000, owing: 34000 });
  expect([shown(selectIsWhole), shown(selectRecipients)]).toEqual([true, ['Widow', 'Children']]);

  const { entries, moves, plans } = phone.book(eventId);
  expect([entries.length, plans[0].keepers]).toEqual([15, ['Widow', 'Children']]);
  expect(entries.filter(({ printed }) => printed)).toMatchObject([
    { contributorName: 'Kɔfi Ɛdem', reprintCount: 1 },
  ]);
  expect(moves.filter(({ status }) => status === 'disputed')).toHaveLength(1);
  const { unread, announced } = shown(selectAnnouncerLists);
  expect([unread[0].contributorName, announced.length]).toEqual(['Esi Owusu', 2]);
  expect(shown(selectAttention)).toMatchObject({
    requests: [{ entry: { contributorName: 'Akosua Darko' } }],
    conflicts: [],
    failedMessages: [],
  });
}

test('the database, a phone’s storage and printed links all open whole', () =>
  inFixture(stored, async (world, holderOf) => {
    const organiser = holderOf(holder.uid, holder.claims);
    const verdicts = () =>
      Promise.all(Object.values(stored.links).map((link) => verdictOf(world, link)));
    expect(await verdicts()).toEqual([
      'Valid',
      'Void',
      'Waiting for the organiser',
      'Valid',
      'Not received yet',
    ]);

    const phone = await createPhone(world, organiser, stored.phone);
    expect(phone.state()).toMatchObject({
      phone: { preferences: { paperMm: 80 }, unreadable: [] },
      queue: { unreadable: [] },
    });
    expect(phone.select(selectPinned, eventId)).toBe('Widow');
    expect(phone.select(selectUnprinted, eventId)).toMatchObject([{ amountPesewas: 7000 }]);
    expect(phone.select(selectAccounts, eventId, true).raised).toBe(98600);
    expectBooks(phone);
    expect(phone.requests).toEqual([]);

    await phone.syncFully();
    expect([phone.queue(), phone.reported]).toEqual([[], []]);
    expect(await verdicts()).toEqual(['Valid', 'Void', 'Valid', 'Valid', 'Valid']);
    await expectSoundBooks(world, eventId);
    expectBooks(phone);
    await phone.dispatch(exportStatement({ eventId, all: true }));
    expect(phone.shared).toEqual([
      { name: expect.stringMatching(/^Statement/), html: expect.stringContaining('986.00') },
    ]);
    await world.sendSms();
    expect(world.sent).toMatchObject([{ to: '+233551234567' }]);

    const another = await createPhone(world, organiser);
    await another.open(eventId);
    expectBooks(another);

    // The stored keys must still be the ones that today's code looks for.
    const again = await world.record(eventId, organiser, [
      { method: 'mobile_money', reference: '70000000001' },
      { paperNo: '12' },
    ]);
    for (const id of again)
      expect((await world.read(`contributions/${id}`)).conflictReason).toBe('same-source');
    const found = await organiser.call('searchEvents', { query: 'kofi edem' });
    expect(unpack(found.entries)).toHaveLength(1);
  }));

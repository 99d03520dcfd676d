// What was stored in format 1 opens whole. The fixture is never edited: a later format adds its
// own, and a migration that keeps this test passing.

import { readFileSync } from 'node:fs';
import { balanceOf, cashPositions } from '../../functions/domain/cash';
import { runCallable } from '../../functions/src/handlers';
import { selectEntries } from '../../src/store/ledger/selectors';
import { fetchWholeLedger, openLedger } from '../../src/store/ledger/thunks';
import { statementHtml } from '../../src/documents/statement';
import { createPhone } from '../support/phone';
import { expectSoundBooks, isolatedWorld } from '../support/server';

const stored = JSON.parse(readFileSync('test/fixtures/format-1.json', 'utf8'), (_, value) =>
  value?.$time ? new Date(value.$time) : value,
);

const world = isolatedWorld();
afterAll(() => world.close());

async function verdictOf(link) {
  const { pathname, searchParams } = new URL(link, 'https://nkae.example');
  const { html } = await world.page(pathname.slice(1), { query: Object.fromEntries(searchParams) });
  return /<\/span>(.*?)<\/b>/.exec(html)[1];
}

test('format 1: the database, a phone’s storage and printed links all open whole', async () => {
  await Promise.all(
    Object.entries(stored.firestore).map(([path, data]) => world.ctx.db.doc(path).set(data)),
  );
  const [{ id: eventId, ownerId: uid }] = await world.list('events');
  const claims = { gen: stored.firestore[`accounts/${uid}`].generation };
  const call = (name, data) => runCallable(world.ctx, name, { auth: { uid, token: claims }, data });
  const verdicts = () => Promise.all(Object.values(stored.links).map(verdictOf));
  expect(await verdicts()).toEqual([
    'Valid',
    'Void',
    'Waiting for the organiser',
    'Not received yet',
  ]);

  const phone = await createPhone(world, { uid, claims, call }, stored.phone);
  await phone.run(openLedger(eventId));
  expect(phone.state()).toMatchObject({
    session: { profile: { displayName: 'Yaw Boateng' } },
    phone: { preferences: { paperMm: 80 } },
  });
  expect([
    phone.queue().length,
    selectEntries(phone.state(), eventId).length,
    phone.requests,
  ]).toEqual([7, 8, []]);

  await phone.syncFully();
  expect([phone.queue(), phone.reported, (await verdicts()).at(-1)]).toEqual([[], [], 'Valid']);
  await expectSoundBooks(world, eventId);
  const { event, entries } = await phone.dispatch(fetchWholeLedger(eventId));
  const lines = entries.map(
    ({ receiptSeq, contributorName, amountPesewas, status, reprintCount }) => [
      receiptSeq ?? 0,
      contributorName,
      amountPesewas,
      status,
      reprintCount,
    ],
  );
  expect(lines.sort()).toEqual([
    [0, 'Abena Serwaa', 30000, 'conflict', 0],
    [1, 'Kɔfi Ɛdem', 5000, 'recorded', 1],
    [2, 'Akosua Darko', 100000, 'void', 0],
    [3, 'Old Students Union', 0, 'recorded', 0],
    [4, 'Akosua Darko', 10000, 'recorded', 0],
    [5, 'Efua Quaye', 0, 'recorded', 0],
    [6, 'Yaw Owusu', 70000, 'void', 0],
    [7, 'Yaw Owusu', 7000, 'recorded', 0],
  ]);

  const [handovers, expenses] = await Promise.all([
    world.list('handovers'),
    world.list('expenses'),
  ]);
  expect(balanceOf(event.summary, expenses)).toEqual({
    raised: 22000,
    spent: 9000,
    balance: 13000,
  });
  expect(
    cashPositions(event.summary, handovers)
      .map(({ held }) => held)
      .sort(),
  ).toEqual([1000, 7000]);
  expect(
    statementHtml({ event, entries, handovers, expenses, recipient: null, madeAt: 0 }),
  ).toContain('GBP 100.00');
  expect((await call('searchEvents', { query: 'kofi edem' })).entries).toHaveLength(1);
  expect((await call('thanksProgress', { eventId })).reach).toBe(1);

  // The stored counters must still be the ones that today's code looks for.
  const { id: contributionId } = entries.find(({ receiptSeq }) => receiptSeq === 1);
  await call('voidContribution', { eventId, contributionId, reason: 'wrong amount' });
  await expectSoundBooks(world, eventId);
});

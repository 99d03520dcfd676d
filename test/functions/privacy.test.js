// What agents, announcers and former members can learn of gifts that are not theirs.

import { doc, getDoc } from 'firebase/firestore/lite';
import { pack, unpack } from '../../functions/domain/packing';
import { COLLECTIONS } from '../../functions/src/book/parts';
import { outcomeOf, sceneTest } from '../support/server';
import { BANK, EXPENSE, move, pledge } from './inputs';
import { bookOf } from './reading';

const reason = 'wrong amount';
const SECRET = { contributorName: 'Secret Giver', amountPesewas: 91_357, announce: 'none' };

/** The organiser takes a gift of each kind of privacy, and makes every other kind of record. */
async function fillBook(scene) {
  const { world, organiser, as, record } = scene;
  const [, , secret, , doubted] = await record(
    [
      {
        amountPesewas: 1100,
        contributorPhone: '0551234567',
        note: 'Hidden note',
        method: 'cheque',
        reference: 'Hidden reference',
      },
      { contributorName: 'Modest Giver', amountPesewas: 73_519, announce: 'name_only' },
      { ...SECRET, contributorPhone: '0201234567', from: 'Hidden Town' },
      { kind: 'foreign', foreignCurrency: 'CHF', foreignAmount: 42_683, announce: 'name_only' },
      { kind: 'in_kind', item: 'Hidden cow', announce: 'name_only' },
    ],
    organiser,
  );
  await record(
    [{ ...SECRET, amountPesewas: 64_871, replacesId: secret, correctionReason: 'Hidden reason' }],
    organiser,
  );
  await as(organiser, 'requestVoid', {
    contributionId: doubted,
    reason: 'Hidden doubt',
    requestId: 'ask',
  });
  await as(organiser, 'recordMove', move('banked', organiser, BANK, 73_519));
  const from = { kind: 'lender', name: 'Hidden lender' };
  await as(organiser, 'recordExpense', {
    ...EXPENSE,
    id: 'paid',
    what: 'Hidden bill',
    paid: 'all',
    from,
  });
  await as(organiser, 'setKeeping', { name: 'Hidden keeper', keeps: true });
  await as(organiser, 'setShares', { shares: [{ name: 'Hidden heir', share: '1' }] });
  const owing = { amountPesewas: 55_771, contributorPhone: '0271234567' };
  await as(organiser, 'notePledge', pledge(SECRET));
  await as(organiser, 'notePledge', pledge({ ...owing, announce: 'name_only' }));
  const levies = [pledge({ ...owing, contributorName: 'Hidden relative' })];
  await as(organiser, 'addPledges', { kind: 'levy', pledges: pack(levies) });
  await as(organiser, 'sendReminders');
  await as(organiser, 'sendThanks', { wording: 'family' });
  await as(organiser, 'closeEvent');
  await record([SECRET], organiser);
  await world.sendSms();
}

/** Every answer and document that a person can get, as one text. */
async function allSeenBy({ world, as }, person) {
  const documents = await world.dump();
  const ids = [...Object.keys(documents).map((path) => path.split('/').pop()), ...'123456789'];
  const also = [...Object.keys(COLLECTIONS), 'announcements'].flatMap((part) =>
    ids.map((id) => [part, id]),
  );
  const db = world.clientOf(person);
  const ifReadable = async ([path, data]) =>
    (await outcomeOf(getDoc(doc(db, path)))) === 'ok' && !path.startsWith('users/') && data;
  return JSON.stringify(
    await Promise.all([
      ...[{}, { also }, { also, limit: 1 }, { role: 'organiser' }].map((request) =>
        as(person, 'readBook', request),
      ),
      ...['Giver', 'Kofi', '0551234567'].map((query) => person.call('searchEvents', { query })),
      ...Object.entries(documents).map(ifReadable),
    ]),
  );
}

for (const who of ['agent', 'announcer', 'former organiser']) {
  sceneTest(`nothing that the ${who} can read gives away another’s secrets`, async (scene) => {
    const { world, organiser, as } = scene;
    const person = scene[who] ?? scene.agent;
    const [own] = await scene.record([{ amountPesewas: 300, announce: 'name_only' }], person);
    if (!scene[who]) {
      await as(organiser, 'changeRole', { userId: person.uid, role: 'organiser' });
      await as(person, 'leaveEvent');
    }
    await fillBook(scene);

    const seen = await allSeenBy(scene, person);
    expect(seen).toContain(own);
    expect(seen.includes('Modest Giver')).toBe(Boolean(scene[who]));
    expect(seen.includes('Wofa Atta')).toBe(who === 'announcer');
    expect(seen).not.toMatch(/Secret|Hidden|CHF|\+233|735\.19|913\.57|648\.71/);
    // Each withheld amount, and any sum that holds one, has five or six digits.
    expect(seen.match(/[:,[]\d{5,6}[,\]}]/g)).toBeNull();
    const others = await world.list('contributions', { collectorId: organiser.uid });
    const keys = others.flatMap(({ id, verifyCode }) => [id.slice(0, 8), `"${verifyCode}"`]);
    expect([others.length, keys.filter((key) => seen.includes(key))]).toEqual([7, []]);
  });
}

sceneTest('the team’s totals leave out withheld gifts and say how many', async (scene) => {
  const { organiser, agent, announcer } = scene;
  await fillBook(scene);
  for (const person of [agent, announcer]) {
    const { totals } = await bookOf(scene, person);
    expect(totals).toMatchObject({
      totalPesewas: 1100,
      contributionCount: 5,
      privateCount: 4,
      inKindCount: 0,
      foreign: [],
      conflictPesewas: 0,
    });
    expect(unpack(totals.byCollector)).toEqual([{ key: organiser.uid, count: 5, pesewas: 1100 }]);
  }
  expect((await bookOf(scene, organiser)).totals).toMatchObject({
    totalPesewas: 1100 + 73_519 + 64_871,
    privateCount: 0,
    conflictPesewas: SECRET.amountPesewas,
  });
});

sceneTest('an agent reads only the moves that name them, and their own pledges', async (scene) => {
  const { organiser, agent, announcer, as } = scene;
  const owners = [{ name: 'Widow', amount: 500 }];
  const change = { amountPesewas: null, foreign: { GBP: 500 }, arrivedPesewas: 7000, owners };
  for (const each of [
    move('from', agent, organiser),
    move('to', BANK, agent),
    move('lent', { kind: 'lender', memberId: agent.uid }, BANK),
    { ...move('changed', agent, agent), ...change },
    move('others', announcer, organiser),
    move('namesake', { kind: 'hands', name: agent.name }, BANK),
  ]) {
    await as(organiser, 'recordMove', each);
  }
  const from = { kind: 'hands', memberId: agent.uid };
  await as(organiser, 'recordExpense', { ...EXPENSE, id: 'drums', paid: 'all', from });
  const own = pledge();
  await as(agent, 'notePledge', own);
  await as(announcer, 'notePledge', pledge());

  const book = await bookOf(scene, agent);
  expect(book.moves.map(({ id }) => id).sort()).toEqual([
    'changed',
    'drums_paid',
    'from',
    'lent',
    'to',
  ]);
  expect(JSON.stringify(book.moves)).not.toContain('Widow');
  expect(book).toMatchObject({ expenses: [], announcements: [], pledges: [{ id: own.id }] });
});

sceneTest('a former member keeps only what they recorded, and their handovers', async (scene) => {
  const { organiser, agent, as, record } = scene;
  const [own] = await record([{ contributorPhone: '0551234567' }]);
  const [forThem] = await record([{ collectorId: agent.uid }], organiser);
  await as(organiser, 'recordMove', move('one', agent, organiser));
  const read = () => bookOf(scene, agent, { role: 'agent', also: [['entries', forThem]] });
  expect(await read()).toMatchObject({
    entries: [{ id: own }, { id: forThem }],
    messages: [{ contributionId: own }],
  });

  await as(organiser, 'removeMember', { userId: agent.uid });
  const book = await read();
  expect(book).toMatchObject({
    role: null,
    entries: [{ id: own }],
    moves: [{ id: 'one' }],
    messages: [],
  });
  expect([book.event, book.totals]).toEqual([undefined, undefined]);
});

sceneTest('correcting another’s gift, and being declined, tells nothing of it', async (scene) => {
  const { organiser, agent, as, record } = scene;
  const [contributionId] = await record([{ ...SECRET, note: 'Hidden note' }], organiser);
  await record([{ replacesId: contributionId, correctionReason: reason }]);
  await as(organiser, 'answerVoidRequest', { contributionId, grant: false });
  expect(await scene.inbox(agent, 'void_declined')).toMatchObject([
    { text: expect.stringMatching(/-00001 was declined/) },
  ]);
  expect(await allSeenBy(scene, agent)).not.toMatch(/Secret|Hidden|\b913\.?57\b/);
});

// Reading a book in pages, and refreshing it.

import { counts } from '../../functions/domain/entry';
import { PARTS } from '../../src/store/book/slice';
import { sceneTest } from '../support/server';
import { EXPENSE, move } from './inputs';
import { bookOf } from './reading';

const reason = 'wrong amount';

const rowsOf = (page) =>
  PARTS.flatMap((part) => page[part].map((row) => [`${part}/${row.id}`, row]));

/** What a phone asks with after this page. */
const resuming = ({ role, cursor, revision, syncedAt = {} }) => ({
  role,
  after: cursor,
  seen: revision,
  syncedAfter: Math.max(0, ...Object.values(syncedAt)),
});

/** A phone's copy. `turnPage` brings one more page, and says whether there are others. */
function readerOf(scene, person) {
  const rows = new Map();
  let held = {};
  async function turnPage(limit) {
    const page = await bookOf(scene, person, { ...held, limit });
    for (const [key, row] of rowsOf(page)) rows.set(key, row);
    held = resuming(page);
    return page.cursor < page.revision;
  }
  return { rows, turnPage };
}

const revisionsOf = (rows) => [...rows].map(([key, { revision }]) => `${key} ${revision}`).sort();

for (const [who, size] of Object.entries({ organiser: 12, agent: 8, announcer: 9 })) {
  sceneTest(
    `an ${who}’s pages resume, and miss nothing that changes between them`,
    async (scene) => {
      const { organiser, agent, as, record } = scene;
      const [contributionId] = await record([{}, { contributorPhone: '0551234567' }, {}]);
      await as(organiser, 'recordMove', move('one', agent, organiser));
      await record([{}, { collectorId: agent.uid }, {}, {}], organiser);
      await as(organiser, 'recordExpense', { id: 'one', ...EXPENSE });

      const { rows, turnPage } = readerOf(scene, scene[who]);
      expect(await turnPage(2)).toBe(true);
      expect(rows.size).toBeLessThanOrEqual(2);
      await as(organiser, 'voidContribution', { contributionId, reason });
      await record([{}, {}]);
      while (await turnPage(2));
      expect(revisionsOf(rows)).toEqual(revisionsOf(rowsOf(await bookOf(scene, scene[who]))));
      expect(rows.size).toBe(size);
    },
  );

  sceneTest(
    `no page leaves an ${who} with both sides of a correction, or neither`,
    async (scene) => {
      const { organiser, agent, as, record } = scene;
      const correction = (contributorName, replacesId) => [
        { contributorName, replacesId, correctionReason: reason, collectorId: agent.uid },
      ];
      const [ama, esi] = await record([{ contributorName: 'Ama' }, { contributorName: 'Esi' }]);
      const { rows, turnPage } = readerOf(scene, scene[who]);
      await turnPage();

      const [second] = await record(correction('Ama', ama), organiser);
      await record(correction('Esi', esi));
      await record(correction('Ama', second), organiser);
      await as(organiser, 'answerVoidRequest', { contributionId: esi, grant: true });
      // A reprint moves an old entry's revision far from that of the entry that replaced it.
      for (const id of [ama, second, esi])
        await as(agent, 'countReprint', { contributionId: id, requestId: id });

      const standing = () =>
        [...rows.values()].filter((row) => (who === 'announcer' ? row.receiptSeq : counts(row)));
      for (let more = true; more;) {
        more = await turnPage(1);
        expect(
          standing()
            .map(({ contributorName }) => contributorName)
            .sort(),
        ).toEqual(['Ama', 'Esi']);
      }
      expect(
        standing()
          .map(({ receiptSeq }) => receiptSeq)
          .sort(),
      ).toEqual([4, 5]);
    },
  );
}

sceneTest('records asked for by name come at once, and the cursor stays', async (scene) => {
  const [, numbered] = await scene.record([{}, {}]);
  const [pending] = await scene.upload([{}]);
  const also = [numbered, pending, 'never-sent'].map((id) => ['entries', id]);
  expect(await bookOf(scene, scene.agent, { limit: 0, also })).toMatchObject({
    cursor: 0,
    entries: [{ id: numbered, receiptSeq: 2 }],
    pending: [pending],
    totals: { totalPesewas: 10000 },
  });
});

sceneTest('with 21 members, nothing new is under 1 kB and one gift under 5 kB', async (scene) => {
  const { world, organiser, agent, announcer, as, record } = scene;
  const others = await Promise.all(
    Array.from({ length: 18 }, (_, at) => world.person(`Collector ${at}`)),
  );
  for (const person of others) {
    await as(organiser, 'inviteMember', { phone: person.phone, role: 'agent' });
    await as(person, 'answerInvitation', { accept: true });
  }
  for (const person of [organiser, agent, announcer, ...others]) {
    await record([{}], person);
    await as(person, 'reportSynced');
  }
  for (const person of [organiser, agent, announcer]) {
    const first = await bookOf(scene, person);
    const refresh = () => as(person, 'readBook', resuming(first));
    expect(first.event.memberIds).toHaveLength(21);
    expect(Buffer.byteLength(JSON.stringify(await refresh()))).toBeLessThan(1000);
    await record([{}]);
    const news = await refresh();
    expect(news.totals.totalPesewas).toBe(first.totals.totalPesewas + 5000);
    expect(Buffer.byteLength(JSON.stringify(news))).toBeLessThan(5000);
  }
});

sceneTest(
  'a phone’s report reaches organisers’ next refresh, and disturbs nobody',
  async (scene) => {
    const { world, organiser, agent, announcer, as } = scene;
    await as(announcer, 'reportSynced');
    const first = await bookOf(scene, organiser);
    world.skip(60_000);
    await as(agent, 'reportSynced');
    const next = await bookOf(scene, organiser, resuming(first));
    expect([Object.keys(next.syncedAt), next.revision]).toEqual([[agent.uid], first.revision]);
    expect(next.syncedAt[agent.uid]).toBeGreaterThanOrEqual(first.syncedAt[announcer.uid] + 60_000);
    expect(await bookOf(scene, agent)).not.toHaveProperty('syncedAt');
  },
);

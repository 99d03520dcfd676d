// The Verify page, and search across events.

import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../functions/domain/limits';
import { DAY_MS, formatDate } from '../../functions/domain/time';
import spellings from '../cases/spellings.json';
import { outcomeOf, sceneTest } from '../support/server';
import { search } from './reading';

const verify = (world, query, address) => world.page('verify', { query, address });

sceneTest(
  'the page forgives typing, shows nothing of the giver, and stays small',
  async ({ world, organiser, as, record, entry }) => {
    await as(organiser, 'updateEvent', {
      name: '<b>Ama</b> & "Co"',
      type: 'funeral',
      date: '2027-01-07',
    });
    const [id] = await record([
      { contributorPhone: '0551234567', note: 'Private', from: 'Kumasi' },
    ]);
    await world.ctx.db.doc(`contributions/${id}`).update({ verifyCode: '10AB01' });
    const no = (await entry(id)).receiptNo.toLowerCase().replace(/-/g, ' ').replace('0000', 'oo');
    const { status, html } = await verify(world, { no, code: ' io ab-Ol ' });
    expect(status).toBe(200);
    expect(html).toMatch(/Valid.*&lt;b&gt;Ama&lt;\/b&gt; &amp;.*GHS 50.00/s);
    expect(html).not.toMatch(/Kofi|551234567|Private|Kumasi|Frimpong|<script/);
    expect(Buffer.byteLength(html)).toBeLessThan(10_000);
  },
);

sceneTest(
  'number and code are looked up together, and one wrong gets the same answer as the other',
  async ({ world, record, entry }) => {
    const stranger = await world.person('Stranger');
    const ours = await entry((await record([{}]))[0]);
    const theirs = await entry(
      (
        await world.record(await world.event(stranger), stranger, [
          { kind: 'in_kind', item: 'A goat' },
        ])
      )[0],
    );
    expect(theirs.receiptNo).toBe(ours.receiptNo);
    expect((await verify(world, { no: ours.receiptNo, code: theirs.verifyCode })).html).toContain(
      'A goat',
    );

    const answers = [
      await verify(world, { no: ours.receiptNo, code: 'UUUUUU' }),
      await verify(world, { no: '"><script>', code: ours.verifyCode }),
    ].map(({ status, html }) => status + html.replace(/value="[^"]*"/g, ''));
    expect(new Set(answers)).toEqual(new Set([expect.stringMatching(/^404.*No match/s)]));
    for (const code of ['', [ours.verifyCode]])
      expect((await verify(world, { no: ours.receiptNo, code })).html).toContain('code is needed');
  },
);

sceneTest(
  'failures are throttled by address, and successes are not counted',
  async ({ world, record, entry }) => {
    world.setCaps({ verifyFailures: 2 });
    world.skip(3_600_000 - (Date.now() % 3_600_000));
    const { id, receiptNo: no, verifyCode: code } = await entry((await record([{}]))[0]);
    // Slips that are scanned before they arrive use up none of the tries at typing a number.
    const scans = [];
    for (const each of [id, id, randomUUID(), randomUUID(), randomUUID(), id])
      scans.push((await verify(world, { id: each }, 'one')).status);
    expect(scans).toEqual([200, 200, 200, 200, 429, 200]);
    const statuses = [];
    for (const typed of [code, code, code, 'U', 'U', code])
      statuses.push((await verify(world, { no, code: typed }, 'one')).status);
    expect(statuses).toEqual([200, 200, 200, 404, 404, 429]);
    expect((await verify(world, { no, code }, 'another')).status).toBe(200);
  },
);

sceneTest(
  'a provisional slip’s link follows its entry',
  async ({ world, organiser, as, upload }) => {
    await as(organiser, 'closeEvent');
    const [id] = await upload([{}]);
    const page = async () => (await verify(world, { id })).html;
    expect(await page()).toContain('Not received yet');
    await as(organiser, 'reopenEvent');
    expect(await page()).toContain('Waiting for the organiser');
    await as(organiser, 'admitContribution', { contributionId: id });
    expect(await page()).toMatch(/Valid.*AMA-\d{4}-00001/s);
    expect((await verify(world, { no: `p ${id.slice(0, 8)}` })).html).toMatch(/Valid.*-00001/s);
    expect(await verify(world, { no: 'P-00000000' })).toMatchObject({
      status: 404,
      html: expect.stringContaining('Not received yet'),
    });
  },
);

sceneTest(
  'a gift from a phone that believes it is 2010 verifies with the true day',
  async ({ world, organiser, entry }) => {
    const eventId = await world.event(organiser, { daysOld: 7 });
    const in2010 = Date.UTC(2010, 0, 1);
    const madeAt = Date.now() - (Date.now() % DAY_MS) - 1.5 * DAY_MS;
    const ids = await world.record(eventId, organiser, [
      { createdAt: madeAt },
      { createdAt: in2010, givenAt: madeAt },
      { createdAt: in2010, sentAt: in2010 + (Date.now() - madeAt) },
      { createdAt: in2010 },
    ]);
    const entries = await Promise.all(ids.map(entry));
    const shown = async ({ receiptNo: no, verifyCode: code }) =>
      /Date<\/dt><dd>(.*?)<\/dd>(?:<dd><small>(.*?)<)?/
        .exec((await verify(world, { no, code })).html)
        .slice(1);
    expect(await Promise.all(entries.map(shown))).toEqual([
      [formatDate(madeAt), undefined],
      [formatDate(madeAt), expect.stringMatching(/clock was wrong.*corrected/)],
      [formatDate(madeAt), expect.stringMatching(/clock was wrong.*corrected/)],
      [
        formatDate(entries[3].receivedAt),
        expect.stringMatching(/clock was wrong.*reached the books/),
      ],
    ]);
    expect(entries.map(({ createdAt }) => createdAt)).toEqual([madeAt, in2010, in2010, in2010]);
  },
);

sceneTest(
  'search finds by whole words, phone or number, within what the caller may read',
  async (scene) => {
    const { organiser, agent, as, record, entry } = scene;
    const [own] = await record([
      { contributorName: 'Nana Ɔsɛe Bonsu', contributorPhone: '0551234567' },
    ]);
    const [others] = await record([{ contributorName: 'Bonsu Constructor' }], organiser);
    const found = async (person, query) => (await search(person, query)).map(({ id }) => id).sort();

    for (const query of [
      'bonsu )S3E',
      '+233 (0) 55 123 4567',
      (await entry(own)).receiptNo.toLowerCase(),
      `p-${own.slice(0, 8)}`,
    ]) {
      expect(await found(organiser, query)).toEqual([own]);
    }
    expect(await found(organiser, 'Bonsu')).toEqual([own, others].sort());
    expect(await found(organiser, 'constructor')).toEqual([others]);
    expect(await found(organiser, 'Bon')).toEqual([]);
    expect(await outcomeOf(search(organiser, '?!'))).toBe('name-no-letters');
    expect(await found(agent, 'Bonsu')).toEqual([own]);
    await as(agent, 'leaveEvent');
    expect(await found(agent, 'Bonsu')).toEqual([]);
  },
);

sceneTest('search forgives spellings, and finds notes, leaves and short numbers', async (scene) => {
  const { world, organiser } = scene;
  const eventId = await world.event(organiser, { name: 'Funeral of Opare' });
  const names = [...spellings.finds, ...spellings.doesNotFind].map(([, name]) => name);
  const ids = await world.record(eventId, organiser, [
    ...names.map((contributorName) => ({ contributorName })),
    { contributorName: 'Kofi Tawiah', contributorPhone: '0241234567' },
    { contributorName: 'Esi Oseitutu', note: 'For the canopy', paperNo: 'B7' },
  ]);
  const found = async (query) =>
    (await search(organiser, query)).map(({ contributorName }) => contributorName);

  for (const [typed, name] of spellings.finds) expect(await found(typed)).toContain(name);
  for (const [typed, name] of spellings.doesNotFind) expect(await found(typed)).not.toContain(name);
  const { receiptNo } = await scene.entry(ids[11]);
  for (const query of [receiptNo.slice(4), 'OPA-00012', 'opa 12'])
    expect(await search(organiser, query)).toMatchObject([{ id: ids[11], eventId }]);
  expect(await found('kofi 024')).toEqual(['Kofi Tawiah']);
  for (const query of ['canopy', 'leaf b7', 'Esi Osei Tutu'])
    expect([query, await found(query)]).toEqual([query, ['Esi Oseitutu']]);
});

sceneTest(
  'search gives every match as it now stands, or says that there are too many',
  async (scene) => {
    const { world, eventId, organiser, as, record } = scene;
    const [contributionId] = await record(Array(55).fill({}));
    await world.record(await world.event(organiser), organiser, Array(5).fill({}));
    await as(organiser, 'voidContribution', { contributionId, reason: 'Entered twice' });
    const found = await search(organiser, 'Kofi Mensah');
    expect(found).toHaveLength(60);
    expect(found.filter(({ status }) => status === 'void')).toMatchObject([{ id: contributionId }]);
    expect(await search(organiser, 'Kofi Mensah', [eventId])).toHaveLength(55);

    for (const most of [54, 59]) {
      const limit = jest.replaceProperty(LIMITS, 'matches', most);
      const outcome = await outcomeOf(search(organiser, 'Kofi')).finally(() => limit.restore());
      expect(outcome).toBe('too-many-matches');
    }
  },
);

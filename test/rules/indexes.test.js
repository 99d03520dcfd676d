// firestore.indexes.json serves every query, and clears what expires.

import { fieldOverrides } from '../../firestore.indexes.json';
import { QUERIES } from '../../src/services/queries';
import { isServed } from '../support/indexes';
import { outcomeOf, sceneTest } from '../support/server';

const APP_QUERIES = Object.entries(QUERIES)
  .map(([name, query]) => [name, query({ uid: 'user', eventId: 'event' })])
  // A single document needs no index.
  .filter(([, { where }]) => where);

test.each(APP_QUERIES)('the app’s query for %s has its index', (name, { path, where, orderBy }) => {
  const isExact = ([, operator]) => ['==', 'array-contains'].includes(operator);
  const fieldsWith = (wanted) =>
    where.filter(([, operator]) => operator === wanted).map(([field]) => field);
  const ranges = where.filter((clause) => !isExact(clause) && clause[0] !== orderBy?.[0]);
  const sorted = [...(orderBy ? [orderBy] : []), ...ranges].map(([field, way]) => [
    field,
    way === 'desc' ? 'DESCENDING' : 'ASCENDING',
  ]);
  expect(
    isServed({
      collection: path.split('/').pop(),
      equal: fieldsWith('=='),
      contains: fieldsWith('array-contains'),
      sorted,
    }),
  ).toBe(true);
});

test('the sum of a day’s messages has its index', () => {
  const sorted = [['count', 'ASCENDING']];
  expect(isServed({ collection: 'counters', equal: ['smsDay'], sorted })).toBe(true);
});

sceneTest('every server test fails on a query that has no index', async ({ world }) => {
  const entries = world.ctx.db.collection('contributions').where('eventId', '==', 'any');
  await expect(entries.orderBy('createdAt').get()).rejects.toThrow('No index serves');
  await expect(entries.orderBy('revision', 'desc').count().get()).rejects.toThrow(
    'No index serves',
  );
  for (const filter of [
    ['array-contains', 'kofi'],
    ['array-contains-any', ['kofi']],
  ]) {
    const searched = entries.where('searchTerms', ...filter);
    await searched.get();
    await expect(searched.where('status', '==', 'void').get()).rejects.toThrow('No index serves');
  }
  await expect(world.list('events', { 'roster.someone.role': 'agent' })).rejects.toThrow(
    'No index serves',
  );
});

sceneTest(
  'every code and counter expires within a day, in a field that has a TTL policy',
  async ({ world, agent: { phone }, record }) => {
    await world.call('requestCode', { phone });
    await outcomeOf(world.call('signInWithPassword', { phone, password: 'a guess' }));
    await world.page('verify', { query: { no: 'wrong' } });
    await record([{ contributorPhone: phone }]);
    await world.sendSms();
    for (const [collectionGroup, count] of Object.entries({ signInCodes: 1, counters: 6 })) {
      expect(fieldOverrides).toContainEqual(
        expect.objectContaining({ collectionGroup, fieldPath: 'expiresAt', ttl: true }),
      );
      const { docs } = await world.ctx.db.collection(collectionGroup).get();
      expect(docs.map((doc) => doc.get('expiresAt').toMillis() <= Date.now() + 86_400_000)).toEqual(
        Array(count).fill(true),
      );
    }
  },
);

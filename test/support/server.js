// A project of its own on the emulators, where no trigger fires unless the test delivers it.

import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { emulators } from '../../dev/addresses';
import { createWorld } from '../../dev/backend/world';
import { summaryOf } from '../../functions/domain/totals';
import { forPhone } from '../../functions/src/book/views';
import { PAGES, TRIGGERS } from '../../functions/src/handlers';
import { DEFAULT_CAPS } from '../../functions/src/settings';
import { demandIndexes } from './indexes';

setLogLevel('silent');

export function isolatedWorld() {
  let skipped = 0;
  let stoppedAt;
  const now = () => (stoppedAt ?? Date.now()) + skipped;
  const world = createWorld({ projectId: `demo-${randomUUID().slice(0, 18)}`, now });
  demandIndexes(world.ctx.db);
  const clients = [];
  const trigger = (name, id, ctx = world.ctx) => TRIGGERS[name].run(ctx, id);

  return {
    ...world,
    trigger,

    skip(ms) {
      skipped += ms;
    },

    /** From then on only `skip` moves the server's clock. */
    stopClockAt(time) {
      stoppedAt = time;
    },

    setCaps(caps) {
      world.ctx.settings.caps = { ...DEFAULT_CAPS, ...caps };
    },

    /** Another instance of the functions, sharing nothing in memory with the first. */
    instance: () => ({ ...world.ctx, drains: new Map(), turns: new Map() }),

    page: (name, request) =>
      PAGES[name](world.ctx, { method: 'GET', query: {}, body: {}, address: 'here', ...request }),

    /** Delivers the trigger of every queued message, twice at once. */
    async sendSms() {
      const logs = await world.list('smsLogs', { status: 'queued' });
      await Promise.all([...logs, ...logs].map(({ id }) => trigger('sendReceiptSms', id)));
    },

    /** Firestore as the app has it, under the rules. With no person it is signed out. */
    clientOf(person) {
      const app = initializeApp({ projectId: world.projectId }, randomUUID());
      clients.push(app);
      const db = getFirestore(app);
      const mockUserToken = person?.uid && { sub: person.uid, ...person.claims };
      connectFirestoreEmulator(db, emulators.firestore.host, emulators.firestore.port, {
        mockUserToken,
      });
      return db;
    },

    /** Every document in the database, by path. */
    async dump(parent = world.ctx.db) {
      const found = {};
      for (const collection of await parent.listCollections()) {
        for (const doc of (await collection.get()).docs) found[doc.ref.path] = doc.data();
        if (collection.id !== 'events') continue;
        for (const ref of await collection.listDocuments())
          Object.assign(found, await this.dump(ref));
      }
      return found;
    },

    close: () => Promise.all([world.close(), ...clients.map(deleteApp)]),
  };
}

/** An event with an organiser, an agent and an announcer. `as(person, name, data)` calls about it. */
export async function setScene(world) {
  const names = ['Yaw Boateng', 'Akua Frimpong', 'Okyeame Sarpong'];
  const [organiser, agent, announcer] = await Promise.all(names.map((name) => world.person(name)));
  const team = [
    [agent, 'agent'],
    [announcer, 'announcer'],
  ];
  const eventId = await world.event(organiser, { team, recipients: ['Widow'] });
  return {
    world,
    eventId,
    organiser,
    agent,
    announcer,
    as: (person, name, data) => person.call(name, { eventId, ...data }),
    event: () => world.eventWithTotals(eventId),
    entry: (id) => world.read(`contributions/${id}`),
    inbox: (person, kind) => world.list('notifications', { userId: person.uid, kind }),
    upload: (gifts, person = agent) => world.upload(eventId, person, gifts),
    record: (gifts, person = agent) => world.record(eventId, person, gifts),
  };
}

/** Like `test`, with a new world and scene handed to the body. */
export const sceneTest = (title, body) =>
  test(title, async () => {
    const world = isolatedWorld();
    try {
      await body(await setScene(world));
      // A test that expects the server to report a fault takes it off this list.
      expect(world.faults).toEqual([]);
    } finally {
      await world.close();
    }
  });

/** The code that a request was refused with, or 'ok'. */
export const outcomeOf = (request) =>
  request.then(
    () => 'ok',
    (error) => {
      if (!error.code) throw error;
      return error.code;
    },
  );

export const twice = (send) => Promise.all([send(), send()]);

/** No entry is stuck, numbers have no gap or repeat, and the summary equals a recount. */
export async function expectSoundBooks(world, eventId) {
  const event = await world.eventWithTotals(eventId);
  const entries = await world.list('contributions', { eventId });
  expect(entries.filter(({ status }) => status === 'pending_sync')).toEqual([]);
  const numbers = entries.map(({ receiptSeq }) => receiptSeq).filter(Boolean);
  expect(numbers.sort((a, b) => a - b)).toEqual(
    Array.from({ length: event.nextSeq - 1 }, (_, at) => at + 1),
  );
  expect(new Set(entries.map(({ revision }) => revision)).size).toBe(entries.length);
  expect((await world.read(`events/${eventId}/book/ledger`)).summary).toEqual(summaryOf(entries));
  expect(entries.map(({ phoneRow }) => JSON.parse(phoneRow))).toEqual(entries.map(forPhone));
  return { event, entries };
}

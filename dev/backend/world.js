// The real handlers, run in this process against the emulators. The sample data, the tests and the
// benchmark all set their scenes with it.

const { randomInt, randomUUID } = require('node:crypto');
const { deleteApp, initializeApp } = require('firebase-admin/app');
const { withTimestamps } = require('../../functions/domain/documents');
const { parse } = require('../../functions/domain/fields');
const { FORMATS } = require('../../functions/domain/formats');
const { toE164 } = require('../../functions/domain/phone');
const { schemas } = require('../../functions/domain/schemas');
const { DAY_MS, toDay } = require('../../functions/domain/time');
const { totalsFor } = require('../../functions/domain/totals');
const { openSession } = require('../../functions/src/users/sessions');
const { createContext } = require('../../functions/src/common/context');
const { matching, read, readAll, serverTime } = require('../../functions/src/common/store');
const { runCallable } = require('../../functions/src/dispatch');
const { PROJECT } = require('../addresses');
const { createFakeGateway } = require('../standIns/gateway');
const { devSettings } = require('./settings');

const WRITE_AT_ONCE = 500;

/** A Ghanaian mobile that the stand-in gateway accepts. */
const anyPhone = () => `024${randomInt(100_000, 999_999)}${randomInt(1, 10)}`;

/** The Record form's clean values for a gift, which gives only what is not the usual. */
const giftValues = (person, gift) =>
  parse(schemas.entry, {
    contributorName: 'Kofi Mensah',
    kind: 'cedis',
    amountPesewas: 5000,
    method: 'cash',
    announce: 'full',
    collectorId: person.uid,
    ...gift,
  });

/** What a phone uploads for a gift, less the server's time. */
const pendingEntry = (eventId, person, gift = {}) => ({
  ...giftValues(person, gift),
  format: FORMATS.database,
  eventId,
  recordedById: person.uid,
  status: 'pending_sync',
  held: gift.held ?? false,
  ...withTimestamps({
    createdAt: gift.createdAt ?? Date.now(),
    givenAt: gift.givenAt ?? null,
    sentAt: gift.sentAt ?? null,
  }),
  deviceSeq: 0,
});

/** Triggers fire by themselves only in the default project. In any other, the caller delivers them. */
function createWorld({ projectId = PROJECT, settings, now } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('This runs only against the emulators.');
  const app = initializeApp({ projectId }, randomUUID());
  const sent = [];
  const gateway = createFakeGateway((message) => sent.push(message));
  const faults = [];
  const reportError = (error) => faults.push(error);
  const ctx = createContext({
    app,
    gateway,
    settings: { ...devSettings(), ...settings },
    reportError,
    log() {},
    now,
  });
  const readPath = (path) => read(ctx.db.doc(path));

  const callAs = (auth) => (name, data) => runCallable(ctx, name, { auth, data, address: 'here' });

  /** The holder of a session that a callable answered with. */
  function holderOf({ token, profile }) {
    const { uid, claims } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
    const call = callAs({ uid, token: claims });
    return {
      uid,
      claims,
      token,
      profile,
      phone: profile.phone,
      call,
      deleteAccount: () => call('deleteAccount', { confirmation: 'DELETE' }),
    };
  }

  /** Uploads gifts as a phone would, and gives their ids. */
  async function upload(eventId, person, gifts) {
    const ids = gifts.map(({ id }) => id ?? randomUUID());
    for (let from = 0; from < gifts.length; from += WRITE_AT_ONCE) {
      const batch = ctx.db.batch();
      gifts.slice(from, from + WRITE_AT_ONCE).forEach((gift, at) => {
        const entry = {
          ...pendingEntry(eventId, person, gift),
          deviceSeq: at,
          receivedAt: serverTime(),
        };
        batch.create(ctx.db.doc(`contributions/${ids[from + at]}`), entry);
      });
      await batch.commit();
    }
    return ids;
  }

  return {
    ctx,
    projectId,
    sent,
    faults,
    holderOf,
    upload,
    call: callAs(undefined),
    read: readPath,
    list: (path, fields = {}) => readAll(matching(ctx, path, fields)),
    close: () => ctx.db.terminate().then(() => deleteApp(app)),

    async person(displayName, phone = anyPhone()) {
      const session = await openSession(ctx, toE164(phone));
      await ctx.db.doc(`users/${session.profile.id}`).update({ displayName });
      return {
        name: displayName,
        ...holderOf({ ...session, profile: { ...session.profile, displayName } }),
      };
    },

    /** An event with its `nextSeq`, and its totals as an organiser has them under `summary`. */
    async eventWithTotals(eventId) {
      const [event, { nextSeq, summary }] = await Promise.all(
        ['', '/book/ledger'].map((end) => readPath(`events/${eventId}${end}`)),
      );
      return { ...event, nextSeq, summary: totalsFor(summary, true) };
    },

    /** Creates an event, `daysOld` if it needs a past, and gives its id. `team` lists `[person, role]`. */
    async event(owner, { team = [], recipients = [], daysOld, ...details } = {}) {
      const usual = {
        id: randomUUID(),
        name: 'Funeral of Ama',
        type: 'funeral',
        date: toDay(Date.now()),
      };
      const eventId = (await owner.call('createEvent', { ...usual, ...details })).event.id;
      if (daysOld) {
        await ctx.db
          .doc(`events/${eventId}`)
          .update({ createdAt: new Date(Date.now() - daysOld * DAY_MS) });
      }
      for (const name of recipients) await owner.call('addRecipient', { eventId, name });
      for (const [member, role] of team) {
        await owner.call('inviteMember', { eventId, phone: member.phone, role });
        await member.call('answerInvitation', { eventId, accept: true });
      }
      return eventId;
    },

    /** Uploads gifts, waits until they are settled, and gives their ids. */
    async record(eventId, person, gifts = [{}]) {
      const ids = await upload(eventId, person, gifts);
      await person.call('drainEvent', { eventId });
      return ids;
    },
  };
}

module.exports = { anyPhone, createWorld, giftValues, pendingEntry };

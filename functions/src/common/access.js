// Opens an event, or a document of one, for a caller whose role allows it.

const { isDeepStrictEqual } = require('node:util');
const { ensure } = require('../../domain/refusal');
const { can, canHandle } = require('../../domain/roles');
const { read, ref, transact } = require('./store');

/**
 * With no `action`, anyone who is or was a member passes. A stranger and a missing event get one
 * answer.
 */
function checkAccess(event, uid, action) {
  ensure(event && Object.hasOwn(event.roster, uid), 'event-gone');
  ensure(!action || can(event, uid, action), 'not-allowed');
  return event;
}

const openEvent = async (ctx, { uid, data }, action, tx) =>
  checkAccess(await read(ref(ctx, 'events', data.eventId), tx), uid, action);

/** Runs `work(tx, event)` in a transaction that also holds the caller's role still. */
const inEvent = (ctx, request, action, work) =>
  transact(ctx, async (tx) => {
    await work(tx, await openEvent(ctx, request, action, tx));
  });

async function openDocument(ctx, event, collection, id, tx) {
  const found = await read(ref(ctx, collection, id), tx);
  ensure(found?.eventId === event.id, 'not-found');
  return found;
}

/** The request's entry, if the caller may handle it. */
async function openEntry(ctx, { uid, data }, event, tx) {
  const entry = await openDocument(ctx, event, 'contributions', data.contributionId, tx);
  ensure(canHandle(event, uid, entry), 'not-allowed');
  return entry;
}

/** What an earlier sending of this request saved, or null. Other values under its id are refused. */
async function savedEarlier(tx, target, values) {
  const saved = await read(target, tx);
  const plain = (value) => JSON.parse(JSON.stringify(value));
  const same = ([key, value]) => isDeepStrictEqual(plain(saved[key]), plain(value));
  ensure(!saved || Object.entries(values).every(same), 'already-saved');
  return saved;
}

module.exports = { checkAccess, inEvent, openDocument, openEntry, openEvent, savedEarlier };

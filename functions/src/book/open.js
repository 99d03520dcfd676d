// Opens an event in the newest format, migrating it first if it is older.

const { read, readEach, transact } = require('../common/store');
const { isOutdated, migrateEvent } = require('../migrations');
const { eventRef, ledgerRef } = require('./parts');

/** The event, or null if it is gone. */
async function readEvent(ctx, eventId) {
  const event = await read(eventRef(ctx, eventId));
  if (!isOutdated(event)) return event;
  await migrateEvent(ctx, eventId);
  return read(eventRef(ctx, eventId));
}

const OUTDATED = Symbol('outdated');

/** Runs `work({ tx, event, ledger })` in a transaction. Both are null if the event is gone. */
async function inBook(ctx, eventId, work, options) {
  const refs = [eventRef(ctx, eventId), ledgerRef(ctx, eventId)];
  const open = async (tx) => {
    const [event, ledger] = await readEach(refs, tx);
    return isOutdated(event) ? OUTDATED : work({ tx, event, ledger: event && ledger });
  };
  const result = await transact(ctx, open, options);
  if (result !== OUTDATED) return result;
  await migrateEvent(ctx, eventId);
  return inBook(ctx, eventId, work, options);
}

module.exports = { inBook, readEvent };

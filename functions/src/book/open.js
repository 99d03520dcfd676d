// Opens an event in the newest format, migrating it first if it is older.

const { read, readEach, transact } = require('../common/store');
const { isOutdated, migrateEvent } = require('../migrations');
const { eventRef, ledgerRef } = require('./parts');

/**
 * An event as a transaction read it. `event` and `ledger` are null if the event is gone.
 * @typedef {{ tx: Transaction, event: ?Event, ledger: ?Ledger }} HeldBook
 */

/** @param {Context} ctx @param {string} eventId @returns {Promise<?Event>} null if it is gone */
async function readEvent(ctx, eventId) {
  const event = await read(eventRef(ctx, eventId));
  if (!isOutdated(event)) return event;
  await migrateEvent(ctx, eventId);
  return read(eventRef(ctx, eventId));
}

const OUTDATED = Symbol('outdated');

/**
 * Runs `work` in a transaction that has read the event and its ledger.
 * @template T
 * @param {Context} ctx
 * @param {string} eventId
 * @param {(held: HeldBook) => T | Promise<T>} work
 * @param {{ readOnly?: boolean }} [options]
 * @returns {Promise<T>}
 */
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

// Brings an event's documents to the newest format, the first time that anything opens it.

const { FORMATS } = require('../../domain/formats');
const { eventRef } = require('../book/parts');
const { read } = require('../common/store');
const { inTurn } = require('../common/turns');
const { toFormat2 } = require('./toFormat2');

/**
 * By the format that each starts from. One can be cut short and run again, also on two instances at
 * once, and its last write raises the event's `format`.
 */
const MIGRATIONS = { 1: toFormat2 };

/** @param {?{ format: number }} event @returns {boolean} false for null */
const isOutdated = (event) => event?.format < FORMATS.database;

/** @param {Context} ctx @param {string} eventId @returns {Promise<void>} */
const migrateEvent = (ctx, eventId) =>
  inTurn(ctx, `migration ${eventId}`, async () => {
    const current = () => read(eventRef(ctx, eventId));
    for (let event = await current(); isOutdated(event); event = await current()) {
      await MIGRATIONS[event.format](ctx, event);
    }
  });

module.exports = { isOutdated, migrateEvent };

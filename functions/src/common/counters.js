// Counts of how often something has happened. Firestore's TTL clears one when its period is over.

const { FieldValue } = require('firebase-admin/firestore');
const { sign } = require('./secrets');
const { ref } = require('./store');

/** @typedef {{ target: DocRef, expiresAt: Date }} Counter */

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/**
 * The name is hashed, so that a counter gives away no address or user.
 * @param {Context} ctx
 * @param {string} name
 * @returns {DocRef}
 */
const counterRef = (ctx, name) => ref(ctx, 'counters', sign(ctx, 'counter', name).toString('hex'));

/**
 * When the hour or the day that is running now will end, in milliseconds.
 * @param {Context} ctx
 * @param {number} periodMs
 * @returns {number}
 */
const endOfPeriod = (ctx, periodMs) => (Math.floor(ctx.now() / periodMs) + 1) * periodMs;

/**
 * The counter for the period that is running now.
 * @param {Context} ctx
 * @param {string} name
 * @param {number} periodMs
 * @returns {Counter}
 */
function currentCounter(ctx, name, periodMs) {
  const end = endOfPeriod(ctx, periodMs);
  return { target: counterRef(ctx, `${name}:${end / periodMs - 1}`), expiresAt: new Date(end) };
}

/**
 * Changes a counter by `amount`. Its other fields are stored with the count.
 * @param {Transaction} tx
 * @param {Counter} counter
 * @param {number} amount
 */
const addTo = (tx, { target, ...fields }, amount) =>
  tx.set(target, { ...fields, count: FieldValue.increment(amount) }, { merge: true });

module.exports = { HOUR_MS, MINUTE_MS, addTo, counterRef, currentCounter, endOfPeriod };

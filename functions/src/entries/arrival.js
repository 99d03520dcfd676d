// Reads an entry as a phone uploaded it. Nothing that the phone sent is trusted.

const { giftTime } = require('../../domain/clock');
const { readSentGift } = require('../../domain/giftFields');

/**
 * @param {Context} ctx
 * @param {Event} event
 * @param {object} sent the document, which may hold anything
 * @returns {{ fields: Gift & { givenAt: number, timeSource: ?string }, malformed: boolean }}
 *   `fields` are safe to store and show either way
 */
function readArrival(ctx, event, sent) {
  const { values, malformed } = readSentGift(sent);
  const receivedAt = Number.isFinite(sent.receivedAt) ? sent.receivedAt : ctx.now();
  return { fields: { ...values, ...giftTime(event, { ...sent, receivedAt }) }, malformed };
}

module.exports = { readArrival };

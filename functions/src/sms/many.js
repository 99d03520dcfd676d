// Queues many messages at once. They come due a minute's worth at a time, so that they do not fill
// the function that sends everyone's receipts.

const { changeBookFor } = require('../book/change');
const { MINUTE_MS } = require('../common/counters');
const { shortDigest } = require('../common/secrets');
const { PAGE } = require('../common/store');
const { PER_MINUTE, hurrySms, queueSms } = require('./log');

function queuePage(ctx, request, messages) {
  const ids = messages.map(({ id }) => id);
  return changeBookFor(ctx, request, async (book) => {
    await book.load('messages', ids);
    for (const { id, ...fields } of messages) {
      const stored = book.get('messages', id);
      if (stored) hurrySms(ctx, book, stored, fields);
      else queueSms(ctx, book, id, fields);
    }
  });
}

/**
 * A message's id is made from its phone, purpose, event and try, so none goes twice.
 * @param {Context} ctx
 * @param {ActionRequest} request
 * @param {{ to: string, tries: number, eventId: string, waitingId?: ?string }[]} people `waitingId`
 *   names a message of theirs to hurry, in place of a new one
 * @param {{ purpose: string, wording?: string }} fields those that all of the messages share
 */
async function queueForEach(ctx, request, people, fields) {
  const messages = people.map(({ to, tries, waitingId, eventId }, place) => ({
    ...fields,
    id: waitingId ?? `${shortDigest(`phone:${to}`)}_${fields.purpose}_${eventId}_${tries + 1}`,
    eventId,
    to,
    dueAt: ctx.now() + Math.floor(place / PER_MINUTE) * MINUTE_MS,
  }));
  for (const eventId of new Set(messages.map((message) => message.eventId))) {
    const own = messages.filter((message) => message.eventId === eventId);
    while (own.length) await queuePage(ctx, { ...request, data: { eventId } }, own.splice(0, PAGE));
  }
}

module.exports = { queueForEach };

// Thank-you messages. A message's id holds its giver and which try it is, so none goes twice.

const { thanksWordingsOf } = require('../../domain/messages');
const { giversToThank, isUnthanked, thanksProgressOf } = require('../../domain/thanks');
const { changeBookFor } = require('../book/change');
const { TIMEOUT_SECONDS } = require('../common/context');
const { shortDigest } = require('../common/secrets');
const { PAGE, matching, readAll } = require('../common/store');
const { queueSms } = require('./log');
const { sendQueued } = require('./send');

const NUDGED_AT_ONCE = 10;

/** As much of the book as says whom to thank. */
async function readThanks(ctx, eventId) {
  const gifts = matching(ctx, 'contributions', { eventId, status: 'recorded' });
  const [entries, messages] = await Promise.all([
    readAll(gifts.select('status', 'contributorName', 'contributorPhone', 'voidRequest', 'held')),
    readAll(matching(ctx, 'smsLogs', { eventId, purpose: 'thanks' })),
  ]);
  return { entries, messages };
}

/** Also picks up a few messages whose trigger was lost, or whose sender died. */
async function thanksProgress(ctx, { event }) {
  const book = await readThanks(ctx, event.id);
  const isStuck = ({ status, at }) =>
    status === 'queued' && ctx.now() - at > TIMEOUT_SECONDS * 1000;
  const stuck = book.messages.filter(isStuck).slice(0, NUDGED_AT_ONCE);
  await Promise.all(stuck.map(({ id }) => sendQueued(ctx, id)));
  return { wordings: thanksWordingsOf(event), ...thanksProgressOf(book) };
}

async function sendThanks(ctx, request) {
  const { eventId, wording } = request.data;
  const givers = giversToThank(await readThanks(ctx, eventId)).filter(isUnthanked);
  const idOf = ({ to, tries }) => `${shortDigest(`phone:${to}`)}_thanks_${eventId}_${tries + 1}`;
  while (givers.length) {
    const page = givers.splice(0, PAGE);
    await changeBookFor(ctx, request, async (book) => {
      await book.load('messages', page.map(idOf));
      for (const giver of page.filter((each) => !book.get('messages', idOf(each)))) {
        queueSms(ctx, book, idOf(giver), { purpose: 'thanks', to: giver.to, wording });
      }
    });
  }
}

module.exports = { sendThanks, thanksProgress };

// Thank-you messages. Each giver's counter says how far theirs has got, so none goes twice.

const { readChoice } = require('../../domain/fields');
const { openEvent } = require('../common/access');
const { TIMEOUT_SECONDS } = require('../common/context');
const { countOf, inPages, matching, readAll, readEach, transact } = require('../common/store');
const { queueSms } = require('./log');
const { THANKS_WORDINGS, thanksMessage } = require('./messages');
const { sendQueued } = require('./send');

const STATES = ['unsent', 'capped', 'failed', 'queued', 'sent', 'unknown'];
const SURELY_NOT_SENT = ['unsent', 'capped', 'failed'];
const FAILURES_LISTED = 200;

const giversIn = (ctx, event, states) =>
  matching(ctx, `events/${event.id}/givers`, { textable: true }).where('thanks', 'in', states);

/** Picks up a few messages whose trigger was lost, or whose sender died. */
async function nudgeStuck(ctx, event) {
  const fields = { eventId: event.id, purpose: 'thanks', status: 'queued' };
  const waiting = await readAll(matching(ctx, 'smsLogs', fields).limit(10));
  const stuck = waiting.filter(({ at }) => ctx.now() - at > TIMEOUT_SECONDS * 1000);
  await Promise.all(stuck.map(({ id }) => sendQueued(ctx, id)));
}

async function thanksProgress(ctx, request) {
  const event = await openEvent(ctx, request, 'thank');
  await nudgeStuck(ctx, event);
  // One read-only transaction, so that the counts are of one moment and add up.
  const [failures, unsent, capped, failed, queued, sent, unknown] = await transact(
    ctx,
    (tx) =>
      Promise.all([
        readAll(giversIn(ctx, event, ['failed', 'unknown']).limit(FAILURES_LISTED), tx),
        ...STATES.map((state) => countOf(giversIn(ctx, event, [state]), tx)),
      ]),
    { readOnly: true },
  );
  return {
    wordings: THANKS_WORDINGS.map((key) => ({ key, text: thanksMessage(event, key) })),
    reach: unsent + capped + failed + queued + sent + unknown,
    unsent: unsent + capped + failed,
    queued,
    sent,
    failed: failed + unknown,
    capped,
    failures: failures.map(({ phone, contributorName, thanksError }) => ({
      to: phone,
      contributorName,
      error: thanksError,
    })),
  };
}

async function sendThanks(ctx, request) {
  const event = await openEvent(ctx, request, 'thank');
  const wording = readChoice(THANKS_WORDINGS)(request.data.wording);
  await inPages(giversIn(ctx, event, SURELY_NOT_SENT), (refs) =>
    transact(ctx, async (tx) => {
      (await readEach(refs, tx)).forEach((giver, at) => {
        if (!SURELY_NOT_SENT.includes(giver.thanks)) return;
        const thanksTries = giver.thanksTries + 1;
        tx.update(refs[at], { thanks: 'queued', thanksTries });
        queueSms(ctx, tx, event, `${giver.id}_thanks_${event.id}_${thanksTries}`, {
          purpose: 'thanks',
          giverId: giver.id,
          to: giver.phone,
          wording,
        });
      });
    }),
  );
}

module.exports = { sendThanks, thanksProgress };

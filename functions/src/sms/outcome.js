// Records what became of a message, and tells whoever needs to know.

const { read, readEach, ref, transact } = require('../common/store');
const { notices } = require('../inbox/notices');
const { noticeRef, organisersOf, post, readersOf } = require('../inbox/post');
const { giverRef } = require('../ledger/givers');

const THANKS_AFTER = { 'daily-cap': 'capped', unknown: 'unknown', voided: 'unsent' };

/** Moves a log on from the status that it was read with. A late or repeated outcome does nothing. */
async function recordOutcome(ctx, log, outcome) {
  const { error = null } = outcome;
  const tell = error && error !== 'voided' && log.contributionId;
  const event = tell && (await read(ref(ctx, 'events', log.eventId)));
  const entry = event && (await read(ref(ctx, 'contributions', log.contributionId)));
  const target = ref(ctx, 'smsLogs', log.id);
  await transact(ctx, async (tx) => {
    if ((await read(target, tx))?.status !== log.status) return;
    tx.update(target, outcome);
    if (entry) {
      post(ctx, tx, event, readersOf(event, entry), notices.smsFailed(entry, error, ctx.now()));
    }
    if (log.giverId) {
      const thanks = error ? (THANKS_AFTER[error] ?? 'failed') : 'sent';
      tx.update(giverRef(ctx, log.eventId, log.giverId), { thanks, thanksError: error });
    }
  });
}

/** Tells each organiser once per name. */
async function reportRefusedSender(ctx, event, name) {
  const notice = notices.senderRefused(name, ctx.settings.defaultSender);
  const organisers = organisersOf(event);
  const refs = organisers.map((id) => noticeRef(ctx, event.id, id, notice));
  const told = await readEach(refs, ctx.db);
  const untold = organisers.filter((_, at) => !told[at]);
  if (!untold.length) return;
  const batch = ctx.db.batch();
  post(ctx, batch, event, untold, notice);
  await batch.commit();
}

module.exports = { recordOutcome, reportRefusedSender };

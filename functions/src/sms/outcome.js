// Records what became of a message, and tells whoever needs to know.

const { changeBook } = require('../book/change');
const { readEach } = require('../common/store');
const { notices } = require('../inbox/notices');
const { noticeRef, organisersOf, post, readersOf } = require('../inbox/post');

/**
 * Moves a log on from the status and claim that it was read with. A late or repeated outcome does
 * nothing.
 * @param {{ status: string, error?: ?string, dueAt?: number }} outcome final unless it has a `dueAt`
 */
function recordOutcome(ctx, log, outcome) {
  const { error = null, dueAt = null } = outcome;
  return changeBook(ctx, log.eventId, async (book) => {
    const { event } = book;
    if (!event) return;
    await book.load('messages', [log.id]);
    const stored = book.get('messages', log.id);
    if (stored?.status !== log.status || stored.claimedAt !== log.claimedAt) return;
    book.put('messages', log.id, { ...outcome, error, dueAt });
    const isOldNews = dueAt && error === stored.error;
    if (!error || error === 'voided' || isOldNews || !log.contributionId) return;
    await book.load('entries', [log.contributionId]);
    const entry = book.get('entries', log.contributionId);
    post(ctx, book, event, readersOf(event, entry), notices.smsFailed(entry, error, ctx.now()));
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

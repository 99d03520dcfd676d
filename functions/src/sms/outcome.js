// Records what became of a message, and tells whoever needs to know.

const { changeBook } = require('../book/change');
const { readEach } = require('../common/store');
const { notices } = require('../inbox/notices');
const { noticeRef, organisersOf, post, readersOf } = require('../inbox/post');

/**
 * Saves an outcome only if the message still has the status and claim that it was read with, so a
 * late or repeated one does nothing.
 * @param {Context} ctx
 * @param {Message} log
 * @param {Partial<Message> & { status: string }} outcome final unless it has a `dueAt`
 * @returns {Promise<void>}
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

/**
 * Tells each organiser once per name.
 * @param {Context} ctx
 * @param {Event} event
 * @param {string} name the sender name that the gateway refused
 */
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

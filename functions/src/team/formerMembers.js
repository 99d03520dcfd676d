// Stops a former member from filing any more, and clears away what they filed.

const { declineRequest, voidEntry } = require('../../domain/effects/corrections');
const { hasOpenRequest } = require('../../domain/entry');
const { ensure } = require('../../domain/refusal');
const { changeBookFor } = require('../book/change');
const { inPages, matching } = require('../common/store');
const { drain } = require('../entries/drain');
const { textAutomatically } = require('../sms/receipts');
const { saveMembers } = require('./roster');

/**
 * Each step can be run again, so one that is cut short is finished by asking once more.
 * @type {Handler}
 */
async function stopFormerMember(ctx, request) {
  const { eventId, userId, reason } = request.data;
  const by = { uid: request.uid, at: ctx.now() };
  await changeBookFor(ctx, request, (book) => {
    ensure(book.event.roster[userId]?.status === 'removed', 'still-a-member');
    saveMembers(ctx, book, { [userId]: { stopped: true } });
  });
  await drain(ctx, eventId);

  // No inbox item is sent for each: hundreds would bury everything else.
  const changeEach = (fields, change) =>
    inPages(matching(ctx, 'contributions', { eventId, ...fields }), (refs) =>
      changeBookFor(ctx, request, async (book) => {
        await book.load(
          'entries',
          refs.map(({ id }) => id),
        );
        for (const { id } of refs) await change(book, book.get('entries', id));
      }),
    );
  await changeEach({ 'voidRequest.by': userId }, async (book, entry) => {
    if (!hasOpenRequest(entry) || entry.voidRequest.by !== userId) return;
    declineRequest(book, entry, by);
    await textAutomatically(ctx, book, book.get('entries', entry.id));
  });
  await changeEach({ recordedById: userId, status: 'conflict' }, (book, entry) => {
    if (entry.status === 'conflict') voidEntry(book, entry, reason, by);
  });
}

module.exports = { stopFormerMember };

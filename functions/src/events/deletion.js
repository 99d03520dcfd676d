// Deletes an event.

const { ensure } = require('../../domain/refusal');
const { COLLECTIONS, eventRef } = require('../book/parts');
const { deleteAll, matching, writeEach } = require('../common/store');
const { changeDrained } = require('../entries/drain');
const { notices } = require('../inbox/notices');
const { post } = require('../inbox/post');

/** Removes all that is left of an event whose document is gone, but for one user's membership. */
async function purgeEvent(ctx, eventId, keptUserId) {
  await writeEach(ctx, matching(ctx, 'memberships', { eventId }), (batch, each) => {
    if (each.id !== `${eventId}_${keptUserId}`) batch.delete(each);
  });
  for (const collection of [...Object.values(COLLECTIONS), 'notifications']) {
    await deleteAll(ctx, matching(ctx, collection, { eventId }));
  }
  for (const collection of await eventRef(ctx, eventId).listCollections()) {
    await deleteAll(ctx, collection);
  }
}

/** Only the owner may, and only while the event has no record of any kind. */
async function deleteEvent(ctx, request) {
  const { event, uid } = request;
  await changeDrained(ctx, request, (book) => {
    ensure(book.event.ownerId === uid, 'not-allowed');
    ensure(!Object.keys(COLLECTIONS).some((part) => book.ledger.latest[part]), 'has-records');
    book.delete(eventRef(ctx, event.id));
  });
  await purgeEvent(ctx, event.id);
  const batch = ctx.db.batch();
  post(
    ctx,
    batch,
    event,
    event.memberIds.filter((id) => id !== uid),
    notices.eventDeleted(),
  );
  await batch.commit();
}

module.exports = { deleteEvent, purgeEvent };

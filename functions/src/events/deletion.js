// Deletes an event.

const { ensure } = require('../../domain/refusal');
const { changeBookFor } = require('../book/change');
const { COLLECTIONS, eventRef } = require('../book/parts');
const { countOf, deleteAll, matching, writeEach } = require('../common/store');
const { notices } = require('../inbox/notices');
const { post } = require('../inbox/post');

/**
 * Removes all that is left of an event whose document is gone, but for one user's membership.
 * @param {Context} ctx
 * @param {string} eventId
 * @param {string} keptUserId
 */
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

/**
 * Only the owner may, and only while the event has no record but its plan. It is one transaction,
 * since a deletion that was cut short could not be asked for again once the event is gone.
 * @type {Handler}
 */
const deleteEvent = (ctx, request) =>
  changeBookFor(ctx, request, async (book) => {
    const { event, tx } = book;
    ensure(event.ownerId === request.uid, 'not-allowed');
    const all = (collection) => matching(ctx, collection, { eventId: event.id });
    const { plans, ...ofMoney } = COLLECTIONS;
    for (const collection of Object.values(ofMoney)) {
      ensure(!(await countOf(all(collection).limit(1), tx)), 'has-records');
    }
    const target = eventRef(ctx, event.id);
    for (const query of [
      ...['memberships', 'notifications', plans].map(all),
      target.collection('book'),
      target.collection('requests'),
    ]) {
      for (const doc of (await tx.get(query.select())).docs) book.delete(doc.ref);
    }
    book.delete(target);
    const others = event.memberIds.filter((id) => id !== request.uid);
    post(ctx, book, event, others, notices.eventDeleted());
  });

module.exports = { deleteEvent, purgeEvent };

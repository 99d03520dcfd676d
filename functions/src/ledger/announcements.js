// The announcer's list: what may be read out of each recorded entry, and whether it has been.

const { announcementOf } = require('../../domain/entry');
const { readChoice } = require('../../domain/fields');
const { openEvent } = require('../common/access');
const { read, ref, serverTime, transact } = require('../common/store');

const announcementRef = (ctx, eventId, receiptSeq) =>
  ref(ctx, 'events', eventId, 'announcements', String(receiptSeq));

function writeAnnouncement(ctx, tx, before, after) {
  const [was, now] = [before, after].map(announcementOf);
  if (!was && !now) return;
  const target = announcementRef(ctx, after.eventId, after.receiptSeq);
  if (!now) tx.delete(target);
  else if (!was) tx.set(target, { ...now, announced: false, markedAt: null });
  else if (was.queried !== now.queried) tx.update(target, { queried: now.queried });
}

async function markAnnounced(ctx, request) {
  // Read outside the transaction, so that marks never hold up numbering.
  const event = await openEvent(ctx, request, 'announce');
  const announced = readChoice([true, false])(request.data.announced);
  const target = announcementRef(ctx, event.id, request.data.receiptSeq);
  await transact(ctx, async (tx) => {
    const row = await read(target, tx);
    if (row && row.announced !== announced)
      tx.update(target, { announced, markedAt: serverTime() });
  });
}

module.exports = { markAnnounced, writeAnnouncement };

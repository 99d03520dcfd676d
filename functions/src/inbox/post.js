// Puts notices in inboxes, and takes them out. A `writer` is a transaction, a batch or a ledger.

const { activeMembersOf } = require('../../domain/event');
const { roleOf } = require('../../domain/roles');
const { digest } = require('../common/secrets');
const { ref, serverTime } = require('../common/store');

function noticeRef(ctx, eventId, userId, { kind, topic = '' }) {
  const id = digest([eventId, userId, kind, topic].join('/')).toString('hex').slice(0, 32);
  return ref(ctx, 'notifications', id);
}

const organisersOf = (event) =>
  activeMembersOf(event)
    .filter(({ role }) => role === 'organiser')
    .map(({ id }) => id);

/** Everyone who may read an entry, and so may be told about it. */
const readersOf = (event, entry) => [
  ...organisersOf(event),
  entry.recordedById,
  ...(roleOf(event, entry.collectorId) ? [entry.collectorId] : []),
];

function post(ctx, writer, event, userIds, notice) {
  const { kind, text, contributionId = null, collectorId = null } = notice;
  for (const userId of new Set(userIds)) {
    if (!userId || event.roster[userId]?.status === 'deleted') continue;
    writer.set(noticeRef(ctx, event.id, userId, notice), {
      userId,
      kind,
      eventId: event.id,
      eventName: event.name,
      contributionId,
      collectorId,
      text,
      read: false,
      at: serverTime(),
    });
  }
}

/** Removes a question that has been answered. */
function withdraw(ctx, writer, event, userIds, notice) {
  for (const userId of userIds) writer.delete(noticeRef(ctx, event.id, userId, notice));
}

module.exports = { noticeRef, organisersOf, post, readersOf, withdraw };

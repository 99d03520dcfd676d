// Puts notices in inboxes, and takes them out.

const { activeMembersOf } = require('../../domain/event');
const { noticeText } = require('../../domain/noticeText');
const { roleOf } = require('../../domain/roles');
const { shortDigest } = require('../common/secrets');
const { inPages, matching, read, readEach, ref, serverTime, transact } = require('../common/store');

/** @typedef {Transaction | WriteBatch | OpenBook} Writer */

/**
 * @param {Context} ctx
 * @param {?string} eventId null for a notice about the user's account
 * @param {string} userId
 * @param {NewNotice} notice
 * @returns {DocRef}
 */
function noticeRef(ctx, eventId, userId, { kind, topic = '' }) {
  return ref(ctx, 'notifications', shortDigest([eventId, userId, kind, topic].join('/')));
}

/** @param {Event} event @returns {string[]} the active ones' ids */
const organisersOf = (event) =>
  activeMembersOf(event)
    .filter(({ role }) => role === 'organiser')
    .map(({ id }) => id);

/**
 * Everyone who may read an entry, and so may be told about it.
 * @param {Event} event
 * @param {Entry} entry
 * @returns {string[]} user ids, which may repeat
 */
const readersOf = (event, entry) => [
  ...organisersOf(event),
  entry.recordedById,
  ...(roleOf(event, entry.collectorId) ? [entry.collectorId] : []),
];

/**
 * @param {Context} ctx
 * @param {Writer} writer
 * @param {Pick<Event, 'id' | 'name' | 'roster'>} event
 * @param {(?string)[]} userIds repeats, nulls and deleted accounts are passed over
 * @param {NewNotice} notice
 */
function post(ctx, writer, event, userIds, notice) {
  const {
    kind,
    message,
    values = {},
    contributionId = null,
    collectorId = null,
    personId = null,
  } = notice;
  for (const userId of new Set(userIds)) {
    if (!userId || event.roster[userId]?.status === 'deleted') continue;
    writer.set(noticeRef(ctx, event.id, userId, notice), {
      userId,
      kind,
      eventId: event.id,
      eventName: event.name,
      contributionId,
      collectorId,
      personId,
      message,
      values,
      text: noticeText({ message, values }),
      read: false,
      at: serverTime(),
    });
  }
}

const NO_EVENT = { id: null, name: null, roster: {} };

/**
 * Posts a notice about the user's own account.
 * @param {Context} ctx
 * @param {Writer} writer
 * @param {string} userId
 * @param {NewNotice} notice
 */
const postToUser = (ctx, writer, userId, notice) => post(ctx, writer, NO_EVENT, [userId], notice);

/**
 * Gives an event's inbox items its present name, and starts over if that changes meanwhile.
 * @param {Context} ctx
 * @param {string} eventId
 * @param {string} [nameGiven] the name that its last round gave; callers leave it out
 */
async function renameInInboxes(ctx, eventId, nameGiven) {
  const eventName = (await read(ref(ctx, 'events', eventId)))?.name;
  if (!eventName || eventName === nameGiven) return;
  await changeEach(ctx, { eventId }, (item) => item.eventName !== eventName && { eventName });
  await renameInInboxes(ctx, eventId, eventName);
}

/**
 * Takes a deleted user's name or number out of other people's inboxes.
 * @param {Context} ctx
 * @param {string} personId
 * @returns {Promise<void>}
 */
const forgetInInboxes = (ctx, personId) =>
  changeEach(ctx, { personId }, ({ message, values: named }) => {
    const values = { ...named, person: null };
    return { personId: null, values, text: noticeText({ message, values }) };
  });

/** Updates each matching item for which `fieldsOf` gives any. One may be withdrawn meanwhile. */
const changeEach = (ctx, match, fieldsOf) =>
  inPages(matching(ctx, 'notifications', match), (refs) =>
    transact(ctx, async (tx) => {
      (await readEach(refs, tx)).forEach((item, at) => {
        const fields = item && fieldsOf(item);
        if (fields) tx.update(refs[at], fields);
      });
    }),
  );

/**
 * Removes a notice that no longer applies, such as an invitation that has been answered.
 * @param {Context} ctx
 * @param {Writer} writer
 * @param {Event} event
 * @param {string[]} userIds
 * @param {NewNotice} notice only its kind and topic matter
 */
function withdraw(ctx, writer, event, userIds, notice) {
  for (const userId of userIds) writer.delete(noticeRef(ctx, event.id, userId, notice));
}

/**
 * An item may have been withdrawn since it was read, and that is no failure.
 * @type {Handler}
 */
const markRead = (ctx, { uid, data }) =>
  transact(ctx, async (tx) => {
    const refs = data.ids.map((id) => ref(ctx, 'notifications', id));
    (await readEach(refs, tx)).forEach((item, at) => {
      if (item?.userId === uid) tx.update(refs[at], { read: true });
    });
  });

module.exports = {
  forgetInInboxes,
  markRead,
  noticeRef,
  organisersOf,
  post,
  postToUser,
  readersOf,
  renameInInboxes,
  withdraw,
};

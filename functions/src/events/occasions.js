// Groups events as the occasions of one bereavement. Their books and their teams stay separate.

const { randomUUID } = require('node:crypto');
const { ensureAllowed } = require('../../domain/actions');
const { occasionsOf } = require('../../domain/occasions');
const { Refusal } = require('../../domain/refusal');
const { changeBook, changeBookFor } = require('../book/change');
const { readEvent } = require('../book/open');
const { eventRef } = require('../book/parts');
const { eventsOf, read, readAll } = require('../common/store');
const { newMember } = require('../team/roster');

/**
 * Puts an event in the `wanted` group, or else makes sure that it has one.
 * @param {Context} ctx
 * @param {string} uid must be one of its organisers
 * @param {string} eventId
 * @param {string} [wanted]
 * @returns {Promise<string>} the group's id
 */
const groupEvent = (ctx, uid, eventId, wanted) =>
  changeBook(ctx, eventId, (book) => {
    ensureAllowed(book.event, uid, 'manageEvent');
    const groupId = wanted ?? book.event.groupId ?? randomUUID();
    if (groupId !== book.event.groupId) book.changeEvent({ groupId });
    return groupId;
  });

/**
 * Each event brings the occasions that it has already, as far as the caller organises them. The
 * group that stays is the same whichever event asks, so two who join them at once agree.
 * @type {Handler}
 */
async function joinOccasion(ctx, { uid, event, data: { otherId } }) {
  const other = await readEvent(ctx, otherId);
  ensureAllowed(other, uid, 'manageEvent');
  const [staying, moving] = [event, other].sort(
    (a, b) => !a.groupId - !b.groupId || a.id.localeCompare(b.id),
  );
  const groupId = await groupEvent(ctx, uid, staying.id);
  const brought = occasionsOf(moving, await readAll(eventsOf(ctx, uid)), uid);
  // It moves last, so that a second try still finds those that it brings.
  for (const { id } of [...brought.filter((each) => each !== moving), moving]) {
    await groupEvent(ctx, uid, id, groupId);
  }
}

/** @type {Handler} */
const leaveOccasions = (ctx, request) =>
  changeBookFor(ctx, request, (book) => book.changeEvent({ groupId: null }));

/**
 * What a new occasion takes from an earlier one.
 * @param {Context} ctx
 * @param {Transaction} tx
 * @param {string} uid must be one of its organisers
 * @param {string} eventId the earlier one's
 * @returns {Promise<{ settings: object, team: { userId, phone, member }[] }>} the team lacks the
 *   caller, and anyone who can join no more events
 */
async function readOccasion(ctx, tx, uid, eventId) {
  const event = await read(eventRef(ctx, eventId), tx);
  ensureAllowed(event, uid, 'manageEvent');
  const { groupId, smsSenderName, autoSms, recipients, memberIds, roster } = event;
  async function copyMember(userId) {
    const { role, place = 0 } = roster[userId];
    try {
      const { phone, member } = await newMember(ctx, tx, userId, role);
      return [{ userId, phone, member: { ...member, place } }];
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  }
  return {
    settings: { groupId, smsSenderName, autoSms, recipients, recipientsEver: recipients },
    team: (await Promise.all(memberIds.filter((id) => id !== uid).map(copyMember))).flat(),
  };
}

module.exports = { groupEvent, joinOccasion, leaveOccasions, readOccasion };

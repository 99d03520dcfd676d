// When each member's phone last had nothing left to send. It changes all day, so it takes no
// revision: organisers get it with their next refresh, and no other phone is disturbed.

const { matching, membershipRef, readAll } = require('../common/store');

/** @type {Handler} */
async function reportSynced(ctx, { uid, data }) {
  await membershipRef(ctx, data.eventId, uid).update({ syncedAt: new Date(ctx.now()) });
}

/**
 * The organisers' part of a page of the book.
 * @param {Context} ctx
 * @param {HeldBook} held
 * @param {?number} syncedAfter null for the whole team; otherwise only later reports are given
 * @returns {Promise<{ syncedAt: { [userId: string]: number }, memberships?: { userId: string,
 *   invitedPhone: string, role: string, status: string }[] }>}
 */
async function teamOf(ctx, { tx, event }, syncedAfter) {
  const everyone = matching(ctx, 'memberships', { eventId: event.id });
  const isWhole = syncedAfter === null;
  const query = isWhole ? everyone : everyone.where('syncedAt', '>', new Date(syncedAfter));
  const found = await readAll(query, tx);
  const reports = found.filter(({ syncedAt }) => syncedAt);
  const syncedAt = Object.fromEntries(reports.map((each) => [each.userId, each.syncedAt]));
  const shown = ({ userId, invitedPhone, role, status }) => ({
    userId,
    invitedPhone,
    role,
    status,
  });
  return { syncedAt, ...(isWhole && { memberships: found.map(shown) }) };
}

module.exports = { reportSynced, teamOf };

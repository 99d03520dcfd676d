// Invitations. A uid comes from the phone alone, so a number with no account yet can be invited.

const { parse, readChoice } = require('../../domain/fields');
const { LIMITS } = require('../../domain/limits');
const { ensure } = require('../../domain/refusal');
const { roleOf } = require('../../domain/roles');
const { schemas } = require('../../domain/schemas');
const { inEvent } = require('../common/access');
const { uidOf } = require('../common/secrets');
const {
  countOf,
  matching,
  membershipRef,
  read,
  readEach,
  ref,
  serverTime,
  transact,
} = require('../common/store');
const { notices } = require('../inbox/notices');
const { post, withdraw } = require('../inbox/post');
const { newMember, saveRoster } = require('./roster');

function inviteMember(ctx, request) {
  return inEvent(ctx, request, 'manageTeam', async (tx, event) => {
    const { phone, role } = parse(schemas.invitation, request.data);
    const userId = uidOf(ctx, phone);
    ensure(!roleOf(event, userId), 'already-member');
    const waiting = matching(ctx, 'memberships', { eventId: event.id, status: 'invited' });
    const earlier = await read(membershipRef(ctx, event.id, userId), tx);
    const again = earlier?.status === 'invited';
    if (again && earlier.role === role) return;
    const most = LIMITS.members;
    ensure(again || event.memberIds.length + (await countOf(waiting)) < most, 'too-many-members', {
      most,
    });
    tx.set(membershipRef(ctx, event.id, userId), {
      eventId: event.id,
      userId,
      invitedPhone: phone,
      role,
      status: 'invited',
      wasActive: userId in event.roster,
      createdAt: serverTime(),
    });
    post(ctx, tx, event, [userId], notices.invite(role));
  });
}

function dropInvitation(ctx, tx, event, { userId, role, wasActive }) {
  const target = membershipRef(ctx, event.id, userId);
  // A former member's phone may still hold entries, which rules accept only with the membership.
  if (wasActive) tx.update(target, { status: 'removed' });
  else tx.delete(target);
  withdraw(ctx, tx, event, [userId], notices.invite(role));
}

function answerInvitation(ctx, { uid, data }) {
  const accept = readChoice([true, false])(data.accept);
  const target = membershipRef(ctx, data.eventId, uid);
  return transact(ctx, async (tx) => {
    const [event, membership] = await readEach([ref(ctx, 'events', data.eventId), target], tx);
    if (!event || membership?.status !== 'invited') {
      ensure(!accept || roleOf(event, uid), 'invitation-gone');
      return;
    }
    if (!accept) {
      dropInvitation(ctx, tx, event, membership);
      return;
    }
    const { member } = await newMember(ctx, tx, uid, membership.role);
    saveRoster(ctx, tx, event, { [uid]: member });
    tx.update(target, { status: 'active', wasActive: true });
    withdraw(ctx, tx, event, [uid], notices.invite(membership.role));
  });
}

function cancelInvitation(ctx, request) {
  return inEvent(ctx, request, 'manageTeam', async (tx, event) => {
    const membership = await read(membershipRef(ctx, event.id, request.data.userId), tx);
    ensure(membership?.status !== 'active', 'already-member');
    if (membership?.status === 'invited') dropInvitation(ctx, tx, event, membership);
  });
}

module.exports = { answerInvitation, cancelInvitation, inviteMember };

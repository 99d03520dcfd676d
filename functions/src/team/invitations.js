// Invitations. A uid comes from the phone alone, so a number with no account yet can be invited.

const { LIMITS } = require('../../domain/limits');
const { formatPhone } = require('../../domain/phone');
const { ensure } = require('../../domain/refusal');
const { roleOf } = require('../../domain/roles');
const { DAY_MS } = require('../../domain/time');
const { holderOf } = require('../users/numbers');
const { changeBook, changeBookFor } = require('../book/change');
const { countOf, matching, membershipRef, read, readAll, serverTime } = require('../common/store');
const { notices } = require('../inbox/notices');
const { organisersOf, post, withdraw } = require('../inbox/post');
const { newMember, saveRoster } = require('./roster');

async function ensureRoom(ctx, event, userId) {
  const invited = await countOf(
    matching(ctx, 'memberships', { eventId: event.id, status: 'invited' }),
  );
  const { members, membersEver } = LIMITS;
  ensure(event.memberIds.length + invited < members, 'too-many-members', { most: members });
  const hasLine =
    userId in event.roster || Object.keys(event.roster).length + invited < membersEver;
  ensure(hasLine, 'too-many-members-ever', { most: membersEver });
}

function putInvitation(ctx, book, { userId, invitedPhone, role }, sender) {
  const { event } = book;
  const invitation = {
    eventId: event.id,
    userId,
    invitedPhone,
    role,
    status: 'invited',
    wasActive: userId in event.roster,
    createdAt: serverTime(),
  };
  book.set(membershipRef(ctx, event.id, userId), invitation, { merge: true });
  book.changeEvent();
  post(ctx, book, event, [userId], notices.invite(role, sender));
}

/** @type {Handler} */
async function inviteMember(ctx, request) {
  const { phone, role } = request.data;
  const userId = await holderOf(ctx, phone);
  return changeBookFor(ctx, request, async (book) => {
    const { event } = book;
    ensure(!roleOf(event, userId), 'already-member');
    const earlier = await read(membershipRef(ctx, event.id, userId), book.tx);
    if (earlier?.status !== 'invited') await ensureRoom(ctx, event, userId);
    else if (earlier.role === role) return;
    const sender = { id: request.uid, name: event.roster[request.uid].name };
    putInvitation(ctx, book, { userId, invitedPhone: phone, role }, sender);
  });
}

function dropInvitation(ctx, book, { userId, role, wasActive }) {
  const target = membershipRef(ctx, book.event.id, userId);
  // A former member's phone may still hold entries, which rules accept only with the membership.
  if (wasActive) book.update(target, { status: 'removed' });
  else book.delete(target);
  book.changeEvent();
  withdraw(ctx, book, book.event, [userId], notices.invite(role));
}

/** @param {Context} ctx @param {OpenBook} book */
async function dropInvitations(ctx, book) {
  const open = matching(ctx, 'memberships', { eventId: book.event.id, status: 'invited' });
  for (const invitation of await readAll(open, book.tx)) dropInvitation(ctx, book, invitation);
}

// An invitation older than this may have been meant for a number's earlier holder.
const RECENT_MS = 30 * DAY_MS;

/**
 * Takes a number's open invitations from its earlier holder. The new holder gets the recent ones.
 * @param {Context} ctx
 * @param {string} earlierId
 * @param {string} phone in E.164
 */
async function passOnInvitations(ctx, earlierId, phone) {
  const userId = await holderOf(ctx, phone);
  const open = matching(ctx, 'memberships', { userId: earlierId, status: 'invited' });
  for (const { eventId } of await readAll(open)) {
    await changeBook(ctx, eventId, async (book) => {
      const invitation = await read(membershipRef(ctx, eventId, earlierId), book.tx);
      if (!book.event || invitation?.status !== 'invited') return;
      dropInvitation(ctx, book, invitation);
      const isRecent = ctx.now() - invitation.createdAt < RECENT_MS;
      if (isRecent) putInvitation(ctx, book, { ...invitation, userId }, { id: null, name: null });
    });
  }
}

/** @type {Handler} */
function answerInvitation(ctx, { uid, data: { eventId, accept } }) {
  const target = membershipRef(ctx, eventId, uid);
  return changeBook(ctx, eventId, async (book) => {
    const { event, tx } = book;
    const membership = await read(target, tx);
    if (!event || membership?.status !== 'invited') {
      ensure(!accept || roleOf(event, uid), 'invitation-gone');
      return;
    }
    if (!accept) {
      dropInvitation(ctx, book, membership);
      const guest = { id: uid, name: formatPhone(membership.invitedPhone) };
      post(ctx, book, event, organisersOf(event), notices.invitationDeclined(guest));
      return;
    }
    const { member } = await newMember(ctx, tx, uid, membership.role);
    saveRoster(book, { [uid]: member });
    book.update(target, { status: 'active', wasActive: true, stopped: false });
    withdraw(ctx, book, event, [uid], notices.invite(membership.role));
  });
}

/** @type {Handler} */
function cancelInvitation(ctx, request) {
  const { eventId, userId } = request.data;
  return changeBookFor(ctx, request, async (book) => {
    const membership = await read(membershipRef(ctx, eventId, userId), book.tx);
    ensure(membership?.status !== 'active', 'already-member');
    if (membership?.status === 'invited') dropInvitation(ctx, book, membership);
  });
}

module.exports = {
  answerInvitation,
  cancelInvitation,
  dropInvitations,
  inviteMember,
  passOnInvitations,
};

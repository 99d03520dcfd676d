// Changes to the people on a team: roles, removal, leaving and handing the event over.

const { ensure } = require('../../domain/refusal');
const { roleOf } = require('../../domain/roles');
const { changeBookFor } = require('../book/change');
const { changeDrained } = require('../entries/drain');
const { notices } = require('../inbox/notices');
const { post } = require('../inbox/post');
const { removal, saveMembers } = require('./roster');

/** Changes a member, and tells them. Nobody else may change the owner. */
function changeMember(ctx, book, { uid, data: { userId } }, change, notice) {
  ensure(userId !== book.event.ownerId || userId === uid, 'owner-stays');
  saveMembers(ctx, book, { [userId]: change });
  if (userId !== uid) post(ctx, book, book.event, [userId], notice);
}

/** @type {Handler} */
function changeRole(ctx, request) {
  const { userId, role } = request.data;
  return changeDrained(ctx, request, (book) => {
    ensure(roleOf(book.event, userId), 'not-a-member');
    if (roleOf(book.event, userId) === role) return;
    changeMember(ctx, book, request, { role }, notices.roleChanged(role));
  });
}

/** @type {Handler} */
function removeMember(ctx, request) {
  return changeDrained(ctx, request, (book) => {
    if (!roleOf(book.event, request.data.userId)) return;
    changeMember(ctx, book, request, removal(ctx), notices.removed());
  });
}

/** @type {Handler} */
function leaveEvent(ctx, request) {
  const { uid } = request;
  return changeDrained(ctx, request, (book) => {
    if (roleOf(book.event, uid)) saveMembers(ctx, book, { [uid]: removal(ctx) });
  });
}

/** @type {Handler} */
function handOverEvent(ctx, request) {
  const { userId } = request.data;
  return changeBookFor(ctx, request, (book) => {
    const { event } = book;
    if (event.ownerId === userId) return;
    ensure(event.ownerId === request.uid, 'not-allowed');
    ensure(roleOf(event, userId), 'not-a-member');
    saveMembers(ctx, book, { [userId]: { role: 'organiser' } }, userId);
    post(ctx, book, event, [userId], notices.madeOwner());
  });
}

module.exports = { changeRole, handOverEvent, leaveEvent, removeMember };

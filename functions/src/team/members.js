// Changes to the people on a team: roles, removal, leaving and handing the event over.

const { ensure } = require('../../domain/refusal');
const { roleOf } = require('../../domain/roles');
const { changeBookFor } = require('../book/change');
const { changeDrained } = require('../entries/drain');
const { removal, saveMembers } = require('./roster');

/** An organiser who removes or demotes the owner becomes the owner. */
const ownerWithout = (event, userId, callerId) =>
  event.ownerId === userId ? callerId : event.ownerId;

function changeRole(ctx, request) {
  const { userId, role } = request.data;
  return changeDrained(ctx, request, (book) => {
    const { event } = book;
    ensure(roleOf(event, userId), 'not-a-member');
    if (roleOf(event, userId) === role) return;
    saveMembers(ctx, book, { [userId]: { role } }, ownerWithout(event, userId, request.uid));
  });
}

function removeMember(ctx, request) {
  const { userId } = request.data;
  return changeDrained(ctx, request, (book) => {
    if (!roleOf(book.event, userId)) return;
    const ownerId = ownerWithout(book.event, userId, request.uid);
    saveMembers(ctx, book, { [userId]: removal(ctx) }, ownerId);
  });
}

function leaveEvent(ctx, request) {
  const { uid } = request;
  return changeDrained(ctx, request, (book) => {
    if (roleOf(book.event, uid)) saveMembers(ctx, book, { [uid]: removal(ctx) });
  });
}

function handOverEvent(ctx, request) {
  const { userId } = request.data;
  return changeBookFor(ctx, request, (book) => {
    const { event } = book;
    if (event.ownerId === userId) return;
    ensure(event.ownerId === request.uid, 'not-allowed');
    ensure(roleOf(event, userId), 'not-a-member');
    saveMembers(ctx, book, { [userId]: { role: 'organiser' } }, userId);
  });
}

module.exports = { changeRole, handOverEvent, leaveEvent, removeMember };

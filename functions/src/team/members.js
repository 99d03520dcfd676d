// Changes to the people on a team: roles, removal, leaving and handing the event over.

const { readChoice, readId } = require('../../domain/fields');
const { ensure } = require('../../domain/refusal');
const { ROLES, roleOf } = require('../../domain/roles');
const { inEvent } = require('../common/access');
const { inDrainedEvent } = require('../ledger/drain');
const { saveMembers } = require('./roster');

const REMOVED = { status: 'removed' };

/** An organiser who removes or demotes the owner becomes the owner. */
const ownerWithout = (event, userId, callerId) =>
  event.ownerId === userId ? callerId : event.ownerId;

function changeRole(ctx, request) {
  return inDrainedEvent(ctx, request, 'manageTeam', (tx, event) => {
    const userId = readId(request.data.userId);
    const role = readChoice(ROLES)(request.data.role);
    ensure(roleOf(event, userId), 'not-a-member');
    if (roleOf(event, userId) === role) return;
    saveMembers(ctx, tx, event, { [userId]: { role } }, ownerWithout(event, userId, request.uid));
  });
}

function removeMember(ctx, request) {
  return inDrainedEvent(ctx, request, 'manageTeam', (tx, event) => {
    const userId = readId(request.data.userId);
    if (!roleOf(event, userId)) return;
    saveMembers(ctx, tx, event, { [userId]: REMOVED }, ownerWithout(event, userId, request.uid));
  });
}

function leaveEvent(ctx, request) {
  return inDrainedEvent(ctx, request, null, (tx, event) => {
    if (roleOf(event, request.uid)) saveMembers(ctx, tx, event, { [request.uid]: REMOVED });
  });
}

function handOverEvent(ctx, request) {
  return inEvent(ctx, request, 'manageTeam', (tx, event) => {
    const userId = readId(request.data.userId);
    if (event.ownerId === userId) return;
    ensure(event.ownerId === request.uid, 'not-allowed');
    ensure(roleOf(event, userId), 'not-a-member');
    saveMembers(ctx, tx, event, { [userId]: { role: 'organiser' } }, userId);
  });
}

module.exports = { changeRole, handOverEvent, leaveEvent, removeMember };

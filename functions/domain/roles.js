// What each role may do. Screens and callables both ask this table.

/** @typedef {'organiser' | 'agent' | 'announcer'} Role */

const ROLES = ['organiser', 'agent', 'announcer'];

const ORGANISER = ['organiser'];

const PERMISSIONS = {
  record: ROLES,
  announce: ['organiser', 'announcer'],
  readAll: ORGANISER,
  recordForOthers: ORGANISER,
  void: ORGANISER,
  admit: ORGANISER,
  export: ORGANISER,
  manageTeam: ORGANISER,
  manageEvent: ORGANISER,
  keepAccounts: ORGANISER,
  thank: ORGANISER,
};

/**
 * A user's role in an event, or null for anyone who is not an active member.
 * @param {?Event} event
 * @param {string} userId
 * @returns {?Role}
 */
function roleOf(event, userId) {
  const member = event?.roster?.[userId];
  return member?.status === 'active' ? member.role : null;
}

/**
 * Whether a user may do something, named as in PERMISSIONS, in an event.
 * @param {?Event} event
 * @param {string} userId
 * @param {keyof typeof PERMISSIONS} action
 * @returns {boolean}
 */
const can = (event, userId, action) => PERMISSIONS[action].includes(roleOf(event, userId));

/**
 * Whether an entry is a user's to read, reprint or query.
 * @param {?Event} event
 * @param {string} userId
 * @param {{ recordedById?: string, collectorId?: string }} entry or a pledge
 * @returns {boolean}
 */
const canHandle = (event, userId, entry) =>
  can(event, userId, 'readAll') ||
  entry.recordedById === userId ||
  (can(event, userId, 'record') && entry.collectorId === userId);

module.exports = { PERMISSIONS, ROLES, can, canHandle, roleOf };

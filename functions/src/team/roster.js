// Writes an event's team. The owner is always an active organiser, so one organiser always remains.

const { LIMITS } = require('../../domain/limits');
const { ensure } = require('../../domain/refusal');
const { roleOf } = require('../../domain/roles');
const { cleanText } = require('../../domain/text');
const { countOf, eventsOf, membershipRef, read, ref } = require('../common/store');

/** Applies `{ [uid]: { name?, role?, status? } }` to the event's roster. */
function saveRoster(ctx, tx, event, changes, ownerId = event.ownerId) {
  const roster = { ...event.roster };
  for (const [id, change] of Object.entries(changes)) roster[id] = { ...roster[id], ...change };
  ensure(roleOf({ roster }, ownerId) === 'organiser', 'hand-over-first', { events: event.name });
  const memberIds = Object.keys(roster).filter((id) => roleOf({ roster }, id));
  tx.update(ref(ctx, 'events', event.id), { roster, memberIds, ownerId });
}

/** Applies `{ [uid]: { role?, status? } }` to the roster and to the memberships that rules read. */
function saveMembers(ctx, tx, event, changes, ownerId) {
  saveRoster(ctx, tx, event, changes, ownerId);
  for (const [id, change] of Object.entries(changes)) {
    tx.update(membershipRef(ctx, event.id, id), change);
  }
}

/** The roster entry for a user who is about to join one more event. */
async function newMember(ctx, tx, uid, role) {
  const user = await read(ref(ctx, 'users', uid), tx);
  ensure(user, 'signed-out');
  const name = cleanText(user.displayName);
  ensure(name, 'name-empty');
  const most = LIMITS.events;
  ensure((await countOf(eventsOf(ctx, uid))) < most, 'too-many-events', { most });
  return { phone: user.phone, member: { name, role, status: 'active' } };
}

module.exports = { newMember, saveMembers, saveRoster };

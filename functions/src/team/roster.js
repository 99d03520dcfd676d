// Writes an event's team. The owner is always an active organiser, so one organiser always remains.

const { LIMITS } = require('../../domain/limits');
const { ensure } = require('../../domain/refusal');
const { roleOf } = require('../../domain/roles');
const { cleanText } = require('../../domain/text');
const { countOf, eventsOf, membershipRef, read, ref } = require('../common/store');

/**
 * Refuses with `hand-over-first` if the owner would not be an active organiser.
 * @param {OpenBook} book
 * @param {Object<string, ?Partial<Member>>} changes by uid. Null takes a line out.
 * @param {?string} [ownerId] the present owner if left out; null for none
 */
function saveRoster(book, changes, ownerId = book.event.ownerId) {
  const roster = { ...book.event.roster, ...book.eventChanges()?.roster };
  for (const [id, change] of Object.entries(changes)) {
    // A line's place tells namesakes apart, so each new one comes after all the others.
    const place = 1 + Math.max(0, ...Object.values(roster).map((line) => line.place ?? 0));
    if (change) roster[id] = { ...(roster[id] ?? { place }), ...change };
    else delete roster[id];
  }
  const events = book.event.name;
  // An event has no owner only after its last member's account is deleted.
  ensure(!ownerId || roleOf({ roster }, ownerId) === 'organiser', 'hand-over-first', { events });
  const memberIds = Object.keys(roster).filter((id) => roleOf({ roster }, id));
  book.changeEvent({ roster, memberIds, ownerId });
}

/**
 * `saveRoster`, with the same change to the memberships that rules read.
 * @param {Context} ctx
 * @param {OpenBook} book
 * @param {Object<string, Partial<Member>>} changes by uid
 * @param {?string} [ownerId]
 */
function saveMembers(ctx, book, changes, ownerId) {
  saveRoster(book, changes, ownerId);
  for (const [id, { leftAt, ...change }] of Object.entries(changes)) {
    book.update(membershipRef(ctx, book.event.id, id), change);
  }
}

/**
 * The change that takes someone off a team.
 * @param {Context} ctx
 * @returns {{ status: 'removed', leftAt: number }}
 */
const removal = (ctx) => ({ status: 'removed', leftAt: ctx.now() });

/**
 * The phone and the roster's line for a user who is about to join an event. It refuses one who has
 * no account, no name or too many events.
 * @param {Context} ctx
 * @param {Transaction} tx
 * @param {string} uid
 * @param {string} role
 * @returns {Promise<{ phone: string, member: { name: string, role: string, status: 'active',
 *   leftAt: null, stopped: false } }>}
 */
async function newMember(ctx, tx, uid, role) {
  const user = await read(ref(ctx, 'users', uid), tx);
  ensure(user, 'signed-out');
  const name = cleanText(user.displayName);
  ensure(name, 'name-empty');
  const most = LIMITS.events;
  ensure((await countOf(eventsOf(ctx, uid))) < most, 'too-many-events', { most });
  return {
    phone: user.phone,
    member: { name, role, status: 'active', leftAt: null, stopped: false },
  };
}

module.exports = { newMember, removal, saveMembers, saveRoster };

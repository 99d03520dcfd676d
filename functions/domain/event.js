// An event's kinds and its people.

const { searchKey } = require('./names');

/**
 * docs/data.md says what each field means. `type` is one of EVENT_TYPES.
 * @typedef {{ id: string, format: number, name: string, type: string, honoree: ?string,
 *   date: string, venue: ?string, status: 'active' | 'closed', closedAt: ?number, ownerId: ?string,
 *   smsSenderName: ?string, autoSms: boolean, receiptPrefix: string, createdAt: number,
 *   recipients: string[], recipientsEver: string[], groupId: ?string, memberIds: string[],
 *   roster: Object<string, Omit<Member, 'id'>>, revision: number }} Event
 */

/**
 * Someone who is or was on the team. `id` is their user id, or one that stands in for it once their
 * account is `deleted`. `place` orders namesakes.
 * @typedef {{ id: string, name: string, role: Role, status: 'active' | 'removed' | 'deleted',
 *   place?: number, leftAt: ?number, stopped?: boolean }} Member
 */

const EVENT_TYPES = ['one_week', 'funeral', 'forty_days', 'memorial', 'thanksgiving'];

const FORMER_MEMBER = 'Former member';

const namesByRoster = new WeakMap();

/** Each member's name by id. Namesakes are numbered, in the order in which they joined. */
function namesOf(roster) {
  if (!namesByRoster.has(roster)) {
    const lines = Object.entries(roster)
      .map(([id, { name, place = 0 }]) => ({ id, place, name: name || FORMER_MEMBER }))
      .sort((a, b) => a.place - b.place || a.id.localeCompare(b.id));
    const namesakes = new Map();
    for (const line of lines) {
      const key = searchKey(line.name);
      namesakes.set(key, [...(namesakes.get(key) ?? []), line]);
    }
    const named = [...namesakes.values()].flatMap((same) =>
      same.map(({ id, name }, at) => [id, same.length > 1 ? `${name} (${at + 1})` : name]),
    );
    namesByRoster.set(roster, new Map(named));
  }
  return namesByRoster.get(roster);
}

/**
 * A name that tells this member apart from all others in the event.
 * @param {Pick<Event, 'roster'>} event
 * @param {?string} userId
 * @returns {string} FORMER_MEMBER for anyone who is not on the roster
 */
const memberName = (event, userId) => namesOf(event.roster).get(userId) ?? FORMER_MEMBER;

/**
 * Everyone who is or was on the team, in the order of their `memberName`s.
 * @param {Pick<Event, 'roster'>} event
 * @returns {Member[]}
 */
const membersOf = (event) =>
  Object.entries(event.roster)
    .map(([id, member]) => ({ id, ...member, name: memberName(event, id) }))
    .sort((a, b) => a.name.localeCompare(b.name));

/** @param {Pick<Event, 'roster'>} event @returns {Member[]} */
const activeMembersOf = (event) => membersOf(event).filter(({ status }) => status === 'active');

/**
 * The member whom a typed name stands for: whoever typed it, if it is their own name, or else the
 * only member who has it.
 * @param {Pick<Event, 'roster'>} event
 * @param {?string} typed
 * @param {string} [writerId] who typed it
 * @returns {?string} a user id
 */
function memberNamed(event, typed, writerId) {
  const key = searchKey(typed);
  const bears = (id) =>
    [event.roster[id].name, memberName(event, id)].some((name) => searchKey(name) === key);
  const bearers = Object.keys(event.roster).filter(bears);
  if (bearers.includes(writerId)) return writerId;
  return bearers.length === 1 ? bearers[0] : null;
}

module.exports = {
  EVENT_TYPES,
  FORMER_MEMBER,
  activeMembersOf,
  memberName,
  memberNamed,
  membersOf,
};

// An event's kinds and its people.

const { searchKey } = require('./names');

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

/** A name that tells this member apart from all others in the event. */
const memberName = (event, userId) => namesOf(event.roster).get(userId) ?? FORMER_MEMBER;

/** Everyone who is or was on the team, by name, as `{ id, name, role, status, leftAt }`. */
const membersOf = (event) =>
  Object.entries(event.roster)
    .map(([id, member]) => ({ id, ...member, name: memberName(event, id) }))
    .sort((a, b) => a.name.localeCompare(b.name));

const activeMembersOf = (event) => membersOf(event).filter(({ status }) => status === 'active');

/** The member whom a typed name stands for: its writer if it is theirs, or else its only bearer. */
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

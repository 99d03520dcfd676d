// An event's kinds and its people.

const EVENT_TYPES = ['one_week', 'funeral', 'forty_days', 'memorial', 'thanksgiving'];

const FORMER_MEMBER = 'Former member';

/** Everyone who is or was on the team, by name, as `{ id, name, role, status }`. */
const membersOf = (event) =>
  Object.entries(event.roster)
    .map(([id, member]) => ({ id, ...member }))
    .sort((a, b) => a.name.localeCompare(b.name));

const activeMembersOf = (event) => membersOf(event).filter(({ status }) => status === 'active');

const memberName = (event, userId) => event.roster[userId]?.name || FORMER_MEMBER;

/** What deleting an account means for each event that the user is a member of. */
function deletionPlan(events, userId) {
  const shared = events.filter((event) => event.memberIds.some((id) => id !== userId));
  return {
    toHandOver: shared.filter((event) => event.ownerId === userId),
    toLeave: shared.filter((event) => event.ownerId !== userId),
    toDelete: events.filter((event) => !shared.includes(event)),
  };
}

module.exports = {
  EVENT_TYPES,
  FORMER_MEMBER,
  activeMembersOf,
  deletionPlan,
  memberName,
  membersOf,
};

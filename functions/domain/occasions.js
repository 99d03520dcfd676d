// One bereavement has several occasions, each an event with its own books. They share a `groupId`.

const { can } = require('./roles');

const inOrder = (a, b) => a.date.localeCompare(b.date) || a.createdAt - b.createdAt;

/**
 * An event and, if the user organises it, the other occasions that they organise, earliest first.
 * @param {Event} event
 * @param {Event[]} events those to choose from
 * @param {string} uid
 * @returns {Event[]}
 */
function occasionsOf(event, events, uid) {
  const organises = (each) => can(each, uid, 'keepAccounts');
  if (!event.groupId || !organises(event)) return [event];
  const others = events.filter(({ id, groupId }) => groupId === event.groupId && id !== event.id);
  return [event, ...others.filter(organises)].sort(inOrder);
}

/** What a group of occasions is called. @param {Event[]} events at least one @returns {string} */
const groupName = (events) => events.find(({ honoree }) => honoree)?.honoree ?? events.at(-1).name;

/**
 * Stands for several occasions where one event is expected: it has a name and all their people.
 * @param {Event[]} events at least one
 * @returns {Event | Pick<Event, 'name' | 'roster'>} the event itself if there is only one
 */
function combinedEvent(events) {
  if (events.length === 1) return events[0];
  return {
    name: `${groupName(events)}: all occasions`,
    roster: Object.assign({}, ...events.map(({ roster }) => roster)),
  };
}

/**
 * The records of one part of several occasions' books.
 * @param {Partial<Book>[]} books
 * @param {string} part such as `entries`
 * @returns {object[]}
 */
const allOf = (books, part) => [].concat(...books.map((book) => book[part] ?? []));

module.exports = { allOf, combinedEvent, groupName, occasionsOf };

// A book with changes laid over it. An action's effect is written once against a draft: the phone
// runs it to show what its queue will do, and the server runs it to do it.

const { keysHeldBy } = require('./sources');

/**
 * The records of an event that one user may read. Each list is a "part". docs/data.md says what the
 * records' fields mean. Times are milliseconds, and a field that may be null may also be absent.
 * @typedef {object} Book
 * @property {Event} event
 * @property {Entry[]} entries
 * @property {Announcement[]} announcements others' gifts and pledges, for an announcer
 * @property {Move[]} moves
 * @property {Expense[]} expenses
 * @property {Plan[]} plans one at most
 * @property {Pledge[]} pledges
 * @property {Message[]} messages
 */

/**
 * @typedef {object} Draft
 * @property {Event} event as it was before the changes
 * @property {Map<string, Change>} changes by `<part>/<id>`
 * @property {(part: string, key: ?string) => ?object} get
 * @property {(part: string, id: string, fields: object) => object} put
 * @property {(key: string) => Entry[]} withSource
 * @property {(part: string) => Change[]} changesTo
 * @property {(fields?: Partial<Event>) => void} changeEvent
 * @property {() => ?Partial<Event>} eventChanges
 */

/**
 * @typedef {{ part: string, before: ?object, after: object }} Change a new record has no `before`
 */

/** @typedef {{ uid: string, at: number }} Actor who asked for an action, and when */

/**
 * What an action does to a book. It throws any Refusal before it changes anything, and running it a
 * second time changes nothing more.
 * @template Input
 * @callback Effect
 * @param {Draft} book
 * @param {Input} input the action's clean values
 * @param {Actor} by
 * @returns {void}
 */

/**
 * @param {Event} event
 * @param {(part: string, key: string) => ?object} find a stored record, by its id or, for an entry,
 *   by its place in the run of receipts
 * @param {(key: string) => Entry[]} [findBySource] stored entries that hold a key of ./sources.js
 * @returns {Draft}
 */
function createDraft(event, find, findBySource = () => []) {
  const changes = new Map();
  const addedBySource = new Map();
  let eventChanges = null;

  /** A record as it stands after the changes so far, or null. */
  function get(part, key) {
    const stored = key ? find(part, key) : null;
    return changes.get(`${part}/${stored?.id ?? key}`)?.after ?? stored ?? null;
  }

  return {
    event,
    changes,

    /**
     * Changes the event's settings or team. With no fields it only tells phones to read them again.
     */
    changeEvent(fields = {}) {
      eventChanges = { ...eventChanges, ...fields };
    },

    /** The event's changed fields, or null if it has not changed. */
    eventChanges: () => eventChanges,

    get,

    /** The entries that hold a key of ./sources.js, as they now stand. */
    withSource: (key) =>
      [...findBySource(key), ...(addedBySource.get(key) ?? [])].map(({ id }) => get('entries', id)),

    /** Sets fields of a record, which may be a new one, and returns it. */
    put(part, id, fields) {
      const before = find(part, id) ?? null;
      const after = { ...(changes.get(`${part}/${id}`)?.after ?? before), ...fields, id };
      changes.set(`${part}/${id}`, { part, before, after });
      const isNewEntry = part === 'entries' && fields.recordedById;
      for (const key of isNewEntry ? keysHeldBy(after) : []) {
        addedBySource.set(key, [...(addedBySource.get(key) ?? []), after]);
      }
      return after;
    },

    /** The changes to one part of the book. */
    changesTo: (part) => [...changes.values()].filter((change) => change.part === part),
  };
}

module.exports = { createDraft };

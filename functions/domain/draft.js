// A book with changes laid over it. An action's effect is written once against a draft: the phone
// runs it to show what its queue will do, and the server runs it to do it.

const { keysHeldBy } = require('./sources');

/**
 * @param {object} event
 * @param {(part: string, key: string) => ?object} find a stored record, by its id or, for an entry,
 *   by its place in the run of receipts
 * @param {(key: string) => object[]} findBySource the stored entries that hold a key of ./sources.js
 * @returns a draft whose `changes` map holds `{ part, before, after }` for each record that changed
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

    /** Changes the event's settings or team. With no fields it only tells phones to read them again. */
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

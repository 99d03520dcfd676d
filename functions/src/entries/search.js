// Searches those of a user's events whose books are not on their phone.

const { FieldPath } = require('firebase-admin/firestore');
const { LIMITS } = require('../../domain/limits');
const { pack } = require('../../domain/packing');
const { ensure } = require('../../domain/refusal');
const { searchEntries } = require('../../domain/search');
const { scopesOf, viewOf } = require('../book/views');
const { eventsOf, matching, readAll } = require('../common/store');
const { isOutdated, migrateEvent } = require('../migrations');
const { termsToAsk } = require('./searchTerms');

async function candidatesIn(ctx, event, uid, terms) {
  if (isOutdated(event)) await migrateEvent(ctx, event.id);
  const entries = new Map();
  for (const scope of scopesOf(event, uid).entries) {
    const query = matching(ctx, 'contributions', { eventId: event.id, ...scope })
      .where('searchTerms', 'array-contains-any', terms)
      .select('phoneRow');
    const found = await readAll(query.limit(LIMITS.matches + 1));
    ensure(found.length <= LIMITS.matches, 'too-many-matches');
    for (const { phoneRow } of found) {
      const [part, entry] = viewOf(event, uid, 'entries', JSON.parse(phoneRow)) ?? [];
      if (part === 'entries') entries.set(entry.id, { ...entry, eventId: event.id });
    }
  }
  return [...entries.values()];
}

/**
 * Gives every match, or refuses: some of a person's gifts must not pass for all of them.
 * @type {Handler} resolves to `{ entries: any[][] }`, packed, each with its `eventId`
 */
async function searchEvents(ctx, { uid, data: { query, eventIds } }) {
  const terms = termsToAsk(query);
  ensure(terms.length, 'name-no-letters');
  const events = await readAll(eventsOf(ctx, uid).select('format', new FieldPath('roster', uid)));
  const wanted = events.filter(({ id }) => !eventIds || eventIds.includes(id));
  const found = await Promise.all(wanted.map((event) => candidatesIn(ctx, event, uid, terms)));
  const entries = searchEntries(found.flat(), query);
  ensure(entries.length <= LIMITS.matches, 'too-many-matches');
  return { entries: pack(entries) };
}

module.exports = { searchEvents };

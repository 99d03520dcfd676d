// Search across a user's events, by index rather than by reading the ledgers.

const { FieldPath } = require('firebase-admin/firestore');
const { provisionalNumber } = require('../../domain/entry');
const { searchKey } = require('../../domain/names');
const { toE164 } = require('../../domain/phone');
const { ensure } = require('../../domain/refusal');
const { can } = require('../../domain/roles');
const { forPhone } = require('../book/views');
const { isOutdated, migrateEvent } = require('../migrations');
const { eventsOf, matching, readAll } = require('../common/store');
const { readProvisionalNumber, readReceiptNumber } = require('../../domain/receiptNumbers');

const MOST = 50;
const PHONE_LIKE = /^[+(]*(\d[ ().-]*){7,}$/;

// A word is a field's name, which Firestore bounds, and one typed sign can unfold into many letters.
const LONGEST_WORD = 60;

const wordsOf = (text) =>
  searchKey(text)
    .split(' ')
    .filter(Boolean)
    .map((word) => [...word].slice(0, LONGEST_WORD).join(''));

/** A map rather than a list: Firestore can match several of a map's keys in one query. */
function searchTermsOf({ id, contributorName, contributorPhone, receiptNo }) {
  const terms = [...wordsOf(contributorName), contributorPhone, receiptNo, provisionalNumber(id)];
  return Object.fromEntries(terms.filter(Boolean).map((term) => [term, true]));
}

function termsOf(typed) {
  if (PHONE_LIKE.test(typed)) return [toE164(typed)];
  const number = readReceiptNumber(typed) ?? readProvisionalNumber(typed);
  const terms = number ? [number] : [...new Set(wordsOf(typed))];
  ensure(terms.length, 'name-no-letters');
  return terms;
}

async function searchEvents(ctx, { uid, data }) {
  const terms = termsOf(data.query);
  const events = await readAll(eventsOf(ctx, uid).select('format', new FieldPath('roster', uid)));
  const found = await Promise.all(
    events.map(async (event) => {
      if (isOutdated(event)) await migrateEvent(ctx, event.id);
      const scope = { eventId: event.id, ...(!can(event, uid, 'readAll') && { collectorId: uid }) };
      const query = terms.reduce(
        (narrowed, term) => narrowed.where(new FieldPath('searchTerms', term), '==', true),
        matching(ctx, 'contributions', scope),
      );
      return readAll(query.limit(MOST + 1));
    }),
  );
  const entries = found.flat().sort((a, b) => b.givenAt - a.givenAt);
  return {
    entries: entries
      .slice(0, MOST)
      .map((entry) => ({ ...forPhone(entry), eventId: entry.eventId })),
    more: entries.length > MOST,
  };
}

module.exports = { searchEvents, searchTermsOf };

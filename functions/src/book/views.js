// What each role may read of a book. Phones reach its records through nothing else.

const { announcementOf } = require('../../domain/entry');
const { pledgeAnnouncementOf } = require('../../domain/pledges');
const { can, canHandle } = require('../../domain/roles');

const EVERY_RECORD = [{}];

/**
 * For each part, the filters of the queries that together find a reader's records. A former member
 * keeps sight of what they recorded and of the moves that name them.
 * @param {Event} event
 * @param {string} uid
 * @returns {Object<string, Object<string, string>[]>} `[]` finds none of a part, and `[{}]` all
 */
function scopesOf(event, uid) {
  if (can(event, uid, 'readAll')) {
    const all = EVERY_RECORD;
    return { entries: all, moves: all, expenses: all, plans: all, pledges: all, messages: all };
  }
  const whileMember = can(event, uid, 'record') ? [{ collectorId: uid }] : [];
  return {
    entries: can(event, uid, 'announce') ? EVERY_RECORD : [{ recordedById: uid }, ...whileMember],
    moves: [{ 'from.memberId': uid }, { 'to.memberId': uid }],
    expenses: [],
    plans: [],
    pledges: can(event, uid, 'announce') ? EVERY_RECORD : [{ recordedById: uid }],
    messages: whileMember,
  };
}

const SERVER_ONLY = new Set(
  `eventId format deviceSeq sentAt receivedAt syncedAt updatedAt searchTerms smsIds providerId
   claimedAt giverId phoneRow`.split(/\s+/),
);

/**
 * A record without the fields that only the server uses.
 * @param {object} record
 * @returns {object}
 */
function forPhone(record) {
  const row = {};
  for (const field in record) if (!SERVER_ONLY.has(field)) row[field] = record[field];
  return row;
}

/**
 * `forPhone` as JSON, which each record stores as `phoneRow`. A page reads only that field, which
 * takes a quarter of the time of decoding them all.
 * @param {object} record
 * @returns {string}
 */
const phoneRowOf = (record) => JSON.stringify(forPhone(record));

/**
 * A record as a reader may have it.
 * @param {Event} event
 * @param {string} uid
 * @param {string} part
 * @param {object} record
 * @returns {?[part: string, row: object]} null if they may have none of it
 */
function viewOf(event, uid, part, record) {
  const valueAt = (path) => path.split('.').reduce((inner, field) => inner[field], record);
  const within = (scope) => Object.entries(scope).every(([path, value]) => valueAt(path) === value);
  const isTheirs =
    part === 'entries' || part === 'pledges'
      ? canHandle(event, uid, record)
      : scopesOf(event, uid)[part].some(within);
  // `owners` would show a non-organiser other people's foreign gifts.
  const hidden = record.owners && !can(event, uid, 'readAll') && { owners: null };
  if (isTheirs) return [part, Object.assign(forPhone(record), hidden)];
  if (!can(event, uid, 'announce') || record.skipAnnouncing) return null;
  if (part === 'pledges') {
    const { id, revision } = record;
    return ['announcements', { id, revision, ...pledgeAnnouncementOf(record) }];
  }
  if (part !== 'entries' || !record.receiptSeq) return null;
  // Not the entry's own id, which opens its Verify page. A row with nothing more withdraws the
  // gift.
  const row = { id: String(record.receiptSeq), revision: record.revision };
  return ['announcements', { ...row, ...announcementOf(record) }];
}

module.exports = { forPhone, phoneRowOf, scopesOf, viewOf };

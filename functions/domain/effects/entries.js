// What each action on an entry does to the book. ../draft.js says what an Effect is.

const { counts, hasOpenRequest, numberOf } = require('../entry');
const { unpack } = require('../packing');
const { Refusal, ensure } = require('../refusal');
const { canHandle } = require('../roles');
const corrections = require('./corrections');
const { addEntry } = require('./newEntry');

/**
 * An entry that the user may handle. Any other is refused.
 * @param {Draft} book
 * @param {string} id
 * @param {{ uid: string }} by
 * @returns {Entry}
 */
function openEntry(book, id, { uid }) {
  const entry = book.get('entries', id);
  ensure(entry, 'not-found');
  ensure(canHandle(book.event, uid, entry), 'not-allowed');
  return entry;
}

/** @type {Effect<NewEntry>} */
function recordContribution(book, entry, by) {
  if (!book.get('entries', entry.id)) addEntry(book, entry, by);
}

/**
 * `gifts` are packed. The server writes them as a phone would, and then settles them as any others.
 * @type {Effect<{ gifts: any[][] }>}
 */
function importGifts(book, { gifts }, by) {
  const stamp = { recordedById: by.uid, createdAt: by.at, givenAt: by.at };
  for (const gift of unpack(gifts)) recordContribution(book, Object.assign(gift, stamp), by);
}

/**
 * Voids many gifts, each in whichever version now stands.
 * @type {Effect<{ ids: string[], reason: string }>}
 */
function voidContributions(book, { ids, reason }, by) {
  for (const entry of ids.map((id) => book.get('entries', id)).filter(Boolean)) {
    const latest = corrections.latestVersion(book, book.get('entries', entry.id));
    if (latest.status !== 'void') corrections.voidEntry(book, latest, reason, by);
  }
}

/**
 * A void entry may have been corrected. Its gift then still counts, which the caller must be told.
 */
function ensureNotCorrected(book, entry) {
  const latest = corrections.latestVersion(book, entry);
  ensure(!entry.replacedById || !counts(latest), 'already-corrected', { number: numberOf(latest) });
}

/** @type {Effect<{ contributionId: string, reason: string }>} */
function voidContribution(book, { contributionId, reason }, by) {
  const entry = openEntry(book, contributionId, by);
  const isRepeat = entry.voidedBy === by.uid && entry.voidReason === reason;
  if (entry.status !== 'void') corrections.voidEntry(book, entry, reason, by);
  else if (!isRepeat) ensureNotCorrected(book, entry);
}

/** @type {Effect<{ contributionId: string, reason: string, requestId: string }>} */
function requestVoid(book, { contributionId, reason, requestId: id }, by) {
  const entry = openEntry(book, contributionId, by);
  if (entry.voidRequest?.id === id) return;
  ensure(!book.event.roster[by.uid].stopped, 'not-allowed');
  ensure(!corrections.hasHadAnswer(book.event, entry, by.uid), 'already-answered');
  if (entry.status !== 'void') corrections.openRequest(book, entry, { id, reason }, by);
  else ensureNotCorrected(book, entry);
}

/** @type {Effect<{ contributionId: string, grant: boolean, voidRequestId: ?string }>} */
function answerVoidRequest(book, { contributionId, grant, voidRequestId }, by) {
  const entry = openEntry(book, contributionId, by);
  const { id, status } = entry.voidRequest ?? {};
  // An answer given with no signal is for the request that was seen, never for a later one.
  ensure(!voidRequestId || voidRequestId === id, 'request-changed');
  if (!hasOpenRequest(entry))
    ensure(status === (grant ? 'granted' : 'declined'), 'already-answered');
  else if (grant) corrections.grantRequest(book, entry, by);
  else corrections.declineRequest(book, entry, by);
}

/**
 * `twinId` is the entry with the same source that the organiser has seen, and wants counted as
 * well.
 * @type {Effect<{ contributionId: string, twinId: ?string }>}
 */
function admitContribution(book, { contributionId, twinId }, by) {
  const entry = openEntry(book, contributionId, by);
  if (counts(entry)) return;
  ensure(entry.status !== 'proposed', 'void-requested');
  ensure(entry.status === 'conflict', 'already-void');
  ensure(entry.conflictReason !== 'malformed', 'malformed');
  ensure(book.event.status === 'active', 'reopen-first');
  const rival = corrections.rivalOf(book, entry);
  if (rival) throw new Refusal('replacement-stands', { number: numberOf(rival) });
  const twin = entry.conflictReason !== 'same-source' && corrections.twinOfConflict(book, entry);
  if (counts(twin) && twin.id !== twinId)
    throw new Refusal('twin-stands', { number: numberOf(twin) });
  corrections.admitEntry(book, entry, by);
}

/**
 * Says that an entry which re-entered another is a gift of its own, so that both rightly count.
 * @type {Effect<{ contributionId: string }>}
 */
function keepSeparate(book, { contributionId }, by) {
  const { id, replacesId } = openEntry(book, contributionId, by);
  if (book.get('entries', replacesId)?.replacedById === id) {
    book.put('entries', replacesId, { replacedById: null, replacedByNo: null });
  }
  if (replacesId) book.put('entries', id, { replacesId: null, replacesNo: null });
}

module.exports = {
  admitContribution,
  answerVoidRequest,
  importGifts,
  keepSeparate,
  openEntry,
  recordContribution,
  requestVoid,
  voidContribution,
  voidContributions,
};

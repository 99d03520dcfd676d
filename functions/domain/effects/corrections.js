// Voids, requests and corrections. All the entries that a gift has had are its "versions", and
// these steps keep at most one of them counting, in whatever order they come.

const { datedOn } = require('../clock');
const { ANNOUNCE_CHOICES, counts, hasOpenRequest, marksOf } = require('../entry');
const { roleOf } = require('../roles');
const { keysHeldBy, keysSoughtBy, slipKeyOf } = require('../sources');

/** The reason for a correction that gave none. */
const ENTERED_AGAIN = 'Entered again';

/** The ids of the versions that an entry names. @param {Entry} entry @returns {string[]} */
const linksOf = ({ replacesId, replacedById, voidRequest }) =>
  [replacesId, replacedById, voidRequest?.replacementId].filter(Boolean);

/**
 * Every version of an entry's gift that can be reached from it, itself included.
 * @param {Draft} book
 * @param {Entry} entry
 * @returns {Entry[]}
 */
function versionsOf(book, entry) {
  const versions = new Map([[entry.id, entry]]);
  for (const version of versions.values()) {
    for (const other of linksOf(version).map((id) => book.get('entries', id))) {
      if (other) versions.set(other.id, other);
    }
  }
  return [...versions.values()];
}

/**
 * The version that now stands for an entry's gift. It is void if the gift itself was voided.
 * @param {Draft} book
 * @param {Entry} entry
 * @returns {Entry}
 */
function latestVersion(book, entry) {
  const path = new Map([[entry.id, entry]]);
  for (const version of path.values()) {
    if (counts(version) || version.status === 'conflict') break;
    const earlier = book.get('entries', version.replacesId);
    const neverGranted = earlier && !version.receiptNo && earlier.replacedById !== version.id;
    const next = neverGranted ? earlier : book.get('entries', version.replacedById);
    if (next) path.set(next.id, next);
  }
  return [...path.values()].at(-1);
}

/**
 * The other version of an entry's gift that counts, if one does.
 * @param {Draft} book
 * @param {{ id: string }} entry must be in the book
 * @returns {Entry | undefined}
 */
const rivalOf = (book, { id }) =>
  versionsOf(book, book.get('entries', id)).find((each) => each.id !== id && counts(each));

/**
 * The keys that find an entry's twin, which may have been typed from any version's slip.
 * @param {Draft} book
 * @param {Gift & { id: string }} entry
 * @returns {string[]}
 */
const twinKeysOf = (book, entry) => [
  ...new Set([...keysSoughtBy(entry), ...versionsOf(book, entry).map(slipKeyOf)]),
];

/**
 * The entry that already records this one's gift, by its transaction id, leaf or slip, if any does.
 * @param {Draft} book
 * @param {Gift & { id: string }} entry need not be in the book yet
 * @param {?Entry} [old] the entry that it corrects. If that counts, its sources are not looked up.
 * @returns {Entry | undefined}
 */
function twinOf(book, entry, old) {
  const inherited = counts(old)
    ? [...twinKeysOf(book, old).filter((key) => key !== slipKeyOf(entry)), ...keysHeldBy(old)]
    : [];
  return twinKeysOf(book, entry)
    .filter((key) => !inherited.includes(key))
    .flatMap((key) =>
      // A slip's number leads to the gift's latest version. An id or a leaf may have been
      // corrected.
      book
        .withSource(key)
        .map((each) => (key === entry.paperNo ? latestVersion(book, each) : each)),
    )
    .filter(({ id }) => id !== entry.id && id !== old?.id)
    .find((other) => counts(other) || other.status === 'conflict');
}

/**
 * `twinOf` for an entry that is already kept as a conflict, whatever made it one.
 * @param {Draft} book
 * @param {Entry} entry
 * @returns {Entry | undefined}
 */
function twinOfConflict(book, entry) {
  const named = book.get('entries', entry.replacesId);
  return twinOf(book, entry, named && latestVersion(book, named));
}

/**
 * The times of a correction: those of the gift that it corrects, unless it gives another day.
 * @param {Entry} old
 * @param {{ givenOn: ?string }} correction
 * @returns {Pick<Entry, 'givenAt' | 'givenOn' | 'enteredAt' | 'timeSource'>}
 */
const timesAfter = (old, { givenOn }) => ({
  ...datedOn(givenOn, old.enteredAt ?? old.givenAt),
  timeSource: old.timeSource ?? null,
});

/**
 * Lets an entry count, or keeps it as a conflict. The server numbers what is left `pending_sync`.
 * @param {Draft} book
 * @param {{ id: string }} entry must be in the book
 * @param {?string | false} [objection] a key of CONFLICT_REASONS
 */
function enter(book, entry, objection) {
  const conflictReason = objection || (rivalOf(book, entry) && 'already-replaced');
  const verdict = conflictReason
    ? { status: 'conflict', conflictReason }
    : { status: 'pending_sync' };
  book.put('entries', entry.id, verdict);
}

/** Ends an entry's open request. Returns the proposed entry that waited on it, if one did. */
function closeRequest(book, entry, status) {
  if (!hasOpenRequest(entry)) return null;
  book.put('entries', entry.id, { voidRequest: { ...entry.voidRequest, status } });
  return book.get('entries', entry.voidRequest.replacementId);
}

/**
 * Voids an entry, which ends its request. Returns the proposed entry that waited on that, if any.
 */
function strike(book, entry, voidReason, { uid, at }) {
  const earlier = book.get('entries', entry.replacesId);
  if (earlier?.voidRequest?.replacementId === entry.id) closeRequest(book, earlier, 'declined');
  const proposal = closeRequest(book, entry, 'granted');
  book.put('entries', entry.id, { status: 'void', voidReason, voidedBy: uid, voidedAt: at });
  return proposal;
}

/**
 * Declines an entry's open request, if it has one, and voids the entry that it proposed.
 * @param {Draft} book
 * @param {Entry} entry
 * @param {Actor} by
 * @param {string} [reason] for that void
 */
function declineRequest(book, entry, by, reason = 'The correction was declined') {
  const proposal = closeRequest(book, entry, 'declined');
  if (proposal) strike(book, proposal, reason, by);
}

/**
 * Puts an entry in the place of a voided one. A gift that was read out is not read out again.
 * @param {Draft} book
 * @param {Entry} old
 * @param {Entry} fresh
 * @param {?string | false} [conflictReason] keeps `fresh` as a conflict
 */
function replace(book, old, fresh, conflictReason) {
  book.put('entries', old.id, { replacedById: fresh.id });
  book.put('entries', fresh.id, {
    replacesNo: old.receiptNo ?? null,
    announced: Boolean(old.announced),
    marks: marksOf(old),
    markedAt: old.markedAt ?? null,
    nextAt: old.nextAt ?? null,
    pledgeId: old.pledgeId ?? null,
  });
  enter(book, fresh, conflictReason || (twinOf(book, fresh, old) && 'same-source'));
}

/**
 * Makes an entry at least as private as another version of its gift.
 * @param {Draft} book
 * @param {Entry} entry
 * @param {Entry} other
 */
function keepAsPrivate(book, entry, other) {
  const wishes = [entry.announce, other.announce];
  book.put('entries', entry.id, {
    announce: ANNOUNCE_CHOICES.findLast((each) => wishes.includes(each)),
  });
}

/**
 * Someone who has left the team cannot ask again once a request about an entry has been declined.
 * @param {Event} event
 * @param {Entry} entry
 * @param {string} uid
 * @returns {boolean} whether that stops this user
 */
const hasHadAnswer = (event, entry, uid) =>
  !roleOf(event, uid) && entry.voidRequest?.status === 'declined';

/**
 * Asks the organisers to void an entry, with a `proposal` to take its place if it is a correction.
 * @param {Draft} book
 * @param {Entry} entry
 * @param {{ id: string, reason: string, proposal?: Entry }} request
 * @param {Actor} by
 */
function openRequest(book, entry, { id, reason, proposal }, by) {
  declineRequest(book, entry, by, 'A later request took its place');
  const replacementId = proposal?.id ?? null;
  const voidRequest = { id, by: by.uid, reason, status: 'open', replacementId };
  book.put('entries', entry.id, { voidRequest });
  if (!proposal) return;
  book.put('entries', proposal.id, { status: 'proposed' });
  // A giver's wish for privacy cannot wait for an organiser: the announcer is reading now.
  keepAsPrivate(book, entry, proposal);
}

/** @param {Draft} book @param {Entry} entry has an open request @param {Actor} by */
function grantRequest(book, entry, by) {
  const proposal = strike(book, entry, entry.voidRequest.reason, by);
  // A closed event takes no new gift, but one that already counts there can be put right.
  const mustWait = !counts(entry) && book.event.status !== 'active';
  if (proposal) replace(book, entry, proposal, mustWait && 'event-closed');
}

/** @param {Draft} book @param {Entry} entry @param {string} reason @param {Actor} by */
function voidEntry(book, entry, reason, by) {
  const proposal = strike(book, entry, reason, by);
  // Whoever voids an entry may not have seen its correction, whose money is real all the same.
  if (proposal) replace(book, entry, proposal, 'already-void');
}

/**
 * An organiser's correction: the old entry is voided and the new one counts, in one step.
 * @param {Draft} book
 * @param {Entry} entry the old one
 * @param {Entry} fresh
 * @param {string} reason
 * @param {Actor} by
 */
function correctEntry(book, entry, fresh, reason, by) {
  const proposal = strike(book, entry, reason, by);
  if (proposal) {
    strike(book, proposal, 'An organiser corrected it instead', by);
    keepAsPrivate(book, fresh, proposal);
  }
  replace(book, entry, fresh);
}

/**
 * Lets a conflict count. A correction that was set aside has yet to take its old entry's place.
 * @param {Draft} book
 * @param {Entry} entry
 * @param {Actor} by
 */
function admitEntry(book, entry, by) {
  const named = book.get('entries', entry.replacesId);
  if (!named || named.replacedById === entry.id) {
    enter(book, entry);
    return;
  }
  const old = latestVersion(book, named);
  const fresh = book.put('entries', entry.id, { replacesId: old.id, ...timesAfter(old, entry) });
  if (old.status === 'void') replace(book, old, fresh);
  else correctEntry(book, old, fresh, entry.correctionReason ?? ENTERED_AGAIN, by);
}

module.exports = {
  ENTERED_AGAIN,
  admitEntry,
  correctEntry,
  declineRequest,
  enter,
  grantRequest,
  hasHadAnswer,
  keepAsPrivate,
  latestVersion,
  linksOf,
  openRequest,
  replace,
  rivalOf,
  timesAfter,
  twinKeysOf,
  twinOf,
  twinOfConflict,
  versionsOf,
  voidEntry,
};

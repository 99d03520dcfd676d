// What a new entry does to the book: it counts, becomes a conflict, or corrects an earlier one.

const { datedOn } = require('../clock');
const { can, roleOf } = require('../roles');
const {
  ENTERED_AGAIN,
  correctEntry,
  enter,
  hasHadAnswer,
  keepAsPrivate,
  latestVersion,
  openRequest,
  replace,
  timesAfter,
  twinOf,
  voidEntry,
} = require('./corrections');

/** @typedef {Gift & { id: string, recordedById: string, givenAt: number }} NewEntry */

const mayName = (event, { recordedById, collectorId }) =>
  can(event, recordedById, 'recordForOthers') && roleOf(event, collectorId);

function objectionToRecorder(event, { recordedById }) {
  if (!can(event, recordedById, 'record')) return 'member-removed';
  return event.status === 'active' ? null : 'event-closed';
}

function addGift(book, entry) {
  const { event } = book;
  const { id, collectorId, recordedById } = entry;
  const named = collectorId === recordedById || mayName(event, entry);
  // Only an organiser can file cash under another's name, and only under one that the team knows.
  const known =
    can(event, recordedById, 'recordForOthers') && Object.hasOwn(event.roster, collectorId);
  const objection = twinOf(book, entry) ? 'same-source' : objectionToRecorder(event, entry);
  book.put('entries', id, {
    ...entry,
    ...datedOn(entry.givenOn, entry.givenAt),
    collectorId: known ? collectorId : recordedById,
    pledgeId: (can(event, recordedById, 'keepAccounts') && entry.pledgeId) || null,
  });
  enter(book, entry, objection ?? (!named && 'collector-not-allowed'));
}

function addCorrection(book, entry, named, by) {
  const { event } = book;
  const old = latestVersion(book, named);
  // A void gift is in nobody's hands, and a former member cannot put it back in another's.
  const holderId = old.status === 'void' && !roleOf(event, by.uid) ? by.uid : old.collectorId;
  const fresh = book.put('entries', entry.id, {
    ...entry,
    replacesId: old.id,
    replacesNo: old.receiptNo ?? null,
    // It is the same gift, given at the same time, and its cash is still in the same hands.
    collectorId: mayName(event, entry) ? entry.collectorId : holderId,
    ...timesAfter(old, entry),
    pledgeId: old.pledgeId ?? null,
  });
  const objection = objectionToRecorder(event, entry);
  if (old.status === 'void') {
    // With a `correctionReason`, its recorder did not know of the void, so it is a conflict.
    replace(book, old, fresh, entry.correctionReason ? 'already-void' : objection);
    return;
  }
  const reason = entry.correctionReason ?? old.voidRequest?.reason ?? ENTERED_AGAIN;
  if (hasHadAnswer(event, old, by.uid)) {
    voidEntry(book, fresh, 'A request about this contribution had already been declined', by);
    return;
  }
  // Two people can each correct a gift before either hears of the other. The second has to ask.
  const sawIt = old.id === named.id;
  if (sawIt && !objection && can(event, by.uid, 'void')) correctEntry(book, old, fresh, reason, by);
  else openRequest(book, old, { id: fresh.id, reason, proposal: fresh }, by);
  // The first correction may have made the gift private, which the second must not undo.
  if (!sawIt) keepAsPrivate(book, fresh, old);
}

/** @param {Draft} book @param {NewEntry} entry @param {Actor} by who recorded it, and when */
function addEntry(book, entry, by) {
  const named = book.get('entries', entry.replacesId);
  if (named) addCorrection(book, entry, named, by);
  // A phone may lack the old entry. Until it hears otherwise, that one is taken to count.
  else if (entry.replacesId) book.put('entries', entry.id, { ...entry, status: 'proposed' });
  else addGift(book, entry);
}

module.exports = { addEntry };

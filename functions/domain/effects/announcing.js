// What the announcer's actions do to the book.

const { marksOf } = require('../entry');
const { ensure } = require('../refusal');
const { can, canHandle } = require('../roles');
const { latestVersion } = require('./corrections');

/**
 * Names a gift or a pledge to announce, by one of these.
 * @typedef {{ contributionId?: ?string, receiptSeq?: ?number, pledgeId?: ?string }} GiftKey
 */

/** More announcers than this never mark one gift. */
const MOST_MARKS = 10;

/**
 * Sets the fields that `change(row)` gives. An announcer knows other people's gifts only by
 * `receiptSeq`; an unsynced one has only its id.
 */
function changeGift(book, { contributionId, receiptSeq, pledgeId }, { uid }, change) {
  const key = pledgeId ?? contributionId ?? String(receiptSeq);
  const ownPart = pledgeId ? 'pledges' : 'entries';
  const record = book.get(ownPart, key);
  const isOwn = record && canHandle(book.event, uid, record);
  ensure(isOwn || can(book.event, uid, 'announce'), 'not-allowed');
  const part = record ? ownPart : 'announcements';
  // The gift may have been corrected since it was read out.
  const row = part === 'entries' ? latestVersion(book, record) : book.get(part, key);
  const fields = row && change(row);
  if (fields) book.put(part, row.id, fields);
}

/**
 * Adds the `marks` named, or takes them off. An undo that names none takes off all.
 * @type {Effect<GiftKey & { announced: boolean, marks: ?string[] }>}
 */
function markAnnounced(book, input, by) {
  changeGift(book, input, by, (row) => {
    const before = marksOf(row);
    const named = input.marks ?? marksOf(input.announced ? input : row);
    const others = before.filter((mark) => !named.includes(mark));
    const marks = input.announced ? [...others, ...named].slice(-MOST_MARKS) : others;
    const announced = marks.length > 0;
    const isTurned = announced !== Boolean(row.announced);
    return (
      marks.length !== before.length && { marks, announced, ...(isTurned && { markedAt: by.at }) }
    );
  });
}

/** Puts a gift at the head of every announcer's list. @type {Effect<GiftKey>} */
const readNext = (book, input, by) => changeGift(book, input, by, () => ({ nextAt: by.at }));

module.exports = { MOST_MARKS, markAnnounced, readNext };

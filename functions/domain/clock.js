// When something really happened, given a phone whose clock may be years out.

const { DAY_MS, toDay } = require('./time');

/** Two clocks that agree this closely are both taken to be right. */
const TOLERANCE_MS = 10 * 60 * 1000;
const LONGEST_OFFLINE_MS = 365 * DAY_MS;

/** What a receipt adds to a time that did not come straight from the phone's clock. */
const TIME_NOTES = {
  corrected: "The phone's clock was wrong, so the time was corrected.",
  arrival: "The phone's clock was wrong. This is when it reached the books.",
  unknown: "The phone's clock is wrong. This is when it last had signal.",
};

const firstWithin = (times, earliest, latest) =>
  times.find(
    (time) =>
      Number.isFinite(time) && time >= earliest - TOLERANCE_MS && time <= latest + TOLERANCE_MS,
  ) ?? null;

/**
 * Whether two times are more than ten minutes apart.
 * @param {number} a
 * @param {number} b
 * @returns {boolean}
 */
const disagree = (a, b) => !(Math.abs(a - b) <= TOLERANCE_MS);

/**
 * A phone's best idea of the time.
 * @param {?{ offset: number, serverTime: number }} clock what it last learnt from the server
 * @param {number} now its own clock, which may have been reset or put right since then
 * @returns {?number} null if the clock is plainly wrong, and by an unknown amount
 */
function trueTime(clock, now) {
  if (!clock) return now;
  const { offset, serverTime } = clock;
  return firstWithin([now + offset, now], serverTime, serverTime + LONGEST_OFFLINE_MS);
}

/**
 * When a record was made: the phone's word if that is possible, or else its time of arrival.
 * @param {{ createdAt: number }} event nothing was recorded before it existed
 * @param {?number} claimed
 * @param {number} arrivedAt
 * @returns {number}
 */
const timeMade = (event, claimed, arrivedAt) =>
  firstWithin([claimed], event.createdAt, arrivedAt) ?? arrivedAt;

/**
 * The time of a gift, which receipts, Verify, filters and days use.
 * @param {{ createdAt: number }} event
 * @param {{ createdAt: number, receivedAt: number, givenAt?: number, sentAt?: number }} entry
 *   `createdAt` and `sentAt` are by the phone's clock, and `givenAt` is the phone's `trueTime`
 * @returns {{ givenAt: number, timeSource: null | 'corrected' | 'arrival' }}
 */
function giftTime(event, { createdAt, receivedAt, givenAt, sentAt }) {
  const byOffsetAtSending = createdAt + (receivedAt - sentAt);
  const time = firstWithin([givenAt, byOffsetAtSending, createdAt], event.createdAt, receivedAt);
  if (time === null) return { givenAt: receivedAt, timeSource: 'arrival' };
  return { givenAt: time, timeSource: disagree(time, createdAt) ? 'corrected' : null };
}

/**
 * An entry's times, given when it was entered and the day that its user gave, if any. Only an
 * earlier day counts, and the gift's time is then the start of it.
 * @param {?string} givenOn such as `2027-01-07`
 * @param {number} enteredAt
 * @returns {{ givenAt: number, givenOn: ?string, enteredAt: ?number }}
 */
const datedOn = (givenOn, enteredAt) =>
  givenOn && givenOn < toDay(enteredAt)
    ? { givenAt: Date.parse(givenOn), givenOn, enteredAt }
    : { givenAt: enteredAt, givenOn: null, enteredAt: null };

module.exports = { TIME_NOTES, datedOn, disagree, giftTime, timeMade, trueTime };

// The time of a gift, when the phone's clock cannot be trusted.

import { TIME_NOTES, giftTime, timeMade, trueTime } from '../../functions/domain/clock';
import { DAY_MS } from '../../functions/domain/time';
import { MORNING, aReceipt } from '../support/books';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const IN_2010 = Date.UTC(2010, 0, 1);
const IN_2040 = Date.UTC(2040, 0, 1);
const NOON = MORNING + 3 * HOUR;
const event = { createdAt: MORNING - DAY_MS };

describe('a gift made at nine that arrives at noon', () => {
  test.each([
    ['a right clock', { createdAt: MORNING, givenAt: MORNING, sentAt: NOON }, MORNING, null],
    ['a right clock, and no other times', { createdAt: MORNING }, MORNING, null],
    [
      'a clock two minutes slow',
      { createdAt: MORNING - 2 * MINUTE, givenAt: MORNING },
      MORNING,
      null,
    ],
    ['a clock reset after the gift', { createdAt: MORNING, sentAt: IN_2010 }, MORNING, null],
    [
      'a clock in 2010, by a known offset',
      { createdAt: IN_2010, givenAt: MORNING },
      MORNING,
      'corrected',
    ],
    [
      'a clock still in 2010 at sending',
      { createdAt: IN_2010, givenAt: IN_2010, sentAt: IN_2010 + 3 * HOUR },
      MORNING,
      'corrected',
    ],
    [
      'a clock still in 2040 at sending',
      { createdAt: IN_2040, givenAt: null, sentAt: IN_2040 + 3 * HOUR },
      MORNING,
      'corrected',
    ],
    [
      'a clock an hour slow',
      { createdAt: MORNING - HOUR, sentAt: NOON - HOUR },
      MORNING,
      'corrected',
    ],
    [
      'a clock in 2010 that was put right since',
      { createdAt: IN_2010, sentAt: NOON },
      NOON,
      'arrival',
    ],
    [
      'a clock in 2010, and no other times',
      { createdAt: IN_2010, givenAt: null, sentAt: null },
      NOON,
      'arrival',
    ],
    ['a clock in 2040, and no other times', { createdAt: IN_2040 }, NOON, 'arrival'],
  ])('from %s', (_, times, givenAt, timeSource) => {
    expect(giftTime(event, { ...times, receivedAt: NOON })).toEqual({ givenAt, timeSource });
  });
});

describe('at noon, a phone that last heard from the server at nine', () => {
  const right = { offset: 0, serverTime: MORNING };
  const behind = { offset: MORNING - IN_2010, serverTime: MORNING };

  test.each([
    ['trusts a right clock', right, NOON, NOON],
    ['corrects a clock that is still in 2010', behind, IN_2010 + 3 * HOUR, NOON],
    ['drops the offset of a clock that was put right', behind, NOON, NOON],
    ['does not know the time if its clock fell back to 2010', right, IN_2010, null],
    ['does not know the time if its clock leapt to 2040', right, IN_2040, null],
  ])('%s', (_, clock, now, time) => {
    expect(trueTime(clock, now)).toBe(time);
  });
});

test('a phone that has never heard from the server has only its own clock', () => {
  expect(trueTime(null, NOON)).toBe(NOON);
});

test('a record keeps the phone’s time only between the event’s making and its own arrival', () => {
  const claims = [MORNING, IN_2010, IN_2040, undefined, 'today'];
  expect(claims.map((claimed) => timeMade(event, claimed, NOON))).toEqual([
    MORNING,
    ...Array(4).fill(NOON),
  ]);
});

test.each([null, ...Object.keys(TIME_NOTES)])(
  'a receipt whose time is %s has the gift’s time and its note',
  (timeSource) => {
    const { lines } = aReceipt({ createdAt: IN_2010, timeSource });
    const valueOf = (wanted) => lines.find(({ label }) => label === wanted)?.value;
    expect([valueOf('Time'), valueOf('Clock')]).toEqual([
      '7 Jan 2027, 09:00',
      TIME_NOTES[timeSource],
    ]);
  },
);

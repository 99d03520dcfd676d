// Levies and pledges: what is expected, paid and owing. None of it counts until gifts are recorded.

const { announcementOf, asksPrivacy, counts } = require('./entry');
const { isSentOrGoing, isWaiting } = require('./messageState');
const { isGhanaMobile } = require('./phone');
const { DAY_MS } = require('./time');

const PLEDGE_KIND_NAMES = { levy: 'Levy', pledge: 'Pledge' };
const PLEDGE_KINDS = Object.keys(PLEDGE_KIND_NAMES);

const REMIND_AFTER_MS = 7 * DAY_MS;

/**
 * @param {{ pledges: object[], entries: object[] }} book
 * @returns {{ rows: object[], expected: number, paid: number, owing: number }} a row is a pledge that
 *   stands, with what is `paid` and `owing`, and whether it or a payment `isPrivate`. One person's extra
 *   never covers another's debt.
 */
function pledgeListOf({ pledges, entries }) {
  const paidBy = new Map();
  const paidPrivately = new Set();
  for (const entry of pledges.length ? entries : []) {
    const { pledgeId, amountPesewas } = entry;
    if (!pledgeId || !counts(entry)) continue;
    paidBy.set(pledgeId, (paidBy.get(pledgeId) ?? 0) + amountPesewas);
    if (asksPrivacy(entry)) paidPrivately.add(pledgeId);
  }
  const rows = pledges
    .filter(({ status }) => status !== 'void')
    .map((pledge) => {
      const paid = paidBy.get(pledge.id) ?? 0;
      const isPrivate = asksPrivacy(pledge) || paidPrivately.has(pledge.id);
      return { ...pledge, isPrivate, paid, owing: Math.max(0, pledge.amountPesewas - paid) };
    });
  const sumOf = (field) => rows.reduce((sum, row) => sum + row[field], 0);
  return { rows, expected: sumOf('amountPesewas'), paid: sumOf('paid'), owing: sumOf('owing') };
}

/**
 * One row for each Ghanaian mobile that still owes, and has had no reminder for a week.
 * @param {{ pledges: object[], entries: object[], messages: object[] }} book
 * @returns {{ to: string, tries: number }[]}
 */
function peopleToRemind(book, now) {
  const people = new Map();
  for (const { owing, contributorPhone: to } of pledgeListOf(book).rows) {
    if (owing && isGhanaMobile(to)) people.set(to, { to, tries: 0 });
  }
  for (const message of book.messages) {
    if (message.purpose !== 'reminder' || !people.has(message.to)) continue;
    people.get(message.to).tries += 1;
    const isRecent =
      isSentOrGoing(message) && now - (message.wentAt ?? message.at) < REMIND_AFTER_MS;
    if (isRecent || isWaiting(message)) people.delete(message.to);
  }
  return [...people.values()];
}

/** As `announcementOf`. It is read out just before the receipt that came after it. */
function pledgeAnnouncementOf(pledge) {
  const row = announcementOf({ ...pledge, kind: 'cedis' });
  return row && { ...row, pledgeId: pledge.id, beforeSeq: pledge.beforeSeq };
}

module.exports = {
  PLEDGE_KINDS,
  PLEDGE_KIND_NAMES,
  peopleToRemind,
  pledgeAnnouncementOf,
  pledgeListOf,
};

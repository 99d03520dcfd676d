// Levies and pledges: what is expected, paid and owing. None of it counts until gifts are recorded.

const { announcementOf, asksPrivacy, counts } = require('./entry');
const { isSentOrGoing, isWaiting } = require('./messageState');
const { isGhanaMobile } = require('./phone');
const { DAY_MS } = require('./time');

/**
 * A levy or a promise. docs/data.md says what each field means.
 * @typedef {PledgeValues & Stamps & { kind: 'levy' | 'pledge', status: 'recorded' | 'void',
 *   skipAnnouncing?: boolean, importId: ?string, beforeSeq?: number, announced?: boolean,
 *   marks?: string[], markedAt: ?number, nextAt: ?number }} Pledge
 */

/**
 * @typedef {{ id: string, contributorName: string, contributorPhone: ?string, from: ?string,
 *   amountPesewas: number, announce: 'full' | 'name_only' | 'none' }} PledgeValues
 */

const PLEDGE_KIND_NAMES = { levy: 'Levy', pledge: 'Pledge' };
const PLEDGE_KINDS = Object.keys(PLEDGE_KIND_NAMES);

const REMIND_AFTER_MS = 7 * DAY_MS;

/**
 * The pledges that are not void, with figures in pesewas. A row `isPrivate` if it or a payment is.
 * One person's extra never covers another's debt.
 * @param {Pick<Book, 'pledges' | 'entries'>} book
 * @returns {{ rows: (Pledge & { paid: number, owing: number, isPrivate: boolean })[],
 *   expected: number, paid: number, owing: number }}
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
 * @param {Pick<Book, 'pledges' | 'entries' | 'messages'>} book
 * @param {number} now
 * @returns {{ to: string, tries: number }[]} `tries` counts the earlier reminders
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

/**
 * As `announcementOf`. It is read out just before the receipt that came after it.
 * @param {Pledge} pledge
 * @returns {?Announcement}
 */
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

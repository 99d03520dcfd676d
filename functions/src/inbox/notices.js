// Inbox items, each as a kind, the name of its message and that message's values. One that names a
// user does so in `person`, and has their id, so that deleting their account can take the name out.

const { sentOf } = require('../../domain/accounts/moves');
const { giftOf, numberOf } = require('../../domain/entry');
const { smsFault } = require('../../domain/smsFaults');
const { toDay } = require('../../domain/time');

/**
 * An inbox item before it is posted to anyone.
 * @typedef {object} NewNotice
 * @property {string} kind
 * @property {string} message its name in domain/noticeText.js
 * @property {object} [values]
 * @property {string} [topic]
 * @property {string} [contributionId]
 * @property {string} [collectorId]
 * @property {?string} [personId]
 */

const aboutEntry = (kind, message, entry, values) => ({
  kind,
  message,
  topic: entry.id,
  contributionId: entry.id,
  values: { number: numberOf(entry), name: entry.contributorName, gift: giftOf(entry), ...values },
});

/** About the member at one `side` of a move. */
function aboutMove(message, move, side, reason = null) {
  const { pesewas, foreign } = sentOf(move);
  return {
    kind: 'handover',
    message,
    topic: move.id,
    collectorId: move[side].memberId,
    values: { pesewas, foreign, side, reason },
  };
}

const naming = ({ id, name } = {}, values) => ({
  personId: id,
  values: { ...values, person: name },
});

/** Each gives a NewNotice. In an inbox, it replaces an earlier one of the same kind and topic. */
const notices = {
  /** @param {string} role @param {{ id: ?string, name: ?string }} [sender] */
  invite: (role, sender) => ({ kind: 'invite', message: 'invite', ...naming(sender, { role }) }),
  /** @param {{ id: string, name: string }} guest */
  invitationDeclined: (guest) => ({
    kind: 'team',
    message: 'invitationDeclined',
    topic: guest.id,
    ...naming(guest),
  }),
  // These share a topic, so that only the latest stands.
  /** @param {string} role */
  addedToOccasion: (role) => ({ kind: 'team', message: 'addedToOccasion', values: { role } }),
  removed: () => ({ kind: 'team', message: 'removed' }),
  /** @param {string} role */
  roleChanged: (role) => ({ kind: 'team', message: 'roleChanged', values: { role } }),
  madeOwner: () => ({ kind: 'team', message: 'madeOwner' }),
  eventDeleted: () => ({ kind: 'team', message: 'eventDeleted' }),
  /** @param {string} collectorId @param {string} formerName @param {Sum} held */
  holderDeleted: (collectorId, formerName, { pesewas, foreign }) => ({
    kind: 'handover',
    message: 'holderDeleted',
    topic: collectorId,
    collectorId,
    values: { formerName, pesewas, foreign },
  }),
  /** @param {Entry} entry */
  admitted: (entry) => aboutEntry('conflict', 'admitted', entry),
  /** @param {string} topic the sign-in's id @param {?string} phoneName */
  newPhone: (topic, phoneName) => ({
    kind: 'account',
    message: 'newPhone',
    topic,
    values: { phoneName },
  }),
  newPassword: () => ({ kind: 'account', message: 'newPassword' }),
  closed: () => ({ kind: 'closed', message: 'closed' }),
  conflict: () => ({ kind: 'conflict', message: 'conflict' }),
  /** @param {Entry} entry */
  voided: (entry) => aboutEntry('void', 'voided', entry, { reason: entry.voidReason }),
  /** @param {string} reason */
  manyVoided: (reason) => ({
    kind: 'void',
    message: 'manyVoided',
    topic: reason,
    values: { reason },
  }),
  /** @param {Entry} entry @param {Entry} successor */
  corrected: (entry, { receiptNo }) =>
    aboutEntry('void', 'corrected', entry, { reason: entry.voidReason, replacedBy: receiptNo }),
  /**
   * @param {Entry} entry
   * @param {boolean} mayRead if false, as after a demotion, whoever asked gets only its number
   */
  voidDeclined: (entry, mayRead) =>
    aboutEntry('void_declined', 'voidDeclined', entry, !mayRead && { name: null, gift: null }),
  /**
   * Faults that stop every message alike get one item a day, not one a receipt.
   * @param {Entry} entry
   * @param {string} error
   * @param {number} now
   */
  smsFailed: (entry, error, now) =>
    smsFault(error).general
      ? {
          kind: 'sms_failed',
          message: 'smsFailing',
          values: { error },
          topic: `${error} ${toDay(now)}`,
        }
      : aboutEntry('sms_failed', 'smsFailed', entry),
  /** @param {string} name @param {string} fallback the sender name that was used instead */
  senderRefused: (name, fallback) => ({
    kind: 'sms_failed',
    message: 'senderRefused',
    topic: `sender ${name}`,
    values: { name, fallback },
  }),
  /** @param {Move} move @param {'from' | 'to'} side */
  handoverRecorded: (move, side) => aboutMove('handoverRecorded', move, side),
  /** @param {Move} move @param {'from' | 'to'} side */
  handoverDisputed: (move, side) => aboutMove('handoverDisputed', move, side, move.disputeReason),
  /** @param {Move} move @param {'from' | 'to'} side */
  handoverVoided: (move, side) => aboutMove('handoverVoided', move, side, move.voidReason),
};

module.exports = { notices };

// Inbox items, each as a kind, the name of its message and that message's values. One that names a
// user does so in `person`, and has their id, so that deleting their account can take the name out.

const { sentOf } = require('../../domain/accounts/moves');
const { giftOf, numberOf } = require('../../domain/entry');
const { smsFault } = require('../../domain/smsFaults');
const { toDay } = require('../../domain/time');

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

/** A later notice of one kind and topic replaces the earlier one in a user's inbox. */
const notices = {
  invite: (role, sender) => ({ kind: 'invite', message: 'invite', ...naming(sender, { role }) }),
  invitationDeclined: (guest) => ({
    kind: 'team',
    message: 'invitationDeclined',
    topic: guest.id,
    ...naming(guest),
  }),
  // These share a topic, so that only the latest stands.
  addedToOccasion: (role) => ({ kind: 'team', message: 'addedToOccasion', values: { role } }),
  removed: () => ({ kind: 'team', message: 'removed' }),
  roleChanged: (role) => ({ kind: 'team', message: 'roleChanged', values: { role } }),
  madeOwner: () => ({ kind: 'team', message: 'madeOwner' }),
  eventDeleted: () => ({ kind: 'team', message: 'eventDeleted' }),
  holderDeleted: (collectorId, formerName, { pesewas, foreign }) => ({
    kind: 'handover',
    message: 'holderDeleted',
    topic: collectorId,
    collectorId,
    values: { formerName, pesewas, foreign },
  }),
  admitted: (entry) => aboutEntry('conflict', 'admitted', entry),
  newPhone: (topic, phoneName) => ({
    kind: 'account',
    message: 'newPhone',
    topic,
    values: { phoneName },
  }),
  newPassword: () => ({ kind: 'account', message: 'newPassword' }),
  closed: () => ({ kind: 'closed', message: 'closed' }),
  conflict: () => ({ kind: 'conflict', message: 'conflict' }),
  voided: (entry) => aboutEntry('void', 'voided', entry, { reason: entry.voidReason }),
  manyVoided: (reason) => ({
    kind: 'void',
    message: 'manyVoided',
    topic: reason,
    values: { reason },
  }),
  corrected: (entry, { receiptNo }) =>
    aboutEntry('void', 'corrected', entry, { reason: entry.voidReason, replacedBy: receiptNo }),
  // Whoever asked may have no right to read the entry, as after a demotion. They get only its number.
  voidDeclined: (entry, mayRead) =>
    aboutEntry('void_declined', 'voidDeclined', entry, !mayRead && { name: null, gift: null }),
  // Faults that stop every message alike get one item a day, not one a receipt.
  smsFailed: (entry, error, now) =>
    smsFault(error).general
      ? {
          kind: 'sms_failed',
          message: 'smsFailing',
          values: { error },
          topic: `${error} ${toDay(now)}`,
        }
      : aboutEntry('sms_failed', 'smsFailed', entry),
  senderRefused: (name, fallback) => ({
    kind: 'sms_failed',
    message: 'senderRefused',
    topic: `sender ${name}`,
    values: { name, fallback },
  }),
  handoverRecorded: (move, side) => aboutMove('handoverRecorded', move, side),
  handoverDisputed: (move, side) => aboutMove('handoverDisputed', move, side, move.disputeReason),
  handoverVoided: (move, side) => aboutMove('handoverVoided', move, side, move.voidReason),
};

module.exports = { notices };

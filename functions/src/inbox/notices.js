// Inbox items and their wording. None names a member, so a deleted account leaves no name behind.

const { describeGift, numberOf } = require('../../domain/entry');
const { formatMoney } = require('../../domain/money');
const { toDay } = require('../../domain/time');

const aboutEntry = (kind, entry, text) => ({
  kind,
  topic: entry.id,
  contributionId: entry.id,
  text,
});

const aboutHandover = (handover, words) => ({
  kind: 'handover',
  topic: handover.id,
  collectorId: handover.collectorId,
  text: `A handover of ${formatMoney(handover.amountPesewas)} ${words}`,
});

const receipt = (entry) => `${numberOf(entry)} (${entry.contributorName}, ${describeGift(entry)})`;

// Faults that stop every message alike get one item a day, not one a receipt.
const GENERAL_SMS_FAULTS = {
  'no-funds': 'the SMS account has run out of credit',
  'daily-cap': "today's limit on messages was reached",
  'gateway-error': 'the SMS service has a fault',
  'sender-refused': 'the SMS service refused the sender name',
  unknown: 'the SMS service did not answer',
};

/** A later notice of one kind and topic replaces the earlier one in a user's inbox. */
const notices = {
  invite: (role) => ({ kind: 'invite', text: `You are invited to join as an ${role}.` }),
  closed: () => ({ kind: 'closed', text: 'The event was closed. It takes no new contributions.' }),
  conflict: () => ({
    kind: 'conflict',
    text: 'Some entries could not go into the books. They are kept for an organiser to admit or void.',
  }),
  voided: (entry) =>
    aboutEntry('void', entry, `Receipt ${receipt(entry)} was voided: ${entry.voidReason}`),
  voidRequest: (entry) =>
    aboutEntry(
      'void_request',
      entry,
      `Void ${receipt(entry)}? Reason: ${entry.voidRequest.reason}`,
    ),
  voidDeclined: (entry) =>
    aboutEntry('void_declined', entry, `Your request to void ${receipt(entry)} was declined.`),
  smsFailed(entry, error, now) {
    const cause = GENERAL_SMS_FAULTS[error];
    if (!cause) {
      const text = `The SMS about ${receipt(entry)} did not reach the giver.`;
      return aboutEntry('sms_failed', entry, text);
    }
    const text = `Text messages are failing because ${cause}. The latest was for ${numberOf(entry)}. The receipts are not affected.`;
    return { ...aboutEntry('sms_failed', entry, text), topic: `${error} ${toDay(now)}` };
  },
  senderRefused: (name, fallback) => ({
    kind: 'sms_failed',
    topic: `sender ${name}`,
    text: `The sender name ${name} was refused, so messages come from ${fallback}. Networks accept only names registered with them beforehand.`,
  }),
  handoverRecorded: (handover) =>
    aboutHandover(handover, 'from you was recorded. Confirm or dispute it.'),
  handoverDisputed: (handover, reason) => aboutHandover(handover, `is disputed: ${reason}`),
  handoverVoided: (handover, reason) => aboutHandover(handover, `from you was voided: ${reason}`),
};

module.exports = { notices };

// Why a text message can fail.

const OF_THE_SERVICE = { general: true, retried: true };

/**
 * By a message's `error`. A `general` fault stops every message alike. After one that is `retried`
 * the message surely did not go, so it is tried again.
 */
const SMS_FAULTS = {
  'no-funds': { text: 'The SMS account has no credit.', ...OF_THE_SERVICE },
  'daily-cap': { text: "The day's limit on messages was reached.", ...OF_THE_SERVICE },
  'gateway-error': { text: 'The SMS service had a fault.', ...OF_THE_SERVICE },
  'bad-key': { text: "Nkae's SMS service is not set up correctly.", ...OF_THE_SERVICE },
  'sender-refused': { text: 'The sender name was refused.', ...OF_THE_SERVICE },
  unknown: { text: 'The SMS service did not answer. It may have gone.', general: true },
  'bad-number': { text: 'The network does not know this number.' },
  rejected: { text: 'The network refused the message.' },
  undelivered: { text: 'It did not reach the phone.' },
  voided: { text: 'It was stopped because the receipt was voided or queried.' },
};

/**
 * @param {?string} error a code that is not listed is taken as `undelivered`
 * @returns {{ text: string, general?: boolean, retried?: boolean }}
 */
const smsFault = (error) => SMS_FAULTS[error] ?? SMS_FAULTS.undelivered;

module.exports = { SMS_FAULTS, smsFault };

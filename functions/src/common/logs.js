// Entries for the operator's log: fixed words and places in the code, and nothing of a user's.

/** @typedef {{ severity: 'WARNING' | 'ERROR', kind: string, message: string }} LogEntry */

// Cloud Error Reporting picks up an entry of this type, with or without a stack.
const REPORTED = {
  severity: 'ERROR',
  '@type': 'type.googleapis.com/google.devtools.clouderrorreporting.v1beta1.ReportedErrorEvent',
};

/** Causes that stop everyone's messages or codes until the operator acts, and what to do. */
const REMEDIES = {
  'bad-key': 'The gateway refuses SMS_ACCOUNT and SMS_KEY. Set them and deploy again.',
  'no-funds': 'The account at the gateway has no credit. Top it up.',
  'sender-refused': 'The gateway refuses SMS_DEFAULT_SENDER. Register the name.',
  smsOverall: 'All messages wait for tomorrow. See CAP_SMS_OVERALL.',
  smsAssured: 'Half of CAP_SMS_OVERALL is used, so owners past CAP_SMS_ASSURED wait for tomorrow.',
  codesOverall: 'Members wait for their codes. See CAP_CODES_OVERALL.',
  codesToNewNumbers: 'New users wait for their codes. See CAP_CODES_TO_NEW_NUMBERS.',
};

const ERROR_CLASS = /^[A-Za-z]*Error$/;
// Such as `14`, `auth/insufficient-permission` or `ECONNRESET`.
const ERROR_CODE = /^(\d{1,3}|[a-z]+([/-][a-z]+)+|E[A-Z_]+)$/;
const FRAME = /^ {4}at .*:\d+:\d+\)?$/;

function entryOf(kind, cause, more) {
  const remedy = REMEDIES[cause];
  const entry = { kind, cause, ...more, message: `${kind} ${cause}` };
  if (!remedy) return { ...entry, severity: 'WARNING' };
  const context = { reportLocation: { functionName: cause } };
  return { ...entry, ...REPORTED, context, message: `${entry.message}: ${remedy}` };
}

/**
 * @param {string} error the gateway's, such as `no-funds`
 * @param {string} purpose what the message was for, such as `receipt` or `signIn`
 * @returns {LogEntry}
 */
const smsFailed = (error, purpose) => entryOf('sms-failed', error, { purpose });

/** @param {string} cap its name in the settings, such as `smsPerOwner` @returns {LogEntry} */
const capFull = (cap) => entryOf('cap-full', cap);

/**
 * An unforeseen error. Its message may quote a name or a number, so its code stands in for it.
 * @param {unknown} error
 * @returns {LogEntry}
 */
function fault(error) {
  const { name, code, message, stack } = error ?? {};
  const title = `${ERROR_CLASS.test(name) ? name : 'Error'}: ${ERROR_CODE.test(code) ? code : 'message withheld'}`;
  const lines = String(stack).replace(message, '').split('\n');
  const frames = lines.filter((line) => FRAME.test(line));
  return { ...REPORTED, kind: 'fault', message: [title, ...frames].join('\n') };
}

module.exports = { capFull, fault, smsFailed };

// What the app and the deletion page both say when a code is refused or cannot be sent.

const { LIMITS } = require('./limits');

const ABOUT_THE_CODE = {
  'code-malformed': () => `Enter the ${LIMITS.codeDigits} digits from the SMS.`,
  'code-wrong': ({ count }) =>
    `That code is wrong. You have ${count} ${count === 1 ? 'try' : 'tries'} left.`,
  'code-attempts-used': () => 'That code was wrong three times. Ask for a new one.',
  'code-expired': () => 'That code has expired or was already used. Ask for a new one.',
  'code-resend-wait': ({ seconds }) => `Wait ${seconds} s before asking for a new code.`,
};

const NOT_SENT = {
  'codes-paused': ({ minutes }) =>
    `Too many codes are being asked for just now. Ask again in ${minutes} min.`,
  'code-hourly-cap': ({ minutes }) =>
    `Many codes have been sent to this number. Ask again in ${minutes} min.`,
  'code-gateway-down': () =>
    'The SMS service has a fault, so no code was sent. Try again in a few minutes.',
  'code-no-credit': () =>
    "Nkae's SMS account has no credit, so no code was sent. This has been reported. Try later.",
  'code-not-set-up': () =>
    "Nkae's SMS service is not set up correctly, so no code was sent. This has been reported. Try later.",
  'code-bad-number': () => 'The network does not know this number. Check it and try again.',
  'code-rejected': () =>
    'The network refused the message. Ask it whether this number blocks texts from businesses.',
};

const CODE_ERRORS = { ...ABOUT_THE_CODE, ...NOT_SENT };

/**
 * @param {{ code: string, params?: object }} refusal
 * @returns {string | undefined} its sentence, if it is about a code
 */
const codeErrorText = ({ code, params }) => CODE_ERRORS[code]?.(params);

/**
 * Whether a refusal means that no code is coming.
 * @param {{ code: string }} refusal
 * @returns {boolean}
 */
const meansNoCode = ({ code }) => code in NOT_SENT;

module.exports = { CODE_ERRORS, codeErrorText, meansNoCode };

// The operator's settings, read from the environment.

const { GATEWAY_NAMES } = require('./sms/gateways');

/**
 * @typedef {object} ServerSettings
 * @property {string} publicUrl with no slash at its end
 * @property {string} operatorContact
 * @property {string} defaultSender
 * @property {string} uidSecret
 * @property {string} codeSecret
 * @property {string} callbackSecret
 * @property {{ name: string, account: string, key: string }} gateway
 * @property {typeof DEFAULT_CAPS} caps
 * @property {number} proxyHops as `addressOf` takes it
 */

const PLAIN_SETTINGS = ['PUBLIC_URL', 'SMS_GATEWAY', 'SMS_DEFAULT_SENDER', 'OPERATOR_CONTACT'];
const SECRET_SETTINGS = [
  'UID_SECRET',
  'CODE_SECRET',
  'SMS_ACCOUNT',
  'SMS_KEY',
  'SMS_CALLBACK_SECRET',
];

/** Each can be set as `CAP_` and its name in capitals: `CAP_SMS_PER_RECEIPT`. */
const DEFAULT_CAPS = {
  smsPerReceipt: 3,
  smsPerOwner: 3000,
  smsAssured: 300,
  smsOverall: 20000,
  codesPerPhone: 10,
  codesPerAddress: 200,
  codesOverall: 5000,
  codesToNewNumbers: 2000,
  verifyFailures: 300,
};

const longSecret = [/^.{32,}$/, 'must have at least 32 characters'];
const SHAPES = {
  // The link must leave room for the names in two SMS segments.
  PUBLIC_URL: [/^https:\/\/[\w./-]{4,80}$/, 'must be an https address of at most 88 characters'],
  SMS_GATEWAY: [new RegExp(`^(${GATEWAY_NAMES.join('|')})$`), `must be one of ${GATEWAY_NAMES}`],
  UID_SECRET: longSecret,
  CODE_SECRET: longSecret,
  SMS_CALLBACK_SECRET: longSecret,
};

/**
 * Throws one error that names every setting that is missing or wrong.
 * @param {Object<string, string | undefined>} env
 * @returns {ServerSettings}
 */
function readSettings(env) {
  const faults = [];
  for (const name of [...PLAIN_SETTINGS, ...SECRET_SETTINGS]) {
    const [shape, demand] = SHAPES[name] ?? [];
    if (!env[name]) faults.push(`${name} is missing`);
    else if (shape && !shape.test(env[name].trim())) faults.push(`${name} ${demand}`);
  }
  function readNumber(name, usual) {
    if (/^\d+$/.test(env[name])) return Number(env[name]);
    if (env[name]) faults.push(`${name} must be a whole number`);
    return usual;
  }
  const caps = {};
  for (const [cap, usual] of Object.entries(DEFAULT_CAPS)) {
    caps[cap] = readNumber(`CAP_${cap.replace(/[A-Z]/g, '_$&').toUpperCase()}`, usual);
  }
  const proxyHops = readNumber('PROXY_HOPS', 0);
  if (faults.length) throw new Error(`Nkae's functions cannot start: ${faults.join('; ')}.`);
  const read = (name) => env[name].trim();
  return {
    publicUrl: read('PUBLIC_URL').replace(/\/+$/, ''),
    operatorContact: read('OPERATOR_CONTACT'),
    defaultSender: read('SMS_DEFAULT_SENDER'),
    uidSecret: read('UID_SECRET'),
    codeSecret: read('CODE_SECRET'),
    callbackSecret: read('SMS_CALLBACK_SECRET'),
    gateway: { name: read('SMS_GATEWAY'), account: read('SMS_ACCOUNT'), key: read('SMS_KEY') },
    caps,
    proxyHops,
  };
}

module.exports = { DEFAULT_CAPS, PLAIN_SETTINGS, SECRET_SETTINGS, readSettings };

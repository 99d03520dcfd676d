// The functions' settings on the emulators. The secret is made at random, once per checkout.

const { randomBytes } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { DEFAULT_CAPS } = require('../../functions/src/settings');
const { FUNCTIONS_URL } = require('../addresses');
const { localPath } = require('./local');

function devSettings() {
  const file = localPath('secret');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'));
  const secret = readFileSync(file, 'utf8');
  return {
    publicUrl: FUNCTIONS_URL,
    operatorContact: 'privacy@example.com',
    defaultSender: 'Nkae',
    uidSecret: `uid-${secret}`,
    codeSecret: `code-${secret}`,
    callbackSecret: `callback-${secret}`,
    caps: DEFAULT_CAPS,
  };
}

module.exports = { devSettings };

// Production entry: hands the configured SMS gateway to the factory.

const { defineSecret, defineString } = require('firebase-functions/params');
const { createFunctions } = require('./createFunctions');
const { PLAIN_SETTINGS, SECRET_SETTINGS, readSettings } = require('./settings');
const { createGateway } = require('./sms/gateways');

// Declared so that a deploy asks for any that is missing.
PLAIN_SETTINGS.forEach((name) => defineString(name));

module.exports = createFunctions({
  secrets: SECRET_SETTINGS.map((name) => defineSecret(name)),
  setUp() {
    const settings = readSettings(process.env);
    return { settings, gateway: createGateway(settings.gateway) };
  },
});

// Dev entry for the functions: the real ones, handed the stand-in gateway.

const { onRequest } = require('firebase-functions/https');
const { REGION } = require('../../functions/domain/region');
const { createFunctions } = require('../../functions/src/createFunctions');
const { APP_URL } = require('../addresses');
const { isDownFor, keepMessage, readMessages } = require('../backend/messages');
const { devSettings } = require('../backend/settings');
const { createFakeGateway } = require('../standIns/gateway');

module.exports = {
  ...createFunctions({
    setUp: () => ({
      settings: devSettings(),
      gateway: createFakeGateway(keepMessage, isDownFor),
      // No real person's data is here, so a fault is shown whole.
      reportError: console.error,
    }),
  }),
  fakeMessages: onRequest({ region: REGION, cors: APP_URL }, (request, response) => {
    response.json(readMessages().slice(0, 4));
  }),
};

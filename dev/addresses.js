// Where the emulators and the browser build listen.

const { emulators } = require('../firebase.dev.json');
const { REGION } = require('../functions/domain/region');

const PROJECT = 'demo-nkae';
// Each port has a build of its own, so that two runs of the browser tests can share the emulators.
const APP_PORT = Number(process.env.APP_PORT ?? 8081);

const hostOf = (name) => `${emulators[name].host}:${emulators[name].port}`;

module.exports = {
  APP_PORT,
  APP_URL: `http://localhost:${APP_PORT}`,
  FUNCTIONS_URL: `http://${hostOf('functions')}/${PROJECT}/${REGION}`,
  PROJECT,
  emulators,
  hostOf,
};

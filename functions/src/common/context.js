// What every handler is given: one instance's database, gateway, settings and clock.

const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const logger = require('firebase-functions/logger');
const { fault } = require('./logs');

/** No handler runs for longer. */
const TIMEOUT_SECONDS = 300;

/** `log(entry)` takes an entry from logs.js, and `reportError(error)` tells the operator of a fault. */
function createContext({
  app,
  gateway,
  settings,
  log = logger.write,
  reportError = (error) => log(fault(error)),
  now = Date.now,
}) {
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    gateway,
    settings,
    log,
    reportError,
    now,
    // Work under way on this instance, by event and by counter.
    drains: new Map(),
    turns: new Map(),
  };
}

module.exports = { TIMEOUT_SECONDS, createContext };

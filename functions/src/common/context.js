// What every handler is given: one instance's database, gateway, settings and clock.

const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');

/** No handler runs for longer. */
const TIMEOUT_SECONDS = 300;

/** `reportError(error)` tells the operator of a fault that did not stop the request. */
function createContext({ app, gateway, settings, reportError, now = Date.now }) {
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    gateway,
    settings,
    reportError,
    now,
    // Work under way on this instance, by event and by counter.
    drains: new Map(),
    turns: new Map(),
  };
}

module.exports = { TIMEOUT_SECONDS, createContext };

// What every handler is given: one instance's database, gateway, settings and clock.

const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const logger = require('firebase-functions/logger');
const { fault } = require('./logs');

/**
 * @typedef {object} Context
 * @property {import('firebase-admin/firestore').Firestore} db
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {Gateway} gateway
 * @property {ServerSettings} settings
 * @property {(entry: LogEntry) => void} log
 * @property {(error: unknown) => void} reportError tells the operator of a fault
 * @property {() => number} now in milliseconds
 * @property {Map<string, Promise<void>>} drains
 * @property {Map<string, { run: Function, waiting: number }>} turns
 */

/** No handler runs for longer. */
const TIMEOUT_SECONDS = 300;

/**
 * @param {{ app: import('firebase-admin/app').App, gateway: Gateway, settings: ServerSettings,
 *   log?: Context['log'], reportError?: Context['reportError'], now?: () => number }} parts
 * @returns {Context}
 */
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

// Puts the services together from the parts that an entry point hands in.

import { Refusal } from '../../functions/domain/refusal';
import { createAuthService } from './authService';
import { createCopyStorage } from './copyStorage';
import { createDatabaseService } from './databaseService';
import { migrateCopies } from './migrations/copies';
import { createPrinterService } from './printerService';
import { createQueueStorage } from './queueStorage';
import { createServerService } from './serverService';
import { createValueStorage } from './valueStorage';

/** @typedef {typeof import('@react-native-async-storage/async-storage').default} PhoneStorage */

/**
 * @typedef {object} FirebaseClients
 * @property {import('firebase/auth').Auth} auth
 * @property {import('firebase/firestore').Firestore} db for listening
 * @property {import('firebase/firestore/lite').Firestore} liteDb for writing
 */

/**
 * @param {object} parts
 * @param {() => FirebaseClients} parts.connect starts Firebase; called on first use, so that the
 *   first screen is drawn from the phone without waiting for it
 * @param {Function} parts.fetch
 * @param {string} parts.functionsUrl where the callables are
 * @param {PhoneStorage} parts.storage
 * @param {object} parts.device the adapters in ./device, or stand-ins for them
 * @param {(error: unknown) => void} parts.reportError
 * @returns {{ auth, server, database, copies, queue, values, printer, reportError }} with each of
 *   the device's adapters, and any part that is not named here as it was given
 */
export function createServices(parts) {
  const { connect, fetch, functionsUrl, storage, device, reportError, ...others } = parts;
  let connection;
  const firebase = () => (connection ??= connect());
  const copies = createCopyStorage(storage);
  const auth = createAuthService(firebase);
  const reported = new Set();
  return {
    ...others,
    ...device,
    /**
     * A Refusal is an answer, not a fault. One that a fault caused is reported once for each kind.
     * @param {unknown} error
     */
    reportError(error) {
      if (!(error instanceof Refusal)) reportError(error);
      else if (error.cause && !reported.has(error.cause.code)) {
        reported.add(error.cause.code);
        reportError(error.cause);
      }
    },
    auth,
    server: createServerService({ auth, fetch, functionsUrl }),
    database: createDatabaseService(firebase),
    copies: { ...copies, migrate: (uid) => migrateCopies(storage, copies, uid) },
    queue: createQueueStorage(storage, copies.makeRoom),
    values: createValueStorage(storage),
    printer: createPrinterService(device.bluetooth),
  };
}

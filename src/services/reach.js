// Every request to Firebase ends in time, and fails as a Refusal that the app can word.

import { Refusal } from '../../functions/domain/refusal';
import { withTimeout } from '../utils/withTimeout';

// A phone with no data bundle says that it is connected, and then never hears back.
const TIMEOUT_MS = 20_000;

const CAUSES = {
  'permission-denied': 'not-allowed',
  'auth/user-token-expired': 'signed-out',
  'auth/user-disabled': 'signed-out',
  'auth/invalid-refresh-token': 'signed-out',
  'invalid-argument': 'malformed',
};

// No bad link gives these. A function that threw says INTERNAL in capitals; a lost link does not.
const isServiceFault = ({ code, message }) =>
  /resource-exhausted|not-found|failed-precondition|unimplemented/.test(code) ||
  message.startsWith('INTERNAL');

/** A fault of the service stays an ordinary error, so that it is reported. */
export function toRefusal(error) {
  if (error.name !== 'FirebaseError') return error;
  if (error.details?.code) return new Refusal(error.details.code, error.details.params);
  return isServiceFault(error) ? error : new Refusal(CAUSES[error.code] ?? 'unreachable');
}

export const reach = (request, ms = TIMEOUT_MS) =>
  withTimeout(request, ms, () => new Refusal('unreachable')).catch((error) => {
    throw toRefusal(error);
  });

/** Whether the same request could go through later, with nothing changed. */
export const isPassing = (error) =>
  !(error instanceof Refusal) ||
  ['offline', 'unreachable', 'busy', 'signed-out'].includes(error.code);

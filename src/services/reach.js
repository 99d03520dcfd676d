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
  // A transaction met a document that changed under it.
  'failed-precondition': 'busy',
  'already-exists': 'busy',
  aborted: 'busy',
};

export function toRefusal(error) {
  if (error.name !== 'FirebaseError') return error;
  const { code = CAUSES[error.code] ?? 'unreachable', params } = error.details ?? {};
  return new Refusal(code, params);
}

export const reach = (request, ms = TIMEOUT_MS) =>
  withTimeout(request, ms, () => new Refusal('unreachable')).catch((error) => {
    throw toRefusal(error);
  });

/** Whether the same request could go through later, with nothing changed. */
export const isPassing = (error) =>
  !(error instanceof Refusal) ||
  ['offline', 'unreachable', 'busy', 'signed-out'].includes(error.code);

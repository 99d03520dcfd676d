// Every request to Firebase ends in time, and fails as a Refusal that the app can word.

import { Refusal } from '../../functions/domain/refusal';
import { withTimeout } from '../utils/withTimeout';

// A phone with no data bundle says that it is connected, and then never hears back.
export const TIMEOUT_MS = 20_000;

// Firestore's one-off requests and Auth's. A listener's connection is meant to stay open.
const ONE_OFF = /\/documents:|identitytoolkit\.|securetoken\./;

/**
 * Makes a `fetch` that aborts the Firebase SDK's requests when the app stops waiting for them. One
 * that is merely abandoned goes on using a slow link, and one of Android's five calls a host. The SDK
 * takes no signal, so an entry point puts this in place of the global `fetch`.
 */
export const abortingLateRequests = (fetch) => (url, options) =>
  fetch(url, ONE_OFF.test(url) ? { signal: AbortSignal.timeout(TIMEOUT_MS), ...options } : options);

const CAUSES = {
  'permission-denied': 'not-allowed',
  'auth/user-token-expired': 'signed-out',
  'auth/user-disabled': 'signed-out',
  'auth/invalid-refresh-token': 'signed-out',
  'invalid-argument': 'malformed',
};

// No bad link gives these.
const SERVICE_FAULT = /resource-exhausted|not-found|failed-precondition|unimplemented/;

/** A Refusal for an error of the SDK. A fault of the service stays an error, so that it is reported. */
export function toRefusal(error) {
  if (error.name !== 'FirebaseError' || SERVICE_FAULT.test(error.code)) return error;
  return new Refusal(CAUSES[error.code] ?? 'unreachable');
}

/** Waits for one of the SDK's requests, but not for ever. */
export const reach = (request) =>
  withTimeout(request, TIMEOUT_MS, () => new Refusal('unreachable')).catch((error) => {
    throw toRefusal(error);
  });

/** Whether a request failed on the way, so that the server may never have seen it. */
export const isLinkFailure = ({ code }) => code === 'offline' || code === 'unreachable';

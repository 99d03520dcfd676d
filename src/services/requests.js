// Every request to Firebase ends in time, and fails as a Refusal that the app can word.

import { Refusal } from '../../functions/domain/refusal';
import { withTimeout } from '../utils/withTimeout';

// A phone with no data bundle says that it is connected, and then never hears back.
export const TIMEOUT_MS = 20_000;

// Firestore's one-off requests and Auth's. A listener's connection is meant to stay open.
const ONE_OFF = /\/documents:|identitytoolkit\.|securetoken\./;

/**
 * Makes a `fetch` that aborts the Firebase SDK's requests when the app stops waiting for them. One
 * that is merely abandoned goes on using a slow link, and one of Android's five calls a host. The
 * SDK takes no signal, so an entry point puts this in place of the global `fetch`.
 * @param {typeof globalThis.fetch} fetch
 * @returns {typeof globalThis.fetch}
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

// What the SDK says when a request gets no answer, or a network's own page for one.
const LINK_FAILURES = [
  'unknown',
  'unavailable',
  'deadline-exceeded',
  'cancelled',
  'aborted',
  'unauthenticated',
  'auth/network-request-failed',
  'auth/timeout',
];

/**
 * The service failed or is wrongly set up, which is no fault of the user or their signal.
 * @param {Error} cause is reported to the operator
 * @returns {Refusal}
 */
export const serverFault = (cause) => Object.assign(new Refusal('server-fault'), { cause });

/** @param {Error} error @returns {string} a Refusal's code, or `server-fault` for any other */
export const codeOf = (error) => (error instanceof Refusal ? error.code : 'server-fault');

/**
 * A Refusal for an error of the SDK. Any other error is returned as it is.
 * @param {Error} error
 * @returns {Refusal | Error}
 */
export function toRefusal(error) {
  if (error.name !== 'FirebaseError') return error;
  const code = CAUSES[error.code] ?? (LINK_FAILURES.includes(error.code) && 'unreachable');
  return code ? new Refusal(code) : serverFault(error);
}

/**
 * Waits for one of the SDK's requests, and refuses with `unreachable` after TIMEOUT_MS.
 * @template T
 * @param {Promise<T>} request
 * @returns {Promise<T>}
 */
export const reach = (request) =>
  withTimeout(request, TIMEOUT_MS, () => new Refusal('unreachable')).catch((error) => {
    throw toRefusal(error);
  });

/**
 * Whether a request failed on the way, so that the server may never have seen it.
 * @param {{ code?: string }} error
 * @returns {boolean}
 */
export const isLinkFailure = ({ code }) => code === 'offline' || code === 'unreachable';

// A phone's HTTP requests, without a network: callables reach the real handlers by their wire
// protocol, and Firestore's requests pass through the test on their way to the emulator.

import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { toHttpsError } from '../../functions/src/createFunctions';
import { runCallable } from '../../functions/src/dispatch';

export const FUNCTIONS_URL = 'callable:/';

const realFetch = globalThis.fetch;
const links = new Map();

// Firestore's SDK takes no `fetch` of its own, so its requests are told apart by their token.
globalThis.fetch = (url, options) => {
  const [, claims = ''] = options?.headers?.Authorization?.split('.') ?? [];
  const { link } = JSON.parse(Buffer.from(claims, 'base64url').toString() || '{}');
  return (links.get(link) ?? realFetch)(url, options);
};

/** What stands for an ID token in a call. */
export const idTokenOf = ({ uid, claims }) => JSON.stringify({ uid, token: claims });

async function answerCall(world, name, { body, headers }) {
  const auth = headers.Authorization && JSON.parse(headers.Authorization.replace('Bearer ', ''));
  try {
    const request = { auth, data: JSON.parse(body).data, address: 'here' };
    const result = await runCallable(world.ctx, name, request).catch(toHttpsError);
    return Response.json({ result: result ?? null });
  } catch (thrown) {
    if (!(thrown instanceof HttpsError)) world.faults.push(thrown);
    return errorResponse(thrown instanceof HttpsError ? thrown : undefined);
  }
}

/** What Cloud Functions answers for an error. With none, it is that of a function that crashed. */
export const errorResponse = (error = new HttpsError('internal', 'INTERNAL')) =>
  Response.json({ error: error.toJSON() }, { status: error.httpErrorCode.status });

/**
 * @param {(send: () => Promise<Response>, request: { url, options }) => Promise<Response>} carry
 *   is handed every request, to send or to spoil. `send` may be given changes to its options.
 * @returns {{ fetch: Function, liteDbOf: (person: object) => object, calls: Promise[] }}
 */
export function createLink(world, carry) {
  const link = randomUUID();
  const calls = [];
  function call(...request) {
    calls.push(answerCall(world, ...request));
    return calls.at(-1);
  }
  const send = (url, { signal, ...options }) =>
    url.startsWith(FUNCTIONS_URL) ? call(url.split('/').pop(), options) : realFetch(url, options);
  const fetch = (url, options) =>
    carry((changes) => send(url, { ...options, ...changes }), { url, options });
  links.set(link, fetch);
  const clients = new Map();
  function liteDbOf(person) {
    if (!clients.has(person))
      clients.set(person, world.clientOf({ ...person, claims: { ...person?.claims, link } }));
    return clients.get(person);
  }
  return { fetch, liteDbOf, calls };
}

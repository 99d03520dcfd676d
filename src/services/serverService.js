// Calls Nkae's Cloud Functions by the callable protocol (firebase.google.com/docs/functions/
// callable-reference). The SDK's own client cannot abort a call, and gives a lost link and a fault
// of the server the same code.

import { OWN_CALLABLES } from '../../functions/domain/actions';
import { FORMATS } from '../../functions/domain/formats';
import { Refusal } from '../../functions/domain/refusal';
import { TIMEOUT_MS, serverFault } from './requests';

// These work through a whole book.
const LONG_WAITS = { deleteAccount: 300_000, sendThanks: 120_000 };

/**
 * The result of one action in a list, or its failure thrown as a Refusal.
 * @param {ActionOutcome} outcome
 * @returns {any}
 */
export function resultOf({ result, refusal }) {
  if (result !== undefined) return result;
  throw refusal ? new Refusal(refusal.code, refusal.params) : new Refusal('server-fault');
}

/**
 * @param {{ auth: object, fetch: Function, functionsUrl: string }} parts
 * @returns {{ call, callList }}
 */
export function createServerService({ auth, fetch, functionsUrl }) {
  async function post(name, data, token, timeoutMs) {
    const aborter = new AbortController();
    const timer = setTimeout(() => aborter.abort(), timeoutMs);
    try {
      const response = await fetch(`${functionsUrl}/${name}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ data }),
        signal: aborter.signal,
      });
      // A network that wants a top-up answers with its own page: not JSON, and no fault of ours.
      if (response.ok) return await response.json();
      const body = await response.json().catch(() => null);
      return { error: { ...body?.error, http: response.status } };
    } catch {
      throw new Refusal('unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function invoke(name, data, uid, timeoutMs = TIMEOUT_MS) {
    const send = async (options) =>
      post(name, data, uid && (await auth.tokenOf(uid, options)), timeoutMs);
    let { result, error } = await send();
    // After its clock is set back, a phone holds on to a token that has expired.
    if (uid && error?.status === 'UNAUTHENTICATED' && !error.details) {
      ({ result, error } = await send({ renew: true }));
    }
    // A crash, or Cloud Run's own answer for a function that is missing or was left private.
    if (error && !error.details) {
      throw serverFault(
        Object.assign(new Error('A call failed'), { code: `functions/http-${error.http}` }),
      );
    }
    return resultOf({ result, refusal: error?.details });
  }

  /**
   * @param {{ name: string, data: object, madeAt?: number }[]} actions
   * @param {?string} uid the user to call as, if one is signed in
   * @returns {Promise<{ now: number, outcomes: ActionOutcome[] }>} `now` is the server's time
   */
  function callList(actions, uid) {
    const timeoutMs = LONG_WAITS[actions[0].name];
    return invoke('act', { format: FORMATS.database, actions }, uid, timeoutMs);
  }

  /**
   * One action's result, or its failure thrown as a Refusal.
   * @param {string} name a key of ACTIONS
   * @param {object} [data]
   * @param {?string} [uid] the user to call as, if one is signed in
   * @returns {Promise<any>}
   */
  async function call(name, data, uid) {
    if (OWN_CALLABLES.includes(name)) return invoke(name, data);
    return resultOf((await callList([{ name, data }], uid)).outcomes[0]);
  }

  return { call, callList };
}

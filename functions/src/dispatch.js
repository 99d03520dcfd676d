// Runs actions by their rows in domain/actions.js: it checks who is asking and what they sent, and
// then calls the handler.

const { ACTIONS, ANYONE, OWN_CALLABLES, ensureAllowed, recordsOf } = require('../domain/actions');
const { timeMade } = require('../domain/clock');
const { parse, readId, readList } = require('../domain/fields');
const { OLDEST_APP_FORMAT } = require('../domain/formats');
const { LIMITS } = require('../domain/limits');
const { Refusal, ensure } = require('../domain/refusal');
const { identify } = require('./users/sessions');
const { applyEffect, wasDone } = require('./book/applyEffect');
const { readEvent } = require('./book/open');
const { HANDLERS } = require('./handlers');

/**
 * What a handler is told about one action.
 * @typedef {object} ActionRequest
 * @property {object} action its row of ACTIONS
 * @property {object} data its input, as that row's schema read it
 * @property {string} [uid] absent, like `sessionId`, for an action that anyone may ask for
 * @property {string} [sessionId]
 * @property {string} address the caller's, as `addressOf` gives it
 * @property {Event} [event] for an action in an event, as read before any transaction
 * @property {string} [requestId] makes an action with an effect count once
 * @property {() => Promise<{ uid: string, sessionId: string }>} identify refuses with `signed-out`
 * @property {(event: ?Event) => void} ensureAllowed refuses unless the caller may do this there
 * @property {(event: Event) => number} timeMade when the phone saved it if that is credible, or
 *   else now
 */

/**
 * What became of one action in a list.
 * @typedef {{ result: any } | { refusal: { code: string, params: object } } | { failed: true }
 *   | { skipped: true }} ActionOutcome
 */

// A phone gives up after 20 s. Queued actions not begun by this time are left for its next request.
const LIST_BUDGET_MS = 8000;

/** `caller` is `{ address, identify() }`. */
async function runAction(ctx, caller, { name, data, madeAt }) {
  ensure(Object.hasOwn(ACTIONS, name) && !ACTIONS[name].uploaded, 'unknown-action');
  const action = ACTIONS[name];
  const { uid, sessionId } = action.who === ANYONE ? {} : await caller.identify();
  const request = {
    action,
    uid,
    sessionId,
    address: caller.address,
    identify: caller.identify,
    requestId: action.effect && data?.requestId,
    ensureAllowed: (event) => ensureAllowed(event, uid, action.who),
    timeMade: (event) => timeMade(event, madeAt, ctx.now()),
  };
  if (action.inEvent) {
    request.event = await readEvent(ctx, readId(data?.eventId));
    try {
      request.ensureAllowed(request.event);
    } catch (refusal) {
      // An action that was done before its user lost the right must not seem refused when resent.
      if (await wasDone(ctx, data.eventId, request.requestId)) return null;
      throw refusal;
    }
  }
  request.data = parse(action.input, data);
  return (HANDLERS[name] ?? applyEffect)(ctx, request);
}

/**
 * Runs a list of actions in order. Each has its own outcome, so one that fails stops only those
 * behind it on the same record.
 * @returns {Promise<{ now: number, outcomes: ActionOutcome[] }>}
 */
async function runList(ctx, caller, { format, actions }) {
  ensure(format >= OLDEST_APP_FORMAT, 'update-app');
  const deadline = Date.now() + LIST_BUDGET_MS;
  const stopped = new Set();

  async function outcomeOf(call) {
    const records = recordsOf(call.name, call.data ?? {});
    const stop = (outcome) => {
      records.forEach((record) => stopped.add(record));
      return outcome;
    };
    const isLate = Date.now() > deadline;
    if (records.some((record) => isLate || stopped.has(record))) return stop({ skipped: true });
    try {
      return { result: (await runAction(ctx, caller, call)) ?? null };
    } catch (error) {
      if (error.code === 'signed-out') throw error;
      if (error instanceof Refusal) return { refusal: { code: error.code, params: error.params } };
      ctx.reportError(error);
      return stop({ failed: true });
    }
  }

  const outcomes = [];
  const calls = readList((call) => call ?? {}, LIMITS.actionsAtOnce)(actions);
  for (const call of calls) outcomes.push(await outcomeOf(call));
  return { now: ctx.now(), outcomes };
}

const CALLABLE_NAMES = [...OWN_CALLABLES, 'act'];

/**
 * Runs a callable for whoever holds `auth`, the verified token as Firebase gives it.
 * @param {Context} ctx
 * @param {string} name one of CALLABLE_NAMES
 * @param {{ auth?: { uid: string, token: object }, data: any, address: string }} call
 * @returns {Promise<any>} the action's result, or for `act` what `runList` gives
 */
function runCallable(ctx, name, { auth, data, address }) {
  let identified;
  const caller = { address, identify: () => (identified ??= identify(ctx, auth)) };
  return name === 'act' ? runList(ctx, caller, data ?? {}) : runAction(ctx, caller, { name, data });
}

module.exports = { CALLABLE_NAMES, runCallable };

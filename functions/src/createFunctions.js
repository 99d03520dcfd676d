// Wraps the handlers as Cloud Functions.

const compression = require('compression');
const { initializeApp } = require('firebase-admin/app');
const { onDocumentCreated } = require('firebase-functions/firestore');
const { HttpsError, onCall, onRequest } = require('firebase-functions/https');
const { onSchedule } = require('firebase-functions/scheduler');
const { Refusal } = require('../domain/refusal');
const { REGION } = require('../domain/region');
const { addressOf } = require('./common/address');
const { TIMEOUT_SECONDS, createContext } = require('./common/context');
const { CALLABLE_NAMES, runCallable } = require('./dispatch');
const { PAGES, TRIGGERS } = require('./handlers');
const { PAGE_HEADERS } = require('./pages/layout');
const { SCHEDULES } = require('./schedules');

const STATUSES = {
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
  'event-gone': 'permission-denied',
};

// Cloud Run compresses nothing by itself, and a book shrinks to a fifth.
const compressAnswer = compression();

const callerOf = (ctx, request) =>
  addressOf(request.get('x-forwarded-for'), ctx.settings.proxyHops);

/**
 * Throws a Refusal as an HttpsError, and any other error as it is.
 * @param {unknown} error
 * @returns {never}
 */
function toHttpsError(error) {
  if (!(error instanceof Refusal)) throw error;
  const { code, params } = error;
  throw new HttpsError(STATUSES[code] ?? 'failed-precondition', code, { code, params });
}

/**
 * @param {object} parts
 * @param {() => { settings: ServerSettings, gateway: Gateway }} parts.setUp runs at an instance's
 *   first request, since secrets are absent while deploying
 * @param {object[]} [parts.secrets] from `defineSecret`
 * @returns {Object<string, Function>} the Cloud Functions, by name
 */
function createFunctions({ setUp, secrets = [] }) {
  const app = initializeApp();
  let made;
  // Cloud Functions logs a thrown error whole, so a fault is reported here and a bare one thrown.
  const handler =
    (work) =>
    async (...given) => {
      const ctx = (made ??= createContext({ app, ...setUp() }));
      try {
        return await work(ctx, ...given);
      } catch (error) {
        if (error instanceof HttpsError) throw error;
        ctx.reportError(error);
        throw new HttpsError('internal', 'INTERNAL');
      }
    };
  // Few instances keep drains of one event from fighting over its document.
  const options = {
    region: REGION,
    secrets,
    memory: '512MiB',
    maxInstances: 3,
    timeoutSeconds: TIMEOUT_SECONDS,
  };
  const functions = {};

  for (const name of CALLABLE_NAMES) {
    functions[name] = onCall(
      options,
      handler((ctx, { auth, data, rawRequest }) => {
        compressAnswer(rawRequest, rawRequest.res, () => {});
        const address = callerOf(ctx, rawRequest);
        return runCallable(ctx, name, { auth, data, address }).catch(toHttpsError);
      }),
    );
  }
  for (const [name, { collection, run }] of Object.entries(TRIGGERS)) {
    const trigger = { ...options, document: `${collection}/{id}`, retry: true };
    functions[name] = onDocumentCreated(
      trigger,
      handler((ctx, { params }) => run(ctx, params.id)),
    );
  }
  for (const [name, { minutes, run }] of Object.entries(SCHEDULES)) {
    functions[name] = onSchedule({ ...options, schedule: `*/${minutes} * * * *` }, handler(run));
  }
  for (const [name, page] of Object.entries(PAGES)) {
    functions[name] = onRequest(
      options,
      handler(async (ctx, request, response) => {
        const { method, query, body = {} } = request;
        const answer = await page(ctx, { method, query, body, address: callerOf(ctx, request) });
        response.status(answer.status).set(PAGE_HEADERS).send(answer.html);
      }),
    );
  }
  return functions;
}

module.exports = { createFunctions, toHttpsError };

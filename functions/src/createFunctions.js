// Wraps the handlers as Cloud Functions.

const { initializeApp } = require('firebase-admin/app');
const { onDocumentCreated } = require('firebase-functions/firestore');
const { HttpsError, onCall, onRequest } = require('firebase-functions/https');
const logger = require('firebase-functions/logger');
const { Refusal } = require('../domain/refusal');
const { REGION } = require('../domain/region');
const { TIMEOUT_SECONDS, createContext } = require('./common/context');
const { CALLABLE_NAMES, runCallable } = require('./dispatch');
const { PAGES, TRIGGERS } = require('./handlers');
const { PAGE_HEADERS } = require('./pages/layout');

const STATUSES = {
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
  'event-gone': 'permission-denied',
};

// Google's front end adds the caller's address last. Anything before it is the caller's own claim.
const addressOf = (request) => (request.get('x-forwarded-for') ?? '').split(',').pop().trim();

function toHttpsError(error) {
  if (!(error instanceof Refusal)) throw error;
  const { code, params } = error;
  throw new HttpsError(STATUSES[code] ?? 'failed-precondition', code, { code, params });
}

/**
 * @param {{ setUp: () => { settings: object, gateway: object }, secrets?: object[] }} parts
 *   `setUp` runs at an instance's first request, since secrets are absent while deploying.
 */
function createFunctions({ setUp, secrets = [] }) {
  const app = initializeApp();
  let made;
  const ctx = () => (made ??= createContext({ app, reportError: logger.error, ...setUp() }));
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
    functions[name] = onCall(options, ({ auth, data, rawRequest }) =>
      runCallable(ctx(), name, { auth, data, address: addressOf(rawRequest) }).catch(toHttpsError),
    );
  }
  for (const [name, { collection, run }] of Object.entries(TRIGGERS)) {
    const trigger = { ...options, document: `${collection}/{id}`, retry: true };
    functions[name] = onDocumentCreated(trigger, ({ params }) => run(ctx(), params.id));
  }
  for (const [name, page] of Object.entries(PAGES)) {
    functions[name] = onRequest(options, async (request, response) => {
      const { method, query, body = {} } = request;
      const answer = await page(ctx(), { method, query, body, address: addressOf(request) });
      response.status(answer.status).set(PAGE_HEADERS).send(answer.html);
    });
  }
  return functions;
}

module.exports = { createFunctions, toHttpsError };

// A service that is wrongly set up is not blamed on the user or their signal, and the operator hears.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { createServices } from '../../src/services';
import { scrubEvent } from '../../src/utils/scrub';

const googleError = (message) => JSON.stringify({ error: { message } });
const signIn = ({ auth }) => auth.signIn('token', () => true);
const call = ({ server }) => server.call('requestCode', { phone: '+233241234567' });

/**
 * Makes a request twice, to a loopback server that answers with `respond`.
 * @returns the codes that the user is given, and the messages that are left of the reports
 */
async function failureOf(request, respond) {
  const server = createServer((_, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const app = initializeApp({ projectId: 'demo-faults', apiKey: 'wrong' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, url, { disableWarnings: true });
  const codes = [];
  const reports = [];
  const services = createServices({
    connect: () => ({ auth }),
    fetch,
    functionsUrl: url,
    device: { bluetooth: {} },
    reportError: (error) => reports.push(scrubEvent({ exception: { values: [{}] } }, error)),
  });
  for (let tries = 0; tries < 2; tries += 1) {
    await request(services).catch((error) => {
      codes.push(error.code);
      services.reportError(error);
    });
  }
  server.close().closeAllConnections();
  await deleteApp(app);
  return { codes, reported: reports.map(({ exception }) => exception.values[0].value) };
}

test.each([
  [
    'auth/api-key-not-valid',
    signIn,
    400,
    googleError('API key not valid. Please pass a valid API key.'),
  ],
  ['auth/custom-token-mismatch', signIn, 400, googleError('CREDENTIAL_MISMATCH')],
  ['functions/http-403', call, 403, '<h1>Error: Forbidden</h1>'],
  ['functions/http-404', call, 404, '<h1>Error: Page not found</h1>'],
  ['functions/http-500', call, 500, googleError('INTERNAL')],
])('%s is the server’s fault, and is reported once', async (code, request, status, body) => {
  expect(await failureOf(request, (response) => response.writeHead(status).end(body))).toEqual({
    codes: ['server-fault', 'server-fault'],
    reported: [code],
  });
});

describe.each([
  ['a dropped link', (response) => response.destroy()],
  ['a network’s own page', (response) => response.end('<h1>Top up your bundle</h1>')],
])('%s is bad signal, and is not reported', (_, respond) => {
  test.each(Object.entries({ signIn, call }))('in %s', async (name, request) => {
    expect(await failureOf(request, respond)).toEqual({
      codes: ['unreachable', 'unreachable'],
      reported: [],
    });
  });
});

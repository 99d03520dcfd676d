// A request that the app gives up on is really ended, so that it stops using a slow link.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { createDatabaseService } from '../../src/services/databaseService';
import { TIMEOUT_MS, abortingLateRequests } from '../../src/services/requests';
import { createServerService } from '../../src/services/serverService';

const HOST = '127.0.0.1';
const realFetch = globalThis.fetch;

let server;
let app;

beforeEach(async () => {
  setLogLevel('silent');
  app = initializeApp({ projectId: 'demo-silent' }, randomUUID());
  server = createServer().listen(0, HOST);
  await once(server, 'listening');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  // Node's own does not follow fake timers.
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((ms) => {
    const aborter = new AbortController();
    setTimeout(() => aborter.abort(), ms);
    return aborter.signal;
  });
  globalThis.fetch = abortingLateRequests(realFetch);
});

afterEach(async () => {
  globalThis.fetch = realFetch;
  jest.restoreAllMocks();
  jest.useRealTimers();
  server.close().closeAllConnections();
  await deleteApp(app);
});

function call(port) {
  const service = createServerService({ fetch, functionsUrl: `http://${HOST}:${port}` });
  return service.call('readBook', {});
}

function commit(port) {
  const liteDb = getFirestore(app);
  connectFirestoreEmulator(liteDb, HOST, port);
  return createDatabaseService(() => ({ liteDb })).createEntries([{ id: randomUUID() }]);
}

describe.each([
  ['a callable', call],
  ['a commit to Firestore', commit],
])('%s loses its connection at the time-out', (_, send) => {
  test.each([
    ['never begins', () => {}],
    ['never ends', (response) => response.write('{"result":')],
  ])('when its answer %s', async (__, answer) => {
    const seen = [];
    const outcome = send(server.address().port).catch(({ code }) => seen.push(code));
    const [{ socket }, response] = await once(server, 'request');
    const closed = new Promise((resolve) => socket.on('close', () => resolve(seen.push('closed'))));
    answer(response);

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
    expect(seen).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    await Promise.all([outcome, closed]);
    expect(seen.sort()).toEqual(['closed', 'unreachable']);
  });
});

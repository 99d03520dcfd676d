// The functions as they are deployed: what they log, and whose address they count.

import { ServerResponse } from 'node:http';
import * as logger from 'firebase-functions/logger';
import { anyPhone } from '../../dev/backend/world';
import { DAY_MS } from '../../functions/domain/time';
import { createFunctions } from '../../functions/src/createFunctions';
import { isolatedWorld, setScene } from '../support/server';

jest.mock('firebase-functions/logger', () => ({ write: jest.fn(), error: jest.fn() }));

const REPORTED = {
  severity: 'ERROR',
  '@type': 'type.googleapis.com/google.devtools.clouderrorreporting.v1beta1.ReportedErrorEvent',
};
const PERSONAL = /Kofi|241234567|192\.0\.2/;

let world;
let functions;
let send;

beforeEach(() => {
  jest.clearAllMocks();
  world = isolatedWorld();
  world.skip(DAY_MS - (Date.now() % DAY_MS));
  const { auth, gateway, settings, now } = world.ctx;
  send = jest.fn(gateway.send);
  functions = createFunctions({
    setUp: () => ({ app: auth.app, gateway: { send }, settings, now }),
  });
});
afterEach(() => world.close());

const logged = () => logger.write.mock.calls.flat();

const from = (forwardedFor) => ({ get: () => forwardedFor, res: new ServerResponse({}) });

const requestCode = (forwardedFor = '192.0.2.1', phone = anyPhone()) =>
  functions.requestCode.run({ data: { phone }, rawRequest: from(forwardedFor) }).then(
    () => 'ok',
    ({ message }) => message,
  );

async function textReceipt() {
  await (await setScene(world)).record([{ contributorPhone: '0241234567' }]);
  const [{ id }] = await world.list('smsLogs');
  return functions.sendReceiptSms.run({ params: { id } });
}

test.each([
  ['bad-key', REPORTED],
  ['no-funds', REPORTED],
  ['sender-refused', REPORTED],
  ['gateway-error', { severity: 'WARNING' }],
  ['unknown', { severity: 'WARNING' }],
])('the gateway’s %s is logged as %j', async (cause, level) => {
  send.mockResolvedValue({ error: cause });
  await requestCode(undefined, '0241234567');
  await textReceipt();
  expect(logged()).toMatchObject([
    { ...level, kind: 'sms-failed', cause, purpose: 'signIn' },
    { ...level, kind: 'sms-failed', cause, purpose: 'receipt' },
  ]);
  expect(JSON.stringify(logged())).not.toMatch(PERSONAL);
});

test.each([
  ['codesPerPhone', { severity: 'WARNING' }],
  ['codesPerAddress', { severity: 'WARNING' }],
  ['smsPerOwner', { severity: 'WARNING' }],
  ['codesToNewNumbers', REPORTED],
  ['smsOverall', REPORTED],
])('a full cap on %s is logged as %j', async (cause, level) => {
  world.setCaps({ [cause]: 0 });
  await requestCode(undefined, '0241234567');
  await textReceipt();
  expect(logged()).toMatchObject([{ ...level, kind: 'cap-full', cause }]);
  expect(JSON.stringify(logged())).not.toMatch(PERSONAL);
});

test('a fault is reported by its class, code and place, and its message goes nowhere', async () => {
  const fault = new TypeError('No +233241234567\n    at Kofi (Mensah.js:1:1)');
  send.mockRejectedValue(Object.assign(fault, { code: 14, details: 'Kofi' }));
  // Cloud Functions logs whatever is thrown, and tries a trigger again only if something is.
  expect(await requestCode()).toBe('INTERNAL');
  await expect(textReceipt()).rejects.toThrow(/^INTERNAL$/);
  const message = expect.stringMatching(/^TypeError: 14\n {4}at .*operators\.test\.js/);
  expect(logged()).toMatchObject(Array(2).fill({ ...REPORTED, kind: 'fault', message }));
  expect(JSON.stringify(logged())).not.toMatch(PERSONAL);
});

test.each([
  ['one IPv6 /64', '2001:db8:0:1::1', '2001:DB8::1:a:b:c:d', 'codes-paused', 0],
  ['two IPv6 /64s', '2001:db8:0:1::1', '2001:db8:0:2::1', 'ok', 0],
  ['IPv4 written as IPv6', '192.0.2.1', '::ffff:192.0.2.1', 'codes-paused', 0],
  ['a caller’s own claim', '192.0.2.1', '198.51.100.7, anything, 192.0.2.1', 'codes-paused', 0],
  ['two behind Google’s proxy', '192.0.2.1, 35.191.0.9', '192.0.2.2, 35.191.0.9', 'ok', 0],
  ['two behind a private proxy', '192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1', 'ok', 0],
  ['two behind the operator’s', '192.0.2.1, 203.0.113.5', '192.0.2.2, 203.0.113.5', 'ok', 1],
  ['one with and without it', '192.0.2.1, 203.0.113.5', '192.0.2.1', 'codes-paused', 1],
])('the address cap, for %s', async (_, first, second, outcome, proxyHops) => {
  world.setCaps({ codesPerAddress: 1 });
  Object.assign(world.ctx.settings, { proxyHops });
  await Promise.all([requestCode(first), requestCode(first)]);
  expect([await requestCode(first), await requestCode(second)]).toEqual(['codes-paused', outcome]);
});

// Runs Sentry's own JavaScript, and reads what it hands to the native side to be sent.

import { NativeModules } from 'react-native';

// Sentry starts timers that would outlive the test.
jest.useFakeTimers({ doNotFake: ['setImmediate'] });
// Without its native side Sentry would fall back to the network.
global.fetch = jest.fn();
// As in a release build.
global.__DEV__ = false;

test('a report leaves with its code and phone model, and with nothing about a person', async () => {
  const sent = new Promise((resolve) => {
    NativeModules.RNSentry = {
      initNativeSdk: jest.fn(async () => true),
      fetchNativeRelease: async () => ({ id: 'app.nkae', version: '1.0.0', build: '1' }),
      fetchNativeSdkInfo: async () => null,
      disableNativeFramesTracking: () => {},
      fetchModules: async () => null,
      fetchNativeDeviceContexts: async () => ({
        user: { id: 'Kofi' },
        contexts: { device: { name: "Kofi's phone", model: 'TECNO KG5' } },
        breadcrumbs: [{ category: 'http', data: { url: 'verify?code=7K2M9Q' } }],
      }),
      captureEnvelope: async (base64) => resolve(Buffer.from(base64, 'base64').toString()),
    };
  });
  const { startCrashReports } = require('../../src/services/crashReports');

  const reportError = startCrashReports('https://key@sentry.invalid/1');
  const error = new TypeError('Cannot save\n    at Kofi (0241234567:1:2)');
  reportError(Object.assign(error, { code: 'invalid-argument' }));

  const envelope = await sent;
  expect(envelope).not.toMatch(/Kofi|241234567|7K2M9Q/);
  expect(JSON.parse(envelope.split('\n')[2])).toMatchObject({
    release: 'app.nkae@1.0.0+1',
    contexts: { device: { model: 'TECNO KG5' } },
    exception: { values: [{ type: 'TypeError', value: 'invalid-argument' }] },
    sdk: { settings: { infer_ip: 'never' } },
  });
  expect(NativeModules.RNSentry.initNativeSdk.mock.lastCall[0]).toMatchObject({
    enableNativeCrashHandling: false,
    maxBreadcrumbs: 0,
  });
});

// The build's settings: whole, missing and mistyped.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { readSettings } from '../../src/config/settings';

const WHOLE = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' nkae ',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:2:web:3',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://nkae.example/pages//',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example/1',
};

function readWith(env) {
  jest.replaceProperty(process, 'env', env);
  return readSettings();
}

afterEach(() => jest.restoreAllMocks());

test('reads every setting, without stray spaces or a trailing slash', () => {
  expect(readWith(WHOLE)).toEqual({
    firebase: { apiKey: 'key', projectId: 'nkae', appId: '1:2:web:3' },
    publicUrl: 'https://nkae.example/pages',
    sentryDsn: 'https://key@sentry.example/1',
  });
});

test('one error names all that are missing or blank, and no other', () => {
  const env = { ...WHOLE, EXPO_PUBLIC_FIREBASE_APP_ID: undefined, EXPO_PUBLIC_SENTRY_DSN: ' ' };
  expect(() => readWith(env)).toThrow(': EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_SENTRY_DSN.');
});

test('.env.example lists exactly the settings that are needed', () => {
  const example = parseEnv(readFileSync(join(__dirname, '../../.env.example'), 'utf8'));
  expect(Object.keys(example).sort()).toEqual(Object.keys(WHOLE).sort());
  expect(() => readWith(example)).toThrow(`: ${Object.keys(WHOLE).join(', ')}.`);
});

test.each(['nkae.example', 'https:///', 'https://nkae.example/verify?no=1', 'https://a b'])(
  '%s is refused as the public address',
  (address) => {
    expect(() => readWith({ ...WHOLE, EXPO_PUBLIC_FUNCTIONS_URL: address })).toThrow('web address');
  },
);

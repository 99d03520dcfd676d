// The production entry, exported for both phones.

import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT, emulators } from '../../dev/addresses';
import { localPath } from '../../dev/backend/local';

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'nkae-example',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'example-app',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.nkae.example',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.nkae.example/1',
};

const folder = localPath('phones');
const read = (file) => readFileSync(path.join(folder, file), 'utf8');

beforeAll(() => {
  // Without bytecode, so that the bundle can be searched.
  const args = [
    'expo',
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    folder,
  ];
  execFileSync('npx', args, {
    stdio: 'pipe',
    env: {
      ...process.env,
      ...SETTINGS,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}, 900_000);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  let code;
  let sources;

  beforeAll(() => {
    const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    code = read(bundle);
    sources = JSON.parse(read(`${bundle}.map`)).sources;
  });

  test('holds nothing from dev/ or test/, and no emulator address', () => {
    const own = sources.filter((file) => file.startsWith('/') && !file.includes('node_modules'));
    expect(own).toContain('/App.js');
    expect(
      own.filter((file) => !/^\/(src\/|functions\/domain\/|assets\/|App.js|index.js)/.test(file)),
    ).toEqual([]);
    const ports = ['auth', 'firestore', 'functions'].map((name) => `:${emulators[name].port}`);
    const traces = [PROJECT, '127.0.0.1', ...ports.map((port) => `localhost${port}`)];
    expect(traces.filter((trace) => code.includes(trace))).toEqual([]);
  });

  test('leaves out the bulk of libraries that it uses a part of', () => {
    const wholes =
      /(react-native-paper\/lib\/module|date-fns)\/index\.c?js|build\/(Ionicons|MaterialCommunityIcons)|sentry-internal\/replay/;
    expect(sources.filter((file) => wholes.test(file))).toEqual([]);
  });

  test('is at most 6 MB with its assets', () => {
    const { bundle, assets } = JSON.parse(read('metadata.json')).fileMetadata[platform];
    const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const sizes = [...files].map((file) => statSync(path.join(folder, file)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(6e6);
  });

  // With two, Auth and Firestore would register with one and the app start from the other.
  test('has one copy of Firebase’s core', () => {
    expect(sources.filter((file) => file.includes('/@firebase/app/'))).toHaveLength(1);
  });

  test('has its settings, and the real twin of every stand-in', () => {
    expect(Object.values(SETTINGS).filter((value) => !code.includes(value))).toEqual([]);
    const parts = [
      'expo-local-authentication',
      'expo-secure-store',
      'expo-notifications',
      'expo-haptics',
      'expo-keep-awake',
      'expo-print',
      'expo-sharing',
      'expo-background-task',
      'expo-document-picker',
      'expo-clipboard',
      'react-native-bluetooth-classic',
      '@sentry/react-native',
      '@firebase/auth/dist/rn',
    ];
    expect(parts.filter((part) => !sources.some((file) => file.includes(`/${part}/`)))).toEqual([]);
  });
});

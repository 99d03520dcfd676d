// The production entry under React Native's own renderer, with Android's modules and no signal.

import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener } from '@react-native-community/netinfo';
import { captureException } from '@sentry/react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import { notificationAsync } from 'expo-haptics';
import { authenticateAsync } from 'expo-local-authentication';
import { getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { getAuth } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { PermissionsAndroid } from 'react-native';
import Classic from 'react-native-bluetooth-classic';
import { decodeSlip } from '../../dev/standIns/decodeSlip';
import stored from '../fixtures/format-1.json';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: jest.fn((listener) => listener({ isConnected: false }) && (() => {})),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-linking', () => ({ createURL: () => 'nkae://' }));
jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');
jest.mock('expo-notifications', () => ({
  ...require('./notificationsMock'),
  requestPermissionsAsync: async () => ({ granted: true }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync() {},
}));
jest.mock('react-native-bluetooth-classic', () => ({
  isBluetoothEnabled: async () => true,
  isDeviceConnected: async () => false,
  getBondedDevices: async () => [{ address: '66:22:4A:10:9C:01', name: 'MTP-II' }],
  connectToDevice: async () => {},
  writeToDevice: jest.fn(),
}));

const API_KEY = 'any';
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-nkae',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'any',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://nkae.example',
  EXPO_PUBLIC_SENTRY_DSN: 'https://nkae.example',
};
const uid = JSON.parse(stored.phone['nkae/session']).value.id;

/** The sign-in as Firebase's Auth keeps it on the phone. */
const SIGN_IN = {
  uid,
  emailVerified: false,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh', accessToken: 'access', expirationTime: 0 },
};

/** Firebase starts as it does on a phone, and every request fails before it leaves this process. */
function failRequests() {
  const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  class XMLHttpRequest {
    open() {
      throw new TypeError('Network request failed');
    }
    abort() {}
  }
  Object.assign(globalThis, { fetch, XMLHttpRequest });
  return fetch;
}

setLogLevel('silent');
// These keep real time, but end with the test. Firebase's retries would otherwise outlive it.
jest.useFakeTimers({ advanceTimers: true });

async function tap(text) {
  const target = await screen.findByText(text, {}, { timeout: 60_000 });
  await act(async () => fireEvent.press(target));
}

test('it unlocks, opens an event from storage, records, and prints through the real adapters', async () => {
  Object.assign(process.env, SETTINGS);
  await AsyncStorage.multiSet(Object.entries(stored.phone));
  await AsyncStorage.setItem(`firebase:authUser:${API_KEY}:[DEFAULT]`, JSON.stringify(SIGN_IN));
  const fetch = failRequests();
  getItemAsync.mockResolvedValue('on');
  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValue({ success: true });
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  require('../../index');
  expect(defineTask).toHaveBeenCalledTimes(1);
  const [[Entry]] = registerRootComponent.mock.calls;
  render(<Entry />);
  await screen.findByRole('button', { name: 'Unlock', disabled: false }, { timeout: 60_000 });
  expect(screen.queryByText(/Funeral/, { includeHiddenElements: true })).toBeNull();

  for (const text of ['Unlock', 'Funeral of Ama', 'Record']) await tap(text);
  fireEvent.changeText(await screen.findByLabelText('Contributor name'), 'Esi Ɔsɛe');
  fireEvent.changeText(screen.getByLabelText('Amount'), 'GH₵ 75');
  for (const text of ['Save', 'Print to POS', 'Sent to the printer.']) await tap(text);

  const [[, base64]] = Classic.writeToDevice.mock.calls;
  const slip = decodeSlip(Buffer.from(base64, 'base64')).map(({ text, qr }) => text ?? qr);
  expect(slip.join(' ')).toMatch(
    /PROVISIONAL.*Esi Osee.*GHS 75.00.*https:\/\/nkae.example\/verify\?id=/,
  );

  // A link that carries nothing neither signs the user out nor empties the queue.
  fetch.mockClear();
  await act(async () => addEventListener.mock.lastCall[0]({ isConnected: true }));
  await waitFor(() => expect(fetch).toHaveBeenCalled(), { timeout: 60_000 });
  expect(getAuth().currentUser.uid).toBe(uid);
  // The stored queue's seven, the new gift, and that its slip was printed.
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox'))).toHaveLength(9);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(registerTaskAsync).toHaveBeenCalled();
  expect(captureException.mock.calls).toEqual([]);
}, 300_000);

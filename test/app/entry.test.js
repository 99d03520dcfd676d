// The production entry under React Native's own renderer, with Android's modules and no signal.

import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { notificationAsync } from 'expo-haptics';
import { authenticateAsync } from 'expo-local-authentication';
import { getItemAsync } from 'expo-secure-store';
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
  addEventListener: (listener) => listener({ isConnected: false }) && (() => {}),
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
jest.mock('expo-notifications', () => {
  const anything = () => ({ remove() {} });
  return {
    ...Object.fromEntries(
      [
        'setNotificationHandler',
        'setNotificationChannelAsync',
        'requestPermissionsAsync',
        'cancelScheduledNotificationAsync',
        'dismissNotificationAsync',
        'addNotificationResponseReceivedListener',
      ].map((name) => [name, anything]),
    ),
    getLastNotificationResponse() {},
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
  };
});
jest.mock('react-native-bluetooth-classic', () => ({
  isBluetoothEnabled: async () => true,
  isDeviceConnected: async () => false,
  getBondedDevices: async () => [{ address: '66:22:4A:10:9C:01', name: 'MTP-II' }],
  connectToDevice: async () => {},
  writeToDevice: jest.fn(),
}));
// Firebase never answers.
jest.mock('../../src/services/authService', () => ({
  createAuthService: () => ({ ready: () => new Promise(() => {}) }),
}));
jest.mock('../../src/services/databaseService', () => ({
  createDatabaseService: () => ({ watch: () => () => {}, fetch: () => new Promise(() => {}) }),
}));

async function tap(text) {
  const target = await screen.findByText(text, {}, { timeout: 60_000 });
  await act(async () => fireEvent.press(target));
}

test('it unlocks, opens an event from storage, records, and prints through the real adapters', async () => {
  for (const name of [
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'FIREBASE_APP_ID',
    'FUNCTIONS_URL',
    'SENTRY_DSN',
  ]) {
    Object.assign(process.env, { [`EXPO_PUBLIC_${name}`]: 'https://nkae.example' });
  }
  await AsyncStorage.multiSet(Object.entries(stored.phone));
  getItemAsync.mockResolvedValue('on');
  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValue({ success: true });
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  require('../../index');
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
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox'))).toHaveLength(8);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(captureException.mock.calls).toEqual([]);
}, 300_000);

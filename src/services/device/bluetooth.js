// Bluetooth Classic on Android. iOS does not link the library, which is safe to import but not to
// call.

import { PermissionsAndroid, Platform } from 'react-native';
import Classic from 'react-native-bluetooth-classic';

const ANDROID_12 = 31;

// The connection stays open afterwards: closing it at once can cut a slip short.
async function connectAndWrite(address, base64, signal) {
  await Classic.connectToDevice(address);
  if (!signal?.aborted) await Classic.writeToDevice(address, base64, 'base64');
}

export const bluetooth = {
  supported: Platform.OS === 'android',

  /**
   * Only paired devices are used, so neither scanning nor location is asked for.
   * @returns {Promise<boolean>}
   */
  async requestPermission() {
    if (Platform.Version < ANDROID_12) return true;
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    return (await PermissionsAndroid.request(PERMISSIONS.BLUETOOTH_CONNECT)) === RESULTS.GRANTED;
  },

  /** @returns {Promise<boolean>} */
  isOn: () => Classic.isBluetoothEnabled(),

  /** @returns {Promise<{ address: string, name: string }[]>} */
  paired: async () =>
    (await Classic.getBondedDevices()).map(({ address, name }) => ({ address, name })),

  /**
   * Writes nothing if `signal` has been aborted by the time that the printer connects.
   * @param {string} address
   * @param {string} base64
   * @param {AbortSignal} [signal]
   */
  async write(address, base64, signal) {
    const reused = await Classic.isDeviceConnected(address);
    try {
      await connectAndWrite(address, base64, signal);
    } catch (error) {
      if (!reused) throw error;
      // A printer that was switched off and on can still be listed as connected.
      if (await Classic.isDeviceConnected(address)) await Classic.disconnectFromDevice(address);
      await connectAndWrite(address, base64, signal);
    }
  },
};

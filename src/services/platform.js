// The parts that work alike on a phone and in a browser.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, configure } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { v4 as uuid } from 'uuid';

export const platform = {
  storage: AsyncStorage,
  fetch: (url, options) => fetch(url, options),
  phoneName: Constants.deviceName,
  now: () => Date.now(),
  /** @returns {string} a random UUID */
  newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),

  /**
   * Whether the keypad for amounts has a comma in place of a point, as in German or Dutch.
   * @returns {boolean}
   */
  hasCommaKeypad: () => getLocales()[0].decimalSeparator === ',',

  /**
   * A view as a base64 PNG.
   * @param {object} view a mounted view
   * @returns {Promise<string>}
   */
  capture: (view) => captureRef(view, { format: 'png', result: 'base64' }),

  /**
   * "Online" only means that there is a link. Whether it carries anything shows by using it.
   * @param {(isOnline: boolean) => void} onChange
   * @returns {() => void} stops watching
   */
  watchNetwork(onChange) {
    // The library's own probe would spend the user's data on a third party's address.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },

  /** @param {(isInFront: boolean) => void} onChange @returns {() => void} stops watching */
  watchForeground(onChange) {
    const listener = AppState.addEventListener('change', (state) => onChange(state === 'active'));
    return () => listener.remove();
  },
};

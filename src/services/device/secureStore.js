// Short strings in the phone's keychain. A key holds only letters, digits, ".", "-" and "_".

import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secureStore = {
  /** @param {string} key @returns {Promise<?string>} */
  get: (key) => getItemAsync(key),
  /** @param {string} key @param {string} value @returns {Promise<void>} */
  set: (key, value) => setItemAsync(key, value),
  /** @param {string} key @returns {Promise<void>} */
  remove: (key) => deleteItemAsync(key),
};

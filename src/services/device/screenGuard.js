// Keeps the books out of the app switcher. On Android this also stops screenshots.

import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

const FULL_BLUR = 1;

// Each update releases the key that the one before it took, so two must not overlap.
const inTurn = pLimit(1);

let isHidden = false;
let lastKey = 0;
let subscription;

async function updateSecureFlag() {
  const oldKey = lastKey;
  try {
    if (isHidden) {
      // The library ignores a key that it already holds, even if the flag has since been lost.
      await preventScreenCaptureAsync(String(oldKey + 1));
      lastKey = oldKey + 1;
    }
    // This lifts the flag only when no other key is held.
    await allowScreenCaptureAsync(String(oldKey));
  } catch (error) {
    // A background task runs with no activity. The flag is set when the app comes to the front.
    if (error.code !== 'ERR_MISSING_ACTIVITY') throw error;
  }
}

function setOnAndroid(hidden) {
  isHidden = hidden;
  // Android can replace the activity while JavaScript runs on, and the new one has no flag. If this
  // fails, the next return to the app tries again.
  subscription ??= AppState.addEventListener('change', (state) => {
    if (state === 'active') inTurn(updateSecureFlag).catch(() => {});
  });
  return inTurn(updateSecureFlag);
}

// Preventing capture on iOS moves the window into a secure layer, where the picture of a receipt
// could come out blank. The blur is there only while the app is not in front.
const setOnIos = (hidden) =>
  hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();

export const screenGuard = {
  /**
   * Hides or shows the app's screen in the app switcher. The last call wins.
   * @param {boolean} hidden
   * @returns {Promise<void>}
   */
  set: (hidden) => (Platform.OS === 'ios' ? setOnIos(hidden) : setOnAndroid(hidden)),
};

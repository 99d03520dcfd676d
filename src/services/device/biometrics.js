// The phone's fingerprint or face check.

import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

export const biometrics = {
  isEnrolled: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  /** Whether the user passed, by biometrics or by the phone's passcode. */
  async authenticate(promptText) {
    const { success } = await authenticateAsync({
      promptMessage: promptText,
      disableDeviceFallback: false,
    });
    return success;
  },
};

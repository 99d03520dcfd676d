// The phone's fingerprint or face check.

import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { ensure } from '../../../functions/domain/refusal';

export const biometrics = {
  /** @returns {Promise<boolean>} */
  isEnrolled: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  /**
   * Whether the user passed, by biometrics or by the phone's passcode.
   * @param {string} promptText
   * @returns {Promise<boolean>}
   */
  async authenticate(promptText) {
    const { success, error } = await authenticateAsync({
      promptMessage: promptText,
      disableDeviceFallback: false,
    });
    // With no screen lock the system shows no prompt at all.
    ensure(!['not_enrolled', 'passcode_not_set'].includes(error), 'no-screen-lock');
    return success;
  },
};

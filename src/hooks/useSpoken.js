// Has VoiceOver say a message as it appears. Android and browsers do that for a live region
// themselves.

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** @param {MaybeText} message */
export function useSpoken(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

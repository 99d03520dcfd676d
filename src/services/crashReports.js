// Reports JavaScript errors to Sentry, with nothing about any person in them.

import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from '../utils/scrub';

/**
 * Starts reporting uncaught errors and rejections.
 * @param {string} dsn
 * @returns {(error: unknown) => void} reports an error that the app caught itself
 */
export function startCrashReports(dsn) {
  init({
    dsn,
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // What the native SDKs report themselves never passes beforeSend. They stay on to hold reports
    // until the phone has signal. Android's freezes are turned off in plugins/withoutAnrReports.js.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return (error) => {
    captureException(error);
  };
}

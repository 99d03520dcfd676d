// The build's settings. Expo inlines each process.env.EXPO_PUBLIC_ name that is written out in
// full.

/**
 * Throws one error that names every missing setting.
 * @returns {{ firebase: { apiKey, projectId, appId }, publicUrl: string, sentryDsn: string }}
 */
export function readSettings() {
  const missing = [];
  const required = (name, value) => {
    if (!value?.trim()) missing.push(`EXPO_PUBLIC_${name}`);
    return value?.trim();
  };

  const firebase = {
    apiKey: required('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: required('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: required('FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
  const publicUrl = required('FUNCTIONS_URL', process.env.EXPO_PUBLIC_FUNCTIONS_URL);
  const sentryDsn = required('SENTRY_DSN', process.env.EXPO_PUBLIC_SENTRY_DSN);

  if (missing.length) {
    throw new Error(
      `Missing settings: ${missing.join(', ')}. Copy .env.example to .env and fill it in.`,
    );
  }
  // Printed slips carry this address, and cannot be recalled.
  if (!/^https?:\/\/[^\s/?#][^\s?#]*$/.test(publicUrl)) {
    throw new Error(
      'EXPO_PUBLIC_FUNCTIONS_URL must be a web address with no query. See .env.example.',
    );
  }
  return { firebase, publicUrl: publicUrl.replace(/\/+$/, ''), sentryDsn };
}

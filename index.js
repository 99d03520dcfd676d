// Production entry: builds the real services and hands them to the app.

import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createApp } from './App';
import { functionsUrlOf, startFirebase } from './src/config/firebase';
import { readSettings } from './src/config/settings';
import { createServices } from './src/services';
import { startCrashReports } from './src/services/crashReports';
import { device } from './src/services/device';
import { platform } from './src/services/platform';

const { firebase, publicUrl, sentryDsn } = readSettings();
const reportError = startCrashReports(sentryDsn);

const services = createServices({
  ...platform,
  connect: () => startFirebase(firebase, getReactNativePersistence(platform.storage)),
  device,
  functionsUrl: functionsUrlOf(firebase),
  publicUrl,
  reportError,
});

registerRootComponent(createApp(services));

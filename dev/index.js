// Dev entry: the real app and Firebase code, handed the emulators and stand-ins for the phone.

import { registerRootComponent } from 'expo';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { createApp } from '../App';
import { startFirebase } from '../src/config/firebase';
import { createServices } from '../src/services';
import { platform } from '../src/services/platform';
import { FUNCTIONS_URL, PROJECT, emulators, hostOf } from './addresses';
import Workbench from './panel/Workbench';
import { desk } from './standIns/desk';
import { device } from './standIns/device';
import { storage } from './standIns/storage';

function connect() {
  const firebase = startFirebase(
    { projectId: PROJECT, apiKey: 'emulated' },
    browserLocalPersistence,
  );
  connectAuthEmulator(firebase.auth, `http://${hostOf('auth')}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, emulators.firestore.host, emulators.firestore.port);
  connectLiteEmulator(firebase.liteDb, emulators.firestore.host, emulators.firestore.port);
  return firebase;
}

const services = createServices({
  ...platform,
  connect,
  device,
  storage,
  functionsUrl: FUNCTIONS_URL,
  publicUrl: FUNCTIONS_URL,
  // The browser's own report of an uncaught error, which also fails a browser test.
  reportError: (error) => window.reportError(error),
});

// Browser tests read and set the stand-ins through this.
window.desk = desk;

const App = createApp(services);

registerRootComponent(() => (
  <Workbench>
    <App />
  </Workbench>
));

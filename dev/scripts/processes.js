// Finds the programs that development needs, and starts them kept to this machine.

const { spawn } = require('node:child_process');
const { once } = require('node:events');
const which = require('which');
const { hostOf } = require('../addresses');
const { ROOT } = require('../backend/local');

Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  METADATA_SERVER_DETECTION: 'none',
  FIRESTORE_EMULATOR_HOST: hostOf('firestore'),
  FIREBASE_AUTH_EMULATOR_HOST: hostOf('auth'),
});

const PREREQUISITES = {
  java: ['Java 17 or newer', ['java']],
  firebase: ['the Firebase CLI (npm install -g firebase-tools@14)', ['firebase']],
  chromium: [
    'Chromium, on the PATH or named in CHROMIUM_PATH',
    [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'].filter(Boolean),
  ],
};

function stopWith(message) {
  console.error(message);
  process.exit(1);
}

/** A prerequisite's path. Stops with one line if it is missing. */
function need(name) {
  const [what, commands] = PREREQUISITES[name];
  const found = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  return found ?? stopWith(`Nkae needs ${what}, and it was not found.`);
}

/** Starts a program in the repository. `exited` resolves to its exit code. */
function launch(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  return Object.assign(child, { exited: once(child, 'exit').then(([code]) => code ?? 1) });
}

const expo = (args, options) =>
  launch(process.execPath, [require.resolve('expo/bin/cli'), ...args], options);

/** Resolves on Ctrl-C, or when the terminal or the system asks to stop. */
const interrupted = () =>
  new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((name) => process.on(name, resolve)),
  );

module.exports = { expo, interrupted, launch, need, stopWith };

// Runs the browser tests: all of them, or those that the arguments name for Playwright.

const { APP_PORT } = require('../addresses');
const { localPath } = require('../backend/local');
const { eachOnFreshEmulators } = require('./emulators');

// The Firestore emulator slows down with every phone that has used it, until calls time out. So the
// tests run in parts, each on fresh emulators.
const PARTS = 3;

const parts = Array.from({ length: PARTS }, (_, at) => [
  `--shard=${at + 1}/${PARTS}`,
  `--output=${localPath(`results-${APP_PORT}-${at + 1}`)}`,
]);

const named = process.argv.slice(2);
const runs = named.length ? [named] : parts;

eachOnFreshEmulators(runs.map((args) => ['playwright', 'test', ...args])).then(process.exit);

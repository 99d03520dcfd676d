// Runs the browser tests: all of them, or those that the arguments name for Playwright.

const { APP_PORT } = require('../addresses');
const { localPath } = require('../backend/local');
const { launch } = require('./processes');

// The Firestore emulator slows down with every phone that has used it, until calls time out. So the
// tests run in parts, each on fresh emulators.
const PARTS = 6;
const INTERRUPTED = 130;

const run = (...args) =>
  launch(process.execPath, [require.resolve('./emulated'), 'playwright', 'test', ...args]).exited;

async function runAll() {
  let failed = 0;
  for (let part = 1; part <= PARTS && failed !== INTERRUPTED; part += 1) {
    const output = localPath(`results-${APP_PORT}-${part}`);
    failed = (await run(`--shard=${part}/${PARTS}`, `--output=${output}`)) || failed;
  }
  return failed;
}

const named = process.argv.slice(2);
(named.length ? run(...named) : runAll()).then(process.exit);

// Runs some work with the Firebase emulators up, and stops them whatever happens.

const { createWriteStream, mkdirSync } = require('node:fs');
const { createInterface } = require('node:readline');
const { stripVTControlCharacters } = require('node:util');
const { PROJECT } = require('../addresses');
const { localPath } = require('../backend/local');
const { clearMessages } = require('../backend/messages');
const { devSettings } = require('../backend/settings');
const { interrupted, launch, need, stopWith } = require('./processes');

const INTERRUPTED = 130;

function start({ only = 'auth,firestore,functions', dataFolder, onLine }) {
  need('java');
  const firebase = need('firebase');
  // Made now, so that processes started together do not each make their own secret.
  devSettings();
  clearMessages();
  const args = [
    'emulators:start',
    '--config',
    'firebase.dev.json',
    '--project',
    PROJECT,
    '--only',
    only,
  ];
  if (dataFolder) {
    mkdirSync(dataFolder, { recursive: true });
    args.push('--import', dataFolder, '--export-on-exit');
  }
  // Detached, so that Ctrl-C reaches it once, from here: a second one would skip saving the data.
  // With CI set, the CLI does not look online for its own updates.
  const env = { ...process.env, CI: 'true', FUNCTIONS_DISCOVERY_TIMEOUT: '60' };
  const child = launch(firebase, args, { stdio: ['ignore', 'pipe', 'pipe'], detached: true, env });
  const log = createWriteStream(localPath('emulators.log'));
  child.stderr.pipe(log, { end: false });

  const ready = new Promise((resolve, reject) => {
    let last = '';
    createInterface(child.stdout).on('line', (raw) => {
      const line = stripVTControlCharacters(raw);
      log.write(`${line}\n`);
      last = line.trim() || last;
      onLine?.(line);
      if (line.includes('Failed to load function')) reject(new Error(line));
      if (line.includes('All emulators ready')) resolve();
    });
    child.on('close', () => reject(new Error(`The emulators stopped: ${last}`)));
  });
  return { child, ready };
}

/** `work` resolves to the exit code. */
async function withEmulators(options, work) {
  const { child, ready } = start(options);
  const outcome = await Promise.race([
    ready.then(work),
    interrupted().then(() => INTERRUPTED),
  ]).catch((error) => error);
  child.kill('SIGINT');
  await child.exited;
  if (outcome instanceof Error) stopWith(outcome.message);
  process.exit(outcome);
}

/**
 * @param {string[][]} commands are all run, one after another, even if one fails
 * @returns {Promise<number>} the exit code
 */
async function eachOnFreshEmulators(commands) {
  let failed = 0;
  for (const command of commands) {
    const run = launch(process.execPath, [require.resolve('./emulated'), ...command]);
    failed = (await run.exited) || failed;
    if (failed === INTERRUPTED) break;
  }
  return failed;
}

module.exports = { eachOnFreshEmulators, withEmulators };

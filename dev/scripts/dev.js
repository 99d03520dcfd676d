// `npm run dev`: the emulators with their saved data, the sample funeral, and the app in a browser.

const { APP_PORT, APP_URL, FUNCTIONS_URL } = require('../addresses');
const { localPath } = require('../backend/local');
const { seedSample } = require('../backend/sample');
const samplePeople = require('../backend/samplePeople.json');
const { createWorld } = require('../backend/world');
const { withEmulators } = require('./emulators');
const { expo } = require('./processes');
const { startSchedules } = require('./schedules');

function showMessages(line) {
  const [message] = /SMS from .*/.exec(line) ?? [];
  if (message) console.log(message);
}

async function run() {
  const world = createWorld();
  if (!(await world.list('users')).length) await seedSample(world);
  startSchedules(world);

  // With no terminal of its own, Expo leaves Ctrl-C to this script.
  const app = expo(['start', 'dev', '--port', String(APP_PORT)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.on('exit', () => app.kill());
  app.stdout.on('data', (output) => {
    process.stdout.write(output);
    if (!output.includes(APP_URL)) return;
    console.log(`\nNkae is running at ${APP_URL}`);
    console.log(`The Verify page is at ${FUNCTIONS_URL}/verify`);
    console.log(
      'Sign in with any Ghanaian mobile number; its code appears here. The sample funeral has:',
    );
    samplePeople.forEach(({ phone, name, role }) => console.log(`  ${phone}  ${name}, ${role}`));
    console.log('Ctrl-C saves the data and stops.\n');
  });
  return app.exited;
}

withEmulators({ dataFolder: localPath('data'), onLine: showMessages }, run);
console.log('Starting the emulators…');

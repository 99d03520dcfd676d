// Runs a command against fresh emulators: `emulated.js [--only auth,firestore] command…`

const { withEmulators } = require('./emulators');
const { launch } = require('./processes');

const args = process.argv.slice(2);
const [, only] = args[0] === '--only' ? args.splice(0, 2) : [];

withEmulators({ only }, () => launch(args[0], args.slice(1)).exited);

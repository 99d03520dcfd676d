// Builds the dev entry, minified, for the browser tests and the benchmark.

const { APP_PORT } = require('../addresses');
const { localPath } = require('../backend/local');
const { expo } = require('./processes');

const args = [
  'export',
  '--platform',
  'web',
  '--output-dir',
  localPath(`web-${APP_PORT}`),
  ...process.argv.slice(2),
  'dev',
];

expo(args).exited.then(process.exit);

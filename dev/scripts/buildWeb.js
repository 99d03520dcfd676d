// Builds the dev entry, minified, for the browser tests and the benchmark.

const { localPath } = require('../backend/local');
const { expo } = require('./processes');

const args = [
  'export',
  '--platform',
  'web',
  '--output-dir',
  localPath('web'),
  ...process.argv.slice(2),
  'dev',
];

expo(args).exited.then(process.exit);

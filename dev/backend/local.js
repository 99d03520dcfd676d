// The ignored folder that holds this checkout's emulator data, builds and logs.

const { mkdirSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

function localPath(name) {
  mkdirSync(path.join(ROOT, '.local'), { recursive: true });
  return path.join(ROOT, '.local', name);
}

module.exports = { ROOT, localPath };

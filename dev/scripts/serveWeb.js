// Serves the built dev entry on this machine.

const { createServer } = require('node:http');
const sirv = require('sirv');
const { APP_PORT } = require('../addresses');
const { localPath } = require('../backend/local');

const files = sirv(localPath(`web-${APP_PORT}`), { single: true, maxAge: 3600 });

module.exports = createServer(files).listen(APP_PORT, 'localhost');

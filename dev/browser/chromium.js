// How Chromium is started and sized to stand in for a phone.

const { APP_URL } = require('../addresses');
const { need } = require('../scripts/processes');

const launchOptions = {
  executablePath: need('chromium'),
  args: [
    // After a network fault, Firestore's client probes an outside address. No name resolves here.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-gpu',
    '--disable-quic',
  ],
};

const phoneOptions = {
  baseURL: APP_URL,
  viewport: { width: 360, height: 640 },
  // Far from Ghana's, so that any use of the phone's own zone shows.
  timezoneId: 'America/Los_Angeles',
};

module.exports = { launchOptions, phoneOptions };

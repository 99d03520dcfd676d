// What the server does by the clock. No user waits for it.

const { sendDue } = require('./sms/due');

/** `run(ctx)`, every so many minutes. Each is safe to run late, or twice at once. */
const SCHEDULES = {
  sendDueSms: { minutes: 1, run: sendDue },
};

module.exports = { SCHEDULES };

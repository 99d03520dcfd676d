// Runs the server's schedules in this process, since the emulator runs none.

const { SCHEDULES } = require('../../functions/src/schedules');
const { keepMessage } = require('../backend/messages');
const { createFakeGateway } = require('../standIns/gateway');

/** They run until the process ends. */
function startSchedules(world) {
  const ctx = { ...world.ctx, gateway: createFakeGateway(keepMessage), reportError: console.error };
  for (const { minutes, run } of Object.values(SCHEDULES)) {
    setInterval(() => run(ctx).catch(console.error), minutes * 60_000);
  }
}

module.exports = { startSchedules };

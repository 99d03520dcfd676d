// A stand-in SMS gateway. Like Ghana's networks, it knows only some sender names.

const { randomUUID } = require('node:crypto');

/**
 * It refuses a sender name that starts with "No", and any number that ends in 000. For one that ends
 * in 5030 it always has a passing fault.
 * @param {(message: { to, sender, text }) => void} onSend
 * @param {(to: string) => boolean} [isDownFor] whether it has that fault for another number just now
 */
function createFakeGateway(onSend, isDownFor) {
  return {
    async send(message) {
      if (/^no/i.test(message.sender)) return { error: 'sender-refused' };
      if (message.to.endsWith('000')) return { error: 'bad-number' };
      if (message.to.endsWith('5030') || isDownFor?.(message.to)) return { error: 'gateway-error' };
      onSend(message);
      return { providerId: randomUUID() };
    },
    askDelivery: async () => 'delivered',
  };
}

module.exports = { createFakeGateway };

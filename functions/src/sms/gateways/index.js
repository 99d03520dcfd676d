// The SMS gateways that an operator can choose between, behind one interface.

const { createAfricasTalking } = require('./africasTalking');
const { createHubtel } = require('./hubtel');

const FACTORIES = { hubtel: createHubtel, africastalking: createAfricasTalking };

const GATEWAY_NAMES = Object.keys(FACTORIES);

/**
 * No method of a gateway throws.
 * - `send({ to, sender, text })` gives `{ providerId }` or `{ error }`. The error `unknown` means
 *   that the message may have gone. The others mean that it did not: `sender-refused`,
 *   `bad-number`, `no-funds`, `bad-key`, `rejected` and `gateway-error`.
 * - `askDelivery(providerId)`, where the gateway must be asked, gives `delivered`, `failed` or null.
 * - `readReport(form)`, where the gateway calls back, gives `{ providerId, status }` or null.
 *
 * @param {{ name: string, account: string, key: string, baseUrl?: string, timeoutMs?: number }} settings
 *   `account` is Hubtel's client id or the Africa's Talking username
 */
function createGateway({ name, ...settings }) {
  if (!GATEWAY_NAMES.includes(name)) {
    throw new Error(`Unknown SMS gateway "${name}". Choose one of: ${GATEWAY_NAMES.join(', ')}.`);
  }
  return FACTORIES[name](settings);
}

module.exports = { GATEWAY_NAMES, createGateway };

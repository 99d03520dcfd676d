// The SMS gateways that an operator can choose between, behind one interface.

const { createAfricasTalking } = require('./africasTalking');
const { createHubtel } = require('./hubtel');

/**
 * No method of a gateway throws.
 * @typedef {object} Gateway
 * @property {(message: { to: string, sender: string, text: string }) => Promise<SendAnswer>} send
 * @property {(providerId: string) => Promise<?Delivery>} [askDelivery] where it must be asked
 * @property {(form: any) => ?{ providerId: string, status: Delivery }} [readReport] where it calls
 *   back. Both give null unless they learn of a final outcome.
 */

/**
 * The error `unknown` means that the message may have gone. The others mean that it did not:
 * `sender-refused`, `bad-number`, `no-funds`, `bad-key`, `rejected` and `gateway-error`.
 * @typedef {{ providerId: string } | { error: string }} SendAnswer
 */

/** @typedef {'delivered' | 'failed'} Delivery */

/**
 * `account` is Hubtel's client id or the Africa's Talking username.
 * @typedef {{ account: string, key: string, baseUrl?: string, timeoutMs?: number }} GatewaySettings
 */

const FACTORIES = { hubtel: createHubtel, africastalking: createAfricasTalking };

const GATEWAY_NAMES = Object.keys(FACTORIES);

/**
 * @param {GatewaySettings & { name: string }} settings `name` is one of GATEWAY_NAMES
 * @returns {Gateway}
 */
function createGateway({ name, ...settings }) {
  if (!GATEWAY_NAMES.includes(name)) {
    throw new Error(`Unknown SMS gateway "${name}". Choose one of: ${GATEWAY_NAMES.join(', ')}.`);
  }
  return FACTORIES[name](settings);
}

module.exports = { GATEWAY_NAMES, createGateway };

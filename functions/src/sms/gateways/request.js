// One HTTP exchange with a gateway, and what its failure says about the message.

const TIMEOUT_MS = 15_000;

const NEVER_CONNECTED = ['ENOTFOUND', 'EAI_AGAIN', 'ECONNREFUSED', 'UND_ERR_CONNECT_TIMEOUT'];

/**
 * Never throws.
 * @param {string} url
 * @param {RequestInit & { timeoutMs?: number }} options
 * @returns {Promise<{ ok: boolean, status?: number, body?: any, turnedAway: boolean }>} `body` is
 *   the reply's JSON, if any. `turnedAway` means that the gateway surely did not act on the
 *   request.
 */
async function request(url, { timeoutMs = TIMEOUT_MS, ...options }) {
  try {
    const response = await fetch(url, {
      ...options,
      // Following a redirect would hand the key and the message to another host.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { ok, status } = response;
    const body = await response.json().catch(() => undefined);
    // Any other 5xx can come from a proxy that gave up while the gateway went on to send.
    return { ok, status, body, turnedAway: !ok && (status < 500 || status === 503) };
  } catch (error) {
    return { ok: false, turnedAway: NEVER_CONNECTED.includes(error.cause?.code) };
  }
}

/**
 * The error for a reply that gives no reason of its own.
 * @param {{ status?: number, turnedAway: boolean }} reply
 * @returns {'bad-key' | 'gateway-error' | 'unknown'}
 */
function unexplained({ status, turnedAway }) {
  if (status === 401) return 'bad-key';
  return turnedAway ? 'gateway-error' : 'unknown';
}

/**
 * Whether a value from a gateway can stand as a message's id.
 * @param {unknown} value
 * @returns {boolean}
 */
const isMessageId = (value) => typeof value === 'string' && value !== '';

module.exports = { isMessageId, request, unexplained };

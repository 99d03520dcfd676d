// Hubtel's SMS API. Its codes are listed at hubtel.readme.io/reference/response-code.

const { isMessageId, request, unexplained } = require('./request');

const ERROR_BY_SUBCODE = new Map([
  [1, 'bad-number'],
  [2, 'sender-refused'],
  [3, 'rejected'], // too long
  [4, 'rejected'], // no route
  [5, 'rejected'], // bad delivery time
  [6, 'rejected'], // content
  [7, 'rejected'], // parameter not allowed
  [8, 'rejected'], // parameter not valid
  [12, 'no-funds'],
  [100, 'rejected'], // malformed
]);

const ERROR_BY_HTTP_STATUS = new Map([
  [402, 'no-funds'],
  [403, 'rejected'], // the recipient has opted out
  [500, 'gateway-error'],
  [502, 'gateway-error'],
]);

const UNDELIVERED = /^(failed|undeliver|rejected|expired|blacklisted|unrout|nack)/i;

/** @param {GatewaySettings} settings @returns {Gateway} */
function createHubtel({ account, key, baseUrl = 'https://sms.hubtel.com', timeoutMs }) {
  const headers = {
    Accept: 'application/json',
    Authorization: `Basic ${Buffer.from(`${account}:${key}`).toString('base64')}`,
  };

  return {
    async send({ to, sender, text }) {
      const reply = await request(`${baseUrl}/v1/messages/send`, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify({ From: sender, To: to.replace('+', ''), Content: text }),
        timeoutMs,
      });
      const { status, messageId } = reply.body ?? {};
      if (reply.ok && status === 0 && isMessageId(messageId)) return { providerId: messageId };
      // A 5xx with no JSON may be a proxy's, and says nothing of what Hubtel did.
      if (reply.status >= 500 && !reply.body) return { error: unexplained(reply) };
      const reason = ERROR_BY_SUBCODE.get(status) ?? ERROR_BY_HTTP_STATUS.get(reply.status);
      return { error: reason ?? unexplained(reply) };
    },

    async askDelivery(providerId) {
      const url = `${baseUrl}/v1/messages/${encodeURIComponent(providerId)}`;
      const { ok, body } = await request(url, { headers, timeoutMs });
      if (!ok || typeof body?.status !== 'string') return null;
      if (body.status === 'Delivered') return 'delivered';
      return UNDELIVERED.test(body.status) ? 'failed' : null;
    },
  };
}

module.exports = { createHubtel };

// Africa's Talking's bulk SMS API, and the delivery reports that it posts back.

const { isMessageId, request, unexplained } = require('./request');

// Processed, sent and queued.
const ACCEPTED = [100, 101, 102];

const ERROR_BY_CODE = new Map([
  [401, 'rejected'], // held as a risk
  [402, 'sender-refused'],
  [403, 'bad-number'],
  [404, 'bad-number'],
  [405, 'no-funds'],
  [406, 'rejected'], // the recipient has opted out
  [407, 'rejected'], // no route
  [409, 'rejected'], // do not disturb
  [500, 'gateway-error'],
  [501, 'gateway-error'],
  [502, 'gateway-error'],
]);

// Sent, Submitted and Buffered are still on their way.
const OUTCOMES = new Map([
  ['Success', 'delivered'],
  ['Failed', 'failed'],
  ['Rejected', 'failed'],
  ['AbsentSubscriber', 'failed'],
  ['Expired', 'failed'],
]);

/** @param {GatewaySettings} settings @returns {Gateway} */
function createAfricasTalking({
  account,
  key,
  baseUrl = 'https://api.africastalking.com',
  timeoutMs,
}) {
  return {
    async send({ to, sender, text }) {
      const reply = await request(`${baseUrl}/version1/messaging`, {
        method: 'POST',
        headers: { Accept: 'application/json', apikey: key },
        body: new URLSearchParams({
          username: account,
          to,
          message: text,
          from: sender,
          bulkSMSMode: 1,
        }),
        timeoutMs,
      });
      const { Message, Recipients } = reply.body?.SMSMessageData ?? {};
      const { statusCode, messageId } = Recipients?.[0] ?? {};
      if (ACCEPTED.includes(statusCode) && isMessageId(messageId)) return { providerId: messageId };
      if (Message === 'InvalidSenderId') return { error: 'sender-refused' };
      return { error: ERROR_BY_CODE.get(statusCode) ?? unexplained(reply) };
    },

    readReport(form) {
      const status = OUTCOMES.get(form?.status);
      return status && isMessageId(form.id) ? { providerId: form.id, status } : null;
    },
  };
}

module.exports = { createAfricasTalking };

// Both SMS gateways against a loopback server that gives each documented reply, and some broken ones.

const { once } = require('node:events');
const { createServer } = require('node:http');
const { text: readText } = require('node:stream/consumers');
const { GATEWAY_NAMES, createGateway } = require('../../functions/src/sms/gateways');

const MESSAGE = { to: '+233241234567', sender: 'AMAFUNERAL', text: 'GHS 50 "Ama" &to=1+2\n' };

let server;
let baseUrl;
let requests;
let respond;

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request).catch(() => null) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => server.close().closeAllConnections());

const gateway = (name, more) =>
  createGateway({ name, account: 'nkae', key: 'key', baseUrl, ...more });

function answer(status, body) {
  respond = (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

test('an unknown gateway is refused, with the choices', () => {
  expect(() => gateway('constructor')).toThrow('hubtel, africastalking');
});

describe('Hubtel', () => {
  test('posts JSON with Basic authorisation', async () => {
    answer(201, { status: 0, messageId: 'm-1' });
    expect(await gateway('hubtel').send(MESSAGE)).toEqual({ providerId: 'm-1' });
    const headers = {
      authorization: `Basic ${btoa('nkae:key')}`,
      'content-type': 'application/json',
    };
    expect(requests).toMatchObject([{ method: 'POST', url: '/v1/messages/send', headers }]);
    expect(JSON.parse(requests[0].body)).toEqual({
      From: 'AMAFUNERAL',
      To: '233241234567',
      Content: MESSAGE.text,
    });
  });

  test.each([
    [201, 1, 'bad-number'],
    [201, 2, 'sender-refused'],
    ...[3, 100].map((status) => [201, status, 'rejected']),
    ...[4, 5, 6, 7, 8].map((status) => [400, status, 'rejected']),
    [400, 12, 'no-funds'],
    [402, undefined, 'no-funds'],
    [403, undefined, 'rejected'],
    ...[404, 500, 502].map((http) => [http, undefined, 'gateway-error']),
    ...[undefined, 0].map((status) => [401, status, 'bad-key']),
    [201, 77, 'unknown'],
  ])('HTTP %s with status %s is %s', async (http, status, error) => {
    answer(http, { status, messageId: 'm-1' });
    expect(await gateway('hubtel').send(MESSAGE)).toEqual({ error });
  });

  test('a 502 that is not Hubtel’s own may have been sent', async () => {
    answer(502, undefined);
    expect(await gateway('hubtel').send(MESSAGE)).toEqual({ error: 'unknown' });
  });

  test.each([
    [200, { status: 'Delivered' }, 'delivered'],
    [200, { status: 'Undeliverable' }, 'failed'],
    [200, { status: 'Rejected' }, 'failed'],
    [200, { status: 'Sent' }, null],
    [200, '<html>', null],
    [404, { status: 'Failed' }, null],
  ])('asked about delivery, HTTP %s %j is %s', async (http, body, outcome) => {
    answer(http, body);
    expect(await gateway('hubtel').askDelivery('a/b?c')).toBe(outcome);
    expect(requests).toMatchObject([{ method: 'GET', url: '/v1/messages/a%2Fb%3Fc' }]);
    expect(requests[0].headers.authorization).toMatch(/^Basic /);
  });

  test('asked about delivery, silence tells nothing', async () => {
    respond = () => {};
    expect(await gateway('hubtel', { timeoutMs: 100 }).askDelivery('m-1')).toBeNull();
  });
});

describe("Africa's Talking", () => {
  const answerCode = (statusCode, messageId) =>
    answer(201, { SMSMessageData: { Recipients: [{ statusCode, messageId }] } });

  test.each([100, 101, 102])('posts a form, and code %s is accepted', async (code) => {
    answerCode(code, 'ATXid_1');
    expect(await gateway('africastalking').send(MESSAGE)).toEqual({ providerId: 'ATXid_1' });
    const headers = { apikey: 'key', accept: 'application/json' };
    expect(requests).toMatchObject([{ method: 'POST', url: '/version1/messaging', headers }]);
    expect(requests[0].headers['content-type']).toMatch('application/x-www-form-urlencoded');
    expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
      username: 'nkae',
      to: MESSAGE.to,
      from: 'AMAFUNERAL',
      message: MESSAGE.text,
      bulkSMSMode: '1',
    });
  });

  test.each([
    [402, 'sender-refused'],
    [403, 'bad-number'],
    [404, 'bad-number'],
    [405, 'no-funds'],
    ...[401, 406, 407, 409].map((code) => [code, 'rejected']),
    ...[500, 501, 502].map((code) => [code, 'gateway-error']),
    [777, 'unknown'],
  ])('code %s is %s', async (code, error) => {
    answerCode(code, 'None');
    expect(await gateway('africastalking').send(MESSAGE)).toEqual({ error });
  });

  test('InvalidSenderId with no recipients is a refused sender', async () => {
    answer(201, { SMSMessageData: { Message: 'InvalidSenderId', Recipients: [] } });
    expect(await gateway('africastalking').send(MESSAGE)).toEqual({ error: 'sender-refused' });
  });

  test.each([
    ['Success', 'delivered'],
    ...['Failed', 'Rejected', 'AbsentSubscriber', 'Expired'].map((said) => [said, 'failed']),
  ])('a report of %s is %s', (said, status) => {
    const report = gateway('africastalking').readReport({ id: 'ATXid_1', status: said });
    expect(report).toEqual({ providerId: 'ATXid_1', status });
  });

  test.each([
    ...['Sent', 'Submitted', 'Buffered', 'toString'].map((status) => ({ id: 'ATXid_1', status })),
    ...[undefined, '', ['a', 'b']].map((id) => ({ id, status: 'Success' })),
    undefined,
  ])('the report %j settles nothing', (form) => {
    expect(gateway('africastalking').readReport(form)).toBeNull();
  });
});

describe.each(GATEWAY_NAMES)('%s on a bad line', (name) => {
  test.each([
    ...['<html>', '', 'null', '{}', '{"status":0}'].map((body) => [200, body, 'unknown']),
    [401, 'The supplied authentication is invalid', 'bad-key'],
    [503, '<html>', 'gateway-error'],
    [504, '<html>', 'unknown'],
  ])('HTTP %s %j is %s', async (http, body, error) => {
    answer(http, body);
    expect(await gateway(name).send(MESSAGE)).toEqual({ error });
  });

  test.each([
    ['silence', () => {}],
    ['a reply that stalls', (response) => response.writeHead(201).write('{')],
    ['a broken connection', (response) => response.destroy()],
  ])('after %s the outcome is unknown', async (_, behaviour) => {
    respond = behaviour;
    expect(await gateway(name, { timeoutMs: 200 }).send(MESSAGE)).toEqual({ error: 'unknown' });
  });

  test('a refused connection surely sent nothing', async () => {
    await once(server.close(), 'close');
    expect(await gateway(name).send(MESSAGE)).toEqual({ error: 'gateway-error' });
  });

  test('a redirect is not followed', async () => {
    respond = (response) => response.writeHead(307, { location: `${baseUrl}/elsewhere` }).end();
    expect(await gateway(name).send(MESSAGE)).toEqual({ error: 'gateway-error' });
    expect(requests).toHaveLength(1);
  });
});

// Signing in by code.

import { anyPhone } from '../../dev/backend/world';
import { DAY_MS } from '../../functions/domain/time';
import { isolatedWorld, outcomeOf } from '../support/server';

const phone = '024 123 4567';
let world;

beforeEach(() => {
  world = isolatedWorld();
  world.ctx.log = () => {};
  // From the start of a day, so that no test runs across midnight, when caps start again.
  world.stopClockAt(Math.ceil(Date.now() / DAY_MS) * DAY_MS);
});
afterEach(() => world.close());

const request = (number = phone) => outcomeOf(world.call('requestCode', { phone: number }));
const verify = (code) => outcomeOf(world.call('verifyCode', { phone, code }));
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

async function newCode() {
  expect(await request()).toBe('ok');
  return world.sent.at(-1).text.slice(0, 6);
}

test('a code signs in once, and is stored only as a hash that expires', async () => {
  const code = await newCode();
  expect(world.sent).toMatchObject([{ to: '+233241234567', sender: 'Nkae' }]);
  const stored = Object.values(await world.dump());
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`\\b${code}\\b|241234567`));
  expect(stored.filter(({ expiresAt }) => !expiresAt.toMillis())).toEqual([]);

  const { profile } = await world.call('verifyCode', {
    phone: '+233241234567',
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  expect(profile).toMatchObject({ phone: '+233241234567', displayName: '', hasPassword: false });
  expect(await verify(code)).toBe('code-expired');
});

test('of the same code sent five times at once, one signs in', async () => {
  const outcomes = await Promise.all(
    Array(5)
      .fill(await newCode())
      .map(verify),
  );
  expect(outcomes.filter((each) => each === 'ok')).toHaveLength(1);
});

test('a code lasts five minutes', async () => {
  const code = await newCode();
  world.skip(290_000);
  expect(await verify(otherThan(code))).toBe('code-wrong');
  world.skip(10_000);
  expect(await verify(code)).toBe('code-expired');
});

test('the third attempt can succeed, and a fourth cannot', async () => {
  for (const [wrong, outcome] of [
    [2, 'ok'],
    [3, 'code-attempts-used'],
  ]) {
    const code = await newCode();
    for (let tried = 1; tried <= wrong; tried += 1) await verify(otherThan(code, tried));
    expect(await verify(code)).toBe(outcome);
  }
});

test('parallel guesses get three attempts between them', async () => {
  const code = await newCode();
  const outcomes = await Promise.all([1, 2, 3, 4, 5, 6].map((by) => verify(otherThan(code, by))));
  expect(outcomes.filter((each) => each === 'code-wrong')).toHaveLength(2);
  expect(await verify(code)).toBe('code-attempts-used');
});

test('a resend waits 60 seconds, and replaces the earlier code', async () => {
  const first = await newCode();
  world.skip(50_000);
  expect(await Promise.all([request(), request()])).toEqual([
    'code-resend-wait',
    'code-resend-wait',
  ]);
  world.skip(10_000);
  const second = await newCode();
  expect(await verify(first === second ? otherThan(first) : first)).toBe('code-wrong');
  expect(await verify(second)).toBe('ok');
});

test('after the day’s ten codes, whoever asked for them, a number gets one an hour', async () => {
  for (let sent = 0; sent < 11; sent += 1) {
    await newCode();
    world.skip(60_000);
  }
  await expect(world.call('requestCode', { phone })).rejects.toMatchObject({
    code: 'code-hourly-cap',
    params: { minutes: 49 },
  });
  world.skip(49 * 60_000);
  expect(await request()).toBe('ok');
  world.skip(60_000);
  expect(await request()).toBe('code-hourly-cap');
});

test.each([
  ['codesPerAddress', async () => anyPhone()],
  ['codesToNewNumbers', async () => anyPhone()],
  ['codesOverall', async () => (await world.person('Ama')).phone],
])('the cap on %s holds across phones, for an hour at most', async (cap, newPhone) => {
  world.setCaps({ [cap]: 2 });
  const outcomes = await Promise.all([1, 2, 3, 4].map(() => newPhone().then(request)));
  expect(outcomes.sort()).toEqual(['codes-paused', 'ok', 'ok', 'ok']);
  world.skip(60 * 60_000);
  expect(await request(await newPhone())).toBe('ok');
});

test('unknown numbers cannot use up the codes of members and the invited', async () => {
  const [owner, invited] = [await world.person('Ama'), anyPhone()];
  const eventId = await world.event(owner);
  await owner.call('inviteMember', { eventId, phone: invited, role: 'agent' });
  world.setCaps({ codesPerAddress: 2, codesToNewNumbers: 2, codesOverall: 2 });
  const strangers = await Promise.all([1, 2, 3, 4].map(() => request(anyPhone())));
  expect(strangers).toContain('codes-paused');
  expect([await request(owner.phone), await request(invited)]).toEqual(['ok', 'ok']);
});

test.each([
  ['gateway-error', 'code-gateway-down'],
  ['no-funds', 'code-no-credit'],
  ['bad-key', 'code-not-set-up'],
  ['sender-refused', 'code-not-set-up'],
  ['bad-number', 'code-bad-number'],
  ['rejected', 'code-rejected'],
])('a code stopped by %s is refused as %s, and costs nothing', async (error, refusal) => {
  world.setCaps({ codesPerPhone: 1, codesPerAddress: 1, codesToNewNumbers: 1 });
  const { gateway } = world.ctx;
  world.ctx.gateway = { send: async () => ({ error }) };
  const outcomes = [await request(), await request(), await request()];
  world.ctx.gateway = gateway;
  expect([...outcomes, await request()]).toEqual([refusal, refusal, refusal, 'ok']);
});

test('a resend that fails leaves the earlier code working', async () => {
  const code = await newCode();
  world.skip(60_000);
  world.ctx.gateway = { send: async () => ({ error: 'gateway-error' }) };
  await request();
  expect(await verify(code)).toBe('ok');
});

test('an outage gives no free guesses', async () => {
  world.ctx.gateway = {
    async send({ text }) {
      await verify(otherThan(text.slice(0, 6)));
      return { error: 'gateway-error' };
    },
  };
  await request();
  expect(await request()).toBe('code-resend-wait');
});

test('only Ghanaian mobiles are texted', async () => {
  expect(await request('+44 7400 123456')).toBe('phone-not-ghana-mobile');
  expect(await request('0302123456')).toBe('phone-not-ghana-mobile');
  expect(await request({ not: 'text' })).toBe('not-text');
  expect(world.sent).toEqual([]);
});

const postDeletion = (body) => world.page('deleteMyAccount', { method: 'POST', body });

test('a sign-in code does not delete an account', async () => {
  const person = await world.person('Ama', phone);
  const { html } = await postDeletion({ phone, code: await newCode(), confirmation: 'DELETE' });
  expect(html).toContain('Not deleted');
  expect(await outcomeOf(person.call('checkSession'))).toBe('ok');
});

test('a sign-in code and a deletion code within a minute both work', async () => {
  const signInCode = await newCode();
  expect((await postDeletion({ phone })).status).toBe(200);
  const code = world.sent[1].text.slice(0, 6);
  expect(await verify(signInCode)).toBe('ok');
  expect((await postDeletion({ phone, code, confirmation: 'DELETE' })).status).toBe(200);
});

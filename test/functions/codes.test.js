// Signing in by code.

import { anyPhone } from '../../dev/backend/world';
import { DAY_MS } from '../../functions/domain/time';
import { isolatedWorld, outcomeOf } from '../support/server';

const phone = '024 123 4567';
let world;

beforeEach(() => {
  world = isolatedWorld();
  // From the start of a day, so that no test runs across midnight, when caps start again.
  world.skip(DAY_MS - (Date.now() % DAY_MS));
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

test('a phone gets ten codes a day', async () => {
  for (let sent = 0; sent < 10; sent += 1) {
    await newCode();
    world.skip(60_000);
  }
  expect(await request()).toBe('code-daily-cap');
  world.skip(DAY_MS);
  expect(await request()).toBe('ok');
});

test.each(['codesPerAddress', 'codesOverall'])('the cap on %s holds across phones', async (cap) => {
  world.setCaps({ [cap]: 2 });
  const outcomes = await Promise.all([1, 2, 3].map(() => request(anyPhone())));
  expect(outcomes.sort()).toEqual(['codes-paused', 'ok', 'ok']);
});

test('only Ghanaian mobiles are texted, and a code that was not sent can be asked for again', async () => {
  expect(await request('+44 7400 123456')).toBe('phone-not-ghana-mobile');
  expect(await request('0302123456')).toBe('phone-not-ghana-mobile');
  expect(await request({ not: 'text' })).toBe('not-text');
  expect([await request('0241234000'), await request('0241234000')]).toEqual([
    'code-not-sent',
    'code-not-sent',
  ]);
  expect(world.sent).toEqual([]);
});

test('a sign-in code does not delete an account', async () => {
  const person = await world.person('Ama', phone);
  const body = { phone, code: await newCode(), confirmation: 'DELETE' };
  expect((await world.page('deleteMyAccount', { method: 'POST', body })).html).toContain(
    'That code is wrong',
  );
  expect(await outcomeOf(person.call('checkSession'))).toBe('ok');
});

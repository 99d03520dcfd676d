// Passwords and their limits.

import { randomUUID } from 'node:crypto';
import { anyPhone } from '../../dev/backend/world';
import { outcomeOf, sceneTest } from '../support/server';

const password = randomUUID();

const signIn = (world, phone, typed) =>
  outcomeOf(world.call('signInWithPassword', { phone, password: typed }));

sceneTest(
  'a password is 8 to 128 characters, uncommon, and stored as a hash',
  async ({ world, agent }) => {
    const refused = {
      seven77: 'password-too-short',
      ['xyz'.repeat(43)]: 'password-too-long',
      Password123: 'password-common',
      iloveyou: 'password-common',
      ｐａｓｓｗｏｒｄ: 'password-common',
      abababab: 'password-common',
      [agent.phone.replace('+233', '0')]: 'password-common',
    };
    for (const [typed, code] of Object.entries(refused)) {
      expect(await outcomeOf(agent.call('setPassword', { password: typed }))).toBe(code);
    }
    expect((await agent.call('setPassword', { password })).profile.hasPassword).toBe(true);
    expect(JSON.stringify(await world.dump())).not.toContain(password);
    expect(await signIn(world, agent.phone, password)).toBe('ok');
  },
);

sceneTest(
  'a change needs the old password, and ends every other sign-in',
  async ({ world, agent }) => {
    const first = world.holderOf(await agent.call('setPassword', { password }));
    const next = randomUUID();
    expect(await outcomeOf(first.call('setPassword', { password: next }))).toBe(
      'current-password-wrong',
    );
    const second = world.holderOf(
      await first.call('setPassword', { password: next, currentPassword: password }),
    );
    const states = await Promise.all(
      [agent, first, second].map((each) => outcomeOf(each.call('checkSession'))),
    );
    expect(states).toEqual(['signed-out', 'signed-out', 'ok']);
    expect(await signIn(world, agent.phone, password)).toBe('password-wrong');
  },
);

sceneTest(
  'five failures bring a growing wait, the same for a phone with no account',
  async ({ world, agent }) => {
    await agent.call('setPassword', { password });
    for (const phone of [anyPhone(), agent.phone]) {
      for (let tried = 0; tried < 3; tried += 1)
        expect(await signIn(world, phone, 'guess')).toBe('password-wrong');
      const atOnce = await Promise.all([1, 2, 3].map(() => signIn(world, phone, 'guess')));
      expect(atOnce.sort()).toEqual(['password-wait', 'password-wrong', 'password-wrong']);
    }
    expect(await signIn(world, agent.phone, password)).toBe('password-wait');
    world.skip(60_000);
    expect(await signIn(world, agent.phone, 'guess')).toBe('password-wrong');
    world.skip(60_000);
    expect(await signIn(world, agent.phone, password)).toBe('password-wait');
    world.skip(60_000);
    expect(await signIn(world, agent.phone, password)).toBe('ok');
  },
);

sceneTest(
  'a reset needs a fresh code, which a weak password does not use up',
  async ({ world, agent: { phone } }) => {
    const reset = (code, typed) =>
      outcomeOf(world.call('resetPassword', { phone, code, password: typed }));
    await world.call('requestCode', { phone });
    const code = world.sent[0].text.slice(0, 6);
    expect(await reset(code, 'password')).toBe('password-common');
    expect(await reset(code, password)).toBe('ok');
    expect(await reset(code, randomUUID())).toBe('code-expired');
    expect(await signIn(world, phone, password)).toBe('ok');
  },
);

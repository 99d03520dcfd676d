// A reply that comes after its user has gone signs nobody in, and nobody out.

import { randomUUID } from 'node:crypto';
import { checkSession } from '../../src/store/server';
import {
  learnSessionId,
  resetPassword,
  setPassword,
  signInWithCode,
  signInWithPassword,
} from '../../src/store/session/operations';
import { signOut } from '../../src/store/session/signOut';
import { selectProfile, selectUid } from '../../src/store/session/slice';
import { editStored, expectSoon, gate, phoneTest, sessionsOf, stall } from './scene';

const password = randomUUID();

/** Who is signed in: in the app, in Auth, and after a restart. */
async function expectUser(phone, uid) {
  const now = [phone.select(selectUid), phone.holder?.uid];
  await phone.restart();
  expect([...now, phone.select(selectUid)]).toEqual([uid, uid, uid]);
}

/** Like `stall`, for Auth's exchange of the token that the server answered with. */
async function stallAuth(phone, thunk) {
  const { reached, open, pass } = gate();
  phone.carryToken = pass;
  const outcome = phone.run(thunk);
  await reached;
  phone.carryToken = null;
  return () => open() ?? outcome;
}

describe.each([
  ['the server', stall],
  ['Auth', stallAuth],
])('a late reply from %s', (_, hold) => {
  phoneTest('to a change of password does not undo a sign-out', async ({ world, agent, phone }) => {
    const finish = await hold(phone, setPassword({ password }));
    await phone.run(signOut());
    await finish();
    await expectSoon(() => sessionsOf(world, agent), []);
    await expectUser(phone, undefined);
  });

  for (const [name, signIn] of Object.entries({
    signInWithCode,
    signInWithPassword,
    resetPassword,
  })) {
    phoneTest(`to ${name} signs nobody in once its screen is left`, async (scene) => {
      const { world, organiser, phone } = scene;
      const { profile } = await organiser.call('setPassword', { password });
      await phone.run(signOut());
      const code = await phone.codeFor(organiser);
      const typed = name === 'signInWithCode' ? code : { ...code, password };
      let isPresent = true;
      const finish = await hold(
        phone,
        signIn(typed, () => isPresent),
      );
      isPresent = false;
      expect(await finish()).toBe('ok');
      const others = name === 'resetPassword' ? [] : [profile.sessionId];
      await expectSoon(() => sessionsOf(world, organiser), others);
      await expectUser(phone, undefined);
    });
  }

  phoneTest('does not displace the next person', async ({ eventId, organiser, phone }) => {
    const finish = await hold(phone, setPassword({ password }));
    await phone.run(signOut());
    const letIn = await stall(phone, signInWithCode(await phone.codeFor(organiser)));
    const next = letIn();
    await new Promise((resolve) => setTimeout(resolve, 100));
    await Promise.all([finish(), next]);
    await expectUser(phone, organiser.uid);
    expect(await phone.open(eventId)).toBe('ok');
  });
});

phoneTest('a sign-in whose token Auth never takes is not left listed', async (scene) => {
  const { world, agent, phone } = scene;
  await phone.run(signOut());
  const failure = { name: 'FirebaseError', code: 'auth/network-request-failed' };
  phone.carryToken = () => Promise.reject(failure);
  expect(await phone.signIn()).toBe('unreachable');
  await expectSoon(() => sessionsOf(world, agent), []);
});

phoneTest('the refusal of an earlier sign-in does not end the next', async (scene) => {
  const { world, agent, phone } = scene;
  const signInAgain = () => phone.run(signOut()).then(() => phone.signIn());
  await signInAgain();
  const finish = await stall(phone, checkSession(), { unsent: true });
  await signInAgain();
  await expectSoon(() => sessionsOf(world, agent), [phone.holder.claims.gen]);
  await finish();
  await expectUser(phone, agent.uid);
});

phoneTest(
  'a change of password that is tried again before its reply still lands',
  async (scene) => {
    const { eventId, agent, phone } = scene;
    const finish = await stall(phone, setPassword({ password }));
    expect(await phone.run(setPassword({ password }))).toBe('signed-out');
    await phone.run(checkSession());
    await finish();
    await expectUser(phone, agent.uid);
    expect(await phone.open(eventId)).toBe('ok');
  },
);

phoneTest('the id of an earlier sign-in is not taken for that of the next', async ({ phone }) => {
  editStored(phone, 'session', (text) => text.replace(/,"sessionId":"[^"]+"/, ''));
  await phone.restart();
  const finish = await stall(phone, learnSessionId());
  await phone.run(signOut());
  await phone.signIn();
  await finish();
  expect(phone.select(selectProfile).sessionId).toBe(phone.holder.claims.gen);
});

// The phones on which an account is signed in.

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../functions/domain/time';
import { outcomeOf, sceneTest, twice } from '../support/server';
import { beforeTransaction } from './breaking';
import { ENDED, LIVE, byCode, byPassword, signOut, statesOf } from './signingIn';

const password = randomUUID();
const TECNO = { phoneId: 'tecno', phoneName: 'Tecno Spark' };
const ITEL = { phoneId: 'itel', phoneName: 'itel A70' };

const newsOf = async ({ inbox }, person) =>
  (await inbox(person, 'account')).map(({ message, values }) => values.phoneName ?? message).sort();

sceneTest(
  'a sign-in with the old password does not outlive a reset that overtakes it',
  async ({ world, agent }) => {
    await agent.call('setPassword', { password });
    let owner;
    // The first transaction counts the attempt, and the second opens the sign-in.
    beforeTransaction(world, 2, async () => {
      owner = await byCode(world, agent.phone, { password: randomUUID() });
    });
    expect(await outcomeOf(byPassword(world, agent.phone, password))).toBe('password-wrong');
    expect(await statesOf(world, owner)).toEqual([LIVE]);
  },
);

sceneTest(
  'a phone that is signed out while it saves a password sets none',
  async ({ world, agent }) => {
    const lost = await byCode(world, agent.phone, TECNO);
    beforeTransaction(world, 1, () => signOut(agent, lost));
    expect(await outcomeOf(lost.call('setPassword', { password }))).toBe('signed-out');
    expect(await statesOf(world, agent)).toEqual([LIVE]);
    expect(await outcomeOf(byPassword(world, agent.phone, password))).toBe('password-wrong');
  },
);

sceneTest(
  'signing out ends that phone’s token for good, and no other’s',
  async ({ world, agent }) => {
    const first = await byCode(world, agent.phone, TECNO);
    await twice(() => signOut(world, first));
    const second = await byCode(world, agent.phone, TECNO);
    await signOut(world, first);
    expect(await statesOf(world, first, second, agent)).toEqual([ENDED, LIVE, LIVE]);
  },
);

sceneTest(
  'the list has this phone first, then the latest used, and loses one that is signed out',
  async ({ world, agent }) => {
    const lost = await byCode(world, agent.phone, TECNO);
    const mine = await byCode(world, agent.phone, ITEL);
    world.skip(2 * DAY_MS);
    await agent.call('checkSession');
    const { phones } = await mine.call('listPhones');
    const times = { signedInAt: expect.any(Number), usedAt: expect.any(Number) };
    expect(phones).toEqual([
      { ...times, sessionId: mine.claims.gen, phoneName: ITEL.phoneName, isThis: true },
      { ...times, sessionId: agent.claims.gen, phoneName: null, isThis: false },
      { ...times, sessionId: lost.claims.gen, phoneName: TECNO.phoneName, isThis: false },
    ]);
    const daysUsed = ({ signedInAt, usedAt }) => Math.round((usedAt - signedInAt) / DAY_MS);
    expect(phones.map(daysUsed)).toEqual([2, 2, 0]);

    await signOut(mine, lost);
    expect((await mine.call('listPhones')).phones).toEqual(phones.slice(0, 2));
    expect(await statesOf(world, lost, mine)).toEqual([ENDED, LIVE]);
  },
);

sceneTest('the inbox tells of a new phone or password, but not of a return', async (scene) => {
  const { world, agent } = scene;
  expect(await newsOf(scene, agent)).toEqual([]);
  await byCode(world, agent.phone, TECNO);
  await agent.call('setPassword', { password });
  expect(await newsOf(scene, agent)).toEqual([TECNO.phoneName, 'newPassword']);

  const earlier = await byPassword(world, agent.phone, password, TECNO);
  const later = await byPassword(world, agent.phone, password, TECNO);
  // A sign-out made with no signal is sent only after the next sign-in.
  await signOut(later, earlier);
  await signOut(later, later);
  await signOut(world, await byPassword(world, agent.phone, password, TECNO));
  await byPassword(world, agent.phone, password, TECNO);
  await byPassword(world, agent.phone, password, ITEL);
  expect(await newsOf(scene, agent)).toEqual([TECNO.phoneName, ITEL.phoneName, 'newPassword']);
});

sceneTest('a lost phone that was signed out is a new phone if it comes back', async (scene) => {
  const { world, agent } = scene;
  const first = await byCode(world, agent.phone, TECNO);
  const lost = world.holderOf(await first.call('setPassword', { password }));
  await signOut(await byPassword(world, agent.phone, password, ITEL), lost);
  await byCode(world, agent.phone, TECNO);
  expect(await newsOf(scene, agent)).toEqual([
    TECNO.phoneName,
    TECNO.phoneName,
    ITEL.phoneName,
    'newPassword',
  ]);
});

/** Puts a person's account back as format 1 stored it. */
async function toFormat1(world, { uid, claims }) {
  const { passwordHash } = await world.read(`accounts/${uid}`);
  await world.ctx.db.doc(`accounts/${uid}`).set({ generation: claims.gen, passwordHash });
}

sceneTest(
  'an account in format 1 keeps its sign-in and password, and can be signed out',
  async ({ world, agent }) => {
    const old = world.holderOf(await agent.call('setPassword', { password }));
    await toFormat1(world, old);
    expect(await statesOf(world, old, agent)).toEqual([LIVE, ENDED]);
    const fresh = await byPassword(world, agent.phone, password, TECNO);
    expect(await world.read(`accounts/${agent.uid}`)).not.toHaveProperty('generation');
    expect(await statesOf(world, old, fresh)).toEqual([LIVE, LIVE]);
    await signOut(fresh, old);
    expect(await statesOf(world, old, fresh)).toEqual([ENDED, LIVE]);
  },
);

sceneTest(
  'an account in format 1 is dormant after 180 days, unless its phone has been in use',
  async ({ world, agent, announcer }) => {
    await Promise.all([agent, announcer].map((person) => toFormat1(world, person)));
    world.skip(180 * DAY_MS);
    await announcer.call('checkSession');
    expect(await outcomeOf(byCode(world, agent.phone, TECNO))).toBe('account-dormant');
    expect(await outcomeOf(byCode(world, announcer.phone, TECNO))).toBe('ok');
  },
);

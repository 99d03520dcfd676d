// An account that has lain unused for so long that its number may have a new holder.

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../functions/domain/time';
import { outcomeOf, sceneTest } from '../support/server';
import { beforeTransaction } from './breaking';
import { ENDED, LIVE, byCode, byPassword, statesOf } from './signingIn';

const password = randomUUID();
const HOUR_MS = DAY_MS / 24;
const IDLE_MS = 180 * DAY_MS;
const honoree = 'Obaapanin Akosua Gyamfua Boateng';

/** Sends a right code, which must not be enough, and gives the two ways to go on. */
async function challenge(world, phone, data) {
  const refusal = await byCode(world, phone, data).catch((error) => error);
  expect(refusal.code).toBe('account-dormant');
  const send = (name, more) =>
    world.call(name, { phone, ...refusal.params, ...data, ...more }).then(world.holderOf);
  return {
    prove: (answer, more) => send('proveAccount', { answer, ...more }),
    startAfresh: (more) => send('startAfresh', more),
  };
}

sceneTest(
  'after 180 days unused, a code or a reset opens an account only on a phone that it knows',
  async ({ world, organiser, agent, announcer }) => {
    const attempt = ({ phone }, data) => outcomeOf(byCode(world, phone, data));
    await byCode(world, organiser.phone, { phoneId: 'own' });
    world.skip(IDLE_MS - HOUR_MS);
    expect(await attempt(agent)).toBe('ok');
    await announcer.call('checkSession');
    world.skip(HOUR_MS);
    expect(await attempt(announcer)).toBe('ok');
    for (const data of [{}, { phoneId: 'other' }, { phoneId: 'other', password }]) {
      expect(await attempt(organiser, data)).toBe('account-dormant');
      world.skip(HOUR_MS);
    }
    expect(await outcomeOf(byPassword(world, organiser.phone, password))).toBe('password-wrong');
    expect(await attempt(organiser, { phoneId: 'own' })).toBe('ok');
  },
);

sceneTest('a code alone does not delete it on the web', async ({ world, agent }) => {
  const post = (body) =>
    world.page('deleteMyAccount', { method: 'POST', body: { phone: agent.phone, ...body } });
  world.skip(IDLE_MS);
  await post();
  const { html } = await post({ code: world.sent.at(-1).text.slice(0, 6), confirmation: 'DELETE' });
  expect(await statesOf(world, agent)).toEqual([LIVE]);
  expect(html).toContain('has not been used for six months');
});

sceneTest(
  'an honoree’s name opens it, spelling forgiven, and finishes a reset',
  async ({ world, organiser }) => {
    await world.event(organiser, { honoree });
    for (const answer of [honoree, 'esi  BOATENG', 'Madam Jamfua Boteng', 'Akosua Adu Boateng']) {
      world.skip(IDLE_MS);
      const { prove } = await challenge(world, organiser.phone, { password });
      expect((await prove(answer)).uid).toBe(organiser.uid);
    }
    const again = await byPassword(world, organiser.phone, password);
    expect(await statesOf(world, organiser, again)).toEqual([ENDED, LIVE]);
  },
);

sceneTest(
  'ten wrong names end the guessing for good, and leave the password',
  async ({ world, organiser, agent, as, event }) => {
    await as(organiser, 'updateEvent', { ...(await event()), honoree });
    await world.event(agent, { honoree: 'Kwame Antwi' });
    await organiser.call('setPassword', { password });
    world.skip(IDLE_MS);
    const guess = async (...answers) => {
      world.skip(DAY_MS);
      const { prove } = await challenge(world, organiser.phone);
      const leftAfter = (answer) =>
        prove(answer).then(
          () => 'ok',
          ({ code, params }) => params.count ?? code,
        );
      return (await Promise.all(answers.map(leftAfter))).sort();
    };
    const many = 'Akosua Boateng Mensah Owusu';
    expect(await guess('Boateng', 'Obaapanin', 'Funeral', 'Kwame Antwi', many)).toEqual([
      5, 6, 7, 8, 9,
    ]);
    for (const left of [4, 3, 2, 1, 'guesses-used']) expect(await guess('Yaa Adu')).toEqual([left]);
    expect(await guess(honoree)).toEqual(['guesses-used']);
    expect(await guess(password)).toEqual(['ok']);
  },
);

sceneTest('one guess cannot try two day names', async ({ world, organiser }) => {
  world.skip(IDLE_MS);
  const { prove } = await challenge(world, organiser.phone);
  expect(await outcomeOf(prove('Kofi Ama'))).toBe('answer-wrong');
  expect(await outcomeOf(prove('Ama Serwaa'))).toBe('ok');
});

sceneTest('a mistyped password uses up no guess at a name', async ({ world, organiser }) => {
  await world.event(organiser, { honoree: 'Madam Sɛɛwaa Ofori' });
  world.skip(IDLE_MS);
  const { prove } = await challenge(world, organiser.phone);
  for (const typed of ['Kofi', 'Yaw']) {
    expect(await outcomeOf(prove(typed, { isPassword: true }))).toBe('password-wrong');
  }
  expect(await outcomeOf(prove('serwah ofori'))).toBe('ok');
});

sceneTest('an honoree known only by a day name gives two tries', async ({ world, organiser }) => {
  world.skip(IDLE_MS);
  const { prove } = await challenge(world, organiser.phone);
  expect(await outcomeOf(prove('Kofi'))).toBe('answer-wrong');
  expect(await outcomeOf(prove('Yaa Asantewaa'))).toBe('guesses-used');
  expect(await outcomeOf(prove('Ama'))).toBe('guesses-used');
});

sceneTest(
  'the right to answer is for one number, and lapses with time or the account’s use',
  async ({ world, organiser, agent }) => {
    const expectLapsed = async ({ prove, startAfresh }, data) =>
      expect([await outcomeOf(prove('Ama', data)), await outcomeOf(startAfresh(data))]).toEqual([
        'code-expired',
        'code-expired',
      ]);
    world.skip(IDLE_MS);
    const first = await challenge(world, organiser.phone);
    await expectLapsed(first, { phone: agent.phone });
    await expectLapsed(first, { ticket: `${world.ctx.now() + HOUR_MS}-abc` });
    world.skip(HOUR_MS / 4);
    await expectLapsed(first);
    const second = await challenge(world, organiser.phone);
    await second.prove('Ama');
    await expectLapsed(second);
  },
);

sceneTest(
  'anyone else starts an empty account, and the old one keeps its books and its password',
  async ({ world, organiser, agent, as, record, event, inbox }) => {
    await record([{}]);
    await agent.call('setPassword', { password });
    const before = await event();
    world.skip(IDLE_MS);
    const theirs = randomUUID();
    const next = await (await challenge(world, agent.phone, { password: theirs })).startAfresh();
    expect(next.profile).toMatchObject({ phone: agent.phone, displayName: '', hasPassword: true });
    expect(await outcomeOf(as(next, 'readBook'))).toBe('event-gone');
    expect(await event()).toEqual(before);
    expect((await byCode(world, agent.phone)).uid).toBe(next.uid);
    expect((await byPassword(world, agent.phone, theirs)).uid).toBe(next.uid);

    await as(organiser, 'inviteMember', { phone: agent.phone, role: 'agent' });
    expect([await inbox(next, 'invite'), await inbox(agent, 'invite')]).toMatchObject([[{}], []]);
    await next.deleteAccount();
    expect((await byCode(world, agent.phone)).uid).toBe(next.uid);
    const earlier = await byPassword(world, agent.phone, password);
    expect(await as(earlier, 'readBook')).toMatchObject({ totals: { totalPesewas: 5000 } });
  },
);

sceneTest('a fresh start that is refused leaves the number as it was', async ({ world, agent }) => {
  world.skip(IDLE_MS);
  const { startAfresh } = await challenge(world, agent.phone);
  expect(await outcomeOf(startAfresh({ password: 'password' }))).toBe('password-common');
  beforeTransaction(world, 1, () => agent.call('checkSession'));
  expect(await outcomeOf(startAfresh())).toBe('code-expired');
  expect((await byCode(world, agent.phone)).uid).toBe(agent.uid);
});

sceneTest(
  'a new holder’s own password costs no attempt, and buys no guess at the last holder’s',
  async ({ world, agent: { phone } }) => {
    world.skip(IDLE_MS);
    await (await challenge(world, phone, { password })).startAfresh();
    const attempt = (typed) => outcomeOf(byPassword(world, phone, typed));
    for (let round = 0; round < 5; round += 1)
      expect([await attempt(password), await attempt('guess')]).toEqual(['ok', 'password-wrong']);
    await byCode(world, phone, { password });
    expect(await attempt('guess')).toBe('password-wait');
  },
);

sceneTest(
  'a number’s new holder gets its recent invitations, and the earlier one none',
  async (scene) => {
    const { world, organiser, agent, inbox } = scene;
    const [old, recent] = [await world.event(organiser), await world.event(organiser)];
    for (const eventId of [old, recent])
      await organiser.call('inviteMember', { eventId, phone: agent.phone, role: 'organiser' });
    world.skip(IDLE_MS);
    const createdAt = new Date(world.ctx.now());
    await world.ctx.db.doc(`memberships/${recent}_${agent.uid}`).update({ createdAt });

    const next = await (await challenge(world, agent.phone)).startAfresh();
    expect([await inbox(next, 'invite'), await inbox(agent, 'invite')]).toMatchObject([
      [{ eventId: recent }],
      [],
    ]);
    await next.call('setName', { displayName: 'Abena Serwaa' });
    const accept = (person, eventId) =>
      outcomeOf(person.call('answerInvitation', { eventId, accept: true }));
    expect([
      await accept(agent, recent),
      await accept(next, old),
      await accept(next, recent),
    ]).toEqual(['invitation-gone', 'invitation-gone', 'ok']);
  },
);

// What a sign-out ends, and what waits on the phone for its user.

import { dropUnfinished, keepUnfinished } from '../../src/store/entries/unfinished';
import { linkChanged } from '../../src/store/phone/slice';
import { checkSession } from '../../src/store/server';
import { setLock } from '../../src/store/session/lock';
import { signOut } from '../../src/store/session/signOut';
import { selectProfile, selectUid } from '../../src/store/session/slice';
import { outcomeOf } from '../support/server';
import { editStored, expectSoon, keysWith, phoneTest } from './scene';

const stateOf = (person) => outcomeOf(person.call('checkSession'));
const expectEnded = (person) => expectSoon(() => stateOf(person), 'signed-out');
const noSignal = () => Promise.reject(new TypeError('Network request failed'));

/** A new password, set on another phone, ends this one's sign-in. */
async function forceOut(phone) {
  await phone.holder.call('setPassword', { password: 'kente and adinkra' });
  await phone.run(checkSession());
  expect(phone.select(selectUid)).toBeUndefined();
}

describe('the phone’s token stops working', () => {
  phoneTest('at once, and the user’s other phone stays in', async ({ world, agent, phone }) => {
    const other = await world.person(agent.name, agent.phone);
    await phone.run(signOut());
    await expectEnded(agent);
    expect([phone.holder, await stateOf(other)]).toEqual([null, 'ok']);
  });

  phoneTest('when the signal returns, even after a restart', async ({ agent, phone }) => {
    phone.carry = noSignal;
    expect(await phone.run(signOut())).toBe('ok');
    await phone.restart();
    phone.dispatch(linkChanged(false));
    await phone.whileOpen(async () => {
      expect([phone.select(selectUid), await stateOf(agent)]).toEqual([undefined, 'ok']);
      phone.carry = null;
      phone.dispatch(linkChanged(true));
      await expectEnded(agent);
    });
    await expectSoon(() => JSON.parse(phone.disk.stored.get('nkae/endings')).value, []);
    expect(phone.reported).toEqual([]);
  });

  phoneTest('on a full disk', async ({ agent, phone }) => {
    phone.disk.room = 0;
    await phone.run(signOut());
    await expectEnded(agent);
  });

  phoneTest('when it is Auth that lost the sign-in', async ({ agent, phone }) => {
    phone.holder = null;
    await phone.run(checkSession());
    await expectEnded(agent);
  });

  phoneTest('when the stored profile did not name its sign-in', async ({ agent, phone }) => {
    editStored(phone, 'session', (text) => text.replace(/,"sessionId":"[^"]+"/, ''));
    await phone.restart();
    await phone.whileOpen(() =>
      expectSoon(() => phone.select(selectProfile).sessionId, agent.claims.gen),
    );
    await phone.run(signOut());
    await expectEnded(agent);
  });
});

describe.each([
  ['asked for', (phone) => phone.run(signOut())],
  ['from the lock screen', (phone) => phone.restart().then(() => phone.run(signOut()))],
  ['forced', forceOut],
])('after a sign-out that is %s', (_, leave) => {
  phoneTest('fingerprint unlock stays on, for that user alone', async ({ organiser, phone }) => {
    await phone.run(setLock(true));
    await leave(phone);
    await phone.signIn(organiser);
    expect(phone.state().lock).toMatchObject({ enabled: false, locked: false });
    await phone.run(signOut());
    await phone.signIn();
    expect(phone.state().lock.enabled).toBe(true);
    await phone.restart();
    expect(phone.state().lock.locked).toBe(true);
  });
});

phoneTest(
  'a sign-out that is cut short at any step leaves no books',
  async ({ eventId, phone }) => {
    const stored = [...phone.disk.stored];
    const outcomes = new Set();
    phone.carry = noSignal;
    for (let after = 0; after < 6; after += 1) {
      stored.forEach((pair) => phone.disk.stored.set(...pair));
      await phone.restart();
      await phone.run(signOut(), { kind: 'kill', after });
      outcomes.add(`${Boolean(phone.select(selectUid))} ${keysWith(phone, eventId).length > 0}`);
    }
    expect([...outcomes]).toEqual(['true true', 'false false']);
  },
);

phoneTest('the screen is guarded while a user with fingerprint unlock is in', async ({ phone }) => {
  const guarded = [];
  const steps = [
    () => phone.run(setLock(true)),
    () => phone.run(signOut()),
    () => phone.signIn(),
    () => phone.run(setLock(false)),
  ];
  await phone.whileOpen(async () => {
    for (const step of steps) guarded.push(await step().then(() => phone.isGuarded));
  });
  expect(guarded).toEqual([true, false, true, false]);
});

phoneTest(
  'a half-typed gift outlasts a forced sign-out, for its collector alone',
  async (scene) => {
    const { eventId, organiser, agent, phone } = scene;
    const gift = { eventId, values: { contributorName: 'Esi Ɔsɛe', amountPesewas: '75.' } };
    await forceOut(phone);
    // The Record form does this as it closes.
    await phone.run(keepUnfinished(agent.uid, gift));
    expect(phone.state().unfinished).toBeNull();
    await phone.restart();
    await phone.signIn(organiser);
    expect(phone.state().unfinished).toBeNull();
    await phone.run(signOut());
    await phone.signIn();
    expect(phone.state().unfinished).toEqual(gift);
    await phone.run(dropUnfinished(agent.uid));
    await phone.restart();
    expect(phone.state().unfinished).toBeNull();
  },
);

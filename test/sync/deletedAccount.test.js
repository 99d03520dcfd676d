// What a phone says and keeps when an account is deleted, and its number starts another.

import { selectEvents } from '../../src/store/events/selectors';
import { keepUnfinished } from '../../src/store/entries/unfinished';
import { checkSession } from '../../src/store/server';
import { setLock } from '../../src/store/session/lock';
import { deleteAccount } from '../../src/store/session/operations';
import { signOut } from '../../src/store/session/signOut';
import { selectUid } from '../../src/store/session/slice';
import { diskText, expectSoon, keysWith, phoneTest, stall } from './scene';

const CONFIRMED = { confirmation: 'DELETE' };
const GIVER = '+233551234567';

/** Like `phoneTest`, on a phone that has been through the sign-in itself. */
const signedInTest = (title, body) =>
  phoneTest(title, async (scene) => {
    await scene.phone.run(signOut());
    await scene.phone.signIn();
    await scene.phone.open(scene.eventId);
    await body(scene);
  });

describe.each([
  ['learns of it', (phone) => phone.run(checkSession())],
  ['is killed while signing out', (phone) => phone.disk.stored.delete('nkae/session')],
])('after a deletion elsewhere, on a phone that %s', (_, leave) => {
  signedInTest('the number’s new account inherits nothing', async (scene) => {
    const { eventId, agent, phone, save } = scene;
    await save({ contributorPhone: GIVER });
    await phone.syncFully();
    await save({ contributorPhone: GIVER });
    await phone.run(keepUnfinished(agent.uid, { eventId, values: { contributorPhone: GIVER } }));
    await phone.run(setLock(true));
    await phone.holder.call('deleteAccount', CONFIRMED);
    await leave(phone);
    await phone.restart();

    expect([await phone.signIn(), phone.select(selectUid)]).toEqual(['ok', agent.uid]);
    const { books, lock, unfinished } = phone.state();
    expect([phone.queue(), books, phone.select(selectEvents) ?? []]).toEqual([[], {}, []]);
    expect([lock.enabled, unfinished]).toEqual([false, null]);
    expect(diskText(phone)).not.toContain(GIVER);
  });
});

signedInTest('an account that was not deleted gets its queue back', async (scene) => {
  const { organiser, phone, save, entry } = scene;
  const id = await save();
  await phone.run(signOut());
  await phone.signIn(organiser);
  expect(phone.queue()).toEqual([]);
  await phone.run(signOut());
  await phone.signIn();
  await phone.syncFully();
  expect((await entry(id)).receiptSeq).toBe(1);
});

signedInTest('a deletion in the app says so, and leaves no trace of its user', async (scene) => {
  const { agent, phone } = scene;
  expect(await phone.run(deleteAccount(CONFIRMED))).toBe('ok');
  expect(phone.state().session).toMatchObject({ profile: null, ended: { cause: 'deleted' } });
  await expectSoon(
    () => [keysWith(phone, agent.uid), diskText(phone).includes(agent.uid)],
    [[], false],
  );
});

signedInTest('a deletion’s late reply takes nothing from the new account', async (scene) => {
  const { world, agent, phone } = scene;
  const finish = await stall(phone, deleteAccount(CONFIRMED));
  await phone.run(signOut());
  await phone.signIn();
  await phone.holder.call('setName', { displayName: 'Abena Ofori' });
  const eventId = await world.event(phone.holder);
  await phone.open(eventId);
  const { id } = await phone.record(eventId);
  await finish();
  await phone.restart();
  expect([phone.select(selectUid), phone.queue()]).toMatchObject([agent.uid, [{ id }]]);
});

// Codes, passwords, the lock and deleting an account.

import { randomUUID } from 'node:crypto';
import { anyPhone } from '../../dev/backend/world';
import { lastCodeOf, messagesTo } from '../../dev/browser/Phone';
import { toE164 } from '../../functions/domain/phone';
import { uidOf } from '../../functions/src/common/secrets';
import { deleteOnTheWeb, signInWithPassword } from './support/accounts';
import { expect, test } from './support/fixtures';
import { csvRows } from './support/paper';

test('sign-in names what is wrong, keeps the number, and resends after a minute', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone();
  await phone.fill({ 'Phone number': '024123456' });
  await phone.tap('Send code');
  await phone.sees('That number has too few digits.');

  const number = anyPhone();
  await phone.setSignal(false);
  await phone.fill({ 'Phone number': number });
  await phone.tap('Send code');
  await phone.sees(/There is no signal/);
  await expect(phone.field('Phone number')).toHaveValue(number);

  await phone.setSignal(true);
  const code = await phone.askForCode(number);
  await phone.fill({ Code: String((Number(code) + 1) % 1e6).padStart(6, '0') });
  await phone.tap('Sign in');
  await phone.sees(
    'That code is wrong. You have 2 tries left.',
    /You can ask for a new code in \d+ s/,
  );
  await phone.leaveFor(1);
  await expect(phone.button('Send a new code')).toBeVisible();
  expect(messagesTo(number)).toHaveLength(1);
  const onServer = world.ctx.db.doc(`signInCodes/${uidOf(world.ctx, toE164(number))}`);
  await onServer.update({ sentAt: new Date(Date.now() - 60_000) });
  await phone.tap('Send a new code');
  await phone.sees('A new code is on its way.');
  expect(messagesTo(number)).toHaveLength(2);
});

test('a password can be set, used, changed and reset by code', async ({ newPhone, world }) => {
  const person = await world.person('Yaw Boateng');
  const [first, second, third] = [randomUUID(), randomUUID(), randomUUID()];
  const savePassword = async (phone, fields, answer) => {
    await phone.fill(fields);
    await phone.tap('Save password');
    await phone.sees(answer);
  };

  const phone = await newPhone(person);
  await phone.tab('Account');
  await phone.tap('Set a password');
  await savePassword(phone, { 'New password': 'password1' }, /too easy to guess/);
  await savePassword(phone, { 'New password': first }, 'Your password is saved.');

  const other = await newPhone();
  await signInWithPassword(other, person.phone, first);
  await other.sees('No events yet');

  await phone.tap('Change password');
  await savePassword(
    phone,
    { 'Current password': third, 'New password': second },
    'Your current password is wrong.',
  );
  await savePassword(phone, { 'Current password': first }, 'Your password is saved.');
  await other.sees('Your sign-in has ended. Please sign in again.');

  // The phone that made the change is still signed in, and still listening.
  await world.event(
    world.holderOf(
      await world.call('signInWithPassword', { phone: person.phone, password: second }),
    ),
  );
  await phone.tab('Events');
  await phone.sees('Funeral of Ama');

  await signInWithPassword(other, person.phone, first);
  await other.sees('The number or the password is wrong.');
  await other.tap('Forgot password?');
  await other.field('Code').waitFor();
  await savePassword(
    other,
    { Code: lastCodeOf(person.phone), 'New password': third },
    'Funeral of Ama',
  );
});

test('the lock spares a short absence, and keeps a half-typed entry', async ({
  funeral,
  newPhone,
}) => {
  const phone = await newPhone(funeral.organiser);
  await phone.turnOnLock();
  await phone.openEvent();
  await phone.tap('Record');
  await phone.fill({ 'Contributor name': 'Kofi Men' });

  await phone.leaveFor(1.5);
  await expect(phone.field('Contributor name')).toBeVisible();

  await phone.leaveFor(-30);
  await phone.sees('Nkae is locked');
  await phone.tap('Touch the sensor');
  await expect(phone.field('Contributor name')).toHaveValue('Kofi Men');

  await phone.page.goto('/');
  await phone.sees('Nkae is locked');
  expect(await phone.page.content()).not.toContain('Funeral of Ama');
  await phone.tap('Touch the sensor');
  await phone.sees('Funeral of Ama');
});

test('with nothing enrolled the unlock switch is off and says why', async ({
  funeral,
  newPhone,
}) => {
  const phone = await newPhone(funeral.organiser);
  await phone.setDesk({ enrolled: false });
  await phone.tab('Account');
  const toggle = phone.role('switch', /no fingerprint or face set up/);
  await expect(toggle).toBeDisabled();
  await expect(toggle).not.toBeChecked();
});

test('a new display name reaches the team', async ({ funeral, newPhone }) => {
  const phone = await newPhone(funeral.agent);
  await phone.tab('Account');
  await phone.tap(/^Akua Frimpong/);
  await phone.fill({ 'Your name': ' Akua  Ɔsɛe ' });
  await phone.confirm('Save');
  await expect
    .poll(async () => (await funeral.event()).roster[funeral.agent.uid].name)
    .toBe('Akua Ɔsɛe');
});

test('deletion waits for the handover, offers an export, and leaves the amounts', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId, organiser, agent } = funeral;
  await world.record(eventId, organiser);
  await world.record(await world.event(organiser, { name: 'Memorial of Esi' }), organiser);
  const phone = await newPhone(organiser);
  await phone.tab('Account');
  await phone.tap('Delete account');
  await phone.sees('Hand over first', /their receipts will stop verifying/);
  await expect(phone.button('Delete my account')).toHaveCount(0);
  await phone.tap(/^Memorial of Esi/);
  expect(csvRows((await phone.sharedFile()).bytes)).toHaveLength(1);

  await phone.tap(/^Funeral of Ama/, /^Akua Frimpong/, 'Hand the event over');
  await phone.confirm('Hand over');
  await phone.back();
  await phone.tap('Delete my account');
  await phone.sees('Type DELETE to go on.');
  await phone.fill({ 'Type DELETE to confirm': 'delete' });
  await phone.tap('Delete my account');

  await phone.signIn(organiser.phone, 'Someone Else');
  await phone.sees('No events yet');
  const heir = await funeral.open(agent);
  await expect(heir.id('by-collector')).toContainText(/Former member.*GHS 50.00/);
});

test('the public page deletes an account by phone and code', async ({ world, newPhone, page }) => {
  const person = await world.person('Yaw Boateng');
  const phone = await newPhone(person);
  await deleteOnTheWeb(page, person.phone);
  expect(await world.read(`users/${person.uid}`)).toBeNull();
  await phone.sees(/Your sign-in has ended/);
});

// Signing in and out: the books open only for their own user, and that user is never shut out.

import { randomUUID } from 'node:crypto';
import { lastCodeOf } from '../../dev/browser/Phone';
import { deleteOnTheWeb, enterCode, leaveUnused, signInWithPassword } from './support/accounts';
import { expect, test } from './support/fixtures';
import { look } from './support/look';
import { holdReply, loseReply } from './support/replies';

async function saveFirstPassword(phone, password) {
  await phone.tab('Account');
  await phone.tap('Set a password');
  await phone.fill({ 'New password': password });
  await phone.tap('Save password');
}

/** Someone with a password and an event, who has not used Nkae for 181 days. */
async function longAway(world) {
  const person = await world.person('Yaw Boateng');
  const eventId = await world.event(person, { honoree: 'Madam Ama Serwaa' });
  const password = randomUUID();
  await person.call('setPassword', { password });
  await leaveUnused(world, person, 181);
  return { ...person, eventId, password };
}

async function giveName(phone, name) {
  await phone.fill({ 'Deceased or honoree': name });
  await phone.tap('Open the account');
}

test('Trust: the inbox tells of a new phone, and Account signs out a lost one', async ({
  funeral,
  newPhone,
}) => {
  const password = randomUUID();
  const lost = await newPhone(funeral.organiser);
  await saveFirstPassword(lost, password);
  await lost.sees('Your password is saved.');
  const phone = await newPhone();
  await signInWithPassword(phone, funeral.organiser.phone, password);
  await phone.tab('Inbox');
  await look(phone, 'inbox-account', /^A new phone/, /^Your account has a new password/);
  await phone.tap(/Your account has a new password/);
  await phone.sees('Forgot password?');
  await phone.back();

  await phone.tab('Account');
  await phone.tap('Signed-in phones');
  await expect(phone.id('phone')).toHaveCount(2);
  await look(phone, 'account-phones', 'This phone');
  await phone.tap('Sign it out');
  await look(phone, 'account-phones-confirm', /^It loses your books/);
  await phone.confirm('Sign it out');
  await expect(phone.id('phone')).toHaveText([/This phone/]);
  await lost.sees('Your sign-in has ended. Please sign in again.');
  await expect.poll(() => lost.stored()).not.toContain('Funeral of Ama');
});

test('Trust: a late reply to Save password does not undo a sign-out', async ({
  funeral,
  newPhone,
}) => {
  const phone = await newPhone(funeral.organiser);
  const reply = await holdReply(phone, 'setPassword');
  await saveFirstPassword(phone, randomUUID());
  await reply.carriedOut;
  await phone.back();
  await phone.signOut();
  await reply.deliver();
  await phone.sees('Send code');
  await phone.page.reload();
  await phone.sees('Send code');
});

test('Trust: a late reply to Save password leaves the next person signed in', async ({
  funeral,
  newPhone,
}) => {
  const phone = await newPhone(funeral.organiser);
  const reply = await holdReply(phone, 'setPassword');
  await saveFirstPassword(phone, randomUUID());
  await reply.carriedOut;
  await phone.back();
  await phone.signOut();
  await phone.signIn(funeral.agent.phone);
  await reply.deliver();
  await phone.openEvent();
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '50');
  await phone.receiptNumber();
  expect(await funeral.entries()).toMatchObject([{ recordedById: funeral.agent.uid }]);
});

test('Trust: a slow Save of an event, left with Back, closes no other form', async ({
  funeral,
  newPhone,
}) => {
  const phone = await newPhone(funeral.organiser);
  const reply = await holdReply(phone, 'createEvent');
  await phone.tap('New event');
  await phone.fill({ 'Event name': 'Memorial of Esi' });
  await phone.tap('Save event');
  await reply.carriedOut;
  await phone.back();
  await look(phone, 'event-form-leaving');
  await phone.confirm(/^(Leave|Discard)$/);
  await phone.openEvent();
  await phone.tap('Record');
  await phone.fill({ 'Contributor name': 'Kofi Men' });
  await reply.deliver();
  await expect(phone.field('Contributor name')).toHaveValue('Kofi Men');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('Trust: a half-typed gift survives a forced sign-out, for its collector alone', async ({
  funeral,
}) => {
  const { agent, organiser } = funeral;
  const phone = await funeral.open(agent);
  await phone.tap('Record', /^More details/);
  await phone.choose('Mobile money');
  await phone.fill({ 'Contributor name': 'Kofi Men', Amount: '70', Reference: 'MP2701' });
  await agent.call('setPassword', { password: randomUUID() });
  await phone.sees(/^Your sign-in has ended/);

  await phone.signIn(organiser.phone);
  await phone.sees('Funeral of Ama');
  await expect(phone.button('Finish it')).toHaveCount(0);
  await phone.signOut();

  await phone.page.reload();
  await phone.signIn(agent.phone);
  await look(phone, 'events-unfinished', 'Finish it');
  await phone.tap('Finish it');
  await expect(phone.field('Contributor name')).toHaveValue('Kofi Men');
  await expect(phone.field('Reference')).toHaveValue('MP2701');
  await phone.back();
  await phone.confirm('Keep editing');
  await phone.fill({ 'Contributor name': 'Kofi Mensah' });
  await phone.tap('Save');
  await phone.receiptNumber();
  expect(await funeral.entries()).toMatchObject([{ amountPesewas: 7000, reference: 'MP2701' }]);

  await phone.tap('Next contribution');
  await expect(phone.field('Contributor name')).toHaveValue('');
  await phone.back(2);
  await phone.sees('New event');
  await expect(phone.button('Finish it')).toHaveCount(0);
});

test('Trust: fingerprint unlock stays on for its user after a sign-out', async ({
  funeral,
  newPhone,
}) => {
  const phone = await newPhone(funeral.organiser);
  await phone.turnOnLock();
  await phone.leaveFor(3);
  await phone.tap('Cancel the prompt', 'Sign out');
  await phone.confirm('Sign out');

  await phone.signIn(funeral.agent.phone);
  await phone.tab('Account');
  await expect(phone.role('switch', /^Fingerprint/)).not.toBeChecked();
  await phone.signOut();

  await enterCode(phone, funeral.organiser.phone);
  await phone.sees('Nkae is locked');
  await phone.tap('Touch the sensor');
  await phone.tab('Account');
  await expect(phone.role('switch', /^Fingerprint/)).toBeChecked();
});

test('Trust: with unlock on, the books are hidden from the app switcher', async ({
  funeral,
  newPhone,
}) => {
  const phone = await newPhone(funeral.organiser);
  const isHidden = () => phone.page.evaluate(() => Boolean(window.desk.state.screenHidden));
  expect(await isHidden()).toBe(false);
  await phone.turnOnLock();
  await expect.poll(isHidden).toBe(true);
  await phone.page.reload();
  await phone.tap('Touch the sensor');
  await expect.poll(isHidden).toBe(true);
  await phone.signOut();
  await expect.poll(isHidden).toBe(false);
});

test('Trust: after 180 days a code is not enough, and the password opens the books', async ({
  world,
  newPhone,
}) => {
  const person = await longAway(world);
  const phone = await newPhone();
  await enterCode(phone, person.phone);
  await look(phone, 'auth-dormant', 'Is this account yours?');
  await giveName(phone, 'Kofi Mensah');
  await look(phone, 'auth-dormant-failing', /You can try 9 more names/);
  await phone.choose('Password');
  await expect(phone.field('Password')).toHaveValue('');
  await phone.fill({ Password: person.password });
  await look(phone, 'auth-dormant-password');
  await phone.tap('Open the account');
  await phone.sees('Funeral of Ama');
});

test("Trust: after 180 days a reset needs an honoree's name, with its spelling forgiven", async ({
  world,
  newPhone,
}) => {
  const person = await longAway(world);
  const password = randomUUID();
  const phone = await newPhone();
  await phone.fill({ 'Phone number': person.phone });
  await phone.tap('Use password', 'Forgot password?');
  await phone.field('Code').waitFor();
  await phone.fill({ Code: lastCodeOf(person.phone), 'New password': password });
  await phone.tap('Save password');
  await giveName(phone, 'amma serwah');
  await phone.sees('Funeral of Ama');
  await phone.signOut();
  await signInWithPassword(phone, person.phone, password);
  await phone.sees('Funeral of Ama');
});

test("Trust: a number's next holder starts afresh, and the old books are kept", async ({
  world,
  newPhone,
}) => {
  const person = await longAway(world);
  const phone = await newPhone();
  await enterCode(phone, person.phone);
  await phone.tap('It is not mine');
  await look(phone, 'auth-dormant-afresh', 'Start an empty account?');
  await phone.confirm('Start afresh');
  await phone.fill({ 'Your name': 'Kwame Antwi' });
  await phone.tap('Continue');
  await phone.sees('No events yet');

  const former = await newPhone();
  await signInWithPassword(former, person.phone, person.password);
  await former.openEvent();
});

test('Trust: a common password in full-width letters is refused', async ({ funeral, newPhone }) => {
  const phone = await newPhone(funeral.organiser);
  await saveFirstPassword(phone, 'ｐａｓｓｗｏｒｄ');
  await phone.sees(/too easy to guess/);
});

test('Trust: after a deletion on the web, a new account inherits nothing on the phone', async ({
  funeral,
  page,
}) => {
  const { agent } = funeral;
  const phone = await funeral.open(agent);
  await phone.recordOffline(['Kofi Mensah', '50', { 'Phone (optional)': '0302123456' }]);
  expect(await phone.stored()).toContain('302123456');
  await deleteOnTheWeb(page, agent.phone);
  await phone.setSignal(true);

  await phone.signIn(agent.phone, 'Someone Else');
  await phone.sees('No events yet');
  expect(await phone.stored()).not.toContain('302123456');
  await expect(phone.text(/not synced|needs a look/)).toHaveCount(0);
  expect(await funeral.entries()).toEqual([]);
});

test('Trust: deleting an account in the app says "Deleted"', async ({ funeral, newPhone }) => {
  const phone = await newPhone(funeral.agent);
  await phone.tab('Account');
  await phone.tap('Delete account');
  await phone.fill({ 'Type DELETE to confirm': 'DELETE' });
  await phone.tap('Delete my account');
  await look(phone, 'auth-deleted', /^Deleted\./);
});

test('Trust: a change of password whose reply is lost says to try the new one', async ({
  funeral,
  newPhone,
}) => {
  const password = randomUUID();
  const phone = await newPhone(funeral.organiser);
  await loseReply(phone, 'setPassword');
  await saveFirstPassword(phone, password);
  await look(phone, 'auth-password-unsure', /Sign in with the new one/);
  await signInWithPassword(phone, funeral.organiser.phone, password);
  await phone.sees('Funeral of Ama');
});

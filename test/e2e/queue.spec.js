// No receipted cedi is lost or doubled, whatever the phone, the link or the thumb does.

import { FIREBASE } from '../../dev/browser/Phone';
import { expect, test } from './support/fixtures';
import { csvRows } from './support/paper';

const numbers = (funeral) => async () =>
  (await funeral.entries()).map(({ receiptSeq }) => receiptSeq).sort();

const queueLength = (phone) => () =>
  phone.page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.includes('outbox')).length,
  );

test('the app starts and records while every request to Firebase hangs, and the queue survives a restart', async ({
  funeral,
}) => {
  const phone = await funeral.open(funeral.agent);
  await phone.page.route(FIREBASE, () => {});
  await phone.page.goto('/');
  await phone.openEvent();
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '50');
  await phone.sees('PROVISIONAL');
  const provisional = await phone.id('receipt-number').textContent();

  await phone.page.goto('/');
  await phone.sees('1 not synced');
  await phone.openEvent();
  await expect(phone.id('entry')).toContainText([provisional]);
  expect(await funeral.entries()).toEqual([]);

  await phone.page.unrouteAll();
  await phone.page.goto('/');
  await expect.poll(numbers(funeral)).toEqual([1]);
  await expect.poll(queueLength(phone)).toBe(0);
});

test('Save, Back, Save gives two entries, after the duplicate warning', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '50');
  await phone.receiptNumber();
  await phone.back();
  await phone.save('kofi  mensah', 'GHS 50.00');
  await phone.sees('Possible duplicate');
  await phone.confirm('Go back');
  await expect(phone.field('Amount')).toHaveValue('GHS 50.00');
  await phone.tap('Save');
  await phone.confirm('Save anyway');
  await expect.poll(numbers(funeral)).toEqual([1, 2]);
});

test('a double tap gives one entry with one number', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.tap('Record');
  await phone.fill({ 'Contributor name': 'Kofi Mensah', Amount: '50' });
  await phone.button('Save').evaluate((save) => {
    save.click();
    save.click();
    setTimeout(() => save.click(), 150);
  });
  await phone.receiptNumber();
  await expect(phone.button('Next contribution')).toBeEnabled();
  await expect.poll(queueLength(phone)).toBe(0);
  expect(await numbers(funeral)()).toEqual([1]);
});

test('a lost reply gives one entry with one number', async ({ funeral }) => {
  const phone = await funeral.open();
  let commits = 0;
  await phone.page.route(/:commit/, async (route) => {
    commits += 1;
    const response = await route.fetch();
    await (commits === 1 ? route.abort() : route.fulfill({ response }));
  });
  await phone.tap('Record');
  await phone.save('Kofi Mensah', '50');
  await phone.receiptNumber();
  await expect.poll(queueLength(phone)).toBe(0);
  expect([1, 2]).toContain(commits);
  expect(await numbers(funeral)()).toEqual([1]);
});

test('full storage says so and keeps the form', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.tap('Record');
  await phone.page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await phone.save('Kofi Mensah', '50');
  await phone.sees(/Not saved: the phone's storage is full/);
  await expect(phone.field('Contributor name')).toHaveValue('Kofi Mensah');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = window.setItem;
  });
  await phone.tap('Save');
  await expect.poll(numbers(funeral)).toEqual([1]);
});

test('sign-out warns, keeps the queue for its owner, and shows the next user nothing', async ({
  funeral,
  world,
}) => {
  await world.record(funeral.eventId, funeral.agent, [{ contributorName: 'Yaa Darko' }]);
  const phone = await funeral.open(funeral.agent);
  await phone.tap('Contributions');
  await phone.sees('1 contribution');
  await phone.back();
  await phone.recordOffline(['Kofi Mensah', '50']);
  await phone.back();
  await phone.tab('Account');
  await phone.tap('Sign out');
  await phone.sees(/1 record is not synced/);
  await phone.confirm('Sign out');
  await phone.setSignal(true);

  await phone.signIn((await world.person('Next User')).phone);
  await phone.sees('No events yet');
  await expect(phone.text(/not synced/)).toHaveCount(0);
  const stored = await phone.page.evaluate(() => Object.entries(localStorage));
  expect(JSON.stringify(stored.filter(([key]) => !key.includes('outbox')))).not.toMatch(
    /Darko|Mensah|Funeral of Ama|Frimpong/,
  );
  expect(await numbers(funeral)()).toEqual([1]);

  await phone.signOut();
  await phone.signIn(funeral.agent.phone);
  await expect.poll(numbers(funeral)).toEqual([1, 2]);
});

test('an entry whose event is gone stays on the phone until it is shared and dismissed', async ({
  funeral,
}) => {
  const { eventId, organiser, agent } = funeral;
  const phone = await funeral.open(agent);
  await phone.recordOffline(['Kofi Mensah', '50']);
  await organiser.call('removeMember', { eventId, userId: agent.uid });
  await organiser.deleteAccount();
  await phone.setSignal(true);
  await phone.tap('Back to events');
  await phone.tab('Inbox');
  await phone.sees(
    '1 contribution of GHS 50.00 is only on this phone',
    'This event no longer exists.',
  );
  await phone.tap('Share as CSV');
  expect(csvRows((await phone.sharedFile()).bytes)).toMatchObject([{ Contributor: 'Kofi Mensah' }]);
  await phone.tap('Dismiss');
  await phone.confirm('Remove');
  await phone.sees('Nothing new');
});

test('a crash in a screen shows a way back and loses no entry', async ({ funeral, crashes }) => {
  const phone = await funeral.open();
  await phone.tap('Record');
  // Drawing the receipt's QR code now throws.
  await phone.page.evaluate(() => {
    document.createElementNS = () => {
      throw new Error('Broken on purpose');
    };
  });
  await phone.save('Kofi Mensah', '50');
  await phone.sees('Something went wrong');
  await phone.tap('Go back');
  await expect(phone.id('total')).toHaveText('GHS 50.00');
  expect(crashes.splice(0).join()).toContain('Broken on purpose');
});

test('leaving with unsynced entries sets a reminder that names nobody', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.recordOffline(['Kofi Mensah', '50']);
  await phone.setShown(false);
  const body = '1 record is not synced. Open Nkae where there is signal.';
  await expect.poll(() => phone.desk('notifications')).toMatchObject([{ title: 'Nkae', body }]);
  await phone.setShown(true);
  await expect.poll(() => phone.desk('notifications')).toEqual([]);
});

// Running a team: invitations, roles, removal, conflicts and the inbox.

import { expect, test } from './support/fixtures';

test('a removed member sees their conflicts, and the organiser admits one and voids one', async ({
  funeral,
}) => {
  const agent = await funeral.open(funeral.agent);
  await agent.recordOffline(['Kofi Mensah', '50'], ['Yaa Darko', '20']);

  const organiser = await funeral.open();
  await organiser.tap('Team', /^Akua Frimpong/, 'Remove from the team');
  await organiser.confirm('Remove');
  await organiser.sees('1 member');
  await organiser.back();

  await agent.setSignal(true);
  await agent.tap('Back to events');
  await agent.tab('Inbox');
  await agent.tap(/^Conflict/);
  await expect(agent.id('conflict-sum')).toHaveText('GHS 70.00');
  await expect(agent.button(/Admit|Void/)).toHaveCount(0);

  await organiser.tap(/^2 conflicts/);
  await organiser.button('Admit', organiser.card('entry', 'Kofi Mensah')).click();
  await expect(organiser.id('conflict-sum')).toHaveText('GHS 20.00');
  await organiser.tap('Void');
  await organiser.giveReason('Money returned', 'Void contribution');
  await agent.sees('No conflicts');
  await organiser.back();
  await expect(organiser.id('total')).toHaveText('GHS 50.00');
});

test('an invitation can be declined or cancelled, and raises a notification that names nobody', async ({
  funeral,
  world,
  newPhone,
}) => {
  const { eventId } = funeral;
  const guest = await world.person('Kwame Antwi');
  const invite = () =>
    funeral.organiser.call('inviteMember', { eventId, phone: guest.phone, role: 'announcer' });
  const phone = await newPhone(guest);
  await phone.tab('Inbox');
  await phone.sees('Nothing new');
  await phone.tab('Events');
  await invite();
  await expect
    .poll(() => phone.desk('notifications'))
    .toMatchObject([{ body: 'There is something new in your inbox.' }]);
  await phone.page.evaluate(() => window.desk.state.notifications[0].open());
  await phone.tap('Mark all read');
  await expect(phone.role('tab', /unread/)).toHaveCount(0);
  await expect
    .poll(() => world.list('notifications', { userId: guest.uid }))
    .toMatchObject([{ read: true }]);
  await phone.tap('Decline');
  await phone.sees('Nothing new');

  await invite();
  await phone.sees('Yaw Boateng invites you to join as an announcer.');
  const organiser = await funeral.open();
  await organiser.tap('Team', /^Cancel the invitation/);
  await phone.sees('Nothing new');
});

test('a demoted organiser loses the copy of the books, and can leave', async ({
  funeral,
  world,
}) => {
  const { eventId, agent } = funeral;
  await world.record(eventId, funeral.organiser, [{ contributorPhone: '0302123456' }]);
  const owner = await funeral.open();
  await owner.tap('Team');
  async function setRole(role) {
    await owner.tap(/^Akua Frimpong/);
    await owner.role('radio', role, owner.page.getByRole('dialog')).click();
    await owner.confirm('Change role');
  }
  await setRole('Organiser');

  const phone = await funeral.open(agent);
  const stored = () => phone.stored();
  await phone.tap('Contributions');
  await phone.sees('1 contribution');
  await expect.poll(stored).toContain('302123456');

  await setRole('Agent');
  await phone.sees('My contributions', 'No contributions yet');
  await expect.poll(stored).not.toContain('302123456');

  await phone.back();
  await phone.tap('Team', 'Leave this event');
  await phone.confirm('Leave');
  await phone.sees('No events yet');
});

test('an action that needs the network says so, and loses nothing', async ({ funeral }) => {
  const phone = await funeral.open();
  await phone.tap('Settings', /^Rename/, /^Date/);
  const day = new Date().getUTCDate() === 15 ? 16 : 15;
  await phone.page.getByTestId(new RegExp(`day-\\d+-${new Date().getUTCMonth()}-${day}$`)).click();
  await phone.fill({ 'Event name': 'Funeral of Ama Serwaa' });
  await phone.setSignal(false);
  await phone.tap('Save event');
  await phone.sees(/There is no signal/);
  await phone.back();
  await phone.confirm('Keep editing');
  await phone.setSignal(true);
  await phone.tap('Save event');
  await phone.sees('Settings', 'Funeral of Ama Serwaa');
  expect((await funeral.event()).date).toMatch(new RegExp(`-${day}$`));
});

// What every browser test starts from.

import { test as base, expect } from '@playwright/test';
import { createWorld } from '../../../dev/backend/world';
import { Phone } from '../../../dev/browser/Phone';

/** The world signs a person in to make them, so their first real phone would pass for a second. */
async function withdrawNewPhoneNotices(world, { uid }) {
  const notices = await world.list('notifications', { userId: uid, message: 'newPhone' });
  await Promise.all(notices.map(({ id }) => world.ctx.db.doc(`notifications/${id}`).delete()));
}

export const test = base.extend({
  world: [
    async ({}, provide) => {
      const world = createWorld();
      await provide(world);
      await world.close();
    },
    { scope: 'worker' },
  ],

  /** Errors that the app reported or left uncaught. Any still here at the end fail the test. */
  async crashes({}, provide) {
    const crashes = [];
    await provide(crashes);
    expect(crashes).toEqual([]);
  },

  /** `newPhone()` is a fresh install in its own browser context; `newPhone(person)` is signed in. */
  async newPhone({ browser, crashes, world }, provide) {
    const contexts = [];
    await provide(async (person, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await phone.page.goto('/');
      if (person) {
        await phone.signIn(person.phone);
        await withdrawNewPhoneNotices(world, person);
      }
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** An event with an organiser and an agent. `open(person)` is their phone at its dashboard. */
  async funeral({ world, newPhone }, provide) {
    const [organiser, agent] = await Promise.all(
      ['Yaw Boateng', 'Akua Frimpong'].map((name) => world.person(name)),
    );
    const eventId = await world.event(organiser, { team: [[agent, 'agent']] });
    await provide({
      eventId,
      organiser,
      agent,
      event: () => world.eventWithTotals(eventId),
      entries: () => world.list('contributions', { eventId }),
      async open(person = organiser, options = undefined) {
        const phone = await newPhone(person, options);
        await phone.openEvent();
        return phone;
      },
    });
  },
});

export { expect };

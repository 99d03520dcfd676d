// The app without its screens: the real store, queue and Firestore code, under the real rules and
// calling the real handlers. Any step on storage or the network can be made to fail.

import { randomUUID } from 'node:crypto';
import { giftValues } from '../../dev/backend/world';
import { Refusal } from '../../functions/domain/refusal';
import { createServices } from '../../src/services';
import { createValueStorage } from '../../src/services/valueStorage';
import { createStore } from '../../src/store';
import { selectFeedKey } from '../../src/store/feeds/selectors';
import { loadCopy, refreshEvent } from '../../src/store/feeds/thunks';
import { recordEntry } from '../../src/store/outbox/queue';
import { selectWaiting } from '../../src/store/outbox/slice';
import { syncOutbox } from '../../src/store/outbox/sync';
import { start } from '../../src/store/session/thunks';
import { outcomeOf } from './server';
import { memoryStorage } from './storage';

const never = () => new Promise(() => {});
const nothing = async () => null;

const DEVICE = {
  secureStore: { get: nothing, remove: nothing },
  notifier: { clear: nothing },
  sharing: { clear: nothing },
  bluetooth: {},
};

const wrapEach = (service, wrap) =>
  Object.fromEntries(Object.entries(service).map(([name, step]) => [name, wrap(step)]));

/**
 * A fault is `{ kind, after }` and strikes once `after` steps have passed:
 * `kill` (the app dies), `dead` (requests go nowhere), `lost` (they arrive, their replies do not)
 * or `late` (they time out, and arrive when `deliverLate` is called).
 */
export async function createPhone(world, person, stored) {
  const disk = memoryStorage(stored);
  const liteDb = world.clientOf(person);
  const late = [];
  let fault = null;
  let life;

  const strikes = (...kinds) => kinds.includes(fault?.kind) && fault.after-- <= 0;

  async function boot() {
    const mine = { alive: true };
    mine.death = new Promise((resolve) => (mine.die = resolve));

    function survives() {
      if (mine.alive && strikes('kill')) {
        mine.alive = false;
        mine.die('killed');
      }
      return mine.alive;
    }
    const mortal =
      (step) =>
      async (...args) => {
        if (!survives()) return never();
        return step(...args).finally(() => survives() || never());
      };
    const remote = (step) =>
      mortal(async (...args) => {
        phone.requests.push(args[0]);
        if (!strikes('dead', 'lost', 'late')) return step(...args);
        const send = () => outcomeOf(step(...args));
        if (fault.kind === 'late') late.push(send);
        if (fault.kind === 'lost') await send();
        throw new Refusal('unreachable');
      });

    const services = createServices({
      connect: () => ({ liteDb }),
      storage: wrapEach(disk.storage, mortal),
      device: DEVICE,
      newId: randomUUID,
      now: () => Date.now() + phone.clockError,
      reportError: (error) => phone.reported.push(error),
      publicUrl: world.ctx.settings.publicUrl,
    });
    mine.store = createStore({
      ...services,
      auth: { ready: nothing, signOut: nothing },
      server: { call: remote((name, data) => person.call(name, data)) },
      database: wrapEach(services.database, remote),
    });
    life = mine;
    await mine.store.dispatch(start());
    await mine.store.dispatch(loadCopy(selectFeedKey(phone.state(), 'events')));
  }

  const phone = {
    person,
    disk,
    clockError: 0,
    requests: [],
    reported: [],
    state: () => life.store.getState(),
    dispatch: (thunk) => life.store.dispatch(thunk),
    queue: () => phone.state().outbox.items,

    async restart() {
      life.alive = false;
      await boot();
    },

    /** Gives 'ok', a refusal's code, or 'killed', after which the app is started again. */
    async run(thunk, planned) {
      fault = planned && { ...planned };
      const outcome = await Promise.race([outcomeOf(phone.dispatch(thunk)), life.death]);
      fault = null;
      if (!life.alive) await boot();
      return outcome;
    },

    open: (eventId) => phone.run(refreshEvent(eventId)),

    async record(eventId, gift, planned) {
      const id = randomUUID();
      return {
        id,
        outcome: await phone.run(recordEntry(id, eventId, giftValues(person, gift)), planned),
      };
    },

    sync: (planned) => phone.run(syncOutbox(), planned),

    /** Enough passes to empty the queue even if every trigger is lost. */
    async syncFully() {
      for (let pass = 0; pass < 6 && selectWaiting(phone.state()).length; pass += 1)
        await phone.sync();
    },

    async deliverLate() {
      for (const send of late.splice(0).reverse()) await send();
    },
  };

  if (!stored) await createValueStorage(disk.storage).save('session', person.profile);
  await boot();
  return phone;
}

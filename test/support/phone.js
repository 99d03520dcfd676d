// The app without its screens: the real store, queue, storage and request code, under the real rules
// and calling the real handlers. Any step on the disk or the network can be made to fail.

import { randomUUID } from 'node:crypto';
import { giftValues } from '../../dev/backend/world';
import { createServices } from '../../src/services';
import { createValueStorage } from '../../src/services/valueStorage';
import { createStore } from '../../src/store';
import { selectBook } from '../../src/store/book/selectors';
import { loadRows } from '../../src/store/book/storage';
import { recordContribution } from '../../src/store/entries/operations';
import { selectItems, selectWaiting } from '../../src/store/queue/slice';
import { start } from '../../src/store/session/start';
import { refreshBook, syncPass } from '../../src/store/sync/operations';
import { FUNCTIONS_URL, createLink, errorResponse } from './link';
import { outcomeOf } from './server';
import { memoryStorage } from './storage';

const never = () => new Promise(() => {});
const nothing = async () => null;

const DEVICE = {
  screenGuard: { set: nothing },
  secureStore: { get: nothing, remove: nothing },
  notifier: { cancel: nothing, clear: nothing },
  sharing: { clear: nothing },
  bluetooth: {},
};

const wrapEach = (service, wrap) =>
  Object.fromEntries(Object.entries(service).map(([name, step]) => [name, wrap(step)]));

/** `commit` and how many entries, or the names of a call's actions. */
function describeRequest({ url, options }) {
  const body = JSON.parse(options.body);
  if (body.writes) return `commit ${body.writes.length}`;
  return body.data.actions?.map(({ name }) => name).join(' ') ?? url.split('/').pop();
}

/**
 * A fault is `{ kind, after }` and strikes once `after` steps have passed: `kill` (the app dies),
 * `dead` (requests go nowhere), `lost` (they arrive, their replies do not), `late` (they fail, and
 * arrive when `deliverLate` is called), `internal` (a call is done, and answers that it crashed) or
 * `portal` (the network answers with a page of its own).
 */
export async function createPhone(world, person, stored) {
  const disk = memoryStorage(stored);
  const late = [];
  let fault = null;
  let life;

  const strikes = (...kinds) => kinds.includes(fault?.kind) && fault.after-- <= 0;

  async function carry(send, request) {
    phone.requests.push(describeRequest(request));
    if (phone.carry) return phone.carry(send, request);
    if (!strikes('dead', 'lost', 'late', 'internal', 'portal')) return send();
    const { kind } = fault;
    if (kind === 'portal') return new Response('<h1>Top up your bundle</h1>');
    if (kind === 'late') late.push(send);
    if (kind === 'lost' || kind === 'internal') await send();
    if (kind === 'internal') return errorResponse();
    throw new TypeError('Network request failed');
  }

  async function boot({ opened = true } = {}) {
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

    // A dead app's requests fail rather than hang, so that they leave no timer running.
    const dying = () => mine.death.then(() => Promise.reject(new TypeError('Killed')));
    const carryWhileAlive = (...request) => Promise.race([mortal(carry)(...request), dying()]);
    const { fetch, liteDb } = createLink(world, person, carryWhileAlive);
    const currentUser = { uid: person.uid, getIdToken: async () => 'token' };
    const auth = { authStateReady: nothing, signOut: nothing, currentUser };
    const backgroundTask = { setWanted: async (wanted) => void (phone.wantsWaking = wanted) };
    const services = createServices({
      connect: () => ({ auth, liteDb }),
      fetch,
      functionsUrl: FUNCTIONS_URL,
      storage: wrapEach(disk.storage, mortal),
      device: { ...DEVICE, backgroundTask },
      newId: randomUUID,
      now: () => Date.now() + phone.clockError,
      reportError: (error) => phone.reported.push(error),
      publicUrl: world.ctx.settings.publicUrl,
    });
    // Firestore's listeners never answer here.
    const database = { ...services.database, watch: () => nothing };
    mine.store = createStore({ ...services, database });
    life = mine;
    if (!opened) return;
    await phone.dispatch(start());
    // A screen would do this.
    await Promise.all(Object.keys(phone.state().books).map((id) => phone.dispatch(loadRows(id))));
  }

  const phone = {
    person,
    disk,
    clockError: 0,
    /** If set, `(send, { url, options })` carries every request in place of the faults. */
    carry: null,
    requests: [],
    reported: [],
    /** Whether the background task is booked. Undefined until the app has said. */
    wantsWaking: undefined,
    state: () => life.store.getState(),
    dispatch: (thunk) => life.store.dispatch(thunk),
    select: (selector, ...args) => selector(phone.state(), ...args),
    queue: () => phone.select(selectItems),
    book: (eventId) => phone.select(selectBook, eventId),

    /** With `{ opened: false }` nothing has been read yet, as when the system wakes the app. */
    async restart(options) {
      life.alive = false;
      await boot(options);
    },

    /** Gives 'ok', a refusal's code, or 'killed', after which the app is started again. */
    async run(thunk, planned) {
      fault = planned && { ...planned };
      const outcome = await Promise.race([life.death, outcomeOf(phone.dispatch(thunk))]);
      fault = null;
      if (!life.alive) await boot();
      return outcome;
    },

    /** Does what a listener's news of the event would. */
    open: (eventId, planned) => phone.run(refreshBook(eventId), planned),

    async record(eventId, gift, planned) {
      const id = randomUUID();
      const save = recordContribution({ ...giftValues(person, gift), id, eventId });
      return { id, outcome: await phone.run(save, planned) };
    },

    sync: (planned) => phone.run(syncPass({ atOnce: true }), planned),

    /** Enough passes to empty the queue. */
    async syncFully() {
      for (let pass = 0; pass < 4 && phone.select(selectWaiting).length; pass += 1)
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

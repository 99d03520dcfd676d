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
import { keepRunning } from '../../src/store/running';
import { sendCode, signInWithCode } from '../../src/store/session/operations';
import { start } from '../../src/store/session/start';
import { refreshBook, syncPass } from '../../src/store/sync/operations';
import { FUNCTIONS_URL, createLink, errorResponse, idTokenOf } from './link';
import { outcomeOf } from './server';
import { memoryStorage } from './storage';

// Auth's emulator serves one project, and each test has its own.
jest.mock('firebase/auth', () => ({
  signInWithCustomToken: (auth, token) => auth.signIn(token),
  signOut: (auth) => auth.signOut(),
}));

const never = () => new Promise(() => {});
const nothing = async () => null;

export const PRINTER = { address: '00:11:22:33:44:55', name: 'POS-58' };

/** A printer and a share sheet, which add to these lists. */
const outputsTo = (slips, shared) => ({
  bluetooth: {
    supported: true,
    requestPermission: async () => true,
    isOn: async () => true,
    paired: async () => [PRINTER],
    write: async (address, base64) => void slips.push(atob(base64)),
  },
  sharing: {
    clear: nothing,
    shareCsv: async (file) => void shared.push(file),
    sharePdf: async (file) => void shared.push(file),
  },
});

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
  const secrets = new Map();
  const callsByLife = [];
  const late = [];
  const slips = [];
  const shared = [];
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

  const auth = {
    authStateReady: nothing,
    async signIn(token) {
      await phone.carryToken?.();
      phone.holder = world.holderOf({ token, profile: {} });
    },
    signOut: async () => void (phone.holder = null),
    get currentUser() {
      const { holder } = phone;
      return holder && { uid: holder.uid, getIdToken: async () => idTokenOf(holder) };
    },
  };
  const device = {
    ...outputsTo(slips, shared),
    notifier: { cancel: nothing, clear: nothing },
    backgroundTask: { setWanted: async (wanted) => void (phone.wantsWaking = wanted) },
    biometrics: { authenticate: async () => true },
    screenGuard: { set: async (hidden) => void (phone.isGuarded = hidden) },
    secureStore: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
  };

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
    const { fetch, liteDbOf, calls } = createLink(world, carryWhileAlive);
    callsByLife.push(calls);
    const services = createServices({
      connect: () => ({
        auth,
        get liteDb() {
          return liteDbOf(phone.holder);
        },
      }),
      fetch,
      functionsUrl: FUNCTIONS_URL,
      storage: wrapEach(disk.storage, mortal),
      device,
      watchNetwork: () => nothing,
      watchForeground: () => nothing,
      newId: randomUUID,
      now: () => Date.now() + phone.clockError,
      reportError: (error) => phone.reported.push(error),
      publicUrl: world.ctx.settings.publicUrl,
    });
    // Firestore's listeners never answer here.
    const database = { ...services.database, watch: () => nothing, reconnect: nothing };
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
    device,
    /** The text of each slip that it printed, and each file that it shared. */
    slips,
    shared,
    clockError: 0,
    /** If set, `(send, { url, options })` carries every request in place of the faults. */
    carry: null,
    /** If set, Auth's exchange of a new token waits for what it returns, and fails with it. */
    carryToken: null,
    /** Whose token Auth holds. */
    holder: person,
    /** Whether the screen is kept out of the app switcher. */
    isGuarded: false,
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
      life.die('killed');
      await boot(options);
    },

    /** Ends the app, and waits until the server is done with the calls that nothing awaited. */
    async switchOff() {
      life.alive = false;
      await Promise.all(callsByLife.flat());
      life.die('killed');
    },

    /** Gives 'ok', a refusal's code, or 'killed', after which the app is started again. */
    async run(thunk, planned) {
      fault = planned && { ...planned };
      const outcome = await Promise.race([life.death, outcomeOf(phone.dispatch(thunk))]);
      fault = null;
      if (!life.alive) await boot();
      return outcome;
    },

    /** Runs `body` with all that runs while the app is open. */
    async whileOpen(body) {
      const stop = phone.dispatch(keepRunning());
      await body().finally(stop);
      // This waits for any pass that is under way.
      await phone.sync();
    },

    /** Asks for a sign-in code, and gives it with its number. */
    async codeFor({ phone: number } = person) {
      await phone.dispatch(sendCode(number));
      const { text } = world.sent.findLast(({ to }) => to === number);
      return { phone: number, code: /\d{6}/.exec(text)[0] };
    },

    /** Signs in by code, once the wait between codes is over. */
    async signIn(who = person) {
      world.skip(61_000);
      return phone.run(signInWithCode(await phone.codeFor(who)));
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

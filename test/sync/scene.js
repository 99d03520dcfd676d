// What the tests of the phone share: a scene with phones in it, and ways to spoil a disk or a call.

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { handsOf } from '../../functions/domain/accounts/parties';
import { selectTotals, selectUnsynced } from '../../src/store/book/reckonings';
import { recordExpense, recordMove } from '../../src/store/money/operations';
import { selectAccounts, selectUnsyncedPesewas } from '../../src/store/money/selectors';
import { onChange } from '../../src/store/running/onChange';
import { errorResponse } from '../support/link';
import { createPhone } from '../support/phone';
import { outcomeOf, sceneTest } from '../support/server';

export const reason = 'wrong amount';
export const NO_SIGNAL = { kind: 'dead', after: 0 };
export const LOST_REPLY = { kind: 'lost', after: 0 };

/**
 * Like `sceneTest`, with the agent's `phone`, which has had signal. `save(gift)` records on it and
 * gives the id, and `phoneOf(person)` makes another such phone.
 */
export const phoneTest = (title, body) =>
  sceneTest(title, async (scene) => {
    const phones = [];
    async function phoneOf(person) {
      const phone = await createPhone(scene.world, person);
      phones.push(phone);
      await phone.open(scene.eventId);
      phone.requests = [];
      return phone;
    }
    const phone = await phoneOf(scene.agent);
    const save = async (gift) => (await phone.record(scene.eventId, gift)).id;
    await body({ ...scene, phone, phoneOf, save });
    await Promise.all(phones.map((each) => each.switchOff()));
  });

const date = '2027-01-07';

/** Saves an expense that a phone's user has paid, and gives its id. */
export async function saveExpense(phone, eventId, amountPesewas) {
  const expense = {
    id: randomUUID(),
    what: 'Canopies',
    paid: 'all',
    from: handsOf(phone.person.uid),
  };
  await phone.dispatch(recordExpense({ ...expense, eventId, amountPesewas, date }));
  return expense.id;
}

/** Saves a handover from `collector` to a phone's user, and gives its id. */
export async function saveHandover(phone, eventId, collector, amountPesewas) {
  const move = { id: randomUUID(), from: handsOf(collector.uid), to: handsOf(phone.person.uid) };
  await phone.dispatch(recordMove({ ...move, eventId, amountPesewas, date }));
  return move.id;
}

/** The main figures of the accounts, and how much of what was raised is `unsynced`. */
export function selectBalance(state, eventId) {
  const { raised, agreed, surplus } = selectAccounts(state, eventId);
  return { raised, agreed, surplus, unsynced: selectUnsyncedPesewas(state, eventId) };
}

/** `[the total raised, what is shown beside it as not yet synced]` */
export function totalAndUnsynced(state, eventId) {
  const { added, removed } = selectUnsynced(state, eventId);
  return [selectTotals(state, eventId).totalPesewas, added.totalPesewas - removed.totalPesewas];
}

/** Gives a list that gains each new value that the total and the unsynced add up to. */
export function watchSum(phone, eventId) {
  const sums = [];
  const sumOf = (state) => totalAndUnsynced(state, eventId).reduce((a, b) => a + b);
  phone.dispatch(onChange(sumOf, (sum) => sums.push(sum)));
  return sums;
}

/** The keys on a phone's disk that contain this text. */
export const keysWith = (phone, text) =>
  [...phone.disk.stored.keys()].filter((key) => key.includes(text));

/** All that a phone's disk holds, as one text. */
export const diskText = (phone) => [...phone.disk.stored.values()].join();

/** Changes the first stored value whose key ends with this text. */
export function editStored(phone, ending, edit) {
  const key = keysWith(phone, ending).find((each) => each.endsWith(ending));
  phone.disk.stored.set(key, edit(phone.disk.stored.get(key)));
}

/** Makes a queued entry one that the rules refuse. */
export const spoilMethod = (phone, id) =>
  editStored(phone, id, (text) => text.replace('"cash"', '"card"'));

/** Cuts a stored value off at `end`, which counts from the back if it is negative. */
export const truncate = (phone, ending, end = -5) =>
  editStored(phone, ending, (text) => text.slice(0, end));

/** The actions in a request. A commit to Firestore has none. */
export const actionsIn = ({ options }) => JSON.parse(options.body).data?.actions ?? [];

/** A step that waits: `reached` resolves when it is first called, and it returns on `open()`. */
export function gate() {
  let reach;
  let open;
  const reached = new Promise((resolve) => (reach = resolve));
  const opened = new Promise((resolve) => (open = resolve));
  return { reached, open, pass: () => reach() ?? opened };
}

/**
 * Starts an operation and holds its first reply, or with `unsent` its first request. Gives the
 * function that lets it through, which resolves to the operation's outcome.
 */
export async function stall(phone, thunk, { unsent = false } = {}) {
  const { reached, open, pass } = gate();
  phone.carry = (send) => {
    phone.carry = null;
    return unsent ? pass().then(() => send()) : send().finally(pass);
  };
  const outcome = outcomeOf(phone.dispatch(thunk));
  await Promise.race([reached, outcome]);
  return () => open() ?? outcome;
}

/** Waits for work that nothing awaits, until `read` gives what is expected. */
export async function expectSoon(read, expected) {
  const isThere = async () => JSON.stringify(await read()) === JSON.stringify(expected);
  for (const end = Date.now() + 10_000; Date.now() < end && !(await isThere());) await sleep(25);
  expect(await read()).toEqual(expected);
}

/** The ids of the sign-ins that the server holds for someone. */
export const sessionsOf = async (world, { uid }) =>
  Object.keys((await world.read(`accounts/${uid}`)).sessions);

/** A `carry` under which any call that holds the named action crashes as a whole. */
export const crashingOn = (name) => async (send, request) =>
  actionsIn(request).some((action) => action.name === name) ? errorResponse() : send();

/** What the Verify page says of a printed link. */
export async function verdictOf(world, link) {
  const { pathname, searchParams } = new URL(link, 'https://nkae.example');
  const { html } = await world.page(pathname.slice(1), { query: Object.fromEntries(searchParams) });
  return /<\/span>(.*?)<\/b>/.exec(html)[1];
}

// A pass: sends what can be sent of the queue, and then brings the books up to date.

import { Refusal, ensure } from '../../../functions/domain/refusal';
import { isWhole } from '../../../functions/domain/totals';
import { TIMEOUT_MS, codeOf, isLinkFailure } from '../../services/requests';
import { selectIsWhole, selectStoredBook } from '../book/selectors';
import { keepBook, loadRows } from '../book/storage';
import { selectEvent } from '../events/selectors';
import { selectHasSignal } from '../feeds/slice';
import { isEntry, itemsFailed, selectHasUnsynced } from '../queue/slice';
import { serverAction } from '../server';
import { selectUid } from '../session/slice';
import { exchange } from './exchange';
import { isResting, nextJob } from './jobs';
import { forgetEvent } from './pages';
import { batchTimed, exchangeFailed, refreshWanted, screenClosed, screenOpened } from './slice';

/** The items of a failed exchange that may be its cause. */
function suspectsOf(state, items, error, ms) {
  if (['busy', 'signed-out', 'update-app'].includes(error.code)) return [];
  if (!isLinkFailure(error)) return items;
  // Silence from a call while the listeners are answering: one of its actions may hang the server.
  const hung = ms >= TIMEOUT_MS && selectHasSignal(state);
  return items.filter((item) => hung && !isEntry(item));
}

/** Whether an item is just as it was before it was sent. */
const isUntouched = ({ queue }, item) => queue.items.includes(item) && !queue.failures[item.id];

/**
 * An item that fails by itself, and an event whose exchange fails, are left for the next pass.
 * Rejects with the first failure, after doing all that it could.
 * @param {object} [options]
 * @param {boolean} [options.atOnce] also tries items that are resting after a failure
 * @param {boolean} [options.brief] fetches at most a page of a book, and only where it sent
 *   something
 * @param {string} [options.only] the one event to deal with
 * @returns {Thunk}
 */
export const syncPass =
  ({ atOnce, brief, only } = {}) =>
  async (dispatch, getState, { inTurn, now }) => {
    const uid = selectUid(getState());
    const tried = new Set();
    const sentTo = new Set();
    const failedIn = new Set();
    const fetched = new Set();
    let failure;

    const isOpen = (eventId) => !failedIn.has(eventId) && (!only || eventId === only);
    const mayGo = (item) =>
      isOpen(item.eventId) && !tried.has(item) && (atOnce || !isResting(getState(), item, now()));
    const mayFetch = (id) => isOpen(id) && !fetched.has(id) && (!brief || sentTo.has(id));

    async function runNextJob() {
      const job = uid && uid === selectUid(getState()) && nextJob(getState(), mayGo, mayFetch);
      if (!job) return false;
      const { eventId, items } = job;
      items.forEach((item) => tried.add(item));
      const began = now();
      try {
        await dispatch(exchange(uid, job));
        // What is left of a batch may only have been held up by another in it, so it goes again.
        if (items.length > 1 && !items.every((item) => isUntouched(getState(), item))) {
          items.forEach((item) => tried.delete(item));
        }
        const { cursor, revision } = selectStoredBook(getState(), eventId);
        // After a failure, trying that again matters more than the rest of a long download.
        if (items.length) sentTo.add(eventId);
        else if (cursor === revision || failure || brief) fetched.add(eventId);
      } catch (error) {
        failure ??= error;
        failedIn.add(eventId);
        const code = codeOf(error);
        dispatch(exchangeFailed({ uid, eventId, problem: code }));
        const ids = suspectsOf(getState(), items, error, now() - began).map(({ id }) => id);
        dispatch(itemsFailed({ uid, ids, code, at: now() }));
      }
      const timing = { uid, ms: now() - began, failed: failedIn.has(eventId) };
      if (items.length) dispatch(batchTimed(timing));
      return true;
    }

    while (await inTurn(runNextJob));
    if (failure) throw failure;
  };

/** "Send now". */
export const sendNow = () => syncPass({ atOnce: true, brief: true });

/**
 * Keeps all of a book on the phone and up to date, for as long as a screen shows it.
 * @param {string} eventId
 * @param {string} [entryKey] an entry to fetch before the others
 * @returns {Thunk<() => void>} gives the function to call when the screen closes
 */
export const openBook =
  (eventId, entryKey) =>
  (dispatch, getState, { newId, reportError }) => {
    const key = newId();
    const isFirst = !getState().sync.open.some((screen) => screen.eventId === eventId);
    dispatch(screenOpened({ key, eventId, entryKey }));
    if (isFirst) dispatch(refreshWanted({ eventIds: [eventId] }));
    dispatch(loadRows(eventId)).catch(reportError);
    return () => void dispatch(screenClosed({ key }));
  };

/**
 * Brings all of one event's book up to date, after sending its part of the queue.
 * @param {string} eventId @returns {Thunk}
 */
export const refreshBook = (eventId) => async (dispatch) => {
  const close = dispatch(openBook(eventId));
  await dispatch(loadRows(eventId));
  dispatch(refreshWanted({ eventIds: [eventId] }));
  await dispatch(syncPass({ only: eventId })).finally(close);
};

/**
 * Like `serverAction`, but sends the event's queue first, and refuses with `sync-first` if money is
 * still waiting in it.
 * @param {string} name @returns {Operation<{ eventId }, Promise<any>>}
 */
export const serverActionOnceSynced = (name) => (data) => async (dispatch, getState) => {
  const isWaiting = () => selectHasUnsynced(getState(), data.eventId);
  if (isWaiting()) await dispatch(syncPass({ atOnce: true, brief: true, only: data.eventId }));
  ensure(!isWaiting(), 'sync-first');
  return dispatch(serverAction(name)(data));
};

/**
 * The same, for a step that parts the user from an event, which then leaves the phone at once. Its
 * screens go with it, so the operation takes an `onParted` to call first.
 * @param {string} name @returns {(input: { eventId }, onParted?: () => void) => Thunk}
 */
export const partingAction = (name) => (data, onParted) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  await dispatch(serverActionOnceSynced(name)(data));
  onParted?.();
  await dispatch(forgetEvent(uid, data.eventId));
};

/**
 * An organiser's book as the server holds it now, checked against the server's totals. Refuses
 * rather than let part of it pass for the whole.
 * @param {string} eventId
 * @returns {Thunk<Promise<Book & { syncedAt: Object<string, number> }>>} its event has `nextSeq`
 */
export const fetchWholeBook = (eventId) => async (dispatch, getState) => {
  for (let tries = 0; tries < 2; tries += 1) {
    await dispatch(refreshBook(eventId));
    const state = getState();
    ensure(!selectHasUnsynced(state, eventId), 'sync-first');
    const { role, totals, syncedAt, rows } = selectStoredBook(state, eventId);
    ensure(role === 'organiser', 'not-allowed');
    if (selectIsWhole(state, eventId) && isWhole(rows.entries, totals)) {
      return {
        ...rows,
        event: { ...selectEvent(state, eventId), nextSeq: totals.nextSeq },
        syncedAt,
      };
    }
    await dispatch(keepBook(selectUid(state), eventId, null));
  }
  throw new Refusal('books-incomplete');
};

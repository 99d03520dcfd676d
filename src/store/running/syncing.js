// Keeps the queue going out and the books coming in, whichever screen shows.

import { DAY_MS } from '../../../functions/domain/time';
import { QUERIES } from '../../services/queries';
import { selectRole, selectStoredBook } from '../book/selectors';
import { tidyBooks } from '../book/storage';
import { selectEvents } from '../events/selectors';
import { listen } from '../feeds/operations';
import { selectHasSignal } from '../feeds/slice';
import { readClock } from '../phone/operations';
import { selectSignInKey, selectUid } from '../session/slice';
import { selectFollowedIds, selectHasWork } from '../sync/jobs';
import { syncPass } from '../sync/operations';
import { createScheduler } from '../sync/scheduler';
import { newsHeard, refreshWanted } from '../sync/slice';
import { onChange } from './onChange';

const REFRESH_MS = 15_000;

/** As one string, so that a change is easy to see. Listeners start afresh with each token. */
const selectListenedTo = (state) =>
  selectFollowedIds(state)
    .filter((eventId) => selectRole(state, eventId))
    .map((eventId) => `${eventId} ${selectSignInKey(state)}`)
    .sort()
    .join();

/** Changes when a book gains or loses rows, and not with a reply that brought nothing new. */
const selectProgress = (state) =>
  Object.values(state.books).reduce((sum, { cursor }) => sum + cursor, 0);

/** Listens for each followed event's revision. Returns the function that stops it. */
const watchNews = () => (dispatch) => {
  const listeners = new Map();
  function listenTo(keys) {
    for (const [key, stop] of listeners) {
      if (keys.includes(key)) continue;
      stop();
      listeners.delete(key);
    }
    for (const key of keys.filter((each) => each && !listeners.has(each))) {
      const [eventId, uid] = key.split(' ');
      const onRows = ([news]) => news && dispatch(newsHeard({ uid, eventId, ...news }));
      listeners.set(key, dispatch(listen(QUERIES.news({ eventId }), onRows)));
    }
  }
  const stop = dispatch(onChange(selectListenedTo, (keys) => listenTo(keys.split(','))));
  return () => {
    stop();
    listenTo([]);
  };
};

/** Every followed book, and the totals of any other that is more than a day old. */
const refreshAll = () => (dispatch, getState) => {
  const state = getState();
  const dayAgo = dispatch(readClock()).time - DAY_MS;
  const old = (selectEvents(state) ?? [])
    .map(({ id }) => id)
    .filter((id) => !(selectStoredBook(state, id).heardAt > dayAgo));
  dispatch(refreshWanted({ eventIds: [...selectFollowedIds(state), ...old] }));
};

const refreshOpen = () => (dispatch, getState) => {
  const { lock, sync } = getState();
  const eventIds = sync.open.map(({ eventId }) => eventId);
  if (lock.leftAt === null && eventIds.length) dispatch(refreshWanted({ eventIds }));
};

/** @returns {Thunk<Function[]>} gives the functions that stop it */
export const keepSyncing =
  () =>
  (dispatch, getState, { reportError }) => {
    const { kick, stop } = createScheduler(
      () => dispatch(syncPass()).catch(reportError),
      () => Boolean(selectUid(getState())) && selectHasWork(getState()),
    );
    const timer = setInterval(() => dispatch(refreshOpen()), REFRESH_MS);
    const on = (select, react) => dispatch(onChange(select, react));
    const onceTrue = (select) =>
      on(select, (value) => {
        if (!value) return;
        dispatch(refreshAll());
        kick();
      });

    return [
      stop,
      () => clearInterval(timer),
      dispatch(watchNews()),
      onceTrue((state) => selectEvents(state) && selectSignInKey(state)),
      onceTrue(selectHasSignal),
      onceTrue((state) => state.lock.leftAt === null),
      on((state) => state.queue.lastSeq + state.queue.items.length, kick),
      on((state) => state.sync.news, kick),
      // A failed pass asks for its books again, and must still wait its turn to try them.
      on((state) => Object.keys(state.sync.wanted).some((id) => !state.sync.problems[id]), kick),
      on(selectProgress, kick),
      on(selectEvents, () => {
        dispatch(tidyBooks()).catch(reportError);
        kick();
      }),
    ];
  };

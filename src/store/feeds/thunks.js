// Keeps feeds flowing from the server into the store and onto the phone.

import { upsert } from '../../utils/upsert';
import { callServer, checkSession, online } from '../server';
import { selectUid } from '../session/slice';
import { selectEvent, selectFeedKey, selectQuery } from './selectors';
import { copyLoaded, feedFailed, rowsArrived } from './slice';

const PATIENCE_MS = 8000;
const RETRY_MS = 15_000;

export const loadCopy =
  (key) =>
  async (dispatch, getState, { copies }) => {
    const uid = selectUid(getState());
    const copy = !getState().feeds[key]?.rows && (await copies.load(key));
    if (copy) dispatch(copyLoaded({ uid, key, rows: copy.rows }));
  };

const setRows =
  (key, rows, { passing } = {}) =>
  async (dispatch, getState, { copies }) => {
    if (!key.startsWith(`${selectUid(getState())}/`)) return;
    dispatch(rowsArrived({ key, rows }));
    if (!passing) await copies.save(key, rows);
  };

/** Changes a feed's rows, in the store and on the phone. */
export const editRows = (name, params, edit) => async (dispatch, getState) => {
  const key = selectFeedKey(getState(), name, params);
  await dispatch(loadCopy(key));
  await dispatch(setRows(key, edit(getState().feeds[key]?.rows ?? [])));
};

/** Shows the phone's copy, then follows the server. Returns the function that stops it. */
export const watchFeed =
  (name, params) =>
  (dispatch, getState, { database, reportError }) => {
    const uid = selectUid(getState());
    const key = selectFeedKey(getState(), name, params);
    const spec = selectQuery(getState(), name, params);
    const fail = (problem) => dispatch(feedFailed({ uid, key, problem }));
    let timer;
    let stop;
    let stopped = false;

    function later(work, ms) {
      clearTimeout(timer);
      if (work && !stopped) timer = setTimeout(work, ms);
    }
    function onRows(rows) {
      later(!rows && (() => fail('unreachable')), PATIENCE_MS);
      if (rows) dispatch(setRows(key, rows, spec));
    }
    function listen() {
      onRows(null);
      stop = database.watch(spec, onRows, (error) => {
        reportError(error);
        fail(error.code);
        if (error.code === 'not-allowed') dispatch(checkSession());
        later(listen, RETRY_MS);
      });
    }

    // Listening waits a moment, so that the copy is on the screen before Firebase does any work.
    Promise.resolve(spec.passing || dispatch(loadCopy(key))).then(() => later(listen, 30));
    return () => {
      stopped = true;
      later();
      stop?.();
    };
  };

/** Runs a request that answers with an event, and shows that event without waiting for its feed. */
const takeEvent = (request) => async (dispatch, getState) => {
  const before = getState();
  const event = await request();
  // What the feed has said meanwhile may be newer: that the event was closed, or the user removed.
  const known = selectEvent(getState(), event.id);
  const isNews = known === selectEvent(before, event.id) || known?.revision < event.revision;
  if (isNews && selectUid(before) === selectUid(getState())) {
    await dispatch(editRows('events', {}, (events) => upsert(events, [event])));
  }
  return event;
};

export const refreshEvent = (eventId) => (dispatch, getState) => {
  const spec = selectQuery(getState(), 'event', { eventId });
  const fetchEvent = async ({ database }) => (await database.fetch(spec))[0];
  return dispatch(takeEvent(() => dispatch(online(fetchEvent))));
};

export const createEvent = (values) => (dispatch) =>
  dispatch(takeEvent(async () => (await dispatch(callServer('createEvent', values))).event));

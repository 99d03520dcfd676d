// Listens to Firestore, and keeps the feeds in the store and on the phone.

import { QUERIES } from '../../services/queries';
import { checkSession } from '../server';
import { selectUid } from '../session/slice';
import { feedChanged, selectFeed } from './slice';

const PATIENCE_MS = 8000;
const RETRY_MS = 15_000;

/** The profile is stored with the session instead. */
const COPIED = ['events', 'inbox', 'invitations'];

const changeFeed = (uid, name, changes) => (dispatch, getState) =>
  dispatch(feedChanged({ uid, name, feed: { ...selectFeed(getState(), name), ...changes } }));

/** @param {string} uid @returns {Thunk} */
export const loadFeeds =
  (uid) =>
  (dispatch, getState, { copies }) =>
    Promise.all(
      COPIED.map(async (name) => {
        const copy = await copies.load(uid, name);
        if (copy && !selectFeed(getState(), name).rows) dispatch(changeFeed(uid, name, copy));
      }),
    );

/**
 * Changes a feed's rows, in the store and on the phone.
 * @param {string} uid
 * @param {FeedName} name
 * @param {(rows: object[]) => object[]} edit
 * @param {{ problem: ?string }} [changes]
 * @returns {Thunk}
 */
export const editRows =
  (uid, name, edit, changes) =>
  async (dispatch, getState, { copies }) => {
    if (uid !== selectUid(getState())) return;
    const rows = edit(selectFeed(getState(), name).rows ?? []);
    dispatch(changeFeed(uid, name, { ...changes, rows }));
    if (COPIED.includes(name)) await copies.save(uid, name, {}, { rows });
  };

/**
 * Follows a query, and starts again if it is refused.
 * @param {object} query from one of QUERIES
 * @param {(rows: object[]) => void} onRows
 * @param {(problem: string) => void} [onProblem] is told of a refusal, or of a long silence
 * @returns {Thunk<() => void>} gives the function that stops it
 */
export const listen =
  (query, onRows, onProblem = () => {}) =>
  (dispatch, getState, { database, reportError }) => {
    let timer;
    let stop;
    let stopped = false;

    function later(work, ms) {
      clearTimeout(timer);
      if (work && !stopped) timer = setTimeout(work, ms);
    }
    function onAnswer(rows) {
      later(!rows && (() => onProblem('unreachable')), PATIENCE_MS);
      if (rows) onRows(rows);
    }
    function begin() {
      onAnswer(null);
      stop = database.watch(query, onAnswer, (error) => {
        reportError(error);
        onProblem(error.code);
        if (error.code === 'not-allowed') dispatch(checkSession());
        later(begin, RETRY_MS);
      });
    }

    // It waits a moment, so that the copy is on the screen before Firebase does any work.
    later(begin, 30);
    return () => {
      stopped = true;
      later();
      stop?.();
    };
  };

/** A page of a book can bring a newer version of an event than the listener has yet. */
const keepingNewer = (rows) => (known) =>
  rows.map(
    (row) => known.find((each) => each.id === row.id && each.revision > row.revision) ?? row,
  );

/** @param {FeedName} name @returns {Thunk<() => void>} gives the function that stops it */
export const watchFeed = (name) => (dispatch, getState) => {
  const uid = selectUid(getState());
  return dispatch(
    listen(
      QUERIES[name]({ uid }),
      (rows) => dispatch(editRows(uid, name, keepingNewer(rows), { problem: null })),
      (problem) => dispatch(changeFeed(uid, name, { problem })),
    ),
  );
};

// The Redux store. Services reach thunks as their extra argument.

import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { booksSlice } from './book/slice';
import { unfinishedSlice } from './entries/unfinished';
import { feedsSlice } from './feeds/slice';
import { phoneSlice } from './phone/slice';
import { printingSlice } from './printing/slice';
import { queueSlice } from './queue/slice';
import { lockSlice } from './session/lock';
import { selectUid, sessionSlice, signedOut } from './session/slice';
import { syncSlice } from './sync/slice';

/** @typedef {object} State the whole store, by the slices' names */

/**
 * @template [T=Promise<void>]
 * @typedef {(dispatch: Function, getState: () => State, services: object) => T} Thunk dispatching
 *   it gives `T`
 */

/**
 * @template Input
 * @template [T=Promise<void>]
 * @typedef {(input: Input) => Thunk<T>} Operation
 */

const combined = combineSlices(
  sessionSlice,
  phoneSlice,
  lockSlice,
  queueSlice,
  feedsSlice,
  booksSlice,
  syncSlice,
  printingSlice,
  unfinishedSlice,
);

function reducer(state, action) {
  // An action made for one user, by work that outlived their sign-in, never reaches the next.
  const { uid } = action.payload ?? {};
  if (uid && uid !== selectUid(state)) return state;
  return combined(signedOut.match(action) ? { phone: state.phone } : state, action);
}

/**
 * Thunks are also given `inTurn(work)`, which lets one piece of work at a time use the queue, and
 * `printInTurn(work)`, which does the same for receipts' slips.
 * @param {object} services as src/services/index.js makes them
 * @returns {import('@reduxjs/toolkit').EnhancedStore<State>}
 */
export const createStore = (services) =>
  configureStore({
    reducer,
    // Both checks walk the whole state on every action, which may hold 10,000 entries.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { ...services, inTurn: pLimit(1), printInTurn: pLimit(1) } },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ onError: services.reportError }).middleware),
  });

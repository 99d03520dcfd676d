// The Redux store. Services reach thunks as their extra argument.

import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { feedsSlice } from './feeds/slice';
import { ledgerSlice } from './ledger/slice';
import { lockSlice } from './lock';
import { outboxSlice } from './outbox/slice';
import { phoneSlice } from './phone';
import { printingSlice } from './printing';
import { selectUid, sessionSlice, signedOut } from './session/slice';

const slices = [
  sessionSlice,
  phoneSlice,
  lockSlice,
  outboxSlice,
  feedsSlice,
  ledgerSlice,
  printingSlice,
];
const combined = combineReducers(
  Object.fromEntries(slices.map(({ name, reducer }) => [name, reducer])),
);

function reducer(state, action) {
  // An action made for one user, by work that outlived their sign-in, never reaches the next.
  const { uid } = action.payload ?? {};
  if (uid && uid !== selectUid(state)) return state;
  return combined(signedOut.match(action) ? { phone: state.phone } : state, action);
}

export const createStore = (services) =>
  configureStore({
    reducer,
    // Both checks walk the whole state on every action, which may hold 10,000 entries.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

// Fingerprint or face unlock. It goes by the wall clock, since timers stop while a phone sleeps.

import { createSlice } from '@reduxjs/toolkit';
import { t } from '../../i18n';
import { selectUid, signedIn } from './slice';

const AWAY_MS = 2 * 60 * 1000;

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { enabled: false, locked: false, leftAt: null },
  reducers: {
    appLeft(lock, { payload: now }) {
      lock.leftAt ??= now;
    },
    appReturned(lock, { payload: now }) {
      const away = now - (lock.leftAt ?? now);
      if (lock.enabled && (away >= AWAY_MS || away < 0)) lock.locked = true;
      lock.leftAt = null;
    },
    unlocked(lock) {
      lock.locked = false;
      lock.leftAt = null;
    },
    lockSet(lock, { payload }) {
      lock.enabled = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (lock, { payload }) => {
      lock.enabled = payload.locks;
      lock.locked = payload.locks;
    }),
});

export const { appLeft, appReturned } = lockSlice.actions;
const { lockSet, unlocked } = lockSlice.actions;

/**
 * The books are covered from the moment the app is left, so that none show when it comes back.
 * @returns {boolean}
 */
export const selectCovered = ({ lock }) => lock.locked || (lock.enabled && lock.leftAt !== null);

const keyOf = (uid) => `nkae.unlock.${uid}`;

/**
 * A setting that cannot be read counts as on.
 * @param {string} uid @returns {Thunk<Promise<boolean>>}
 */
export const readLock =
  (uid) =>
  (dispatch, getState, { secureStore }) =>
    secureStore.get(keyOf(uid)).then(Boolean, () => true);

/** @param {string} uid @returns {Thunk} */
export const forgetLock =
  (uid) =>
  (dispatch, getState, { secureStore }) =>
    secureStore.remove(keyOf(uid));

export const unlock =
  () =>
  async (dispatch, getState, { biometrics }) => {
    if (await biometrics.authenticate(t('unlock.prompt'))) dispatch(unlocked());
  };

/** @param {boolean} enabled @returns {Thunk} */
export const setLock =
  (enabled) =>
  async (dispatch, getState, { biometrics, secureStore }) => {
    const uid = selectUid(getState());
    if (!(await biometrics.authenticate(t('unlock.prompt')))) return;
    await (enabled ? secureStore.set(keyOf(uid), 'on') : dispatch(forgetLock(uid)));
    dispatch(lockSet(enabled));
  };

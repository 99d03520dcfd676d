// Starting the app, signing in, and the account's own settings.

import { LIMITS } from '../../../functions/domain/limits';
import { ensure } from '../../../functions/domain/refusal';
import { takeStoredBooks } from '../book/storage';
import { loadFeeds } from '../feeds/operations';
import { loadValue, saveValue } from '../phone/operations';
import { clockChecked, preferencesChanged } from '../phone/slice';
import { dismiss } from '../queue/operations';
import { selectItems, selectUnreadable, selectWaiting } from '../queue/slice';
import { serverAction } from '../server';
import { readLock } from './lock';
import { signOut } from './signOut';
import {
  profileChanged,
  renewalBegan,
  renewalEnded,
  selectProfile,
  signedIn,
  signedOut,
} from './slice';

const enter =
  (profile) =>
  async (dispatch, getState, { copies, queue, reportError }) => {
    const uid = profile.id;
    await copies.migrate(uid).catch(reportError);
    const [stored, locks, notes] = await Promise.all([
      queue.load(uid),
      dispatch(readLock(uid)),
      copies.open(uid),
    ]);
    dispatch(signedIn({ profile, locks, ...stored }));
    dispatch(takeStoredBooks(uid, notes));
    await dispatch(loadFeeds(uid));
  };

/** Opens the app from what the phone holds, without a word from Firebase. A second call does nothing. */
export const start =
  () =>
  (dispatch, getState, { inTurn }) =>
    inTurn(async () => {
      if (getState().session.started) return;
      const names = ['session', 'preferences', 'clock'];
      const [profile, preferences, clock] = await Promise.all(names.map(loadValue).map(dispatch));
      dispatch(preferencesChanged(preferences));
      dispatch(clockChecked(clock));
      await dispatch(profile ? enter(profile) : signedOut());
    });

/** Keeps the stored profile in step with the server's. */
export const keepProfile =
  ({ id, phone, displayName, hasPassword }) =>
  async (dispatch, getState, { values }) => {
    const known = selectProfile(getState());
    // A name is never taken away, so a profile without one is from before it was given.
    if (known?.id !== id || !displayName) return;
    if (known.displayName === displayName && known.hasPassword === hasPassword) return;
    const profile = { id, phone, displayName, hasPassword };
    dispatch(profileChanged({ profile }));
    await values.save('session', profile);
  };

/** Makes the operation for an action that answers with a session, and takes that session up. */
const sessionAction =
  (name) =>
  (data) =>
  async (dispatch, getState, { auth }) => {
    dispatch(renewalBegan());
    try {
      const { token, profile } = await dispatch(serverAction(name)(data));
      await auth.signIn(token);
      if (selectProfile(getState())) return await dispatch(keepProfile(profile));
      await dispatch(saveValue('session', profile));
      return await dispatch(enter(profile));
    } finally {
      dispatch(renewalEnded());
    }
  };

export const signInWithCode = sessionAction('verifyCode');
export const signInWithPassword = sessionAction('signInWithPassword');
export const resetPassword = sessionAction('resetPassword');
export const setPassword = sessionAction('setPassword');

export const saveName =
  ({ displayName }) =>
  async (dispatch, getState) => {
    await dispatch(serverAction('setName')({ displayName }));
    await dispatch(keepProfile({ ...selectProfile(getState()), displayName }));
  };

export const deleteAccount = (confirmed) => async (dispatch, getState) => {
  const waiting = selectWaiting(getState());
  ensure(
    !waiting.some(({ refusal }) => refusal) && !selectUnreadable(getState()).length,
    'dismiss-first',
  );
  ensure(!waiting.length, 'sync-first');
  // The token ends at once, and that is no reason to say that the sign-in has ended.
  dispatch(renewalBegan());
  try {
    await dispatch(serverAction('deleteAccount')(confirmed));
    await dispatch(dismiss(selectItems(getState())));
    await dispatch(signOut());
  } finally {
    dispatch(renewalEnded());
  }
};

/** Gives `{ phone, resendAt }`. A code sent within the last minute is still good, so that is no failure. */
export const sendCode =
  (phone) =>
  async (dispatch, getState, { now }) => {
    const seconds = await dispatch(serverAction('requestCode')({ phone })).then(
      () => LIMITS.resendSeconds,
      (error) => {
        if (error.code !== 'code-resend-wait') throw error;
        return error.params.seconds;
      },
    );
    return { phone, resendAt: now() + seconds * 1000 };
  };

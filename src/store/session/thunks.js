// Starting the app, signing in, and the account's own settings.

import { LIMITS } from '../../../functions/domain/limits';
import { ensure } from '../../../functions/domain/refusal';
import { readLock } from '../lock';
import { dismiss, isDismissible } from '../outbox/queue';
import { selectWaiting } from '../outbox/slice';
import { preferencesChanged } from '../phone';
import { callServer, online } from '../server';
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
  async (dispatch, getState, { outbox, reportError }) => {
    const [items, locks] = await Promise.all([
      outbox.load(profile.id, reportError),
      dispatch(readLock(profile.id)),
    ]);
    dispatch(signedIn({ profile, items, locks }));
  };

/** Opens the app from what the phone holds, without a word from Firebase. */
export const start =
  () =>
  async (dispatch, getState, { values }) => {
    const [profile, preferences] = await Promise.all(['session', 'preferences'].map(values.load));
    dispatch(preferencesChanged(preferences));
    await dispatch(profile ? enter(profile) : signedOut());
  };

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

/** Calls one of the functions that answer with a session, and takes that session up. */
export const openSession =
  (name, data) =>
  async (dispatch, getState, { auth, values }) => {
    dispatch(renewalBegan());
    try {
      const { token, profile } = await dispatch(callServer(name, data));
      await auth.signIn(token);
      if (selectProfile(getState())) return await dispatch(keepProfile(profile));
      await values.save('session', profile);
      return await dispatch(enter(profile));
    } finally {
      dispatch(renewalEnded());
    }
  };

export const saveName =
  ({ displayName }) =>
  async (dispatch, getState) => {
    await dispatch(online(({ database }, uid) => database.update(`users/${uid}`, { displayName })));
    await dispatch(keepProfile({ ...selectProfile(getState()), displayName }));
  };

export const deleteAccount = (confirmed) => async (dispatch, getState) => {
  const waiting = selectWaiting(getState());
  ensure(!waiting.some(isDismissible), 'dismiss-first');
  ensure(!waiting.length, 'sync-first');
  // The token ends at once, and that is no reason to say that the sign-in has ended.
  dispatch(renewalBegan());
  try {
    await dispatch(callServer('deleteAccount', confirmed));
    await dispatch(dismiss(getState().outbox.items));
    await dispatch(signOut());
  } finally {
    dispatch(renewalEnded());
  }
};

/** Gives `{ phone, resendAt }`. A code sent within the last minute is still good, so that is no failure. */
export const sendCode =
  (phone) =>
  async (dispatch, getState, { now }) => {
    const seconds = await dispatch(callServer('requestCode', { phone })).then(
      () => LIMITS.resendSeconds,
      (error) => {
        if (error.code !== 'code-resend-wait') throw error;
        return error.params.seconds;
      },
    );
    return { phone, resendAt: now() + seconds * 1000 };
  };

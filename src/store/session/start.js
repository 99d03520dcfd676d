// Opens the app for a user, from what the phone holds.

import { takeStoredBooks } from '../book/storage';
import { dropUnfinished, loadUnfinished } from '../entries/unfinished';
import { loadFeeds } from '../feeds/operations';
import { loadValue } from '../phone/operations';
import { clockChecked, preferencesChanged } from '../phone/slice';
import { forgetUnprinted, loadUnprinted } from '../printing/unprinted';
import { forgetLock, readLock } from './lock';
import { signOut } from './signOut';
import { selectUid, signedIn, signedOut } from './slice';

const ownerName = (uid) => `owner/${uid}`;

const ownerOf = (values, uid) => values.load(ownerName(uid)).catch(() => null);

/** Removes all that a user left on the phone for their return. */
const forgetUser =
  (uid) =>
  (dispatch, getState, { queue, values }) =>
    Promise.all([
      queue.clear(uid),
      ...[dropUnfinished, forgetUnprinted, forgetLock].map((forget) => dispatch(forget(uid))),
    ]).then(() => values.remove(ownerName(uid)));

/**
 * Records which account owns what is stored under a uid. A number's new account has the uid of its
 * deleted one, and must not inherit that; the time at which each was made tells the two apart.
 * @param {Profile} profile @returns {Thunk}
 */
export const claimStorage =
  ({ id, createdAt }) =>
  async (dispatch, getState, { copies, values }) => {
    const owner = await ownerOf(values, id);
    if (!createdAt || owner === createdAt) return;
    // A sign-out may have failed to remove the books.
    if (owner) await copies.clear().then(() => dispatch(forgetUser(id)));
    await values.save(ownerName(id), createdAt);
  };

/**
 * Takes a deleted account off the phone, unless its number's next account is already there.
 * @param {Profile} profile @returns {Thunk}
 */
export const forgetAccount =
  ({ id, createdAt }) =>
  async (dispatch, getState, { values }) => {
    const owner = await ownerOf(values, id);
    if (owner && createdAt && owner !== createdAt) return;
    if (id === selectUid(getState())) await dispatch(signOut('deleted'));
    await dispatch(forgetUser(id));
  };

/** @param {Profile} profile @returns {Thunk} */
export const enter =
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
    await Promise.all(
      [loadFeeds, loadUnfinished, loadUnprinted].map((load) => dispatch(load(uid))),
    );
  };

/** It needs no word from Firebase. A second call does nothing. */
export const start =
  () =>
  (dispatch, getState, { copies, inTurn }) =>
    inTurn(async () => {
      if (getState().session.started) return;
      const names = ['session', 'preferences', 'clock'];
      const [profile, preferences, clock] = await Promise.all(names.map(loadValue).map(dispatch));
      dispatch(preferencesChanged(preferences));
      dispatch(clockChecked(clock));
      await dispatch(profile ? enter(profile) : signedOut());
      // A sign-out may have been cut short.
      if (!profile) await copies.clear();
    });

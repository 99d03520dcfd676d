// Keeps the list of slips that failed to print on the phone, so that it outlasts a flat battery.

import { unprintedChanged } from './slice';

const nameOf = (uid) => `unprinted/${uid}`;

/** @param {string} uid @returns {Thunk} */
export const loadUnprinted =
  (uid) =>
  async (dispatch, getState, { values }) => {
    const unprinted = await values.load(nameOf(uid)).catch(() => null);
    if (unprinted) dispatch(unprintedChanged({ uid, unprinted }));
  };

/**
 * Takes entries off the list by their `ids`, and then adds the slips in `added`.
 * @param {string} uid
 * @param {string[]} ids
 * @param {{ eventId: string, id: string }[]} [added]
 * @returns {Thunk}
 */
export const changeUnprinted =
  (uid, ids, added = []) =>
  async (dispatch, getState, { reportError, values }) => {
    const before = getState().printing.unprinted;
    if (!before.length && !added.length) return;
    const unprinted = [...before.filter(({ id }) => !ids.includes(id)), ...added];
    dispatch(unprintedChanged({ uid, unprinted }));
    await values.save(nameOf(uid), unprinted).catch(reportError);
  };

/** @param {string} uid @returns {Thunk} */
export const forgetUnprinted =
  (uid) =>
  (dispatch, getState, { values }) =>
    values.remove(nameOf(uid));

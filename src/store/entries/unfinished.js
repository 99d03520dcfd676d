// A gift that was half typed when its collector was signed out. It waits on the phone for them.

import { createSlice } from '@reduxjs/toolkit';

export const unfinishedSlice = createSlice({
  name: 'unfinished',
  // `{ eventId, replacing, values }`, where `values` are the Record form's text.
  initialState: null,
  reducers: { giftChanged: (_, { payload: { gift } }) => gift },
});

const { giftChanged } = unfinishedSlice.actions;

const nameOf = (uid) => `unfinished/${uid}`;

/**
 * @param {string} uid
 * @param {{ eventId: string, replacing?: Entry, values: object }} gift
 * @returns {Thunk}
 */
export const keepUnfinished =
  (uid, gift) =>
  (dispatch, getState, { reportError, values }) =>
    values.save(nameOf(uid), gift).catch(reportError);

/** @param {string} uid @returns {Thunk} */
export const loadUnfinished =
  (uid) =>
  async (dispatch, getState, { values }) =>
    dispatch(giftChanged({ uid, gift: await values.load(nameOf(uid)).catch(() => null) }));

/** @param {string} uid @returns {Thunk} */
export const dropUnfinished =
  (uid) =>
  (dispatch, getState, { values }) => {
    dispatch(giftChanged({ uid, gift: null }));
    return values.remove(nameOf(uid));
  };

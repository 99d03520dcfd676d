// The phone itself: its link, its clock, and the preferences that stay whoever is signed in.

import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {{ printer: ?{ name: string, address: string }, paperMm: 58 | 80, printOnSave: boolean,
 *   hideAmounts: boolean, pinned: Object<string, string> }} Preferences
 */

export const phoneSlice = createSlice({
  name: 'phone',
  initialState: {
    online: true,
    // `{ offset, serverTime }`: how far behind the server's its clock was, and when that was.
    clock: null,
    // `pinned` has, for each event, the recipient that its Record form starts with.
    preferences: { printer: null, paperMm: 58, printOnSave: false, hideAmounts: false, pinned: {} },
    // The names of the stored values that were damaged.
    unreadable: [],
  },
  reducers: {
    linkChanged(phone, { payload }) {
      phone.online = payload;
    },
    clockChecked(phone, { payload }) {
      phone.clock = payload;
    },
    preferencesChanged(phone, { payload }) {
      Object.assign(phone.preferences, payload);
    },
    valueUnreadable(phone, { payload }) {
      phone.unreadable.push(payload);
    },
    valueReplaced(phone, { payload }) {
      phone.unreadable = phone.unreadable.filter((name) => name !== payload);
    },
  },
});

export const { clockChecked, linkChanged, preferencesChanged, valueReplaced, valueUnreadable } =
  phoneSlice.actions;

/** @returns {boolean} */
export const selectOnline = (state) => state.phone.online;
/** @returns {Preferences} */
export const selectPreferences = (state) => state.phone.preferences;
/**
 * @param {State} state
 * @param {string} name
 * @returns {boolean} whether that stored value was damaged
 */
export const selectIsUnreadable = (state, name) => state.phone.unreadable.includes(name);

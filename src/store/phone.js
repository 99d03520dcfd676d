// The phone itself: its link, and the preferences that stay with it whoever is signed in.

import { createSlice } from '@reduxjs/toolkit';

export const phoneSlice = createSlice({
  name: 'phone',
  initialState: {
    online: true,
    preferences: { printer: null, paperMm: 58, printOnSave: false, hideAmounts: false },
  },
  reducers: {
    linkChanged(phone, { payload }) {
      phone.online = payload;
    },
    preferencesChanged(phone, { payload }) {
      Object.assign(phone.preferences, payload);
    },
  },
});

export const { linkChanged, preferencesChanged } = phoneSlice.actions;

export const selectOnline = (state) => state.phone.online;
export const selectPreferences = (state) => state.phone.preferences;

export const savePreferences =
  (changes) =>
  (dispatch, getState, { reportError, values }) => {
    dispatch(preferencesChanged(changes));
    return values.save('preferences', selectPreferences(getState())).catch(reportError);
  };

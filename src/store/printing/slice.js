// The last slip that failed to print, since its collector may have moved on to the next giver.

import { createSlice } from '@reduxjs/toolkit';
import { selectPreferences } from '../phone/slice';

export const printingSlice = createSlice({
  name: 'printing',
  initialState: { failure: null },
  reducers: { printEnded: (_, { payload: { failure } }) => ({ failure }) },
});

export const { printEnded } = printingSlice.actions;

export const selectUnprinted = (state) =>
  selectPreferences(state).printOnSave && state.printing.failure;

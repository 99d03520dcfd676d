// The one event's entries that are in memory: all that the user may read, up to a revision.

import { createSlice } from '@reduxjs/toolkit';

export const ledgerSlice = createSlice({
  name: 'ledger',
  initialState: { key: null, rows: [], cursor: 0 },
  reducers: {
    // Frozen here, so that Immer does not walk through every entry to do it.
    ledgerChanged: (_, { payload: { key, rows, cursor } }) => Object.freeze({ key, rows, cursor }),
  },
});

export const { ledgerChanged } = ledgerSlice.actions;

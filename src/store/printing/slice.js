// The slips that failed to print, since their collector has moved on to the next contributor.

import { createSelector, createSlice } from '@reduxjs/toolkit';
import { hasCopy } from '../../../functions/domain/entry';
import { selectDraft } from '../book/selectors';

export const printingSlice = createSlice({
  name: 'printing',
  // `unprinted` holds `{ eventId, id }`, oldest first. `printedCount` goes up with each slip made.
  initialState: { unprinted: [], printedCount: 0 },
  reducers: {
    unprintedChanged(printing, { payload: { unprinted } }) {
      printing.unprinted = unprinted;
    },
    slipPrinted(printing) {
      printing.printedCount += 1;
    },
  },
});

export const { slipPrinted, unprintedChanged } = printingSlice.actions;

/** An event's entries whose first slip this phone still owes. @returns {Entry[]} */
export const selectUnprinted = createSelector(
  [(state) => state.printing.unprinted, selectDraft],
  (unprinted, { event, get }) =>
    unprinted
      .map(({ eventId, id }) => eventId === event.id && get('entries', id))
      .filter((entry) => entry && entry.status !== 'void' && !hasCopy(entry)),
);

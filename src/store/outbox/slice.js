// The queue: entries and actions that this phone has saved and the server has not yet settled.
// An item is `{ id, seq, type, eventId, eventName, data, refusal? }`. Its type is `entry`,
// `markRead` or a callable's name.

import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { signedIn } from '../session/slice';

export const outboxSlice = createSlice({
  name: 'outbox',
  // `looks` counts how often an entry was seen on the server, still pending.
  initialState: { items: [], lastSeq: 0, looks: {} },
  reducers: {
    seqTaken(outbox) {
      outbox.lastSeq += 1;
    },
    itemSaved(outbox, { payload: { item } }) {
      const others = original(outbox).items.filter(({ id }) => id !== item.id);
      outbox.items = [...others, item].sort((a, b) => a.seq - b.seq);
    },
    itemsRemoved(outbox, { payload: { ids } }) {
      outbox.items = original(outbox).items.filter(({ id }) => !ids.includes(id));
      ids.forEach((id) => delete outbox.looks[id]);
    },
    seenPending(outbox, { payload: { ids } }) {
      for (const id of ids) outbox.looks[id] = (outbox.looks[id] ?? 0) + 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (outbox, { payload: { items } }) => {
      outbox.items = items;
      outbox.lastSeq = items.at(-1)?.seq ?? 0;
    }),
});

export const { itemSaved, itemsRemoved, seenPending, seqTaken } = outboxSlice.actions;

export const isEntry = (item) => item.type === 'entry';
export const isCorrection = (item) => ['voidContribution', 'requestVoid'].includes(item.type);
export const movesMoney = (item) => isEntry(item) || isCorrection(item);

const selectItems = (state) => state.outbox.items;

/** Items still to be sent. A refused entry is tried again; a refused action is not. */
export const selectWaiting = createSelector(selectItems, (items) =>
  items.filter((item) => isEntry(item) || !item.refusal),
);

/** How many entries the server does not yet have as this phone does, counting queued voids. */
export const selectUnsyncedCount = createSelector(
  selectWaiting,
  (items) =>
    new Set(items.filter(movesMoney).map(({ id, data }) => data.contributionId ?? id)).size,
);

/** Whether the queue is about to change an event's books. */
export const selectHoldsMoney = (state, eventId) =>
  selectWaiting(state).some(
    (item) => item.eventId === eventId && movesMoney(item) && !item.refusal,
  );

export const selectRefused = createSelector(selectItems, (items) =>
  items.filter((item) => item.refusal),
);

/** The queued entries, each as an entry with the status `pending_sync`. */
export const selectUnsynced = createSelector(selectItems, (items) =>
  items.filter(isEntry).map(({ data }) => data),
);

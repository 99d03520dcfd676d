// Entries as this phone knows them: its copy of the ledger, those it has seen settled, and its queue.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { upsert } from '../../utils/upsert';
import { selectEvent, selectFeed, selectFeedKey } from '../feeds/selectors';
import { withQueued } from '../outbox/effects';
import { isCorrection, selectUnsynced, selectWaiting } from '../outbox/slice';

const NONE = [];

/** How many of its own entries the phone keeps at hand, for the duplicate warning and the chips. */
export const LATEST_OWN = 100;

/** `{ rows, cursor }`, or null if this event's copy is not the one in memory. */
export const selectLedger = (state, eventId) =>
  state.ledger.key === selectFeedKey(state, 'ledger', { eventId }) ? state.ledger : null;

const selectUnsyncedOf = createSelector(
  [selectUnsynced, (_, eventId) => eventId],
  (entries, eventId) => entries.filter((entry) => entry.eventId === eventId),
);

/** The entries that this phone recorded or changed, and that its copy may not have yet. */
const selectOwn = createSelector(
  [(state, eventId) => selectFeed(state, 'settled', { eventId }).rows ?? NONE, selectUnsyncedOf],
  (settled, unsynced) => upsert(settled, unsynced),
);

export const selectEntries = createSelector(
  [(state, eventId) => selectLedger(state, eventId)?.rows ?? NONE, selectOwn, selectWaiting],
  (rows, own, items) => {
    const corrections = items.filter(isCorrection);
    const entries = upsert(rows, own);
    return corrections.length ? entries.map((entry) => withQueued(entry, corrections)) : entries;
  },
);

/** The newest version of one entry that the phone holds, by its id or its receipt number. */
export function selectKnownEntry(state, eventId, name) {
  const lists = [
    selectFeed(state, 'entry', { eventId, id: name }).rows,
    selectFeed(state, 'entryByNumber', { eventId, id: name }).rows,
    selectFeed(state, 'conflicts', { eventId }).rows,
    selectOwn(state, eventId),
    selectLedger(state, eventId)?.rows,
  ];
  return lists
    .map((rows) => rows && findEntry(rows, name))
    .filter(Boolean)
    .sort((a, b) => (b.revision ?? 0) - (a.revision ?? 0))[0];
}

// Remembered per list, so that 10,000 rows are not searched again on every change of state.
const findEntry = weakMapMemoize((rows, name) =>
  rows.find(({ id, receiptNo }) => id === name || receiptNo === name),
);

/** The latest gifts that the phone knows of, from any collector, without opening the ledger. */
export function selectLatestGifts(state, eventId) {
  const own = selectOwn(state, eventId)
    .slice(-LATEST_OWN)
    .map((entry) => withQueued(entry, selectWaiting(state)));
  const others = (selectEvent(state, eventId)?.summary.recent ?? NONE)
    .filter((row) => row.gift && !own.some((entry) => isSameGiving(entry, row)))
    .map((row) => ({ ...row, ...row.gift }));
  return [...own.filter(({ status }) => status !== 'void'), ...others];
}

/** The team's view of an entry has no id, so it is matched by who collected it and when. */
const isSameGiving = (a, b) => a.collectorId === b.collectorId && a.createdAt === b.createdAt;

/**
 * This phone's queued entries, less any that show among the event's last ten. One marked `sent`
 * has reached the server, and may be in the total already.
 */
export const selectUncounted = createSelector(
  [selectUnsyncedOf, selectEvent, selectWaiting, (state) => state.outbox.looks],
  (entries, event, items, looks) =>
    entries
      .filter((entry) => !event?.summary.recent.some((row) => isSameGiving(entry, row)))
      .map((entry) => ({ ...withQueued(entry, items), sent: entry.id in looks })),
);

/** Whether one of those is still to be added to the total. */
export const isToCome = (entry) => !entry.sent && entry.status !== 'void';

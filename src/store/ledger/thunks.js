// Brings the phone's copy of a ledger up to date by fetching only what changed.

import { Refusal, ensure } from '../../../functions/domain/refusal';
import { isWhole } from '../../../functions/domain/totals';
import { CHANGES_PAGE } from '../../services/queries';
import { upsert } from '../../utils/upsert';
import { selectEvent, selectFeedKey, selectQuery } from '../feeds/selectors';
import { editRows, loadCopy, refreshEvent } from '../feeds/thunks';
import { selectHoldsMoney } from '../outbox/slice';
import { online } from '../server';
import { LATEST_OWN, selectLedger } from './selectors';
import { ledgerChanged } from './slice';

const EMPTY = { rows: [], cursor: 0 };
const TRIES = 4;

export const loadSettled = (eventId) => (dispatch, getState) =>
  dispatch(loadCopy(selectFeedKey(getState(), 'settled', { eventId })));

/** Puts the phone's copy of this event in memory, in place of any other. */
export const openLedger =
  (eventId) =>
  async (dispatch, getState, { copies }) => {
    const key = selectFeedKey(getState(), 'ledger', { eventId });
    await dispatch(loadSettled(eventId));
    if (selectLedger(getState(), eventId)) return;
    const copy = (await copies.load(key)) ?? EMPTY;
    const stillWanted = key === selectFeedKey(getState(), 'ledger', { eventId });
    if (stillWanted && !selectLedger(getState(), eventId))
      dispatch(ledgerChanged({ ...copy, key }));
  };

/** Fetches pages of changes until the copy has reached the event's revision, or was put away. */
export const syncLedger =
  (eventId) =>
  async (dispatch, getState, { copies, now }) => {
    await dispatch(openLedger(eventId));
    for (;;) {
      const ledger = selectLedger(getState(), eventId);
      const { revision } = selectEvent(getState(), eventId) ?? {};
      if (!(ledger?.cursor < revision)) return;
      const spec = selectQuery(getState(), 'changes', { eventId, after: ledger.cursor });
      const page = await dispatch(online(({ database }) => database.fetch(spec)));
      if (selectLedger(getState(), eventId) !== ledger) continue;
      // A short page is the last: whatever else changed up to `revision` is not this user's to read.
      const reached = page.at(-1)?.revision ?? 0;
      const cursor = page.length < CHANGES_PAGE ? Math.max(reached, revision) : reached;
      const rows = upsert(ledger.rows, page);
      dispatch(ledgerChanged({ key: ledger.key, rows, cursor }));
      await copies.save(ledger.key, rows, { cursor, savedAt: now() });
      const stillNeeded = (own) =>
        own.filter((entry, at) => entry.revision > cursor || at >= own.length - LATEST_OWN);
      await dispatch(editRows('settled', { eventId }, stillNeeded));
    }
  };

/**
 * `{ event, entries }` as the server holds them now, checked against its summary. Refuses rather
 * than let part of the books pass for the whole.
 */
export const fetchWholeLedger = (eventId) => async (dispatch, getState) => {
  for (let tried = 0; tried < TRIES; tried += 1) {
    await dispatch(refreshEvent(eventId));
    ensure(!selectHoldsMoney(getState(), eventId), 'sync-first');
    await dispatch(syncLedger(eventId));
    const event = selectEvent(getState(), eventId);
    const ledger = selectLedger(getState(), eventId);
    // A copy can run ahead of the event while others are recording.
    if (!event || ledger?.cursor !== event.revision) continue;
    if (isWhole(ledger.rows, event.summary)) return { event, entries: ledger.rows };
    dispatch(ledgerChanged({ ...EMPTY, key: ledger.key }));
  }
  throw new Refusal('books-incomplete');
};

// Every figure that a screen shows, from the book with the queue's effects applied. Each selector
// takes the state and an event's id.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { attentionOf } from '../../../functions/domain/attention';
import { counts, hasOpenRequest } from '../../../functions/domain/entry';
import * as reckoning from '../../../functions/domain/reckoning';
import { can } from '../../../functions/domain/roles';
import { newestFirst } from '../../utils/filters';
import { upsert } from '../../utils/upsert';
import { selectEvent, selectEvents } from '../events/selectors';
import { selectUid } from '../session/slice';
import { selectBook, selectDraft, selectIsWhole, selectStoredBook } from './selectors';

const NONE = [];
const LATEST_GIFTS = 100;

/**
 * The server's totals, as the user's role is given them. Null until they have been fetched.
 * @returns {?(Totals & { contributorCount: number, recent: object[], nextSeq?: number })}
 */
export const selectTotals = (state, eventId) => selectStoredBook(state, eventId).totals;

const selectEntryChanges = createSelector(selectDraft, (draft) => draft.changesTo('entries'));
const selectReadsAll = (state, eventId) =>
  can(selectEvent(state, eventId), selectUid(state), 'readAll');

/** @returns {{ added: Totals, removed: Totals }} what the queue will do to the server's totals */
export const selectUnsynced = createSelector(
  [selectEntryChanges, selectReadsAll],
  reckoning.unsyncedOf,
);

/** @returns {object[]} the last ten gifts, as `latestOf` gives them */
export const selectLatest = createSelector(
  [(state, eventId) => selectTotals(state, eventId)?.recent ?? NONE, selectEntryChanges],
  reckoning.latestOf,
);

const sorted = weakMapMemoize(newestFirst);
/** @returns {Entry[]} newest first */
export const selectEntries = (state, eventId) => sorted(selectBook(state, eventId).entries);

/** Whether the event is known to have no record of any kind. @returns {boolean} */
export const selectIsEmpty = (state, eventId) =>
  selectIsWhole(state, eventId) &&
  Object.entries(selectBook(state, eventId)).every(
    ([part, rows]) => part === 'plans' || !rows.length,
  );

/** @returns {{ requests, doubles, conflicts, disputes, failedMessages }} see `attentionOf` */
export const selectAttention = createSelector(selectBook, attentionOf);
/** @returns {{ unread: Announcement[], announced: Announcement[] }} see `announcerListsOf` */
export const selectAnnouncerLists = createSelector(selectBook, reckoning.announcerListsOf);

/**
 * @param {State} state
 * @param {string} eventId
 * @param {string} id an entry's
 * @returns {Message[]} oldest first
 */
export const selectMessagesAbout = createSelector(
  [
    (state, eventId) => selectStoredBook(state, eventId).rows?.messages ?? NONE,
    selectDraft,
    (state, eventId, id) => id,
  ],
  (stored, draft, id) => {
    const isAbout = ({ contributionId }) => contributionId === id;
    const queued = draft.changesTo('messages').map(({ after }) => after);
    return upsert(stored.filter(isAbout), queued.filter(isAbout)).sort((a, b) => a.at - b.at);
  },
);

/**
 * Each gift whose contributor the user may read, oldest first, without copying any.
 * @returns {(Announcement | Entry)[]}
 */
export const selectKnownGifts = (state, eventId) => {
  const { entries = NONE, announcements = NONE } = selectStoredBook(state, eventId).rows ?? {};
  const queued = selectEntryChanges(state, eventId).filter(({ before }) => !before);
  return announcements.concat(
    entries,
    queued.map(({ after }) => after),
  );
};

/**
 * The latest gifts that the phone knows of, for the duplicate warning and the usual amounts.
 * @returns {Partial<Entry>[]} only those that count
 */
export function selectLatestGifts(state, eventId) {
  const { get } = selectDraft(state, eventId);
  const stored = (selectStoredBook(state, eventId).rows?.entries ?? NONE).slice(-LATEST_GIFTS);
  const queued = selectEntryChanges(state, eventId).filter(({ before }) => !before);
  return [
    ...stored.map(({ id }) => get('entries', id)),
    ...queued.slice(-LATEST_GIFTS).map(({ after }) => after),
    ...selectLatest(state, eventId).filter((row) => row.kind && !get('entries', row.id)),
  ].filter(counts);
}

/**
 * How many requests wait for this user in one event, without reading its rows.
 * @returns {number}
 */
export function selectRequestCountIn(state, eventId) {
  const open = selectReadsAll(state, eventId) && selectTotals(state, eventId)?.requestCount;
  if (!open) return 0;
  const isAnswered = ({ before, after }) => hasOpenRequest(before) && !hasOpenRequest(after);
  return open - selectEntryChanges(state, eventId).filter(isAnswered).length;
}

/** The same, over all of their events. It takes only the state. @returns {number} */
export const selectRequestCount = (state) =>
  (selectEvents(state) ?? NONE).reduce((sum, { id }) => sum + selectRequestCountIn(state, id), 0);

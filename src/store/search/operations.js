// Search across events: on the phone where it has the book, and on the server for the rest.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { unpack } from '../../../functions/domain/packing';
import { sameList } from '../../utils/sameList';
import { selectBook, selectIsWhole } from '../book/selectors';
import { loadRows } from '../book/storage';
import { selectEvents } from '../events/selectors';
import { serverAction } from '../server';

const selectEventIds = createSelector(selectEvents, (events) =>
  [...(events ?? [])].sort((a, b) => b.date.localeCompare(a.date)).map(({ id }) => id),
);

export const loadAllBooks = () => async (dispatch, getState) => {
  for (const eventId of selectEventIds(getState())) await dispatch(loadRows(eventId));
};

const shelfOf = weakMapMemoize((entries, eventId) => ({ eventId, entries }));

/** @returns {{ eventId: string, entries: Entry[] }[]} all that the phone has, latest event first */
export const selectAllEntries = (state) =>
  sameList(...selectEventIds(state).map((id) => shelfOf(selectBook(state, id).entries, id)));

/** The ids of the events whose entries are not all on the phone. @returns {string[]} */
export const selectAbsentEvents = (state) =>
  sameList(...selectEventIds(state).filter((id) => !selectIsWhole(state, id, ['entries'])));

/**
 * @param {string} query
 * @param {string[]} eventIds
 * @returns {Thunk<Promise<{ query: string, entries: Entry[] }>>} each entry with its `eventId`
 */
export const searchServer = (query, eventIds) => async (dispatch) => {
  if (!query || !eventIds.length) return { query, entries: [] };
  const { entries } = await dispatch(serverAction('searchEvents')({ query, eventIds }));
  return { query, entries: unpack(entries) };
};

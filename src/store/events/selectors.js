// The user's events.

import { createSelector } from '@reduxjs/toolkit';
import { selectFeed } from '../feeds/slice';
import { selectProfile } from '../session/slice';

/** @returns {?Event[]} null until the server has answered, or the phone has a copy */
export const selectEvents = (state) => selectFeed(state, 'events').rows;

/** @returns {Event | undefined} */
export const selectEvent = (state, eventId) =>
  selectEvents(state)?.find(({ id }) => id === eventId);

function selectLastKnownName(state, eventId) {
  const names = (each) => each.eventId === eventId && each.eventName;
  const trace = state.queue.items.find(names) ?? selectFeed(state, 'inbox').rows?.find(names);
  return state.books[eventId]?.eventName ?? trace?.eventName ?? '';
}

const selectTrace = createSelector(
  [(_, eventId) => eventId, selectLastKnownName, selectProfile],
  (id, name, profile) => ({
    id,
    name,
    roster: profile ? { [profile.id]: { name: profile.displayName, status: 'removed' } } : {},
  }),
);

/**
 * An event or, for someone no longer on its team, its name with their own as the roster.
 * @returns {Event | Pick<Event, 'id' | 'name' | 'roster'>}
 */
export const selectEventOrTrace = (state, eventId) =>
  selectEvent(state, eventId) ?? selectTrace(state, eventId);

/** @returns {string} empty if it is not known */
export const selectEventName = (state, eventId) => selectEventOrTrace(state, eventId).name;

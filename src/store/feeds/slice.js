// Feeds: the user's own lists, which Firestore keeps up to date. Until it answers they come from
// the phone's copy.

import { createSlice } from '@reduxjs/toolkit';
import { selectOnline } from '../phone/slice';

/** @typedef {'profile' | 'events' | 'inbox' | 'invitations'} FeedName */

/** `rows` is null until there is an answer or a copy. `problem` is a refusal's code. */
const NO_FEED = { rows: null, problem: null };

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState: {},
  reducers: {
    // Immer does not look inside what is frozen, which spares it a walk through every row.
    feedChanged: (feeds, { payload: { name, feed } }) => void (feeds[name] = Object.freeze(feed)),
  },
});

export const { feedChanged } = feedsSlice.actions;

/** @param {State} state @param {FeedName} name @returns {{ rows: ?object[], problem: ?string }} */
export const selectFeed = (state, name) => state.feeds[name] ?? NO_FEED;

/** Whether the server is answering, rather than whether the phone has a link. @returns {boolean} */
export const selectHasSignal = (state) =>
  selectOnline(state) && !selectFeed(state, 'events').problem;

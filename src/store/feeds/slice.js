// Feeds: lists that the server keeps up to date, shown from the phone's copy until it answers.

import { createSlice } from '@reduxjs/toolkit';

/** `rows` is null until there is an answer or a copy. `problem` is a refusal's code. */
export const NO_FEED = { rows: null, problem: null };

// Immer does not look inside what is frozen, which spares it a walk through every row.
const sealed = Object.freeze;

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState: {},
  reducers: {
    copyLoaded(feeds, { payload: { key, rows } }) {
      if (!feeds[key]?.rows) feeds[key] = sealed({ ...NO_FEED, ...feeds[key], rows });
    },
    rowsArrived(feeds, { payload: { key, rows } }) {
      feeds[key] = sealed({ rows, problem: null });
    },
    feedFailed(feeds, { payload: { key, problem } }) {
      feeds[key] ??= { ...NO_FEED };
      feeds[key].problem = problem;
    },
  },
});

export const { copyLoaded, feedFailed, rowsArrived } = feedsSlice.actions;

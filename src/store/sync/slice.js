// Which books are to be brought up to date, and how that is going.

import { createSlice } from '@reduxjs/toolkit';
import { LIMITS } from '../../../functions/domain/limits';

// A page should take about this long, which is how long a new gift can have to wait behind one.
const PAGE_MS = 5000;
const SMALLEST_PAGE = 25;
/** Arrives in time even at 50 kbit/s. */
export const FIRST_PAGE = 100;
// Small enough to go up within the time-out at 50 kbit/s.
const LARGEST_BATCH = 25;
// Half the time-out.
const SLOW_BATCH_MS = 10_000;

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // `{ key, eventId, entryKey }` for each screen that shows a book.
    open: [],
    // By event: whether a refresh was asked for, the latest revision heard of, the code of the last
    // failure, and when the server was last told that nothing is left to send.
    wanted: {},
    news: {},
    problems: {},
    reportedAt: {},
    pageSize: FIRST_PAGE,
    batchSize: LARGEST_BATCH,
  },
  reducers: {
    screenOpened(sync, { payload }) {
      sync.open.push(payload);
    },
    screenClosed(sync, { payload: { key } }) {
      sync.open = sync.open.filter((each) => each.key !== key);
    },
    refreshWanted(sync, { payload: { eventIds } }) {
      for (const eventId of eventIds) sync.wanted[eventId] = true;
    },
    newsHeard(sync, { payload: { eventId, revision } }) {
      sync.news[eventId] = revision;
    },
    exchangeBegan(sync, { payload: { eventId } }) {
      delete sync.wanted[eventId];
    },
    exchangeEnded(sync, { payload: { eventId, reportedAt } }) {
      delete sync.problems[eventId];
      sync.reportedAt[eventId] = reportedAt;
    },
    exchangeFailed(sync, { payload: { eventId, problem } }) {
      sync.problems[eventId] = problem;
      if (eventId && problem !== 'event-gone') sync.wanted[eventId] = true;
      // Having no link says nothing of how slow the next one will be.
      const fitting = problem === 'offline' ? sync.pageSize : Math.round(sync.pageSize / 2);
      sync.pageSize = Math.max(SMALLEST_PAGE, Math.min(FIRST_PAGE, fitting));
    },
    /** Sizes the next page by how long a full one took. */
    pageTimed(sync, { payload: { ms } }) {
      const fitting = Math.round(sync.pageSize * Math.min(25, PAGE_MS / Math.max(ms, 1)));
      sync.pageSize = Math.max(SMALLEST_PAGE, Math.min(LIMITS.pageRecords, fitting));
    },
    /** A batch that is too large for the link would time out for ever, so it is halved. */
    batchTimed(sync, { payload: { ms, failed } }) {
      const isSlow = ms > SLOW_BATCH_MS;
      if (failed && isSlow) sync.batchSize = Math.ceil(sync.batchSize / 2);
      if (!failed && !isSlow) sync.batchSize = Math.min(LARGEST_BATCH, sync.batchSize * 2);
    },
  },
});

export const {
  batchTimed,
  exchangeBegan,
  exchangeEnded,
  exchangeFailed,
  newsHeard,
  pageTimed,
  refreshWanted,
  screenClosed,
  screenOpened,
} = syncSlice.actions;

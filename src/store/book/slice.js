// The stored books: for each event, all that the user's role may read, as the server last gave it.

import { createSlice } from '@reduxjs/toolkit';

export const PARTS = [
  'entries',
  'announcements',
  'moves',
  'expenses',
  'plans',
  'pledges',
  'messages',
];

export const NO_ROWS = Object.freeze(Object.fromEntries(PARTS.map((part) => [part, []])));

/** A book of which nothing has been fetched. */
export const blankBook = (role) => ({
  // The role that it was fetched for; null for a former member.
  role,
  eventName: null,
  // Every change up to revision `cursor` is in `rows`. The rest is as it stood at `revision`.
  cursor: 0,
  revision: null,
  // The server's time when the phone last had all of it, and when it last had the totals.
  checkedAt: null,
  heardAt: null,
  // The parts of which some rows are known to be missing.
  lacks: PARTS,
  totals: null,
  // For organisers: invitations and phone numbers, and when each member's queue was last empty.
  memberships: [],
  syncedAt: {},
  // By part. Null while they are only on the disk.
  rows: NO_ROWS,
});

export const booksSlice = createSlice({
  name: 'books',
  initialState: {},
  reducers: {
    // Frozen here, so that Immer does not walk through every entry to do it.
    bookChanged(books, { payload: { eventId, book } }) {
      if (book) books[eventId] = Object.freeze(book);
      else delete books[eventId];
    },
  },
});

export const { bookChanged } = booksSlice.actions;

// The stored books: for each event, all that the user's role may read, as the server last gave it.

import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} StoredBook
 * @property {?string} role that it was fetched for; null for a former member
 * @property {?string} eventName
 * @property {number} cursor every change up to this revision is in `rows`
 * @property {?number} revision at which all but `rows` stood
 * @property {?number} checkedAt the server's time when the phone last had all of it
 * @property {?number} heardAt the server's time when the phone last had the totals
 * @property {string[]} lacks the parts of which some rows are known to be missing
 * @property {?Totals} totals with the extra fields that `selectTotals` lists
 * @property {object[]} memberships for organisers: invitations and phone numbers
 * @property {Object<string, number>} syncedAt for organisers: when each member's queue was last
 *   empty
 * @property {?Object<string, object[]>} rows by part; null while they are only on the disk
 */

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

/** A book of which nothing has been fetched. @param {?string} role @returns {StoredBook} */
export const blankBook = (role) => ({
  role,
  eventName: null,
  cursor: 0,
  revision: null,
  checkedAt: null,
  heardAt: null,
  lacks: PARTS,
  totals: null,
  memberships: [],
  syncedAt: {},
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

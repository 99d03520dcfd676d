// Keeps the books on the phone. Only their notes are read at the start, so a large one does not
// slow it; a book's rows are read when a screen or a change needs them.

import { summaryOf, totalsFor } from '../../../functions/domain/totals';
import { byNextFrame } from '../byNextFrame';
import { selectEvent, selectEvents } from '../events/selectors';
import { selectUid } from '../session/slice';
import { selectRole } from './selectors';
import { NO_ROWS, PARTS, blankBook, bookChanged } from './slice';

const FOLDER = 'books/';
const CLOSED_BOOKS_KEPT = 5;

/**
 * Puts a book in the store at once, and then on the disk. Null removes it from both. A failed write
 * drops the disk's copy, and does not reject.
 * @param {string} uid @param {string} eventId @param {?StoredBook} book @returns {Thunk}
 */
export const keepBook =
  (uid, eventId, book) =>
  async (dispatch, getState, { copies }) => {
    if (uid !== selectUid(getState())) return;
    dispatch(byNextFrame(bookChanged({ eventId, book })));
    const { rows, ...notes } = book ?? {};
    if (book) await copies.save(uid, FOLDER + eventId, notes, rows);
    else await copies.remove(uid, FOLDER + eventId);
  };

const withoutRows = (book) => ({
  ...book,
  cursor: 0,
  checkedAt: null,
  lacks: PARTS,
  rows: NO_ROWS,
});

/**
 * @param {string} uid
 * @param {{ [name: string]: object }} notes of all the user's copies
 * @returns {Thunk<void>}
 */
export const takeStoredBooks = (uid, notes) => (dispatch) => {
  for (const name of Object.keys(notes).filter((each) => each.startsWith(FOLDER))) {
    const book = { ...notes[name], rows: null };
    dispatch(bookChanged({ uid, eventId: name.slice(FOLDER.length), book }));
  }
};

/**
 * Reads a book's rows from the disk. If they are damaged or gone, they are fetched again.
 * @param {string} eventId @returns {Thunk}
 */
export const loadRows =
  (eventId) =>
  async (dispatch, getState, { copies }) => {
    const uid = selectUid(getState());
    const isNeeded = () => getState().books[eventId]?.rows === null;
    const rows = isNeeded() && (await copies.load(uid, FOLDER + eventId));
    if (!isNeeded()) return;
    const book = getState().books[eventId];
    dispatch(bookChanged({ uid, eventId, book: rows ? { ...book, rows } : withoutRows(book) }));
  };

/**
 * Stores a whole, empty book for an event that was just created.
 * @param {string} uid @param {Event} event @returns {Thunk}
 */
export const startEmptyBook = (uid, event) => async (dispatch, getState) => {
  if (getState().books[event.id]) return;
  const totals = totalsFor(summaryOf([]), true);
  const book = { ...blankBook('organiser'), checkedAt: event.createdAt, lacks: [], totals };
  await dispatch(keepBook(uid, event.id, book));
};

/**
 * Removes each book whose role the user has lost, and the rows of all but the latest closed ones.
 * @returns {Thunk}
 */
export const tidyBooks = () => async (dispatch, getState) => {
  const state = getState();
  if (!selectEvents(state)) return;
  const books = Object.entries(state.books);
  const lost = books.filter(([id, { role }]) => role !== selectRole(state, id));
  const isOpen = (id) => state.sync.open.some(({ eventId }) => eventId === id);
  const closedAt = ([id]) => selectEvent(state, id)?.closedAt ?? 0;
  const surplus = books
    .filter((each) => !lost.includes(each))
    .filter(([id, { cursor, totals }]) => cursor && !totals?.requestCount && !isOpen(id))
    .filter(([id]) => selectEvent(state, id)?.status !== 'active')
    .sort((a, b) => closedAt(b) - closedAt(a))
    .slice(CLOSED_BOOKS_KEPT);
  const uid = selectUid(state);
  await Promise.all([
    ...lost.map(([id]) => dispatch(keepBook(uid, id, null))),
    ...surplus.map(([id, book]) => dispatch(keepBook(uid, id, withoutRows(book)))),
  ]);
};

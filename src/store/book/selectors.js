// An event's book as it will be once this phone's queue has been sent.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { ACTIONS } from '../../../functions/domain/actions';
import { createDraft } from '../../../functions/domain/draft';
import { provisionalNumber } from '../../../functions/domain/entry';
import { Refusal } from '../../../functions/domain/refusal';
import { roleOf } from '../../../functions/domain/roles';
import { isSlipNumber, sourcesOf } from '../../../functions/domain/sources';
import { selectEvent, selectEventOrTrace } from '../events/selectors';
import { selectFeed } from '../feeds/slice';
import { selectOnline, selectPreferences } from '../phone/slice';
import { inputOf, isEntry, selectWaiting } from '../queue/slice';
import { selectUid } from '../session/slice';
import { NO_ROWS, PARTS, blankBook } from './slice';

/** @returns {?string} null for someone who is not on the team */
export const selectRole = (state, eventId) => roleOf(selectEvent(state, eventId), selectUid(state));

const blankFor = weakMapMemoize(blankBook);

/** What one role was given is never shown under another. @returns {StoredBook} */
export function selectStoredBook(state, eventId) {
  const role = selectRole(state, eventId);
  const book = state.books[eventId];
  return book?.role === role ? book : blankFor(role);
}

/**
 * Whether the phone has every row of these parts, as of the last time that it had signal.
 * @param {State} state @param {string} eventId @param {string[]} [parts] @returns {boolean}
 */
export function selectIsWhole(state, eventId, parts = PARTS) {
  const { rows, lacks, cursor } = selectStoredBook(state, eventId);
  const { news, problems } = state.sync;
  const missedNews = news[eventId] > cursor && problems[eventId];
  return Boolean(rows) && !missedNews && !parts.some((part) => lacks.includes(part));
}

/**
 * Why a book, or with no event the app's lists, cannot be brought up to date: a code, or null.
 * @returns {?string}
 */
export function selectProblem(state, eventId) {
  if (!selectOnline(state)) return 'offline';
  const { problems } = state.sync;
  const outdated = Object.values(problems).find((code) => code === 'update-app');
  return outdated ?? problems[eventId] ?? selectFeed(state, 'events').problem;
}

const indexOf = weakMapMemoize((rows) => {
  const index = new Map();
  for (const row of rows) {
    index.set(row.id, row);
    if (row.receiptSeq) index.set(String(row.receiptSeq), row);
  }
  return index;
});

const ownNumbersOf = ({ id }) => [provisionalNumber(id)];

const entriesBy = weakMapMemoize((entries, keysOf) => {
  const index = new Map();
  const mayHaveKeys = (entry) => keysOf === ownNumbersOf || entry.reference || entry.paperNo;
  for (const entry of entries.filter(mayHaveKeys)) {
    for (const key of keysOf(entry)) index.set(key, [...(index.get(key) ?? []), entry]);
  }
  return index;
});

const findBySource = (entries) => (key) =>
  entriesBy(entries, isSlipNumber(key) ? ownNumbersOf : sourcesOf).get(key) ?? [];

/**
 * Runs a queued item's effect on a draft.
 * @param {Draft} draft @param {QueueItem} item @param {string} uid
 */
export function applyItem(draft, item, uid) {
  const { type, at, timeSource, data } = item;
  const input = isEntry(item) ? { ...data, givenAt: at, timeSource } : inputOf(item);
  ACTIONS[type].effect(draft, input, { uid, at });
}

const selectRows = (state, eventId) => selectStoredBook(state, eventId).rows ?? NO_ROWS;

/**
 * The stored book with the queue's effects laid over it. Its cost follows the queue, not the book.
 * @returns {Draft}
 */
export const selectDraft = createSelector(
  [selectRows, selectEventOrTrace, selectWaiting, selectUid],
  (rows, event, items, uid) => {
    const find = (part, key) => indexOf(rows[part] ?? NO_ROWS.entries).get(key);
    const draft = createDraft(event, find, findBySource(rows.entries));
    for (const item of items.filter(({ eventId }) => eventId === event.id)) {
      try {
        applyItem(draft, item, uid);
      } catch (error) {
        // The book has moved on since it was saved. The server will refuse it too, and say why.
        if (!(error instanceof Refusal)) throw error;
      }
    }
    return draft;
  },
);

function withChanges(rows, changes) {
  if (!changes.length) return rows;
  const changed = new Map(changes.map(({ after }) => [after.id, { ...after, unsynced: true }]));
  const added = changes.filter(({ before }) => !before).map(({ after }) => changed.get(after.id));
  return rows.map((row) => changed.get(row.id) ?? row).concat(added);
}

/**
 * The records in each of PARTS. One that the queue adds or changes is marked `unsynced`.
 * @returns {Omit<Book, 'event'>}
 */
export const selectBook = createSelector([selectRows, selectDraft], (rows, draft) =>
  Object.fromEntries(PARTS.map((part) => [part, withChanges(rows[part], draft.changesTo(part))])),
);

/**
 * One entry, by its id or its place in the run of receipts. Null if the phone lacks it.
 * @param {State} state @param {string} eventId @param {string} key @returns {?Entry}
 */
export const selectEntry = (state, eventId, key) => selectDraft(state, eventId).get('entries', key);

/**
 * The names that a gift can be given to.
 * @returns {string[] | undefined} undefined for someone who is not on the team
 */
export function selectRecipients(state, eventId) {
  const { event, eventChanges } = selectDraft(state, eventId);
  return (eventChanges() ?? event).recipients;
}

/**
 * The recipient that this phone has pinned, for as long as they are on the list.
 * @returns {string | undefined}
 */
export const selectPinned = (state, eventId) =>
  selectRecipients(state, eventId)?.find(
    (name) => name === selectPreferences(state).pinned[eventId],
  );

/**
 * Whether the queue changes the status or the request of an entry that the server has.
 * @param {State} state @param {string} eventId @param {string} id @returns {boolean}
 */
export function selectHasUnsyncedChange(state, eventId, id) {
  const { before, after } = selectDraft(state, eventId).changes.get(`entries/${id}`) ?? {};
  return (
    Boolean(before) && (before.status !== after.status || before.voidRequest !== after.voidRequest)
  );
}

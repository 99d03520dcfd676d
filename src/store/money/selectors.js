// The accounts. Each selector takes the state, an event's id and `all`: whether to add the other
// occasions that the user organises.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { accountsOf } from '../../../functions/domain/accounts';
import { notHeardFrom } from '../../../functions/domain/attention';
import { allOf, occasionsOf } from '../../../functions/domain/occasions';
import { pledgeListOf } from '../../../functions/domain/pledges';
import { collectionsOf } from '../../../functions/domain/reckoning';
import { subtotalsOfBooks } from '../../../functions/domain/subtotals';
import { thanksProgressOf } from '../../../functions/domain/thanks';
import { totalsOf } from '../../../functions/domain/totals';
import { sameList } from '../../utils/sameList';
import { selectUnsynced } from '../book/reckonings';
import { selectBook, selectIsWhole, selectStoredBook } from '../book/selectors';
import { selectEventOrTrace, selectEvents } from '../events/selectors';
import { selectUid } from '../session/slice';

/** @typedef {{ eventId: string, all?: boolean }} Scope the last two arguments of these selectors */

const MONEY_PARTS = ['entries', 'moves', 'expenses', 'plans', 'pledges'];

/** @param {State} state @param {string} eventId @param {boolean} [all=true] @returns {Event[]} */
export function selectOccasions(state, eventId, all = true) {
  const others = (all && selectEvents(state)) || [];
  return sameList(...occasionsOf(selectEventOrTrace(state, eventId), others, selectUid(state)));
}

const withEvent = weakMapMemoize((book, event) => ({ ...book, event }));

/** Each occasion's book, with its `event`. @returns {Book[]} */
export const selectBooks = (state, eventId, all = false) =>
  sameList(
    ...selectOccasions(state, eventId, all).map((event) =>
      withEvent(selectBook(state, event.id), event),
    ),
  );

/**
 * Whether the phone has every record behind the accounts, or else behind these `parts`.
 * @param {State} state
 * @param {string} eventId
 * @param {boolean} [all]
 * @param {string[]} [parts]
 * @returns {boolean}
 */
export const selectHasAccounts = (state, eventId, all = false, parts = MONEY_PARTS) =>
  selectOccasions(state, eventId, all).every(({ id }) => selectIsWhole(state, id, parts));

/** @returns {Accounts} */
export const selectAccounts = createSelector(selectBooks, accountsOf);

/** @returns {Subtotals & { byOccasion: Subtotal[] }} */
export const selectSubtotals = createSelector(selectBooks, subtotalsOfBooks);

/** @returns {Totals} of the conflicts alone */
export const selectConflictTotals = createSelector(selectBooks, (books) =>
  totalsOf(allOf(books, 'entries').filter(({ status }) => status === 'conflict')),
);

/** @returns {{ rows, expected, paid, owing }} see `pledgeListOf` */
export const selectPledgeList = createSelector(selectBooks, (books) =>
  pledgeListOf({ entries: allOf(books, 'entries'), pledges: allOf(books, 'pledges') }),
);

/**
 * Each occasion at which levies or pledges are to come.
 * @returns {{ event: Event, owing: number }[]} in pesewas
 */
export const selectToCome = createSelector(selectBooks, (books) =>
  books
    .map((book) => ({ event: book.event, owing: pledgeListOf(book).owing }))
    .filter(({ owing }) => owing),
);

/** @returns {object} counts of givers, as `thanksProgressOf` gives them */
export const selectThanksProgress = createSelector(selectBooks, (books) =>
  thanksProgressOf({ entries: allOf(books, 'entries'), messages: allOf(books, 'messages') }),
);

/** How far the queue will move the total raised, in pesewas. @returns {number} */
export const selectUnsyncedPesewas = (state, eventId, all = false) =>
  selectOccasions(state, eventId, all)
    .map(({ id }) => selectUnsynced(state, id))
    .reduce((sum, { added, removed }) => sum + added.totalPesewas - removed.totalPesewas, 0);

/**
 * The other members whose phones may hold gifts that this one lacks, in one line.
 * @param {State} state
 * @param {string} eventId
 * @param {boolean} all
 * @param {number} now
 * @returns {string}
 */
export function selectUnheardNames(state, eventId, all, now) {
  const names = selectOccasions(state, eventId, all)
    .flatMap((event) => notHeardFrom(event, selectStoredBook(state, event.id).syncedAt, now))
    .filter(({ id }) => id !== selectUid(state))
    .map(({ name }) => name);
  return [...new Set(names)].join(', ');
}

/**
 * @param {State} state
 * @param {string} eventId
 * @param {string} collectorId
 * @returns {Collections} for that one event
 */
export const selectCollections = createSelector(
  [(state, eventId) => selectBooks(state, eventId)[0], (state, eventId, id) => id],
  collectionsOf,
);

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

const MONEY_PARTS = ['entries', 'moves', 'expenses', 'plans', 'pledges'];

export function selectOccasions(state, eventId, all = true) {
  const others = (all && selectEvents(state)) || [];
  return sameList(...occasionsOf(selectEventOrTrace(state, eventId), others, selectUid(state)));
}

const withEvent = weakMapMemoize((book, event) => ({ ...book, event }));

/** Each occasion's book, with its `event`. */
export const selectBooks = (state, eventId, all = false) =>
  sameList(
    ...selectOccasions(state, eventId, all).map((event) =>
      withEvent(selectBook(state, event.id), event),
    ),
  );

/** Whether the phone has every record behind the accounts, or else behind these `parts`. */
export const selectHasAccounts = (state, eventId, all = false, parts = MONEY_PARTS) =>
  selectOccasions(state, eventId, all).every(({ id }) => selectIsWhole(state, id, parts));

export const selectAccounts = createSelector(selectBooks, accountsOf);

export const selectSubtotals = createSelector(selectBooks, subtotalsOfBooks);

export const selectConflictTotals = createSelector(selectBooks, (books) =>
  totalsOf(allOf(books, 'entries').filter(({ status }) => status === 'conflict')),
);

export const selectPledgeList = createSelector(selectBooks, (books) =>
  pledgeListOf({ entries: allOf(books, 'entries'), pledges: allOf(books, 'pledges') }),
);

/** @returns {{ event: object, owing: number }[]} each occasion at which levies or pledges are to come */
export const selectToCome = createSelector(selectBooks, (books) =>
  books
    .map((book) => ({ event: book.event, owing: pledgeListOf(book).owing }))
    .filter(({ owing }) => owing),
);

export const selectThanksProgress = createSelector(selectBooks, (books) =>
  thanksProgressOf({ entries: allOf(books, 'entries'), messages: allOf(books, 'messages') }),
);

/** How far the queue will move the total raised, in pesewas. */
export const selectUnsyncedPesewas = (state, eventId, all = false) =>
  selectOccasions(state, eventId, all)
    .map(({ id }) => selectUnsynced(state, id))
    .reduce((sum, { added, removed }) => sum + added.totalPesewas - removed.totalPesewas, 0);

/** The other members whose phones may hold gifts that this one lacks, in one line. Also takes the time. */
export function selectUnheardNames(state, eventId, all, now) {
  const names = selectOccasions(state, eventId, all)
    .flatMap((event) => notHeardFrom(event, selectStoredBook(state, event.id).syncedAt, now))
    .filter(({ id }) => id !== selectUid(state))
    .map(({ name }) => name);
  return [...new Set(names)].join(', ');
}

/** In one event. Takes a collector's id in place of `all`. */
export const selectCollections = createSelector(
  [(state, eventId) => selectBooks(state, eventId)[0], (state, eventId, id) => id],
  collectionsOf,
);

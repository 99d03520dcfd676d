// An event's book, for a screen.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectIsWhole, selectProblem } from '../store/book/selectors';
import { openBook } from '../store/sync/operations';

/**
 * @typedef {{ whole: boolean, problem: ?string }} BookStatus unless its parts are `whole`, a screen
 *   may show what there is but must not say that there is no more. `problem` is the code for why
 *   the rest is not coming.
 */

/**
 * Keeps all of a book at hand while the caller is mounted.
 * @param {?string} eventId
 * @param {string} [entryKey] an entry to fetch first
 */
export function useOpenBook(eventId, entryKey) {
  const dispatch = useDispatch();
  useEffect(
    () => (eventId ? dispatch(openBook(eventId, entryKey)) : undefined),
    [dispatch, eventId, entryKey],
  );
}

/**
 * @param {string} eventId
 * @param {string[]} [parts] those that the screen draws on; by default all
 * @returns {BookStatus}
 */
export const useBookStatus = (eventId, parts) => ({
  whole: useReckoning(selectIsWhole, eventId, parts),
  problem: useSelector((state) => selectProblem(state, eventId)),
});

/**
 * Runs a selector. Its result stands still while the screen is covered, so saving stays quick.
 * @template T
 * @param {(state: object, eventId: string, detail: *) => T} select
 * @param {string} [eventId]
 * @param {*} [detail]
 * @returns {T}
 */
export function useReckoning(select, eventId, detail) {
  const store = useStore();
  const focused = useIsFocused();
  const covered = useMemo(() => !focused && store.getState(), [focused, store]);
  return useSelector((state) => select(covered || state, eventId, detail));
}

// An event's book, for a screen.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectIsWhole, selectProblem } from '../store/book/selectors';
import { openBook } from '../store/sync/operations';

/** Keeps all of a book at hand while the caller is mounted. `entryKey` is an entry to fetch first. */
export function useOpenBook(eventId, entryKey) {
  const dispatch = useDispatch();
  useEffect(
    () => (eventId ? dispatch(openBook(eventId, entryKey)) : undefined),
    [dispatch, eventId, entryKey],
  );
}

/**
 * @param {string[]} parts those that the screen draws on
 * @returns {{ whole: boolean, problem: ?string }} unless they are `whole`, the screen may show what
 *   there is but must not say that there is no more. `problem` is why the rest is not coming.
 */
export const useBookStatus = (eventId, parts) => ({
  whole: useReckoning(selectIsWhole, eventId, parts),
  problem: useSelector((state) => selectProblem(state, eventId)),
});

/** One of store/book/reckonings. It stands still while the screen is covered, so saving stays quick. */
export function useReckoning(select, eventId, detail) {
  const store = useStore();
  const focused = useIsFocused();
  const covered = useMemo(() => !focused && store.getState(), [focused, store]);
  return useSelector((state) => select(covered || state, eventId, detail));
}

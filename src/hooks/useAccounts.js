// The accounts of one event, or of all its occasions, for a screen.

import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectProblem } from '../store/book/selectors';
import { selectAccounts, selectHasAccounts, selectOccasions } from '../store/money/selectors';
import { openBook } from '../store/sync/operations';
import { useReckoning } from './useBook';

/**
 * Keeps the occasions' books at hand.
 * @param {Scope} scope
 * @param {string[]} [parts] those that must be whole; by default all that the accounts draw on
 * @returns {BookStatus & { occasions: Event[] }}
 */
export function useOccasions({ eventId, all = false }, parts) {
  const dispatch = useDispatch();
  const occasions = useSelector((state) => selectOccasions(state, eventId, all));
  const ids = occasions.map(({ id }) => id).join();
  useEffect(() => {
    const closers = ids.split(',').map((id) => dispatch(openBook(id)));
    return () => closers.forEach((close) => close());
  }, [dispatch, ids]);
  return {
    occasions,
    whole: useReckoning((state) => selectHasAccounts(state, eventId, all, parts)),
    problem: useSelector((state) =>
      occasions.map(({ id }) => selectProblem(state, id)).find(Boolean),
    ),
  };
}

/**
 * As `useOccasions`, with the accounts of those occasions.
 * @param {Scope} scope
 * @param {string[]} [parts]
 * @returns {BookStatus & { occasions: Event[], accounts: Accounts }}
 */
export const useAccounts = (scope, parts) => ({
  ...useOccasions(scope, parts),
  accounts: useReckoning(selectAccounts, scope.eventId, Boolean(scope.all)),
});

// One of the user's own lists.

import { useSelector } from 'react-redux';
import { selectFeed } from '../store/feeds/slice';
import { selectOnline } from '../store/phone/slice';

/**
 * `rows` is null until there is an answer or a copy; `problem` says why they may be out of date.
 * @param {FeedName} name
 * @returns {{ rows: ?object[], problem: ?string }}
 */
export function useFeed(name) {
  const { rows, problem } = useSelector((state) => selectFeed(state, name));
  return { rows, problem: useSelector(selectOnline) ? problem : 'offline' };
}

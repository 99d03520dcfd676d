// Follows one of the app's queries while a screen shows it.

import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectFeedKey } from '../store/feeds/selectors';
import { NO_FEED } from '../store/feeds/slice';
import { watchFeed } from '../store/feeds/thunks';
import { selectOnline } from '../store/phone';

/**
 * `rows` is null until there is an answer or a copy; `problem` says why they may be out of date.
 * `watch: false` only reads, as for the feeds that the app always follows.
 */
export function useFeed(name, { eventId, id, watch = true } = {}) {
  const dispatch = useDispatch();
  const key = useSelector((state) => selectFeedKey(state, name, { eventId, id }));
  const epoch = useSelector((state) => state.session.epoch);
  const { rows, problem } = useSelector((state) => state.feeds[key] ?? NO_FEED);
  const isOnline = useSelector(selectOnline);

  useEffect(
    () => (watch ? dispatch(watchFeed(name, { eventId, id })) : undefined),
    [dispatch, name, eventId, id, watch, key, epoch],
  );

  return { rows, problem: isOnline ? problem : 'offline' };
}

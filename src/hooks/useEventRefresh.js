// Refreshes an event every 15 seconds while its dashboard shows, and on demand.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { refreshEvent } from '../store/feeds/thunks';
import { useAction } from './useAction';

const EVERY_MS = 15_000;

export function useEventRefresh(eventId) {
  const dispatch = useDispatch();
  const action = useAction();

  useFocusEffect(
    useCallback(() => {
      // The banner already says when the server is out of reach.
      const timer = setInterval(() => dispatch(refreshEvent(eventId)).catch(() => {}), EVERY_MS);
      return () => clearInterval(timer);
    }, [dispatch, eventId]),
  );

  return { refreshing: Boolean(action.busy), onRefresh: () => action.run(refreshEvent(eventId)) };
}

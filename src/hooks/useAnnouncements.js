// The announcer's two lists, and the way to mark a gift. Keeps the screen awake.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectAnnouncerLists } from '../store/book/reckonings';
import { markAnnounced } from '../store/entries/operations';
import { useAction } from './useAction';
import { useBookStatus, useReckoning } from './useBook';
import { useServices } from './useServices';

export function useAnnouncements(eventId) {
  const { keepAwake } = useServices();
  const action = useAction();

  useFocusEffect(
    useCallback(() => {
      keepAwake.hold();
      return () => keepAwake.release();
    }, [keepAwake]),
  );

  return {
    ...useReckoning(selectAnnouncerLists, eventId),
    ...useBookStatus(eventId, ['entries', 'announcements']),
    error: action.error,
    mark: ({ key }, announced) => action.run(markAnnounced({ eventId, ...key, announced })),
  };
}

// The announcer's two lists, with this phone's unsent marks applied. Keeps the screen awake.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { UNREAD_LENGTH } from '../services/queries';
import { withMark } from '../store/outbox/effects';
import { queueAction } from '../store/outbox/queue';
import { selectWaiting } from '../store/outbox/slice';
import { useAction } from './useAction';
import { useFeed } from './useFeed';
import { useServices } from './useServices';

export function useAnnouncements(eventId) {
  const { keepAwake } = useServices();
  const feed = useFeed('unread', { eventId });
  const read = useFeed('announced', { eventId });
  const action = useAction();
  const lists = useSelector(selectWaiting)
    .filter((item) => item.type === 'markAnnounced' && item.eventId === eventId)
    .reduce((shown, { data }) => withMark(shown, data), {
      unread: feed.rows ?? [],
      announced: read.rows ?? [],
    });

  useFocusEffect(
    useCallback(() => {
      keepAwake.hold();
      return () => keepAwake.release();
    }, [keepAwake]),
  );

  return {
    ...lists,
    feed,
    more: feed.rows?.length >= UNREAD_LENGTH,
    error: action.error,
    mark: ({ receiptSeq }, announced) =>
      action.run(queueAction('markAnnounced', { eventId, receiptSeq, announced })),
  };
}

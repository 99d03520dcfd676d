// Lets a screen step in before it is closed. `handler(action)` returns true to keep it open.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** @param {(action: NavigationAction) => boolean} handler */
export function useBeforeLeaving(handler) {
  const navigation = useNavigation();
  const onLeaving = useEffectEvent((event) => {
    if (handler(event.data.action)) event.preventDefault();
  });
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => onLeaving(event)),
    [navigation],
  );
}

// Records contributions, one giver after another.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import RecordForm from '../../../components/record/RecordForm';
import { useEvent } from '../../../hooks/useEvent';

export default function RecordScreen({ navigation, route }) {
  const { eventId, replacing } = route.params;
  const { takesEntries } = useEvent(eventId);
  // Each giver gets a new form, with its own id, when the screen comes back from their receipt.
  const [turn, setTurn] = useState({ count: 0, replaced: null });
  const spent = useRef(null);

  const onFocus = useEffectEvent(() => {
    if (!spent.current) return;
    const { replaced } = spent.current;
    spent.current = null;
    if (takesEntries) setTurn({ count: turn.count + 1, replaced });
    else navigation.goBack();
  });
  useEffect(() => navigation.addListener('focus', () => onFocus()), [navigation]);

  function onSaved(id) {
    spent.current = { replaced: replacing };
    navigation.navigate('Receipt', { eventId, id, justSaved: true });
  }

  const correcting = replacing === turn.replaced ? undefined : replacing;
  return (
    <RecordForm
      key={`${turn.count} ${correcting?.id}`}
      eventId={eventId}
      replacing={correcting}
      onSaved={onSaved}
    />
  );
}

// Records contributions, one giver after another.

import { useState } from 'react';
import { useSelector } from 'react-redux';
import ReceiptView from '../../../components/receipt/ReceiptView';
import RecordForm from '../../../components/record/RecordForm';
import { useBeforeLeaving } from '../../../hooks/useBeforeLeaving';
import { useEvent } from '../../../hooks/useEvent';
import { useFormId } from '../../../hooks/useFormId';
import { useOnceTrue } from '../../../hooks/useOnceTrue';
import { useWarmSearch } from '../../../hooks/useWarmSearch';

/**
 * One giver has one id, so a double tap is one entry. Their receipt takes the form's place the
 * moment that id is in the queue, without waiting for another screen to open.
 */
function Giver({ eventId, onNext, ...start }) {
  const id = useFormId();
  const { takesEntries } = useEvent(eventId);
  const saved = useOnceTrue(
    useSelector((state) => state.queue.items.some((item) => item.id === id)),
  );

  useBeforeLeaving(({ type }) => {
    const backToForm = saved && takesEntries && !start.preset && type === 'GO_BACK';
    if (backToForm) onNext();
    return backToForm;
  });

  if (saved) return <ReceiptView eventId={eventId} id={id} onNext={onNext} />;
  return <RecordForm eventId={eventId} id={id} {...start} />;
}

export default function RecordScreen({ navigation, route }) {
  const { replacing, typed, preset, pledged } = route.params;
  const [turn, setTurn] = useState(0);
  useWarmSearch(route.params.eventId);

  function next() {
    if (preset) {
      navigation.pop();
      return;
    }
    if (replacing || typed || pledged) navigation.replaceParams({ eventId: route.params.eventId });
    setTurn(turn + 1);
  }

  return <Giver key={`${turn} ${(replacing ?? pledged)?.id}`} {...route.params} onNext={next} />;
}

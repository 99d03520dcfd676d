// Records contributions, one contributor after another.

import { Activity, useState } from 'react';
import { useSelector } from 'react-redux';
import ReceiptView from '../../../components/receipt/ReceiptView';
import RecordForm from '../../../components/record/RecordForm';
import { useBeforeLeaving } from '../../../hooks/useBeforeLeaving';
import { useEvent } from '../../../hooks/useEvent';
import { useFormId } from '../../../hooks/useFormId';
import { useOnceTrue } from '../../../hooks/useOnceTrue';
import { useWarmSearch } from '../../../hooks/useWarmSearch';

/**
 * One contribution has one id, so a double tap is one entry. Its receipt takes the form's place the
 * moment that id is in the queue. The receipt is built out of sight while the form is being filled
 * in, so that Save has only to put the values into it.
 */
function Contribution({ eventId, onNext, ...start }) {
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

  return (
    <>
      {saved ? null : <RecordForm eventId={eventId} id={id} {...start} />}
      <Activity mode={saved ? 'visible' : 'hidden'}>
        <ReceiptView eventId={eventId} id={id} isBlank={!saved} onNext={onNext} />
      </Activity>
    </>
  );
}

/**
 * `pledged` is the pledge that the user has just come back from noting.
 * @param {ScreenProps<RecordStart & { eventId: string,
 *   pledged?: { id: string, name: string } }>} props
 */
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

  return (
    <Contribution key={`${turn} ${(replacing ?? pledged)?.id}`} {...route.params} onNext={next} />
  );
}

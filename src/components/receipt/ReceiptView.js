// A contribution's receipt, and all that can be done with it.

import { useDeferredValue, useRef, useState } from 'react';
import { canHandle } from '../../../functions/domain/roles';
import { useBookStatus } from '../../hooks/useBook';
import { useDelayed } from '../../hooks/useDelayed';
import { useEvent } from '../../hooks/useEvent';
import { useReceipt } from '../../hooks/useReceipt';
import { t } from '../../i18n';
import Button from '../common/Button';
import Screen from '../common/Screen';
import Stack from '../common/Stack';
import Waiting from '../common/Waiting';
import Corrections from './Corrections';
import EntryNotices from './EntryNotices';
import ReceiptActions from './ReceiptActions';
import ReceiptCard from './ReceiptCard';
import SmsCard from './SmsCard';

const ARRIVAL_MS = 5000;

/**
 * `id` is the entry's id, or its place in the run of receipts. `onNext` is given for an entry that
 * has just been saved. Until it has been, its receipt `isBlank` and must be hidden.
 * @param {{ eventId: string, id: string, isBlank?: boolean, onNext?: () => void }} props
 */
export default function ReceiptView({ eventId, id, isBlank, onNext }) {
  const { event, uid, takesEntries } = useEvent(eventId);
  const [reprint, setReprint] = useState(false);
  const { entry, receipt } = useReceipt(eventId, id, { reprint, isBlank });
  const { whole, problem } = useBookStatus(eventId, ['entries']);
  // A receipt can be opened from the inbox a moment before the book has it.
  const isAbsent = useDelayed(ARRIVAL_MS, whole && !entry);
  const card = useRef(null);
  // The top of the receipt and its buttons are drawn first, and the rest a frame later.
  const inFull = useDeferredValue(!isBlank, false);

  if (!entry) {
    return (
      <Screen title={t('receipt.title')}>
        <Waiting problem={problem ?? (isAbsent && 'not-allowed')} />
      </Screen>
    );
  }

  const isTheirs = isBlank || (event && canHandle(event, uid, entry));
  // The last row appears under the thumb that tapped Save.
  const guard = onNext && id;
  return (
    <Screen
      title={t('receipt.title')}
      subtitle={entry.reprintCount ? t('receipt.reprints', { count: entry.reprintCount }) : null}
      footer={
        <>
          <ReceiptActions
            eventId={eventId}
            entry={entry}
            receipt={receipt}
            card={card}
            justSaved={Boolean(onNext)}
            onReprint={isTheirs ? () => setReprint(true) : null}
          />
          <Stack row wrap>
            {isTheirs ? <Corrections eventId={eventId} entry={entry} guard={guard} /> : null}
            {onNext && takesEntries ? (
              <Button grow label={t('receipt.next')} guard={guard} onPress={onNext} />
            ) : null}
          </Stack>
        </>
      }
    >
      <EntryNotices eventId={eventId} entry={entry} />
      {isTheirs && entry.contributorPhone ? <SmsCard eventId={eventId} entry={entry} /> : null}
      <ReceiptCard ref={card} receipt={receipt} inFull={inFull} />
    </Screen>
  );
}

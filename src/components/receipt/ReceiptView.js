// A contribution's receipt, and all that can be done with it.

import { useDeferredValue, useRef, useState } from 'react';
import { canHandle } from '../../../functions/domain/roles';
import { DOUBLE_TAP_MS } from '../../constants/theme';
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

/** `onNext` is given for an entry that has just been saved. */
export default function ReceiptView({ eventId, id, onNext }) {
  const { event, uid, takesEntries } = useEvent(eventId);
  const [reprint, setReprint] = useState(false);
  const { entry, receipt } = useReceipt(eventId, id, reprint);
  const { whole, problem } = useBookStatus(eventId, ['entries']);
  // A receipt can be opened from the inbox a moment before the book has it.
  const isAbsent = useDelayed(ARRIVAL_MS, whole && !entry);
  const card = useRef(null);
  // The last row appears under the thumb that tapped Save, and must not take a second tap.
  const resting = !useDelayed(DOUBLE_TAP_MS) && Boolean(onNext);
  // The receipt is drawn first, and what can be done with it a frame later.
  const drawn = useDeferredValue(true, false);

  if (!entry) {
    return (
      <Screen title={t('receipt.title')}>
        <Waiting problem={problem ?? (isAbsent && 'not-allowed')} />
      </Screen>
    );
  }

  const isTheirs = event && canHandle(event, uid, entry);
  const handles = drawn && isTheirs;
  return (
    <Screen
      title={t('receipt.title')}
      subtitle={entry.reprintCount ? t('receipt.reprints', { count: entry.reprintCount }) : null}
      footer={
        drawn && (
          <>
            <ReceiptActions
              eventId={eventId}
              entry={entry}
              receipt={receipt}
              card={card}
              justSaved={Boolean(onNext)}
              onReprint={handles ? () => setReprint(true) : null}
            />
            <Stack row wrap>
              {handles ? <Corrections eventId={eventId} entry={entry} resting={resting} /> : null}
              {onNext && takesEntries ? (
                <Button grow label={t('receipt.next')} resting={resting} onPress={onNext} />
              ) : null}
            </Stack>
          </>
        )
      }
    >
      <EntryNotices eventId={eventId} entry={entry} />
      {isTheirs && entry.contributorPhone ? <SmsCard eventId={eventId} entry={entry} /> : null}
      <ReceiptCard ref={card} receipt={receipt} withQr={drawn} />
    </Screen>
  );
}

// A contribution's receipt, and all that can be done with it.

import { useRef, useState } from 'react';
import { canHandle } from '../../../../functions/domain/roles';
import Button from '../../../components/common/Button';
import Screen from '../../../components/common/Screen';
import Waiting from '../../../components/common/Waiting';
import Corrections from '../../../components/receipt/Corrections';
import EntryNotices from '../../../components/receipt/EntryNotices';
import ReceiptActions from '../../../components/receipt/ReceiptActions';
import ReceiptCard from '../../../components/receipt/ReceiptCard';
import SmsCard from '../../../components/receipt/SmsCard';
import { DOUBLE_TAP_MS } from '../../../constants/theme';
import { useDelayed } from '../../../hooks/useDelayed';
import { useEvent } from '../../../hooks/useEvent';
import { useReceipt } from '../../../hooks/useReceipt';
import { t } from '../../../i18n';

export default function ReceiptScreen({ navigation, route }) {
  const { eventId, id, justSaved } = route.params;
  const { event, uid, takesEntries } = useEvent(eventId);
  const [reprint, setReprint] = useState(false);
  const { entry, receipt, feed, reprints } = useReceipt(eventId, id, reprint);
  const card = useRef(null);
  // "Next contribution" appears under the thumb that tapped Save, and must not take a second tap.
  const settled = useDelayed(DOUBLE_TAP_MS);

  if (!entry) {
    return (
      <Screen title={t('receipt.title')}>
        <Waiting problem={feed.rows ? 'not-allowed' : feed.problem} />
      </Screen>
    );
  }

  const handles = canHandle(event, uid, entry);
  return (
    <Screen
      title={t('receipt.title')}
      subtitle={reprints ? t('receipt.reprints', { count: reprints }) : null}
      footer={
        <>
          <ReceiptActions
            name={id}
            entry={entry}
            receipt={receipt}
            card={card}
            justSaved={justSaved}
            onReprint={handles && (() => setReprint(true))}
          />
          {justSaved && takesEntries ? (
            <Button
              icon="plus"
              label={t('receipt.next')}
              resting={!settled}
              onPress={navigation.goBack}
            />
          ) : null}
        </>
      }
    >
      <EntryNotices entry={entry} />
      <ReceiptCard ref={card} receipt={receipt} />
      {handles && entry.contributorPhone ? <SmsCard entry={entry} /> : null}
      {handles ? <Corrections entry={entry} /> : null}
    </Screen>
  );
}

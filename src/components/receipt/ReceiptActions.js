// Getting a receipt to its giver: print, reprint, share and SMS.

import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { isGhanaMobile } from '../../../functions/domain/phone';
import { ensure } from '../../../functions/domain/refusal';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { countReprint } from '../../store/entries/operations';
import { textReceipt } from '../../store/messages/operations';
import { selectPreferences } from '../../store/phone/slice';
import { printReceipt } from '../../store/printing/operations';
import Notice from '../common/Notice';
import Tiles from '../common/Tiles';
import PrintFailure, { isPrinterFailure } from './PrintFailure';
import ShareSheet from './ShareSheet';

/** `onReprint` marks the copy on the screen; it is absent for someone who may not reprint. */
export default function ReceiptActions({ eventId, entry, receipt, card, justSaved, onReprint }) {
  const { newId, printer } = useServices();
  const preferences = useSelector(selectPreferences);
  const { run, busy, done, error } = useAction();
  const [sharing, setSharing] = useState(false);
  // Kept until the server answers, so that trying again after a lost reply sends one message.
  const [requestId, setRequestId] = useState(newId);
  const subject = { eventId, contributionId: entry.id };
  const { isReprint } = receipt;
  const canPrint = Boolean(preferences.printer) || !printer.supported;

  const print = () => run(printReceipt(eventId, entry.id, isReprint), 'print');

  async function reprint(dispatch) {
    // Trying again after the printer failed is still the same copy.
    if (!(isReprint && isPrinterFailure(error))) await dispatch(countReprint(subject));
    onReprint();
    if (canPrint) await dispatch(printReceipt(eventId, entry.id, true));
  }

  async function sendSms(dispatch) {
    ensure(entry.status === 'recorded', 'not-recorded');
    await dispatch(textReceipt({ ...subject, requestId, reprint: isReprint }));
    setRequestId(newId());
  }

  const onShown = useEffectEvent(() => justSaved && canPrint && preferences.printOnSave && print());
  useEffect(() => {
    onShown();
  }, []);

  const tile = (action, icon, onPress, words) => ({
    label: t(`receipt.${words || action}`),
    icon,
    busy: busy === action,
    onPress,
  });
  const textable = onReprint && entry.status !== 'void' && isGhanaMobile(entry.contributorPhone);

  return (
    <>
      <Notice tone="good" text={done === 'print' && printer.supported && t('receipt.printed')} />
      <Notice tone="good" text={done === 'sendSms' && t('receipt.smsQueued')} />
      <PrintFailure error={error} onShare={() => setSharing(true)} />
      <Tiles
        tiles={[
          tile('print', 'printer-outline', print, printer.supported && 'printPos'),
          tile('share', 'share-variant-outline', () => setSharing(true)),
          textable && tile('sendSms', 'message-text-outline', () => run(sendSms, 'sendSms')),
          onReprint && tile('reprint', 'content-copy', () => run(reprint, 'reprint')),
        ]}
      />
      {sharing ? (
        <ShareSheet
          receipt={receipt}
          card={card}
          onShare={(thunk) => run(thunk, 'share')}
          onClose={() => setSharing(false)}
        />
      ) : null}
    </>
  );
}

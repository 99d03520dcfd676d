// Getting a receipt to its giver: print, reprint, share and SMS.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { isGhanaMobile } from '../../../functions/domain/phone';
import { ensure } from '../../../functions/domain/refusal';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { queueAction } from '../../store/outbox/queue';
import { selectPreferences } from '../../store/phone';
import { printReceipt } from '../../store/receipts';
import { callServer } from '../../store/server';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import Tiles from '../common/Tiles';
import ShareSheet from './ShareSheet';

/**
 * `name` is the id or number that the receipt was opened by. `onReprint` marks the copy on the
 * screen; it is absent for someone who may not reprint.
 */
export default function ReceiptActions({ name, entry, receipt, card, justSaved, onReprint }) {
  const navigation = useNavigation();
  const { newId, printer } = useServices();
  const preferences = useSelector(selectPreferences);
  const { run, busy, done, error } = useAction();
  const [sharing, setSharing] = useState(false);
  // Kept until the server answers, so that trying again after a lost reply sends one message.
  const [requestId, setRequestId] = useState(newId);
  const subject = { eventId: entry.eventId, contributionId: entry.id };
  const isReprint = receipt.marks.includes('REPRINT');
  const printerFailed = String(error?.code).startsWith('printer-');
  const canPrint = Boolean(preferences.printer) || !printer.supported;

  const print = () => run(printReceipt(entry.eventId, name, isReprint), 'print');

  async function reprint(dispatch) {
    // Trying again after the printer failed is still the same copy.
    if (!(isReprint && printerFailed)) await dispatch(queueAction('countReprint', subject));
    onReprint();
    if (canPrint) await dispatch(printReceipt(entry.eventId, name, true));
  }

  async function sendSms(dispatch) {
    ensure(entry.status === 'recorded', 'not-recorded');
    await dispatch(callServer('textReceipt', { ...subject, requestId, reprint: isReprint }));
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
      <Notice error={error}>
        {printerFailed ? (
          <Stack row wrap>
            <Button
              grow
              look="outline"
              label={t('receipt.shareInstead')}
              onPress={() => setSharing(true)}
            />
            <Button
              grow
              look="outline"
              label={t('receipt.choosePrinter')}
              onPress={() => navigation.navigate('Printer')}
            />
          </Stack>
        ) : null}
      </Notice>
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

// Getting a receipt to its contributor: print, reprint, share and SMS.

import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { counts } from '../../../functions/domain/entry';
import { formatPhone, isGhanaMobile } from '../../../functions/domain/phone';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectSentCount, textReceipts } from '../../store/messages/operations';
import { selectPreferences } from '../../store/phone/slice';
import { countReprint, printReceipt } from '../../store/printing/operations';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import Tiles from '../common/Tiles';
import PrintFailure from './PrintFailure';
import ShareSheet from './ShareSheet';

/**
 * `card` is the ReceiptCard's ref. `onReprint` marks the copy on the screen as a reprint; it is
 * null for someone who may not reprint.
 * @param {{ eventId: string, entry: Entry, receipt: Receipt, card: RefObject<View>,
 *   justSaved: boolean, onReprint: ?(() => void) }} props
 */
export default function ReceiptActions({ eventId, entry, receipt, card, justSaved, onReprint }) {
  const store = useStore();
  const { printer } = useServices();
  const preferences = useSelector(selectPreferences);
  const { run, busy, done, error, clear } = useAction();
  // A printer can take many seconds to answer, and must not hold up the other ways.
  const sending = useAction();
  const [sheet, setSheet] = useState(null);
  // The marked copy on the screen is one copy, however often it is shown or shared.
  const [isCounted, setCounted] = useState(false);
  const canPrint = Boolean(preferences.printer) || !printer.supported;
  const text = textReceipts(eventId, [entry], receipt.isReprint);

  const print = (name, options) =>
    run(printReceipt(eventId, entry.id, options), name, (printed) => {
      if (!printed?.isReprint) return;
      setCounted(true);
      onReprint?.();
    });

  async function countCopy(dispatch) {
    if (!isCounted) await dispatch(countReprint({ eventId, contributionId: entry.id }));
    setCounted(true);
  }

  function reprint() {
    onReprint();
    if (canPrint) print('reprint', { reprint: true });
    else run(countCopy, 'copy');
  }

  function send(thunk, name) {
    clear();
    sending.run(thunk, name);
  }

  const share = (thunk) => async (dispatch) => {
    await dispatch(thunk);
    if (receipt.isReprint) await dispatch(countCopy);
  };

  const sendSms = () =>
    selectSentCount(store.getState(), eventId, entry) ? setSheet('again') : send(text, 'sendSms');

  const onShown = useEffectEvent(() => {
    if (justSaved && canPrint && preferences.printOnSave) print('print', { onlyFirst: true });
  });
  useEffect(() => {
    onShown();
  }, []);

  const tile = (action, icon, onPress, words) => ({
    label: t(`receipt.${words || action}`),
    icon,
    busy: [busy, sending.busy].includes(action),
    onPress,
  });
  const textable = onReprint && counts(entry) && isGhanaMobile(entry.contributorPhone);
  const printShown = () => print('print', { reprint: receipt.isReprint });
  const wasPrinted = ['print', 'reprint'].includes(done) && printer.supported;
  const [openShare, close] = [() => setSheet('share'), () => setSheet(null)];

  return (
    <>
      <Notice tone="good" text={wasPrinted && t('receipt.printed')} />
      <Notice text={done === 'copy' && t('receipt.noPrinter')}>
        <Button look="outline" label={t('receipt.shareCopy')} onPress={openShare} />
      </Notice>
      <PrintFailure error={error} onShare={openShare} />
      <Notice error={sending.error} />
      <Tiles
        bar
        tiles={[
          tile('print', 'printer-outline', printShown, printer.supported && 'printPos'),
          tile('share', 'share-variant-outline', openShare),
          textable && tile('sendSms', 'message-text-outline', sendSms),
          onReprint && tile('reprint', 'content-copy', reprint),
        ]}
      />
      {sheet === 'share' ? (
        <ShareSheet
          receipt={receipt}
          card={card}
          onShare={(thunk) => send(share(thunk), 'share')}
          onClose={close}
        />
      ) : null}
      {sheet === 'again' ? (
        <ConfirmSheet
          words="sms.again"
          params={{ phone: formatPhone(entry.contributorPhone) }}
          thunk={text}
          onClose={close}
        />
      ) : null}
    </>
  );
}

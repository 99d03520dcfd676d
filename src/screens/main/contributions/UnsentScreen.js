// Receipts that did not reach their contributors: slips that did not print and messages that
// failed.

import { useSelector } from 'react-redux';
import { numberOf } from '../../../../functions/domain/entry';
import { isStillWanted } from '../../../../functions/domain/messageState';
import { formatPhone } from '../../../../functions/domain/phone';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import WhenWhole from '../../../components/common/WhenWhole';
import { describeFailure } from '../../../components/receipt/smsFailure';
import UnsentCard from '../../../components/receipt/UnsentCard';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectAttention } from '../../../store/book/reckonings';
import { dismissMessages, textReceipts } from '../../../store/messages/operations';
import { dismissUnprinted, printUnprinted } from '../../../store/printing/operations';
import { selectUnprinted } from '../../../store/printing/slice';

const isWorthSending = ({ entry, message }) =>
  message.purpose === 'receipt' && message.error !== 'bad-number' && isStillWanted(message, entry);

/** @param {ScreenProps<{ eventId: string }>} props */
export default function UnsentScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const slips = useSelector((state) => selectUnprinted(state, eventId));
  const { failedMessages: failures } = useReckoning(selectAttention, eventId);
  const toText = failures.filter(isWorthSending).map(({ entry }) => entry);
  const messages = failures.map(({ message }) => message);
  const open = ({ id }) => navigation.navigate('Receipt', { eventId, id });

  return (
    <Screen title={t('unsent.title')} subtitle={event.name}>
      <UnsentCard
        title={t('unsent.slips', { count: slips.length })}
        icon="printer-alert"
        rows={slips.map((entry) => ({ entry, detail: numberOf(entry) }))}
        send={{ label: t('unsent.print', { count: slips.length }), thunk: printUnprinted(eventId) }}
        dismiss={dismissUnprinted(slips)}
        onOpen={open}
      />
      <UnsentCard
        title={t('unsent.messages', { count: failures.length })}
        icon="message-alert-outline"
        place={slips.length}
        rows={failures.map(({ entry, message }) => ({
          entry,
          detail: `${formatPhone(message.to)} · ${describeFailure(message, entry).text}`,
        }))}
        send={
          toText.length > 0 && {
            label: t('unsent.send', { count: toText.length }),
            thunk: textReceipts(eventId, toText),
          }
        }
        dismiss={dismissMessages(eventId, messages)}
        onOpen={open}
      />
      {slips.length || failures.length ? null : (
        <WhenWhole eventId={eventId}>
          <EmptyState
            icon="check-circle-outline"
            title={t('unsent.noneTitle')}
            text={t('unsent.none')}
          />
        </WhenWhole>
      )}
    </Screen>
  );
}

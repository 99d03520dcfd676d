// What needs an organiser, apart from conflicts, which have a screen of their own.

import { memberName } from '../../../../functions/domain/event';
import { formatMoney } from '../../../../functions/domain/money';
import { formatPhone } from '../../../../functions/domain/phone';
import DoubleCard from '../../../components/attention/DoubleCard';
import Requests from '../../../components/attention/Requests';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import MenuRow from '../../../components/common/MenuRow';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import WhenWhole from '../../../components/common/WhenWhole';
import FormerFilers from '../../../components/contributions/FormerFilers';
import { describeFailure } from '../../../components/receipt/smsFailure';
import { useAction } from '../../../hooks/useAction';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectAttention } from '../../../store/book/reckonings';
import { dismissMessage } from '../../../store/messages/operations';

const MESSAGES_LISTED = 50;

function FailedMessages({ eventId, failures, onOpen }) {
  const { run, busy, error } = useAction();
  const listed = failures.slice(0, MESSAGES_LISTED);
  async function dismissAll(dispatch) {
    for (const { message } of listed)
      await dispatch(dismissMessage({ eventId, messageId: message.id }));
  }
  return (
    <Card title={t('attention.failedMessages', { count: failures.length })}>
      {listed.map(({ entry, message }) => (
        <MenuRow
          key={message.id}
          icon="message-alert-outline"
          title={entry.contributorName}
          detail={`${formatPhone(message.to)} · ${describeFailure(message, entry).text}`}
          onPress={() => onOpen(entry)}
        />
      ))}
      <Notice error={error} />
      <Button
        look="outline"
        label={t('attention.dismissMessages', { count: listed.length })}
        busy={busy}
        onPress={() => run(dismissAll)}
      />
    </Card>
  );
}

export default function AttentionScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { requests, doubles, disputes, failedMessages } = useReckoning(selectAttention, eventId);
  const openReceipt = ({ id }) => navigation.navigate('Receipt', { eventId, id });
  const isClear = ![requests, doubles, disputes, failedMessages].some(({ length }) => length);

  return (
    <Screen title={t('attention.title')} subtitle={event.name}>
      <FormerFilers event={event} filerIds={requests.map(({ entry }) => entry.voidRequest.by)} />
      <Requests event={event} />
      {doubles.map((pair, at) => (
        <DoubleCard
          key={pair.second.id}
          eventId={eventId}
          place={requests.length + at}
          onOpen={openReceipt}
          {...pair}
        />
      ))}
      {disputes.length ? (
        <Card title={t('attention.disputes', { count: disputes.length })}>
          {disputes.map(({ id, collectorId, amountPesewas, disputeReason }) => (
            <MenuRow
              key={id}
              icon="hand-coin-outline"
              title={`${memberName(event, collectorId)}, ${formatMoney(amountPesewas)}`}
              detail={disputeReason}
              onPress={() => navigation.navigate('Collector', { eventId, collectorId })}
            />
          ))}
        </Card>
      ) : null}
      {failedMessages.length ? (
        <FailedMessages eventId={eventId} failures={failedMessages} onOpen={openReceipt} />
      ) : null}
      {isClear ? (
        <WhenWhole eventId={eventId}>
          <EmptyState
            icon="check-circle-outline"
            title={t('attention.noneTitle')}
            text={t('attention.none')}
          />
        </WhenWhole>
      ) : null}
    </Screen>
  );
}

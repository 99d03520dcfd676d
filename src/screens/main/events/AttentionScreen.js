// What needs an organiser, apart from conflicts and failed messages, which have their own screens.

import { describeRoute, sentOf } from '../../../../functions/domain/accounts/moves';
import { describeSum } from '../../../../functions/domain/accounts/sums';
import DoubleCard from '../../../components/attention/DoubleCard';
import Requests from '../../../components/attention/Requests';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import MenuRow from '../../../components/common/MenuRow';
import Screen from '../../../components/common/Screen';
import WhenWhole from '../../../components/common/WhenWhole';
import FormerFilers from '../../../components/contributions/FormerFilers';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectAttention } from '../../../store/book/reckonings';

/** @param {ScreenProps<{ eventId: string }>} props */
export default function AttentionScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { requests, doubles, disputes } = useReckoning(selectAttention, eventId);
  const openReceipt = ({ id }) => navigation.navigate('Receipt', { eventId, id });
  const isClear = ![requests, doubles, disputes].some(({ length }) => length);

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
          {disputes.map((move) => (
            <MenuRow
              key={move.id}
              icon="hand-coin-outline"
              title={`${describeRoute(event, move)}, ${describeSum(sentOf(move))}`}
              detail={move.disputeReason}
              onPress={() => {
                const party = move.answers.from === 'disputed' ? move.from : move.to;
                navigation.navigate('Movements', { eventId, party });
              }}
            />
          ))}
        </Card>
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

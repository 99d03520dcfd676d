// One collector's cash: collected, handed over and still held. To them it is "My collections".

import { useSelector } from 'react-redux';
import { memberName } from '../../../../functions/domain/event';
import ClosingSlipCard from '../../../components/accounts/ClosingSlipCard';
import HandoverCard from '../../../components/accounts/HandoverCard';
import PositionCard from '../../../components/accounts/PositionCard';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Heading from '../../../components/common/Heading';
import Screen from '../../../components/common/Screen';
import Waiting from '../../../components/common/Waiting';
import WhenWhole from '../../../components/common/WhenWhole';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectBook } from '../../../store/book/selectors';
import { selectEventName } from '../../../store/events/selectors';

export default function CollectorScreen({ navigation, route }) {
  const { eventId, collectorId } = route.params;
  // Someone removed from the team has no event, and can still answer for their handovers.
  const { event, uid, may } = useEvent(eventId);
  const eventName = useSelector((state) => selectEventName(state, eventId));
  const book = useReckoning(selectBook, eventId);
  const own = collectorId === uid;
  const keeps = may('keepAccounts');
  const handovers = book.handovers
    .filter((handover) => handover.collectorId === collectorId)
    .sort((a, b) => b.createdAt - a.createdAt);

  if (!own && !keeps) {
    return (
      <Screen title={t('accounts.cash')} subtitle={eventName}>
        <Waiting problem="not-allowed" />
      </Screen>
    );
  }
  return (
    <Screen
      title={own ? t('collector.mine') : memberName(event, collectorId)}
      subtitle={eventName}
      footer={
        keeps && (
          <Button
            icon="hand-coin-outline"
            label={t('handover.record')}
            onPress={() => navigation.navigate('HandoverForm', route.params)}
          />
        )
      }
    >
      {event ? (
        <>
          <WhenWhole eventId={eventId} parts={['entries']}>
            <PositionCard eventId={eventId} collectorId={collectorId} />
          </WhenWhole>
          {own ? <ClosingSlipCard eventId={eventId} collectorId={collectorId} /> : null}
        </>
      ) : null}
      {handovers.length && event ? <Heading>{t('collector.handovers')}</Heading> : null}
      {handovers.map((handover) => (
        <HandoverCard key={handover.id} eventId={eventId} handover={handover} />
      ))}
      {handovers.length ? null : (
        <WhenWhole eventId={eventId} parts={['handovers']}>
          <EmptyState
            icon="hand-coin-outline"
            title={t('handover.noneTitle')}
            text={t('handover.none')}
          />
        </WhenWhole>
      )}
    </Screen>
  );
}

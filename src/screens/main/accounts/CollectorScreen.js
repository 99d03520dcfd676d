// One collector's cash: collected, handed over and still held. To them it is "My collections".

import { useSelector } from 'react-redux';
import { memberName } from '../../../../functions/domain/event';
import HandoverCard from '../../../components/accounts/HandoverCard';
import PositionCard from '../../../components/accounts/PositionCard';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import Waiting from '../../../components/common/Waiting';
import { useEvent } from '../../../hooks/useEvent';
import { useFeed } from '../../../hooks/useFeed';
import { t } from '../../../i18n';
import { selectEventName } from '../../../store/receipts';

export default function CollectorScreen({ navigation, route }) {
  const { eventId, collectorId } = route.params;
  // Someone removed from the team has no event, and can still answer for their handovers.
  const { event, uid, may } = useEvent(eventId);
  const eventName = useSelector((state) => selectEventName(state, eventId));
  const { rows, problem } = useFeed('handovers', { eventId });
  const own = collectorId === uid;
  const keeps = may('keepAccounts');
  const handovers = (rows ?? [])
    .filter((handover) => handover.collectorId === collectorId)
    .sort((a, b) => b.createdAt - a.createdAt);

  if (!rows || !(own || keeps)) {
    return (
      <Screen title={t(own ? 'collector.mine' : 'accounts.cash')} subtitle={eventName}>
        <Waiting problem={rows ? 'not-allowed' : problem} />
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
        <PositionCard event={event} collectorId={collectorId} handovers={handovers} />
      ) : null}
      {handovers.map((handover) => (
        <HandoverCard key={handover.id} handover={handover} />
      ))}
      {handovers.length ? null : (
        <EmptyState
          icon="hand-coin-outline"
          title={t('handover.noneTitle')}
          text={t('handover.none')}
        />
      )}
    </Screen>
  );
}

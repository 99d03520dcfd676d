// Who holds the cash, collector by collector.

import { StyleSheet } from 'react-native';
import { cashPositions } from '../../../functions/domain/cash';
import { memberName } from '../../../functions/domain/event';
import { formatMoney } from '../../../functions/domain/money';
import { GAP } from '../../constants/theme';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import TitleAndDetail from '../common/TitleAndDetail';
import Waiting from '../common/Waiting';
import HeldTags from './HeldTags';

export default function CashCard({ event, onOpen }) {
  const { rows, problem } = useFeed('handovers', { eventId: event.id });
  if (!rows) return <Waiting problem={problem} />;
  // A member whose entries are all still on their phone may have cash to hand over too.
  const positions = cashPositions(event.summary, rows, event.memberIds).sort(
    (a, b) => Math.abs(b.held) - Math.abs(a.held) || b.handedOver - a.handedOver,
  );
  return (
    <Card title={t('accounts.cash')}>
      {positions.map((position) => (
        <Tap
          key={position.collectorId}
          style={styles.row}
          onPress={() => onOpen(position.collectorId)}
          testID="position"
        >
          <Stack row>
            <TitleAndDetail
              title={memberName(event, position.collectorId)}
              detail={t('accounts.position', {
                cash: formatMoney(position.collected.cash),
                handed: formatMoney(position.handedOver),
              })}
            />
            <Icon name="chevron-right" />
          </Stack>
          <HeldTags position={position} />
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP.xs },
});

// Who holds the cash, collector by collector.

import { StyleSheet } from 'react-native';
import { memberName } from '../../../functions/domain/event';
import { formatMoney } from '../../../functions/domain/money';
import { GAP } from '../../constants/theme';
import { useBookStatus, useReckoning } from '../../hooks/useBook';
import { useEvent } from '../../hooks/useEvent';
import { useNotHeardFrom } from '../../hooks/useNotHeardFrom';
import { t } from '../../i18n';
import { selectPositions } from '../../store/book/reckonings';
import Card from '../common/Card';
import Icon from '../common/Icon';
import PartialTag from '../common/PartialTag';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import TitleAndDetail from '../common/TitleAndDetail';
import HeldTags from './HeldTags';

export default function CashCard({ event, onOpen }) {
  const positions = [...useReckoning(selectPositions, event.id)].sort(
    (a, b) => Math.abs(b.inHand) - Math.abs(a.inHand) || b.handedOver - a.handedOver,
  );
  const { uid } = useEvent(event.id);
  const { whole, problem } = useBookStatus(event.id, ['entries', 'handovers']);
  const unheard = useNotHeardFrom(event).map(({ id }) => id);
  const isUnheard = (id) => (problem ? id !== uid : unheard.includes(id));
  return (
    <Card title={t('accounts.cash')}>
      <PartialTag whole={whole} problem={problem} />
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
              detail={
                whole &&
                t('accounts.position', {
                  cash: formatMoney(position.collected.cash.pesewas),
                  handed: formatMoney(position.handedOver),
                })
              }
            />
            <Icon name="chevron-right" />
          </Stack>
          {whole ? (
            <HeldTags position={position} unheard={isUnheard(position.collectorId)} />
          ) : null}
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: GAP.xs },
});

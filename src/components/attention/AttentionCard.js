// The dashboard's one card for whatever needs an organiser. Draws nothing when nothing does.

import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { useReckoning } from '../../hooks/useBook';
import { useDiscreet } from '../../hooks/useDiscreet';
import { t } from '../../i18n';
import { selectAttention } from '../../store/book/reckonings';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';

const ICONS = {
  requests: 'help-circle-outline',
  doubles: 'content-duplicate',
  conflicts: 'alert-outline',
  disputes: 'hand-coin-outline',
  failedMessages: 'message-alert-outline',
};

export default function AttentionCard({ eventId, open }) {
  const { veil } = useDiscreet();
  const attention = useReckoning(selectAttention, eventId);
  const kinds = Object.keys(ICONS).filter((kind) => attention[kind].length);
  if (!kinds.length) return null;
  const amount = veil(formatMoney(sumPesewas(attention.conflicts)));
  return (
    <Card dense title={t('attention.title')} testID="attention">
      {kinds.map((kind) => (
        <MenuRow
          key={kind}
          icon={ICONS[kind]}
          title={t(kind === 'conflicts' ? 'conflicts.sum' : `attention.${kind}`, {
            count: attention[kind].length,
            amount,
          })}
          onPress={() => open(kind === 'conflicts' ? 'Conflicts' : 'Attention')}
        />
      ))}
    </Card>
  );
}

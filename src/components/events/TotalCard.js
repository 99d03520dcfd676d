// The dashboard's total and counts.

import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { useDiscreet } from '../../hooks/useDiscreet';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Figure from '../common/Figure';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import OtherGifts from './OtherGifts';

export default function TotalCard({ summary, unsynced }) {
  const { hidden, veil, toggle } = useDiscreet();
  return (
    <Card dense>
      <Stack row spread gap={null}>
        <Figure
          label={t('dashboard.total')}
          value={veil(formatMoney(summary.totalPesewas))}
          testID="total"
        />
        <IconButton
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
          onPress={toggle}
        />
      </Stack>
      <Stack row wrap gap="md">
        <AppText>{t('counts.contributors', { count: summary.contributorCount })}</AppText>
        <AppText>{t('counts.contributions', { count: summary.contributionCount })}</AppText>
      </Stack>
      <OtherGifts summary={summary} veil={veil} />
      {unsynced.length ? (
        <Tag
          tone="waiting"
          label={t('dashboard.unsynced', { amount: veil(formatMoney(sumPesewas(unsynced))) })}
        />
      ) : null}
    </Card>
  );
}

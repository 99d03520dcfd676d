// The dashboard's total and counts.

import { formatMoney } from '../../../functions/domain/money';
import { useReckoning } from '../../hooks/useBook';
import { useDiscreet } from '../../hooks/useDiscreet';
import { t } from '../../i18n';
import { selectUnsynced } from '../../store/book/reckonings';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Figure from '../common/Figure';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import OtherGifts, { otherGiftsOf } from './OtherGifts';

/** What some totals hold, in words. Empty if they hold nothing. */
const listed = (totals, veil) =>
  [
    totals.totalPesewas && veil(formatMoney(totals.totalPesewas)),
    ...otherGiftsOf(totals, veil),
    totals.privateCount && t('counts.private', { count: totals.privateCount }),
  ]
    .filter(Boolean)
    .join(t('common.and'));

/**
 * `totals` are the server's, or null if the phone does not have them yet.
 * @param {{ eventId: string, totals: ?Totals }} props
 */
export default function TotalCard({ eventId, totals }) {
  const { hidden, veil, toggle } = useDiscreet();
  const unsynced = useReckoning(selectUnsynced, eventId);
  return (
    <Card dense>
      <Stack row spread gap={null}>
        <Figure
          label={t('dashboard.total')}
          value={totals ? veil(formatMoney(totals.totalPesewas)) : '…'}
          testID="total"
        />
        <IconButton
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
          onPress={toggle}
        />
      </Stack>
      {totals?.privateCount ? (
        <AppText type="strong">{t('dashboard.private', { count: totals.privateCount })}</AppText>
      ) : null}
      {totals ? (
        <>
          <Stack row wrap gap="md">
            <AppText>{t('counts.contributors', { count: totals.contributorCount })}</AppText>
            <AppText>{t('counts.contributions', { count: totals.contributionCount })}</AppText>
          </Stack>
          <OtherGifts totals={totals} veil={veil} />
        </>
      ) : (
        <AppText type="small">{t('book.noTotal')}</AppText>
      )}
      {Object.entries(unsynced).map(([way, moved]) =>
        moved.contributionCount ? (
          <Tag
            key={way}
            tone="waiting"
            label={t(`dashboard.${way}`, { gifts: listed(moved, veil) })}
          />
        ) : null,
      )}
    </Card>
  );
}

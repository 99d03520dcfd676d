// One event in the list.

import { useSelector } from 'react-redux';
import { formatMoney } from '../../../functions/domain/money';
import { PALETTE } from '../../constants/theme';
import { useDiscreet } from '../../hooks/useDiscreet';
import { t } from '../../i18n';
import { selectTotals } from '../../store/book/reckonings';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import { eventLine } from './eventLine';

const TAGS = { active: { tone: 'good' }, closed: { icon: 'lock-outline' } };

/** @param {{ event: Event, onPress: () => void }} props */
export default function EventCard({ event, onPress }) {
  const { veil } = useDiscreet();
  const totals = useSelector((state) => selectTotals(state, event.id));
  return (
    <Card dense onPress={onPress}>
      <AppText type="title">{event.name}</AppText>
      <Stack row spread>
        <AppText type="small">{eventLine(event)}</AppText>
        <Tag whole label={t(`eventStatus.${event.status}`)} {...TAGS[event.status]} />
      </Stack>
      {totals ? (
        <Stack row spread wrap>
          <AppText type="title" color={PALETTE.brand}>
            {veil(formatMoney(totals.totalPesewas))}
          </AppText>
          <AppText type="small">
            {t('counts.contributions', { count: totals.contributionCount })}
          </AppText>
        </Stack>
      ) : (
        <AppText type="small">{t('book.noTotal')}</AppText>
      )}
      {totals?.privateCount ? (
        <AppText type="small">{t('dashboard.private', { count: totals.privateCount })}</AppText>
      ) : null}
    </Card>
  );
}

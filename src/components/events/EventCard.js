// One event in the list.

import { formatMoney } from '../../../functions/domain/money';
import { PALETTE } from '../../constants/theme';
import { useDiscreet } from '../../hooks/useDiscreet';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import { eventLine } from './eventLine';

const TAGS = { active: { tone: 'good' }, closed: { icon: 'lock-outline' } };

export default function EventCard({ event, onPress }) {
  const { veil } = useDiscreet();
  const { totalPesewas, contributionCount } = event.summary;
  return (
    <Card dense onPress={onPress}>
      <AppText type="title">{event.name}</AppText>
      <Stack row spread wrap>
        <AppText type="small">{eventLine(event)}</AppText>
        <Tag label={t(`eventStatus.${event.status}`)} {...TAGS[event.status]} />
      </Stack>
      <Stack row spread wrap>
        <AppText type="title" color={PALETTE.brand}>
          {veil(formatMoney(totalPesewas))}
        </AppText>
        <AppText type="small">{t('counts.contributions', { count: contributionCount })}</AppText>
      </Stack>
    </Card>
  );
}

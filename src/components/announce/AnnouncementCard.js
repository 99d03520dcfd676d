// One gift to read out, in large type.

import { describeGift } from '../../../functions/domain/entry';
import { PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Tag from '../common/Tag';

export default function AnnouncementCard({ row, done, resting, onMark }) {
  const { contributorName: name, from, gift, givenTo, queried } = row;
  return (
    <Card testID="announcement">
      <Stack gap="xs">
        {queried ? <Tag tone="waiting" label={t('announce.queried')} /> : null}
        <AppText type="figure">{name}</AppText>
        {from ? (
          <AppText type="title" color={PALETTE.muted}>
            {t('announce.from', { from })}
          </AppText>
        ) : null}
        {gift ? (
          <AppText type="figure" color={PALETTE.brand}>
            {describeGift(gift)}
          </AppText>
        ) : (
          <Tag icon="eye-off-outline" label={t('announceChoices.name_only')} />
        )}
        {givenTo ? (
          <AppText type="title" color={PALETTE.muted}>
            {t('announce.givenTo', { givenTo })}
          </AppText>
        ) : null}
      </Stack>
      <Button
        look={done ? 'outline' : 'solid'}
        icon={done ? 'undo' : 'check'}
        label={t(done ? 'announce.putBack' : 'announce.mark')}
        resting={resting}
        onPress={() => onMark(row, !done)}
      />
    </Card>
  );
}

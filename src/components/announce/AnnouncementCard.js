// One gift to read out, in large type.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeGift } from '../../../functions/domain/entry';
import { GAP, PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Tag from '../common/Tag';

function Gift({ row: { gift, from, givenTo, queried, pledgeId }, note }) {
  const given = gift ? describeGift(gift) : t('announceChoices.name_only');
  const details = [
    from && t('announce.from', { from }),
    givenTo && t('announce.givenTo', { givenTo }),
  ];
  const warning = note || (queried && t('announce.queried'));
  return (
    <Stack grow gap={null}>
      <AppText type="title" color={gift && !note ? PALETTE.brand : PALETTE.muted}>
        {pledgeId ? t(gift ? 'announce.pledges' : 'announce.aPledge', { gift: given }) : given}
      </AppText>
      {warning ? (
        <Tag tone={note ? 'good' : 'waiting'} label={warning} />
      ) : (
        <AppText color={PALETTE.muted}>{details.filter(Boolean).join(', ')}</AppText>
      )}
    </Stack>
  );
}

/**
 * `done` is true on the list of those already read. `row` has only an id if its gift was withdrawn.
 * The card never shrinks, and ignores taps just after its `place` changes.
 * @param {{ row: AnnouncerRow | { id: string }, place: number, isNext: boolean, done: boolean,
 *   onMark: (row: AnnouncerRow) => void, onMore: (row: AnnouncerRow) => void }} props
 */
export default function AnnouncementCard({ row, place, isNext, done, onMark, onMore }) {
  const [minHeight, setMinHeight] = useState(0);
  const name = row.contributorName;
  const hasLeft = row.announced !== done;
  return (
    <Card
      flush
      style={[styles.card, hasLeft && styles.left, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      testID={hasLeft ? 'announcement-gone' : 'announcement'}
    >
      <AppText type={name ? 'display' : 'body'} color={hasLeft ? PALETTE.muted : undefined}>
        {name ?? t('announce.withdrawn')}
      </AppText>
      {name ? (
        <Stack row gap={null}>
          <Gift row={row} note={hasLeft && t(done ? 'announce.wasPutBack' : 'announce.wasRead')} />
          {done || hasLeft ? null : (
            <IconButton
              icon="dots-vertical"
              label={t('announce.more', { name })}
              onPress={() => onMore(row)}
            />
          )}
          <Button
            look={isNext ? 'solid' : 'outline'}
            icon={done ? 'undo' : 'check'}
            aria-label={t(done ? 'announce.putBack' : 'announce.mark')}
            guard={place}
            onPress={() => onMark(row)}
          />
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingVertical: GAP.sm },
  left: { backgroundColor: PALETTE.well },
});

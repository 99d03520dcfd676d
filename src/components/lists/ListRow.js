// One row of a list: the gift that it gives, or why it gives none.

import { StyleSheet } from 'react-native';
import { describeGift, numberOf } from '../../../functions/domain/entry';
import { formatPhone } from '../../../functions/domain/phone';
import { formatDate } from '../../../functions/domain/time';
import { PALETTE, TONES } from '../../constants/theme';
import { errorText, t } from '../../i18n';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Stack from '../common/Stack';

/**
 * @param {{ sheet?: string, line: number }} row
 * @returns {string}
 */
export const nameOfRow = ({ sheet, line }) => dotted(sheet, t('lists.row', { line }));

/**
 * Why a row is not simply added, or null.
 * @param {PreviewRow} row
 * @returns {?string}
 */
export function remarkOn({ fault, skipped, repeats, state }) {
  if (fault) return errorText(fault);
  if (skipped) return t(`lists.skipped.${skipped}`);
  if (!repeats) return state === 'leftOut' ? t('lists.leftByYou') : null;
  return repeats.collectorId
    ? t('lists.repeats', { number: numberOf(repeats) })
    : t('lists.listed');
}

/** @param {{ row: PreviewRow, onOpen: (row: PreviewRow) => void }} props */
export default function ListRow({ row, onOpen }) {
  const { gift, fault, text } = row;
  const remark = remarkOn(row);
  const details = gift
    ? [
        gift.givenOn && formatDate(gift.givenOn),
        gift.contributorPhone && formatPhone(gift.contributorPhone),
        gift.from,
        gift.reference,
        gift.provisionalNo,
      ]
    : [];
  return (
    <Card flush onPress={() => onOpen(row)} testID="list-row">
      {gift ? (
        <Stack row spread gap="md" style={styles.top}>
          <AppText numberOfLines={2}>{gift.contributorName}</AppText>
          <AppText type="strong" numberOfLines={2} style={styles.gift}>
            {describeGift(gift)}
          </AppText>
        </Stack>
      ) : (
        <AppText numberOfLines={2}>{text}</AppText>
      )}
      <AppText type="small">{dotted(nameOfRow(row), ...details)}</AppText>
      {remark ? (
        <Stack row gap="xs">
          {fault ? <Icon name={TONES.bad.icon} size={18} color={PALETTE.bad} /> : null}
          <AppText type="caption" color={fault ? PALETTE.bad : undefined}>
            {remark}
          </AppText>
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  gift: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
});

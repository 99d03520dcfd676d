// One row of a list: the gift that it gives, or why it gives none.

import { describeGift, numberOf } from '../../../functions/domain/entry';
import { formatPhone } from '../../../functions/domain/phone';
import { formatDate } from '../../../functions/domain/time';
import { PALETTE } from '../../constants/theme';
import { errorText, t } from '../../i18n';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Line from '../common/Line';

export const nameOfRow = ({ sheet, line }) => dotted(sheet, t('lists.row', { line }));

/** Why a row is not simply added, or null. */
export function remarkOn({ fault, skipped, repeats }) {
  if (fault) return errorText(fault);
  if (skipped) return t(`lists.skipped.${skipped}`);
  if (!repeats) return null;
  return repeats.collectorId
    ? t('lists.repeats', { number: numberOf(repeats) })
    : t('lists.listed');
}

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
        <Line label={gift.contributorName} value={describeGift(gift)} />
      ) : (
        <AppText numberOfLines={2}>{text}</AppText>
      )}
      <AppText type="small">{dotted(nameOfRow(row), ...details)}</AppText>
      {remark ? (
        <AppText type="caption" color={fault ? PALETTE.bad : undefined}>
          {remark}
        </AppText>
      ) : null}
    </Card>
  );
}

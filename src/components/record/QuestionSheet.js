// The check before saving a very large amount, or what looks like the same gift twice.

import { describeGift, numberOf } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import LargeAmountSheet from '../forms/LargeAmountSheet';

/**
 * @typedef {{ kind: 'large' | 'source' | 'duplicate', values: Gift & { id: string }, twin?: ?Entry,
 *   onConfirm: () => void, onCancel: () => void }} QuestionProps `twin` is the entry that already
 *   has the gift's source
 */

/** @param {QuestionProps} props */
export default function QuestionSheet({ kind, values, twin, onConfirm, onCancel }) {
  const earlier = twin ?? values;
  if (kind === 'large') {
    return (
      <LargeAmountSheet
        amount={values.foreignAmount ?? values.amountPesewas}
        currency={values.foreignCurrency}
        name={values.contributorName}
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={t(`record.${kind}.title`)}
      closeLabel={t('record.goBack')}
      onClose={onCancel}
      action={{ label: t('record.duplicate.confirm'), onPress: onConfirm }}
    >
      <AppText>
        {t(`record.${kind}.text`, {
          name: earlier.contributorName,
          gift: describeGift(earlier),
          number: numberOf(earlier),
        })}
      </AppText>
    </Sheet>
  );
}

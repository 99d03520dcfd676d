// The check before saving a very large amount, or what looks like the same gift twice.

import { describeGift } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';
import LargeAmountSheet from '../forms/LargeAmountSheet';

export default function QuestionSheet({ question: { kind, values }, onConfirm, onCancel }) {
  const name = values.contributorName;
  if (kind === 'large') {
    return (
      <LargeAmountSheet
        amount={values.foreignAmount ?? values.amountPesewas}
        currency={values.foreignCurrency}
        name={name}
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={t('record.duplicate.title')}
      closeLabel={t('record.goBack')}
      onClose={onCancel}
      action={{ label: t('record.duplicate.confirm'), onPress: onConfirm }}
    >
      <AppText>{t('record.duplicate.text', { name, gift: describeGift(values) })}</AppText>
    </Sheet>
  );
}

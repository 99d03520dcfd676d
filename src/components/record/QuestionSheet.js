// The check before saving a very large amount, or what looks like the same gift twice.

import { describeGift } from '../../../functions/domain/entry';
import { formatMoney, pesewasInWords } from '../../../functions/domain/money';
import { PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';

const OLD_CEDIS_PER_CEDI = 10_000;

export default function QuestionSheet({ question: { kind, values }, onConfirm, onCancel }) {
  const params = {
    name: values.contributorName,
    gift: describeGift(values),
    meant: formatMoney(Math.round(values.amountPesewas / OLD_CEDIS_PER_CEDI)),
  };
  return (
    <Sheet
      title={t(`record.${kind}.title`)}
      closeLabel={t('record.goBack')}
      onClose={onCancel}
      action={{ label: t(`record.${kind}.confirm`), onPress: onConfirm }}
    >
      {kind === 'large' ? (
        <AppText type="title" color={PALETTE.brand}>
          {pesewasInWords(values.amountPesewas)}
        </AppText>
      ) : null}
      <AppText>{t(`record.${kind}.text`, params)}</AppText>
    </Sheet>
  );
}

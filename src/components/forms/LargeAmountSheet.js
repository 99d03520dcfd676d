// Says a very large amount in words before it is saved. Many people still speak in old cedis.

import { CURRENCY_NAMES } from '../../../functions/domain/currencies';
import { formatMoney, numberInWords, pesewasInWords } from '../../../functions/domain/money';
import { PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';

const OLD_CEDIS_PER_CEDI = 10_000;

/**
 * `amount` is in hundredths: of a cedi, or of a foreign `currency`. `name` is who gave it.
 * @param {{ amount: number, currency?: ?string, name?: string, onConfirm: () => void,
 *   onCancel: () => void }} props
 */
export default function LargeAmountSheet({ amount, currency, name, onConfirm, onCancel }) {
  const meant = formatMoney(Math.round(amount / OLD_CEDIS_PER_CEDI));
  const sentences = [
    t(name ? 'large.gift' : 'large.sum', { name, sum: formatMoney(amount, currency ?? undefined) }),
    !currency && t('large.oldCedis', { meant }),
  ];
  return (
    <Sheet
      title={t('large.title')}
      closeLabel={t('record.goBack')}
      onClose={onCancel}
      action={{ label: t('large.confirm'), onPress: onConfirm }}
    >
      <AppText type="title" color={PALETTE.brand}>
        {currency
          ? `${numberInWords(Math.floor(amount / 100))} ${CURRENCY_NAMES[currency]}`
          : pesewasInWords(amount)}
      </AppText>
      <AppText>{sentences.filter(Boolean).join(' ')}</AppText>
    </Sheet>
  );
}

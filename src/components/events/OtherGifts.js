// What came in besides cedis: foreign money by currency, and gifts in kind.

import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import AppText from '../common/AppText';

/** Those gifts in words, as a list. `veil` hides an amount. */
export const otherGiftsOf = ({ foreign, inKindCount }, veil) => [
  ...foreign.map(({ key, amount }) => veil(formatMoney(amount, key))),
  ...(inKindCount ? [t('counts.inKind', { count: inKindCount })] : []),
];

export default function OtherGifts({ totals, veil = String }) {
  const gifts = otherGiftsOf(totals, veil).join(' · ');
  return gifts ? <AppText type="small">{t('dashboard.also', { gifts })}</AppText> : null;
}

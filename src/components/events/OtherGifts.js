// What came in besides cedis: foreign money by currency, and gifts in kind.

import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import AppText from '../common/AppText';

export default function OtherGifts({ summary: { foreign, inKindCount }, veil = String }) {
  const parts = foreign.map(({ key, amount }) => veil(formatMoney(amount, key)));
  if (inKindCount) parts.push(t('counts.inKind', { count: inKindCount }));
  return parts.length ? (
    <AppText type="small">{t('dashboard.also', { gifts: parts.join(' · ') })}</AppText>
  ) : null;
}

// What came in besides cedis: foreign money by currency, and gifts in kind.

import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import AppText from '../common/AppText';

/**
 * @param {Totals} totals
 * @param {(amount: string) => string} veil may hide an amount
 * @returns {string[]} those gifts in words
 */
export const otherGiftsOf = ({ foreign, inKindCount }, veil) => [
  ...foreign.map(({ key, amount }) => veil(formatMoney(amount, key))),
  ...(inKindCount ? [t('counts.inKind', { count: inKindCount })] : []),
];

/** @param {{ totals: Totals, veil?: (amount: string) => string }} props */
export default function OtherGifts({ totals, veil = String }) {
  const gifts = otherGiftsOf(totals, veil).join(' · ');
  return gifts ? <AppText type="small">{t('dashboard.also', { gifts })}</AppText> : null;
}

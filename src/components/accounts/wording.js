// Words and icons that the accounts' screens share.

import { describeSum, isNothing } from '../../../functions/domain/accounts/sums';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';

const ICONS = {
  mobile_money: 'cellphone',
  bank: 'bank-outline',
  unstated: 'help-circle-outline',
  expense: 'cart-outline',
};

/**
 * @param {?Party} party
 * @returns {string}
 */
export const iconOf = (party) => ICONS[party?.kind] ?? 'account-outline';

/**
 * Which of several occasions a line is from.
 * @param {Event[]} occasions
 * @param {Line} line
 * @returns {MaybeText} false if there is only one
 */
export const occasionName = (occasions, { eventId }) =>
  occasions.length > 1 && occasions.find(({ id }) => id === eventId)?.name;

/**
 * Each currency on a line of its own.
 * @param {Sum} sum
 * @returns {string}
 */
export const stackSum = (sum) => describeSum(sum).replaceAll(' + ', '\n');

/**
 * @param {Sum} sum
 * @returns {string | false} false if it has none
 */
export const describeCheques = ({ cheques }) =>
  cheques !== 0 && t('accounts.inCheques', { amount: formatMoney(cheques) });

/**
 * `Holds GHS 7,450.00 + GBP 200.00, with GHS 5,000.00 in cheques`
 * @param {Sum} pocket
 * @returns {string}
 */
export function describeHolding(pocket) {
  if (isNothing(pocket) && !pocket.cheques) return t('accounts.holdsNothing');
  const sum = t('accounts.holds', { sum: describeSum(pocket) });
  return [sum, describeCheques(pocket)].filter(Boolean).join(', ');
}

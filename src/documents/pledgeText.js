// The list of levies and pledges as a message for the family's group.

import { formatFigures, formatMoney } from '../../functions/domain/money';
import { cleanText } from '../../functions/domain/text';
import { formatDateTime } from '../../functions/domain/time';
import { ORDERS } from '../utils/filters';

function describe({ contributorName, amountPesewas, paid, owing }, at) {
  const state = owing
    ? `paid ${formatFigures(paid)} of ${formatFigures(amountPesewas)}, owing ${formatFigures(owing)}`
    : `paid ${formatFigures(paid)} ✓`;
  return `${at + 1}. ${contributorName}: ${state}`;
}

/**
 * A pledge that was made or paid in private is left out, also of the totals.
 * @param {Event} event
 * @param {object[]} rows from `pledgeListOf`
 * @param {number} madeAt
 * @returns {string}
 */
export function pledgeText(event, rows, madeAt) {
  const listed = ORDERS.name(rows.filter(({ isPrivate }) => !isPrivate));
  const total = (label, field) =>
    `${label}: ${formatMoney(listed.reduce((sum, row) => sum + row[field], 0))}`;
  return [
    event.name,
    `Levies and pledges in GHS, as of ${formatDateTime(madeAt)}`,
    '',
    ...listed.map(describe),
    '',
    total('Expected', 'amountPesewas'),
    total('Paid', 'paid'),
    total('Owing', 'owing'),
    ...(listed.length < rows.length ? ['Private pledges and payments are left out.'] : []),
  ]
    .map((line) => cleanText(line))
    .join('\n');
}

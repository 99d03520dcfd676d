// The accounts as a short message for the family's group. It names no contributor.

import { describeSum } from '../../functions/domain/accounts/sums';
import { formatMoney } from '../../functions/domain/money';
import { cleanText } from '../../functions/domain/text';
import { formatDateTime } from '../../functions/domain/time';
import { unsettledIn } from './statement/remarks';
import { listsOf, summarise } from './summary';

const lineOf = (row) =>
  `• ${row.name}: ${describeSum(row)}${row.progress ? ` (${row.progress})` : ''}`;

/** @param {AccountsSource} source @returns {string} */
export function summaryText(source) {
  const summary = summarise(source);
  const paragraphs = [
    [summary.accounts.event.name, `Accounts as of ${formatDateTime(source.madeAt)}`, summary.draft],
    summary.figures.map(([label, pesewas]) => `${label}: ${formatMoney(pesewas)}`),
    ...listsOf(summary).map(({ title, rows }) => [title.toUpperCase(), ...rows.map(lineOf)]),
    unsettledIn(source),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).map(cleanText).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

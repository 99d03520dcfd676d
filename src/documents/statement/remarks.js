// What the family should know before signing, in a few sentences under the main figures.

import { formatMoney, pesewasInWords } from '../../../functions/domain/money';
import { countOf } from './wording';

/** The total in words, and what lies outside it. */
export function remarksOn(summary) {
  const { contributionCount, contributorCount, inKindCount, voidCount } = summary;
  const outside = [
    inKindCount && countOf(inKindCount, 'gift in kind', 'gifts in kind'),
    ...summary.foreign.map(({ key, amount }) => formatMoney(amount, key)),
    voidCount && countOf(voidCount, 'voided entry', 'voided entries'),
  ].filter(Boolean);
  const givers = `${countOf(contributionCount, 'contribution')} from ${countOf(contributorCount, 'contributor')}`;
  return [
    `${givers}: ${pesewasInWords(summary.totalPesewas)}.`,
    outside.length && `Not in the total: ${outside.join('; ')}.`,
  ].filter(Boolean);
}

/** What is not yet settled. One collector's surplus never cancels another's shortfall. */
export function warningsOn({ conflictCount, conflictPesewas }, positions = []) {
  const across = (amountOf) => positions.reduce((sum, row) => sum + Math.max(0, amountOf(row)), 0);
  const cash = [
    [across((row) => row.held), 'still held by collectors'],
    [across((row) => -row.held), 'handed over in surplus'],
    [across((row) => row.disputed), 'of handovers disputed'],
    [across((row) => row.waiting), 'of handovers not yet confirmed'],
  ]
    .filter(([pesewas]) => pesewas)
    .map(([pesewas, state]) => `${formatMoney(pesewas)} ${state}`);
  const conflicts = countOf(conflictCount, 'open conflict');
  return [
    cash.length && `Cash to settle: ${cash.join('; ')}.`,
    conflictCount &&
      `Waiting for the organiser: ${conflicts}, with ${formatMoney(conflictPesewas)} not in the total.`,
  ].filter(Boolean);
}

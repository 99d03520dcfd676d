// What the family should know before signing, in a few sentences under the main figures.

import { numberOf } from '../../../functions/domain/entry';
import { formatMoney, pesewasInWords } from '../../../functions/domain/money';
import { formatDateTime } from '../../../functions/domain/time';
import { sumPesewas } from '../../../functions/domain/totals';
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

// The first page has room for only so many names and numbers.
const NAMED_AT_MOST = 12;

function someOf(parts) {
  const more = parts.length - NAMED_AT_MOST;
  return parts.slice(0, NAMED_AT_MOST).join('; ') + (more > 0 ? `; and ${more} more` : '');
}

/** `Akua Frimpong (7 Jan 2027, 10:15)`, for a member that `notHeardFrom` gives. */
export const lastHeard = ({ name, syncedAt }) =>
  `${name} (${syncedAt ? formatDateTime(syncedAt) : 'never'})`;

/**
 * Why the total may yet change.
 * @param {{ requests: object[], doubles: object[], unheard: object[] }} doubts
 */
export function doubtsOn({ requests, doubles, unheard }) {
  const queried = sumPesewas(requests.map(({ entry }) => entry));
  const pairs = doubles.map(({ first, second }) => `${numberOf(first)} and ${numberOf(second)}`);
  return [
    requests.length &&
      `Not yet answered: ${countOf(requests.length, 'request')} to void or correct ${formatMoney(queried)}. See “Open requests”.`,
    doubles.length && `One gift may be counted twice: ${someOf(pairs)}.`,
    unheard.length &&
      `Not heard from, so their phones may hold more. Last synced: ${someOf(unheard.map(lastHeard))}.`,
  ].filter(Boolean);
}

/** What is not yet settled. One collector's surplus never cancels another's shortfall. */
export function warningsOn({ conflictCount, conflictPesewas }, positions = []) {
  const across = (amountOf) => positions.reduce((sum, row) => sum + Math.max(0, amountOf(row)), 0);
  const cash = [
    [across((row) => row.inHand), 'still held by collectors'],
    [across((row) => -row.inHand), 'handed over in surplus'],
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

// What the family should know before signing, in a few sentences under the main figures.

import { sentOf } from '../../../functions/domain/accounts/moves';
import { describeSum, totalOf } from '../../../functions/domain/accounts/sums';
import { attentionOf, notHeardFrom } from '../../../functions/domain/attention';
import { isPrivate, numberOf } from '../../../functions/domain/entry';
import { formatMoney, pesewasInWords } from '../../../functions/domain/money';
import { allOf } from '../../../functions/domain/occasions';
import { sameNameAs } from '../../../functions/domain/recipients';
import { formatDateTime } from '../../../functions/domain/time';
import { sumPesewas } from '../../../functions/domain/totals';
import { countOf } from './wording';

/**
 * The total in figures and words, and what lies outside it.
 * @param {Totals & { contributorCount: number }} summary @returns {string[]}
 */
export function remarksOn(summary) {
  const { totalPesewas, contributionCount, contributorCount, inKindCount, voidCount } = summary;
  const outside = [
    inKindCount && countOf(inKindCount, 'gift in kind', 'gifts in kind'),
    ...summary.foreign.map(({ key, amount }) => formatMoney(amount, key)),
    voidCount && countOf(voidCount, 'void contribution'),
  ].filter(Boolean);
  const givers = `${countOf(contributionCount, 'contribution')} from ${countOf(contributorCount, 'contributor')}`;
  return [
    `Total raised: ${formatMoney(totalPesewas)} (${pesewasInWords(totalPesewas)}).`,
    outside.length ? `${givers}. Not in the total: ${outside.join('; ')}.` : `${givers}.`,
  ];
}

// The first page has room for only so many names and numbers.
const NAMED_AT_MOST = 12;

function someOf(parts) {
  const more = parts.length - NAMED_AT_MOST;
  return parts.slice(0, NAMED_AT_MOST).join('; ') + (more > 0 ? `; and ${more} more` : '');
}

/**
 * `Akua Frimpong (7 Jan 2027, 10:15)`, for a member that `notHeardFrom` gives.
 * @param {{ name: string, syncedAt: ?number }} member @returns {string}
 */
export const lastHeard = ({ name, syncedAt }) =>
  `${name} (${syncedAt ? formatDateTime(syncedAt) : 'never'})`;

/**
 * The members of any of the books' teams whose phones may hold more.
 * @param {AccountsSource} source @returns {{ id: string, name: string, syncedAt: ?number }[]}
 */
export function unheardIn({ books, madeAt }) {
  const members = books.flatMap(({ event, syncedAt }) => notHeardFrom(event, syncedAt, madeAt));
  return [...new Map(members.map((member) => [member.id, member])).values()];
}

/**
 * What needs an organiser in the books, as `attentionOf` gives it, or in one recipient's part.
 * @param {{ books: Book[], recipient?: ?string }} source
 * @returns {{ requests: object[], doubles: object[], conflicts: Entry[], moves: Move[] }} `moves`
 *   are all of the books', or none for a recipient
 */
export function doubtsIn({ books, recipient }) {
  const [entries, moves] = [allOf(books, 'entries'), allOf(books, 'moves')];
  const all = attentionOf({ entries, moves, messages: [] });
  if (recipient == null) return { ...all, moves };
  const isTheirs = (...some) => some.some((entry) => sameNameAs(recipient)(entry?.givenTo));
  return {
    requests: all.requests.filter(({ entry, proposal }) => isTheirs(entry, proposal)),
    doubles: all.doubles.filter(({ first, second }) => isTheirs(first, second)),
    conflicts: all.conflicts.filter((entry) => isTheirs(entry)),
    moves: [],
  };
}

const isUnstated = ({ from, to, status }) =>
  status !== 'void' && [from.kind, to.kind].includes('unstated');

/**
 * Why the figures may yet change, a sentence for each cause.
 * @param {AccountsSource & { recipient?: ?string }} source @returns {string[]}
 */
export function unsettledIn(source) {
  const { requests, doubles, conflicts, moves } = doubtsIn(source);
  const unheard = unheardIn(source);
  const queried = requests.map(({ entry }) => entry);
  // The team can match a receipt number to a name, and these sentences go to the family's group.
  const sum = queried.some(isPrivate) ? '' : ` ${formatMoney(sumPesewas(queried))}`;
  const pairs = doubles.map(({ first, second }) => `${numberOf(first)} and ${numberOf(second)}`);
  const unagreed = [
    [({ status }) => status === 'disputed', 'of handovers disputed'],
    [({ status }) => status === 'waiting', 'of handovers not yet confirmed'],
    [isUnstated, 'paid or handed over from or to someone not stated'],
  ]
    .map(([test, state]) => [moves.filter(test), state])
    .filter(([some]) => some.length)
    .map(([some, state]) => `${describeSum(totalOf(some.map(sentOf)))} ${state}`);
  return [
    requests.length &&
      `Not yet answered: ${countOf(requests.length, 'request')} to void or correct${sum}: ${someOf(queried.map(numberOf))}.`,
    doubles.length && `One contribution may be counted twice: ${someOf(pairs)}.`,
    unheard.length &&
      `Not heard from, so their phones may hold more. Last synced: ${someOf(unheard.map(lastHeard))}.`,
    unagreed.length && `To settle: ${unagreed.join('; ')}.`,
    conflicts.length &&
      `Waiting for the organiser: ${countOf(conflicts.length, 'open conflict')}, with ${formatMoney(sumPesewas(conflicts))} not in the total.`,
  ].filter(Boolean);
}

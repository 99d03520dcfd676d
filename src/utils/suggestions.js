// What the Record form offers from earlier gifts. Each takes those gifts, oldest first.

import { wordsOf } from '../../functions/domain/search';

const MOST = 6;
const SHORTEST = 3;
// Towns come in waves, as each bus arrives.
const LATELY = 100;

/** The latest gifts that pass a test, one for each value of `nameOf`. */
function latest(gifts, test, nameOf) {
  const found = new Map();
  for (let at = gifts.length - 1; at >= 0 && found.size < MOST; at -= 1) {
    const gift = gifts[at];
    if (gift.status !== 'void' && test(gift) && !found.has(nameOf(gift))) {
      found.set(nameOf(gift), gift);
    }
  }
  return [...found.values()];
}

/** A test of whether each typed word starts a word in one of a gift's fields. */
function startsWords(typed, field) {
  const starts = wordsOf(typed);
  const hasAll = (words) => starts.every((start) => words.some((word) => word.startsWith(start)));
  return (gift) => gift[field] && hasAll(wordsOf(gift[field]));
}

const keyOf = (text) => wordsOf(text ?? '').join(' ');

/**
 * One earlier gift of each contributor whose name is being typed.
 * @param {(Entry | Announcement)[]} gifts @param {string} typed @returns {(Entry | Announcement)[]}
 */
export function suggestContributors(gifts, typed) {
  if (keyOf(typed).length < SHORTEST) return [];
  const personOf = ({ contributorName, from, contributorPhone }) =>
    [keyOf(contributorName), keyOf(from), contributorPhone].join();
  return latest(gifts, startsWords(typed, 'contributorName'), personOf);
}

/**
 * The towns that start as typed or, before anything is typed, those that are commonest of late.
 * @param {(Entry | Announcement)[]} gifts @param {string} typed @returns {string[]}
 */
export function suggestTowns(gifts, typed) {
  if (keyOf(typed)) {
    const matches = latest(gifts, startsWords(typed, 'from'), ({ from }) => keyOf(from));
    return matches.map(({ from }) => from);
  }
  const towns = new Map();
  for (const { from, status } of gifts.slice(-LATELY).reverse()) {
    if (!from || status === 'void') continue;
    if (!towns.has(keyOf(from))) towns.set(keyOf(from), { from, count: 0 });
    towns.get(keyOf(from)).count += 1;
  }
  const commonest = [...towns.values()].sort((a, b) => b.count - a.count);
  return commonest.slice(0, MOST).map(({ from }) => from);
}

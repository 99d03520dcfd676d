// The lines to list for some accounts. A move with both ends among them shows once, as what it
// changed.

import { isNothing, totalOf } from '../../../functions/domain/accounts/sums';

/**
 * A move that only passed money between two of the accounts is left out.
 * @param {Account[]} accounts
 * @returns {Line[]}
 */
export function netLines(accounts) {
  const byRecord = new Map();
  for (const line of accounts.flatMap(({ lines }) => lines)) {
    const first = byRecord.get(line.move);
    byRecord.set(line.move ?? line, first ? { ...first, ...totalOf([first, line]) } : line);
  }
  return [...byRecord.values()].filter((line) => accounts.length === 1 || !isNothing(line));
}

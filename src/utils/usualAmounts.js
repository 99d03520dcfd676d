// The amounts to offer as one-tap choices.

// What is offered until an event has amounts of its own.
const COMMON = [5000, 10000, 2000, 20000];

/**
 * The four commonest cedi amounts among these gifts, smallest first.
 * @param {{ amountPesewas: ?number }[]} gifts @returns {number[]} pesewas
 */
export function usualAmounts(gifts) {
  // An amount needs two gifts to displace one of the common ones.
  const counts = new Map(COMMON.map((pesewas) => [pesewas, 1.5]));
  for (const { amountPesewas } of gifts) {
    if (amountPesewas) counts.set(amountPesewas, (counts.get(amountPesewas) ?? 0) + 1);
  }
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, COMMON.length)
    .map(([pesewas]) => pesewas)
    .sort((a, b) => a - b);
}

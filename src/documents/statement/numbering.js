// The check that every receipt number the event has issued is in the books exactly once.

import { formatCount } from './wording';

/** `3, 7 to 9` for 3, 7, 8 and 9. */
function inRuns(numbers) {
  const runs = [];
  for (const number of [...numbers].sort((a, b) => a - b)) {
    const run = runs[runs.length - 1];
    if (run?.last === number - 1) run.last = number;
    else runs.push({ first: number, last: number });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first} to ${last}`)).join(', ');
}

function allWell(last) {
  if (!last) return 'No receipt numbers have been issued.';
  if (last === 1) return 'One receipt number has been issued, and it is in the books.';
  return `Receipt numbers run unbroken from 1 to ${formatCount(last)}, voids included.`;
}

/**
 * @param {{ nextSeq?: number }} event
 * @param {Entry[]} entries
 * @returns {{ verdict: string, faults: string[] }} one sentence, and a line for each kind of fault
 */
export function checkNumbering(event, entries) {
  // A phone that has had no signal since the event was made, or since format 1, has no `nextSeq`.
  const highest = entries.reduce((most, { receiptSeq }) => Math.max(most, receiptSeq ?? 0), 0);
  const last = event.nextSeq ? event.nextSeq - 1 : highest;
  const uses = new Map();
  for (const { receiptSeq } of entries) {
    if (receiptSeq != null) uses.set(receiptSeq, (uses.get(receiptSeq) ?? 0) + 1);
  }
  const issued = Array.from({ length: last }, (_, at) => at + 1);
  const used = [...uses.keys()];
  const faults = [
    ['Missing', issued.filter((number) => !uses.has(number))],
    ['Used more than once', used.filter((number) => uses.get(number) > 1)],
    ['Beyond the last number issued', used.filter((number) => number > last)],
  ]
    .filter(([, numbers]) => numbers.length)
    .map(([fault, numbers]) => `${fault}: ${inRuns(numbers)}.`);
  const broken = 'The run of receipt numbers is broken, so these figures may be wrong.';
  return { verdict: faults.length ? broken : allWell(last), faults };
}

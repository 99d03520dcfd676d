// Whose the foreign notes are.

const { oneSpelling } = require('../recipients');
const { isChange } = require('./moves');
const { divide } = require('./shares');

/**
 * Hundredths of one currency. `name` is null for notes that were given to no named recipient.
 * @typedef {{ name: ?string, amount: number }} NotesOwner
 */

/**
 * The notes of one currency that have been neither changed nor passed on, by whom they were given
 * to.
 * @param {Accounts} accounts
 * @param {string} currency
 * @returns {NotesOwner[]}
 */
function notesByOwner({ gifts, pockets }, currency) {
  const owners = new Map();
  const spelt = oneSpelling();
  const add = (name, amount = 0) =>
    owners.set(spelt(name), (owners.get(spelt(name)) ?? 0) + amount);
  for (const { givenTo, foreign } of gifts) add(givenTo ?? null, foreign[currency]);
  for (const { move, side, isVoid, foreign } of pockets.flatMap(({ lines }) => lines)) {
    if (side !== 'from' || isVoid || !foreign[currency]) continue;
    if (isChange(move)) move.owners?.forEach(({ name, amount }) => add(name, -amount));
    else if (move.to.kind === 'recipient') add(move.to.name, foreign[currency]);
  }
  return [...owners].map(([name, amount]) => ({ name, amount })).filter(({ amount }) => amount > 0);
}

const sumOf = (owners) => owners.reduce((sum, { amount }) => sum + amount, 0);

function inProportion(owners, amount) {
  const weights = owners.map((owner) => owner.amount);
  return divide(Math.min(amount, sumOf(owners)), weights)
    .map((part, at) => ({ name: owners[at].name, amount: part }))
    .filter((owner) => owner.amount);
}

/**
 * A move's `owners`: an amount of notes, taken in proportion from those who are `chosen` and then
 * from the other owners. Nobody gives more than they have.
 * @param {NotesOwner[]} owners
 * @param {number} amount hundredths
 * @param {NotesOwner[]} [chosen] the same objects as in `owners`, not copies
 * @returns {NotesOwner[]}
 */
function takenFrom(owners, amount, chosen = []) {
  const first = inProportion(chosen, amount);
  const others = owners.filter((owner) => !chosen.includes(owner));
  return [...first, ...inProportion(others, amount - sumOf(first))];
}

module.exports = { notesByOwner, takenFrom };

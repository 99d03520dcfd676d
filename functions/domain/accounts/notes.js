// Whose the foreign notes are.

const { isChange } = require('./moves');
const { divide } = require('./shares');

/**
 * The notes of one currency that have been neither changed nor passed on, by whom they were given to.
 * @returns {{ name: ?string, amount: number }[]}
 */
function notesByOwner({ gifts, pockets }, currency) {
  const owners = new Map();
  const add = (name, amount = 0) => owners.set(name, (owners.get(name) ?? 0) + amount);
  for (const { givenTo, foreign } of gifts) add(givenTo ?? null, foreign[currency]);
  for (const { move, side, isVoid, foreign } of pockets.flatMap(({ lines }) => lines)) {
    if (side !== 'from' || isVoid || !foreign[currency]) continue;
    if (isChange(move)) move.owners?.forEach(({ name, amount }) => add(name, -amount));
    else if (move.to.kind === 'recipient') add(move.to.name, foreign[currency]);
  }
  return [...owners].map(([name, amount]) => ({ name, amount })).filter(({ amount }) => amount > 0);
}

/** A move's `owners`: an amount of notes, taken from each of these owners in proportion. */
function takenFrom(owners, amount) {
  const weights = owners.map((owner) => owner.amount);
  return divide(amount, weights)
    .map((part, at) => ({ name: owners[at].name, amount: part }))
    .filter((owner) => owner.amount);
}

module.exports = { notesByOwner, takenFrom };

// A server-only counter per name and per phone keeps the contributor count right through voids.

const { giverTallies, isContributor } = require('../../domain/totals');
const { shortDigest } = require('../common/secrets');
const { readEach, ref } = require('../common/store');

function movesOf(changes) {
  const moves = new Map();
  for (const { before, after } of changes) {
    const sign = (after.status === 'recorded') - (before.status === 'recorded');
    if (!sign) continue;
    for (const [key, side] of giverTallies(after)) {
      const move = moves.get(key) ?? { key, own: 0, withPhone: 0 };
      move[side] += sign;
      moves.set(key, move);
    }
  }
  return [...moves.values()];
}

/**
 * Moves the counters for these changes, and returns how far the contributor count moves.
 * @param {Context} ctx
 * @param {OpenBook} book
 * @param {{ before: Entry, after: Entry }[]} changes
 * @returns {Promise<number>}
 */
async function moveGivers(ctx, book, changes) {
  const moves = movesOf(changes);
  const refs = moves.map(({ key }) =>
    ref(ctx, 'events', book.event.id, 'givers', shortDigest(key)),
  );
  const stored = await readEach(refs, book.tx);
  let moved = 0;
  moves.forEach(({ own, withPhone }, at) => {
    const before = stored[at] ?? { own: 0, withPhone: 0 };
    const after = { own: before.own + own, withPhone: before.withPhone + withPhone };
    moved += isContributor(after) - isContributor(before);
    book.set(refs[at], after);
  });
  return moved;
}

module.exports = { moveGivers };

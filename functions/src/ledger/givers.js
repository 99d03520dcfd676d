// One server-only counter per name and per phone. They keep the contributor count right through
// voids, and are the list of whom to thank.

const { isGhanaMobile } = require('../../domain/phone');
const { giverTallies, isContributor } = require('../../domain/totals');
const { digest } = require('../common/secrets');
const { readEach, ref } = require('../common/store');

const giverRef = (ctx, eventId, giverId) => ref(ctx, 'events', eventId, 'givers', giverId);

function movesOf(changes) {
  const moves = new Map();
  for (const { before, after } of changes) {
    const sign = (after.status === 'recorded') - (before.status === 'recorded');
    if (!sign) continue;
    for (const [key, side] of giverTallies(after)) {
      const move = moves.get(key) ?? { key, entry: after, own: 0, withPhone: 0 };
      move[side] += sign;
      moves.set(key, move);
    }
  }
  return [...moves.values()];
}

/** Moves the counters for these changes, and returns how far the contributor count moves. */
async function moveGivers(ctx, ledger, changes) {
  const moves = movesOf(changes);
  const refs = moves.map(({ key }) =>
    giverRef(ctx, ledger.event.id, digest(key).toString('hex').slice(0, 32)),
  );
  const stored = await readEach(refs, ledger.tx);
  let moved = 0;
  moves.forEach(({ key, entry, own, withPhone }, at) => {
    const before = stored[at] ?? { own: 0, withPhone: 0 };
    const after = { own: before.own + own, withPhone: before.withPhone + withPhone };
    moved += isContributor(after) - isContributor(before);
    const { contributorPhone: phone, contributorName } = entry;
    if (key === `phone:${phone}` && isGhanaMobile(phone)) {
      after.textable = after.own > 0;
      if (own > 0) Object.assign(after, { phone, contributorName });
      if (!stored[at]) Object.assign(after, { thanks: 'unsent', thanksTries: 0 });
    }
    ledger.set(refs[at], after, { merge: true });
  });
  return moved;
}

module.exports = { giverRef, moveGivers };

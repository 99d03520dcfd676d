// Orders work on this instance. Many transactions at once on one document would stall.

const pLimit = require('p-limit');

/**
 * Runs `work` once all earlier work in the same line has ended.
 * @template T
 * @param {Context} ctx
 * @param {string} line such as `book <eventId>`
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
async function inTurn(ctx, line, work) {
  const turns = ctx.turns.get(line) ?? { run: pLimit(1), waiting: 0 };
  ctx.turns.set(line, turns);
  turns.waiting += 1;
  try {
    return await turns.run(work);
  } finally {
    turns.waiting -= 1;
    if (!turns.waiting) ctx.turns.delete(line);
  }
}

module.exports = { inTurn };

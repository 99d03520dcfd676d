// Caps on how often something may happen. Firestore's TTL clears a counter when its period is over.

const { Refusal } = require('../../domain/refusal');
const { DAY_MS } = require('../../domain/time');
const { sign } = require('./secrets');
const { readEach, ref, transact } = require('./store');
const { inTurn } = require('./turns');

/** The name is hashed, so that a counter gives away no address or user. */
const counterRef = (ctx, name) => ref(ctx, 'counters', sign(ctx, 'counter', name).toString('hex'));

/** The counter for the period that is running now. */
function currentCounter(ctx, name, periodMs) {
  const period = Math.floor(ctx.now() / periodMs);
  return {
    target: counterRef(ctx, `${name}:${period}`),
    expiresAt: new Date((period + 1) * periodMs),
  };
}

/** Adds one to each daily counter, `{ name, most, code }`, or throws the code of one that is full. */
async function spendDaily(ctx, tx, caps) {
  const counters = caps.map(({ name }) => currentCounter(ctx, name, DAY_MS));
  const targets = counters.map(({ target }) => target);
  const used = (await readEach(targets, tx)).map((counter) => counter?.count ?? 0);
  const full = caps.find(({ most }, at) => used[at] >= most);
  if (full) throw new Refusal(full.code);
  counters.forEach(({ target, expiresAt }, at) =>
    tx.set(target, { count: used[at] + 1, expiresAt }),
  );
}

const transactInTurn = (ctx, line, work) => inTurn(ctx, line, () => transact(ctx, work));

module.exports = { counterRef, currentCounter, spendDaily, transactInTurn };

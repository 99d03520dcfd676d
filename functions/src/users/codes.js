// Sign-in codes: random, single-use, stored only as a keyed hash.

const { randomInt } = require('node:crypto');
const { withTimestamps } = require('../../domain/documents');
const { LIMITS } = require('../../domain/limits');
const { Refusal, ensure } = require('../../domain/refusal');
const { MINUTE_MS, addTo } = require('../common/counters');
const { smsFailed } = require('../common/logs');
const { sameSecret, sign, uidOf } = require('../common/secrets');
const { countOf, matching, read, ref, transact } = require('../common/store');
const { inTurn } = require('../common/turns');
const { countersForCode } = require('../sms/codeBudget');
const { holderOf } = require('./numbers');

const LIFE_MINUTES = 5;
const ATTEMPTS = 3;

// A code serves only the purpose that its message names, and a number can hold one of each.
const PURPOSES = {
  signIn: { name: 'Nkae code', idEnding: '' },
  deletion: { name: 'code to DELETE your Nkae account', idEnding: '_deletion' },
};

// The refusal for each of the gateway's errors after which the code surely did not go.
const NOT_SENT = {
  'gateway-error': { code: 'code-gateway-down' },
  'no-funds': { code: 'code-no-credit' },
  'bad-key': { code: 'code-not-set-up' },
  'sender-refused': { code: 'code-not-set-up' },
  'bad-number': { code: 'code-bad-number' },
  rejected: { code: 'code-rejected' },
};

const codeRef = (ctx, purpose, phone) =>
  ref(ctx, 'signInCodes', uidOf(ctx, phone) + PURPOSES[purpose].idEnding);

const hashOf = (ctx, purpose, phone, code) =>
  sign(ctx, purpose, `${phone}:${code}`).toString('hex');

/** Whether a number has an account or an invitation. */
async function isKnownNumber(ctx, phone) {
  const userId = await holderOf(ctx, phone);
  if (await read(ref(ctx, 'accounts', userId))) return true;
  return (await countOf(matching(ctx, 'memberships', { userId, status: 'invited' }))) > 0;
}

/** Counts a new code, and stores it in place of the last. It gives a function that undoes both. */
async function storeCode(ctx, target, hash, { phone, address }) {
  const isKnown = await isKnownNumber(ctx, phone);
  const line = isKnown ? 'codes to members' : 'codes to new numbers';
  const change = (work) => inTurn(ctx, line, () => transact(ctx, work));

  const { last, counters } = await change(async (tx) => {
    const last = await read(target, tx);
    const seconds = last ? Math.ceil((last.sentAt - ctx.now()) / 1000) + LIMITS.resendSeconds : 0;
    ensure(seconds <= 0, 'code-resend-wait', { seconds });
    const counters = await countersForCode(ctx, tx, { phone, address, isKnown });
    counters.forEach((counter) => addTo(tx, counter, 1));
    tx.set(target, {
      hash,
      attemptsLeft: ATTEMPTS,
      sentAt: new Date(ctx.now()),
      expiresAt: new Date(ctx.now() + LIFE_MINUTES * MINUTE_MS),
    });
    return { last, counters };
  });

  return () =>
    change(async (tx) => {
      const stored = await read(target, tx);
      // A code that has been guessed at stays counted, or an outage would give guesses without end.
      if (stored?.hash !== hash || stored.attemptsLeft < ATTEMPTS) return;
      counters.forEach((counter) => addTo(tx, counter, -1));
      const { id, ...earlier } = last ?? {};
      if (last) tx.set(target, withTimestamps(earlier));
      else tx.delete(target);
    });
}

/**
 * Texts a new code. One that surely did not go costs nothing, and is refused with the cause.
 * @param {Context} ctx
 * @param {'signIn' | 'deletion'} purpose
 * @param {string} phone in E.164
 * @param {string} address the caller's, as `addressOf` gives it
 */
async function sendCode(ctx, purpose, phone, address) {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const hash = hashOf(ctx, purpose, phone, code);
  const undo = await storeCode(ctx, codeRef(ctx, purpose, phone), hash, { phone, address });
  const text = `${code} is your ${PURPOSES[purpose].name}. It lasts ${LIFE_MINUTES} minutes. Do not share it with anyone.`;
  const { error } = await ctx.gateway.send({ to: phone, sender: ctx.settings.defaultSender, text });
  if (error) ctx.log(smsFailed(error, purpose));
  if (error in NOT_SENT) {
    await undo();
    throw new Refusal(NOT_SENT[error].code);
  }
}

/**
 * Uses up the code, or refuses. A wrong one costs an attempt, and the transaction keeps parallel
 * guesses to three.
 * @param {Context} ctx
 * @param {'signIn' | 'deletion'} purpose
 * @param {string} phone in E.164
 * @param {string} code
 */
async function spendCode(ctx, purpose, phone, code) {
  const target = codeRef(ctx, purpose, phone);
  const refusal = await transact(ctx, async (tx) => {
    const stored = await read(target, tx);
    if (!stored || stored.expiresAt <= ctx.now()) return new Refusal('code-expired');
    if (!stored.attemptsLeft) return new Refusal('code-attempts-used');
    if (sameSecret(stored.hash, hashOf(ctx, purpose, phone, code))) {
      tx.delete(target);
      return null;
    }
    const count = stored.attemptsLeft - 1;
    tx.update(target, { attemptsLeft: count });
    return count ? new Refusal('code-wrong', { count }) : new Refusal('code-attempts-used');
  });
  if (refusal) throw refusal;
}

/** @type {Handler} */
const requestCode = (ctx, { data, address }) => sendCode(ctx, 'signIn', data.phone, address);

module.exports = { requestCode, sendCode, spendCode };

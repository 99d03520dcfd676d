// Sign-in codes: random, single-use, stored only as a keyed hash.

const { randomInt } = require('node:crypto');
const { LIMITS } = require('../../domain/limits');
const { Refusal, ensure } = require('../../domain/refusal');
const { spendDaily, transactInTurn } = require('../common/counters');
const { sameSecret, sign, uidOf } = require('../common/secrets');
const { read, ref, transact } = require('../common/store');

const LIFE_MINUTES = 5;
const ATTEMPTS = 3;

// A code serves only the purpose that its message names.
const PURPOSES = { signIn: 'Nkae code', deletion: 'code to DELETE your Nkae account' };

const codeRef = (ctx, phone) => ref(ctx, 'signInCodes', uidOf(ctx, phone));

const hashOf = (ctx, purpose, phone, code) =>
  sign(ctx, purpose, `${phone}:${code}`).toString('hex');

async function sendCode(ctx, purpose, phone, address) {
  const { caps, defaultSender } = ctx.settings;
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  await transactInTurn(ctx, 'codes', async (tx) => {
    const last = await read(codeRef(ctx, phone), tx);
    const seconds = last ? Math.ceil((last.sentAt - ctx.now()) / 1000) + LIMITS.resendSeconds : 0;
    ensure(seconds <= 0, 'code-resend-wait', { seconds });
    await spendDaily(ctx, tx, [
      { name: `codes to ${phone}`, most: caps.codesPerPhone, code: 'code-daily-cap' },
      { name: `codes from ${address}`, most: caps.codesPerAddress, code: 'codes-paused' },
      { name: 'codes', most: caps.codesOverall, code: 'codes-paused' },
    ]);
    tx.set(codeRef(ctx, phone), {
      hash: hashOf(ctx, purpose, phone, code),
      attemptsLeft: ATTEMPTS,
      sentAt: new Date(ctx.now()),
      expiresAt: new Date(ctx.now() + LIFE_MINUTES * 60_000),
    });
  });
  const text = `${code} is your ${PURPOSES[purpose]}. It lasts ${LIFE_MINUTES} minutes. Do not share it with anyone.`;
  const { error } = await ctx.gateway.send({ to: phone, sender: defaultSender, text });
  if (error && error !== 'unknown') {
    await codeRef(ctx, phone).delete();
    throw new Refusal('code-not-sent');
  }
}

/** Uses up the code, or one attempt. The transaction keeps parallel guesses to three. */
async function spendCode(ctx, purpose, phone, code) {
  const target = codeRef(ctx, phone);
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

const requestCode = (ctx, { data, address }) => sendCode(ctx, 'signIn', data.phone, address);

module.exports = { requestCode, sendCode, spendCode };

// Passwords: which are allowed, how they are stored, and checking one with a limit on guesses.

const { randomBytes, scrypt } = require('node:crypto');
const { promisify } = require('node:util');
const { ensure } = require('../../domain/refusal');
const { DAY_MS } = require('../../domain/time');
const { counterRef } = require('../common/counters');
const { sameSecret } = require('../common/secrets');
const { read, transact } = require('../common/store');
const { holdersOf } = require('./numbers');

/** @typedef {{ salt: string, cost: typeof COST, key: string }} PasswordHash */

// Stored with each hash, so that it can be raised without locking anyone out.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const FREE_FAILURES = 5;
const LONGEST_WAIT_MINUTES = 60;

async function hash(password, { salt = randomBytes(16).toString('hex'), cost = COST } = {}) {
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  const key = await promisify(scrypt)(password.normalize('NFKC'), salt, 32, options);
  return { salt, cost, key: key.toString('hex') };
}

/** @param {string} password @param {string} phone the user's own, in E.164 */
function refuseCommon(password, phone) {
  // Loaded here: only a new password needs the list.
  const { dictionary } = require('@zxcvbn-ts/language-common');
  const plain = password.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const guessable =
    dictionary['passwords-common'].includes(plain) ||
    /^(.{0,2})\1*$/.test(plain) ||
    /^(nkae|ghana|funeral|password)[\d\W]*$/.test(plain) ||
    plain.replace(/^(\+?233|0)/, '+233') === phone;
  ensure(!guessable, 'password-common');
}

/**
 * Refuses with `password-common` if it is easy to guess.
 * @param {string} password
 * @param {string} phone
 * @returns {Promise<PasswordHash>}
 */
async function hashNew(password, phone) {
  refuseCommon(password, phone);
  return hash(password);
}

const failuresRef = (ctx, phone) => counterRef(ctx, `password failures of ${phone}`);

/**
 * Clears the count of wrong passwords, unless the number has had several holders: the new one could
 * then guess the earlier one's password without limit. True if it was cleared.
 * @param {Context} ctx
 * @param {string} phone
 * @returns {Promise<boolean>}
 */
async function forgiveFailures(ctx, phone) {
  if ((await holdersOf(ctx, phone)).length > 1) return false;
  await failuresRef(ctx, phone).delete();
  return true;
}

/** Counts a failure before the check, so that parallel guesses meet the back-off too. */
function takeAttempt(ctx, phone) {
  return transact(ctx, async (tx) => {
    const { count = 0, waitUntil = 0 } = (await read(failuresRef(ctx, phone), tx)) ?? {};
    const minutesLeft = Math.ceil((waitUntil - ctx.now()) / 60_000);
    ensure(minutesLeft <= 0, 'password-wait', { count: minutesLeft });
    const over = count + 1 - FREE_FAILURES;
    const minutes = over < 0 ? 0 : Math.min(2 ** over, LONGEST_WAIT_MINUTES);
    tx.set(failuresRef(ctx, phone), {
      count: count + 1,
      waitUntil: new Date(minutes && ctx.now() + minutes * 60_000),
      expiresAt: new Date(ctx.now() + DAY_MS),
    });
  });
}

/** Undoes `takeAttempt`, for a password that was right. */
const returnAttempt = (ctx, phone) =>
  transact(ctx, async (tx) => {
    const { count } = (await read(failuresRef(ctx, phone), tx)) ?? {};
    if (count) tx.update(failuresRef(ctx, phone), { count: count - 1, waitUntil: new Date(0) });
  });

/**
 * The account with this password, or null. An unknown phone costs the same work as a known one.
 * @param {Context} ctx
 * @param {string} phone
 * @param {(?UserAccount)[]} accounts those of the number, with null for one that does not exist
 * @param {string} password
 * @returns {Promise<?UserAccount>}
 */
async function findByPassword(ctx, phone, accounts, password) {
  await takeAttempt(ctx, phone);
  for (const account of accounts) {
    const stored = account?.passwordHash ?? { key: '' };
    if (!sameSecret((await hash(password, stored)).key, stored.key)) continue;
    if (!(await forgiveFailures(ctx, phone))) await returnAttempt(ctx, phone);
    return account;
  }
  return null;
}

module.exports = { findByPassword, forgiveFailures, hashNew, refuseCommon };

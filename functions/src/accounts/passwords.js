// Passwords: signing in with one, setting or changing it, and resetting it by code.

const { randomBytes, scrypt } = require('node:crypto');
const { promisify } = require('node:util');
const { ensure } = require('../../domain/refusal');
const { DAY_MS } = require('../../domain/time');
const { counterRef } = require('../common/counters');
const { sameSecret, uidOf } = require('../common/secrets');
const { read, ref, transact } = require('../common/store');
const { spendCode } = require('./codes');
const { openSession } = require('./sessions');

// Stored with each hash, so that it can be raised without locking anyone out.
const COST = { N: 2 ** 15, r: 8, p: 3 };
const FREE_FAILURES = 5;
const LONGEST_WAIT_MINUTES = 60;

async function hash(password, { salt = randomBytes(16).toString('hex'), cost = COST } = {}) {
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  const key = await promisify(scrypt)(password.normalize('NFKC'), salt, 32, options);
  return { salt, cost, key: key.toString('hex') };
}

function refuseCommon(password, phone) {
  // Loaded here: only a new password needs the list.
  const { dictionary } = require('@zxcvbn-ts/language-common');
  const plain = password.toLowerCase().replace(/\s/g, '');
  const guessable =
    dictionary['passwords-common'].includes(plain) ||
    /^(.{0,2})\1*$/.test(plain) ||
    /^(nkae|ghana|funeral|password)[\d\W]*$/.test(plain) ||
    plain.replace(/^(\+?233|0)/, '+233') === phone;
  ensure(!guessable, 'password-common');
}

const failuresRef = (ctx, uid) => counterRef(ctx, `password failures of ${uid}`);

/** Counts a failure before the check, so that parallel guesses meet the back-off too. */
function takeAttempt(ctx, uid) {
  return transact(ctx, async (tx) => {
    const { count = 0, waitUntil = 0 } = (await read(failuresRef(ctx, uid), tx)) ?? {};
    const minutesLeft = Math.ceil((waitUntil - ctx.now()) / 60_000);
    ensure(minutesLeft <= 0, 'password-wait', { count: minutesLeft });
    const over = count + 1 - FREE_FAILURES;
    const minutes = over < 0 ? 0 : Math.min(2 ** over, LONGEST_WAIT_MINUTES);
    tx.set(failuresRef(ctx, uid), {
      count: count + 1,
      waitUntil: new Date(minutes && ctx.now() + minutes * 60_000),
      expiresAt: new Date(ctx.now() + DAY_MS),
    });
  });
}

/** An unknown phone costs the same work and gets the same answer as a wrong password. */
async function checkPassword(ctx, uid, password, code) {
  await takeAttempt(ctx, uid);
  const stored = (await read(ref(ctx, 'accounts', uid)))?.passwordHash ?? { key: '' };
  ensure(sameSecret((await hash(password, stored)).key, stored.key), code);
  await failuresRef(ctx, uid).delete();
}

async function signInWithPassword(ctx, { data: { phone, password } }) {
  await checkPassword(ctx, uidOf(ctx, phone), password, 'password-wrong');
  return openSession(ctx, phone);
}

async function resetPassword(ctx, { data: { phone, code, password } }) {
  refuseCommon(password, phone);
  await spendCode(ctx, 'signIn', phone, code);
  await failuresRef(ctx, uidOf(ctx, phone)).delete();
  return openSession(ctx, phone, await hash(password));
}

async function setPassword(ctx, { uid, data: { password, currentPassword } }) {
  const { phone, hasPassword } = await read(ref(ctx, 'users', uid));
  refuseCommon(password, phone);
  if (hasPassword) await checkPassword(ctx, uid, currentPassword ?? '', 'current-password-wrong');
  return openSession(ctx, phone, await hash(password));
}

module.exports = { resetPassword, setPassword, signInWithPassword };

// The ways to sign in. A code shows only who has the number now, so a dormant account asks for
// more.

const { Refusal, ensure } = require('../../domain/refusal');
const { sameSecret, sign } = require('../common/secrets');
const { read, ref, transact } = require('../common/store');
const { passOnInvitations } = require('../team/invitations');
const { isDormant, readAccount } = require('./account');
const { spendCode } = require('./codes');
const { guessHonoree } = require('./honorees');
const { holderOf, holdersOf, passOn } = require('./numbers');
const passwords = require('./passwords');
const { knowsPhone, openSession } = require('./sessions');

const TICKET_MS = 15 * 60 * 1000;

/** Stands for a code that was right. It lapses when it expires, or the account is used. */
const ticketFor = (ctx, { id, usedAt }, expiresAt) =>
  `${expiresAt}-${sign(ctx, 'dormant', `${id}:${usedAt}:${expiresAt}`).toString('hex')}`;

async function accountOfTicket(ctx, { phone, ticket, password }) {
  if (password) passwords.refuseCommon(password, phone);
  const account = await readAccount(ctx, await holderOf(ctx, phone));
  const expiresAt = parseInt(ticket, 10);
  ensure(
    account && expiresAt > ctx.now() && sameSecret(ticket, ticketFor(ctx, account, expiresAt)),
    'code-expired',
  );
  return account;
}

const stillUnused = (checked) => (account) =>
  ensure(account?.usedAt === checked.usedAt, 'code-expired');

/** `data` may have a `password` to set. */
async function open(ctx, { phone, password, phoneId, phoneName }, proof) {
  const passwordHash = password ? await passwords.hashNew(password, phone) : undefined;
  const session = await openSession(ctx, phone, { ...proof, phoneId, phoneName, passwordHash });
  if (password) await passwords.forgiveFailures(ctx, phone);
  return session;
}

/**
 * Serves `resetPassword` too.
 * @type {Handler} resolves to an OpenedSession
 */
async function verifyCode(ctx, { data }) {
  if (data.password) passwords.refuseCommon(data.password, data.phone);
  await spendCode(ctx, 'signIn', data.phone, data.code);
  const ensureStill = (account) => {
    if (!isDormant(ctx, account) || knowsPhone(account, data.phoneId)) return;
    const ticket = ticketFor(ctx, account, ctx.now() + TICKET_MS);
    throw new Refusal('account-dormant', { ticket });
  };
  return open(ctx, data, { ensureStill });
}

/** A reset that lands while a password is being checked must end that sign-in too. */
const stillHasPassword = (checked, code) => (account) =>
  ensure(account?.passwordHash?.key === checked.passwordHash.key, code);

/** @type {Handler} resolves to an OpenedSession */
async function signInWithPassword(ctx, { data: { password, ...data } }) {
  // Someone whose number has gone to another can still reach their books this way.
  const uids = await holdersOf(ctx, data.phone);
  const accounts = await Promise.all(uids.map((uid) => readAccount(ctx, uid)));
  const account = await passwords.findByPassword(ctx, data.phone, accounts, password);
  ensure(account, 'password-wrong');
  return open(ctx, data, {
    uid: account.id,
    ensureStill: stillHasPassword(account, 'password-wrong'),
  });
}

/**
 * Opens a dormant account with its password, or the name of someone honoured in its events.
 * @type {Handler} resolves to an OpenedSession
 */
async function proveAccount(ctx, { data }) {
  const account = await accountOfTicket(ctx, data);
  if (!(await passwords.findByPassword(ctx, data.phone, [account], data.answer))) {
    ensure(!data.isPassword, 'password-wrong');
    await guessHonoree(ctx, account.id, data.answer);
    await passwords.forgiveFailures(ctx, data.phone);
  }
  return open(ctx, data, { uid: account.id, ensureStill: stillUnused(account) });
}

/**
 * Gives the number an empty account, and leaves the dormant one its books.
 * @type {Handler} resolves to an OpenedSession
 */
async function startAfresh(ctx, { data }) {
  const account = await accountOfTicket(ctx, data);
  await transact(ctx, async (tx) => {
    stillUnused(account)(await readAccount(ctx, account.id, tx));
    await passOn(ctx, tx, data.phone, account.id);
  });
  await passOnInvitations(ctx, account.id, data.phone);
  return open(ctx, data);
}

/** @type {Handler} resolves to an OpenedSession */
async function setPassword(ctx, { uid, sessionId, data: { password, currentPassword } }) {
  const account = await readAccount(ctx, uid);
  const { phone } = await read(ref(ctx, 'users', uid));
  if (account.passwordHash) {
    const isRight = await passwords.findByPassword(ctx, phone, [account], currentPassword ?? '');
    ensure(isRight, 'current-password-wrong');
  }
  const ensureStill = (now) => ensure(now?.sessions[sessionId], 'signed-out');
  const { phoneName, phoneKey } = account.sessions[sessionId] ?? {};
  return open(ctx, { phone, password, phoneName }, { uid, phoneKey, ensureStill });
}

module.exports = {
  verifyCode,
  resetPassword: verifyCode,
  signInWithPassword,
  proveAccount,
  startAfresh,
  setPassword,
};

// Sign-ins. Each has a random id, which its token carries as `gen`, and lasts while its account
// lists it.

const { randomUUID } = require('node:crypto');
const { withTimestamps } = require('../../domain/documents');
const { ensure } = require('../../domain/refusal');
const { DAY_MS } = require('../../domain/time');
const { shortDigest } = require('../common/secrets');
const { readEach, ref, transact } = require('../common/store');
const { notices } = require('../inbox/notices');
const { postToUser } = require('../inbox/post');
const { readAccount, writeAccount } = require('./account');
const { finishDeletion } = require('./deletion');
const { holderOf } = require('./numbers');

/**
 * @typedef {object} OpenedSession
 * @property {string} token a custom token for Firebase Auth
 * @property {{ id: string, phone: string, displayName: string, hasPassword: boolean,
 *   createdAt: number, sessionId: string }} profile
 */

const MOST_PHONES = 20;

const userRef = (ctx, uid) => ref(ctx, 'users', uid);

/**
 * Refuses with `signed-out` unless the sign-in is live. Its use is noted about once a day.
 * @param {Context} ctx
 * @param {{ uid: string, token: { gen?: string } }} [auth]
 * @returns {Promise<{ uid: string, sessionId: string }>}
 */
async function identify(ctx, auth) {
  const { uid, token: { gen: sessionId } = {} } = auth ?? {};
  const readLive = async (tx) => {
    const account = uid && (await readAccount(ctx, uid, tx));
    ensure(account && Object.hasOwn(account.sessions, sessionId), 'signed-out');
    return account;
  };
  if (ctx.now() - (await readLive()).sessions[sessionId].usedAt >= DAY_MS) {
    await transact(ctx, async (tx) => {
      const account = await readLive(tx);
      account.sessions[sessionId].usedAt = ctx.now();
      writeAccount(ctx, tx, { ...account, usedAt: ctx.now() });
    });
  }
  return { uid, sessionId };
}

/**
 * Whether an account has been signed in on the phone that made this id.
 * @param {UserAccount} account
 * @param {?string} [phoneId]
 * @returns {boolean}
 */
const knowsPhone = (account, phoneId) =>
  Boolean(phoneId) && account.knownPhones.includes(shortDigest(phoneId));

const latestUsed = (sessions) =>
  Object.entries(sessions).sort(([, a], [, b]) => b.usedAt - a.usedAt);

function withSession(account, sessionId, proof, now) {
  const { phoneId, phoneName = null, passwordHash } = proof;
  const phoneKey = phoneId ? shortDigest(phoneId) : (proof.phoneKey ?? null);
  const others = passwordHash ? [] : latestUsed(account.sessions).slice(0, MOST_PHONES - 1);
  const phones = [phoneKey, ...account.knownPhones].filter(Boolean);
  return {
    ...account,
    sessions: {
      ...Object.fromEntries(others),
      [sessionId]: { phoneKey, phoneName, signedInAt: now, usedAt: now },
    },
    knownPhones: [...new Set(phones)].slice(0, MOST_PHONES),
    passwordHash: passwordHash ?? account.passwordHash,
    usedAt: now,
    nameGuesses: 0,
  };
}

/**
 * Signs in someone who has proved who they are, making the account if it is new.
 * @param {Context} ctx
 * @param {string} phone in E.164
 * @param {object} [proof]
 * @param {string} [proof.uid] the account, if it may not be that of the number's present holder
 * @param {(account: ?UserAccount) => void} [proof.ensureStill] refuses if the proof has lapsed
 * @param {PasswordHash} [proof.passwordHash] becomes the password, which ends every other sign-in
 * @param {?string} [proof.phoneId] with `phoneName`, as the phone gave them
 * @param {?string} [proof.phoneKey] in place of `phoneId`, from that phone's last sign-in
 * @returns {Promise<OpenedSession>}
 */
async function openSession(ctx, phone, proof = {}) {
  const uid = proof.uid ?? (await holderOf(ctx, phone));
  const sessionId = randomUUID();
  await finishDeletion(ctx, uid);
  const { displayName, hasPassword, createdAt } = await transact(ctx, async (tx) => {
    const account = await readAccount(ctx, uid, tx);
    const [user, deletion] = await readEach([userRef(ctx, uid), ref(ctx, 'deletions', uid)], tx);
    ensure(!deletion, 'signed-out');
    proof.ensureStill?.(account);
    const now = ctx.now();
    const before = account ?? { id: uid, sessions: {}, knownPhones: [], passwordHash: null };
    const after = withSession(before, sessionId, proof, now);
    writeAccount(ctx, tx, after);

    if (account && proof.passwordHash) postToUser(ctx, tx, uid, notices.newPassword());
    else if (account && !knowsPhone(account, proof.phoneId)) {
      postToUser(ctx, tx, uid, notices.newPhone(sessionId, proof.phoneName ?? null));
    }
    const profile = {
      phone,
      displayName: '',
      createdAt: now,
      ...user,
      hasPassword: Boolean(after.passwordHash),
    };
    const { id, ...fields } = { ...profile, securedAt: now };
    tx.set(userRef(ctx, uid), withTimestamps(fields));
    return profile;
  });
  const token = await ctx.auth.createCustomToken(uid, { gen: sessionId });
  return { token, profile: { id: uid, phone, displayName, hasPassword, createdAt, sessionId } };
}

/** @type {Handler} */
async function signOutPhone(ctx, request) {
  const { userId, sessionId } = request.data;
  const caller = await request.identify().catch((error) => {
    if (error.code !== 'signed-out') throw error;
  });
  const isFromAfar = caller?.uid === userId && caller.sessionId !== sessionId;
  await transact(ctx, async (tx) => {
    const account = await readAccount(ctx, userId, tx);
    if (!account || !Object.hasOwn(account.sessions, sessionId)) return;
    const { [sessionId]: ended, ...sessions } = account.sessions;
    // A lost phone may still hold the SIM, so it is forgotten: signing in again then raises the
    // new-phone notice.
    const isLost =
      isFromAfar && Object.values(sessions).every(({ phoneKey }) => phoneKey !== ended.phoneKey);
    const knownPhones = account.knownPhones.filter((key) => !isLost || key !== ended.phoneKey);
    writeAccount(ctx, tx, { ...account, sessions, knownPhones });
    // A change to the profile makes that phone's listener meet the rules, and be refused, at once.
    tx.update(userRef(ctx, userId), { securedAt: new Date(ctx.now()) });
  });
}

/**
 * @type {Handler} resolves to `{ phones: { sessionId, phoneName, signedInAt, usedAt, isThis }[] }`
 */
async function listPhones(ctx, { uid, sessionId }) {
  const { sessions } = await readAccount(ctx, uid);
  const phones = latestUsed(sessions).map(([id, { phoneKey, ...each }]) => ({
    ...each,
    sessionId: id,
    isThis: id === sessionId,
  }));
  return { phones: phones.sort((a, b) => b.isThis - a.isThis) };
}

/**
 * The dispatch has already refused a sign-in that has ended.
 * @type {Handler} gives `{ sessionId }`
 */
const checkSession = (ctx, { sessionId }) => ({ sessionId });

module.exports = { checkSession, identify, knowsPhone, listPhones, openSession, signOutPhone };

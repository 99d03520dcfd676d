// Sign-ins. Each token carries the account's generation; a new generation ends all earlier ones.

const { randomUUID } = require('node:crypto');
const { ensure } = require('../../domain/refusal');
const { uidOf } = require('../common/secrets');
const { read, readEach, ref, serverTime, transact } = require('../common/store');
const { finishDeletion } = require('./deletion');

/** The uid behind a live sign-in. */
async function identify(ctx, auth) {
  const account = auth && (await read(ref(ctx, 'accounts', auth.uid)));
  ensure(account && account.generation === auth.token.gen, 'signed-out');
  return auth.uid;
}

/**
 * Signs in the proven holder of a phone, making the account if it is new. A `passwordHash`
 * becomes the account's password and ends its other sign-ins.
 */
async function openSession(ctx, phone, passwordHash = null) {
  const uid = uidOf(ctx, phone);
  await finishDeletion(ctx, uid);
  const refs = ['accounts', 'users', 'deletions'].map((collection) => ref(ctx, collection, uid));
  const [accountRef, userRef] = refs;
  const { generation, displayName, hasPassword } = await transact(ctx, async (tx) => {
    const [account, user, deletion] = await readEach(refs, tx);
    ensure(!deletion, 'signed-out');
    if (account && !passwordHash) return { ...account, ...user };
    const secrets = { generation: randomUUID(), passwordHash };
    // A change to the profile makes other phones' listeners meet the rules, and be refused, at once.
    const profile = {
      ...(!user && { phone, displayName: '', createdAt: serverTime() }),
      hasPassword: Boolean(passwordHash),
      securedAt: serverTime(),
    };
    tx.set(accountRef, secrets);
    tx.set(userRef, profile, { merge: true });
    return { ...user, ...profile, ...secrets };
  });
  const token = await ctx.auth.createCustomToken(uid, { gen: generation });
  return { token, profile: { id: uid, phone, displayName, hasPassword } };
}

module.exports = { identify, openSession };

// Brings an account to the newest format as it is read. It is stored so when it next changes.

const { read, ref } = require('../common/store');

/**
 * In format 1 all of an account's phones shared one sign-in, its `generation`.
 * @param {Context} ctx
 * @param {?StoredDoc} stored
 * @param {Transaction} [tx]
 * @returns {Promise<?UserAccount>}
 */
async function migrateAccount(ctx, stored, tx) {
  if (!stored?.generation) return stored;
  const { generation, ...account } = stored;
  const { securedAt } = await read(ref(ctx, 'users', account.id), tx);
  // Format 1 kept no time of last use, but Auth knows when it last renewed a token.
  const { users } = await ctx.auth.getUsers([{ uid: account.id }]);
  const usedAt = Math.max(securedAt, Date.parse(users[0]?.metadata.lastRefreshTime) || 0);
  const session = { phoneName: null, signedInAt: securedAt, usedAt };
  return {
    ...account,
    sessions: { [generation]: session },
    knownPhones: [],
    usedAt,
    nameGuesses: 0,
  };
}

module.exports = { migrateAccount };

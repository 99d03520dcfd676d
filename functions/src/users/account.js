// An account's secrets: `{ sessions, knownPhones, passwordHash, usedAt, nameGuesses }`. Only the
// server reads them.

const { DAY_MS } = require('../../domain/time');
const { read, ref } = require('../common/store');
const { migrateAccount } = require('../migrations/accounts');

// Ghana's networks may reissue a number that has been idle for about this long.
const DORMANT_MS = 180 * DAY_MS;

const accountRef = (ctx, uid) => ref(ctx, 'accounts', uid);

/** The account in the newest format, or null. */
const readAccount = async (ctx, uid, tx) =>
  migrateAccount(ctx, await read(accountRef(ctx, uid), tx), tx);

function writeAccount(ctx, tx, { id, usedAt, ...account }) {
  tx.set(accountRef(ctx, id), { ...account, usedAt: new Date(usedAt) });
}

/** Whether whoever now receives an account's codes may well be someone else. */
const isDormant = (ctx, account) => Boolean(account) && ctx.now() - account.usedAt >= DORMANT_MS;

module.exports = { accountRef, isDormant, readAccount, writeAccount };

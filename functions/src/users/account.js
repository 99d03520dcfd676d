// An account's secrets. Only the server reads them.

const { DAY_MS } = require('../../domain/time');
const { read, ref } = require('../common/store');
const { migrateAccount } = require('../migrations/accounts');

/**
 * @typedef {object} UserAccount
 * @property {string} id the uid
 * @property {Object<string, StoredSignIn>} sessions the live ones, by id
 * @property {string[]} knownPhones the `phoneKey` of each phone that it remembers
 * @property {?PasswordHash} passwordHash
 * @property {number} usedAt noted at each sign-in, and then about once a day
 * @property {number} nameGuesses how many guesses at an honoree are used up
 */

/**
 * `phoneKey` is a digest of the id that the phone made for itself.
 * @typedef {{ phoneKey?: ?string, phoneName: ?string, signedInAt: number, usedAt: number }}
 *   StoredSignIn
 */

// Ghana's networks may reissue a number that has been idle for about this long.
const DORMANT_MS = 180 * DAY_MS;

/** @param {Context} ctx @param {string} uid @returns {DocRef} */
const accountRef = (ctx, uid) => ref(ctx, 'accounts', uid);

/**
 * The account in the newest format, or null.
 * @param {Context} ctx
 * @param {string} uid
 * @param {Transaction} [tx]
 * @returns {Promise<?UserAccount>}
 */
const readAccount = async (ctx, uid, tx) =>
  migrateAccount(ctx, await read(accountRef(ctx, uid), tx), tx);

/** @param {Context} ctx @param {Transaction} tx @param {UserAccount} account */
function writeAccount(ctx, tx, { id, usedAt, ...account }) {
  tx.set(accountRef(ctx, id), { ...account, usedAt: new Date(usedAt) });
}

/**
 * Whether whoever now receives an account's codes may well be someone else.
 * @param {Context} ctx
 * @param {?UserAccount} account
 * @returns {boolean}
 */
const isDormant = (ctx, account) => Boolean(account) && ctx.now() - account.usedAt >= DORMANT_MS;

module.exports = { accountRef, isDormant, readAccount, writeAccount };

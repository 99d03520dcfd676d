// Which account a phone number opens. Networks give idle numbers to new people, and an earlier
// holder's account then lives on under its own uid.

const { uidOf } = require('../common/secrets');
const { read, ref } = require('../common/store');

/** `{ holders }`, for a number that has had more than one. */
const numberRef = (ctx, phone) => ref(ctx, 'numbers', uidOf(ctx, `holders of ${phone}`));

/**
 * The uids of all who have held a number, the present holder's first.
 * @param {Context} ctx
 * @param {string} phone in E.164
 * @param {Transaction} [tx]
 * @returns {Promise<string[]>}
 */
async function holdersOf(ctx, phone, tx) {
  const { holders: length = 1 } = (await read(numberRef(ctx, phone), tx)) ?? {};
  return Array.from({ length }, (_, at) => uidOf(ctx, at ? `${phone}#${at}` : phone)).reverse();
}

/**
 * @param {Context} ctx
 * @param {string} phone in E.164
 * @param {Transaction} [tx]
 * @returns {Promise<string>} the present holder's uid, whether or not they have an account
 */
const holderOf = async (ctx, phone, tx) => (await holdersOf(ctx, phone, tx))[0];

/**
 * Gives a number to a new holder, unless it has already left `uid`.
 * @param {Context} ctx
 * @param {Transaction} tx
 * @param {string} phone
 * @param {string} uid
 */
async function passOn(ctx, tx, phone, uid) {
  const holders = await holdersOf(ctx, phone, tx);
  if (holders[0] === uid) tx.set(numberRef(ctx, phone), { holders: holders.length + 1 });
}

module.exports = { holderOf, holdersOf, passOn };

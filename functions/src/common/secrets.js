// Values derived from the server's secrets.

const { createHash, createHmac, timingSafeEqual } = require('node:crypto');

const hmac = (secret, text) => createHmac('sha256', secret).update(text).digest();

/**
 * The same phone always gives the same uid, and a uid does not give the phone away.
 * @param {Context} ctx
 * @param {string} phone in E.164, or a text built from it
 * @returns {string}
 */
const uidOf = (ctx, phone) => hmac(ctx.settings.uidSecret, phone).toString('hex').slice(0, 28);

/**
 * A keyed hash, as bytes. The purpose keeps one use's hashes from serving another.
 * @param {Context} ctx
 * @param {string} purpose
 * @param {string} text
 * @returns {Buffer}
 */
const sign = (ctx, purpose, text) => hmac(ctx.settings.codeSecret, `${purpose}:${text}`);

const digest = (text) => createHash('sha256').update(text).digest();

/**
 * A document's id for any text.
 * @param {string} text
 * @returns {string}
 */
const shortDigest = (text) => digest(text).toString('hex').slice(0, 32);

/**
 * Compares in constant time.
 * @param {string} a
 * @param {string} b
 * @returns {boolean}
 */
const sameSecret = (a, b) => timingSafeEqual(digest(a), digest(b));

module.exports = { sameSecret, shortDigest, sign, uidOf };

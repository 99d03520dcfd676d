// Values derived from the server's secrets.

const { createHash, createHmac, timingSafeEqual } = require('node:crypto');

const hmac = (secret, text) => createHmac('sha256', secret).update(text).digest();

/** The same phone always gives the same uid, and a uid does not give the phone away. */
const uidOf = (ctx, phone) => hmac(ctx.settings.uidSecret, phone).toString('hex').slice(0, 28);

/** A keyed hash, as bytes. The purpose keeps one use's hashes from serving another. */
const sign = (ctx, purpose, text) => hmac(ctx.settings.codeSecret, `${purpose}:${text}`);

const digest = (text) => createHash('sha256').update(text).digest();

/** A document's id for any text. */
const shortDigest = (text) => digest(text).toString('hex').slice(0, 32);

/** Compares in constant time. */
const sameSecret = (a, b) => timingSafeEqual(digest(a), digest(b));

module.exports = { sameSecret, shortDigest, sign, uidOf };

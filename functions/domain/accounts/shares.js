// Divides money by shares as a family types them: 1 and 2, 50% and 50%, or 1/3 and 2/3.

const { readName } = require('../fields');
const { LIMITS } = require('../limits');
const { searchKey } = require('../names');
const { ensure } = require('../refusal');
const { cleanText } = require('../text');

/** @typedef {{ name: string, share: string }} Share `share` is as typed: `2`, `50%` or `1/3` */

/**
 * What the family has decided. Its `id` is its event's, and `keepers` are the recipients who keep
 * their gifts.
 * @typedef {{ id: string, keepers?: string[], shares?: Share[], sharesAt?: number }} Plan
 */

const SHARE = /^(\d{0,6})(?:[.,](\d{1,2}))? ?(?:(%)|[/⁄] ?([1-9]\d{0,2}))?$/;

/** `{ top, bottom, isOfWhole }` for a typed share. */
function fractionOf(share) {
  const [, whole, decimals = '', percent, under] = SHARE.exec(share) ?? [];
  const top = Number(`${whole}${decimals}`);
  ensure(top > 0, 'share-invalid');
  const bottom = 10 ** decimals.length * (percent ? 100 : Number(under ?? 1));
  return { top: BigInt(top), bottom: BigInt(bottom), isOfWhole: Boolean(percent || under) };
}

const sumOf = (numbers) => numbers.reduce((sum, number) => sum + number, 0n);

/**
 * Whole numbers in the same proportion. Percentages and fractions must make one whole.
 * @param {{ share: string }[]} shares
 * @returns {bigint[]}
 */
function weightsOf(shares) {
  const fractions = shares.map(({ share }) => fractionOf(share));
  const whole = fractions.reduce((product, { bottom }) => product * bottom, 1n);
  const weights = fractions.map(({ top, bottom }) => (top * whole) / bottom);
  ensure(!fractions.some((each) => each.isOfWhole) || sumOf(weights) === whole, 'shares-not-whole');
  return weights;
}

/**
 * Parts of an amount that add up to it exactly. The odd units go to those who lost most by
 * rounding, and among equals to the first.
 * @param {number} amount whole, of either sign
 * @param {(number | bigint)[]} weights
 * @returns {number[]}
 */
function divide(amount, weights) {
  const total = sumOf(weights.map(BigInt));
  const exact = weights.map((weight) => BigInt(Math.abs(amount)) * BigInt(weight));
  const parts = exact.map((each) => Number(each / total));
  const odd = Math.abs(amount) - parts.reduce((sum, part) => sum + part, 0);
  const losses = exact.map((each, at) => ({ at, loss: each % total }));
  losses.sort((a, b) => Number(b.loss - a.loss) || a.at - b.at);
  losses.slice(0, odd).forEach(({ at }) => (parts[at] += 1));
  return parts.map((part) => (amount < 0 ? 0 - part : part));
}

/** @type {ValueReader<string>} */
function readShare(value) {
  const share = cleanText(value).normalize('NFKC');
  fractionOf(share);
  return share;
}

/** Refuses a repeated name, and fractions that make no whole. @type {ValueReader<Share[]>} */
function readShares(rows) {
  ensure(Array.isArray(rows), 'malformed');
  ensure(rows.length <= LIMITS.shares, 'too-many-recipients', { most: LIMITS.shares });
  const shares = rows.map((row) => ({
    name: readName(LIMITS.recipient)(row?.name),
    share: readShare(row?.share),
  }));
  const names = new Set(shares.map(({ name }) => searchKey(name)));
  ensure(names.size === shares.length, 'name-repeated');
  weightsOf(shares);
  return shares;
}

module.exports = { divide, readShare, readShares, weightsOf };

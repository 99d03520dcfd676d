// Counting cash.

/** Ghana's notes and coins, in pesewas. One and two cedis come as both. */
const DENOMINATIONS = [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 1];

/** @param {{ pesewas: number, count: number }[]} counted @returns {number} pesewas */
const sumCounted = (counted) => counted.reduce((sum, row) => sum + row.pesewas * row.count, 0);

module.exports = { DENOMINATIONS, sumCounted };

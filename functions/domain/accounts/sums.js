// A sum of money in all its forms.

const { formatMoney } = require('../money');

/**
 * @typedef {object} Sum
 * @property {number} pesewas
 * @property {number} cheques the part of `pesewas` that is in cheques
 * @property {Object<string, number>} foreign hundredths by currency
 */

/** @returns {Sum} */
const emptySum = () => ({ pesewas: 0, cheques: 0, foreign: {} });

/**
 * Adds a sum to another (sign 1) or takes it away (sign -1), in place, and returns that one.
 * @param {Sum} total
 * @param {Partial<Sum>} sum
 * @param {1 | -1} [sign]
 * @returns {Sum} `total`
 */
function addTo(total, { pesewas = 0, cheques = 0, foreign }, sign = 1) {
  total.pesewas += sign * pesewas;
  total.cheques += sign * cheques;
  for (const [currency, amount] of Object.entries(foreign ?? {})) {
    total.foreign[currency] = (total.foreign[currency] ?? 0) + sign * amount;
    if (!total.foreign[currency]) delete total.foreign[currency];
  }
  return total;
}

/** @param {Partial<Sum>[]} sums @returns {Sum} */
const totalOf = (sums) => sums.reduce((total, sum) => addTo(total, sum), emptySum());

/** @param {Partial<Sum>} sum @returns {Sum} */
const negated = (sum) => addTo(emptySum(), sum, -1);

const amountsOf = ({ pesewas, foreign }) => [pesewas, ...Object.values(foreign ?? {})];

/** @param {Partial<Sum>} sum @returns {boolean} */
const isNothing = (sum) => !amountsOf(sum).some(Boolean);

/** The part of a sum that is above zero. @param {Sum} sum @returns {Sum} */
const positivePart = ({ pesewas, cheques, foreign }) => ({
  pesewas: Math.max(0, pesewas),
  cheques: Math.max(0, cheques),
  foreign: Object.fromEntries(Object.entries(foreign).filter(([, amount]) => amount > 0)),
});

/** `['GBP 200.00']` @param {?Object<string, number>} foreign @returns {string[]} */
const describeForeign = (foreign) =>
  Object.entries(foreign ?? {})
    .sort()
    .map(([currency, amount]) => formatMoney(amount, currency));

/**
 * `GHS 3,800.00 + GBP 200.00`
 * @param {{ pesewas: number, foreign?: ?Object<string, number> }} sum
 * @returns {string}
 */
function describeSum({ pesewas, foreign }) {
  const notes = describeForeign(foreign);
  return [...(pesewas || !notes.length ? [formatMoney(pesewas)] : []), ...notes].join(' + ');
}

module.exports = {
  addTo,
  describeForeign,
  describeSum,
  emptySum,
  isNothing,
  negated,
  positivePart,
  totalOf,
};

// The inputs of the money forms.

const { array, object } = require('yup');
const { DENOMINATIONS } = require('../cash');
const { CURRENCIES, readForeignAmount, withoutSign } = require('../currencies');
const fields = require('../fields');
const { LIMITS } = require('../limits');
const { checkAmount } = require('../money');
const { ensure } = require('../refusal');
const { readParty } = require('./parties');
const { readShare } = require('./shares');

const { always, field, optional, readChoice, readDay, readList, readName, readText } = fields;

const readCedis = fields.readPesewas(LIMITS.bulkPesewas);
const cedis = field(readCedis);
const party = field(readParty);
const date = field(readDay);

const isNought = (value) => value == null || (typeof value !== 'object' && /^[\s0.]*$/.test(value));

/** One of several sums, where a typed 0 means the same as a blank. */
const someCedis = field((value) => (isNought(value) ? null : readCedis(value)));

function readCounted(rows) {
  ensure(Array.isArray(rows) && rows.length <= DENOMINATIONS.length, 'count-invalid');
  return rows.map((row) => {
    const { pesewas, count } = row ?? {};
    ensure(DENOMINATIONS.includes(pesewas), 'count-invalid');
    ensure(Number.isSafeInteger(count) && count > 0, 'count-invalid');
    return { pesewas, count };
  });
}

/** `{ GBP: 20000 }` from `{ GBP: '£200', USD: '' }`, or null if there are no notes. */
function readNotes(byCurrency) {
  const read = ([currency, value]) => [
    readChoice(CURRENCIES)(currency),
    readForeignAmount(typeof value === 'string' ? withoutSign(value, currency) : value),
  ];
  const typed = Object.entries(byCurrency).filter(([, value]) => !isNought(value));
  return typed.length ? Object.fromEntries(typed.map(read)) : null;
}

const readOwner = (owner) => ({
  name: owner?.name == null ? null : readText(LIMITS.recipient)(owner.name),
  amount: checkAmount(owner?.amount),
});

const whenPaid = (ways, schema) =>
  always(null).when('paid', ([paid], unused) => (ways.includes(paid) ? schema : unused));

const PAID = ['all', 'part', 'none'];

const moneySchemas = {
  move: object({
    from: party,
    to: party,
    amountPesewas: someCedis,
    counted: optional(readCounted),
    chequesPesewas: someCedis,
    foreign: optional(readNotes),
    arrivedPesewas: optional(readCedis),
    owners: optional(readList(readOwner, LIMITS.recipientsEver + 1)),
    date,
  }),
  change: object({
    from: party,
    foreign: optional(readNotes),
    arrivedPesewas: cedis,
    to: party,
    date,
  }),
  expense: object({
    what: field(readText(LIMITS.name)),
    amountPesewas: cedis,
    date,
    paid: field(readChoice(PAID)),
    paidPesewas: whenPaid(['part'], cedis),
    from: whenPaid(['all', 'part'], party),
  }),
  price: object({ amountPesewas: cedis }),
  pocket: object({ party }),
  shares: object({
    shares: array(object({ name: field(readName(LIMITS.recipient)), share: field(readShare) })),
  }),
};

module.exports = { PAID, moneySchemas };

// The fields of a gift, as one table. The schema, the form's starting values, the server's check,
// receipts, the CSV and search all read it. A new field also needs its input on the form, and its
// bounds in firestore.rules.

const { object } = require('yup');
const {
  ANNOUNCE_CHOICES,
  CURRENCIES,
  KINDS,
  KIND_NAMES,
  METHODS,
  METHOD_NAMES,
} = require('./entry');
const fields = require('./fields');
const { LIMITS } = require('./limits');
const { checkAmount, formatFigures, toHundredths } = require('./money');
const { formatPhone, toE164 } = require('./phone');
const { Refusal } = require('./refusal');
const { cleanText } = require('./text');

const { always, field, optional, readChoice, readId, readName, readPesewas, readText } = fields;

const ofKind = (wanted) => ['kind', (kind) => kind === wanted];

/** Text in the user's own words. */
const words = (most) => ({ read: readText(most), freeText: true });

/**
 * In the CSV's order.
 * - `read` makes the clean value of what was typed, and `required` refuses a blank.
 * - `onlyIf` is `[another field, a test of its value]`; when it fails the value is `absent`.
 * - `blank` is what a new form starts with, and `typed` turns a value back into a form's text.
 * - `label` heads its CSV column, and its line `onReceipt`. `shown` words its value there.
 * - `freeText` is kept as it was sent even if the server would have read it differently.
 */
const GIFT_FIELDS = [
  {
    name: 'contributorName',
    read: readName(LIMITS.name),
    freeText: true,
    required: true,
    label: 'Contributor',
    searched: true,
  },
  {
    name: 'contributorPhone',
    read: toE164,
    freeText: true,
    typed: formatPhone,
    label: 'Phone',
    shown: formatPhone,
  },
  {
    name: 'amountPesewas',
    read: readPesewas(LIMITS.pesewas),
    required: true,
    onlyIf: ofKind('cedis'),
    absent: 0,
    typed: formatFigures,
    label: 'Amount (GHS)',
  },
  { name: 'givenTo', ...words(LIMITS.recipient), label: 'Given to', onReceipt: true },
  {
    name: 'method',
    read: readChoice(METHODS),
    required: true,
    onlyIf: ofKind('cedis'),
    blank: 'cash',
    label: 'Method',
    shown: (method) => METHOD_NAMES[method],
    onReceipt: true,
  },
  {
    name: 'reference',
    ...words(LIMITS.reference),
    onlyIf: ['method', (method) => method && method !== 'cash'],
    label: 'Reference',
    onReceipt: true,
    searched: true,
  },
  { name: 'from', ...words(LIMITS.name), label: 'From', onReceipt: true, searched: true },
  {
    name: 'kind',
    read: readChoice(KINDS),
    required: true,
    blank: 'cedis',
    label: 'Kind',
    shown: (kind) => KIND_NAMES[kind],
  },
  {
    name: 'item',
    ...words(LIMITS.name),
    required: true,
    onlyIf: ofKind('in_kind'),
    label: 'Item',
    searched: true,
  },
  {
    name: 'foreignCurrency',
    read: readChoice(CURRENCIES),
    required: true,
    onlyIf: ofKind('foreign'),
    blank: CURRENCIES[0],
    label: 'Foreign currency',
  },
  {
    name: 'foreignAmount',
    read: (value) => (typeof value === 'number' ? checkAmount(value) : toHundredths(value)),
    required: true,
    onlyIf: ofKind('foreign'),
    typed: formatFigures,
    label: 'Foreign amount',
  },
  { name: 'note', ...words(LIMITS.note), label: 'Note', onReceipt: true },
  { name: 'collectorId', read: readId, required: true },
  { name: 'announce', read: readChoice(ANNOUNCE_CHOICES), required: true, blank: 'full' },
  { name: 'replacesId', read: readId },
  { name: 'correctionReason', read: readText(LIMITS.reason, LIMITS.reasonMin), freeText: true },
];

const byName = (valueOf) =>
  Object.fromEntries(GIFT_FIELDS.map((each) => [each.name, valueOf(each)]));

const giftSchema = object(
  byName(({ read, required, onlyIf, absent = null }) => {
    const schema = (required ? field : optional)(read);
    if (!onlyIf) return schema;
    const [other, test] = onlyIf;
    return always(absent).when(other, ([value], unused) => (test(value) ? schema : unused));
  }),
);

/**
 * A form's starting values.
 * @param {object} gift an entry that is being corrected, or only the values that are already known
 */
const formValuesOf = (gift) =>
  byName(({ name, blank = '', typed = String }) => (gift[name] ? typed(gift[name]) : blank));

/** A field's value in an entry as a receipt or an export words it, or null if it has none. */
const shownValue = ({ name, shown = String }, entry) => (entry[name] ? shown(entry[name]) : null);

/**
 * Reads a gift that a phone has already receipted. The app and the server may be of different ages,
 * and disagree about a phone number or a letter, so only a required value can spoil it.
 * @param {object} sent may hold anything
 * @returns {{ values: object, malformed: boolean }} `values` are safe to show either way
 */
function readSentGift(sent) {
  let malformed = false;
  const values = byName(({ name, read, required, freeText, onlyIf, absent = null }) => {
    if (onlyIf && !onlyIf[1](sent[onlyIf[0]])) return absent;
    const given = sent[name];
    let value = null;
    try {
      if (given != null) value = read(given);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (freeText && typeof given === 'string') value = cleanText(given) || null;
    }
    // `read` takes "50" for fifty cedis, but a stored amount is a number of pesewas.
    if (value !== null && typeof value === typeof given) return value;
    if (required) malformed = true;
    return absent;
  });
  return { values, malformed };
}

module.exports = { GIFT_FIELDS, formValuesOf, giftSchema, readSentGift, shownValue };

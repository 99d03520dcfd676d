// The fields of a gift, as one table. The schema, the form's starting values, the server's check,
// receipts, exports, lists and search all read it. A new field also needs its input on the form,
// and its bounds in firestore.rules.

const { object } = require('yup');
const { CURRENCIES, currencyIn, readForeignAmount, withoutSign } = require('./currencies');
const { ANNOUNCE_CHOICES, KINDS, KIND_NAMES, METHODS, METHOD_NAMES } = require('./entry');
const fields = require('./fields');
const { LIMITS } = require('./limits');
const { formatFigures } = require('./money');
const { formatPhone, toE164 } = require('./phone');
const { Refusal, ensure } = require('./refusal');
const { readPaperNumber } = require('./sources');
const { cleanText } = require('./text');

/**
 * The Record form's values once they are read. docs/data.md says what each means.
 * @typedef {Given & { contributorName: string, contributorPhone: ?string, from: ?string,
 *   givenTo: ?string, method: null | 'cash' | 'mobile_money' | 'cheque' | 'bank',
 *   reference: ?string, note: ?string, collectorId: string,
 *   announce: 'full' | 'name_only' | 'none', givenOn: ?string, paperNo: ?string,
 *   skipAnnouncing: ?true, skipSms: ?true, pledgeId: ?string, importId: ?string,
 *   replacesId: ?string, correctionReason: ?string }} Gift
 */

/** @typedef {Record<keyof Gift, string | boolean>} TypedGift the form's text and switches */

const { always, field, optional, readChoice, readId, readName, readPesewas, readText } = fields;

const ofKind = (wanted) => ['kind', (kind) => kind === wanted];

/** A switch, which is stored only when it is on. */
const FLAG = { read: (value) => value === true || null, typed: Boolean };

/** Text in the user's own words. */
const words = (most) => ({ read: readText(most), freeText: true });

/**
 * In the CSV's order.
 * - `read` makes the clean value of what was typed, and `required` refuses a blank.
 * - `onlyIf` is `[another field, a test of its value]`. When it fails the value is `absent`, or is
 *   merely optional if the field says `elseOptional`. Text typed there is refused as `elseRefused`.
 * - `searched` is how a search matches it: as a `name`, whose spelling is forgiven, or as `text`.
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
    searched: 'name',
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
    elseRefused: 'reference-for-cash',
    label: 'Reference',
    onReceipt: true,
    searched: 'text',
  },
  { name: 'from', ...words(LIMITS.name), label: 'From', onReceipt: true, searched: 'name' },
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
    elseOptional: true,
    label: 'Item',
    searched: 'text',
  },
  {
    name: 'foreignCurrency',
    read: readChoice(CURRENCIES),
    required: true,
    onlyIf: ofKind('foreign'),
    label: 'Foreign currency',
  },
  {
    name: 'foreignAmount',
    read: readForeignAmount,
    required: true,
    onlyIf: ofKind('foreign'),
    typed: formatFigures,
    label: 'Foreign amount',
  },
  { name: 'note', ...words(LIMITS.note), label: 'Note', onReceipt: true, searched: 'text' },
  { name: 'collectorId', read: readId, required: true },
  { name: 'announce', read: readChoice(ANNOUNCE_CHOICES), required: true, blank: 'full' },
  { name: 'givenOn', read: fields.readDay },
  { name: 'paperNo', read: readPaperNumber },
  { name: 'skipAnnouncing', ...FLAG },
  { name: 'skipSms', ...FLAG },
  { name: 'pledgeId', read: readId },
  { name: 'importId', read: readId },
  { name: 'replacesId', read: readId },
  { name: 'correctionReason', read: readText(LIMITS.reason, LIMITS.reasonMin), freeText: true },
];

/** The optional fields of the user's own words that depend on no other. */
const PLAIN_FIELDS = GIFT_FIELDS.filter(
  ({ freeText, label, required, onlyIf, shown }) =>
    freeText && label && !required && !onlyIf && !shown,
);

const byName = (valueOf) =>
  Object.fromEntries(GIFT_FIELDS.map((each) => [each.name, valueOf(each)]));

const isTyped = (value) => typeof value === 'string' && cleanText(value) !== '';

/**
 * A form's values with the choices that its text implies: an amount beside a gift in kind makes it
 * cedis with an item, and a sign such as £ names the currency.
 * @param {Partial<TypedGift>} typed
 * @returns {Partial<TypedGift>}
 */
function withImpliedChoices(typed) {
  const { kind, amountPesewas, foreignAmount } = typed;
  if (kind === 'in_kind' && isTyped(amountPesewas)) return { ...typed, kind: 'cedis' };
  if (kind !== 'foreign' || !isTyped(foreignAmount)) return typed;
  const foreignCurrency = typed.foreignCurrency || currencyIn(foreignAmount);
  return { ...typed, foreignCurrency, foreignAmount: withoutSign(foreignAmount, foreignCurrency) };
}

function schemaOf({ read, required, onlyIf, absent = null, elseOptional, elseRefused }) {
  const schema = (required ? field : optional)(read);
  if (!onlyIf) return schema;
  const unused = field((value) => {
    ensure(!elseRefused || !isTyped(value), elseRefused);
    return absent;
  });
  const otherwise = elseOptional ? optional(read) : unused;
  const [other, test] = onlyIf;
  return always(absent).when(other, ([value]) => (test(value) ? schema : otherwise));
}

const giftSchema = object(byName(schemaOf)).transform(withImpliedChoices);

/**
 * A form's starting values.
 * @param {Partial<Gift>} gift an entry that is being corrected, or the values already known
 * @returns {TypedGift}
 */
const formValuesOf = (gift) =>
  byName(({ name, blank = '', typed = String }) => (gift[name] ? typed(gift[name]) : blank));

/**
 * A field's value in an entry as a receipt or an export words it, or null if it has none.
 * @param {{ name: string, shown?: (value: any) => string }} field a row of GIFT_FIELDS
 * @param {Gift} entry
 * @returns {?string}
 */
const shownValue = ({ name, shown = String }, entry) => (entry[name] ? shown(entry[name]) : null);

/**
 * Reads a gift that a phone has already receipted. The app and the server may be of different ages,
 * and disagree about a phone number or a letter, so only a required value can spoil it.
 * @param {object} sent may hold anything
 * @returns {{ values: Gift, malformed: boolean }} `values` are safe to show either way, but a
 *   malformed gift lacks a required one
 */
function readSentGift(sent) {
  let malformed = false;
  const values = byName((row) => {
    const { name, read, required, freeText, onlyIf, elseOptional, absent = null } = row;
    const applies = !onlyIf || onlyIf[1](sent[onlyIf[0]]);
    if (!applies && !elseOptional) return absent;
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
    if (required && applies) malformed = true;
    return absent;
  });
  return { values, malformed };
}

module.exports = {
  GIFT_FIELDS,
  PLAIN_FIELDS,
  formValuesOf,
  giftSchema,
  readSentGift,
  shownValue,
  withImpliedChoices,
};

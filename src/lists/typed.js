// One row's text, field by field, as a gift. The Record form's own readers judge each value.

const { currencyIn, withoutSign } = require('../../functions/domain/currencies');
const { GIFT_FIELDS, PLAIN_FIELDS } = require('../../functions/domain/giftFields');
const { CEDI } = require('../../functions/domain/money');
const {
  readProvisionalNumber,
  readReceiptNumber,
} = require('../../functions/domain/receiptNumbers');
const { Refusal, ensure } = require('../../functions/domain/refusal');
const { isSlipNumber } = require('../../functions/domain/sources');
const { cleanText } = require('../../functions/domain/text');
const { POWER_OF_TEN, hasThousandsPoints, inFullDigits } = require('./amounts');
const { readListDay } = require('./days');
const { COLUMN_FIELDS, currencyNamed } = require('./headings');
const { methodOf, plain } = require('./words');

/**
 * @typedef {Object<string, string>} Typed text by the names in COLUMN_FIELDS
 * @typedef {{ code: string, params: object, field: ?string }} Fault worded as `errors.<code>`
 * @typedef {{ contributorName: string, kind: string, amountPesewas: number,
 *   contributorPhone: ?string, givenOn: ?string, from: ?string, givenTo: ?string, method: ?string,
 *   reference: ?string, note: ?string, item: ?string, foreignCurrency: ?string,
 *   foreignAmount: ?number, leaf: ?(number | string), provisionalNo: ?string, receiptNo: ?string,
 *   collectorName: ?string, announce: ?string, replaces: ?string }} ListGift null where it is not
 *   said
 */

const FORM = Object.fromEntries(GIFT_FIELDS.map(({ name, read }) => [name, read]));
const CEDIS = new RegExp(`^${CEDI}$`, 'i');
const LEAF = /^(?:no\.? ?|#)?(\d{1,9})(?:\.0+)?$/i;
const ANNOUNCE = Object.entries({
  full: /^(?:full|in full|yes|y|true|name (?:and )?(?:amount|gift))$/,
  name_only: /^name(?: only)?$/,
  none: /^(?:none|no|n|false|nothing|anonymous|private|(?:do not|don t|not) announced?)$/,
});

// A list with no column for it says so in a remark.
const PRIVATE_NOTE =
  /\b(?:anonymous(?:ly)?|private(?:ly)?|(?:do not|dont|don t|not(?: to be)?) announced?)\b/;
const wishIn = (note) =>
  (PRIVATE_NOTE.test(plain(note)) && 'none') ||
  (/\bname only\b/i.test(note) && 'name_only') ||
  null;

const readFigures = (read) => (text) => {
  ensure(!/^\D{0,12}[-−–]\D{0,12}\d|^\(.*\d\)$|\d-$/.test(text), 'amount-negative', { text });
  ensure(!POWER_OF_TEN.test(text), 'amount-rounded', { text });
  ensure(!hasThousandsPoints(text), 'amount-separators');
  return read(text);
};

/** A long number as it was before a spreadsheet took it for a quantity, or null if that is lost. */
const asDigits = (text) => inFullDigits(text.replace(/^(\d{7,})[.,]0+$/, '$1'));

function readPhone(text) {
  const digits = asDigits(text.replace(/,(?=\d{3}\b)/g, ''));
  ensure(digits, 'phone-rounded', { text });
  return FORM.contributorPhone(digits);
}

function readReference(text) {
  const digits = asDigits(text);
  ensure(digits, 'reference-rounded', { text });
  return FORM.reference(digits);
}

function readMethod(text) {
  const method = methodOf(text);
  ensure(method, 'method-unknown', { text });
  return method;
}

function readCurrency(text) {
  const currency = currencyNamed(text);
  ensure(currency || CEDIS.test(text), 'currency-unknown', { text });
  return currency;
}

const readLeaf = (text) => (LEAF.test(text) ? Number(LEAF.exec(text)[1]) : FORM.paperNo(text));

function readAnnounce(text) {
  const [choice] = ANNOUNCE.find(([, pattern]) => pattern.test(plain(text))) ?? [];
  ensure(choice, 'announce-unknown', { text });
  return choice;
}

/** A permanent or provisional number of Nkae's, or null. @param {string} text @returns {?string} */
const ownNumberIn = (text) =>
  /^[a-z]/i.test(text) ? (readReceiptNumber(text) ?? readProvisionalNumber(text)) : null;

function readReplaces(text) {
  const number = ownNumberIn(text);
  ensure(number, 'replaces-unreadable', { text });
  return number;
}

/** An amount is foreign if its own sign or the currency beside it says so. */
function moneyOf(text, read) {
  const field = text.foreignAmount ? 'foreignAmount' : 'amountPesewas';
  const none = { amountPesewas: 0, foreignCurrency: null, foreignAmount: null };
  if (text.item && /^[0.]*$/.test(text[field])) return { ...none, kind: 'in_kind' };
  const signed = currencyNamed(text[field]) && currencyIn(text[field]);
  const foreignCurrency = read('foreignCurrency', readCurrency) ?? signed;
  if (!foreignCurrency && !text.foreignAmount) {
    const amountPesewas = read(field, readFigures(FORM.amountPesewas), { required: true });
    return { ...none, kind: 'cedis', amountPesewas };
  }
  const readNotes = (amount) => {
    ensure(!text.foreignAmount || !/[1-9]/.test(text.amountPesewas), 'amount-several');
    ensure(foreignCurrency, 'currency-unknown', { text: amount });
    return FORM.foreignAmount(withoutSign(amount, foreignCurrency));
  };
  const foreignAmount = read(field, readFigures(readNotes), { required: true });
  return { ...none, kind: 'foreign', foreignCurrency, foreignAmount };
}

function giftOf(text, read, today) {
  const contributorName = read('contributorName', FORM.contributorName, { required: true });
  const { kind, amountPesewas, foreignCurrency, foreignAmount } = moneyOf(text, read);
  const method = kind === 'cedis' ? read('method', readMethod) : null;
  const ownNumber = ownNumberIn(text.receipt);
  const isProvisional = isSlipNumber(ownNumber);
  return {
    contributorName,
    kind,
    amountPesewas,
    foreignCurrency,
    foreignAmount,
    contributorPhone: read('contributorPhone', readPhone),
    givenOn: read('givenOn', (day) => readListDay(day, today)),
    ...Object.fromEntries(PLAIN_FIELDS.map(({ name }) => [name, read(name)])),
    method,
    reference: read('reference', (reference) => {
      ensure(kind === 'cedis' && method !== 'cash', 'reference-for-cash');
      return readReference(reference);
    }),
    item: read('item'),
    // A receipt whose number is only figures is a leaf of a paper book.
    leaf: read('leaf', readLeaf) ?? (LEAF.test(text.receipt) ? readLeaf(text.receipt) : null),
    provisionalNo: isProvisional ? ownNumber : null,
    receiptNo: isProvisional ? null : ownNumber,
    collectorName: read('collector', FORM.from),
    announce: read('announce', readAnnounce) ?? read('note', wishIn),
    replaces: read('replaces', readReplaces),
  };
}

/**
 * Judges the values alone. It does not look at `status`, so reading a row again also answers a
 * doubt that came from its list, such as whether it was paid.
 * @param {Typed} typed may leave fields out
 * @param {{ today: string }} options
 * @returns {{ gift: ListGift } | { fault: Fault }}
 */
function readTyped(typed, { today }) {
  const text = {};
  for (const name of COLUMN_FIELDS) text[name] = typed[name] ? cleanText(String(typed[name])) : '';
  let field = null;
  const read = (name, reader = FORM[name], { required } = {}) => {
    field = name;
    return text[name] || required ? reader(text[name]) : null;
  };
  try {
    return { gift: giftOf(text, read, today) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { fault: { code: error.code, params: error.params, field } };
  }
}

module.exports = { ownNumberIn, readTyped };

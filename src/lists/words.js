// The words by which a list says how a gift came, whether it came, and that a row is no gift.

const { STATUS_NAMES, counts } = require('../../functions/domain/entry');
const { CEDI } = require('../../functions/domain/money');

const whole = (source) => new RegExp(`^(?:${source})$`, 'i');
const anywhere = (source) => new RegExp(`\\b(?:${source})\\b`, 'i');

/** Lower-case words with no punctuation. @param {string} text @returns {string} */
const plain = (text) =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/**
 * @param {string} text @returns {boolean} whether it has a letter or digit, and is no code fence
 */
const saysSomething = (text) => /[\p{L}\p{N}]/u.test(text) && !/^```\w*$/.test(text);

/**
 * Whether a cell is empty, or holds what people put for "nothing".
 * @param {string} text @returns {boolean}
 */
const isBlank = (text) => /^(?:[-–—._?]*|n\/?a|nil|none|null)$/i.test(text);

const METHOD_WORDS = {
  mobile_money:
    '(?:mtn )?(?:mo ?mo|mobile[ _]?money)|(?:telecel|vodafone|voda|airtel ?tigo|tigo)(?: ?cash| money)?|at money|t[ -]cash|mtn',
  cash: 'cash',
  cheque: 'cheque|check|chq',
  bank: 'bank(?: transfer| deposit)?',
};
/** The source of a pattern for any method. */
const METHOD = `(?:${Object.values(METHOD_WORDS).join('|')})`;
const METHODS = Object.entries(METHOD_WORDS).map(([method, source]) => [
  method,
  whole(`(?:(?:by|via|in) )?(?:${source})(?: (?:payment|contribution|donation)s?)?`),
]);

/** `mobile_money` for `MTN MoMo`, or null. @param {string} text @returns {?string} */
function methodOf(text) {
  const words = plain(text);
  return METHODS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

const TICK = /[✅✔✓☑√]/;
const CROSS = /[❌❎✖✗✘⏳⌛❓]/;
const UNPAID = anywhere(
  "un(?:paid|redeemed)|(?:not|never|hasn['’]?t) (?:yet|(?:fully )?(?:paid|received|redeemed))|yet to|(?:to|will) (?:be )?(?:pay|paid|send|bring|give)|owing|owes?|outstanding|pending|arrears|defaulters|expected|refund(?:ed)?|bounced|cancell?ed|reversed",
);
const PLEDGED = anywhere('pledge[ds]?|promised|promises');
const REDEEMED = anywhere('paid|redeemed|fulfilled|honou?red|received');

/**
 * Whether words beside an amount say that the money has not come, or has gone back.
 * @param {string} text @returns {boolean}
 */
const saysUnpaid = (text) =>
  CROSS.test(text) || UNPAID.test(text) || (PLEDGED.test(text) && !REDEEMED.test(text));

const ownStatuses = (counted) =>
  Object.keys(STATUS_NAMES)
    .filter((status) => counts({ status }) === counted)
    .map((status) => STATUS_NAMES[status])
    .join('|');
const PAID = whole(
  `${ownStatuses(true)}|(?:fully )?paid(?: in full)?|pd|received|redeemed|collected|confirmed|cleared|success(?:ful)?|completed?|done|ok|yes|y|true`,
);
const VOID = whole(
  `${ownStatuses(false)}|voided|cancell?ed|failed|reversed|refunded|rejected|deleted|duplicate|not counted`,
);

/** @param {string} status @returns {?('paid'|'unpaid'|'void')} null if it is not known */
function standingOf(status) {
  const words = plain(status);
  if (PAID.test(words)) return 'paid';
  if (VOID.test(words)) return 'void';
  if (saysUnpaid(status) || /^(?:no?|false)$/.test(words)) return 'unpaid';
  return TICK.test(status) && !words ? 'paid' : null;
}

const SUM_WORD = whole(
  '(?:sub|grand)?totals?|ttl|sum|altogether|overall|raised|reali[sz]ed|collected|received|far',
);
const SUM_FILLER = whole(
  `${CEDI}|${METHOD}|\\d+|grand|sub|net|running|page|day|amounts?|money|mobile|(?:contribution|donation|gift|payment|collection)s?|contributed|paid|so|to|date|now|today|as|at|of|in|all|the|is|we|have|our|new`,
);
const PART_TOTAL = /^(?:sub ?totals? |totals? (?:for|from|of|by|as|on) )| (?:sub)?totals?$/;
const BALANCE = whole(
  '(?:(?:opening|closing|current|available|net|cash|bank|momo|wallet|total|previous) )?bal(?:ance)?(?: [bc] ?[fd]| left| remaining| in hand)?|(?:\\w+ )?(?:brought|carried) (?:forward|down)|[bc] f|cash (?:in|at) (?:hand|bank)',
);
const SPENDING = 'expenses?|expenditures?|spent|spending|costs?|budget';
const MONEY_OUT = whole(
  `(?:(?:less|total) )?(?:${SPENDING})|debit|withdrawals?|(?:cash|money|paid) out`,
);
const FEE = whole('(?:(?:less|momo|bank|transaction|withdrawal) )*(?:fees?|charges?|e ?levy)');

/**
 * What a row is, from the words where its giver's name would be.
 * @param {string} text @returns {?('total'|'balance'|'money-out'|'fee'|'interest')} null for a name
 */
function labelOf(text) {
  const label = plain(text);
  if (BALANCE.test(label)) return 'balance';
  if (MONEY_OUT.test(label)) return 'money-out';
  if (FEE.test(label)) return 'fee';
  if (/^interest(?: earned)?$/.test(label)) return 'interest';
  const words = label.split(' ').filter((word) => !SUM_FILLER.test(word));
  const isSum = words.length && words.every((word) => SUM_WORD.test(word));
  return isSum || PART_TOTAL.test(label) ? 'total' : null;
}

/**
 * Whether a name could label a sum: "Total Energies staff" is a giver, but "Total family side" is
 * not, and "Cash" may not be.
 * @param {string} name @returns {boolean}
 */
const mayBeTotal = (name) => /\btotals?\b|^(?:cash|momo|mobile money)$/i.test(name);

const TITLE = anywhere(
  '(?:contribution|contributor|donation|donor|payment)s?|gifts|pledges|funeral|burial|memorial|celebration|nsawa|list|updated?|as (?:at|of)',
);
const ABOUT_SPENDING = anywhere(SPENDING);

/** @param {string} text @returns {boolean} */
const saysSpending = (text) => ABOUT_SPENDING.test(text);
/** @param {string} text @returns {boolean} */
const soundsLikeTitle = (text) => TITLE.test(text) || saysSpending(text);

module.exports = {
  METHOD,
  TICK,
  isBlank,
  labelOf,
  mayBeTotal,
  methodOf,
  plain,
  saysSomething,
  saysSpending,
  saysUnpaid,
  soundsLikeTitle,
  standingOf,
};

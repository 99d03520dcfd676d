// Where a mobile-money alert begins and ends in pasted text, and its words without the balance.

const { CEDI } = require('../../functions/domain/money');

const FIGURES = '\\d(?:[,.]?\\d|(?<!\\.\\d\\d) (?=\\d{3}\\b)\\d){0,20}';
/** The source of a pattern for an amount as the networks write it. */
const MONEY = `(?:\\b${CEDI} ?${FIGURES}|[₵¢] ?${FIGURES}|(?<![\\d,.])${FIGURES} ?ghs\\b(?! ?\\d))`;

const OPENINGS = [
  '(?<!\\d)\\d{10,20} confirmed',
  '\\bdear (?:valued )?customer',
  `\\b(?:payment|cash[ -]?(?:in|out)|money|transfer) (?:received|made|sent)(?: for| of|:)? ${MONEY}`,
  `\\b(?:your |an? )?(?:payment|transfer|transaction|amount|deposit|reversal) (?:of|for) ${MONEY} (?:to|has|was|from)`,
  `\\byou(?: have|['’]ve)? (?:successfully )?(?:received|sent|paid|transferred|withdrawn|bought|purchased|deposited) (?:[a-z]{1,12} ){0,3}${MONEY}`,
].join('|');
const OPENING = new RegExp(OPENINGS, 'i');
// A sender can type anything as a reference, even the opening of an alert.
const NEXT_OPENING = new RegExp(`(\\b(?:reference|ref|message|sender): ?)?(?:${OPENINGS})`, 'gi');
const WALLET =
  /\b(?:current|available|avail|new|your|wallet|account|(?:telecel|vodafone) cash|money|momo) bal(?:ance)?\b|\b(?:been|was) (?:reversed|debited|credited)/i;
// A narrow screen can break the line before the amount.
const BROKEN_OPENING =
  /(?:(?:payment|cash (?:in|out)) (?:received|made) for|you have (?:received|sent)|your payment of)(?: ghs)?$/i;
const ANOTHER_TRANSFER = /^(?!ref|message).*\b(?:received|sent|paid|credited|debited|reversed)\b/i;
const LOOSE_END = /(?::|\b(?:is|balance|ghs|current|available|transaction|id))$/i;
const ALERT_WORDS =
  /\b(?:bal|balance|available|transaction|fee|charged|tax|e-levy|download|click)\b|https?:|^(?:ref|reference|(?:financial |external )?trans(?:action)?|id|date|message|from|to|on|at)\b/i;
const LIST_LINE = /^\d{1,4}[.)] ?\p{L}|^[-•*]|(?:[-–—=]|\.\.) ?\D{0,4}[\d,.]{1,9}\D{0,9}$/u;
const BALANCE = new RegExp(`(\\bbal(?:ance)?\\b\\D{0,40}?)(?:${CEDI} ?)?${FIGURES}`, 'gi');
const HAS_MONEY = new RegExp(MONEY, 'i');
const EACH_MONEY = new RegExp(MONEY, 'gi');

/** @param {string} text @returns {boolean} */
const isAlert = (text) => OPENING.test(text) || BROKEN_OPENING.test(text) || WALLET.test(text);

/**
 * One line as the alerts that were run together in it, or as itself.
 * @param {string} line @returns {string[]}
 */
function cutAtAlerts(line) {
  const cuts = [0];
  let last = 0;
  for (const { 1: quoted, index } of line.matchAll(NEXT_OPENING)) {
    if (quoted) continue;
    // "Confirmed. You have received" is two openings of one alert.
    if (HAS_MONEY.test(line.slice(last, index))) cuts.push(index);
    last = index;
  }
  return cuts.map((cut, at) => line.slice(cut, cuts[at + 1]).trim());
}

/**
 * Whether the text on the next line is more of the same alert.
 * @param {string} alert @param {string} next @returns {boolean}
 */
function carriesOn(alert, next) {
  if (OPENING.test(next) || BROKEN_OPENING.test(next)) return !HAS_MONEY.test(alert);
  if (/\bbal/i.test(alert) && WALLET.test(next) && ANOTHER_TRANSFER.test(next)) return false;
  if (LOOSE_END.test(alert) || WALLET.test(next) || !/\p{L}/u.test(next)) return true;
  if (LIST_LINE.test(next)) return false;
  const isMidSentence = !/[.!\d]$/.test(alert) && !/\bbal|\bid\b/i.test(alert);
  return isMidSentence || ALERT_WORDS.test(next);
}

/**
 * An alert with no balance in it, however that is worded: only its first amount is left.
 * @param {string} text @returns {string}
 */
function withoutBalance(text) {
  const first = text.search(HAS_MONEY);
  const isBalance = /\bbal(?:ance)?\b/i.test(text.slice(0, first));
  return text
    .replace(EACH_MONEY, (money, at) => (at === first && !isBalance ? money : '…'))
    .replace(BALANCE, (all, words) => (words.includes('…') ? all : `${words}…`));
}

module.exports = { MONEY, carriesOn, cutAtAlerts, isAlert, withoutBalance };

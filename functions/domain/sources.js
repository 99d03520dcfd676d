// A transaction id, a paper leaf and a provisional number each name one gift in an event. This
// gives them as keys, by which an entry finds any other that records the same gift.

const { provisionalNumber } = require('./entry');
const { readProvisionalNumber, squeeze } = require('./receiptNumbers');
const { ensure } = require('./refusal');
const { cleanText } = require('./text');

const WALLETS = 'MTN|TELECEL|VODAFONE|AIRTELTIGO|ATMONEY|MOMO|MOBILE|MONEY|CASH';
const LABELS = new RegExp(
  `^(?:${WALLETS}|FINANCIAL|TRANSACTION|TRANS|TXN|TRX|REFERENCE|REF|ID|NUMBER|NO)+`,
);
const PHONE = /^(?:0|233)?[25]\d{8}$/;
const LEAF = /^(?:NO)?([A-Z]{0,3})0*(\d{1,9})$/;

/**
 * What a network or a bank calls a transfer, however it was typed. Null for any other reference.
 * @param {?string} reference
 * @returns {?string}
 */
function transactionIdOf(reference) {
  const id = typeof reference === 'string' ? squeeze(reference).replace(LABELS, '') : '';
  // A spreadsheet drops the zeros that Telecel's ids start with.
  const bare = id.replace(/^0+/, '');
  const isId = id.length >= 9 && bare.replace(/\D/g, '').length >= 6 && !/[A-Z]{5}/.test(id);
  return isId && !PHONE.test(id) ? bare : null;
}

/**
 * `12` or `B12` for a leaf of a paper book, or `P-1A2B3C4D` for a provisional slip.
 * @type {ValueReader<string>}
 */
function readPaperNumber(typed) {
  const text = cleanText(typed);
  const slip = /^\s*P/i.test(text) && readProvisionalNumber(text.replace(/O/gi, '0'));
  if (slip) return slip;
  ensure(!/^\s*P-/i.test(text), 'slip-number-invalid');
  const [, letters, digits] = LEAF.exec(squeeze(text)) ?? [];
  ensure(digits && !/\d\D+\d/.test(text), 'leaf-unreadable', { text });
  return letters + digits;
}

/** @param {?string} paperNo @returns {boolean} */
const isSlipNumber = (paperNo) => Boolean(paperNo?.startsWith('P-'));

/**
 * @param {{ method?: ?string, reference?: ?string, paperNo?: ?string }} gift
 * @returns {string[]} whichever it has of `id:<transaction id>` and `paper:<paperNo>`
 */
function sourcesOf({ method, reference, paperNo }) {
  const transactionId = reference && method !== 'cheque' && transactionIdOf(reference);
  return [transactionId && `id:${transactionId}`, paperNo && `paper:${paperNo}`].filter(Boolean);
}

/** The keys by which an entry is found. @param {Entry} entry @returns {string[]} */
const keysHeldBy = (entry) => [provisionalNumber(entry.id), ...sourcesOf(entry)];

/**
 * The key of an entry that was typed from this one's own slip.
 * @param {{ id: string }} entry
 * @returns {string}
 */
const slipKeyOf = ({ id }) => `paper:${provisionalNumber(id)}`;

/** @param {string} key @returns {boolean} */
const isSlipKey = (key) => key.startsWith('paper:P-');

/**
 * The keys to look up: any other entry of the same gift holds one of them.
 * @param {Gift & { id: string }} entry
 * @returns {string[]}
 */
const keysSoughtBy = (entry) => [
  ...sourcesOf(entry),
  ...(isSlipNumber(entry.paperNo) ? [entry.paperNo] : []),
  slipKeyOf(entry),
];

/**
 * The leaves that are missing between the first and the last of each paper book.
 * @param {Entry[]} entries
 * @returns {string[]} such as `7` and `B9 to B12`
 */
function leafGapsOf(entries) {
  const leaves = entries
    .filter(({ paperNo }) => paperNo && !isSlipNumber(paperNo))
    .map(({ paperNo }) => LEAF.exec(paperNo))
    .map(([, letters, digits]) => ({ letters, number: Number(digits) }))
    .sort((a, b) => a.letters.localeCompare(b.letters) || a.number - b.number);
  return leaves.slice(1).flatMap(({ letters, number }, at) => {
    const [first, last] = [leaves[at].number + 1, number - 1];
    if (letters !== leaves[at].letters || first > last) return [];
    return first === last ? letters + first : `${letters}${first} to ${letters}${last}`;
  });
}

/**
 * `B13` after the leaf `B12`. Slips are in no order, so after one it is only `P-`.
 * @param {string} paperNo
 * @returns {string}
 */
const nextPaperNumber = (paperNo) =>
  isSlipNumber(paperNo) ? 'P-' : paperNo.replace(/\d+$/, (digits) => Number(digits) + 1);

module.exports = {
  isSlipKey,
  isSlipNumber,
  keysHeldBy,
  keysSoughtBy,
  leafGapsOf,
  nextPaperNumber,
  readPaperNumber,
  slipKeyOf,
  sourcesOf,
  transactionIdOf,
};

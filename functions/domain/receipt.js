// The one description of a receipt. The screen, image, PDF, slip and SMS all draw from it.

const { TIME_NOTES } = require('./clock');
const { STATUS_NAMES, describeGift, linkedNumber, numberOf } = require('./entry');
const { memberName } = require('./event');
const { GIFT_FIELDS, shownValue } = require('./giftFields');
const { pesewasInWords } = require('./money');
const { isSlipNumber } = require('./sources');
const { formatDate, formatDateTime } = require('./time');

/**
 * @typedef {object} Receipt
 * @property {string} number permanent or provisional
 * @property {boolean} isVoid
 * @property {boolean} isProvisional
 * @property {boolean} isReprint
 * @property {string[]} marks the words stamped on every copy, for those three
 * @property {?string} note explains a provisional receipt
 * @property {string} eventName
 * @property {string} contributor
 * @property {string} gift
 * @property {string} giftInWords the cedis in words, or a caption for another kind of gift
 * @property {{ label: string, value: string }[]} lines follow the gift, in order
 * @property {?string} code the verification code, once there is a permanent number
 * @property {string} link to its Verify page
 * @property {string} address where to type the number and the code
 * @property {Record<'number' | 'contributor' | 'code' | 'scan' | 'type', string>} labels
 */

const GIFT_CAPTIONS = { in_kind: 'Gift in kind', foreign: 'Foreign notes, not converted' };

/** What a receipt with no permanent number says, by its entry's status. */
const PROVISIONAL_NOTES = {
  pending_sync:
    'Your contribution is recorded, and this is your receipt. Its permanent number will follow.',
  conflict: 'Your contribution has been received. It gets a number once an organiser admits it.',
  proposed: 'This correction waits for an organiser. Until then the earlier receipt stands.',
};

const DETAILS = GIFT_FIELDS.filter(({ onReceipt }) => onReceipt);

/**
 * The Verify page's address for an entry. Printed slips carry it, so its form never changes.
 * @param {string} publicUrl with no slash at its end
 * @param {Entry} entry
 * @returns {string}
 */
function verifyLink(publicUrl, entry) {
  const query = entry.receiptNo
    ? `no=${entry.receiptNo}&code=${entry.verifyCode}`
    : `id=${entry.id}`;
  return `${publicUrl}/verify?${query}`;
}

/**
 * @param {{ entry: Entry, event: Event, publicUrl: string, reprint?: boolean }} source
 * @returns {Receipt}
 */
function describeReceipt({ entry, event, publicUrl, reprint = false }) {
  const isVoid = entry.status === 'void';
  const provisional = !entry.receiptNo && !isVoid;
  const lines = [
    ...DETAILS.map((field) => [field.label, shownValue(field, entry)]),
    ['Collector', memberName(event, entry.collectorId)],
    ['Given on', entry.givenOn && formatDate(entry.givenOn)],
    [entry.givenOn ? 'Entered' : 'Time', formatDateTime(entry.enteredAt ?? entry.givenAt)],
    [isSlipNumber(entry.paperNo) ? 'Slip' : 'Leaf', entry.paperNo],
    ['Clock', TIME_NOTES[entry.timeSource]],
    ['Status', STATUS_NAMES[entry.status]],
    ['Void reason', isVoid && entry.voidReason],
    ['Replaces', linkedNumber(entry.replacesId, entry.replacesNo)],
    ['Replaced by', linkedNumber(entry.replacedById, entry.replacedByNo)],
  ];
  return {
    number: numberOf(entry),
    isVoid,
    isProvisional: provisional,
    isReprint: reprint,
    marks: [isVoid && 'VOID', provisional && 'PROVISIONAL', reprint && 'REPRINT'].filter(Boolean),
    note: provisional ? PROVISIONAL_NOTES[entry.status] : null,
    eventName: event.name,
    contributor: entry.contributorName,
    gift: describeGift(entry),
    giftInWords: GIFT_CAPTIONS[entry.kind] ?? pesewasInWords(entry.amountPesewas),
    lines: lines.filter(([, value]) => value).map(([label, value]) => ({ label, value })),
    code: entry.verifyCode ?? null,
    link: verifyLink(publicUrl, entry),
    address: `${publicUrl.replace(/^https?:\/\//, '')}/verify`,
    labels: {
      number: 'Receipt',
      contributor: 'Received from',
      code: 'Verification code',
      scan: provisional ? 'Scan later for the permanent number' : 'Scan to verify this receipt',
      type: entry.verifyCode ? 'or type its number and code at' : 'or type its number at',
    },
  };
}

module.exports = { describeReceipt, verifyLink };

// A receipt, a closing slip or a test slip, as the ESC/POS bytes that a thermal printer takes.

import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { toPlainLetters } from '../../functions/domain/names';

/** Letters in a line, by paper width in millimetres: 384 or 576 dots, at 12 to a letter. */
export const PAPER_COLUMNS = { 58: 32, 80: 48 };

const LABEL_COLUMNS = 12;
const UNPRINTABLE = '(cannot be printed)';
const QR = { model: 2, size: 6, errorlevel: 'm' };

// The encoder centres with spaces. The printer's own command is right even on the wrong paper.
const LEFT = [0x1b, 0x61, 0];
const CENTRE = [0x1b, 0x61, 1];

function printable(text) {
  const plain = toPlainLetters(text);
  return plain === text || /[a-z\d]/i.test(plain) ? plain : UNPRINTABLE;
}

function startSlip(paperMm) {
  // The feed carries the last line past the cutter or the tear bar.
  const options = { columns: PAPER_COLUMNS[paperMm], newline: '\n', feedBeforeCut: 4 };
  return new ReceiptPrinterEncoder(options).initialize().raw(CENTRE);
}

const rule = (slip) => slip.line('-'.repeat(slip.columns));

const strong = (slip, text, { width = 1, height = 1 } = {}) =>
  slip.bold(true).size(width, height).line(text).size(1, 1).bold(false);

/** Each mark is a black band across the paper. */
function stamp(slip, marks) {
  const room = slip.columns / 2;
  for (const mark of marks) {
    const band = mark.padStart((room + mark.length) / 2).padEnd(room);
    strong(slip.invert(true), band, { width: 2, height: 2 }).invert(false);
  }
}

/**
 * Marks print at both ends, so tearing one off leaves the other.
 * @param {Receipt} receipt @param {58 | 80} paperMm @returns {Uint8Array}
 */
export function receiptBytes(receipt, paperMm) {
  const { labels } = receipt;
  const slip = startSlip(paperMm);
  const gift = printable(receipt.gift);

  stamp(slip, receipt.marks);
  if (receipt.note) rule(slip.line(receipt.note));
  strong(slip, printable(receipt.eventName));
  slip.line(`${labels.number} ${printable(receipt.number)}`);
  rule(slip);

  slip.line(labels.contributor);
  strong(slip, printable(receipt.contributor));
  strong(slip, gift, { width: gift.length * 2 <= slip.columns ? 2 : 1, height: 2 });
  slip.line(receipt.giftInWords);
  rule(slip);

  slip.raw(LEFT).table(
    [{ width: LABEL_COLUMNS }, { width: slip.columns - LABEL_COLUMNS }],
    receipt.lines.map(({ label, value }) => [label, printable(value)]),
  );
  rule(slip.raw(CENTRE));

  stamp(slip, receipt.marks);
  if (receipt.code) strong(slip.line(labels.code), receipt.code, { width: 2 });
  slip.newline().qrcode(receipt.link, QR).line(labels.scan).line(labels.type).line(receipt.address);
  return slip.cut('partial').encode();
}

/** @param {ClosingSlip} closing @param {58 | 80} paperMm @returns {Uint8Array} */
export function closingSlipBytes(closing, paperMm) {
  const slip = startSlip(paperMm);
  const pairs = (width, rows) =>
    slip.table([{ width }, { width: slip.columns - width, align: 'right' }], rows);

  stamp(slip, [closing.title.toUpperCase(), ...closing.marks]);
  strong(slip, printable(closing.collector));
  rule(slip.line(printable(closing.eventName)));

  const widestSum = Math.max(0, ...closing.lines.map(([, sum]) => sum.length));
  pairs(slip.columns - widestSum - 1, closing.lines);
  if (closing.inHand) strong(rule(slip).line(closing.inHand[0]), closing.inHand[1], { height: 2 });
  rule(slip);
  closing.notes.forEach((note) => slip.line(note));
  rule(slip);

  strong(slip, closing.unsyncedTitle).raw(LEFT);
  for (const { number, gift, details } of closing.unsynced) {
    pairs(LABEL_COLUMNS, [[number, printable(gift)]]).line(details.map(printable).join(', '));
  }
  return slip.cut('partial').encode();
}

/**
 * A short slip that shows whether the paper width is right and the printer can draw a QR code.
 * @param {58 | 80} paperMm @param {string} link @returns {Uint8Array}
 */
export function testSlipBytes(paperMm, link) {
  const slip = startSlip(paperMm);
  stamp(slip, ['TEST PRINT']);
  strong(slip, `Nkae, ${paperMm} mm paper`);
  return slip
    .line('This is not a receipt.')
    .newline()
    .line(`<${'-'.repeat(slip.columns - 2)}>`)
    .line('The arrow should fill one line. If not, choose the other width.')
    .newline()
    .qrcode(link, QR)
    .line('A QR code should show above.')
    .cut('partial')
    .encode();
}

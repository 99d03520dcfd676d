// The printer's bytes, read back as a printer would read them.

import * as fc from 'fast-check';
import { decodeSlip } from '../../dev/standIns/decodeSlip';
import { PAPER_COLUMNS, receiptBytes, testSlipBytes } from '../../src/documents/escpos';
import { PUBLIC_URL, aReceipt, anEvent, inKind, voided } from '../support/books';

const RUNS = { seed: 2027, numRuns: 40 };

const linesOf = (slip) => slip.filter((block) => 'text' in block);
const textsOf = (slip) => linesOf(slip).map(({ text }) => text.trim().replace(/ +/g, ' '));
const blocksOf = (slip) => slip.filter((block) => !('text' in block));
const widestOf = (slip) => Math.max(...linesOf(slip).map(({ text, width }) => text.length * width));
const everywhere = (text) =>
  aReceipt(
    { ...inKind(text), contributorName: text, note: text },
    { event: anEvent({ name: text }) },
  );

describe.each([58, 80])('on %i mm paper', (paperMm) => {
  const columns = PAPER_COLUMNS[paperMm];
  const print = (receipt) => decodeSlip(receiptBytes(receipt, paperMm));

  test('a slip says all that the receipt does, in plain letters', () => {
    const slip = print(aReceipt({ contributorName: 'Kɔfi Ɛdem', note: 'GH₵ 20 to follow' }));
    expect(textsOf(slip).filter((text) => /\w/.test(text))).toEqual([
      'Funeral of Ama Owusuaa',
      'Receipt AMA-2027-00001',
      'Received from',
      'Kofi Edem',
      'GHS 50.00',
      'Fifty Ghana Cedis Only',
      'Method Cash',
      'Note GHS 20 to follow',
      'Collector Adwoa Asante',
      'Time 7 Jan 2027, 09:00',
      'Status Recorded',
      'Verification code',
      '7K2M9Q',
      'Scan to verify this receipt',
      'or type its number and code at',
      'nkae.example/verify',
    ]);
    expect(blocksOf(slip)).toEqual([
      { qr: `${PUBLIC_URL}/verify?no=AMA-2027-00001&code=7K2M9Q` },
      { cut: true },
    ]);
  });

  test('the largest amount is one large centred line', () => {
    expect(print(aReceipt({ amountPesewas: 100_000_000 }))).toContainEqual({
      text: 'GHS 1,000,000.00',
      bold: true,
      width: 2,
      height: 2,
      invert: false,
      align: 'center',
    });
  });

  test.each([
    [[], aReceipt()],
    [['PROVISIONAL'], aReceipt({ receiptSeq: null })],
    [['VOID', 'REPRINT'], aReceipt(voided('Wrong amount'), { reprint: true })],
  ])('the marks %j are black bands at both ends', (marks, receipt) => {
    const bands = print(receipt).filter(({ invert }) => invert);
    expect(textsOf(bands)).toEqual([...marks, ...marks]);
    for (const { text, width, height } of bands)
      expect([text.length * width, height]).toEqual([columns, 2]);
  });

  test('a provisional slip has no code, and its QR carries the id', () => {
    const slip = print(aReceipt({ receiptSeq: null }));
    expect(textsOf(slip)).not.toContain('Verification code');
    expect(textsOf(slip).join(' ')).toMatch(
      /Your contribution is recorded, and this is your receipt.*or type its number at nkae.example\/verify/,
    );
    expect(blocksOf(slip)[0].qr).toMatch(/\/verify\?id=abcdef12-/);
  });

  test.each(['李明', '李 (明)', '🙏'])('%s gets a stand-in', (contributorName) => {
    const texts = textsOf(print(aReceipt({ contributorName })));
    expect(texts[texts.indexOf('Received from') + 1]).toBe('(cannot be printed)');
  });

  test('long text wraps and loses nothing', () => {
    const words = fc.array(fc.stringMatching(/^q[a-z-]{3,70}$/, { size: 'large' }), {
      minLength: 2,
      maxLength: 5,
    });
    fc.assert(
      fc.property(words, (typed) => {
        const slip = print(everywhere(typed.join(' ')));
        const printed = textsOf(slip).join('').replace(/ /g, '');
        expect(printed.split(typed.join('')).length - 1).toBe(4);
        expect(widestOf(slip)).toBe(columns);
      }),
      RUNS,
    );
  });

  test('no text becomes a command or a question mark', () => {
    const commands = fc.constantFrom('\x1b@', '\x1dV\x00', '\x1bp\x00\x19', '\x1dB\x01', '\r\n');
    const unit = fc.oneof(commands, fc.string({ unit: 'binary' }), fc.stringMatching(/^\w+$/));
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const receipt = everywhere(text);
        const slip = print(receipt);
        expect(blocksOf(slip)).toEqual([{ qr: receipt.link }, { cut: true }]);
        expect(slip.filter(({ invert }) => invert)).toEqual([]);
        expect(textsOf(slip).join('')).not.toContain('?');
      }),
      RUNS,
    );
  });

  test('the test slip spans the paper and has a QR', () => {
    const slip = decodeSlip(testSlipBytes(paperMm, PUBLIC_URL));
    expect(textsOf(slip)).toContain('This is not a receipt.');
    expect(textsOf(slip).find((text) => text.startsWith('<'))).toHaveLength(columns);
    expect(blocksOf(slip)).toEqual([{ qr: PUBLIC_URL }, { cut: true }]);
  });
});

describe('the decoder', () => {
  const decode = (text) => decodeSlip(Buffer.from(text, 'latin1'));

  test('keeps a style until it is changed or the printer is reset', () => {
    const style = { bold: true, width: 2, height: 3, invert: true, align: 'right' };
    expect(decode('\x1ba\x02\x1bE\x01\x1d!\x12\x1dB\x01a\nb\n\x1b@c\n')).toEqual([
      { text: 'a', ...style },
      { text: 'b', ...style },
      { text: 'c', bold: false, width: 1, height: 1, invert: false, align: 'left' },
    ]);
  });

  test.each([
    ['unknown command', '\x1bp\x00\x19\x19'],
    ['unknown setting', '\x1ba\x07'],
    ['unknown character', 'K\x94fi\n'],
    ['unknown QR function', '\x1d(k\x03\x001Q0'],
    ['unfinished command', '\x1d(k\x09\x001P0'],
    ['unfinished line', 'Kofi'],
    ['command in the middle of a line', 'Kofi\x1dV\x00'],
    ['two styles in one line', 'Ko\x1bE\x01fi\n'],
  ])('refuses: %s', (fault, text) => {
    expect(() => decode(text)).toThrow(fault);
  });
});

// A collector's closing slip: its figures, the printer's bytes and the page.

import * as fc from 'fast-check';
import { decodeSlip } from '../../dev/standIns/decodeSlip';
import { handsOf } from '../../functions/domain/accounts/parties';
import { LIMITS } from '../../functions/domain/limits';
import { collectionsOf } from '../../functions/domain/reckoning';
import { closingSlipHtml, describeClosing } from '../../src/documents/closingSlip';
import { PAPER_COLUMNS, closingSlipBytes } from '../../src/documents/escpos';
import {
  BANK,
  MORNING,
  aBook,
  aCorrection,
  aHandover,
  aPayment,
  anEntry,
  anEvent,
  anExpense,
  foreign,
  inKind,
  voided,
} from '../support/books';
import { textOf } from './readStatement';

const EVENING = MORNING + 9 * 3_600_000;

const unsynced = (start, fields) => anEntry({ id: `${start}-0000`, receiptSeq: null, ...fields });

const slipOf = ({ entries = [], moves = [], ...source }) =>
  describeClosing({
    event: anEvent(),
    collections: collectionsOf(aBook({ entries, moves }), 'agentA'),
    hasEntries: true,
    hasMoves: true,
    checkedAt: MORNING,
    clock: { time: EVENING, source: null },
    ...source,
  });

const DAY = {
  entries: [
    ...aCorrection({ amountPesewas: 50000 }, { amountPesewas: 5000 }),
    anEntry({ receiptSeq: 2, ...foreign('GBP', 10000) }),
    anEntry({ receiptSeq: 3, ...voided('Entered twice') }),
    anEntry({ receiptSeq: 4, collectorId: 'agentB', recordedById: 'agentB' }),
    anEntry({ receiptSeq: null, status: 'conflict', revision: 9, amountPesewas: 900 }),
    unsynced('0000000a', { amountPesewas: 7000, contributorName: 'Kɔfi Ɛdem', givenTo: 'Widow' }),
    unsynced('0000000b', { amountPesewas: 4500, method: 'mobile_money' }),
    unsynced('0000000c', inKind('A goat')),
    unsynced('0000000d', voided('Entered twice')),
  ],
  moves: [
    aHandover({ amountPesewas: 20000 }),
    aHandover({ amountPesewas: 3000, status: 'waiting' }),
    aHandover({ amountPesewas: 100, status: 'disputed' }),
    aHandover(voided('Counted twice')),
  ],
};

/** A slip with the text in every place that a user's words can reach. */
const everywhere = (text) =>
  slipOf({
    event: anEvent({ name: text, roster: { agentA: { name: text } } }),
    entries: [unsynced('0000000a', { ...inKind(text), contributorName: text, givenTo: text })],
  });

describe('the figures', () => {
  test('count unsynced gifts under their own methods, and leave out what does not count', () => {
    expect(slipOf(DAY)).toMatchObject({
      collector: 'Adwoa Asante',
      marks: [],
      lines: [
        ['Cash (2)', 'GHS 570.00'],
        ['Mobile money (1)', 'GHS 45.00'],
        ['Notes (1)', 'GBP 100.00'],
        ['Gifts in kind', '1'],
        ['Conflicts (1)', 'GHS 9.00'],
        ['Handed over', 'GHS 231.00'],
      ],
      inHand: ['Cash in hand', 'GHS 339.00'],
      notes: [
        'Also in hand: GBP 100.00.',
        'GHS 30.00 of the handovers is not yet confirmed.',
        'GHS 1.00 of the handovers is disputed.',
        'Contributions that count until an organiser answers a request: 1.',
        'Conflicts are outside the other figures.',
        'Made 7 Jan 2027, 18:00.',
        'It has what other phones had sent by 7 Jan 2027, 09:00.',
      ],
      unsyncedTitle: 'Only on this phone: 4',
    });
  });

  test('follow cash that was received or paid out, and keep cheques and notes apart', () => {
    const [from, to] = ['organiser', 'agentA'].map(handsOf);
    const slip = slipOf({
      entries: [
        anEntry({ amountPesewas: 90000 }),
        anEntry({ receiptSeq: 2, amountPesewas: 70000, method: 'cheque' }),
        anEntry({ receiptSeq: 3, ...foreign('GBP', 50000) }),
      ],
      moves: [
        aHandover({ from, to, amountPesewas: 10000 }),
        aPayment(anExpense({ amountPesewas: 40000 }), { from: to }),
        aHandover({ to: BANK, amountPesewas: 5000, chequesPesewas: 20000 }),
        aHandover({ amountPesewas: null, foreign: { GBP: 10000 } }),
      ],
    });
    expect(slip.lines.slice(3)).toEqual([
      ['Received', 'GHS 100.00'],
      ['Handed over', 'GHS 50.00'],
      ['Paid out', 'GHS 400.00'],
    ]);
    expect(slip.inHand).toEqual(['Cash in hand', 'GHS 550.00']);
    expect(slip.notes[0]).toBe('Also in hand: GHS 500.00 in cheques, GBP 400.00.');
  });

  test('of an empty day are zero', () => {
    expect(slipOf({})).toMatchObject({
      lines: [
        ['Cash (0)', 'GHS 0.00'],
        ['Handed over', 'GHS 0.00'],
      ],
      inHand: ['Cash in hand', 'GHS 0.00'],
      unsyncedTitle: 'Only on this phone: none',
    });
  });

  test('say when more was given out than was held', () => {
    expect(slipOf({ moves: [aHandover()] }).inHand).toEqual([
      'Gave out more than was held',
      'GHS 50.00',
    ]);
  });

  test.each([
    ['hasEntries', ['Handed over']],
    ['hasMoves', ['Cash (1)']],
  ])(
    'are left out where the book is not whole (%s), but unsynced gifts are not',
    (part, labels) => {
      const slip = slipOf({ entries: [unsynced('0000000a')], [part]: false });
      expect(slip).toMatchObject({
        marks: ['INCOMPLETE'],
        inHand: null,
        unsynced: [{ number: 'P-0000000A' }],
      });
      expect(slip.lines.map(([label]) => label)).toEqual(labels);
      expect(closingSlipHtml(slip)).toMatch(/class="mark">INCOMPLETE.*lacks part of the books/s);
      expect(closingSlipHtml(slip)).not.toMatch(/Cash in hand|null/);
    },
  );

  test('come with a word about a wrong clock', () => {
    const { notes } = slipOf({ clock: { time: EVENING, source: 'corrected' }, checkedAt: null });
    expect(notes).toEqual(['Made 7 Jan 2027, 18:00.', expect.stringContaining('clock was wrong')]);
  });
});

describe.each([58, 80])('on %i mm paper', (paperMm) => {
  /** The slip's lines, once it is known to fit the paper and to end with one cut. */
  function print(closing) {
    const slip = decodeSlip(closingSlipBytes(closing, paperMm));
    const lines = slip.filter((block) => 'text' in block);
    expect(slip.filter((block) => !('text' in block))).toEqual([{ cut: true }]);
    expect(Math.max(...lines.map(({ text, width }) => text.length * width))).toBe(
      PAPER_COLUMNS[paperMm],
    );
    const tidy = ({ text }) => text.trim().replace(/ +/g, ' ');
    return {
      texts: lines.map(tidy).filter((text) => /\w/.test(text)),
      bands: lines.filter(({ invert }) => invert).map(tidy),
    };
  }

  test('it has every figure, and each unsynced gift by its provisional number', () => {
    const closing = slipOf(DAY);
    expect(print(closing).texts.join(' ')).toBe(
      [
        'CLOSING SLIP Adwoa Asante Funeral of Ama Owusuaa',
        ...closing.lines.flat(),
        'Cash in hand GHS 339.00',
        ...closing.notes,
        'Only on this phone: 4',
        'P-C0FFEE01 GHS 50.00 Kofi Mensah, for AMA-2027-00001, correction not yet granted',
        'P-0000000A GHS 70.00 Kofi Edem, to Widow',
        'P-0000000B GHS 45.00 Kofi Mensah, Mobile money',
        'P-0000000C A goat Kofi Mensah',
      ].join(' '),
    );
  });

  test('the largest sums stay on one line with their currency', () => {
    const largest = { amountPesewas: LIMITS.pesewas };
    const entries = Array.from({ length: 240 }, (_, at) =>
      anEntry({ receiptSeq: at + 1, ...largest, method: at % 2 ? 'cash' : 'mobile_money' }),
    );
    const { texts } = print(
      slipOf({
        entries: [...entries, unsynced('0000000a', largest)],
        moves: [aHandover({ amountPesewas: LIMITS.bulkPesewas })],
      }),
    );
    expect(texts).toEqual(
      expect.arrayContaining([
        'Cash (121) GHS 121,000,000.00',
        expect.stringMatching(/^Mobile money( \(120\))? GHS 120,000,000.00$/),
        'Handed over GHS 100,000,000.00',
        'GHS 21,000,000.00',
        'P-0000000A GHS 1,000,000.00',
      ]),
    );
    expect(texts.join(' ')).toContain('(120)');
  });

  test('an incomplete slip has a black band that says so, and no cash in hand', () => {
    const { texts, bands } = print(slipOf({ ...DAY, hasMoves: false }));
    expect(bands).toEqual(['CLOSING SLIP', 'INCOMPLETE']);
    expect(texts).not.toContain('Cash in hand');
  });

  test.each(['李明', '李 (明)', '🙏'])('the name %s gets a stand-in', (contributorName) => {
    const entries = [unsynced('0000000a', { contributorName, method: 'cheque' })];
    expect(print(slipOf({ entries })).texts.slice(-2)).toEqual([
      'P-0000000A GHS 50.00',
      '(cannot be printed), Cheque',
    ]);
  });

  test('long text wraps and loses nothing', () => {
    const words = ['Nana', 'q'.repeat(70), 'Owusu-Ansah', 'z'.repeat(30)];
    const printed = print(everywhere(words.join(' ')))
      .texts.join('')
      .replace(/ /g, '');
    expect(printed.split(words.join('')).length - 1).toBe(5);
  });

  test('no text becomes a command or a question mark', () => {
    const commands = fc.constantFrom('\x1b@', '\x1dV\x00', '\x1bp\x00\x19', '\x1dB\x01', '\r\n');
    const unit = fc.oneof(commands, fc.string({ unit: 'binary' }), fc.stringMatching(/^\w+$/));
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const { texts, bands } = print(everywhere(text));
        expect(bands).toEqual(['CLOSING SLIP']);
        expect(texts.join('')).not.toContain('?');
      }),
      { seed: 2027, numRuns: 40 },
    );
  });
});

describe('the page', () => {
  test('says all that the slip does, with ɛ and ɔ as typed, and loads nothing', () => {
    const closing = slipOf(DAY);
    const html = closingSlipHtml(closing);
    expect(textOf(html.replace('</span><span>', ' | ')).trim().split('\n')).toEqual([
      'Closing slip',
      'Adwoa Asante',
      'Funeral of Ama Ɔwusuaa',
      ...closing.lines.map((line) => line.join(' | ')),
      'Cash in hand | GHS 339.00',
      ...closing.notes,
      'Only on this phone: 4',
      'P-C0FFEE01 | Kofi Mensah, for AMA-2027-00001, correction not yet granted | GHS 50.00',
      'P-0000000A | Kɔfi Ɛdem, to Widow | GHS 70.00',
      'P-0000000B | Kofi Mensah, Mobile money | GHS 45.00',
      'P-0000000C | Kofi Mensah | A goat',
    ]);
    expect(html).not.toMatch(/src=|url\(|@import|<link|<script/);
  });

  test('takes typed text as nothing but text', () => {
    const tagsOf = (html) => html.match(/<\/?\w+/g);
    const html = closingSlipHtml(everywhere('</title><b>"Ama"</b>\u202e\x00'));
    expect(tagsOf(html)).toEqual(tagsOf(closingSlipHtml(everywhere('Ama'))));
    expect(html.match(/&lt;b&gt;&quot;Ama&quot;&lt;\/b&gt;/g)).toHaveLength(6);
    expect(html).not.toMatch(/[\u202e\x00]/);
  });
});

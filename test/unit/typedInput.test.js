// Amounts, phones and names as people type them.

import * as fc from 'fast-check';
import { parse } from '../../functions/domain/fields';
import { formatMoney, pesewasInWords, toPesewas } from '../../functions/domain/money';
import { searchKey, toPlainLetters } from '../../functions/domain/names';
import { formatPhone, toE164 } from '../../functions/domain/phone';
import { Refusal } from '../../functions/domain/refusal';
import { schemas } from '../../functions/domain/schemas';
import { readSenderName } from '../../functions/domain/senderName';
import { cleanText } from '../../functions/domain/text';
import { formatDateTime } from '../../functions/domain/time';
import cases from '../cases/typed-input.json';

const SEEDED = { seed: 1, numRuns: 500 };
const anyText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'ɔƐ₵ 3)(.,05e\u0301\n'),
  ),
});

/** The value, or `!code` for a refusal. */
function outcome(read, typed) {
  try {
    return read(typed);
  } catch (error) {
    if (error instanceof Refusal) return `!${error.code}`;
    throw error;
  }
}

describe.each(Object.entries({ toPesewas, pesewasInWords, toE164, toPlainLetters }))(
  '%s',
  (name, read) => {
    test.each(cases[name])('%j gives %j', (typed, right) => {
      expect(outcome(read, typed)).toEqual(right ?? expect.stringMatching(/^!(amount|phone)-/));
    });
  },
);

test.each([
  ['Ghc50/=', 5000],
  ['50 Ghana cedis only', 5000],
  ['GHS. 50', 5000],
  ['₵ 1\u202f250.5', 125050],
  ['５０', 5000],
  ['50.', 5000],
  ['50p', 50],
  ['GH¢ 50.50p', 5050],
  ['5 cedis 5 pesewas', 505],
  ['GHS.50', '!amount-separators'],
  ['GHS 50p', '!amount-not-a-number'],
  ['0,500', '!amount-separators'],
  ['50 50', '!amount-separators'],
  ['1,00,000', '!amount-separators'],
  ['1.000', '!amount-too-precise'],
  ['2k', '!amount-not-a-number'],
  ['50 pounds', '!amount-other-currency'],
  ['0.00', '!amount-too-small'],
  ['9'.repeat(400), '!amount-too-large'],
])('the amount %j gives %j', (typed, right) => expect(outcome(toPesewas, typed)).toBe(right));

test.each([
  ['00233241234567', '+233241234567'],
  ['+2330241234567', '+233241234567'],
  ['(+233) 24-123-4567', '+233241234567'],
  ['Tel: 024.123.4567', '+233241234567'],
  ['0044 7400 123456', '+447400123456'],
  ['024123456', '!phone-too-short'],
  ['07400123456', '!phone-too-long'],
  ['O241234567', '!phone-letters'],
  ['0241234567 ext 2', '!phone-letters'],
  ['0241234567, 0201234567', '!phone-several'],
  ['0141234567', '!phone-invalid'],
])('the phone %j gives %j', (typed, right) => expect(outcome(toE164, typed)).toBe(right));

test.each([
  ...cases.sameSearchKey,
  ['K)fi (Tema)', 'Kofi Tema'],
  ['(K)fi)', 'Kɔfi'],
  ['Ama & Sons', 'ama and sons'],
  ['Kͻfi Sεε', 'kofi s33'],
])('%j and %j are one name', (a, b) => expect(searchKey(a)).toBe(searchKey(b)));

test.each([...cases.differentSearchKey, ['3rd Battalion', 'Erd Battalion'], ['王伟', '李娜']])(
  '%j and %j are two names',
  (a, b) => expect(searchKey(a)).not.toBe(searchKey(b)),
);

test.each([
  ['AMAFUNERAL', 'AMAFUNERAL'],
  ['Grace40', 'Grace40'],
  ['Momodu', 'Momodu'],
  ['Bankole', 'Bankole'],
  ['AB', '!sender-length'],
  ['ABCDEFGHIJKL', '!sender-length'],
  ['40Days', '!sender-start'],
  ['Ama Funeral', '!sender-characters'],
  ...['MTN', 'M0M0', 'MoMoPay', 'GCBBank', 'Ecobank', 'GRA', 'ECGGhana', 'Telecel1'].map((name) => [
    name,
    '!sender-reserved',
  ]),
])('the sender name %j gives %j', (typed, right) =>
  expect(outcome(readSenderName, typed)).toBe(right),
);

test.each([
  ['Kofi\r\n\tMensah\u001b\u202e ', 'Kofi Mensah'],
  ['Adjo\u0301a', 'Adjóa'],
  [' \u200b ', '!name-empty'],
  ['?!', '!name-no-letters'],
  ['a'.repeat(121), '!text-too-long'],
])('the name %j gives %j', (displayName, right) => {
  expect(outcome(() => parse(schemas.profile, { displayName }).displayName)).toBe(right);
});

test('any amount reads back from how it is shown', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100_000_000 }),
      (pesewas) => toPesewas(formatMoney(pesewas)) === pesewas,
    ),
    SEEDED,
  );
});

test('any text gives a value or a refusal, is clean after one cleaning, and prints in plain letters', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(String(outcome(toPesewas, text))).toMatch(/^(\d+|!amount-.*)$/);
      expect(outcome(toE164, text)).toMatch(/^(\+\d+|!phone-.*)$/);
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
      expect(toPlainLetters(text)).toMatch(/^[ -Z_a-z]*$/);
    }),
    SEEDED,
  );
});

test('money, phones and times read as they do in Ghana', () => {
  expect([formatMoney(125050), formatMoney(-5)]).toEqual(['GHS 1,250.50', 'GHS -0.05']);
  expect(['+233241234567', '+447400123456'].map(formatPhone)).toEqual([
    '024 123 4567',
    '+44 7400 123456',
  ]);
  expect(formatDateTime(Date.UTC(2027, 0, 7, 0, 5))).toBe('7 Jan 2027, 00:05');
});

// Foreign notes, gifts in kind and lists of names, as people type them.

import { isLargeForeign } from '../../functions/domain/currencies';
import { describeGift } from '../../functions/domain/entry';
import { parse } from '../../functions/domain/fields';
import { formValuesOf } from '../../functions/domain/giftFields';
import { schemas } from '../../functions/domain/schemas';

const BLANK = formValuesOf({ contributorName: 'Efua Quaye', collectorId: 'agentA' });

const read = (typed) => describeGift(parse(schemas.entry, { ...BLANK, ...typed }));
const notes = (foreignAmount, foreignCurrency) =>
  read({ kind: 'foreign', foreignAmount, foreignCurrency });

describe('foreign notes', () => {
  test.each([
    ['£100', '', 'GBP 100.00'],
    ['£100', 'GBP', 'GBP 100.00'],
    [' £ 1,250.50 ', '', 'GBP 1,250.50'],
    ['100 pounds', '', 'GBP 100.00'],
    ['gbp100', '', 'GBP 100.00'],
    ['￡１００', '', 'GBP 100.00'],
    ['50€', '', 'EUR 50.00'],
    ['$20', '', 'USD 20.00'],
    ['US$20', '', 'USD 20.00'],
    ['USD $20', '', 'USD 20.00'],
    ['$20', 'CAD', 'CAD 20.00'],
    ['C$20', '', 'CAD 20.00'],
    ['$20 CAD', '', 'CAD 20.00'],
    ['20 Canadian dollars', '', 'CAD 20.00'],
    ['20 Australian dollars', '', 'AUD 20.00'],
    ['10 000 FCFA', '', 'XOF 10,000.00'],
    ['₦5,000', '', 'NGN 5,000.00'],
    ['200 kr', 'SEK', 'SEK 200.00'],
  ])('typed as %j with %j chosen are %s', (typed, chosen, gift) => {
    expect(notes(typed, chosen)).toBe(gift);
  });

  test.each([
    ['100', '', 'choice-missing'],
    ['£100', 'USD', 'currency-differs'],
    ['20 Canadian dollars', 'USD', 'currency-differs'],
    ['200 kr', '', 'choice-missing'],
    ['GHS 100', 'GBP', 'amount-not-a-number'],
    ['£', 'GBP', 'amount-not-a-number'],
    ['£0', '', 'amount-too-small'],
    ['€1.000,50', '', 'amount-separators'],
  ])('typed as %j with %j chosen are refused as %s', (typed, chosen, code) => {
    expect(() => notes(typed, chosen)).toThrow(code);
  });

  test('are asked about when they are worth very much', () => {
    const large = ['USD', 'NGN'].map((currency) => isLargeForeign(100_000_00, currency));
    expect([...large, isLargeForeign(200_00, 'GBP')]).toEqual([true, false, false]);
  });
});

test('an amount beside a gift in kind is kept', () => {
  expect(read({ kind: 'in_kind', item: 'A goat', amountPesewas: '70' })).toBe('GHS 70.00 + A goat');
  expect(read({ kind: 'in_kind', item: 'A goat' })).toBe('A goat');
});

describe('names for a levy', () => {
  const PHONE = '+233241234567';
  const people = (text) =>
    parse(schemas.levies, { kind: 'levy', amountPesewas: '200', people: text }).people;

  test.each([
    ['Kɔfi Mensah', 'Kɔfi Mensah', undefined],
    ['12. Kofi Mensah', 'Kofi Mensah', undefined],
    ['• Kofi Owusu-Ansah,', 'Kofi Owusu-Ansah', undefined],
    ['3) Kofi - 024 123 4567', 'Kofi', PHONE],
    ['Kofi\t+233 24 123 4567', 'Kofi', PHONE],
    ['Kofi (0241234567)', 'Kofi', PHONE],
    ['Kofi (+233 24 123 4567)', 'Kofi', PHONE],
    ['Kofi (London) (024) 123-4567', 'Kofi (London)', PHONE],
    ['1993 Year Group', '1993 Year Group', undefined],
    ['Old Students 1990-1995', 'Old Students 1990-1995', undefined],
    ['Old Students (1990-95) 0241234567', 'Old Students (1990-95)', PHONE],
    ['Class of 1998 0241234567', 'Class of 1998', PHONE],
    ['Kofi 024 1998 567', 'Kofi', '+233241998567'],
    ['Kofi 024 123 2015', 'Kofi', '+233241232015'],
  ])('%j is %s, %s', (line, contributorName, contributorPhone) => {
    expect(people(line)).toEqual([{ contributorName, contributorPhone }]);
  });

  test('pass over empty lines, and a line that cannot be read is named', () => {
    expect(people('Ama\r\n\r\n4.\nKofi\n')).toHaveLength(2);
    expect(() => people(' \n')).toThrow('name-empty');
    for (const line of ['Kofi 024 123', '0241234567']) {
      expect(() => people(`Ama\n\n${line}`)).toThrow(
        expect.objectContaining({ code: 'line-unreadable', params: { line: 3 } }),
      );
    }
  });
});

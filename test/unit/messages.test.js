// The wording of text messages.

import * as fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { describeReceipt } from '../../functions/domain/receipt';
import { THANKS_WORDINGS, receiptMessage, thanksMessage } from '../../functions/domain/messages';
import { anEntry, anEvent } from '../support/books';

const LONGEST_URL = `https://${'a'.repeat(80)}`;

const receiptOf = (fields, name = 'Funeral of Ama', publicUrl = 'https://nkae.example') =>
  describeReceipt({
    entry: anEntry({ verifyCode: '7K2M9Q', receiptNo: 'AMA-2027-00001', ...fields }),
    event: anEvent({ name }),
    publicUrl,
  });

function expectTwoSegments(text) {
  const { encodingName, segmentsCount } = new SegmentedMessage(text);
  expect(encodingName).toBe('GSM-7');
  expect(segmentsCount).toBeLessThanOrEqual(2);
}

test('a receipt has the event, amount, number, code and link, in plain letters', () => {
  expect(receiptMessage(receiptOf({ contributorName: 'Kɔfi Ɛdem', amountPesewas: 125050 }))).toBe(
    'Receipt AMA-2027-00001: GHS 1,250.50 from Kofi Edem for Funeral of Ama is received with thanks. ' +
      'Code 7K2M9Q. https://nkae.example/verify?no=AMA-2027-00001&code=7K2M9Q',
  );
});

test('a corrected receipt names the one that it replaces', () => {
  expect(receiptMessage(receiptOf({ receiptNo: 'AMA-2027-00002' }), 'AMA-2027-00001')).toMatch(
    /^Corrected receipt AMA-2027-00002 replaces AMA-2027-00001: GHS 50.00 from Kofi Mensah/,
  );
});

test('the longest names, in any script, still fit two GSM-7 segments with the whole link and amount', () => {
  const long = (length) =>
    fc.string({ unit: fc.constantFrom(...'Wɔŋ€[|₵’ 🙏王.'), minLength: length, maxLength: length });
  const gift = fc.oneof(
    fc.constant({ amountPesewas: 100_000_000 }),
    long(120).map((item) => ({ kind: 'in_kind', item })),
  );
  fc.assert(
    fc.property(
      long(120),
      long(80),
      gift,
      fc.constantFrom('recorded', 'void'),
      fc.constantFrom(null, 'AMA-2027-99999'),
      (contributorName, name, given, status, corrects) => {
        const receipt = receiptOf(
          { ...given, contributorName, status, receiptNo: 'AMA-2027-100000' },
          name,
          LONGEST_URL,
        );
        const text = receiptMessage(receipt, corrects);
        expectTwoSegments(text);
        expect(text.endsWith(` ${receipt.link}`)).toBe(true);
        if (!given.kind) expect(text).toContain('GHS 1,000,000.00');
        THANKS_WORDINGS.forEach((wording) => expectTwoSegments(thanksMessage({ name }, wording)));
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  'Pay at http://evil.example/x now',
  'www.evil.example',
  'evil.example/x',
  'ｅｖｉｌ．ｅｘａｍｐｌｅ',
  'Go to 203.0.113.9/x',
])('the name %j brings no link into a message', (name) => {
  const receipt = receiptOf({ contributorName: name }, name);
  for (const text of [
    receiptMessage(receipt).replace(receipt.link, ''),
    thanksMessage({ name }, 'family'),
  ]) {
    expect(text).not.toMatch(/:\/\/|\w\.[a-z]|\d\.\d+\.\d/i);
  }
});

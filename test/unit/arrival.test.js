// How the server reads what a phone uploaded, and that whatever it keeps is safe to show.

import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { GIFT_FIELDS } from '../../functions/domain/giftFields';
import { describeReceipt } from '../../functions/domain/receipt';
import { readArrival } from '../../functions/src/entries/arrival';
import { entriesCsv } from '../../src/documents/csv';
import { receiptHtml } from '../../src/documents/receiptHtml';
import { MORNING, PUBLIC_URL, anEntry, anEvent, foreign, inKind } from '../support/books';
import { readStatement } from './readStatement';

const event = anEvent();

const arrivalOf = (sent) =>
  readArrival({ now: () => MORNING }, event, { ...anEntry(), givenAt: null, ...sent });

const keptAsConflict = (sent) => ({
  ...anEntry({ receiptSeq: null, status: 'conflict', conflictReason: 'malformed', ...sent }),
  ...arrivalOf(sent).fields,
});

test.each([
  { contributorPhone: '+233000000000' },
  { contributorPhone: '+999123456' },
  { givenTo: 'Nobody listed' },
  { contributorName: '🙏' },
  { note: 'a'.repeat(141) },
  { correctionReason: 'oops' },
  { item: 'A goat' },
  inKind('A goat'),
  foreign('GBP', 10000),
])('%j is kept as it was receipted', (sent) => {
  expect(arrivalOf(sent)).toMatchObject({ malformed: false, fields: sent });
});

test.each([
  ['note', {}],
  ['contributorPhone', 7],
  ['from', '\u200b'],
  ['replacesId', '../users/x'],
  ['foreignCurrency', 'GBP'],
])('an optional %s of %j is dropped, and the gift stands', (name, value) => {
  expect(arrivalOf({ [name]: value })).toMatchObject({
    malformed: false,
    fields: { [name]: null, amountPesewas: 5000 },
  });
});

test.each([
  ...['50', 'x', 0, -1, 1.5, 1e9, null].map((amountPesewas) => ({ amountPesewas })),
  { contributorName: '\u200b' },
  { contributorName: 7 },
  { kind: 'pledge' },
  { method: 'card' },
  { announce: null },
  inKind(null),
  foreign('GBP', '100'),
])('%j spoils a gift', (sent) => {
  expect(arrivalOf(sent).malformed).toBe(true);
});

test('the CSV lists a malformed entry as far as it can be read', () => {
  const sent = { note: {}, contributorPhone: 7, amountPesewas: 'x', createdAt: 1e18 };
  const [row] = parse(entriesCsv(event, [keptAsConflict(sent)]), { header: true }).data;
  expect(row).toMatchObject({
    Contributor: 'Kofi Mensah',
    Date: '2027-01-07',
    Note: '',
    'Not counted (GHS)': '',
  });
});

test('the statement lists a malformed entry outside the total', () => {
  const entries = [
    anEntry({ receiptSeq: null, status: 'conflict', conflictReason: 'event-closed' }),
    keptAsConflict({ contributorName: 7, amountPesewas: 'x', createdAt: null }),
  ];
  const { first, rest } = readStatement({ entries });
  expect(first).toContain('Total raised: GHS 0.00');
  expect(first).toContain('2 open conflicts, with GHS 50.00 not in the total');
  expect(rest).toContain('GHS 0.00 | Its details did not pass');
});

test('whatever was sent, what is kept makes a receipt, a CSV and a statement', () => {
  const junk = fc.constantFrom(null, undefined, '', 'x', '50', -1, 1.5, 1e18, NaN, true, [], {});
  const names = [...GIFT_FIELDS.map(({ name }) => name), 'createdAt', 'givenAt', 'sentAt'];
  const faults = fc.dictionary(fc.constantFrom(...names), junk);
  const gifts = fc.constantFrom({}, inKind('A goat'), foreign('GBP', 10000));
  fc.assert(
    fc.property(gifts, faults, (gift, fault) => {
      const entry = keptAsConflict({ ...gift, ...fault });
      for (const text of [
        receiptHtml(describeReceipt({ entry, event, publicUrl: PUBLIC_URL })),
        entriesCsv(event, [entry]),
        readStatement({ entries: [entry] }).html,
      ]) {
        expect(text).toContain('P-ABCDEF12');
        expect(text).not.toMatch(/undefined|null|NaN|\[object/);
      }
    }),
    { seed: 2027, numRuns: 60 },
  );
});

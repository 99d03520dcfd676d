// Members with one name, and former members, can be told apart wherever money is put to a name.

import { parse } from 'papaparse';
import { membersOf } from '../../functions/domain/event';
import { collectionsOf } from '../../functions/domain/reckoning';
import { describeClosing } from '../../src/documents/closingSlip';
import { entriesCsv } from '../../src/documents/csv';
import { MORNING, aBook, aReceipt, anEntry, anEvent } from '../support/books';
import { readStatement } from './readStatement';

// In the order in which they joined, which is not that of their ids.
const IDS = ['agentB', 'agentA'];
const entries = IDS.map((id, at) =>
  anEntry({
    receiptSeq: at + 1,
    collectorId: id,
    recordedById: id,
    amountPesewas: 1100 * (at + 1),
  }),
);

describe.each([
  ['namesakes', 'Kojo Badu', 'active', ['Kojo Badu (1)', 'Kojo Badu (2)']],
  ['former members', 'Former member', 'removed', ['Former member (1)', 'Former member (2)']],
])('two %s differ', (_, name, status, names) => {
  const lines = IDS.map((id, at) => [id, { name, status, role: 'agent', place: at + 2 }]);
  const event = anEvent({
    nextSeq: 3,
    roster: { ...anEvent().roster, ...Object.fromEntries(lines) },
  });

  test('in the team, where nobody else is numbered', () => {
    expect(Object.fromEntries(membersOf(event).map((each) => [each.id, each.name]))).toEqual({
      organiser: 'Kwame Boateng',
      agentB: names[0],
      agentA: names[1],
    });
  });

  test('in the statement, each beside their own cash', () => {
    const { first, rest } = readStatement({ event, entries });
    const rowOf = (start) =>
      (first + rest).split('\n').find((line) => line.startsWith(`${start} |`));
    expect(names.map(rowOf)).toEqual(['11.00', '22.00'].map((sum) => expect.stringContaining(sum)));
  });

  test('in the CSV', () => {
    const { data } = parse(entriesCsv(event, entries), { header: true, skipEmptyLines: true });
    expect(data.map((row) => row.Collector)).toEqual(names);
  });

  test.each([0, 1])('on the receipts and closing slip of collector %i', (at) => {
    const collections = collectionsOf(aBook({ event, entries }), IDS[at]);
    const slip = describeClosing({
      event,
      collections,
      checkedAt: MORNING,
      clock: { time: MORNING },
    });
    expect(slip.collector).toBe(names[at]);
    expect(JSON.stringify(aReceipt(entries[at], { event }))).toContain(names[at]);
  });
});

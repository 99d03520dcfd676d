// What the statement says may yet change: open requests, doubles and phones not heard from.

import { MORNING, aCorrection, anEntry, anEvent, requested } from '../support/books';
import { readStatement } from './readStatement';

const HOUR = 3_600_000;
const BOTH = [
  ['the whole statement', null],
  ['the widow’s', 'Widow'],
];

describe.each(BOTH)('%s', (_, recipient) => {
  const read = (entries, more) => readStatement({ entries, recipient, ...more });
  const gift = { amountPesewas: 50000, givenTo: 'Widow' };

  test('counts the old entry alone while a correction waits, and marks it', () => {
    const { first, rest } = read(aCorrection(gift, { amountPesewas: 5000 }));
    expect(first).toContain('Total raised: GHS 500.00');
    expect(first).toContain('1 contribution from 1 contributor');
    expect(first).toContain(
      'Not yet answered: 1 request to void or correct GHS 500.00: AMA-2027-00001.',
    );
    expect(rest).toContain('AMA-2027-00001 | 7 Jan 2027 | Kofi Mensah | REQUEST OPEN');
    expect(rest).toContain('GHS 500.00 | Change to GHS 50.00 | Adwoa Asante: Wrong amount');
  });

  test('does not give a private amount beside its receipt number on the first page', () => {
    const { first } = read(
      aCorrection({ ...gift, announce: 'name_only' }, { amountPesewas: 5000 }),
    );
    expect(first).toContain('Not yet answered: 1 request to void or correct: AMA-2027-00001.');
  });

  test('marks a request to void until it is answered', () => {
    const { voidRequest } = requested('Entered twice');
    const open = read([anEntry({ ...gift, voidRequest })]);
    expect(open.rest).toContain('GHS 500.00 | Void | Adwoa Asante: Entered twice');
    const declined = anEntry({ ...gift, voidRequest: { ...voidRequest, status: 'declined' } });
    expect(read([declined]).html).not.toMatch(/request|not heard from|twice/i);
  });

  test('names a pair that counts twice, and leaves the total as it is', () => {
    const old = anEntry({ ...gift, replacedById: anEntry({ receiptSeq: 2 }).id });
    const { first } = read([old, anEntry({ receiptSeq: 2, givenTo: 'Widow', replacesId: old.id })]);
    expect(first).toContain('Total raised: GHS 550.00');
    expect(first).toContain(
      'One contribution may be counted twice: AMA-2027-00001 and AMA-2027-00002.',
    );
  });

  test('names those not heard from since the event closed', () => {
    const { first, rest } = read([], {
      event: anEvent({ status: 'closed', closedAt: MORNING + 2 * HOUR }),
      syncedAt: { organiser: MORNING + 3 * HOUR, agentA: MORNING + HOUR },
      madeAt: MORNING + 9 * HOUR,
    });
    expect(first).toContain('Last synced: Adwoa Asante (7 Jan 2027, 10:00); Kojo Badu (never).');
    expect(rest).toContain('synced\nAdwoa Asante (7 Jan 2027, 10:00)\nKojo Badu (never)\n');
  });
});

test('a request to change the recipient shows on both their statements, and on no other', () => {
  const entries = aCorrection({ givenTo: 'Family' }, { givenTo: 'Widow' }, 'Wrong recipient');
  const [family, widow, children] = ['Family', 'Widow', 'Children'].map((recipient) =>
    readStatement({ entries, recipient }),
  );
  expect(family.first).toMatch(/Total given\nGHS 50.00\n.*Not yet answered: 1 request/s);
  expect(widow.first).toMatch(/Total given\nGHS 0.00\n.*Not yet answered: 1 request/s);
  expect(widow.rest).toContain('Change to GHS 50.00 · to Widow');
  expect(children.html).not.toMatch(/request|Kofi/i);
});

test('of a large team not heard from, the first page names twelve and the last names all', () => {
  const member = (at) => [`agent${at}`, { name: `Agent ${at}`, role: 'agent', status: 'active' }];
  const roster = Object.fromEntries(Array.from({ length: 21 }, (_, at) => member(at)));
  const { first, rest } = readStatement({ event: anEvent({ roster }), syncedAt: {} });
  expect(first.match(/\(never\)/g)).toHaveLength(12);
  expect(first).toContain('and 9 more.');
  expect(rest.match(/^Agent \d+ \(never\)$/gm)).toHaveLength(21);
});

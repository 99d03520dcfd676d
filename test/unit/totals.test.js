// Totals and cash positions: the funeral day's figures, and what holds for any ledger.

import * as fc from 'fast-check';
import { accountsOf } from '../../functions/domain/accounts';
import { sumCounted } from '../../functions/domain/cash';
import { ANNOUNCE_CHOICES, METHODS } from '../../functions/domain/entry';
import { collectionsOf } from '../../functions/domain/reckoning';
import { subtotalsOf } from '../../functions/domain/subtotals';
import { DAY_MS } from '../../functions/domain/time';
import {
  isWhole,
  summaryOf,
  tally,
  tallyForTeam,
  totalsFor,
  totalsOf,
} from '../../functions/domain/totals';
import story from '../cases/funeral-day.json';
import {
  MORNING,
  PEOPLE,
  aBook,
  aHandover,
  anEntry,
  foreign,
  funeralDay,
  inKind,
} from '../support/books';

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

describe('the funeral day', () => {
  const book = funeralDay();
  const { entries } = book;
  const summary = totalsFor(summaryOf(entries), true);
  const subtotals = subtotalsOf(entries);

  test('reaches every figure at the end', () => {
    const told = (key) =>
      Object.keys(PEOPLE).find((name) => PEOPLE[name] === key) ?? key.replace('_', ' ');
    const byName = (rows) =>
      Object.fromEntries(
        rows.filter(({ key }) => key).map(({ key, pesewas }) => [told(key), pesewas]),
      );
    const held = ['agentA', 'agentB'].map((key) => ({
      key,
      pesewas: collectionsOf(book, key).inHand,
    }));
    const { agreed, surplus } = accountsOf([book]);
    const { thankYouMessages, ...figures } = story.atTheEnd;
    expect({
      total: summary.totalPesewas,
      contributions: summary.contributionCount,
      contributors: summary.contributorCount,
      lastReceiptSequence: summary.recent[0].receiptSeq,
      byCollector: byName(summary.byCollector),
      byMethod: byName(subtotals.byMethod),
      byGivenTo: byName(subtotals.byGivenTo),
      cashNotHandedOver: byName(held),
      expenses: agreed,
      balance: surplus,
    }).toEqual(figures);
    expect(byName(subtotals.byCollector)).toEqual(figures.byCollector);
  });

  test('keeps the late entries out of the total at closing', () => {
    const isLate = (at) => story.entries[at].fate?.startsWith('arrives after closing');
    const closing = totalsOf(
      entries.map((entry, at) => (isLate(at) ? { ...entry, status: 'conflict' } : entry)),
    );
    expect({
      total: closing.totalPesewas,
      conflicts: closing.conflictCount,
      inConflict: closing.conflictPesewas,
    }).toEqual(story.atClosing);
  });

  test('is whole only with every entry', () => {
    expect(isWhole(entries, summary)).toBe(true);
    const unmissed = entries.filter((lost) =>
      isWhole(
        entries.filter((entry) => entry !== lost),
        summary,
      ),
    );
    expect(unmissed).toEqual([]);
  });
});

test('notes and coins add up', () => {
  expect(
    sumCounted([
      { pesewas: 20000, count: 3 },
      { pesewas: 50, count: 5 },
    ]),
  ).toBe(60250);
});

describe('any ledger', () => {
  const COLLECTORS = ['a', 'ab', 'B', 'c'];
  const pesewas = fc.integer({ min: 1, max: 100_000_000 });
  const gift = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({ amountPesewas: pesewas, method: fc.constantFrom(...METHODS) }),
    },
    fc.constant(inKind('A goat')),
    fc.tuple(fc.constantFrom('GBP', 'USD'), pesewas).map((notes) => foreign(...notes)),
  );
  const details = fc.record({
    collectorId: fc.constantFrom(...COLLECTORS),
    status: fc.constantFrom(
      'recorded',
      'recorded',
      'recorded',
      'void',
      'conflict',
      'proposed',
      'pending_sync',
    ),
    givenTo: fc.constantFrom(null, 'Widow', 'Ɔsɛe', '__proto__'),
    announce: fc.constantFrom(...ANNOUNCE_CHOICES),
    givenAt: fc.integer({ min: MORNING, max: MORNING + 3 * DAY_MS }),
  });
  const ledgers = fc
    .array(fc.tuple(gift, details), { maxLength: 60, size: 'max' })
    .map((rows) =>
      rows.map(([given, rest], at) => anEntry({ receiptSeq: at + 1, ...given, ...rest })),
    );
  const handoverLists = fc.array(
    fc
      .record({
        collectorId: fc.constantFrom(...COLLECTORS),
        amountPesewas: pesewas,
        status: fc.constantFrom('waiting', 'confirmed', 'disputed', 'void'),
      })
      .map(aHandover),
  );

  const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 200 });
  const recorded = (entries) => entries.filter((entry) => entry.status === 'recorded');
  // A phone's own reckoning includes the gifts that it has yet to send.
  const counted = (entries) =>
    entries.filter(({ status }) => ['recorded', 'pending_sync'].includes(status));

  test('the total is what the server has recorded, and its collectors add up to it', () => {
    holds(ledgers, (entries) => {
      const { totalPesewas, contributionCount, byCollector } = totalsOf(entries);
      const expected = [sum(recorded(entries), 'amountPesewas'), recorded(entries).length];
      expect([totalPesewas, contributionCount]).toEqual(expected);
      expect([sum(byCollector, 'pesewas'), sum(byCollector, 'count')]).toEqual(expected);
    });
  });

  test('each set of subtotals adds up to the gifts that count', () => {
    holds(ledgers, (entries) => {
      const expected = [sum(counted(entries), 'amountPesewas'), counted(entries).length];
      const sets = Object.values(subtotalsOf(entries));
      expect(sets.map((rows) => [sum(rows, 'pesewas'), sum(rows, 'count')])).toEqual(
        Array(4).fill(expected),
      );
    });
  });

  test('cash collected is what was handed over and what is still held', () => {
    holds(ledgers, handoverLists, (entries, handovers) => {
      const book = aBook({ entries, moves: handovers });
      for (const id of COLLECTORS) {
        const own = (rows) => rows.filter((row) => row.collectorId === id);
        const cash = own(counted(entries)).filter((entry) => entry.method === 'cash');
        const standing = handovers.filter(
          ({ from, status }) => from.memberId === id && status !== 'void',
        );
        const { handedOver, inHand } = collectionsOf(book, id);
        expect(handedOver).toBe(sum(standing, 'amountPesewas'));
        expect(handedOver + inHand).toBe(sum(cash, 'amountPesewas'));
      }
    });
  });

  test.each([tally, tallyForTeam])(
    '%p of entries in, and some out again, equals a recount of the rest',
    (add) => {
      const withSome = ledgers.chain((entries) =>
        fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries)),
      );
      holds(withSome, ([entries, taken]) => {
        const totals = totalsOf([]);
        for (const entry of entries) add(totals, entry, 1);
        for (const entry of taken) add(totals, entry, -1);
        const rest = entries.filter((entry) => !taken.includes(entry));
        expect(totals).toEqual(totalsOf(rest, add));
      });
    },
  );

  test('the team’s totals are the same whatever was given in private', () => {
    const forTeam = (entries) => totalsFor(summaryOf(entries), false);
    holds(ledgers, gift, (entries, other) => {
      const isOpen = (entry) => entry.announce === 'full';
      const swapped = entries.map((entry) =>
        isOpen(entry) ? entry : { ...entry, kind: 'cedis', ...other },
      );
      expect(forTeam(swapped)).toEqual(forTeam(entries));
      const open = recorded(entries).filter(isOpen);
      expect(forTeam(entries)).toMatchObject({
        totalPesewas: sum(open, 'amountPesewas'),
        contributionCount: recorded(entries).length,
        privateCount: recorded(entries).length - open.length,
      });
    });
  });
});

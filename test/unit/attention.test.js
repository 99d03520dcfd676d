// What needs an organiser, and whose phones have not been heard from.

import { RECENTLY_MS, attentionOf, notHeardFrom } from '../../functions/domain/attention';
import {
  MORNING,
  aCorrection,
  aHandover,
  anEntry,
  anEvent,
  funeralDay,
  requested,
  voided,
} from '../support/books';

const HOUR = 3_600_000;
const NOTHING = { requests: [], doubles: [], conflicts: [], disputes: [], failedMessages: [] };

const attention = (book) => attentionOf({ entries: [], moves: [], messages: [], ...book });

test('settled books need nothing', () => {
  expect(attention(funeralDay())).toEqual(NOTHING);
});

test('open requests, conflicts and disputes are each listed once', () => {
  const [corrected, proposal] = aCorrection({}, { amountPesewas: 500 });
  const doubted = anEntry({ receiptSeq: 2, ...requested('Entered twice') });
  const declined = anEntry({
    receiptSeq: 3,
    voidRequest: { ...doubted.voidRequest, status: 'declined' },
  });
  const conflict = anEntry({ receiptSeq: null, status: 'conflict' });
  const handovers = ['disputed', 'waiting', 'confirmed', 'void'].map((status) =>
    aHandover({ status }),
  );
  expect(
    attention({ entries: [proposal, corrected, doubted, declined, conflict], moves: handovers }),
  ).toEqual({
    ...NOTHING,
    requests: [{ entry: corrected, proposal }, { entry: doubted }],
    conflicts: [conflict],
    disputes: [handovers[0]],
  });
});

describe('a gift that counts twice', () => {
  const idOf = (receiptSeq) => receiptSeq && anEntry({ receiptSeq }).id;

  /** Each row is `[status, the number that it replaces, the number that replaces it]`. */
  test.each([
    [
      'a re-entry whose original stands',
      [
        ['recorded', null, 2],
        ['recorded', 1],
      ],
      [[1, 2]],
    ],
    ['a re-entry that its original does not name', [['recorded'], ['recorded', 1]], [[1, 2]]],
    [
      'two re-entries of one void',
      [
        ['void', null, 2],
        ['recorded', 1],
        ['recorded', 1],
      ],
      [[2, 3]],
    ],
    [
      'a void between two that stand',
      [
        ['recorded', null, 2],
        ['void', 1, 3],
        ['recorded', 2],
      ],
      [[1, 3]],
    ],
    [
      'three that stand',
      [
        ['recorded', null, 2],
        ['recorded', 1, 3],
        ['recorded', 2],
      ],
      [
        [1, 2],
        [1, 3],
      ],
    ],
    [
      'a finished correction',
      [
        ['void', null, 2],
        ['recorded', 1],
      ],
      [],
    ],
    [
      'a re-entry that is a conflict',
      [
        ['recorded', null, 2],
        ['conflict', 1],
      ],
      [],
    ],
    ['two gifts that are only alike', [['recorded'], ['recorded']], []],
  ])('%s', (_, rows, pairs) => {
    const entries = rows.map(([status, replaces, replacedBy], at) =>
      anEntry({
        receiptSeq: at + 1,
        status,
        replacesId: idOf(replaces),
        replacedById: idOf(replacedBy),
      }),
    );
    const { doubles } = attention({ entries: entries.reverse() });
    expect(doubles.map(({ first, second }) => [first.receiptSeq, second.receiptSeq])).toEqual(
      pairs,
    );
  });
});

describe('a failed message', () => {
  const standing = anEntry();
  const cancelled = anEntry(voided('Entered twice'));
  const failed = { contributionId: standing.id, purpose: 'receipt', error: 'bad-number', at: 2 };
  const sentAt = (at) => ({ ...failed, error: null, at });

  test.each([
    ['is listed', standing, [failed]],
    ['is listed after an earlier one that went', standing, [failed, sentAt(1)]],
    ['is listed if it told of a void', cancelled, [{ ...failed, purpose: 'void' }]],
  ])('%s', (_, entry, messages) => {
    expect(attention({ entries: [entry], messages }).failedMessages).toEqual([
      { entry, message: messages[0] },
    ]);
  });

  test.each([
    ['a later one went', standing, [sentAt(3), failed]],
    ['it is dismissed', standing, [{ ...failed, dismissed: true }]],
    ['its receipt is void', cancelled, [failed]],
  ])('needs nothing once %s', (_, entry, messages) => {
    expect(attention({ entries: [entry], messages })).toEqual(NOTHING);
  });
});

describe('not heard from', () => {
  const NOON = MORNING + 3 * HOUR;
  const idsOf = (...given) => notHeardFrom(...given).map(({ id }) => id);

  test('in an open event are those with no report in the last few minutes', () => {
    const syncedAt = { organiser: NOON - RECENTLY_MS, agentA: NOON - RECENTLY_MS - 1 };
    expect(notHeardFrom(anEvent(), syncedAt, NOON)).toEqual([
      { id: 'agentA', name: 'Adwoa Asante', syncedAt: syncedAt.agentA },
      { id: 'agentB', name: 'Kojo Badu', syncedAt: null },
    ]);
  });

  test('in a closed event are those with no report since it closed, however long ago', () => {
    const syncedAt = { organiser: MORNING, agentA: MORNING - 1, agentB: MORNING + 1 };
    const event = anEvent({ status: 'closed', closedAt: MORNING });
    expect([MORNING + 1, NOON].map((now) => idsOf(event, syncedAt, now))).toEqual([
      ['agentA'],
      ['agentA'],
    ]);
  });

  test('include a former member until one report after leaving, and never a deleted account', () => {
    const roster = {
      left: { name: 'Esi', status: 'removed', leftAt: MORNING },
      gone: { name: 'Former member', status: 'deleted' },
    };
    expect(idsOf(anEvent({ roster }), { left: MORNING - 1 }, NOON)).toEqual(['left']);
    expect(idsOf(anEvent({ roster, closedAt: NOON }), { left: MORNING + 1 }, NOON)).toEqual([]);
  });
});

// The columns of the CSV and of the workbook's sheets.

import { chargeOf, moveName, sideName } from '../../functions/domain/accounts/moves';
import { STATUS_NAMES, counts, linkedNumber, numberOf } from '../../functions/domain/entry';
import { memberName } from '../../functions/domain/event';
import { GIFT_FIELDS, shownValue } from '../../functions/domain/giftFields';
import { PLEDGE_KIND_NAMES } from '../../functions/domain/pledges';

/**
 * @typedef {object} SheetColumn
 * @property {string} header
 * @property {'text' | 'money' | 'day' | 'time'} type money is in hundredths, and a time in
 *   milliseconds. A day is milliseconds or `2027-01-07`.
 * @property {(row: object, event: Event) => any} read a falsy value leaves the cell empty
 * @property {boolean} [isOwnWording] Nkae wrote the text, so the CSV puts no apostrophe before it
 *   for looking like a value
 */

const ofType = (type) => (header, read) => ({ header, type, read });
/** @type {((header: string, read: (row: object, event: Event) => any) => SheetColumn)[]} */
export const [text, money, day, time] = ['text', 'money', 'day', 'time'].map(ofType);

const member = (header, field) =>
  text(header, (row, event) => row[field] && memberName(event, row[field]));

const VOID_COLUMNS = [
  text('Void reason', (row) => row.voidReason),
  member('Voided by', 'voidedBy'),
];

// What does not count has a column of its own, so that the others add up to the totals.
const ifCounted = (header, field, wanted = true) =>
  money(header, (entry) => counts(entry) === wanted && entry[field]);

const FIGURE_COLUMNS = {
  amountPesewas: (label, name) => [
    ifCounted(label, name),
    ifCounted('Not counted (GHS)', name, false),
  ],
  foreignAmount: (label, name) => [ifCounted(label, name)],
};

const columnsOf = (field) =>
  FIGURE_COLUMNS[field.name]?.(field.label, field.name) ?? [
    {
      ...text(field.label, (entry) => shownValue(field, entry)),
      isOwnWording: Boolean(field.shown),
    },
  ];

const WISHES = { name_only: 'Name only', none: 'Nothing' };

export const ENTRY_COLUMNS = [
  { ...text('Receipt', numberOf), isOwnWording: true },
  text('Status', (entry) => STATUS_NAMES[entry.status]),
  day('Date', (entry) => entry.givenAt),
  time('Time', (entry) => !entry.givenOn && entry.givenAt),
  ...GIFT_FIELDS.filter(({ label }) => label).flatMap(columnsOf),
  member('Collector', 'collectorId'),
  member('Recorded by', 'recordedById'),
  ...[
    text('Replaces', (entry) => linkedNumber(entry.replacesId, entry.replacesNo)),
    text('Replaced by', (entry) => linkedNumber(entry.replacedById, entry.replacedByNo)),
  ].map((column) => ({ ...column, isOwnWording: true })),
  ...VOID_COLUMNS,
  ifCounted('Foreign, not counted', 'foreignAmount', false),
  day('Entered on', (entry) => entry.enteredAt ?? entry.givenAt),
  text('Leaf', (entry) => entry.paperNo),
  text('Announce', (entry) => WISHES[entry.announce]),
];

export const MOVE_STATUS_NAMES = {
  waiting: 'Not yet confirmed',
  confirmed: 'Recorded',
  disputed: 'Disputed',
  void: 'Void',
};

const ifStanding = (header, read) => money(header, (row) => row.status !== 'void' && read(row));
const ifVoid = (read) => money('Not counted (GHS)', (row) => row.status === 'void' && read(row));

/**
 * There is a column for each of the `currencies` that were moved.
 * @param {string[]} currencies @returns {SheetColumn[]}
 */
export const moveColumns = (currencies) => [
  day('Date', (move) => move.date),
  text('What', moveName),
  text('From', (move, event) => sideName(event, move, 'from')),
  text('To', (move, event) => sideName(event, move, 'to')),
  ifStanding('Amount (GHS)', (move) => move.amountPesewas),
  ifStanding('Cheques (GHS)', (move) => move.chequesPesewas),
  ...currencies.map((code) => ifStanding(`Notes (${code})`, (move) => move.foreign?.[code])),
  ifStanding('Arrived (GHS)', (move) => move.arrivedPesewas),
  ifStanding('Charge (GHS)', chargeOf),
  ifVoid((move) => (move.amountPesewas ?? 0) + (move.chequesPesewas ?? 0)),
  text('Status', (move) => MOVE_STATUS_NAMES[move.status]),
  text('Dispute', (move) => move.status === 'disputed' && move.disputeReason),
  member('Recorded by', 'recordedById'),
  ...VOID_COLUMNS,
];

/** For the rows of `pledgeListOf`. */
export const PLEDGE_COLUMNS = [
  text('Expected from', (pledge) => pledge.contributorName),
  text('Kind', (pledge) => PLEDGE_KIND_NAMES[pledge.kind]),
  money('Expected (GHS)', (pledge) => pledge.amountPesewas),
  money('Paid (GHS)', (pledge) => pledge.paid),
  money('Owing (GHS)', (pledge) => pledge.owing),
];

/** For expenses as `expenseRows` gives them. */
export const EXPENSE_COLUMNS = [
  day('Date', (expense) => expense.date),
  text('What', (expense) => expense.what),
  ifStanding('Agreed price (GHS)', (expense) => expense.amountPesewas),
  ifStanding('Paid (GHS)', (expense) => expense.paid),
  ifStanding('Still owed (GHS)', (expense) => expense.owed),
  ifVoid((expense) => expense.amountPesewas),
  text('Paid from', (expense) => expense.paidFrom),
  member('Recorded by', 'recordedById'),
  ...VOID_COLUMNS,
];

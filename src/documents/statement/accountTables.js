// The statement's tables of money: where it came from, who holds it, and where it went.

import { chargeOf, moveName, sentOf, sideName } from '../../../functions/domain/accounts/moves';
import { describeSum } from '../../../functions/domain/accounts/sums';
import { METHOD_NAMES } from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { formatMoney } from '../../../functions/domain/money';
import { PLEDGE_KIND_NAMES } from '../../../functions/domain/pledges';
import { formatDate } from '../../../functions/domain/time';
import { dotted } from '../../utils/dotted';
import { ORDERS } from '../../utils/filters';
import { MOVE_STATUS_NAMES } from '../columns';
import { count, money, oneLine, sums, words } from './table';
import { voidNote } from './wording';

const SUBTOTALS = {
  byGivenTo: ['By recipient', 'Given to', (key) => key || 'Not stated'],
  byCollector: ['By collector', 'Collector', (key, { event }) => memberName(event, key)],
  byMethod: ['By method', 'Method', (key) => METHOD_NAMES[key] ?? 'In kind, foreign'],
  byDay: ['By day', 'Day', (key) => formatDate(key)],
  byOccasion: [
    'By occasion',
    'Occasion',
    (key, { events }) => events.find(({ id }) => id === key).name,
  ],
};

/**
 * @param {{ event: Event, events: Event[] }} names the combined event, and each occasion
 * @param {object} subtotals from `subtotalsOfBooks`
 * @param {string} set one of their keys
 * @returns {StatementTable}
 */
export function subtotalTable(names, subtotals, set) {
  const [title, head, nameOf] = SUBTOTALS[set];
  const columns = [
    words(head, 49, (row) => nameOf(row.key, names)),
    count('Count', 16, (row) => row.count),
    money('GHS', 35, (row) => row.pesewas),
  ];
  return { title, columns, rows: subtotals[set].some(({ key }) => key) ? subtotals[set] : [] };
}

/** @param {SummaryList} list @returns {StatementTable} */
export const summaryTable = (list) => ({
  ...list,
  columns: [
    words(
      '',
      74,
      (row) => row.name,
      (row) => row.note,
    ),
    money('GHS', 26, (row) => row.pesewas),
  ],
});

/** @param {Event} event @param {Move[]} rows @returns {StatementTable} */
export function moveTable(event, rows) {
  const standing = (move) => {
    if (move.status === 'void') return voidNote(event, move);
    if (move.status === 'disputed') return `Disputed: ${move.disputeReason}`;
    return move.status === 'waiting' ? MOVE_STATUS_NAMES.waiting : null;
  };
  const details = (move) =>
    dotted(
      move.chequesPesewas && `${formatMoney(move.chequesPesewas)} in cheques`,
      move.arrivedPesewas && `${formatMoney(move.arrivedPesewas)} arrived`,
      chargeOf(move) && `charge ${formatMoney(chargeOf(move))}`,
    );
  const columns = [
    oneLine('Date', 11, (move) => formatDate(move.date)),
    words('What', 21, moveName, standing),
    words('From', 21, (move) => sideName(event, move, 'from')),
    words('To', 21, (move) => sideName(event, move, 'to')),
    sums('Amount', 26, (move) => describeSum(sentOf(move)), details),
  ];
  return { title: 'Money movements', columns, rows };
}

/** `rows` are from `pledgeListOf`. @param {object[]} rows @returns {StatementTable} */
export const pledgeTable = (rows) => ({
  title: 'Levies and pledges, in GHS',
  rows: ORDERS.name(rows),
  columns: [
    words('Name', 52, (row) => row.contributorName),
    words('Kind', 12, (row) => PLEDGE_KIND_NAMES[row.kind]),
    money('Expected', 12, (row) => row.amountPesewas),
    money('Paid', 12, (row) => row.paid),
    money('Owing', 12, (row) => row.owing),
  ],
});

/**
 * `rows` are from `expenseRows`.
 * @param {Event} event @param {object[]} rows @returns {StatementTable}
 */
export function expenseTable(event, rows) {
  const note = (row) =>
    dotted(
      row.status === 'void' && voidNote(event, row),
      row.earlierPrices &&
        `Earlier price: ${row.earlierPrices.map((each) => formatMoney(each)).join(', ')}`,
    );
  const columns = [
    oneLine('Date', 11, (row) => formatDate(row.date)),
    words('What', 29, (row) => row.what, note),
    words('Paid from', 24, (row) => row.paidFrom),
    money('Agreed', 12, (row) => row.amountPesewas),
    money('Paid', 12, (row) => row.paid),
    money('Still owed', 12, (row) => row.owed),
  ];
  return { title: 'Expenses, in GHS', columns, rows };
}

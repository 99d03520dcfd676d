// The first page's tables: where the money came from, who holds it and what was spent.

import { METHODS, METHOD_NAMES } from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { formatDate, formatDateTime } from '../../../functions/domain/time';
import { count, money, oneLine, words } from './table';
import { voidNote } from './wording';

const SUBTOTALS = {
  byGivenTo: ['By recipient', 'Given to', (key) => key || 'Not stated'],
  byCollector: ['By collector', 'Collector', (key, event) => memberName(event, key)],
  byMethod: ['By method', 'Method', (key) => METHOD_NAMES[key] ?? 'In kind, foreign'],
  byDay: ['By day', 'Day', (key) => formatDate(key)],
};

/** One of the sets that `subtotalsOf` gives. */
export function subtotalTable(event, subtotals, set) {
  const [title, head, nameOf] = SUBTOTALS[set];
  const columns = [
    words(head, 49, (row) => nameOf(row.key, event)),
    count('Gifts', 16, (row) => row.count),
    money('GHS', 35, (row) => row.pesewas),
  ];
  return { title, columns, rows: subtotals[set] };
}

/** Each collector's subtotal by method, and what became of the cash. Those not square come first. */
export function collectorTable(event, positions) {
  const rows = positions
    .map((position) => ({ ...position, name: memberName(event, position.collectorId) }))
    .sort((a, b) => !a.inHand - !b.inHand || a.name.localeCompare(b.name));
  const collectedBy =
    (...methods) =>
    (row) =>
      methods.reduce((sum, method) => sum + row.collected[method].pesewas, 0);
  const columns = [
    words('Collector', 24, (row) => row.name),
    money('Collected', 12, collectedBy(...METHODS)),
    money('Mobile money', 14, collectedBy('mobile_money')),
    money('Cheque, bank', 13, collectedBy('cheque', 'bank')),
    money('Cash', 12, collectedBy('cash')),
    money('Handed over', 13, (row) => row.handedOver),
    money(
      'Still held',
      12,
      (row) => row.inHand,
      (row) => (row.inHand < 0 ? 'Surplus' : null),
    ),
  ];
  return { title: 'By collector, in GHS', columns, rows };
}

export function handoverTable(event, handovers) {
  const standing = {
    waiting: () => 'Not yet confirmed',
    disputed: (handover) => `Disputed: ${handover.disputeReason}`,
    void: (handover) => voidNote(event, handover),
  };
  const columns = [
    words(
      'Collector',
      42,
      (row) => memberName(event, row.collectorId),
      (row) => standing[row.status]?.(row),
    ),
    oneLine('When', 37, (row) => formatDateTime(row.createdAt)),
    money('GHS', 21, (row) => row.amountPesewas),
  ];
  const rows = [...handovers].sort((a, b) => a.createdAt - b.createdAt);
  return {
    title: 'Cash handovers',
    columns,
    rows,
    share: 0.43,
    empty: 'No cash has been handed over.',
  };
}

export function expenseTable(event, expenses) {
  const whyVoid = (row) => (row.status === 'void' ? voidNote(event, row) : null);
  const columns = [
    words('What', 40, (row) => row.what, whyVoid),
    words('Paid by', 25, (row) => row.paidBy),
    oneLine('When', 19, (row) => formatDate(row.date)),
    money('GHS', 16, (row) => row.amountPesewas),
  ];
  const rows = [...expenses].sort(
    (a, b) => a.date.localeCompare(b.date) || a.createdAt - b.createdAt,
  );
  return {
    title: 'Expenses',
    columns,
    rows,
    share: 0.57,
    empty: 'No expenses have been recorded.',
  };
}

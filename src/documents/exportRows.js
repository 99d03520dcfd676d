// An event's records as its documents list them.

import { byDate, sideName } from '../../functions/domain/accounts/moves';

const placeOf = (entry) => entry.receiptSeq ?? Number.MAX_SAFE_INTEGER;

/**
 * A new list in receipt order. Entries with no number come last, oldest first.
 * @param {Entry[]} entries @returns {Entry[]}
 */
export const exportRows = (entries) =>
  [...entries].sort((a, b) => placeOf(a) - placeOf(b) || a.givenAt - b.givenAt);

/**
 * Each expense, oldest first. `paid` and `owed` are in pesewas.
 * @param {Accounts} accounts
 * @returns {(Expense & { eventId: string, paid: number, owed: number, paidFrom: string })[]}
 */
export function expenseRows({ event, creditors }) {
  const rows = creditors.flatMap(({ lines, pesewas, owed }) => {
    const { expense, eventId } = lines.find((line) => line.expense) ?? {};
    if (!expense) return [];
    const payers = lines
      .filter(({ side, isVoid }) => side === 'to' && !isVoid)
      .map(({ move }) =>
        move.from.kind === 'unstated'
          ? `Not stated (paid by ${expense.paidBy})`
          : sideName(event, move, 'from'),
      );
    const paid = expense.status === 'void' ? 0 : expense.amountPesewas + pesewas;
    const paidFrom = [...new Set(payers)].join(', ');
    return { ...expense, eventId, paid, owed: owed.pesewas, paidFrom };
  });
  return rows.sort(byDate);
}

/**
 * Every move in some books, oldest first, with its `eventId`.
 * @param {Book[]} books @returns {Move[]}
 */
export const moveRows = (books) =>
  books
    .flatMap(({ event, moves }) => moves.map((move) => ({ ...move, eventId: event.id })))
    .sort(byDate);

// In combined accounts, picks the books in which a record about an account most likely belongs.

import { totalOf } from '../../../functions/domain/accounts/sums';

/**
 * @param {Account} account
 * @returns {?{ eventId: string }} the occasion that has most of it, or null if it has no lines
 */
export function occasionOf({ lines }) {
  const sizeIn = (eventId) => {
    const { pesewas, foreign } = totalOf(
      lines.filter((line) => line.eventId === eventId && !line.isVoid),
    );
    return Math.abs(pesewas) + Object.keys(foreign).length;
  };
  const [eventId] = [...new Set(lines.map((line) => line.eventId))].sort(
    (a, b) => sizeIn(b) - sizeIn(a),
  );
  return eventId ? { eventId } : null;
}

// Phrases that several parts of the statement share.

import { memberName } from '../../../functions/domain/event';
import { formatFigures } from '../../../functions/domain/money';

/** `2,000` for 2000. @param {number} count @returns {string} */
export const formatCount = (count) => formatFigures(count * 100).slice(0, -3);

/**
 * `1 gift` or `2 gifts`.
 * @param {number} count @param {string} one @param {string} [many] @returns {string}
 */
export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/**
 * Who voided a record, and why.
 * @param {Event} event @param {Entry | Move | Expense} record @returns {string}
 */
export const voidNote = (event, { voidedBy, voidReason }) =>
  `Voided by ${memberName(event, voidedBy)}: ${voidReason}`;

// Phrases that several parts of the statement share.

import { memberName } from '../../../functions/domain/event';
import { formatFigures } from '../../../functions/domain/money';

/** `2,000` for 2000. */
export const formatCount = (count) => formatFigures(count * 100).slice(0, -3);

/** `1 gift` or `2 gifts`. */
export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** Who voided an entry, a handover or an expense, and why. */
export const voidNote = (event, { voidedBy, voidReason }) =>
  `Voided by ${memberName(event, voidedBy)}: ${voidReason}`;

// An event's entries as the CSV and the statement list them.

import { cleanText } from '../../functions/domain/text';
import { sumPesewas } from '../../functions/domain/totals';

const TEXT_FIELDS = [
  'contributorName',
  'contributorPhone',
  'from',
  'givenTo',
  'note',
  'reference',
  'item',
  'foreignCurrency',
  'replacesId',
];
const YEAR_10000 = Date.UTC(10000, 0);

const isMoment = (ms) => Number.isFinite(ms) && ms >= 0 && ms < YEAR_10000;

/** A malformed entry may hold anything. What can be read of it is listed, so it blocks no export. */
function salvage(entry) {
  const textOf = (field) => (typeof entry[field] === 'string' ? cleanText(entry[field]) : '');
  return {
    ...entry,
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, textOf(field)])),
    amountPesewas: sumPesewas([entry]),
    foreignAmount: Number.isSafeInteger(entry.foreignAmount) ? entry.foreignAmount : null,
    createdAt: [entry.createdAt, entry.receivedAt, entry.updatedAt, 0].find(isMoment),
  };
}

const placeOf = (entry) => entry.receiptSeq ?? Number.MAX_SAFE_INTEGER;

/** A new list in receipt order. Entries with no number come last, oldest first. */
export const exportRows = (entries) =>
  entries
    .map((entry) => (entry.conflictReason === 'malformed' ? salvage(entry) : entry))
    .sort((a, b) => placeOf(a) - placeOf(b) || a.createdAt - b.createdAt);

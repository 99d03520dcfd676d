// The statement's lists of entries. Every entry is in exactly one of them.

import {
  METHOD_NAMES,
  STATUS_NAMES,
  describeGift,
  numberOf,
} from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { formatDate } from '../../../functions/domain/time';
import { figures, money, oneLine, words } from './table';
import { dotted, voidNote } from './wording';

const CONFLICT_REASONS = {
  'event-closed': 'Arrived after the event closed',
  'member-removed': 'Arrived after a member was removed',
  'collector-not-allowed': 'Names a collector who was not allowed',
  'already-replaced': 'Re-enters a gift that was already re-entered',
  malformed: 'Could not be read in full',
};

/** @param {object[]} entries in the order in which to list them */
export function entryTables(event, entries) {
  const recorded = (kind) =>
    entries.filter((entry) => entry.status === 'recorded' && entry.kind === kind);
  const withStatus = (...statuses) => entries.filter((entry) => statuses.includes(entry.status));

  const replaces = (entry) => entry.replacesNo && `Replaces ${entry.replacesNo}`;
  const replacedBy = (entry) => entry.replacedByNo && `Replaced by ${entry.replacedByNo}`;
  const whyWaiting = (entry) =>
    CONFLICT_REASONS[entry.conflictReason] ?? STATUS_NAMES[entry.status];
  const list = (title, rows, ...columns) => ({
    title,
    rows,
    columns: [
      oneLine('Receipt', 15, numberOf),
      oneLine('Date', 11, (entry) => formatDate(entry.createdAt)),
      words(
        'Contributor',
        24,
        (entry) => entry.contributorName,
        (entry) => dotted(entry.from, replaces(entry)),
      ),
      words('Collector', 17, (entry) => memberName(event, entry.collectorId)),
      ...columns,
    ],
  });
  const givenTo = words('Given to', 11, (entry) => entry.givenTo);

  return [
    list(
      'Contributions in cedis',
      recorded('cedis'),
      givenTo,
      words(
        'Method',
        12,
        (entry) => METHOD_NAMES[entry.method],
        (entry) => entry.reference,
      ),
      money('GHS', 10, (entry) => entry.amountPesewas),
    ),
    list('Gifts in kind', recorded('in_kind'), givenTo, words('Gift', 22, describeGift)),
    list(
      'Foreign money, not converted',
      recorded('foreign'),
      givenTo,
      figures('Amount', 22, describeGift),
    ),
    list(
      'Voided, not in the total',
      withStatus('void'),
      words('Gift', 13, describeGift),
      words('Who and why', 20, (entry) => voidNote(event, entry), replacedBy),
    ),
    list(
      'Open conflicts, not in the total',
      withStatus('conflict', 'pending_sync'),
      words('Gift', 13, describeGift),
      words('Why', 20, whyWaiting),
    ),
  ];
}

// The statement's lists of entries. An entry is in two only if it is money with an item, or is
// queried.

import {
  CONFLICT_REASONS,
  METHOD_NAMES,
  STATUS_NAMES,
  describeGift,
  describeMoney,
  hasOpenRequest,
  numberOf,
} from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { formatDate } from '../../../functions/domain/time';
import { dotted } from '../../utils/dotted';
import { figures, money, oneLine, words } from './table';
import { voidNote } from './wording';

/**
 * @param {Event} event
 * @param {Entry[]} entries in the order in which to list them
 * @param {{ entry: Entry, proposal?: Entry }[]} requests those that are open
 * @returns {StatementTable[]}
 */
export function entryTables(event, entries, requests) {
  const recorded = (kind) =>
    entries.filter((entry) => entry.status === 'recorded' && entry.kind === kind);
  const withStatus = (status) => entries.filter((entry) => entry.status === status);

  const entered = (entry) =>
    entry.givenOn && entry.enteredAt && `Entered ${formatDate(entry.enteredAt)}`;
  const replaces = (entry) => entry.replacesNo && `Replaces ${entry.replacesNo}`;
  const replacedBy = (entry) => entry.replacedByNo && `Replaced by ${entry.replacedByNo}`;
  const queried = (entry) => hasOpenRequest(entry) && 'REQUEST OPEN';
  const proposals = new Map(requests.map(({ entry, proposal }) => [entry, proposal]));
  const askedFor = (entry) => {
    const fresh = proposals.get(entry);
    if (!fresh) return 'Void';
    const name = fresh.contributorName !== entry.contributorName && fresh.contributorName;
    const recipient =
      (fresh.givenTo ?? '') !== (entry.givenTo ?? '') && `to ${fresh.givenTo ?? 'nobody named'}`;
    return dotted(`Change to ${describeGift(fresh)}`, name, recipient);
  };
  const whoAsked = ({ voidRequest }) =>
    `${memberName(event, voidRequest.by)}: ${voidRequest.reason}`;
  const whyWaiting = (entry) => CONFLICT_REASONS[entry.conflictReason] ?? STATUS_NAMES.pending_sync;
  const list = (title, rows, ...columns) => ({
    title,
    rows,
    columns: [
      oneLine('Receipt', 15, numberOf),
      oneLine('Date', 11, (entry) => formatDate(entry.givenAt)),
      words(
        'Contributor',
        24,
        (entry) => entry.contributorName,
        (entry) => dotted(entry.from, entered(entry), replaces(entry), queried(entry)),
      ),
      words('Collector', 17, (entry) => memberName(event, entry.collectorId)),
      ...columns,
    ],
  });
  const givenTo = words('Given to', 11, (entry) => entry.givenTo);
  const openRequests = list(
    'Open requests: each contribution counts as it is until an organiser answers',
    [...proposals.keys()],
    words('Gift', 13, describeGift),
    words('Asked for', 20, askedFor, whoAsked),
  );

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
    list(
      'Gifts in kind',
      withStatus('recorded').filter(({ item }) => item),
      givenTo,
      words('Gift', 22, (entry) => entry.item),
    ),
    list(
      'Foreign money, not converted',
      recorded('foreign'),
      givenTo,
      figures('Amount', 22, describeMoney),
    ),
    list(
      'Voided, not in the total',
      withStatus('void'),
      words('Gift', 13, describeGift),
      words('Who and why', 20, (entry) => voidNote(event, entry), replacedBy),
    ),
    list(
      'Open conflicts, not in the total',
      withStatus('conflict'),
      words('Gift', 13, describeGift),
      words('Why', 20, whyWaiting),
    ),
    ...(requests.length ? [openRequests] : []),
  ];
}

// One contribution ("entry"): what it can be, what it is called, and what the team may see of it.

const { LIMITS } = require('./limits');
const { formatMoney } = require('./money');
const { searchKey } = require('./names');

/** From the most public to the most private. */
const ANNOUNCE_CHOICES = ['full', 'name_only', 'none'];
const CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'XOF', 'NGN', 'AUD', 'CHF', 'ZAR', 'CNY', 'AED'];

// These are printed on receipts and exports, so the server and the app share their wording.
const KIND_NAMES = { cedis: 'Cedis', in_kind: 'In kind', foreign: 'Foreign notes' };
const METHOD_NAMES = { cash: 'Cash', mobile_money: 'Mobile money', cheque: 'Cheque', bank: 'Bank' };
const STATUS_NAMES = {
  pending_sync: 'Not yet synced',
  recorded: 'Recorded',
  conflict: 'Waiting for the organiser',
  proposed: 'Correction not yet granted',
  void: 'Void',
};
const CONFLICT_REASONS = {
  'event-closed': 'It arrived after the event was closed.',
  'member-removed': 'It arrived after its recorder had left the team.',
  'collector-not-allowed':
    'It named a collector who is not on the team, or whom its recorder could not name.',
  'already-void': 'It corrects an entry that an organiser has voided.',
  'already-replaced': 'Someone else had already re-entered the same gift.',
  'set-aside': 'The server could not number it when it arrived.',
  malformed: "Its details did not pass the server's checks. Void it and enter it again.",
};
const KINDS = Object.keys(KIND_NAMES);
const METHODS = Object.keys(METHOD_NAMES);

const provisionalNumber = (id) => `P-${id.slice(0, 8).toUpperCase()}`;

/** The permanent number, or the provisional one until there is one. */
const numberOf = (entry) => entry.receiptNo ?? provisionalNumber(entry.id);

/** The same for the other entry in a correction, if there is one. */
const linkedNumber = (id, receiptNo) => receiptNo ?? (id && provisionalNumber(id));

/** Whether an entry is in the books, or only needs its number to be. */
const counts = (entry) => entry?.status === 'recorded' || entry?.status === 'pending_sync';

/** Whether an organiser has been asked to void or correct an entry, and has not answered. */
const hasOpenRequest = (entry) => entry?.voidRequest?.status === 'open';

/** Whether an entry is in doubt: a request is open, or one is still on its way from the phone. */
const isQueried = (entry) => (entry.voidRequest ? hasOpenRequest(entry) : Boolean(entry.held));

/** Whether the giver asked that the team not be told what they gave. */
const isPrivate = (entry) => entry.announce !== 'full';

/** The fields that say what was given. */
const giftOf = ({ kind, amountPesewas, item, foreignCurrency, foreignAmount }) => ({
  kind,
  amountPesewas,
  ...(kind === 'in_kind' && { item }),
  ...(kind === 'foreign' && { foreignCurrency, foreignAmount }),
});

/** `GHS 50.00`, `GBP 100.00` or `10 packs of water`, for an entry or its gift. */
function describeGift(gift) {
  if (gift.kind === 'in_kind') return gift.item;
  // A malformed entry may have no currency.
  if (gift.kind === 'foreign') return formatMoney(gift.foreignAmount, gift.foreignCurrency ?? '?');
  return formatMoney(gift.amountPesewas);
}

/** What the whole team may see of an entry. What the giver withheld is null. */
const teamView = (entry) => ({
  receiptSeq: entry.receiptSeq,
  receiptNo: entry.receiptNo,
  collectorId: entry.collectorId,
  givenAt: entry.givenAt,
  contributorName: entry.announce === 'none' ? null : entry.contributorName,
  gift: isPrivate(entry) ? null : giftOf(entry),
});

/**
 * What the announcer reads out for an entry.
 * @returns {?{ receiptSeq: number, contributorName: string, gift: ?object, from: ?string,
 *   givenTo: ?string, queried: boolean, announced: boolean, markedAt: ?number }} null if there is
 *   nothing to announce
 */
function announcementOf(entry) {
  if (!counts(entry) || entry.announce === 'none') return null;
  const { receiptSeq, contributorName, gift } = teamView(entry);
  const { from, givenTo, markedAt = null } = entry;
  const marks = { queried: isQueried(entry), announced: Boolean(entry.announced), markedAt };
  return { receiptSeq, contributorName, gift, from, givenTo, ...marks };
}

/** Same name and gift from the same collector within two minutes. */
const looksLikeDuplicate = (a, b) =>
  a.collectorId === b.collectorId &&
  Math.abs(a.givenAt - b.givenAt) <= LIMITS.duplicateMs &&
  a.amountPesewas === b.amountPesewas &&
  searchKey(a.contributorName) === searchKey(b.contributorName) &&
  searchKey(describeGift(a)) === searchKey(describeGift(b));

module.exports = {
  ANNOUNCE_CHOICES,
  CONFLICT_REASONS,
  CURRENCIES,
  KINDS,
  KIND_NAMES,
  METHODS,
  METHOD_NAMES,
  STATUS_NAMES,
  announcementOf,
  counts,
  describeGift,
  giftOf,
  hasOpenRequest,
  isPrivate,
  isQueried,
  linkedNumber,
  looksLikeDuplicate,
  numberOf,
  provisionalNumber,
  teamView,
};

// One contribution ("entry"): what it can be, what it is called, and what the team may see of it.

const { LIMITS } = require('./limits');
const { formatMoney } = require('./money');
const { searchKey } = require('./names');

/**
 * What was given. Money of either kind can come with an `item`.
 * @typedef {object} Given
 * @property {'cedis' | 'in_kind' | 'foreign'} kind
 * @property {number} amountPesewas 0 unless the kind is `cedis`
 * @property {?string} [item]
 * @property {?string} [foreignCurrency]
 * @property {?number} [foreignAmount] hundredths
 */

/**
 * One contribution in a book. docs/data.md says what each field means. `unsynced` is not stored: a
 * phone sets it on any record that its queue adds or changes.
 * @typedef {Gift & { id: string, eventId: string, recordedById: string,
 *   status: 'pending_sync' | 'recorded' | 'conflict' | 'proposed' | 'void', givenAt: number,
 *   createdAt?: number, enteredAt: ?number, timeSource: null | 'corrected' | 'arrival' | 'unknown',
 *   held?: boolean, receiptNo: ?string, receiptSeq: ?number, verifyCode: ?string,
 *   conflictReason: ?string, voidReason: ?string, voidedBy: ?string, voidedAt: ?number,
 *   voidRequest: ?VoidRequest, replacesNo: ?string, replacedById: ?string, replacedByNo: ?string,
 *   announced?: boolean, marks?: string[], markedAt: ?number, nextAt: ?number, printed?: boolean,
 *   reprintCount?: number, reprintIds?: string[], revision?: number, unsynced?: boolean }} Entry
 */

/**
 * @typedef {{ id: string, by: string, reason: string, status: 'open' | 'declined' | 'granted',
 *   replacementId: ?string }} VoidRequest
 */

/**
 * What the whole team may see of an entry. What the giver withheld is null.
 * @typedef {{ receiptSeq: ?number, receiptNo: ?string, collectorId: string, givenAt: number,
 *   givenOn?: string, contributorName: ?string, gift: ?Given }} TeamView
 */

/**
 * What the announcer reads out. `gift` is null if it is withheld, and `nextAt` is when the row was
 * put first. A pledge's has `pledgeId` and `beforeSeq`. One in a book has an `id` and a `revision`,
 * and nothing more once it is withdrawn.
 * @typedef {{ receiptSeq: ?number, contributorName: string, gift: ?Given, from: ?string,
 *   givenTo: ?string, queried: boolean, announced: boolean, marks: string[], markedAt: ?number,
 *   nextAt: ?number, pledgeId?: string, beforeSeq?: number, id?: string,
 *   revision?: number }} Announcement
 */

/** From the most public to the most private. */
const ANNOUNCE_CHOICES = ['full', 'name_only', 'none'];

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
  'already-void': 'It corrects a contribution that an organiser has voided.',
  'already-replaced': 'Someone else had already re-entered the same contribution.',
  'same-source': 'Another contribution has the same transaction id, leaf or slip number.',
  'set-aside': 'The server could not number it when it arrived.',
  malformed: "Its details did not pass the server's checks. Void it and enter it again.",
};
const KINDS = Object.keys(KIND_NAMES);
const METHODS = Object.keys(METHOD_NAMES);

/** @param {string} id an entry's @returns {string} such as `P-1A2B3C4D` */
const provisionalNumber = (id) => `P-${id.slice(0, 8).toUpperCase()}`;

/**
 * The permanent number, or the provisional one until there is one.
 * @param {{ id: string, receiptNo?: ?string }} entry
 * @returns {string}
 */
const numberOf = (entry) => entry.receiptNo ?? provisionalNumber(entry.id);

/**
 * `numberOf` for the other entry in a correction, if there is one.
 * @param {?string} id
 * @param {?string} receiptNo
 * @returns {?string}
 */
const linkedNumber = (id, receiptNo) => receiptNo ?? (id && provisionalNumber(id));

/**
 * Whether an entry is in the books, or only needs its number to be.
 * @param {?Entry} entry
 * @returns {boolean}
 */
const counts = (entry) => entry?.status === 'recorded' || entry?.status === 'pending_sync';

/**
 * Whether an organiser has been asked to void or correct an entry, and has not answered.
 * @param {?Entry} entry
 * @returns {boolean}
 */
const hasOpenRequest = (entry) => entry?.voidRequest?.status === 'open';

/**
 * Whether an entry is in doubt: a request is open, or one is still on its way from the phone.
 * @param {Entry} entry
 * @returns {boolean}
 */
const isQueried = (entry) => (entry.voidRequest ? hasOpenRequest(entry) : Boolean(entry.held));

/**
 * Whether the giver asked that the team not be told what they gave. A malformed entry with no
 * `announce` is private.
 * @param {{ announce: ?string }} entry
 * @returns {boolean}
 */
const isPrivate = (entry) => entry.announce !== 'full';

/**
 * `isPrivate` for a pledge or a list's row, which is public unless it says otherwise.
 * @param {{ announce?: ?string }} row
 * @returns {boolean}
 */
const asksPrivacy = ({ announce }) => isPrivate({ announce: announce ?? 'full' });

/** Only the fields that say what was given. @param {Gift} gift @returns {Given} */
const giftOf = ({ kind, amountPesewas, item, foreignCurrency, foreignAmount }) => ({
  kind,
  amountPesewas,
  ...(item && { item }),
  ...(kind === 'foreign' && { foreignCurrency, foreignAmount }),
});

/**
 * `GHS 50.00` or `GBP 100.00`, or null for a gift with no money.
 * @param {Given} gift
 * @returns {?string}
 */
function describeMoney(gift) {
  if (gift.kind === 'in_kind') return null;
  // A malformed entry may have no currency.
  if (gift.kind === 'foreign') return formatMoney(gift.foreignAmount, gift.foreignCurrency ?? '?');
  return formatMoney(gift.amountPesewas);
}

/**
 * `GHS 50.00`, `10 packs of water` or `GHS 70.00 + A goat`, for an entry or its gift.
 * @param {Given} gift
 * @returns {string}
 */
const describeGift = (gift) => [describeMoney(gift), gift.item].filter(Boolean).join(' + ');

/**
 * Whether a slip or a marked copy of an entry's receipt has been made, so that another is a
 * reprint.
 * @param {Entry} entry
 * @returns {boolean}
 */
const hasCopy = (entry) => Boolean(entry.printed || entry.reprintCount);

/**
 * The ids of the announcers' marks on an entry or an announcement. An undo names the marks that it
 * takes off, so it never erases one that its user had not seen. A mark from format 1 has no id.
 * @param {{ marks?: ?string[], announced?: boolean }} row
 * @returns {string[]}
 */
const marksOf = ({ marks, announced }) => marks ?? (announced ? ['unnamed'] : []);

/** @param {Entry} entry @returns {TeamView} */
const teamView = (entry) => ({
  receiptSeq: entry.receiptSeq,
  receiptNo: entry.receiptNo,
  collectorId: entry.collectorId,
  givenAt: entry.givenAt,
  ...(entry.givenOn && { givenOn: entry.givenOn }),
  contributorName: entry.announce === 'none' ? null : entry.contributorName,
  gift: isPrivate(entry) ? null : giftOf(entry),
});

/** @param {Entry} entry @returns {?Announcement} null if there is nothing to announce */
function announcementOf(entry) {
  if (!counts(entry) || entry.announce === 'none' || entry.skipAnnouncing) return null;
  return {
    receiptSeq: entry.receiptSeq,
    contributorName: entry.contributorName,
    gift: teamView(entry).gift,
    from: entry.from,
    givenTo: entry.givenTo,
    queried: isQueried(entry),
    announced: Boolean(entry.announced),
    marks: marksOf(entry),
    markedAt: entry.markedAt ?? null,
    nextAt: entry.nextAt ?? null,
  };
}

/**
 * Same name and gift from the same collector within two minutes.
 * @param {Gift & { givenAt: number }} a
 * @param {Gift & { givenAt: number }} b
 * @returns {boolean}
 */
const looksLikeDuplicate = (a, b) =>
  a.collectorId === b.collectorId &&
  Math.abs(a.givenAt - b.givenAt) <= LIMITS.duplicateMs &&
  a.amountPesewas === b.amountPesewas &&
  searchKey(a.contributorName) === searchKey(b.contributorName) &&
  searchKey(describeGift(a)) === searchKey(describeGift(b));

module.exports = {
  ANNOUNCE_CHOICES,
  CONFLICT_REASONS,
  KINDS,
  KIND_NAMES,
  METHODS,
  METHOD_NAMES,
  STATUS_NAMES,
  announcementOf,
  asksPrivacy,
  counts,
  describeGift,
  describeMoney,
  giftOf,
  hasCopy,
  hasOpenRequest,
  isPrivate,
  isQueried,
  linkedNumber,
  looksLikeDuplicate,
  marksOf,
  numberOf,
  provisionalNumber,
  teamView,
};

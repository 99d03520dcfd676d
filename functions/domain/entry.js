// One contribution ("entry"): what it can be, what it is called, and what the team may see of it.

const { LIMITS } = require('./limits');
const { formatMoney } = require('./money');
const { searchKey } = require('./names');

/** The version of what is stored, in Firestore and on the phone. */
const FORMAT = 1;

const ANNOUNCE_CHOICES = ['full', 'name_only', 'none'];
const CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'XOF', 'NGN', 'AUD', 'CHF', 'ZAR', 'CNY', 'AED'];

// These are printed on receipts and exports, so the server and the app share their wording.
const KIND_NAMES = { cedis: 'Cedis', in_kind: 'In kind', foreign: 'Foreign notes' };
const METHOD_NAMES = { cash: 'Cash', mobile_money: 'Mobile money', cheque: 'Cheque', bank: 'Bank' };
const STATUS_NAMES = {
  pending_sync: 'Not yet synced',
  recorded: 'Recorded',
  conflict: 'Waiting for the organiser',
  void: 'Void',
};
const KINDS = Object.keys(KIND_NAMES);
const METHODS = Object.keys(METHOD_NAMES);

const provisionalNumber = (id) => `P-${id.slice(0, 8).toUpperCase()}`;

/** The permanent number, or the provisional one until there is one. */
const numberOf = (entry) => entry.receiptNo ?? provisionalNumber(entry.id);

/** The same for the other entry in a correction, if there is one. */
const linkedNumber = (id, receiptNo) => receiptNo ?? (id && provisionalNumber(id));

/** The fields that say what was given. */
const giftOf = ({ kind, amountPesewas, item, foreignCurrency, foreignAmount }) => ({
  kind,
  amountPesewas,
  item: item ?? null,
  foreignCurrency: foreignCurrency ?? null,
  foreignAmount: foreignAmount ?? null,
});

/** `GHS 50.00`, `GBP 100.00` or `10 packs of water`, for an entry or its gift. */
function describeGift(gift) {
  if (gift.kind === 'in_kind') return gift.item;
  if (gift.kind === 'foreign') return formatMoney(gift.foreignAmount, gift.foreignCurrency);
  return formatMoney(gift.amountPesewas);
}

/** What the whole team may see of a numbered entry. What the giver withheld is null. */
const teamView = (entry) => ({
  receiptSeq: entry.receiptSeq,
  receiptNo: entry.receiptNo,
  collectorId: entry.collectorId,
  createdAt: entry.createdAt,
  contributorName: entry.announce === 'none' ? null : entry.contributorName,
  gift: entry.announce === 'full' ? giftOf(entry) : null,
});

/** Whether a void, or a request for one, hangs over an entry. */
const isQueried = (entry) => (entry.voidRequest ? entry.voidRequest.status === 'open' : entry.held);

/** What the announcer reads out for an entry, or null if there is nothing to announce. */
function announcementOf(entry) {
  if (entry.status !== 'recorded' || entry.announce === 'none') return null;
  const { receiptSeq, contributorName, gift } = teamView(entry);
  const queried = isQueried(entry);
  return { receiptSeq, contributorName, gift, from: entry.from, givenTo: entry.givenTo, queried };
}

/** Same name and gift from the same collector within two minutes. */
const looksLikeDuplicate = (a, b) =>
  a.collectorId === b.collectorId &&
  Math.abs(a.createdAt - b.createdAt) <= LIMITS.duplicateMs &&
  a.amountPesewas === b.amountPesewas &&
  searchKey(a.contributorName) === searchKey(b.contributorName) &&
  searchKey(describeGift(a)) === searchKey(describeGift(b));

module.exports = {
  ANNOUNCE_CHOICES,
  CURRENCIES,
  FORMAT,
  KINDS,
  KIND_NAMES,
  METHODS,
  METHOD_NAMES,
  STATUS_NAMES,
  announcementOf,
  describeGift,
  isQueried,
  linkedNumber,
  looksLikeDuplicate,
  numberOf,
  provisionalNumber,
  teamView,
};

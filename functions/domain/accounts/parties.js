// The two ends of a move.

const { memberName } = require('../event');
const { readChoice, readId, readName, readText } = require('../fields');
const { LIMITS } = require('../limits');
const { searchKey } = require('../names');

/**
 * `hands` and a `lender` have a `memberId` or a `name`. An `expense` has `expenseId` and `name`, a
 * `recipient` and a `share` have a `name`, and the others only their kind.
 * @typedef {object} Party
 * @property {'hands' | 'mobile_money' | 'bank' | 'unstated' | 'lender' | 'expense' | 'recipient'
 *   | 'share'} kind
 * @property {string} [memberId]
 * @property {string} [name]
 * @property {string} [expenseId]
 */

/** Pockets that are nobody's hands. Only a record from format 1 can name `unstated`. */
const PLACES = { mobile_money: 'Mobile money', bank: 'Bank', unstated: 'Not stated' };

/**
 * Those whom the event can owe. A `lender` lent money or spent their own, and a `recipient` keeps
 * what is given to them.
 */
const CREDITORS = ['lender', 'expense', 'recipient'];

/** `hands` are a member's, or a named person's. A `share` is of the surplus or the deficit. */
const KINDS = ['hands', 'mobile_money', 'bank', ...CREDITORS, 'share'];

const UNSTATED = { kind: 'unstated' };

/** Whether a party holds the event's money. @param {Party} party @returns {boolean} */
const isPocket = ({ kind }) => kind === 'hands' || kind in PLACES;

/** @param {Party} party @returns {boolean} */
const isCreditor = ({ kind }) => CREDITORS.includes(kind);

/** @param {string} memberId @returns {Party} */
const handsOf = (memberId) => ({ kind: 'hands', memberId });

/** @param {{ id: string, what: string }} expense @returns {Party} */
const supplierOf = ({ id, what }) => ({ kind: 'expense', expenseId: id, name: what });

/**
 * Cash, cheques and foreign notes go to their collector's hands. Mobile money and the bank are
 * pockets of their own.
 * @param {{ method: ?string, collectorId: string }} gift
 * @returns {Party}
 */
const pocketOf = ({ method, collectorId }) =>
  method in PLACES ? { kind: method } : handsOf(collectorId);

/** Equal for two mentions of one party. @param {Party} party @returns {string} */
const partyKey = ({ kind, memberId, expenseId, name }) =>
  `${kind}:${memberId ?? expenseId ?? ''}:${name && !expenseId ? searchKey(name) : ''}`;

/** @param {Pick<Event, 'roster'>} event @param {Party} party @returns {string} */
const partyName = (event, { kind, memberId, name }) =>
  PLACES[kind] ?? (memberId ? memberName(event, memberId) : name);

/** @type {ValueReader<Party>} */
function readParty(party) {
  const kind = readChoice(KINDS)(party?.kind);
  if (kind in PLACES) return { kind };
  if (kind === 'expense') {
    return { kind, expenseId: readId(party.expenseId), name: readText(LIMITS.name)(party.name) };
  }
  const isMember = party.memberId && ['hands', 'lender'].includes(kind);
  if (isMember) return { kind, memberId: readId(party.memberId) };
  return { kind, name: readName(LIMITS.name)(party.name) };
}

module.exports = {
  UNSTATED,
  handsOf,
  isCreditor,
  isPocket,
  partyKey,
  partyName,
  pocketOf,
  readParty,
  supplierOf,
};

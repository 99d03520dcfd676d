// The two ends of a move. A party is `{ kind, memberId?, name?, expenseId? }`.

const { memberName } = require('../event');
const { readChoice, readId, readName, readText } = require('../fields');
const { LIMITS } = require('../limits');
const { searchKey } = require('../names');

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

const isPocket = ({ kind }) => kind === 'hands' || kind in PLACES;
const isCreditor = ({ kind }) => CREDITORS.includes(kind);

const handsOf = (memberId) => ({ kind: 'hands', memberId });
const supplierOf = ({ id, what }) => ({ kind: 'expense', expenseId: id, name: what });

/** Cash, cheques and foreign notes land with their collector, and the other methods in their own. */
const pocketOf = ({ method, collectorId }) =>
  method in PLACES ? { kind: method } : handsOf(collectorId);

/** Equal for two mentions of one party. */
const partyKey = ({ kind, memberId, expenseId, name }) =>
  `${kind}:${memberId ?? expenseId ?? ''}:${name && !expenseId ? searchKey(name) : ''}`;

const partyName = (event, { kind, memberId, name }) =>
  PLACES[kind] ?? (memberId ? memberName(event, memberId) : name);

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

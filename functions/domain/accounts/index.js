// The accounts: who holds what, who is owed, and what is left to share. Every screen and document
// that shows money beyond the total raised reads this.

const { combinedEvent } = require('../occasions');
const { linesOf } = require('./lines');
const { chargeOf, isChange, isStanding, sentOf } = require('./moves');
const { isCreditor, isPocket, partyKey, partyName } = require('./parties');
const { divide, weightsOf } = require('./shares');
const { addTo, emptySum, negated, positivePart, totalOf } = require('./sums');

/**
 * A party's lines, and the sum of those that are not void. `key` is its `partyKey`. Only a
 * creditor's has `owed` and `overpaid`.
 * @typedef {Sum & { key: string, party: Party, name: string, lines: Line[], owed?: Sum,
 *   overpaid?: Sum }} Account
 */

/**
 * Figures are pesewas. `surplus` is worked out from the income and the costs, and always equals
 * `inHand - owed + overpaid`.
 * @typedef {object} Accounts
 * @property {Event | Pick<Event, 'name' | 'roster'>} event as `combinedEvent` gives it
 * @property {number} raised the gifts in cedis
 * @property {number} changed what foreign notes were changed for
 * @property {number} agreed the expenses' prices, paid or not
 * @property {number} charges what banks and networks kept
 * @property {number} recipientsOwn what belongs to recipients who keep their gifts
 * @property {number} toShare the first two figures less the other three
 * @property {number} sharedOut shares paid out, less those paid in
 * @property {number} surplus `toShare - sharedOut`; a deficit is negative
 * @property {number} inHand the sum of all pockets
 * @property {number} belowZero what the overdrawn pockets lack
 * @property {number} owed to creditors
 * @property {number} overpaid to creditors
 * @property {Object<string, number>} foreignHeld hundredths by currency
 * @property {Account[]} pockets
 * @property {Account[]} creditors
 * @property {Map<string, Account>} byKey every account, by its `key`
 * @property {GiftGroup[]} gifts
 * @property {(Share & { party: Party, part: number, due: number })[]} shares `due` is what is left
 *   of `part` to pay out, or if negative to pay in
 */

const add = (rows, amountOf = ({ pesewas }) => pesewas) =>
  rows.reduce((sum, row) => sum + amountOf(row), 0);

/** The account of a party with no lines. */
const blankAccount = (event, party) => ({
  key: partyKey(party),
  party,
  name: partyName(event, party),
  lines: [],
  ...emptySum(),
});

function openAccounts(event, lines) {
  const accounts = new Map();
  for (const line of lines) {
    const key = partyKey(line.party);
    if (!accounts.has(key)) accounts.set(key, blankAccount(event, line.party));
    accounts.get(key).lines.push(line);
    if (!line.isVoid) addTo(accounts.get(key), line);
  }
  return accounts;
}

/**
 * Each share's `part` of all that there is or was to share, and how much of that is still `due`.
 */
function sharesOf(books, byKey, toShare) {
  const plans = books.flatMap((book) => book.plans).filter(({ sharesAt }) => sharesAt);
  const { shares = [] } = plans.sort((a, b) => a.sharesAt - b.sharesAt).at(-1) ?? {};
  const named = shares.map(({ name }) => partyKey({ kind: 'share', name }));
  // What went to someone who is no longer on the list is not there to divide.
  const others = [...byKey.values()].filter(
    ({ key, party }) => party.kind === 'share' && !named.includes(key),
  );
  return divide(toShare - add(others), weightsOf(shares)).map((part, at) => ({
    ...shares[at],
    party: { kind: 'share', name: shares[at].name },
    part,
    due: part - (byKey.get(named[at])?.pesewas ?? 0),
  }));
}

/** @param {Book[]} books one event's, or several occasions' @returns {Accounts} */
function accountsOf(books) {
  const event = combinedEvent(books.map((book) => book.event));
  const posted = books.map(linesOf);
  const [gifts, lines] = ['gifts', 'lines'].map((list) => posted.flatMap((each) => each[list]));
  const byKey = openAccounts(event, lines);
  const all = [...byKey.values()].sort(
    (a, b) => Math.abs(b.pesewas) - Math.abs(a.pesewas) || a.name.localeCompare(b.name),
  );
  const pockets = all.filter(({ party }) => isPocket(party));
  const creditors = all.filter(({ party }) => isCreditor(party));
  for (const account of creditors) {
    Object.assign(account, {
      owed: positivePart(negated(account)),
      overpaid: positivePart(account),
    });
  }

  const standing = (part) => books.flatMap((book) => book[part]).filter(isStanding);
  const moves = standing('moves');
  const isOwn = ({ party, side, isVoid }) => party.kind === 'recipient' && !side && !isVoid;
  const raised = add(gifts);
  const changed = add(moves.filter(isChange), (move) => move.arrivedPesewas);
  const agreed = add(standing('expenses'), (expense) => expense.amountPesewas);
  const charges = add(moves, chargeOf);
  const recipientsOwn = 0 - add(lines.filter(isOwn));
  const sharedOut = add(all.filter(({ party }) => party.kind === 'share'));
  const toShare = raised + changed - agreed - charges - recipientsOwn;
  const held = totalOf(pockets);

  return {
    ...{ event, gifts, byKey, pockets, creditors },
    ...{ raised, changed, agreed, charges, recipientsOwn, sharedOut },
    toShare,
    surplus: toShare - sharedOut,
    inHand: held.pesewas,
    foreignHeld: held.foreign,
    belowZero: add(pockets, ({ pesewas }) => Math.max(0, -pesewas)),
    owed: add(creditors, ({ owed }) => owed.pesewas),
    overpaid: add(creditors, ({ overpaid }) => overpaid.pesewas),
    shares: sharesOf(books, byKey, toShare),
  };
}

/**
 * One party's account, which is blank if it has no lines.
 * @param {Accounts} accounts
 * @param {Party} party
 * @returns {Account}
 */
const accountOf = ({ event, byKey }, party) =>
  byKey.get(partyKey(party)) ?? blankAccount(event, party);

/**
 * The sum of a pocket's moves that have this answer from its holder.
 * @param {Account} pocket
 * @param {'waiting' | 'disputed'} answer
 * @returns {Sum}
 */
function unagreedOf({ lines }, answer) {
  const open = lines.filter(
    ({ move, side, isVoid }) => !isVoid && move?.answers?.[side] === answer,
  );
  return totalOf([...new Set(open.map(({ move }) => move))].map(sentOf));
}

/**
 * How the surplus is reached. Steps of zero are left out, except the first.
 * @param {Accounts} accounts
 * @returns {[label: string, pesewas: number][]}
 */
const surplusSteps = (accounts) =>
  [
    ['Total raised', accounts.raised],
    ['From foreign notes', accounts.changed],
    ['Expenses', -accounts.agreed],
    ['Charges', -accounts.charges],
    ['Kept by recipients', -accounts.recipientsOwn],
    [accounts.sharedOut < 0 ? 'Shares paid in' : 'Shared out', -accounts.sharedOut],
  ].filter(([, pesewas], at) => pesewas || !at);

/**
 * The expenses as a budget.
 * @param {Accounts} accounts
 * @returns {{ covered: number, paid: number, owed: number }} pesewas of the agreed prices
 */
function budgetOf({ agreed, surplus, creditors }) {
  const suppliers = creditors.filter(({ party }) => party.kind === 'expense');
  return {
    covered: Math.max(0, agreed + Math.min(0, surplus)),
    paid: agreed + add(suppliers),
    owed: add(suppliers, ({ owed }) => owed.pesewas),
  };
}

module.exports = { accountOf, accountsOf, budgetOf, surplusSteps, unagreedOf };

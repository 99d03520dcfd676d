// Turns a book's records into lines: each a sum that one party gained, or lost if it is negative.
// What a creditor has lost, the event owes.

const { eachRecipient, oneSpelling, sameNameAs } = require('../recipients');
const { counts } = require('../entry');
const { arrivedOf, isChange, isStanding, sentOf } = require('./moves');
const { pocketOf, supplierOf } = require('./parties');
const { divide } = require('./shares');
const { addTo, emptySum, negated } = require('./sums');

/**
 * A line stands for `count` gifts, which its `filters` list, or for a `move` or an `expense`. A
 * move's has a `side`, unless it is an owner's part of changed notes. One that `isVoid` is only for
 * showing.
 * @typedef {Sum & { id: string, eventId: string, party: Party, isVoid: boolean, count?: number,
 *   filters?: { collector?: string, method?: string, kind?: 'foreign', givenTo?: string },
 *   move?: Move, side?: 'from' | 'to', expense?: Expense }} Line
 */

/**
 * The gifts of money with one collector, one recipient, and one method or foreign currency.
 * @typedef {Sum & { collectorId: string, method: ?string, givenTo: ?string,
 *   count: number }} GiftGroup
 */

const recipientNamed = (name) => ({ kind: 'recipient', name });

const isKeeper = (keepers, name) => Boolean(name) && keepers.some(sameNameAs(name));

/** The gifts of money that count, added up by collector, form and recipient. */
function groupGifts(entries) {
  const groups = new Map();
  const spelt = oneSpelling();
  for (const entry of entries) {
    if (!counts(entry) || entry.kind === 'in_kind') continue;
    const { collectorId, method, foreignCurrency: currency } = entry;
    const givenTo = spelt(entry.givenTo);
    const key = `${collectorId} ${method ?? currency} ${givenTo ?? ''}`;
    if (!groups.has(key)) {
      groups.set(key, { collectorId, method, currency, givenTo, count: 0, amount: 0 });
    }
    const group = groups.get(key);
    group.count += 1;
    group.amount += currency ? entry.foreignAmount : entry.amountPesewas;
  }
  return [...groups.values()].map(({ currency, amount, ...group }) => ({
    ...group,
    pesewas: currency ? 0 : amount,
    cheques: group.method === 'cheque' ? amount : 0,
    foreign: currency ? { [currency]: amount } : {},
  }));
}

/** One line for all the gifts that reached a party in one way. Its `filters` list them. */
function giftLines(gifts, keepers) {
  const lines = new Map();
  function add(party, filters, group, sign) {
    const id = JSON.stringify(filters);
    if (!lines.has(id)) lines.set(id, { id, party, filters, count: 0, ...emptySum() });
    addTo(lines.get(id), group, sign).count += group.count;
  }
  for (const group of gifts) {
    const { method, givenTo } = group;
    const pocket = pocketOf(group);
    const way = method ? { method } : { kind: 'foreign' };
    add(pocket, { collector: pocket.memberId, ...way }, group, 1);
    if (isKeeper(keepers, givenTo)) {
      add(recipientNamed(givenTo), { givenTo }, { ...group, cheques: 0 }, -1);
    }
  }
  return [...lines.values()];
}

/** When a recipient's own notes are changed, they are owed the cedis in their place. */
function ownersLines(move, keepers) {
  const [[currency, notes]] = Object.entries(move.foreign);
  const owners = move.owners ?? [];
  const amounts = owners.map(({ amount }) => amount);
  const unowned = amounts.reduce((left, amount) => left - amount, notes);
  return divide(move.arrivedPesewas, [...amounts, unowned])
    .slice(0, -1)
    .map((pesewas, at) => ({
      id: `${move.id} ${at}`,
      party: recipientNamed(owners[at].name),
      move,
      ...addTo(emptySum(), { pesewas: -pesewas, foreign: { [currency]: amounts[at] } }),
    }))
    .filter(({ party }) => isKeeper(keepers, party.name));
}

const moveLines = (move, keepers) => [
  { id: `${move.id} from`, party: move.from, move, side: 'from', ...negated(sentOf(move)) },
  { id: `${move.id} to`, party: move.to, move, side: 'to', ...arrivedOf(move) },
  ...(isChange(move) ? ownersLines(move, keepers) : []),
];

const priceLine = (expense) => ({
  id: expense.id,
  party: supplierOf(expense),
  expense,
  ...negated({ pesewas: expense.amountPesewas }),
});

/** @param {Book} book @returns {{ gifts: GiftGroup[], lines: Line[] }} */
function linesOf({ event, entries, moves, expenses, plans }) {
  const keepers = plans[0]?.keepers ?? [];
  const gifts = groupGifts(entries);
  const lines = [
    ...giftLines(gifts, keepers),
    ...expenses.map(priceLine),
    ...moves.flatMap((move) => moveLines(move, keepers)),
  ];
  for (const line of lines) {
    line.id = `${event.id} ${line.id}`;
    line.eventId = event.id;
    line.isVoid = !isStanding(line.move ?? line.expense ?? {});
  }
  return { gifts, lines };
}

/**
 * Each recipient once, however their name is spelt.
 * @param {Book[]} books
 * @param {GiftGroup[]} gifts those that `linesOf` gives for the books
 * @returns {{ name: string, state: 'pooled' | 'keeps' | 'keepsSome' }[]} the last is for one who
 *   keeps their gifts at only some of the occasions
 */
function recipientsOf(books, gifts) {
  const keepers = books.map(({ plans }) => plans[0]?.keepers ?? []);
  const listed = books.flatMap(({ event }) => event.recipients);
  const given = gifts.map(({ givenTo }) => givenTo);
  return eachRecipient([...listed, ...given, ...keepers.flat()]).map((name) => {
    const { length } = keepers.filter((each) => isKeeper(each, name));
    return {
      name,
      state: (length === books.length && 'keeps') || (length ? 'keepsSome' : 'pooled'),
    };
  });
}

module.exports = { linesOf, recipientsOf };

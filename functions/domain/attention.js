// What needs an organiser. It comes from the book, so it reaches whoever is an organiser now.

const { counts, hasOpenRequest } = require('./entry');
const { membersOf } = require('./event');

/** A phone that is open and has signal reports more often than this. */
const RECENTLY_MS = 5 * 60 * 1000;

/** Finds the entries that take part in a correction, which are few, by id. */
function correctedAmong(entries) {
  const replaced = new Set(entries.map(({ replacesId }) => replacesId));
  const linked = entries.filter((entry) => entry.replacesId || replaced.has(entry.id));
  return new Map(linked.map((entry) => [entry.id, entry]));
}

/**
 * Pairs of entries that both count although one re-enters the other. No correction can end so, but
 * books begun in format 1 may hold some.
 * @returns {{ first: Entry, second: Entry }[]}
 */
function doublesOf(linked) {
  const firsts = new Map();
  const doubles = [];
  const counted = [...linked.values()].filter(counts);
  for (const entry of counted.sort((a, b) => (a.receiptSeq ?? 1e9) - (b.receiptSeq ?? 1e9))) {
    const earlier = new Set([entry]);
    for (const each of earlier) {
      if (linked.has(each.replacesId)) earlier.add(linked.get(each.replacesId));
    }
    const original = [...earlier].at(-1);
    if (firsts.has(original)) doubles.push({ first: firsts.get(original), second: entry });
    else firsts.set(original, entry);
  }
  return doubles;
}

/** The latest message about each receipt, where it failed and nobody has let it go. */
function failedMessagesOf({ entries, messages }) {
  const latest = new Map();
  for (const message of messages) {
    const { contributionId: id, at } = message;
    if (id && !(latest.get(id)?.at > at)) latest.set(id, message);
  }
  const failed = (message) => message?.error && message.error !== 'voided' && !message.dismissed;
  if (![...latest.values()].some(failed)) return [];
  return entries
    .map((entry) => ({ entry, message: latest.get(entry.id) }))
    .filter(
      ({ entry, message }) => failed(message) && (counts(entry) || message.purpose === 'void'),
    );
}

/**
 * @param {Pick<Book, 'entries' | 'moves' | 'messages'>} book
 * @returns {{ requests: { entry: Entry, proposal?: Entry }[],
 *   doubles: { first: Entry, second: Entry }[], conflicts: Entry[], disputes: Move[],
 *   failedMessages: { entry: Entry, message: Message }[] }} a request's `proposal` is the entry
 *   that would take its place, if it is a correction
 */
function attentionOf(book) {
  const { entries, moves } = book;
  const linked = correctedAmong(entries);
  return {
    requests: entries
      .filter(hasOpenRequest)
      .map((entry) => ({ entry, proposal: linked.get(entry.voidRequest.replacementId) })),
    doubles: doublesOf(linked),
    conflicts: entries.filter(({ status }) => status === 'conflict'),
    disputes: moves.filter(({ status }) => status === 'disputed'),
    failedMessages: failedMessagesOf(book),
  };
}

/**
 * The members whose phones may hold something that the books lack: those that have not had an empty
 * queue since the event closed or they left the team, or else in the last few minutes.
 * @param {Event} event
 * @param {{ [userId: string]: number }} syncedAt when each one's phone last had nothing to send
 * @param {number} now
 * @returns {{ id: string, name: string, syncedAt: ?number }[]}
 */
const notHeardFrom = (event, syncedAt, now) =>
  membersOf(event)
    .filter(({ id, status, leftAt }) => {
      if (status !== 'active' && !leftAt) return false;
      const stopped = Math.min(event.closedAt ?? Infinity, leftAt ?? Infinity);
      return !(syncedAt[id] >= (stopped < Infinity ? stopped : now - RECENTLY_MS));
    })
    .map(({ id, name }) => ({ id, name, syncedAt: syncedAt[id] ?? null }));

module.exports = { RECENTLY_MS, attentionOf, notHeardFrom };

// Who is to be thanked, and how far each one's message has got.

const { counts, isQueried } = require('./entry');
const { isSentOrGoing, isWaiting } = require('./messageState');
const { isGhanaMobile } = require('./phone');

/**
 * A gift in doubt earns no thanks until it is settled: its phone number may be the mistake.
 * @param {Entry} entry
 * @returns {boolean}
 */
const earnsThanks = (entry) =>
  counts(entry) && !isQueried(entry) && isGhanaMobile(entry.contributorPhone);

const STATE_AFTER = { unknown: 'unknown', voided: 'unsent' };

function stateOf(message) {
  if (!message) return 'unsent';
  if (isWaiting(message)) return 'waiting';
  if (message.status === 'failed') return STATE_AFTER[message.error] ?? 'failed';
  return message.status === 'queued' ? 'queued' : 'sent';
}

/**
 * Whether a giver surely has no thanks, so that sending again cannot make two.
 * @param {{ state: string }} giver a row of `giversToThank`
 * @returns {boolean}
 */
const isUnthanked = ({ state }) => ['unsent', 'waiting', 'failed'].includes(state);

/**
 * One row for each Ghanaian mobile that gave.
 * @param {Pick<Book, 'entries' | 'messages'>} book of one event, or of several occasions
 * @returns {{ to: string, contributorName: string, tries: number, error: ?string,
 *   state: 'unsent' | 'queued' | 'sent' | 'waiting' | 'failed' | 'unknown', waitingId: ?string,
 *   eventId: ?string }[]} `waitingId` names the giver's message that is to be tried again.
 *   `eventId` is that message's, or else that of their last gift, in whose book `tries` are
 *   counted.
 */
function giversToThank({ entries, messages }) {
  const givers = new Map();
  for (const { contributorPhone: to, contributorName, eventId } of entries.filter(earnsThanks)) {
    givers.set(to, { to, contributorName, eventId, sent: [] });
  }
  for (const message of messages) {
    if (message.purpose === 'thanks') givers.get(message.to)?.sent.push(message);
  }
  return [...givers.values()].map(({ sent, ...giver }) => {
    sent.sort((a, b) => a.at - b.at);
    // Occasions that were joined late may each have tried, and one that got through is enough.
    const last = sent.findLast(isSentOrGoing) ?? sent.at(-1);
    const state = stateOf(last);
    const waiting = state === 'waiting' && { waitingId: last.id, eventId: last.eventId };
    const error = last?.error ?? null;
    const tries = sent.filter(({ eventId }) => eventId === giver.eventId).length;
    return { ...giver, tries, state, error, waitingId: null, ...waiting };
  });
}

/**
 * Counts of givers. The `unsent` include the `waiting`, and those of the `failed` that surely did
 * not go. `waitingFor` is the error that stopped the first of the `waiting`.
 * @param {Pick<Book, 'entries' | 'messages'>} book
 * @returns {{ reach: number, unsent: number, queued: number, sent: number, failed: number,
 *   waiting: number, waitingFor: ?string,
 *   failures: { to: string, contributorName: string, error: string }[] }}
 */
function thanksProgressOf(book) {
  const givers = giversToThank(book);
  const inState = (...states) => givers.filter(({ state }) => states.includes(state));
  const failures = inState('failed', 'unknown');
  const waiting = inState('waiting');
  return {
    reach: givers.length,
    unsent: givers.filter(isUnthanked).length,
    queued: inState('queued').length,
    sent: inState('sent').length,
    failed: failures.length,
    waiting: waiting.length,
    waitingFor: waiting[0]?.error ?? null,
    failures: failures.map(({ to, contributorName, error }) => ({ to, contributorName, error })),
  };
}

module.exports = { earnsThanks, giversToThank, isUnthanked, thanksProgressOf };

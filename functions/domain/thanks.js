// Who is to be thanked, and how far each one's message has got.

const { counts, isQueried } = require('./entry');
const { isSentOrGoing, isWaiting } = require('./messageState');
const { isGhanaMobile } = require('./phone');

/** A gift in doubt earns no thanks until it is settled: its number may be the mistake. */
const earnsThanks = (entry) =>
  counts(entry) && !isQueried(entry) && isGhanaMobile(entry.contributorPhone);

const STATE_AFTER = { unknown: 'unknown', voided: 'unsent' };

function stateOf(message) {
  if (!message) return 'unsent';
  if (isWaiting(message)) return 'waiting';
  if (message.status === 'failed') return STATE_AFTER[message.error] ?? 'failed';
  return message.status === 'queued' ? 'queued' : 'sent';
}

/** Whether a giver surely has no thanks, so that sending again cannot make two. */
const isUnthanked = ({ state }) => ['unsent', 'waiting', 'failed'].includes(state);

/**
 * One row for each Ghanaian mobile that gave.
 * @param {{ entries: object[], messages: object[] }} book of one event, or of several occasions
 * @returns {{ to: string, contributorName: string, tries: number, state: string, error: ?string,
 *   waitingId: ?string, eventId: ?string }[]} `waitingId` names the giver's message that is to be
 *   tried again. `eventId` is that message's, or else that of their last gift, in whose book
 *   `tries` are counted.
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
 * @returns {{ reach, unsent, queued, sent, failed, waiting, waitingFor: ?string,
 *   failures: { to: string, contributorName: string, error: string }[] }} counts of givers.
 *   The `unsent` include the `waiting`, and `waitingFor` is the error that stopped the first of those.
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

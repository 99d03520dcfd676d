// Chooses what to ask of the server next.

import { weakMapMemoize } from '@reduxjs/toolkit';
import { recordsOf } from '../../../functions/domain/actions';
import { selectStoredBook } from '../book/selectors';
import { selectEvent, selectEvents } from '../events/selectors';
import { isEntry, isBulk, selectWaiting } from '../queue/slice';

/**
 * @typedef {{ eventId: ?string, items: QueueItem[] }} Job some of one event's queue, or none when
 *   its book only needs bringing up to date. Marks in the inbox have no event.
 */

const LONGEST_REST_MS = 60_000;

/**
 * Whether the phone keeps all of an event's book up to date, rather than only its totals. Closing
 * does not stop that, since the accounts come afterwards.
 * @returns {boolean}
 */
export function selectIsFollowed(state, eventId) {
  if (state.sync.open.some((screen) => screen.eventId === eventId)) return true;
  const event = selectEvent(state, eventId);
  const { cursor, totals } = selectStoredBook(state, eventId);
  return Boolean(event) && (event.status === 'active' || cursor > 0 || totals?.requestCount > 0);
}

/** Those on the screen first. */
const selectEventIds = (state) => [
  ...new Set([
    ...state.sync.open.map(({ eventId }) => eventId).reverse(),
    ...(selectEvents(state) ?? []).map(({ id }) => id),
    ...Object.keys(state.sync.wanted),
  ]),
];

/** @returns {string[]} */
export const selectFollowedIds = (state) =>
  selectEventIds(state).filter((eventId) => selectIsFollowed(state, eventId));

function isBehind(state, eventId) {
  const { wanted, news, problems } = state.sync;
  if (wanted[eventId]) return true;
  if (problems[eventId] === 'event-gone') return false;
  const { cursor, revision } = selectStoredBook(state, eventId);
  if (revision === null || selectEvent(state, eventId)?.revision > revision) return true;
  return selectIsFollowed(state, eventId) && Math.max(revision, news[eventId] ?? 0) > cursor;
}

/**
 * An entry that the rules refused is tried again, but nothing brings a deleted event back.
 * @param {QueueItem} item @returns {boolean}
 */
export const isSendable = ({ refusal }) => refusal?.code !== 'event-gone';

/** @returns {boolean} */
export const selectHasWork = (state) =>
  selectWaiting(state).some(isSendable) || selectEventIds(state).some((id) => isBehind(state, id));

/**
 * Whether an item has failed too lately to be tried again. The wait doubles with each failure.
 * @param {State} state @param {QueueItem} item @param {number} now @returns {boolean}
 */
export function isResting(state, { id }, now) {
  const { count, at } = state.queue.failures[id] ?? {};
  return Math.abs(now - at) < Math.min(500 * 2 ** count, LONGEST_REST_MS);
}

const keysOf = weakMapMemoize(({ type, data, eventId, sources = [] }) =>
  [...recordsOf(type, data), ...sources].map((key) => `${eventId}/${key}`),
);

/**
 * The oldest items that can go together. Order holds per record: an item waits only for earlier
 * ones on a record or a source that it concerns. One that has failed goes alone, after the rest, so
 * that it cannot take others down with it. So does a part of a long list, so that no giver waits
 * for the list.
 */
function nextItems(state, mayGo) {
  const { failures } = state.queue;
  const batch = [];
  const alone = [];
  // Records with an earlier item that stays behind, and those with an earlier action in this batch.
  const blocked = new Set();
  const actedOn = new Set();
  for (const item of selectWaiting(state)) {
    if (batch.length === state.sync.batchSize) break;
    const records = keysOf(item);
    // A batch's entries are written before its actions are called.
    const waits = (record) => blocked.has(record) || (isEntry(item) && actedOn.has(record));
    const isReady = isSendable(item) && mayGo(item) && !records.some(waits);
    const goesAlone = item.refusal || failures[item.id] || isBulk(item);
    const joins = isReady && !goesAlone && item.eventId === (batch[0] ?? item).eventId;
    if (joins) batch.push(item);
    else if (isReady && goesAlone) alone.push(item);
    if (!joins || !isEntry(item))
      records.forEach((record) => (joins ? actedOn : blocked).add(record));
  }
  const tries = ({ id }) => failures[id]?.count ?? 0;
  return batch.length ? batch : alone.sort((a, b) => tries(a) - tries(b)).slice(0, 1);
}

/**
 * Sending comes first, so a long download never holds up a gift.
 * @param {State} state
 * @param {(item: QueueItem) => boolean} mayGo
 * @param {(eventId: string) => boolean} mayFetch
 * @returns {?Job}
 */
export function nextJob(state, mayGo, mayFetch) {
  const items = nextItems(state, mayGo);
  if (items.length) return { eventId: items[0].eventId, items };
  const eventId = selectEventIds(state).find((id) => mayFetch(id) && isBehind(state, id));
  return eventId ? { eventId, items } : null;
}

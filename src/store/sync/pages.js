// Asks for a page of a book's changes, and takes it in.

import { ACTIONS } from '../../../functions/domain/actions';
import { LIMITS } from '../../../functions/domain/limits';
import { unpack } from '../../../functions/domain/packing';
import { ensure } from '../../../functions/domain/refusal';
import { upsert } from '../../utils/upsert';
import { selectRole, selectStoredBook } from '../book/selectors';
import { PARTS } from '../book/slice';
import { keepBook, loadRows } from '../book/storage';
import { selectEvent } from '../events/selectors';
import { editRows } from '../feeds/operations';
import { isBulk, selectUnreadable, selectWaiting, sizeOf } from '../queue/slice';
import { selectIsFollowed } from './jobs';
import { FIRST_PAGE } from './slice';

// The most failed items, and damaged items, to ask about at once.
const MOST_ASKED = 50;

/** The parts in which a new record has the id of the item that made it. */
export const PARTS_MADE = ['entries', 'moves', 'expenses', 'pledges'];

/**
 * Records that cannot wait for their page: the job's own, an open receipt, and those which the
 * page's totals may already count. They are of failed or damaged items, and of the next part of a
 * long list, whose reply may have been lost.
 */
function urgentRecords(state, { eventId, items }, { lacks }) {
  const receipts = state.sync.open.filter((each) => each.eventId === eventId && each.entryKey);
  const waiting = selectWaiting(state).filter((item) => item.eventId === eventId);
  const hasFailed = ({ id }) => state.queue.failures[id];
  const unsure = [
    ...waiting.filter((item) => isBulk(item) && !hasFailed(item)).slice(0, 1),
    ...waiting.filter(hasFailed).slice(0, MOST_ASKED),
  ];
  return [
    ...upsert(items, unsure).flatMap(({ type, data }) => ACTIONS[type].concerns(data)),
    ...(lacks.includes('entries') ? receipts : []).map(({ entryKey }) => ['entries', entryKey]),
    ...selectUnreadable(state)
      .slice(0, MOST_ASKED)
      .flatMap(({ id }) => PARTS_MADE.map((part) => [part, id])),
  ];
}

/**
 * The input of `readBook` for a job.
 * @param {State} state
 * @param {Job} job
 * @returns {{ eventId, role, after, seen, syncedAfter, limit, also }} see docs/data.md
 */
export function selectPageRequest(state, job) {
  const { eventId, items } = job;
  const book = selectStoredBook(state, eventId);
  const { pageSize } = state.sync;
  const followedLimit = selectIsFollowed(state, eventId) ? pageSize : 0;
  return {
    eventId,
    role: book.role,
    after: book.cursor,
    seen: book.revision,
    syncedAfter: Math.max(0, ...Object.values(book.syncedAt)),
    limit: items.length ? Math.min(pageSize, FIRST_PAGE) + sizeOf(items.at(-1)) - 1 : followedLimit,
    also: urgentRecords(state, job, book).slice(0, LIMITS.idsAtOnce),
  };
}

/**
 * Takes an event off the phone, with its book.
 * @param {string} uid @param {string} eventId @returns {Thunk}
 */
export const forgetEvent = (uid, eventId) => async (dispatch, getState) => {
  const others = (events) => events.filter(({ id }) => id !== eventId);
  if (selectEvent(getState(), eventId)) await dispatch(editRows(uid, 'events', others));
  await dispatch(keepBook(uid, eventId, null));
};

/**
 * A page says whether the user is still on the team, unless the listener has said something newer.
 */
const takeEvent =
  (uid, { eventId, role: roleAsked }, page) =>
  async (dispatch, getState) => {
    const known = selectEvent(getState(), eventId);
    const leftMeanwhile = roleAsked && !known;
    if (page.event && !leftMeanwhile && known?.revision !== page.event.revision) {
      await dispatch(editRows(uid, 'events', (events) => upsert(events, [page.event])));
    } else if (!page.role && known?.revision <= page.revision) {
      await dispatch(forgetEvent(uid, eventId));
    }
  };

const unpackTotals = ({ byCollector, recent, ...totals }) => ({
  ...totals,
  byCollector: unpack(byCollector),
  recent: unpack(recent),
});

/**
 * Puts a page in the store, and starts writing it to the disk. Refuses with `busy` if the user's
 * role or the stored revision has changed since it was asked for.
 * @param {string} uid
 * @param {object} request from `selectPageRequest`
 * @param {object} page the answer of `readBook`
 * @param {number} serverTime when the server answered
 * @returns {Thunk<Promise<{ arrived: { [part: string]: object[] }, stored: Promise<void> }>>} the
 *   rows that it brought, and the end of the write, before which no item may leave the queue
 */
export const takePage = (uid, request, page, serverTime) => async (dispatch, getState) => {
  const { eventId } = request;
  const arrived = Object.fromEntries(
    PARTS.map((part) => [part, page.rows[part] ? unpack(page.rows[part]) : []]),
  );
  await dispatch(takeEvent(uid, request, page));
  if (Object.keys(page.rows).length) await dispatch(loadRows(eventId));

  const book = selectStoredBook(getState(), eventId);
  const builtOn = request.role === page.role ? request : { after: 0, seen: null };
  ensure(selectRole(getState(), eventId) === page.role, 'busy');
  ensure(builtOn.seen === null || book.revision === builtOn.seen, 'busy');
  // The stored rows may have turned out to be damaged, and then the page leaves a gap.
  const cursor = book.cursor >= builtOn.after ? page.cursor : book.cursor;
  const isWhole = cursor === page.revision;
  const merged = (part) => [part, upsert(book.rows[part], arrived[part])];
  const stored = dispatch(
    keepBook(uid, eventId, {
      ...book,
      cursor,
      revision: page.revision,
      heardAt: serverTime,
      lacks: isWhole ? [] : PARTS,
      syncedAt: { ...book.syncedAt, ...page.syncedAt },
      ...(isWhole && request.limit > 0 && { checkedAt: serverTime }),
      ...(page.eventName && { eventName: page.eventName }),
      ...(page.totals && { totals: unpackTotals(page.totals) }),
      ...(page.memberships && { memberships: page.memberships }),
      ...(Object.keys(page.rows).length && { rows: Object.fromEntries(PARTS.map(merged)) }),
    }),
  );
  return { arrived, stored };
};

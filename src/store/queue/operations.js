// Puts actions in the queue. Nothing is shown as saved until the phone has stored it.

import { describeRoute, sentOf } from '../../../functions/domain/accounts/moves';
import { describeSum } from '../../../functions/domain/accounts/sums';
import { ACTIONS } from '../../../functions/domain/actions';
import { createDraft } from '../../../functions/domain/draft';
import { describeGift } from '../../../functions/domain/entry';
import { LIMITS } from '../../../functions/domain/limits';
import { inParts, unpack } from '../../../functions/domain/packing';
import { sourcesOf } from '../../../functions/domain/sources';
import { applyItem, selectDraft, selectEntry } from '../book/selectors';
import { selectEventOrTrace } from '../events/selectors';
import { readClock } from '../phone/operations';
import { selectUid } from '../session/slice';
import { isEntry, isBulk, itemsRemoved, itemsSaved, seqsTaken } from './slice';

/** @param {string} uid @param {QueueItem[]} items @returns {Thunk} */
export const saveItems =
  (uid, items) =>
  async (dispatch, getState, { queue }) => {
    if (!items.length) return;
    await queue.save(uid, items);
    dispatch(itemsSaved({ uid, items }));
  };

/** @param {string} uid @param {string[]} ids @returns {Thunk} */
export const removeItems =
  (uid, ids) =>
  async (dispatch, getState, { queue }) => {
    if (!ids.length) return;
    await queue.remove(uid, ids);
    dispatch(itemsRemoved({ uid, ids }));
  };

/**
 * Tries an item on a draft of the phone's book, which refuses at once what the server surely would.
 * @returns {{ name: ?string, sum: ?string }} what it is about, for showing it if the book has gone
 */
function rehearse(trial, item, uid) {
  applyItem(trial, item, uid);
  const record = trial.get(...ACTIONS[item.type].concerns(item.data)[0]) ?? {};
  if (record.answers) {
    return { name: describeRoute(trial.event, record), sum: describeSum(sentOf(record)) };
  }
  const sum = record.kind || record.amountPesewas ? describeGift(record) : null;
  return { name: record.contributorName ?? record.what ?? item.data.name, sum };
}

/**
 * The transaction ids and leaves of the entries that an item adds or changes. A gift that overtook
 * the void of another with its source would become a conflict.
 */
function sourcesIn(state, { type, eventId, data }) {
  const { uploaded, minor, concerns } = ACTIONS[type];
  if (minor) return [];
  if (data.gifts) return unpack(data.gifts).flatMap(sourcesOf);
  return concerns(data)
    .filter(([part]) => part === 'entries')
    .map(([, id]) => (uploaded && id === data.id ? data : selectEntry(state, eventId, id)))
    .flatMap((entry) => sourcesOf(entry ?? {}));
}

/**
 * Saves several actions in one event, all or none. An input with an `id` of its own makes one item,
 * however often it is saved.
 * @param {[type: string, input: object][]} actions @returns {Thunk}
 */
export const queueAll =
  (actions) =>
  async (dispatch, getState, { newId }) => {
    const firstSeq = getState().queue.lastSeq + 1;
    dispatch(seqsTaken(actions.length));
    const state = getState();
    const uid = selectUid(state);
    const { time, source } = dispatch(readClock());
    let trial;
    const made = actions.map(([type, data], at) => {
      const { id = newId(), eventId = null } = data;
      const eventName = eventId && selectEventOrTrace(state, eventId).name;
      const when = { at: time, timeSource: source };
      const item = { id, seq: firstSeq + at, type, eventId, eventName, ...when, data };
      const sources = sourcesIn(state, item);
      if (sources.length) item.sources = sources;
      if (!eventId || isEntry(item) || isBulk(item)) return item;
      const { event, eventChanges, get, withSource } = selectDraft(state, eventId);
      trial ??= createDraft({ ...event, ...eventChanges() }, get, withSource);
      return { ...item, about: rehearse(trial, item, uid) };
    });
    const saved = new Set(state.queue.items.map(({ id }) => id));
    const items = made.filter(({ id }) => !saved.has(id));
    try {
      await dispatch(saveItems(uid, items));
    } catch (error) {
      // On iOS a write that failed stays in memory, and would reach the disk with the next one.
      const ids = items.map(({ id }) => id);
      await dispatch(removeItems(uid, ids)).catch(() => {});
      throw error;
    }
  };

/**
 * Makes the operation for an action that works with no signal.
 * @param {string} type a key of ACTIONS
 * @returns {Operation<object>}
 */
export const queuedAction = (type) => (data) => queueAll([[type, data]]);

/** The same, from a list of inputs. @param {string} type @returns {Operation<object[]>} */
export const queuedActions = (type) => (list) => queueAll(list.map((data) => [type, data]));

/**
 * Saves an action on many records, in parts that the server can take at once.
 * @param {string} type
 * @param {any[]} rows
 * @param {(rows: any[]) => object} inputOf the input for one part
 * @returns {Thunk}
 */
export function queuedInParts(type, rows, inputOf) {
  const parts = inParts(rows, LIMITS.recordsAtOnce);
  return queuedActions(type)(parts.map((part) => inputOf(part)));
}

/**
 * Whether the user may drop a refused item. An entry's slip may have been printed, so it can be
 * dropped only if it is void, its event is gone or its recorder was stopped.
 * @param {State} state @param {QueueItem} item @returns {boolean}
 */
export function selectIsDismissible(state, item) {
  if (!item.refusal || !isEntry(item)) return Boolean(item.refusal);
  return (
    ['event-gone', 'member-stopped'].includes(item.refusal.code) ||
    selectEntry(state, item.eventId, item.id)?.status === 'void'
  );
}

/**
 * Drops refused items, and the actions that wait behind an entry among them.
 * @param {QueueItem[]} items @returns {Thunk}
 */
export const dismiss = (items) => (dispatch, getState) => {
  const state = getState();
  const ids = items.filter((item) => selectIsDismissible(state, item)).map(({ id }) => id);
  const behind = state.queue.items.filter(({ data }) => ids.includes(data.contributionId));
  return dispatch(removeItems(selectUid(state), [...ids, ...behind.map(({ id }) => id)]));
};

/** @param {{ id: string }} item @returns {Thunk} */
export const dismissUnreadable =
  ({ id }) =>
  (dispatch, getState) =>
    dispatch(removeItems(selectUid(getState()), [id]));

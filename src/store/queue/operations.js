// Puts actions in the queue. Nothing is shown as saved until the phone has stored it.

import { ACTIONS } from '../../../functions/domain/actions';
import { createDraft } from '../../../functions/domain/draft';
import { giftOf } from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { applyItem, selectDraft, selectEntry } from '../book/selectors';
import { selectEventOrTrace } from '../events/selectors';
import { readClock } from '../phone/operations';
import { selectUid } from '../session/slice';
import { isEntry, itemSaved, itemsRemoved, seqTaken } from './slice';

export const saveItem =
  (uid, item) =>
  async (dispatch, getState, { queue }) => {
    await queue.save(uid, item);
    dispatch(itemSaved({ uid, item }));
  };

export const removeItems =
  (uid, ids) =>
  async (dispatch, getState, { queue }) => {
    if (!ids.length) return;
    await queue.remove(uid, ids);
    dispatch(itemsRemoved({ uid, ids }));
  };

/**
 * Tries an item on the phone's book, which refuses at once what the server surely would.
 * @returns {?{ name: ?string, gift: ?object }} what it is about, for showing it if the book has gone
 */
function rehearse(state, item) {
  if (!item.eventId || isEntry(item)) return undefined;
  const { event, get } = selectDraft(state, item.eventId);
  const trial = createDraft(event, get);
  applyItem(trial, item, selectUid(state));
  const record = trial.get(...ACTIONS[item.type].concerns(item.data)[0]) ?? {};
  const { contributorName, what, collectorId, kind, amountPesewas } = record;
  const gift = kind ? giftOf(record) : amountPesewas && { amountPesewas };
  return { name: contributorName ?? what ?? (gift && memberName(event, collectorId)), gift };
}

/**
 * Makes the operation for an action that works with no signal: a function from its input to a thunk.
 * An input with an `id` of its own makes one item, however often it is saved.
 */
export const queuedAction =
  (type) =>
  (data) =>
  async (dispatch, getState, { newId }) => {
    dispatch(seqTaken());
    const state = getState();
    const uid = selectUid(state);
    const { id = newId(), eventId = null } = data;
    const { time, source } = dispatch(readClock());
    const item = {
      id,
      seq: state.queue.lastSeq,
      type,
      eventId,
      eventName: eventId && selectEventOrTrace(state, eventId).name,
      at: time,
      timeSource: source,
      data,
    };
    item.about = rehearse(state, item);
    if (state.queue.items.some((each) => each.id === id)) return;
    try {
      await dispatch(saveItem(uid, item));
    } catch (error) {
      // On iOS a write that failed stays in memory, and would reach the disk with the next one.
      await dispatch(removeItems(uid, [id])).catch(() => {});
      throw error;
    }
  };

/** Whether the user may drop an item. An entry's slip may be printed, so it must be void or stranded. */
export function selectIsDismissible(state, item) {
  if (!item.refusal || !isEntry(item)) return Boolean(item.refusal);
  return (
    ['event-gone', 'member-stopped'].includes(item.refusal.code) ||
    selectEntry(state, item.eventId, item.id)?.status === 'void'
  );
}

/** Drops refused items, and the actions that wait behind an entry among them. */
export const dismiss = (items) => (dispatch, getState) => {
  const state = getState();
  const ids = items.filter((item) => selectIsDismissible(state, item)).map(({ id }) => id);
  const behind = state.queue.items.filter(({ data }) => ids.includes(data.contributionId));
  return dispatch(removeItems(selectUid(state), [...ids, ...behind.map(({ id }) => id)]));
};

export const dismissUnreadable =
  ({ id }) =>
  (dispatch, getState) =>
    dispatch(removeItems(selectUid(getState()), [id]));

// Puts entries and actions in the queue. Nothing is shown as saved until the phone has stored it.

import { selectEvent } from '../feeds/selectors';
import { selectUid } from '../session/slice';
import { itemSaved, itemsRemoved, seqTaken } from './slice';

export const saveItem =
  (uid, item) =>
  async (dispatch, getState, { outbox }) => {
    await outbox.save(uid, item);
    dispatch(itemSaved({ uid, item }));
  };

export const removeItems =
  (uid, ids) =>
  async (dispatch, getState, { outbox }) => {
    if (!ids.length) return;
    await outbox.remove(uid, ids);
    dispatch(itemsRemoved({ uid, ids }));
  };

const enqueue = (id, type, data) => async (dispatch, getState) => {
  dispatch(seqTaken());
  const state = getState();
  const { eventId = null } = data;
  const eventName = selectEvent(state, eventId)?.name ?? null;
  const item = { id, seq: state.outbox.lastSeq, type, eventId, eventName, data };
  try {
    await dispatch(saveItem(selectUid(state), item));
  } catch (error) {
    // On iOS a write that failed stays in memory, and would reach the disk with the next one.
    await dispatch(removeItems(selectUid(state), [id])).catch(() => {});
    throw error;
  }
};

/** Saves a contribution. `id` is the form's own, so that saving it twice makes one entry. */
export const recordEntry =
  (id, eventId, values) =>
  (dispatch, getState, { now }) => {
    const recordedById = selectUid(getState());
    const stamp = { id, eventId, recordedById, createdAt: now(), status: 'pending_sync' };
    return dispatch(enqueue(id, 'entry', { ...values, ...stamp }));
  };

/** Saves an action that works with no signal: a void, a request for one, a reprint or a mark. */
export const queueAction =
  (type, data) =>
  (dispatch, getState, { newId }) =>
    dispatch(enqueue(newId(), type, data));

/** Whether the user may drop an item. An entry's slip may be printed, so it needs its event gone. */
export const isDismissible = ({ type, refusal }) =>
  type === 'entry' ? refusal === 'event-gone' : Boolean(refusal);

export const dismiss = (items) => (dispatch, getState) => {
  const ids = items.filter(isDismissible).map(({ id }) => id);
  const behind = getState().outbox.items.filter(({ data }) => ids.includes(data.contributionId));
  return dispatch(removeItems(selectUid(getState()), [...behind.map(({ id }) => id), ...ids]));
};

// Sends queued entries. One leaves the queue only when the server shows a final status for it.

import { FORMAT } from '../../../functions/domain/entry';
import { ensure } from '../../../functions/domain/refusal';
import { isPassing } from '../../services/reach';
import { upsert } from '../../utils/upsert';
import { editRows } from '../feeds/thunks';
import { callServer, online } from '../server';
import { selectUid } from '../session/slice';
import { removeItems, saveItem } from './queue';
import { isCorrection, seenPending, selectWaiting } from './slice';

function fieldsOf(state, { seq, data: { id, ...entry } }) {
  const held = selectWaiting(state).some(
    (item) => isCorrection(item) && item.data.contributionId === id,
  );
  return { ...entry, format: FORMAT, deviceSeq: seq, held };
}

const deliver = (uid, items) => async (dispatch, getState) => {
  const ids = items.map(({ id }) => id);
  const found = await dispatch(
    online(async ({ auth, database }) => {
      await auth.ready(uid);
      return database.createMissing(ids, (id) => fieldsOf(getState(), items[ids.indexOf(id)]));
    }),
  );
  ensure(uid === selectUid(getState()), 'signed-out');
  const settled = found.filter(({ status }) => status !== 'pending_sync');
  const settledIds = settled.map(({ id }) => id);
  dispatch(seenPending({ uid, ids: ids.filter((id) => !settledIds.includes(id)) }));
  if (!settled.length) return;
  // Kept first, so that the receipt can still be found if the signal goes now.
  await dispatch(editRows('settled', { eventId: items[0].eventId }, (own) => upsert(own, settled)));
  await dispatch(removeItems(uid, settledIds));
};

/** Rules give no reason for a refusal, so a callable is asked about the same event. */
const causeOfRefusal = (eventId) => (dispatch) =>
  dispatch(callServer('drainEvent', { eventId })).then(
    () => 'entry-refused',
    (error) => {
      if (isPassing(error)) throw error;
      return error.code;
    },
  );

/** Uploads entries of one event together; after a refusal, singly, so that one blocks no other. */
export const uploadEntries = (uid, items) => async (dispatch) => {
  try {
    await dispatch(deliver(uid, items));
  } catch (error) {
    if (isPassing(error)) throw error;
    if (items.length > 1) {
      for (const item of items) await dispatch(uploadEntries(uid, [item]));
      return;
    }
    const [item] = items;
    const refusal = await dispatch(causeOfRefusal(item.eventId));
    if (refusal !== item.refusal) await dispatch(saveItem(uid, { ...item, refusal }));
  }
};

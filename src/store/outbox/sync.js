// One pass over the queue, oldest first.

import { isPassing } from '../../services/reach';
import { callServer, online } from '../server';
import { selectUid } from '../session/slice';
import { applySent } from './effects';
import { removeItems, saveItem } from './queue';
import { isEntry, movesMoney, selectWaiting } from './slice';
import { uploadEntries } from './upload';

const BATCH = 10;
// An entry still pending after this many looks has probably lost its trigger.
const LOOKS_BEFORE_ASKING = 4;

// Money first. What was refused before goes last, where it holds nothing up.
const rankOf = (item) => (item.refusal ? 2 : movesMoney(item) ? 0 : 1);

/** Lists of items to send together: up to ten entries of one event, or one action. */
function stepsOf(items) {
  const steps = [];
  for (const item of [...items].sort((a, b) => rankOf(a) - rankOf(b) || a.seq - b.seq)) {
    const step = steps.at(-1);
    const alike = step && [item, step[0]].every((each) => isEntry(each) && !each.refusal);
    if (alike && step.length < BATCH && step[0].eventId === item.eventId) step.push(item);
    else steps.push([item]);
  }
  return steps;
}

/** A notification may have been withdrawn since it was read, and that is no failure. */
const markRead = ({ ids }) =>
  online(({ database }) =>
    Promise.all(
      ids.map((id) =>
        database.update(`notifications/${id}`, { read: true }).catch((error) => {
          if (isPassing(error)) throw error;
        }),
      ),
    ),
  );

const sendAction = (uid, item) => async (dispatch) => {
  const { id, type, data } = item;
  try {
    const request =
      type === 'markRead' ? markRead(data) : callServer(type, { ...data, requestId: id });
    await dispatch(applySent(uid, item, await dispatch(request)));
    await dispatch(removeItems(uid, [id]));
  } catch (error) {
    if (isPassing(error)) throw error;
    // Someone who is no longer an organiser can still ask for the void that they made offline.
    const mayAsk = type === 'voidContribution' && error.code === 'not-allowed';
    await dispatch(
      saveItem(uid, { ...item, ...(mayAsk ? { type: 'requestVoid' } : { refusal: error.code }) }),
    );
  }
};

/** An action waits until its entry is on the server. */
function isBlocked({ outbox }, { data: { contributionId } }) {
  return outbox.items.some(({ id }) => id === contributionId) && !outbox.looks[contributionId];
}

const askForDrains = () => async (dispatch, getState) => {
  const { items, looks } = getState().outbox;
  const stuck = items.filter(({ id }) => looks[id] >= LOOKS_BEFORE_ASKING);
  for (const eventId of new Set(stuck.map((item) => item.eventId))) {
    await dispatch(callServer('drainEvent', { eventId }));
  }
};

/** Rejects if the link fails. Any step can be sent again, so the next pass simply starts over. */
export const syncOutbox = () => async (dispatch, getState) => {
  const uid = selectUid(getState());
  // Actions keep their order, so one that fails stops the later ones. It never stops an entry.
  let failure;
  for (const step of stepsOf(selectWaiting(getState()))) {
    if (uid !== selectUid(getState())) return;
    if (isEntry(step[0])) await dispatch(uploadEntries(uid, step));
    else if (!failure && !isBlocked(getState(), step[0])) {
      failure = await dispatch(sendAction(uid, step[0])).catch((error) => error);
    }
  }
  await dispatch(askForDrains());
  if (failure) throw failure;
};

// Creating an event, and changing its settings. Inputs are those in functions/domain/actions.js.

import { upsert } from '../../utils/upsert';
import { startEmptyBook } from '../book/storage';
import { editRows } from '../feeds/operations';
import { queuedAction } from '../queue/operations';
import { serverAction } from '../server';
import { selectUid } from '../session/slice';
import { partingAction, serverActionOnceSynced } from '../sync/operations';

/** Resolves to the event, which is then ready for recording even if the signal goes at once. */
export const createEvent = (values) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  const { event } = await dispatch(serverAction('createEvent')(values));
  await dispatch(editRows(uid, 'events', (events) => upsert(events, [event])));
  if (!event.revision) await dispatch(startEmptyBook(uid, event));
  return event;
};

export const updateEvent = serverAction('updateEvent');
export const setSenderName = serverAction('setSenderName');
export const setAutoSms = serverAction('setAutoSms');
export const addRecipient = queuedAction('addRecipient');
export const removeRecipient = queuedAction('removeRecipient');
export const joinOccasion = serverAction('joinOccasion');
export const leaveOccasions = serverAction('leaveOccasions');
export const closeEvent = serverActionOnceSynced('closeEvent');
export const deleteEvent = partingAction('deleteEvent');
export const reopenEvent = serverAction('reopenEvent');

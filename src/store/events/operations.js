// Creating an event, and changing its settings. Inputs are those in functions/domain/actions.js.

import { upsert } from '../../utils/upsert';
import { startEmptyBook } from '../book/storage';
import { editRows } from '../feeds/operations';
import { queuedAction } from '../queue/operations';
import { serverAction } from '../server';
import { selectUid } from '../session/slice';
import { partingAction, serverActionOnceSynced } from '../sync/operations';

/**
 * The event is then ready for recording, even if the signal goes at once.
 * @param {{ id, name, type, honoree, date, venue, copyOf? }} values
 * @returns {Thunk<Promise<Event>>}
 */
export const createEvent = (values) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  const { event } = await dispatch(serverAction('createEvent')(values));
  await dispatch(editRows(uid, 'events', (events) => upsert(events, [event])));
  if (!event.revision) await dispatch(startEmptyBook(uid, event));
  return event;
};

/** @type {Operation<{ eventId, name, type, honoree, date, venue, changed?: string[] }>} */
export const updateEvent = serverAction('updateEvent');
/** @type {Operation<{ eventId, smsSenderName: ?string }>} */
export const setSenderName = serverAction('setSenderName');
/** @type {Operation<{ eventId, autoSms: boolean }>} */
export const setAutoSms = serverAction('setAutoSms');
/** @type {Operation<{ eventId, name }>} */
export const addRecipient = queuedAction('addRecipient');
/** @type {Operation<{ eventId, name }>} */
export const removeRecipient = queuedAction('removeRecipient');
/** @type {Operation<{ eventId, otherId }>} */
export const joinOccasion = serverAction('joinOccasion');
/** @type {Operation<{ eventId }>} */
export const leaveOccasions = serverAction('leaveOccasions');
/** @type {Operation<{ eventId }>} */
export const closeEvent = serverActionOnceSynced('closeEvent');
/** @type {(input: { eventId }, onParted?: () => void) => Thunk} */
export const deleteEvent = partingAction('deleteEvent');
/** @type {Operation<{ eventId }>} */
export const reopenEvent = serverAction('reopenEvent');

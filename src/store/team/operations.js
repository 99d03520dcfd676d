// Changes to an event's team. Inputs are those in functions/domain/actions.js.

import { serverAction } from '../server';
import { selectUid } from '../session/slice';
import { serverActionOnceSynced } from '../sync/operations';
import { forgetEvent } from '../sync/pages';

export const inviteMember = serverAction('inviteMember');
export const cancelInvitation = serverAction('cancelInvitation');
export const answerInvitation = serverAction('answerInvitation');
export const changeRole = serverAction('changeRole');
export const removeMember = serverAction('removeMember');
export const handOverEvent = serverAction('handOverEvent');

/** The event leaves the phone at once, since the signal may go before the next refresh. */
export const leaveEvent = (data) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  await dispatch(serverActionOnceSynced('leaveEvent')(data));
  await dispatch(forgetEvent(uid, data.eventId));
};

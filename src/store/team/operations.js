// Changes to an event's team. Inputs are those in functions/domain/actions.js.

import { serverAction } from '../server';
import { partingAction } from '../sync/operations';

/** @type {Operation<{ eventId, phone, role }>} */
export const inviteMember = serverAction('inviteMember');
/** @type {Operation<{ eventId, userId }>} */
export const cancelInvitation = serverAction('cancelInvitation');
/** @type {Operation<{ eventId, accept: boolean }>} */
export const answerInvitation = serverAction('answerInvitation');
/** @type {Operation<{ eventId, userId, role }>} */
export const changeRole = serverAction('changeRole');
/** @type {Operation<{ eventId, userId }>} */
export const removeMember = serverAction('removeMember');
/** @type {Operation<{ eventId, userId, reason }>} */
export const stopFormerMember = serverAction('stopFormerMember');
/** @type {Operation<{ eventId, userId }>} */
export const handOverEvent = serverAction('handOverEvent');

/** @type {(input: { eventId }, onParted?: () => void) => Thunk} */
export const leaveEvent = partingAction('leaveEvent');

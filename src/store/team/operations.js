// Changes to an event's team. Inputs are those in functions/domain/actions.js.

import { serverAction } from '../server';
import { partingAction } from '../sync/operations';

export const inviteMember = serverAction('inviteMember');
export const cancelInvitation = serverAction('cancelInvitation');
export const answerInvitation = serverAction('answerInvitation');
export const changeRole = serverAction('changeRole');
export const removeMember = serverAction('removeMember');
export const stopFormerMember = serverAction('stopFormerMember');
export const handOverEvent = serverAction('handOverEvent');

export const leaveEvent = partingAction('leaveEvent');

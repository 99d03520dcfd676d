// Recording contributions, and what can be done about one. All of it works with no signal. Inputs
// are those in functions/domain/actions.js.

import { queuedAction, queuedActions, queuedInParts } from '../queue/operations';
import { selectUid } from '../session/slice';

/**
 * Saves a gift, or a correction if it has a `replacesId`.
 * @param {{ id: string, eventId: string }} values with the Record form's clean values. `id` is the
 *   form's own, so that saving it twice makes one entry.
 */
export const recordContribution =
  (values) =>
  (dispatch, getState, { now }) => {
    const stamp = { recordedById: selectUid(getState()), createdAt: now() };
    return dispatch(queuedAction('recordContribution')({ ...values, ...stamp }));
  };

export const voidContribution = queuedAction('voidContribution');
export const voidContributions = ({ ids, ...input }) =>
  queuedInParts('voidContributions', ids, (some) => ({ ...input, ids: some }));
export const requestVoid = queuedAction('requestVoid');
export const answerVoidRequest = queuedAction('answerVoidRequest');
export const admitContribution = queuedAction('admitContribution');
export const keepSeparate = queuedAction('keepSeparate');
export const readNext = queuedAction('readNext');

/** Takes a list of inputs. */
export const markAnnounced = queuedActions('markAnnounced');

// Recording contributions, and what can be done about one. All of it works with no signal. Inputs
// are those in functions/domain/actions.js.

import { queuedAction, queuedActions, queuedInParts } from '../queue/operations';
import { selectUid } from '../session/slice';

/**
 * Saves a gift, or a correction if it has a `replacesId`.
 * @param {Gift & { id: string, eventId: string }} values `id` is the form's own, so that saving it
 *   twice makes one entry
 * @returns {Thunk}
 */
export const recordContribution =
  (values) =>
  (dispatch, getState, { now }) => {
    const stamp = { recordedById: selectUid(getState()), createdAt: now() };
    return dispatch(queuedAction('recordContribution')({ ...values, ...stamp }));
  };

/** @type {Operation<{ eventId, contributionId, reason }>} */
export const voidContribution = queuedAction('voidContribution');
/** @type {Operation<{ eventId, ids: string[], reason }>} */
export const voidContributions = ({ ids, ...input }) =>
  queuedInParts('voidContributions', ids, (some) => ({ ...input, ids: some }));
/** @type {Operation<{ eventId, contributionId, reason }>} */
export const requestVoid = queuedAction('requestVoid');
/** @type {Operation<{ eventId, contributionId, grant: boolean, voidRequestId? }>} */
export const answerVoidRequest = queuedAction('answerVoidRequest');
/** @type {Operation<{ eventId, contributionId, twinId? }>} */
export const admitContribution = queuedAction('admitContribution');
/** @type {Operation<{ eventId, contributionId }>} */
export const keepSeparate = queuedAction('keepSeparate');
/** @type {Operation<{ eventId, receiptSeq?, contributionId?, pledgeId? }>} one of the three */
export const readNext = queuedAction('readNext');

/** @type {Operation<object[]>} each is `readNext`'s input, with `announced` and `marks` */
export const markAnnounced = queuedActions('markAnnounced');

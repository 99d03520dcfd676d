// Moves, expenses and the family's plan, which all work with no signal. Inputs are those in
// functions/domain/actions.js.

import { memberNamed } from '../../../functions/domain/event';
import { selectEvent } from '../events/selectors';
import { queuedAction } from '../queue/operations';
import { selectUid } from '../session/slice';

/** A typed name that is a member's becomes their id, which stays theirs if they rename themselves. */
const withMembers = (type) => (input) => (dispatch, getState) => {
  const data = { ...input };
  for (const side of ['from', 'to', 'party']) {
    const { kind, name } = data[side] ?? {};
    if (!name || !['hands', 'lender'].includes(kind)) continue;
    const memberId = memberNamed(
      selectEvent(getState(), data.eventId),
      name,
      selectUid(getState()),
    );
    if (memberId) data[side] = { kind, memberId };
  }
  return dispatch(queuedAction(type)(data));
};

export const recordMove = withMembers('recordMove');
export const statePocket = withMembers('statePocket');
export const recordExpense = withMembers('recordExpense');
export const answerMove = queuedAction('answerMove');
export const voidMove = queuedAction('voidMove');
export const repriceExpense = queuedAction('repriceExpense');
export const voidExpense = queuedAction('voidExpense');
export const setShares = queuedAction('setShares');

/** Takes a list of inputs, one for each occasion. */
export const setKeeping = (inputs) => async (dispatch) => {
  for (const input of inputs) await dispatch(queuedAction('setKeeping')(input));
};

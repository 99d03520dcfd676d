// Moves, expenses and the family's plan, which all work with no signal. Inputs are those in
// functions/domain/actions.js.

import { memberNamed } from '../../../functions/domain/event';
import { selectEvent } from '../events/selectors';
import { queuedAction } from '../queue/operations';
import { selectUid } from '../session/slice';

/**
 * A typed name that is a member's becomes their id, which stays theirs if they rename themselves.
 */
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

/** @type {Operation<{ id, eventId }>} with the values of `schemas.move` */
export const recordMove = withMembers('recordMove');
/** @type {Operation<{ eventId, moveId, party: Party }>} */
export const statePocket = withMembers('statePocket');
/** @type {Operation<{ id, eventId }>} with the values of `schemas.expense` */
export const recordExpense = withMembers('recordExpense');
/** @type {Operation<{ eventId, moveId, confirm: boolean, reason? }>} */
export const answerMove = queuedAction('answerMove');
/** @type {Operation<{ eventId, moveId, reason }>} */
export const voidMove = queuedAction('voidMove');
/** @type {Operation<{ eventId, expenseId, amountPesewas }>} */
export const repriceExpense = queuedAction('repriceExpense');
/** @type {Operation<{ eventId, expenseId, reason }>} */
export const voidExpense = queuedAction('voidExpense');
/** @type {Operation<{ eventId, shares: { name: string, share: string }[] }>} */
export const setShares = queuedAction('setShares');

/** @type {Operation<{ eventId, name, keeps: boolean }[]>} one input for each occasion */
export const setKeeping = (inputs) => async (dispatch) => {
  for (const input of inputs) await dispatch(queuedAction('setKeeping')(input));
};

// Levies and pledges. All but reminders work with no signal. Inputs are those in
// functions/domain/actions.js, with lists that are not yet packed or split.

import { parse } from '../../../functions/domain/fields';
import { pack } from '../../../functions/domain/packing';
import { schemas } from '../../../functions/domain/schemas';
import { queueAll, queuedAction, queuedInParts } from '../queue/operations';
import { serverActionOnceSynced } from '../sync/operations';

/** @type {Operation<{ id, eventId }>} with the values of `schemas.pledge` */
export const notePledge = queuedAction('notePledge');
/** @type {Operation<{ eventId, contributionId, pledgeId }>} */
export const linkPayment = queuedAction('linkPayment');

// A payment that is still on this phone would otherwise be asked for again.
/** @type {Operation<{ eventId, pledgeId? }>} */
export const sendReminders = serverActionOnceSynced('sendReminders');

/**
 * @type {Operation<{ eventId, kind: 'levy' | 'pledge', importId?, pledges: Partial<Pledge>[] }>}
 */
export const addPledges = ({ pledges, ...input }) =>
  queuedInParts('addPledges', pledges, (some) => ({ ...input, pledges: pack(some) }));

/** @type {Operation<{ eventId, ids: string[], reason }>} */
export const voidPledges = ({ ids, ...input }) =>
  queuedInParts('voidPledges', ids, (some) => ({ ...input, ids: some }));

/**
 * Turns what each still has to pay of a deficit into a levy. The shares then go, since each payment
 * would change the deficit that they divide.
 * @param {string} eventId
 * @param {{ name: string, due: number }[]} shares `due` is in pesewas, and negative for a debt
 * @returns {Thunk}
 */
export const levyShares =
  (eventId, shares) =>
  (dispatch, getState, { newId }) => {
    const levies = shares
      .filter(({ due }) => due < 0)
      .map(({ name, due }) => parse(schemas.pledge, { contributorName: name, amountPesewas: -due }))
      .map((levy) => ({ ...levy, id: newId() }));
    return dispatch(
      queueAll([
        ['addPledges', { eventId, kind: 'levy', pledges: pack(levies) }],
        ['setShares', { eventId, shares: [] }],
      ]),
    );
  };

// Text messages to contributors. Inputs are those in functions/domain/actions.js.

import { isQueried } from '../../../functions/domain/entry';
import { isSentOrGoing } from '../../../functions/domain/messageState';
import { selectMessagesAbout } from '../book/reckonings';
import { selectEvent } from '../events/selectors';
import { queuedActions } from '../queue/operations';
import { serverAction } from '../server';

/**
 * Whether an entry is going to be texted, unasked, once it has its number.
 * @param {State} state @param {string} eventId @param {Entry} entry @returns {boolean}
 */
export const selectIsTextDue = (state, eventId, entry) =>
  entry.status === 'pending_sync' &&
  !entry.skipSms &&
  !isQueried(entry) &&
  Boolean(selectEvent(state, eventId)?.autoSms);

/**
 * How many messages about an entry have gone, may have gone or are going to.
 * @param {State} state @param {string} eventId @param {Entry} entry @returns {number}
 */
export const selectSentCount = (state, eventId, entry) =>
  selectMessagesAbout(state, eventId, entry.id).filter(isSentOrGoing).length +
  selectIsTextDue(state, eventId, entry);

/**
 * Asks for one more message about each entry than the phone now knows of. It needs no signal.
 * @param {string} eventId @param {Entry[]} entries @param {boolean} [reprint] @returns {Thunk}
 */
export const textReceipts = (eventId, entries, reprint) => (dispatch, getState) => {
  const inputOf = (entry) => {
    const sentBefore = selectSentCount(getState(), eventId, entry);
    return { eventId, contributionId: entry.id, reprint, sentBefore };
  };
  return dispatch(queuedActions('textReceipt')(entries.map(inputOf)));
};

/** @param {string} eventId @param {Message[]} messages @returns {Thunk} */
export const dismissMessages = (eventId, messages) =>
  queuedActions('dismissMessage')(messages.map(({ id }) => ({ eventId, messageId: id })));

/** @type {Operation<{ eventId, contributionId }>} */
export const checkDelivery = serverAction('checkDelivery');
/** @type {Operation<{ eventId, wording }>} `wording` is one of THANKS_WORDINGS */
export const sendThanks = serverAction('sendThanks');

/**
 * Has the server pick up thanks that are stuck. Their progress is in the book.
 * @type {Operation<{ eventId }, Promise<object>>}
 */
export const checkThanks = serverAction('thanksProgress');

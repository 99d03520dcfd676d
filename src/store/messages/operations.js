// Text messages to contributors. Inputs are those in functions/domain/actions.js.

import { isQueried } from '../../../functions/domain/entry';
import { isSentOrGoing } from '../../../functions/domain/messageState';
import { selectMessagesAbout } from '../book/reckonings';
import { selectEvent } from '../events/selectors';
import { queuedActions } from '../queue/operations';
import { serverAction } from '../server';

/** Whether an entry is going to be texted, unasked, once it has its number. */
export const selectIsTextDue = (state, eventId, entry) =>
  entry.status === 'pending_sync' &&
  !entry.skipSms &&
  !isQueried(entry) &&
  Boolean(selectEvent(state, eventId)?.autoSms);

/** How many messages about an entry have gone, may have gone or are going to. */
export const selectSentCount = (state, eventId, entry) =>
  selectMessagesAbout(state, eventId, entry.id).filter(isSentOrGoing).length +
  selectIsTextDue(state, eventId, entry);

/** Asks for one more message about each entry than the phone now knows of. It needs no signal. */
export const textReceipts = (eventId, entries, reprint) => (dispatch, getState) => {
  const inputOf = (entry) => {
    const sentBefore = selectSentCount(getState(), eventId, entry);
    return { eventId, contributionId: entry.id, reprint, sentBefore };
  };
  return dispatch(queuedActions('textReceipt')(entries.map(inputOf)));
};

export const dismissMessages = (eventId, messages) =>
  queuedActions('dismissMessage')(messages.map(({ id }) => ({ eventId, messageId: id })));

export const checkDelivery = serverAction('checkDelivery');
export const sendThanks = serverAction('sendThanks');

/** Has the server pick up thanks that are stuck. Their progress is in the book. */
export const checkThanks = serverAction('thanksProgress');

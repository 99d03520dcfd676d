// Text messages to givers. Inputs are those in functions/domain/actions.js.

import { queuedAction } from '../queue/operations';
import { serverAction } from '../server';

export const textReceipt = serverAction('textReceipt');
export const checkDelivery = serverAction('checkDelivery');
export const sendThanks = serverAction('sendThanks');

/** Has the server pick up thanks that are stuck. Their progress is in the book. */
export const checkThanks = serverAction('thanksProgress');

export const dismissMessage = queuedAction('dismissMessage');

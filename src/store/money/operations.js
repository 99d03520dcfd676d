// Handovers and expenses, which work with no signal. Inputs are those in functions/domain/actions.js.

import { queuedAction } from '../queue/operations';

export const recordHandover = queuedAction('recordHandover');
export const answerHandover = queuedAction('answerHandover');
export const voidHandover = queuedAction('voidHandover');
export const recordExpense = queuedAction('recordExpense');
export const voidExpense = queuedAction('voidExpense');

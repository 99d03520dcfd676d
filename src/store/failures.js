// Tells when the cause of a failure has passed, so that its message can go.

import { isLinkFailure } from '../services/requests';
import { selectHasSignal } from './feeds/slice';
import { selectPreferences } from './phone/slice';

/** @param {?Error} error @returns {boolean} */
export const isPrinterFailure = (error) => String(error?.code).startsWith('printer-');

/**
 * @param {State} state
 * @param {State} before the state when it failed
 * @param {Error} error
 * @returns {boolean} whether the signal has come back, or the printer has worked or been changed
 */
export function selectHasPassed(state, before, error) {
  if (isLinkFailure(error)) return selectHasSignal(state) && !selectHasSignal(before);
  return (
    isPrinterFailure(error) &&
    (state.printing.printedCount > before.printing.printedCount ||
      selectPreferences(state).printer !== selectPreferences(before).printer)
  );
}

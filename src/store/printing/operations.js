// Printing receipts and closing slips.

import { hasCopy } from '../../../functions/domain/entry';
import { describeReceipt } from '../../../functions/domain/receipt';
import { ensure } from '../../../functions/domain/refusal';
import { closingSlipHtml, describeClosing } from '../../documents/closingSlip';
import { closingSlipBytes, receiptBytes, testSlipBytes } from '../../documents/escpos';
import { receiptHtml } from '../../documents/receiptHtml';
import { selectEntry, selectIsWhole, selectStoredBook } from '../book/selectors';
import { selectEventOrTrace } from '../events/selectors';
import { selectHasSignal } from '../feeds/slice';
import { selectCollections } from '../money/selectors';
import { readClock } from '../phone/operations';
import { selectPreferences } from '../phone/slice';
import { queuedAction } from '../queue/operations';
import { selectUid } from '../session/slice';
import { selectUnprinted, slipPrinted } from './slice';
import { changeUnprinted } from './unprinted';

const NUMBER_WAIT_MS = 3000;
const LOOK_EVERY_MS = 50;

const markPrinted = queuedAction('markPrinted');
/** @type {Operation<{ eventId, contributionId }>} */
export const countReprint = queuedAction('countReprint');

const sendToPrinter =
  (bytesFor) =>
  async (dispatch, getState, { printer }) => {
    const { printer: chosen, paperMm } = selectPreferences(getState());
    ensure(chosen, 'printer-not-found');
    await printer.print(chosen.address, bytesFor(paperMm));
    dispatch(slipPrinted());
    return true;
  };

/**
 * On a thermal printer or, where the phone cannot reach one, through the system's dialog. Resolves
 * to false if the user closes that.
 */
const print =
  (content, toBytes, toHtml) =>
  async (dispatch, getState, { printer, sharing }) =>
    printer.supported
      ? dispatch(sendToPrinter((paperMm) => toBytes(content, paperMm)))
      : sharing.printPage(toHtml(content));

/**
 * With signal it waits a moment for the number, so that a slip is provisional only if it must be.
 */
const entryToPrint = (eventId, id) => async (dispatch, getState) => {
  const current = () => selectEntry(getState(), eventId, id);
  for (let waited = 0; waited < NUMBER_WAIT_MS; waited += LOOK_EVERY_MS) {
    if (current()?.status !== 'pending_sync' || !selectHasSignal(getState())) break;
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
  ensure(current(), 'not-found');
  return current();
};

/**
 * Every slip after an entry's first says REPRINT, and is counted once it has been made.
 * @param {string} eventId
 * @param {string} id the entry's
 * @param {{ reprint?: boolean, onlyFirst?: boolean }} [options] `reprint` marks even a first slip,
 *   and `onlyFirst` prints nothing if there has been one
 * @returns {Thunk<Promise<?Receipt>>} the receipt as it was printed, or null if it was not
 */
export const printReceipt =
  (eventId, id, { reprint = false, onlyFirst } = {}) =>
  (dispatch, getState, { printInTurn, publicUrl }) => {
    const uid = selectUid(getState());
    const isSameUser = () => uid === selectUid(getState());
    return printInTurn(async () => {
      const entry = isSameUser() && (await dispatch(entryToPrint(eventId, id)));
      if (!entry || (onlyFirst && hasCopy(entry))) return null;
      const event = selectEventOrTrace(getState(), eventId);
      const source = { entry, event, publicUrl, reprint: reprint || hasCopy(entry) };
      const receipt = describeReceipt(source);
      try {
        if (!(await dispatch(print(receipt, receiptBytes, receiptHtml)))) return null;
      } catch (error) {
        const isOwed = !hasCopy(entry) && selectPreferences(getState()).printer && isSameUser();
        const isListed = getState().printing.unprinted.some((slip) => slip.id === id);
        if (isOwed && !isListed) await dispatch(changeUnprinted(uid, [], [{ eventId, id }]));
        throw error;
      }
      if (!isSameUser()) return receipt;
      const count = receipt.isReprint ? countReprint : markPrinted;
      await dispatch(count({ eventId, contributionId: id }));
      await dispatch(changeUnprinted(uid, [id]));
      return receipt;
    });
  };

/**
 * Prints each slip that failed, oldest first. It stops at the first that fails again.
 * @param {string} eventId @returns {Thunk}
 */
export const printUnprinted = (eventId) => async (dispatch, getState) => {
  for (const { id } of selectUnprinted(getState(), eventId)) {
    await dispatch(printReceipt(eventId, id, { onlyFirst: true }));
  }
};

/** @param {Entry[]} entries @returns {Thunk} */
export const dismissUnprinted = (entries) => (dispatch, getState) => {
  const ids = entries.map(({ id }) => id);
  return dispatch(changeUnprinted(selectUid(getState()), ids));
};

/**
 * A collector's closing slip as the phone's book has it now.
 * @param {string} eventId @param {string} collectorId @returns {Thunk<ClosingSlip>}
 */
export const readClosingSlip = (eventId, collectorId) => (dispatch, getState) => {
  const state = getState();
  return describeClosing({
    event: selectEventOrTrace(state, eventId),
    collections: selectCollections(state, eventId, collectorId),
    hasEntries: selectIsWhole(state, eventId, ['entries']),
    hasMoves: selectIsWhole(state, eventId, ['moves']),
    checkedAt: selectStoredBook(state, eventId).checkedAt,
    clock: dispatch(readClock()),
  });
};

/**
 * @param {string} eventId
 * @param {string} collectorId
 * @returns {Thunk<Promise<boolean>>} false if the user closed the system's dialog
 */
export const printClosingSlip = (eventId, collectorId) => (dispatch) =>
  dispatch(
    print(dispatch(readClosingSlip(eventId, collectorId)), closingSlipBytes, closingSlipHtml),
  );

export const printTestSlip =
  () =>
  async (dispatch, getState, { publicUrl }) =>
    dispatch(sendToPrinter((mm) => testSlipBytes(mm, `${publicUrl}/verify`)));

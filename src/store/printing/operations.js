// Printing receipts and closing slips.

import { describeReceipt } from '../../../functions/domain/receipt';
import { ensure } from '../../../functions/domain/refusal';
import { closingSlipHtml, describeClosing } from '../../documents/closingSlip';
import { closingSlipBytes, receiptBytes, testSlipBytes } from '../../documents/escpos';
import { receiptHtml } from '../../documents/receiptHtml';
import { selectCollections } from '../book/reckonings';
import { selectEntry, selectIsWhole, selectStoredBook } from '../book/selectors';
import { selectEventOrTrace } from '../events/selectors';
import { selectHasSignal } from '../feeds/slice';
import { readClock } from '../phone/operations';
import { selectPreferences } from '../phone/slice';
import { selectUid } from '../session/slice';
import { printEnded } from './slice';

const NUMBER_WAIT_MS = 3000;
const LOOK_EVERY_MS = 50;

const sendToPrinter =
  (bytesFor) =>
  (dispatch, getState, { printer }) => {
    const { printer: chosen, paperMm } = selectPreferences(getState());
    ensure(chosen, 'printer-not-found');
    return printer.print(chosen.address, bytesFor(paperMm));
  };

/** On a thermal printer or, where the phone cannot reach one, through the system's dialog. */
const print =
  (content, toBytes, toHtml) =>
  async (dispatch, getState, { printer, sharing }) =>
    printer.supported
      ? dispatch(sendToPrinter((paperMm) => toBytes(content, paperMm)))
      : sharing.printPage(toHtml(content));

/** With signal it waits a moment for the number, so that a slip is provisional only if it must be. */
export const printReceipt =
  (eventId, entryId, reprint) =>
  async (dispatch, getState, { publicUrl }) => {
    const current = () => selectEntry(getState(), eventId, entryId);
    for (let waited = 0; waited < NUMBER_WAIT_MS; waited += LOOK_EVERY_MS) {
      if (current()?.status !== 'pending_sync' || !selectHasSignal(getState())) break;
      await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
    ensure(current(), 'not-found');
    const event = selectEventOrTrace(getState(), eventId);
    const receipt = describeReceipt({ entry: current(), event, publicUrl, reprint });
    const uid = selectUid(getState());
    try {
      await dispatch(print(receipt, receiptBytes, receiptHtml));
      dispatch(printEnded({ uid, failure: null }));
    } catch (error) {
      dispatch(printEnded({ uid, failure: { name: receipt.contributor, code: error.code } }));
      throw error;
    }
  };

/** A collector's closing slip as the phone's book has it now. */
export const readClosingSlip = (eventId, collectorId) => (dispatch, getState) => {
  const state = getState();
  return describeClosing({
    event: selectEventOrTrace(state, eventId),
    collections: selectCollections(state, eventId, collectorId),
    hasEntries: selectIsWhole(state, eventId, ['entries']),
    hasHandovers: selectIsWhole(state, eventId, ['handovers']),
    checkedAt: selectStoredBook(state, eventId).checkedAt,
    clock: dispatch(readClock()),
  });
};

export const printClosingSlip = (eventId, collectorId) => (dispatch) =>
  dispatch(
    print(dispatch(readClosingSlip(eventId, collectorId)), closingSlipBytes, closingSlipHtml),
  );

export const printTestSlip =
  () =>
  async (dispatch, getState, { publicUrl }) =>
    dispatch(sendToPrinter((mm) => testSlipBytes(mm, `${publicUrl}/verify`)));

// A receipt as it stands on this phone, and printing it.

import { describeReceipt } from '../../functions/domain/receipt';
import { ensure } from '../../functions/domain/refusal';
import { receiptBytes, testSlipBytes } from '../documents/escpos';
import { receiptHtml } from '../documents/receiptHtml';
import { selectEvent, selectFeed } from './feeds/selectors';
import { selectKnownEntry } from './ledger/selectors';
import { withQueued } from './outbox/effects';
import { selectWaiting } from './outbox/slice';
import { selectOnline, selectPreferences } from './phone';
import { printEnded } from './printing';
import { selectProfile, selectUid } from './session/slice';

const NUMBER_WAIT_MS = 3000;
const LOOK_EVERY_MS = 50;

/** An event or, for someone no longer on its team, its name with their own as the roster. */
export function selectEventOrTrace(state, eventId) {
  const event = selectEvent(state, eventId);
  if (event) return event;
  const traces = [...state.outbox.items, ...(selectFeed(state, 'inbox').rows ?? [])];
  const name = traces.find((each) => each.eventId === eventId && each.eventName)?.eventName ?? '';
  return { name, roster: { [selectUid(state)]: { name: selectProfile(state)?.displayName } } };
}

export const selectEventName = (state, eventId) => selectEventOrTrace(state, eventId).name;

/** `{ entry, receipt }` with this phone's queued corrections applied, or null if it is unknown. */
export const readReceipt =
  (eventId, name, reprint) =>
  (dispatch, getState, { publicUrl }) => {
    const state = getState();
    const known = selectKnownEntry(state, eventId, name);
    if (!known) return null;
    const entry = withQueued(known, selectWaiting(state));
    const event = selectEventOrTrace(state, eventId);
    return { entry, receipt: describeReceipt({ entry, event, publicUrl, reprint }) };
  };

const selectHasSignal = (state) => selectOnline(state) && !selectFeed(state, 'events').problem;

const sendToPrinter =
  (bytesFor) =>
  (dispatch, getState, { printer }) => {
    const { printer: chosen, paperMm } = selectPreferences(getState());
    ensure(chosen, 'printer-not-found');
    return printer.print(chosen.address, bytesFor(paperMm));
  };

/** With signal it waits a moment for the number, so that a slip is provisional only if it must be. */
export const printReceipt =
  (eventId, name, reprint) =>
  async (dispatch, getState, { printer, sharing }) => {
    const current = () => dispatch(readReceipt(eventId, name, reprint));
    for (let waited = 0; waited < NUMBER_WAIT_MS; waited += LOOK_EVERY_MS) {
      if (current()?.entry.status !== 'pending_sync' || !selectHasSignal(getState())) break;
      await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
    const { receipt } = current() ?? {};
    ensure(receipt, 'not-found');
    const uid = selectUid(getState());
    try {
      if (printer.supported) await dispatch(sendToPrinter((mm) => receiptBytes(receipt, mm)));
      else await sharing.printPage(receiptHtml(receipt));
      dispatch(printEnded({ uid, failure: null }));
    } catch (error) {
      dispatch(printEnded({ uid, failure: { name: receipt.contributor, code: error.code } }));
      throw error;
    }
  };

export const printTestSlip =
  () =>
  async (dispatch, getState, { publicUrl }) =>
    dispatch(sendToPrinter((mm) => testSlipBytes(mm, `${publicUrl}/verify`)));

// Files that leave the app through the system's share sheet.

import { ledgerCsv } from '../documents/csv';
import { safeFileName } from '../utils/fileName';
import { receiptHtml } from '../documents/receiptHtml';
import { statementHtml } from '../documents/statement';
import { selectQuery } from './feeds/selectors';
import { fetchWholeLedger } from './ledger/thunks';
import { withQueued } from './outbox/effects';
import { selectEventOrTrace } from './receipts';
import { online } from './server';

const shareCsv =
  (event, entries) =>
  (dispatch, getState, { sharing }) =>
    sharing.shareCsv({ name: safeFileName(event.name, 'csv'), text: ledgerCsv(event, entries) });

export const exportLedger = (eventId) => async (dispatch) => {
  const { event, entries } = await dispatch(fetchWholeLedger(eventId));
  await dispatch(shareCsv(event, entries));
};

/** Queued entries that the server will not take, so that their record is not lost. */
export const exportRefused = (items) => (dispatch, getState) => {
  const event = selectEventOrTrace(getState(), items[0].eventId);
  const entries = items.map(({ data }) => withQueued(data, getState().outbox.items));
  return dispatch(shareCsv(event, entries));
};

/** `recipient` is a "Given to" name, or null for the whole event. */
export const exportStatement =
  (eventId, recipient) =>
  async (dispatch, getState, { now, sharing }) => {
    const fetchAll = (name) =>
      dispatch(
        online(({ database }) => database.fetch(selectQuery(getState(), name, { eventId }))),
      );
    const { event, entries } = await dispatch(fetchWholeLedger(eventId));
    const [handovers, expenses] = await Promise.all(['handovers', 'expenses'].map(fetchAll));
    await sharing.sharePdf({
      name: safeFileName(['Statement', recipient, event.name].filter(Boolean).join(' '), 'pdf'),
      html: statementHtml({ event, entries, handovers, expenses, recipient, madeAt: now() }),
    });
  };

export const shareReceiptPdf =
  (receipt) =>
  (dispatch, getState, { sharing }) =>
    sharing.sharePdf({ name: safeFileName(receipt.number, 'pdf'), html: receiptHtml(receipt) });

export const shareReceiptImage =
  (receipt, view) =>
  async (dispatch, getState, { capture, sharing }) =>
    sharing.shareImage({ name: safeFileName(receipt.number, 'png'), base64: await capture(view) });

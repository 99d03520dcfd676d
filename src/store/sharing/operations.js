// Files that leave the app through the system's share sheet.

import { formatPhone } from '../../../functions/domain/phone';
import { closingSlipHtml } from '../../documents/closingSlip';
import { ledgerCsv } from '../../documents/csv';
import { receiptHtml } from '../../documents/receiptHtml';
import { t } from '../../i18n';
import { safeFileName } from '../../utils/fileName';
import { selectEntry } from '../book/selectors';
import { selectEventOrTrace } from '../events/selectors';
import { readClosingSlip } from '../printing/operations';
import { selectProfile } from '../session/slice';
import { fetchWholeBook } from '../sync/operations';

const shareCsv =
  (event, entries) =>
  (dispatch, getState, { sharing }) =>
    sharing.shareCsv({ name: safeFileName(event.name, 'csv'), text: ledgerCsv(event, entries) });

const sharePdf =
  (title, html) =>
  (dispatch, getState, { sharing }) =>
    sharing.sharePdf({ name: safeFileName(title, 'pdf'), html });

export const exportLedger = (eventId) => async (dispatch) => {
  const { event, entries } = await dispatch(fetchWholeBook(eventId));
  await dispatch(shareCsv(event, entries));
};

/** Queued entries that the server will not take, so that their record is not lost. */
export const exportRefused = (items) => (dispatch, getState) => {
  const [{ eventId }] = items;
  const entries = items
    .map(({ id }) => selectEntry(getState(), eventId, id))
    .map((entry) => (entry.status === 'conflict' ? { ...entry, status: 'pending_sync' } : entry));
  return dispatch(shareCsv(selectEventOrTrace(getState(), eventId), entries));
};

export const shareClosingSlip = (eventId, collectorId) => (dispatch) => {
  const slip = dispatch(readClosingSlip(eventId, collectorId));
  return dispatch(sharePdf(`${slip.title} ${slip.collector}`, closingSlipHtml(slip)));
};

/** A ready message for someone who has been invited, since no SMS tells them. */
export const shareInvitation =
  (event, phone, role) =>
  (dispatch, getState, { sharing }) =>
    sharing.shareText(
      t('team.invitationText', {
        sender: selectProfile(getState()).displayName,
        event: event.name,
        phone: formatPhone(phone),
        role,
      }),
    );

export const shareReceiptPdf = (receipt) => sharePdf(receipt.number, receiptHtml(receipt));

export const shareReceiptImage =
  (receipt, view) =>
  async (dispatch, getState, { capture, sharing }) =>
    sharing.shareImage({ name: safeFileName(receipt.number, 'png'), base64: await capture(view) });

// Files that leave the app through the system's share sheet.

import { formatPhone } from '../../../functions/domain/phone';
import { closingSlipHtml } from '../../documents/closingSlip';
import { entriesCsv } from '../../documents/csv';
import { pledgeText } from '../../documents/pledgeText';
import { receiptHtml } from '../../documents/receiptHtml';
import { t } from '../../i18n';
import { safeFileName } from '../../utils/fileName';
import { selectEntry } from '../book/selectors';
import { selectEventOrTrace } from '../events/selectors';
import { selectCollections, selectPledgeList } from '../money/selectors';
import { readClock } from '../phone/operations';
import { readClosingSlip } from '../printing/operations';
import { selectProfile } from '../session/slice';
import { fetchWholeBook } from '../sync/operations';

const shareCsv =
  (event, entries, title = event.name) =>
  (dispatch, getState, { sharing }) =>
    sharing.shareCsv({ name: safeFileName(title, 'csv'), text: entriesCsv(event, entries) });

const sharePdf =
  (title, html) =>
  (dispatch, getState, { sharing }) =>
    sharing.sharePdf({ name: safeFileName(title, 'pdf'), html });

/** @param {string} eventId @returns {Thunk} */
export const exportEntries = (eventId) => async (dispatch) => {
  const { event, entries } = await dispatch(fetchWholeBook(eventId));
  await dispatch(shareCsv(event, entries));
};

/** Only the server can make an entry a conflict, whatever the phone expects of it. */
const asUnsynced = (entry) =>
  entry.status === 'conflict' ? { ...entry, status: 'pending_sync' } : entry;

/**
 * Queued entries that the server will not take, so that their record is not lost.
 * @param {QueueItem[]} items at least one, all of one event
 * @returns {Thunk}
 */
export const exportRefused = (items) => (dispatch, getState) => {
  const [{ eventId }] = items;
  const entries = items.map(({ id }) => selectEntry(getState(), eventId, id)).map(asUnsynced);
  return dispatch(shareCsv(selectEventOrTrace(getState(), eventId), entries));
};

/**
 * The gifts that are only on this phone, as a list that an organiser can bring in.
 * @param {string} eventId @param {string} collectorId @returns {Thunk}
 */
export const exportUnsynced = (eventId, collectorId) => (dispatch, getState) => {
  const event = selectEventOrTrace(getState(), eventId);
  const { unsynced } = selectCollections(getState(), eventId, collectorId);
  return dispatch(shareCsv(event, unsynced.map(asUnsynced), `Not synced ${event.name}`));
};

/** @param {string} eventId @returns {Thunk} */
export const sharePledges =
  (eventId) =>
  (dispatch, getState, { sharing }) => {
    const event = selectEventOrTrace(getState(), eventId);
    const { rows } = selectPledgeList(getState(), eventId);
    return sharing.shareText(pledgeText(event, rows, dispatch(readClock()).time));
  };

/** @param {string} eventId @param {string} collectorId @returns {Thunk} */
export const shareClosingSlip = (eventId, collectorId) => (dispatch) => {
  const slip = dispatch(readClosingSlip(eventId, collectorId));
  return dispatch(sharePdf(`${slip.title} ${slip.collector}`, closingSlipHtml(slip)));
};

/**
 * A ready message for someone who has been invited, since no SMS tells them.
 * @param {Event} event @param {string} phone @param {string} role @returns {Thunk}
 */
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

/** @param {Receipt} receipt @returns {Thunk} */
export const shareReceiptPdf = (receipt) => sharePdf(receipt.number, receiptHtml(receipt));

/**
 * @param {Receipt} receipt
 * @param {object} view the mounted view that shows it
 * @returns {Thunk}
 */
export const shareReceiptImage =
  (receipt, view) =>
  async (dispatch, getState, { capture, sharing }) =>
    sharing.shareImage({ name: safeFileName(receipt.number, 'png'), base64: await capture(view) });

// One entry and its receipt, as the phone's book has them.

import { useSelector } from 'react-redux';
import { describeReceipt } from '../../functions/domain/receipt';
import { selectEntry } from '../store/book/selectors';
import { selectEventOrTrace } from '../store/events/selectors';
import { useServices } from './useServices';

const BLANK_ENTRY = {
  id: '',
  status: 'pending_sync',
  kind: 'cedis',
  method: 'cash',
  amountPesewas: 0,
  givenAt: 0,
};

/**
 * @param {string} eventId
 * @param {string} entryKey the entry's id, or its place in the run of receipts
 * @param {{ reprint: boolean, isBlank?: boolean }} options a blank one has only the usual layout
 * @returns {{ entry: ?Entry, receipt: ?Receipt }} both null if the phone lacks the entry
 */
export function useReceipt(eventId, entryKey, { reprint, isBlank }) {
  const { publicUrl } = useServices();
  const entry = useSelector((state) =>
    isBlank ? BLANK_ENTRY : selectEntry(state, eventId, entryKey),
  );
  const event = useSelector((state) => selectEventOrTrace(state, eventId));
  return { entry, receipt: entry && describeReceipt({ entry, event, publicUrl, reprint }) };
}

// One entry and its receipt, as the phone's book has them.

import { useSelector } from 'react-redux';
import { describeReceipt } from '../../functions/domain/receipt';
import { selectEntry } from '../store/book/selectors';
import { selectEventOrTrace } from '../store/events/selectors';
import { useServices } from './useServices';

/** `entryKey` is the entry's id, or its place in the run of receipts. Both are null if it is not here. */
export function useReceipt(eventId, entryKey, reprint) {
  const { publicUrl } = useServices();
  const entry = useSelector((state) => selectEntry(state, eventId, entryKey));
  const event = useSelector((state) => selectEventOrTrace(state, eventId));
  return { entry, receipt: entry && describeReceipt({ entry, event, publicUrl, reprint }) };
}

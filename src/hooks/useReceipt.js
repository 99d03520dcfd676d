// One entry and its receipt, kept current from the queue, the phone's copies and the server.

import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readReceiptNumber } from '../../functions/domain/receiptNumbers';
import { selectKnownEntry } from '../store/ledger/selectors';
import { openLedger } from '../store/ledger/thunks';
import { selectWaiting } from '../store/outbox/slice';
import { readReceipt } from '../store/receipts';
import { useFeed } from './useFeed';

/** `name` is the entry's id or, where only the team's view of it is at hand, its receipt number. */
export function useReceipt(eventId, name, reprint) {
  const dispatch = useDispatch();
  const known = useSelector((state) => selectKnownEntry(state, eventId, name));
  const waiting = useSelector(selectWaiting);
  const query = readReceiptNumber(name) === name ? 'entryByNumber' : 'entry';
  const feed = useFeed(query, { eventId, id: name, watch: known?.status !== 'pending_sync' });
  const needsCopy = !known && Boolean(feed.problem);

  useEffect(() => {
    if (needsCopy) dispatch(openLedger(eventId));
  }, [dispatch, eventId, needsCopy]);

  const { entry, receipt } = dispatch(readReceipt(eventId, name, reprint)) ?? {};
  const queuedReprints = waiting.filter(
    ({ type, data }) => type === 'countReprint' && data.contributionId === entry?.id,
  );
  return { entry, receipt, feed, reprints: (entry?.reprintCount ?? 0) + queuedReprints.length };
}

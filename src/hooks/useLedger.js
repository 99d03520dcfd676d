// An event's entries for a list: the phone's copy at once, then whatever changed on the server.

import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectEntries, selectLedger } from '../store/ledger/selectors';
import { syncLedger } from '../store/ledger/thunks';
import { selectOnline } from '../store/phone';
import { newestFirst } from '../utils/filters';
import { keysOf } from '../utils/search';

const RETRY_MS = 10_000;
const WARM_AT_ONCE = 250;

/** Works out the entries' search keys between frames, so that the first key press need not. */
function useWarmSearch(entries) {
  useEffect(() => {
    let timer;
    const warm = (from) => {
      entries.slice(from, from + WARM_AT_ONCE).forEach(keysOf);
      if (from < entries.length) timer = setTimeout(warm, 0, from + WARM_AT_ONCE);
    };
    timer = setTimeout(warm, 100, 0);
    return () => clearTimeout(timer);
  }, [entries]);
}

/** `behind` says that the server has more than is shown; `problem` says why it is not coming. */
export function useLedger({ id: eventId, revision }) {
  const dispatch = useDispatch();
  const cursor = useSelector((state) => selectLedger(state, eventId)?.cursor);
  const isOnline = useSelector(selectOnline);
  const known = useSelector((state) => selectEntries(state, eventId));
  const entries = useMemo(() => newestFirst(known), [known]);
  const [problem, setProblem] = useState(null);
  const syncing = useRef(false);
  const loaded = cursor !== undefined;

  useEffect(() => {
    const sync = async () => {
      if (syncing.current) return;
      syncing.current = true;
      const failure = await dispatch(syncLedger(eventId)).catch((error) => error);
      syncing.current = false;
      setProblem(failure ?? null);
    };
    sync();
    const timer = setInterval(sync, RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, eventId, revision, isOnline, loaded]);

  useWarmSearch(entries);
  return { entries, loaded, behind: !(cursor >= revision), problem };
}

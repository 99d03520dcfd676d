// Works out entries' search keys between frames, so that the first key press need not.

import { useEffect } from 'react';
import { keysOf } from '../utils/search';

const WARM_AT_ONCE = 250;

/** It waits until they are `whole`, so as not to slow their download. */
export function useWarmSearch(entries, whole) {
  useEffect(() => {
    if (!whole) return undefined;
    let timer;
    const warm = (from) => {
      entries.slice(from, from + WARM_AT_ONCE).forEach(keysOf);
      if (from < entries.length) timer = setTimeout(warm, 0, from + WARM_AT_ONCE);
    };
    timer = setTimeout(warm, 100, 0);
    return () => clearTimeout(timer);
  }, [entries, whole]);
}

// Tells when a row has stayed put long enough to have been seen.

import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../constants/theme';

/** False for a moment after `place` changes, so that a tap meant for another row is ignored. */
export function useSteady(place) {
  const [seen, setSeen] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(place), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return seen === place;
}

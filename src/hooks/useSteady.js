// Tells when a button has stayed put long enough to have been seen.

import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../constants/theme';

/**
 * @param {*} [place] any value that changes when the button moves
 * @returns {boolean} false for a moment at first and after each change. With no `place`,
 *   always true.
 */
export function useSteady(place) {
  const [seen, setSeen] = useState();
  useEffect(() => {
    if (place === undefined) return undefined;
    const timer = setTimeout(() => setSeen(place), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return place === undefined || seen === place;
}

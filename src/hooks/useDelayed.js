// True once a condition has held for a while.

import { useEffect, useState } from 'react';

/**
 * @param {number} ms
 * @param {boolean} [condition]
 * @returns {boolean}
 */
export function useDelayed(ms, condition = true) {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHeld(true), ms);
    return () => {
      clearTimeout(timer);
      setHeld(false);
    };
  }, [ms, condition]);
  return condition && held;
}

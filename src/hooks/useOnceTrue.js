// True from the first time that a condition holds.

import { useState } from 'react';

/**
 * @param {*} condition
 * @returns {boolean}
 */
export function useOnceTrue(condition) {
  const [hasHeld, setHasHeld] = useState(false);
  if (condition && !hasHeld) setHasHeld(true);
  return hasHeld || Boolean(condition);
}

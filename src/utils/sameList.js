// Gives the same list for as long as its parts are the same, so that a selector's result is stable.

import { weakMapMemoize } from '@reduxjs/toolkit';

/** @template T @param {...T} parts @returns {T[]} */
export const sameList = weakMapMemoize((...parts) => parts);

// Reacts to a value in the store.

import { addListener } from '@reduxjs/toolkit';

/**
 * Calls `react(value, before)` now, and whenever what `select` gives changes.
 * @returns the function that stops it
 */
export const onChange = (select, react) => (dispatch, getState) => {
  let last;
  function effect() {
    const before = last;
    last = select(getState());
    if (last !== before) react(last, before);
  }
  effect();
  return dispatch(addListener({ predicate: (_, state) => select(state) !== last, effect }));
};

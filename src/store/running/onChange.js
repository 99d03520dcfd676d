// Reacts to a value in the store.

import { addListener } from '@reduxjs/toolkit';

/**
 * Calls `react` whenever what `select` gives changes, and now unless that is undefined.
 * @param {(state: State) => any} select
 * @param {(value: any, before: any) => void} react
 * @returns {Thunk<() => void>} gives the function that stops it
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

// Runs what a button asks for: one at a time, with its progress and its failure ready to show.

import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from './useServices';

const IDLE = { busy: null, done: null, error: null };

/** Gives a function that says whether the user is still where this component is. */
function useIsPresent() {
  const navigation = use(NavigationContext);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return () => mounted.current && (navigation?.isFocused() ?? true);
}

/**
 * `run(thunk, name, onDone)` never rejects. `busy` and `done` hold the name, so that several buttons
 * can share one action. Whatever moves the user goes in `onDone`, which is given the thunk's result,
 * and is not called if they have gone elsewhere by then.
 */
export function useAction() {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const isPresent = useIsPresent();
  const [state, setState] = useState(IDLE);
  const running = useRef(false);

  async function run(thunk, name = true, onDone = undefined) {
    if (running.current) return;
    running.current = true;
    setState({ ...IDLE, busy: name });
    try {
      const result = await dispatch(thunk);
      setState({ ...IDLE, done: name });
      if (isPresent()) onDone?.(result);
    } catch (error) {
      reportError(error);
      setState({ ...IDLE, error });
    } finally {
      running.current = false;
    }
  }

  return { ...state, run, isPresent, clear: () => setState(IDLE) };
}

// Runs what a button asks for: one at a time, with its progress and its failure ready to show.

import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { isLinkFailure } from '../services/requests';
import { selectHasPassed } from '../store/failures';
import { useServices } from './useServices';

/**
 * @typedef {{ code?: string, params?: object }} ShownError a Refusal or its like. Any other error
 *   is shown as a general sentence.
 * @typedef {{ run: (thunk: Thunk, name?: string | true,
 *   onDone?: (result: *) => void) => Promise<void>, busy: ?(string | true), done: ?(string | true),
 *   error: ?ShownError, isPresent: () => boolean, clear: () => void }} Runner
 */

const IDLE = { busy: null, done: null, error: null };

// Replaces an offline error when the signal returns. It says to try again: nothing was retried.
const SIGNAL_IS_BACK = { code: 'signal-back' };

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
 * `run(thunk, name, onDone)` never rejects. `busy` and `done` hold the name, so that several
 * buttons can share one action. Whatever moves the user goes in `onDone`, which is given the
 * thunk's result, and is not called if they have gone elsewhere by then. An `error` goes when its
 * cause does.
 * @returns {Runner}
 */
export function useAction() {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const isPresent = useIsPresent();
  const [state, setState] = useState(IDLE);
  const running = useRef(false);
  const store = useStore();
  const { failedIn, ...shown } = state;
  const hasPassed = useSelector((now) => failedIn && selectHasPassed(now, failedIn, state.error));
  if (hasPassed) shown.error = isLinkFailure(state.error) ? SIGNAL_IS_BACK : null;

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
      setState({ ...IDLE, error, failedIn: store.getState() });
    } finally {
      running.current = false;
    }
  }

  const clear = () => setState((now) => (now.busy ? now : IDLE));

  return { ...shown, run, isPresent, clear };
}

// Runs what a button asks for: one at a time, with its progress and its failure ready to show.

import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from './useServices';

const IDLE = { busy: null, done: null, error: null };

/**
 * `run(thunk, name)` resolves to whether it succeeded, and never rejects. `busy` and `done` hold
 * the name, so that several buttons can share one action.
 */
export function useAction() {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const [state, setState] = useState(IDLE);
  const running = useRef(false);

  async function run(thunk, name = true) {
    if (running.current) return false;
    running.current = true;
    setState({ ...IDLE, busy: name });
    try {
      await dispatch(thunk);
      setState({ ...IDLE, done: name });
      return true;
    } catch (error) {
      reportError(error);
      setState({ ...IDLE, error });
      return false;
    } finally {
      running.current = false;
    }
  }

  return { ...state, run, clear: () => setState(IDLE) };
}

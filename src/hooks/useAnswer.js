// Asks the server something that a screen needs, and again when the signal returns.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { codeOf } from '../services/requests';
import { selectHasSignal } from '../store/feeds/slice';
import { useServices } from './useServices';

const RETRY_MS = 5000;

/**
 * @param {() => Thunk} operation is asked again whenever it is a new function
 * @returns {{ answer: ?object, problem: ?string, askAgain: () => void }}
 */
export function useAnswer(operation) {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const hasSignal = useSelector(selectHasSignal);
  const focused = useIsFocused();
  const [{ answer, problem }, setOutcome] = useState({});
  const [askings, setAskings] = useState(0);

  useEffect(() => {
    let timer;
    let isWanted = focused;
    if (focused) {
      dispatch(operation()).then(
        (fresh) => isWanted && setOutcome({ answer: fresh }),
        (error) => {
          reportError(error);
          if (!isWanted) return;
          setOutcome({ problem: codeOf(error) });
          timer = setTimeout(() => setAskings(askings + 1), RETRY_MS);
        },
      );
    }
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, reportError, operation, hasSignal, focused, askings]);

  return { answer, problem, askAgain: () => setAskings((count) => count + 1) };
}

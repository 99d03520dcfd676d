// An event's thank-you messages: how far they have got, asked again while any is on its way.

import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOnline } from '../store/phone';
import { callServer } from '../store/server';

const POLL_MS = 2000;

/** `send(wording)` makes a thunk. */
export function useThanks(eventId) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectOnline);
  const [{ progress, problem }, setAnswer] = useState({});
  const [sendings, setSendings] = useState(0);

  useEffect(() => {
    let timer;
    let stopped = false;
    async function ask() {
      const answer = await dispatch(callServer('thanksProgress', { eventId })).then(
        (fresh) => ({ progress: fresh, problem: null }),
        ({ code }) => ({ problem: code }),
      );
      if (stopped) return;
      setAnswer((before) => ({ ...before, ...answer }));
      if (answer.progress?.queued !== 0) timer = setTimeout(ask, POLL_MS);
    }
    ask();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, eventId, isOnline, sendings]);

  const send = (wording) => () =>
    dispatch(callServer('sendThanks', { eventId, wording })).finally(() =>
      setSendings(sendings + 1),
    );

  return { progress, problem, send };
}

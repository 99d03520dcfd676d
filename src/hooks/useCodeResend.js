// Sending a sign-in code again, once its wait is over.

import { useEffect, useState } from 'react';
import { sendCode } from '../store/session/operations';
import { useServices } from './useServices';

/** @typedef {{ phone: string, resendAt: number }} SentCode `resendAt` is when the wait ends */

/**
 * @param {SentCode} sent
 * @returns {{ seconds: number, resend: Thunk }} `seconds` is what is left of the wait
 */
export function useCodeResend({ phone, resendAt }) {
  const { now } = useServices();
  const [until, setUntil] = useState(resendAt);
  const [time, setTime] = useState(now);

  useEffect(() => {
    const timer = setInterval(() => setTime(now()), 500);
    return () => clearInterval(timer);
  }, [now]);

  return {
    seconds: Math.max(0, Math.ceil((until - time) / 1000)),
    resend: async (dispatch) => setUntil((await dispatch(sendCode(phone))).resendAt),
  };
}

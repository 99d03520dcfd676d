// The time as well as the phone knows it, which may not be what its own clock says.

import { useDispatch, useSelector } from 'react-redux';
import { disagree } from '../../functions/domain/clock';
import { readClock } from '../store/phone/operations';

/** @returns {{ time: number, source: null | 'corrected' | 'unknown' }} */
export function useClock() {
  // Drawn again when the server's time shows the clock to be wrong, or right again.
  useSelector(({ phone }) => Boolean(phone.clock) && disagree(phone.clock.offset, 0));
  return useDispatch()(readClock());
}

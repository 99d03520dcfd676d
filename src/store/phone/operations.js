// The phone's stored values, and the time.

import { disagree, trueTime } from '../../../functions/domain/clock';
import {
  clockChecked,
  preferencesChanged,
  selectPreferences,
  valueReplaced,
  valueUnreadable,
} from './slice';

/**
 * A stored value, or null if there is none. A damaged one is noted, and counts as none.
 * @param {string} name @returns {Thunk<Promise<any>>}
 */
export const loadValue =
  (name) =>
  (dispatch, getState, { values }) =>
    values.load(name).catch(() => {
      dispatch(valueUnreadable(name));
      return null;
    });

/** @param {string} name @param {any} value @returns {Thunk} */
export const saveValue =
  (name, value) =>
  async (dispatch, getState, { values }) => {
    await values.save(name, value);
    dispatch(valueReplaced(name));
  };

/** @param {Partial<Preferences>} changes @returns {Thunk} */
export const savePreferences =
  (changes) =>
  (dispatch, getState, { reportError }) => {
    dispatch(preferencesChanged(changes));
    return dispatch(saveValue('preferences', selectPreferences(getState()))).catch(reportError);
  };

/**
 * With no `name` it takes the pin off.
 * @param {string} eventId @param {string} [name] @returns {Thunk}
 */
export const pinRecipient = (eventId, name) => (dispatch, getState) =>
  dispatch(
    savePreferences({ pinned: { ...selectPreferences(getState()).pinned, [eventId]: name } }),
  );

/**
 * Learns how wrong the phone's clock is from the time in an answer of the server.
 * @param {number} serverTime @returns {Thunk}
 */
export const checkClock =
  (serverTime) =>
  async (dispatch, getState, { now, values }) => {
    const clock = { offset: serverTime - now(), serverTime };
    dispatch(clockChecked(clock));
    // On a full disk it is still known until the app is closed.
    await values.save('clock', clock).catch(() => {});
  };

/**
 * The time, as well as this phone knows it.
 * @returns {Thunk<{ time: number, source: null | 'corrected' | 'unknown' }>} with a clock that is
 *   wrong by an unknown amount, `time` is when the server was last heard
 */
export const readClock =
  () =>
  (dispatch, getState, { now }) => {
    const { clock } = getState().phone;
    const time = trueTime(clock, now());
    if (time === null) return { time: clock.serverTime, source: 'unknown' };
    return { time, source: disagree(time, now()) ? 'corrected' : null };
  };

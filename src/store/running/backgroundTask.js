// The system's background task, which sends the queue whether or not the app is open.

import { selectUnsyncedCount, selectWaiting } from '../queue/slice';
import { start } from '../session/start';
import { isSendable } from '../sync/jobs';
import { sendNow } from '../sync/operations';
import { onChange } from './onChange';
import { cancelReminder } from './reminders';

/** Undefined until the stored queue has been read: saying no too soon would cancel a wake-up. */
const selectIsWanted = (state) =>
  state.session.started ? selectWaiting(state).some(isSendable) : undefined;

const setWanted =
  (wanted) =>
  (dispatch, getState, { backgroundTask, reportError }) =>
    wanted !== undefined && backgroundTask.setWanted(wanted).catch(reportError);

/**
 * Keeps the task booked for as long as something waits.
 * @returns {Thunk<() => void>} gives the function that stops it
 */
export const keepTaskBooked = () => (dispatch) =>
  dispatch(onChange(selectIsWanted, (wanted) => dispatch(setWanted(wanted))));

export const sendInBackground =
  () =>
  async (dispatch, getState, { reportError }) => {
    try {
      await dispatch(start());
      await dispatch(sendNow());
      if (!selectUnsyncedCount(getState())) await dispatch(cancelReminder());
    } catch (error) {
      reportError(error);
      throw error;
    } finally {
      dispatch(setWanted(selectIsWanted(getState())));
    }
  };

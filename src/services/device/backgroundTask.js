// Has the phone wake the app now and then, so that the queue is sent while the app is closed.

import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';

const NAME = 'send-queue';
// The shortest that the library allows. The phone may wait much longer.
const INTERVAL_MINUTES = 15;

// The library looks up whether the task is registered and then acts, so two calls must not overlap.
const inTurn = pLimit(1);

let isWanted = true;
let running = 0;

async function updateRegistration() {
  if (isWanted) await registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES });
  // Unregistering cancels a running task on Android, and iOS would never hear that it ended.
  else if (!running) await unregisterTaskAsync(NAME);
}

export const backgroundTask = {
  /**
   * Call once at the top level of the entry module, since a wake-up renders no component.
   * @param {() => Promise<void>} work must always settle, as the next run is booked when it does
   */
  define(work) {
    defineTask(NAME, async () => {
      running += 1;
      try {
        await work();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      } finally {
        running -= 1;
        // Not awaited, so that the result reaches the phone first. If this fails, the task runs
        // once more and tries again.
        if (!isWanted) inTurn(updateRegistration).catch(() => {});
      }
    });
  },

  /**
   * Starts or stops the wake-ups. The last call wins, and a running task is left to finish.
   * @param {boolean} wanted
   * @returns {Promise<void>}
   */
  setWanted(wanted) {
    isWanted = wanted;
    return inTurn(updateRegistration);
  },
};

// Decides when the queue is sent: when there is news, and on a timer that backs off.

const SOON_MS = 60;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/**
 * @param {() => Promise} pass sends the queue once, and never rejects
 * @param {() => boolean} hasWork
 * @returns {{ kick: () => void, stop: () => void }} `kick` asks for a pass soon, just after the
 *   screen has been drawn. Passes never overlap.
 */
export function createScheduler(pass, hasWork) {
  let timer;
  let wait = FIRST_WAIT_MS;
  let running = false;
  let kicked = false;
  let stopped = false;

  function schedule(ms) {
    clearTimeout(timer);
    if (!stopped && hasWork()) timer = setTimeout(run, ms);
    else kicked = false;
  }

  async function run() {
    running = true;
    kicked = false;
    await pass();
    running = false;
    schedule(kicked ? SOON_MS : wait);
    wait = Math.min(wait * 2, LONGEST_WAIT_MS);
  }

  return {
    kick() {
      wait = FIRST_WAIT_MS;
      if (kicked) return;
      kicked = true;
      if (!running) schedule(SOON_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}

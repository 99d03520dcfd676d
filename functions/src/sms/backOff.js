// Whether a failed message is tried again, and when.

const { smsFault } = require('../../domain/smsFaults');
const { DAY_MS } = require('../../domain/time');
const { HOUR_MS, MINUTE_MS, endOfPeriod } = require('../common/counters');

// Long enough for credit that ran out on a Friday to be bought on the Monday.
const GIVE_UP_MS = 3 * DAY_MS;

/**
 * The fields of a message that has just failed. Its wait doubles from a minute to an hour.
 * @param {Context} ctx
 * @param {{ at: number, failures?: number }} log
 * @param {string} error such as `no-funds`
 * @returns {{ status: 'failed', error: string, dueAt?: number, failures?: number, claimedAt?: null
 *   }}
 */
function afterFailure(ctx, { at, failures = 0 }, error) {
  const failed = { status: 'failed', error };
  if (!smsFault(error).retried || ctx.now() - at >= GIVE_UP_MS) return failed;
  const wait = Math.min(MINUTE_MS * 2 ** failures, HOUR_MS);
  // When the caps start again everything comes due together, so that voids can go first.
  const dueAt = Math.min(ctx.now() + wait, endOfPeriod(ctx, DAY_MS));
  return { ...failed, dueAt, failures: failures + 1, claimedAt: null };
}

module.exports = { afterFailure };

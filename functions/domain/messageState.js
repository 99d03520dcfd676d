// Whether a text message is still to go.

const { isQueried } = require('./entry');

/**
 * The record of one SMS. docs/data.md says what each field means, under `smsLogs`. One that is only
 * in a phone's queue has the status `unsynced`. `error` is a key of SMS_FAULTS.
 * @typedef {{ id: string, eventId?: string, purpose: 'receipt' | 'void' | 'thanks' | 'reminder',
 *   status: 'unsynced' | 'queued' | 'sent' | 'delivered' | 'failed', to: string, at: number,
 *   contributionId: ?string, collectorId: ?string, sender: ?string, providerId: ?string,
 *   error: ?string, dismissed?: boolean, claimedAt: ?number, dueAt: ?number, wentAt: ?number,
 *   failures?: number, reprint?: boolean, corrects?: ?string, wording?: string }} Message
 */

/**
 * Whether a message has failed for now, and will be tried again at its `dueAt`.
 * @param {{ status: string, dueAt?: ?number }} message
 * @returns {boolean}
 */
const isWaiting = ({ status, dueAt }) => status === 'failed' && Boolean(dueAt);

/**
 * Whether a message about this entry may still be sent. A request to void stops a receipt too, as
 * the phone number may be the mistake.
 * @param {{ purpose: string }} message
 * @param {Entry} entry
 * @returns {boolean}
 */
const isStillWanted = ({ purpose }, entry) =>
  purpose === 'void' || (entry.status === 'recorded' && !isQueried(entry));

/**
 * Whether a message has gone, may have gone, or is about to, so that another would repeat it.
 * @param {Message} message
 * @returns {boolean}
 */
const isSentOrGoing = ({ status, error }) => status !== 'failed' || error === 'unknown';

module.exports = { isSentOrGoing, isStillWanted, isWaiting };

// Whether a text message is still to go.

const { isQueried } = require('./entry');

/**
 * Whether a message has failed for now, and will be tried again at its `dueAt`.
 * @param {{ status: string, dueAt?: ?number }} message
 */
const isWaiting = ({ status, dueAt }) => status === 'failed' && Boolean(dueAt);

/**
 * Whether a message about this entry may still be sent. A request to void stops a receipt too, as
 * the number may be the mistake.
 * @param {{ purpose: string }} message
 */
const isStillWanted = ({ purpose }, entry) =>
  purpose === 'void' || (entry.status === 'recorded' && !isQueried(entry));

/** Whether a message has gone, may have gone, or is about to: another would then be a second one. */
const isSentOrGoing = ({ status, error }) => status !== 'failed' || error === 'unknown';

module.exports = { isSentOrGoing, isStillWanted, isWaiting };

// Dates and times are Ghana's (GMT all year), whatever zone the phone or server is set to.

const { UTCDateMini } = require('@date-fns/utc/date/mini');
const { format } = require('date-fns/format');

/** @typedef {(when: number | string) => string} TimeFormatter */

const DAY_MS = 24 * 60 * 60 * 1000;

/** Each formatter takes milliseconds, or a day such as `2027-01-07`. */
const inGhana = (pattern) => (when) => format(new UTCDateMini(when), pattern);

/** `7 Jan 2027` @type {TimeFormatter} */
const formatDate = inGhana('d MMM yyyy');

/** `14:05` @type {TimeFormatter} */
const formatTime = inGhana('HH:mm');

/** `7 Jan, 14:05` @type {TimeFormatter} */
const formatDayAndTime = inGhana('d MMM, HH:mm');

/** `7 Jan 2027, 14:05` @type {TimeFormatter} */
const formatDateTime = inGhana('d MMM yyyy, HH:mm');

/** `2027-01-07` for a moment in milliseconds. @param {number} ms @returns {string} */
const toDay = (ms) => new Date(ms).toISOString().slice(0, 10);

module.exports = { DAY_MS, formatDate, formatDateTime, formatDayAndTime, formatTime, toDay };

// Dates and times are Ghana's (GMT all year), whatever zone the phone or server is set to.

const { UTCDateMini } = require('@date-fns/utc/date/mini');
const { format } = require('date-fns/format');

const DAY_MS = 24 * 60 * 60 * 1000;

/** Each formatter takes milliseconds, or a day such as `2027-01-07`. */
const inGhana = (pattern) => (when) => format(new UTCDateMini(when), pattern);

const formatDate = inGhana('d MMM yyyy');
const formatTime = inGhana('HH:mm');
const formatDayAndTime = inGhana('d MMM, HH:mm');
const formatDateTime = inGhana('d MMM yyyy, HH:mm');

/** `2027-01-07` for a moment in milliseconds. */
const toDay = (ms) => new Date(ms).toISOString().slice(0, 10);

module.exports = { DAY_MS, formatDate, formatDateTime, formatDayAndTime, formatTime, toDay };

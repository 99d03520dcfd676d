// Firestore documents as the rest of the code sees them, from the app's SDK or the server's.

/**
 * A snapshot's data with its id, and its times as milliseconds. Null if it does not exist.
 * @param {{ id: string, data: () => object | undefined }} snapshot
 * @returns {?object}
 */
function fromSnapshot(snapshot) {
  const data = snapshot.data();
  if (!data) return null;
  for (const key in data) {
    if (typeof data[key]?.toMillis === 'function') data[key] = Math.floor(data[key].toMillis());
  }
  data.id = snapshot.id;
  return data;
}

/**
 * Fields as they are stored: a time, which is named `at` or `…At`, becomes a timestamp.
 * @param {object} fields with times in milliseconds
 * @returns {object} a copy, with a `Date` for each top-level time
 */
const withTimestamps = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      /^at$|At$/.test(name) && typeof value === 'number' ? new Date(value) : value,
    ]),
  );

module.exports = { fromSnapshot, withTimestamps };

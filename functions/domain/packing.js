// Lists with their field names given once rather than in every row: about half the size, on the
// wire and on the phone's disk.

/**
 * @param {object[]} rows
 * @returns {any[][]} the names of the fields that have a value in some row, then each row's values
 */
function pack(rows) {
  const used = new Set();
  for (const row of rows) for (const field in row) if (row[field] != null) used.add(field);
  const fields = [...used];
  return [fields, ...rows.map((row) => fields.map((field) => row[field] ?? null))];
}

/**
 * The rows that `pack` was given. A field that was null in all of them is left out.
 * @param {any[][]} packed
 * @returns {object[]}
 */
function unpack([fields, ...rows]) {
  const blank = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((values) => {
    const row = { ...blank };
    for (let at = 0; at < fields.length; at += 1) row[fields[at]] = values[at];
    return row;
  });
}

/**
 * A list cut into parts of at most `size`.
 * @template T
 * @param {T[]} rows
 * @param {number} size
 * @returns {T[][]}
 */
const inParts = (rows, size) =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, at) =>
    rows.slice(at * size, (at + 1) * size),
  );

module.exports = { inParts, pack, unpack };

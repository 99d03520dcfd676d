// Merges newer versions of rows into a list. Known rows keep their place; new ones go last.

/**
 * @template {{ id: string, revision?: number }} T
 * @param {T[]} rows
 * @param {T[]} arrivals one with a lower revision than its row is ignored
 * @returns {T[]}
 */
export function upsert(rows, arrivals) {
  if (!arrivals.length) return rows;
  const waiting = new Map(arrivals.map((row) => [row.id, row]));
  const merged = rows.map((row) => {
    const arrival = waiting.get(row.id);
    if (!arrival) return row;
    waiting.delete(row.id);
    return (arrival.revision ?? 0) >= (row.revision ?? 0) ? arrival : row;
  });
  return merged.concat([...waiting.values()]);
}

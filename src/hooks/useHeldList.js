// Keeps a list's rows where they are while other people change it, so that a tap finds the row that
// was seen.

import { useState } from 'react';

function hold(held, live, findGone) {
  const current = new Map(live.map((row) => [row.id, row]));
  const kept = held.map(({ id }) => current.get(id) ?? findGone(id) ?? { id });
  kept.forEach(({ id }) => current.delete(id));
  return kept.concat([...current.values()]);
}

/**
 * A row that leaves the list stays in its place, and a new one goes last, until `version` changes.
 * @param {{ id: string }[]} live the list as it is now
 * @param {(id: string) => ?object} findGone what has become of a row that left. It must change only
 *   when its answers may have.
 * @param {string} version
 * @returns {{ rows: object[], isBehind: boolean }} a row that cannot be found has only its `id`
 */
export function useHeldList(live, findGone, version) {
  const [shown, setShown] = useState({ live, findGone, version, rows: live });
  let { rows } = shown;
  if (shown.live !== live || shown.findGone !== findGone || shown.version !== version) {
    rows = shown.version === version ? hold(rows, live, findGone) : live;
    setShown({ live, findGone, version, rows });
  }
  return { rows, isBehind: rows.some((row, at) => row !== live[at]) };
}

// A list as it would go into the books, with the user's choices about its columns and rows.

import { useMemo, useState } from 'react';
import { toDay } from '../../functions/domain/time';
import { readRows, readTyped, totalsOf } from '../lists';
import { findRepeats } from '../lists/repeats';
import { selectBook } from '../store/book/selectors';
import { useReckoning } from './useBook';
import { useClock } from './useClock';

/**
 * @typedef {Row & { id: string, state: 'toMend' | 'toAdd' | 'repeats' | 'leftOut',
 *   repeats: ?(Entry | Pledge) }} PreviewRow
 */

export const ROW_STATES = ['toMend', 'toAdd', 'repeats', 'leftOut'];

// That a row has not been paid is no fault in a list of levies or pledges.
const UNPAID = ['row-not-paid', 'row-not-ticked'];

function asPledge(row, today) {
  const { fault, ...rest } = row;
  const read = UNPAID.includes(fault?.code) ? { ...rest, ...readTyped(row.typed, { today }) } : row;
  if (!read.gift || read.gift.kind === 'cedis') return read;
  return { ...read, gift: null, fault: { code: 'pledge-not-cedis', field: 'amountPesewas' } };
}

function withEdits(row, edits, today) {
  if (!edits) return row;
  const { id, line, sheet, text } = row;
  const typed = { ...row.typed, ...edits };
  return { id, line, sheet, text, typed, ...readTyped(typed, { today }) };
}

/** A total also agrees if it does so without the rows that the user has left out. */
function checkTotals(rows, choices) {
  const totals = totalsOf(rows);
  if (totals.every(({ stated, sum }) => stated === sum)) return totals;
  const kept = rows.filter(({ id, gift }) => !gift || choices[id]?.isWanted !== false);
  return totalsOf(kept).map((total, at) => (total.stated === total.sum ? total : totals[at]));
}

function stateOf({ gift, fault, repeats }, isWanted) {
  if (isWanted === false || (!gift && !fault)) return 'leftOut';
  if (fault) return 'toMend';
  return repeats && !isWanted ? 'repeats' : 'toAdd';
}

/**
 * `read` are the rows before any choice, and `lists` has those in each of ROW_STATES. `totals` are
 * the list's own, each beside the sum of its rows. `mend` gives the fault that is left, if any.
 * @param {string} eventId
 * @param {Source} source
 * @param {'gifts' | 'levy' | 'pledge'} as what the rows are to become
 * @returns {{ read: Row[], lists: Object<string, PreviewRow[]>,
 *   totals: { line: number, sheet?: string, stated: number, sum: number }[], fields?: (?string)[],
 *   isEdited: boolean, mend: (row: PreviewRow, typed: Typed) => ?Fault,
 *   leaveOut: (rows: PreviewRow[]) => void, assign: (column: number, field: ?string) => void }}
 */
export function usePreview(eventId, source, as) {
  const [today] = useState(toDay(useClock().time));
  const records = useReckoning(selectBook, eventId)[as === 'gifts' ? 'entries' : 'pledges'];
  const [fields, setFields] = useState(source.columns?.map(({ field }) => field));
  // By row: `{ isWanted, edits? }`. Only what the user changed is kept, so a reassigned column
  // still reaches a mended row.
  const [choices, setChoices] = useState({});

  const read = useMemo(
    () =>
      readRows(source, { fields, today }).rows.map((row, at) => ({
        ...row,
        // Reassigning a column can change how many rows a table has.
        id: source.tables ? `${row.line} ${row.sheet}` : String(at),
      })),
    [source, fields, today],
  );
  const { lists, totals } = useMemo(() => {
    const rows = read
      .map((row) => withEdits(row, choices[row.id]?.edits, today))
      .map((row) => (as === 'gifts' ? row : asPledge(row, today)));
    const repeats = findRepeats(rows, records);
    const byState = Object.fromEntries(ROW_STATES.map((state) => [state, []]));
    rows.forEach((row, at) => {
      const shown = { ...row, repeats: repeats[at] };
      shown.state = stateOf(shown, choices[row.id]?.isWanted);
      byState[shown.state].push(shown);
    });
    return { lists: byState, totals: checkTotals(rows, choices) };
  }, [read, choices, as, records, today]);

  function mend(row, typed) {
    const changed = Object.entries(typed).filter(([field, text]) => text !== row.typed[field]);
    const edits = { ...choices[row.id]?.edits, ...Object.fromEntries(changed) };
    const mended = withEdits(row, edits, today);
    const { gift, fault } = as === 'gifts' ? mended : asPledge(mended, today);
    // A mended row may turn out to be a repeat, which the user has yet to see.
    if (gift)
      setChoices({ ...choices, [row.id]: { isWanted: row.repeats ? true : undefined, edits } });
    return fault;
  }

  return {
    read,
    lists,
    totals,
    fields,
    isEdited: Object.keys(choices).length > 0,
    mend,
    leaveOut(rows) {
      const out = rows.map(({ id }) => [id, { ...choices[id], isWanted: false }]);
      setChoices({ ...choices, ...Object.fromEntries(out) });
    },
    assign(place, field) {
      setFields(fields.map((each, at) => (at === place ? field : each)));
    },
  };
}

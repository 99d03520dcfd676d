// A list as it would go into the books, with the user's choices about its columns and rows.

import { useMemo, useState } from 'react';
import { toDay } from '../../functions/domain/time';
import { readRows, readTyped, totalsOf } from '../lists';
import { findRepeats } from '../lists/repeats';
import { selectBook } from '../store/book/selectors';
import { useReckoning } from './useBook';
import { useClock } from './useClock';

export const ROW_STATES = ['toMend', 'toAdd', 'repeats', 'leftOut'];

// That a row has not been paid is no fault in a list of levies or pledges.
const UNPAID = ['row-not-paid', 'row-not-ticked'];

function asPledge(row, today) {
  const { fault, ...rest } = row;
  const read = UNPAID.includes(fault?.code) ? { ...rest, ...readTyped(row.typed, { today }) } : row;
  if (!read.gift || read.gift.kind === 'cedis') return read;
  return { ...read, gift: null, fault: { code: 'pledge-not-cedis', field: 'amountPesewas' } };
}

function stateOf({ gift, fault, repeats }, isWanted) {
  if (isWanted === false || (!gift && !fault)) return 'leftOut';
  if (fault) return 'toMend';
  return repeats && !isWanted ? 'repeats' : 'toAdd';
}

/**
 * @param {'gifts' | 'levy' | 'pledge'} as what the rows are to become
 * @returns `lists` has the rows in each of ROW_STATES, each with its `id` and the record that it
 *   `repeats`. `mend(row, typed)` gives the fault that is left, if any.
 */
export function usePreview(eventId, source, as) {
  const [today] = useState(toDay(useClock().time));
  const records = useReckoning(selectBook, eventId)[as === 'gifts' ? 'entries' : 'pledges'];
  const [fields, setFields] = useState(source.columns?.map(({ field }) => field));
  // By row: `{ isWanted, mended? }`
  const [choices, setChoices] = useState({});

  const read = useMemo(() => readRows(source, { fields, today }).rows, [source, fields, today]);
  const { lists, totals } = useMemo(() => {
    const rows = read
      .map((row, at) => choices[at]?.mended ?? row)
      .map((row) => (as === 'gifts' ? row : asPledge(row, today)));
    const repeats = findRepeats(rows, records);
    const byState = Object.fromEntries(ROW_STATES.map((state) => [state, []]));
    rows.forEach((row, at) => {
      const shown = { ...row, id: String(at), repeats: repeats[at] };
      byState[stateOf(shown, choices[at]?.isWanted)].push(shown);
    });
    return { lists: byState, totals: totalsOf(rows) };
  }, [read, choices, as, records, today]);

  function mend(row, typed) {
    const { gift, fault } = readTyped(typed, { today });
    const { line, sheet, text } = row;
    const mended = { line, sheet, text, typed, gift };
    // A mended row may turn out to be a repeat, which the user has yet to see.
    if (gift)
      setChoices({ ...choices, [row.id]: { isWanted: row.repeats ? true : undefined, mended } });
    return fault;
  }

  return {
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
      setChoices({});
    },
  };
}

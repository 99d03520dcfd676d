// An event's entries as the CSV and the statement list them.

const placeOf = (entry) => entry.receiptSeq ?? Number.MAX_SAFE_INTEGER;

/** A new list in receipt order. Entries with no number come last, oldest first. */
export const exportRows = (entries) =>
  [...entries].sort((a, b) => placeOf(a) - placeOf(b) || a.givenAt - b.givenAt);

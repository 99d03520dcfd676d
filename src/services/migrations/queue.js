// Brings a stored queue item to the newest format as it is read. Nothing is written back, so
// neither a full disk nor a kill can harm one.

/** By the format that each starts from. */
const MIGRATIONS = {
  1: ({ type, refusal, data: { status, ...data }, ...item }) => ({
    ...item,
    format: 2,
    type: type === 'entry' ? 'recordContribution' : type,
    at: data.createdAt ?? null,
    data,
    refusal: refusal && { code: refusal },
  }),
};

/**
 * @param {{ format: number }} item as it was stored
 * @returns {QueueItem & { format: number }} one of an unknown format is returned as it is
 */
export const migrateItem = (item) =>
  item.format in MIGRATIONS ? migrateItem(MIGRATIONS[item.format](item)) : item;

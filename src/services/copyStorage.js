// Copies of the server's data, for use with no signal. A copy can always be fetched again, so one
// that cannot be written or read is simply dropped, and the queue's needs come first.

import { FORMAT } from '../../functions/domain/entry';

const ROOT = 'nkae/copy/';
const LEDGER = /\/ledger(#\d+)?$/;
// Without the list of events nothing can be recorded offline, so it is never given up.
const EVENTS = /\/events(#\d+)?$/;
const LEDGERS_KEPT = 5;
const MOST_ROWS = 30_000;

// Android cannot read back a value over about 2 MB. An entry is small; an event can be 50 kB.
const chunkSizeOf = (key) => (LEDGER.test(key) ? 250 : 20);

/** Field names once per chunk rather than once per row: half the size, and quicker to read. */
function pack(rows) {
  const fields = [...new Set(rows.flatMap(Object.keys))];
  return JSON.stringify([fields, ...rows.map((row) => fields.map((field) => row[field]))]);
}

function unpack(text) {
  const [fields, ...rows] = JSON.parse(text);
  const blank = Object.fromEntries(fields.map((field) => [field, null]));
  return rows.map((values) => {
    const row = { ...blank };
    for (let at = 0; at < fields.length; at += 1) row[fields[at]] = values[at];
    return row;
  });
}

/** A copy's name is `<uid>/<scope>/<what>`. */
export function createCopyStorage(storage) {
  // The rows as last stored, by key, so that only changed chunks are written.
  const stored = new Map();
  let last = Promise.resolve();

  const inTurn = (work) => {
    last = last.then(work).catch(() => null);
    return last;
  };

  async function removeWhere(test) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROOT) && test(key));
    keys.forEach((key) => stored.delete(key));
    if (keys.length) await storage.multiRemove(keys);
  }

  const removeCopies = (keys) => removeWhere((key) => keys.includes(key.split('#')[0]));

  async function keepNewestLedgers() {
    const keys = (await storage.getAllKeys()).filter((key) => key.endsWith('/ledger'));
    if (keys.length <= LEDGERS_KEPT) return;
    const newestFirst = (await storage.multiGet(keys))
      .sort(([, a], [, b]) => JSON.parse(b).savedAt - JSON.parse(a).savedAt)
      .map(([key]) => key);
    await removeCopies(newestFirst.slice(LEDGERS_KEPT));
  }

  async function read(key) {
    const { format, chunks, ...notes } = JSON.parse(await storage.getItem(key)) ?? {};
    if (format !== FORMAT) return null;
    const keys = Array.from({ length: chunks }, (_, at) => `${key}#${at}`);
    const rows = chunks ? (await storage.multiGet(keys)).flatMap(([, text]) => unpack(text)) : [];
    stored.set(key, rows);
    return { ...notes, rows };
  }

  async function write(key, rows, notes) {
    const size = chunkSizeOf(key);
    const before = stored.get(key);
    const changed = [];
    for (let from = 0; from < rows.length; from += size) {
      const [now, then] = [rows, before ?? []].map((all) => all.slice(from, from + size));
      const same = now.length === then.length && now.every((row, at) => row === then[at]);
      if (!same) changed.push([`${key}#${from / size}`, pack(now)]);
    }
    // The notes go last: they must never claim more than the chunks hold.
    if (changed.length) await storage.multiSet(changed);
    const chunks = Math.ceil(rows.length / size);
    await storage.setItem(key, JSON.stringify({ ...notes, format: FORMAT, chunks }));
    stored.set(key, rows);
    if (!before && LEDGER.test(key)) await keepNewestLedgers();
  }

  return {
    /** `{ rows, ...notes }`, or null if there is no whole copy. */
    load: (name) => inTurn(() => read(ROOT + name)),

    save: (name, rows, notes) =>
      inTurn(async () => {
        if (rows.length > MOST_ROWS) return;
        await write(ROOT + name, rows, notes).catch(
          () => EVENTS.test(name) || removeCopies([ROOT + name]),
        );
      }),

    /** Removes every copy whose name starts with none of these. */
    keepOnly: (prefixes) =>
      inTurn(() => removeWhere((key) => !prefixes.some((each) => key.startsWith(ROOT + each)))),

    makeRoom: () => inTurn(() => removeWhere((key) => !EVENTS.test(key))),
  };
}

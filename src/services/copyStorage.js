// Copies of the server's data, for use with no signal. A copy is some `notes` and some named
// `lists` of rows. It can always be fetched again, so one that cannot be written or read is
// dropped, and the queue's needs come first.

import pLimit from 'p-limit';
import { FORMATS } from '../../functions/domain/formats';
import { inParts, pack, unpack } from '../../functions/domain/packing';

/** @typedef {Object<string, object[]>} CopyLists rows, by the name of their list */

const ROOT = `nkae/copies-${FORMATS.copies}/`;
// Without the list of events nothing can be recorded offline, so it is never given up.
const EVENTS = /\/events(#|$)/;

// Android cannot read back a value over about 2 MB. A record is small; an event can be 100 kB.
const chunkSizeOf = (key) => (EVENTS.test(key) ? 10 : 250);

// So many are turned into text and written at a time. The screen is free while each write is awaited.
const CHUNKS_AT_ONCE = 4;

const chunkKeysOf = (key, { chunks }) =>
  Object.values(chunks ?? {}).flatMap((numbers) => numbers.map((number) => `${key}#${number}`));

function parseHead(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * A copy's head names its chunks. A changed chunk is written under a new number before the head is,
 * so an app that is killed at any point finds the old copy or the new one, and never a mixture.
 * @param {PhoneStorage} storage
 * @returns {{ open, load, save, remove, clear, makeRoom }} none of them rejects
 */
export function createCopyStorage(storage) {
  // By key: the head as it is on the disk, and its lists if they have been read or written.
  const known = new Map();
  const turn = pLimit(1);
  const inTurn = (work, onFailure = null) => turn(work).catch(() => onFailure);

  const allKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(ROOT));

  async function removeWhere(test) {
    const keys = (await allKeys()).filter(test);
    keys.forEach((key) => known.delete(key));
    if (keys.length) await storage.multiRemove(keys);
  }

  const remove = (key) => removeWhere((each) => each.split('#')[0] === key);

  async function readHeads(prefix) {
    const keys = (await allKeys()).filter((key) => key.startsWith(prefix) && !key.includes('#'));
    const heads = (keys.length ? await storage.multiGet(keys) : [])
      .map(([key, text]) => [key, parseHead(text)])
      .filter(([, head]) => head);
    // Anything else is another user's, or was left by a write that was cut short.
    const inUse = new Set(heads.flatMap(([key, head]) => [key, ...chunkKeysOf(key, head)]));
    await removeWhere((key) => !inUse.has(key));
    heads.forEach(([key, head]) => known.set(key, { head }));
    return Object.fromEntries(heads.map(([key, head]) => [key.slice(prefix.length), head.notes]));
  }

  async function readLists(key) {
    const { head } = known.get(key);
    const keys = chunkKeysOf(key, head);
    const texts = new Map(keys.length ? await storage.multiGet(keys) : []);
    const lists = {};
    for (const [name, numbers] of Object.entries(head.chunks)) {
      lists[name] = numbers.flatMap((number) => unpack(JSON.parse(texts.get(`${key}#${number}`))));
      if (lists[name].length !== head.lengths[name]) return null;
    }
    known.set(key, { head, lists });
    return lists;
  }

  async function writeChunks(chunks) {
    for (const some of inParts(chunks, CHUNKS_AT_ONCE)) {
      await storage.multiSet(some.map(([key, rows]) => [key, JSON.stringify(pack(rows))]));
    }
  }

  async function write(key, notes, lists) {
    const before = known.get(key) ?? { head: { next: 0 } };
    const head = { ...before.head, notes, ...(lists && { chunks: {}, lengths: {} }) };
    const size = chunkSizeOf(key);
    const changed = [];
    for (const [name, rows] of Object.entries(lists ?? {})) {
      const earlier = inParts(before.lists?.[name] ?? [], size);
      head.lengths[name] = rows.length;
      head.chunks[name] = inParts(rows, size).map((now, at) => {
        const then = earlier[at] ?? [];
        const isSame = now.length === then.length && now.every((row, place) => row === then[place]);
        if (isSame) return before.head.chunks[name][at];
        changed.push([`${key}#${head.next}`, now]);
        return head.next++;
      });
    }
    await writeChunks(changed);
    await storage.setItem(key, JSON.stringify(head));
    known.set(key, { head, lists: lists ?? before.lists });
    const inUse = new Set(chunkKeysOf(key, head));
    const outdated = chunkKeysOf(key, before.head).filter((each) => !inUse.has(each));
    if (outdated.length) await storage.multiRemove(outdated);
  }

  return {
    /**
     * The notes of each of a user's copies, by its name. Every other user's copies are removed.
     * @param {string} uid
     * @returns {Promise<Object<string, object>>}
     */
    open: (uid) => inTurn(() => readHeads(`${ROOT}${uid}/`), {}),

    /**
     * The lists of a copy that `open` found, or null unless they are whole.
     * @param {string} uid
     * @param {string} name
     * @returns {Promise<?CopyLists>}
     */
    load: (uid, name) => inTurn(() => readLists(`${ROOT}${uid}/${name}`)),

    /**
     * @param {string} uid
     * @param {string} name a feed's, or `books/<eventId>`
     * @param {object} notes
     * @param {?CopyLists} [lists] without them the stored ones stay
     * @returns {Promise<boolean>} whether it was stored
     */
    save(uid, name, notes, lists) {
      const key = `${ROOT}${uid}/${name}`;
      // An old book must not outlive a failed write: it lacks what is about to leave the queue.
      const giveUp = async () => Boolean(!EVENTS.test(key) && (await remove(key)));
      return inTurn(() => write(key, notes, lists).then(() => true, giveUp), false);
    },

    /** @param {string} uid @param {string} name @returns {Promise<void>} */
    remove: (uid, name) => inTurn(() => remove(`${ROOT}${uid}/${name}`)),

    clear: () => inTurn(() => removeWhere(() => true)),

    makeRoom: () => inTurn(() => removeWhere((key) => !EVENTS.test(key))),
  };
}

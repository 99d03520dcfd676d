// The queue on the phone: one key per item, per user, so that no write can damage another item.

import { ACTIONS } from '../../functions/domain/actions';
import { FORMATS } from '../../functions/domain/formats';
import { Refusal } from '../../functions/domain/refusal';
import { migrateItem } from './migrations/queue';

const prefixOf = (uid) => `nkae/outbox/${uid}/`;

function parseItem(text) {
  try {
    const { format, ...item } = migrateItem(JSON.parse(text));
    return format === FORMATS.queue && ACTIONS[item.type] && item.data ? item : null;
  } catch {
    return null;
  }
}

/** The first whole value of a field in damaged JSON. A figure with no end may have lost digits. */
function remnantOf(text, field) {
  const [, value] = new RegExp(`"${field}":("(?:[^"\\\\]|\\\\")*"|\\d+)[,}]`).exec(text) ?? [];
  return value?.startsWith('"') ? value.slice(1, -1) : value && Number(value);
}

const REMNANTS = ['type', 'eventId', 'eventName', 'contributorName', 'amountPesewas'];

/**
 * @param {PhoneStorage} storage
 * @param {() => Promise} makeRoom frees storage that only holds copies of the server's data
 * @returns {{ load, save, clear, remove }}
 */
export function createQueueStorage(storage, makeRoom) {
  const keysOf = async (uid) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(uid)));

  return {
    /**
     * A user's items, oldest first. One that is damaged is left as it is, and given as its `id`
     * with whichever of REMNANTS can be made out.
     * @param {string} uid
     * @returns {Promise<{ items: QueueItem[], unreadable: { id: string }[] }>}
     */
    async load(uid) {
      const keys = await keysOf(uid);
      const items = [];
      const unreadable = [];
      for (const [key, text] of keys.length ? await storage.multiGet(keys) : []) {
        const item = parseItem(text);
        if (item) {
          items.push(item);
          continue;
        }
        const remnants = REMNANTS.map((field) => [field, remnantOf(text, field)]);
        unreadable.push({ id: key.slice(prefixOf(uid).length), ...Object.fromEntries(remnants) });
      }
      return { items: items.sort((a, b) => a.seq - b.seq), unreadable };
    },

    /**
     * Refuses with `storage-full` if they could not be written.
     * @param {string} uid
     * @param {QueueItem | QueueItem[]} items
     */
    async save(uid, items) {
      const pairs = [items]
        .flat()
        .map((item) => [
          prefixOf(uid) + item.id,
          JSON.stringify({ format: FORMATS.queue, ...item }),
        ]);
      const write = () => storage.multiSet(pairs);
      try {
        await write().catch(() => makeRoom().then(write));
      } catch {
        throw new Refusal('storage-full');
      }
    },

    /** @param {string} uid */
    async clear(uid) {
      const keys = await keysOf(uid);
      if (keys.length) await storage.multiRemove(keys);
    },

    /** @param {string} uid @param {string[]} ids @returns {Promise<void>} */
    remove: (uid, ids) => storage.multiRemove(ids.map((id) => prefixOf(uid) + id)),
  };
}

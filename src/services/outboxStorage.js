// The queue on the phone: one key per item, per user, so that no write can damage another item.

import { FORMAT } from '../../functions/domain/entry';
import { Refusal } from '../../functions/domain/refusal';

const prefixOf = (uid) => `nkae/outbox/${uid}/`;

/** @param {() => Promise} makeRoom frees storage that only holds copies of the server's data */
export function createOutboxStorage(storage, makeRoom) {
  return {
    /** The user's items, oldest first. One that cannot be read is left as it is, and reported. */
    async load(uid, onUnreadable) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(uid)));
      const stored = keys.length ? await storage.multiGet(keys) : [];
      const items = stored.flatMap(([, text]) => {
        try {
          const { format, ...item } = JSON.parse(text);
          if (format !== FORMAT) throw new Error('Unknown queue format');
          return [item];
        } catch (error) {
          onUnreadable(error);
          return [];
        }
      });
      return items.sort((a, b) => a.seq - b.seq);
    },

    /** Refuses with `storage-full` if the item could not be written. */
    async save(uid, item) {
      const write = () =>
        storage.setItem(prefixOf(uid) + item.id, JSON.stringify({ format: FORMAT, ...item }));
      try {
        await write().catch(() => makeRoom().then(write));
      } catch {
        throw new Refusal('storage-full');
      }
    },

    remove: (uid, ids) => storage.multiRemove(ids.map((id) => prefixOf(uid) + id)),
  };
}

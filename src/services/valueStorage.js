// Small values on the phone: who is signed in, and the phone's own preferences.

import { FORMAT } from '../../functions/domain/entry';

const keyOf = (name) => `nkae/${name}`;

export function createValueStorage(storage) {
  return {
    load: async (name) => JSON.parse(await storage.getItem(keyOf(name)))?.value ?? null,
    save: (name, value) => storage.setItem(keyOf(name), JSON.stringify({ format: FORMAT, value })),
    remove: (name) => storage.removeItem(keyOf(name)),
  };
}

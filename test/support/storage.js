// AsyncStorage in memory. It is full once its values pass `room` characters.

export function memoryStorage(entries = {}) {
  const stored = new Map(Object.entries(entries));
  const used = () => [...stored.values()].reduce((sum, { length }) => sum + length, 0);
  const disk = { stored, used, room: Infinity };

  async function setItem(key, value) {
    if (used() - (stored.get(key)?.length ?? 0) + value.length > disk.room)
      throw new Error('database or disk is full');
    stored.set(key, value);
  }

  disk.storage = {
    setItem,
    getItem: async (key) => stored.get(key) ?? null,
    removeItem: async (key) => stored.delete(key),
    getAllKeys: async () => [...stored.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null]),
    multiSet: (pairs) => Promise.all(pairs.map((pair) => setItem(...pair))),
    multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
  };
  return disk;
}

// Small values on the phone: who is signed in, the phone's preferences, and how wrong its clock is.

const FORMAT = 1;

const keyOf = (name) => `nkae/${name}`;

export function createValueStorage(storage) {
  return {
    /** The value, or null if there is none. Rejects if it is damaged. */
    async load(name) {
      const text = await storage.getItem(keyOf(name));
      return text === null ? null : JSON.parse(text).value;
    },
    save: (name, value) => storage.setItem(keyOf(name), JSON.stringify({ format: FORMAT, value })),
    remove: (name) => storage.removeItem(keyOf(name)),
  };
}

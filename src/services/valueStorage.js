// Small values on the phone, such as who is signed in and the phone's preferences.

import pLimit from 'p-limit';

const FORMAT = 1;

const keyOf = (name) => `nkae/${name}`;

/** @param {PhoneStorage} storage @returns {{ load, save, remove, update }} */
export function createValueStorage(storage) {
  const inTurn = pLimit(1);

  /**
   * The value, or null if there is none. Rejects if it is damaged.
   * @param {string} name
   * @returns {Promise<any>}
   */
  async function load(name) {
    const text = await storage.getItem(keyOf(name));
    return text === null ? null : JSON.parse(text).value;
  }
  /** @param {string} name @param {any} value stored as JSON @returns {Promise<void>} */
  const save = (name, value) =>
    storage.setItem(keyOf(name), JSON.stringify({ format: FORMAT, value }));

  return {
    load,
    save,
    /** @param {string} name @returns {Promise<void>} */
    remove: (name) => storage.removeItem(keyOf(name)),

    /**
     * Stores what `change` makes of a value, and returns it. A damaged one counts as none.
     * @param {string} name
     * @param {(value: any) => any} change is given null if there is none
     * @returns {Promise<any>}
     */
    update: (name, change) =>
      inTurn(async () => {
        const value = change(await load(name).catch(() => null));
        await save(name, value);
        return value;
      }),
  };
}

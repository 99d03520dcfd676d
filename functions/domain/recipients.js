// A recipient is one person however their name was typed: two phones with no signal can each add
// it.

const { searchKey } = require('./names');
const { remembered } = require('./remembered');

const keyOf = remembered((name) => (name ? searchKey(name) : null));

/**
 * A test for spellings of a name that differ only in case, accents or punctuation.
 * @param {?string} name none matches only none
 * @returns {(other: ?string) => boolean}
 */
const sameNameAs = (name) => (other) => keyOf(name) === keyOf(other);

/**
 * @param {string[]} [known] spellings to prefer, the later ones most
 * @returns {(name: ?string) => ?string} gives any other name as it was first given to it
 */
function oneSpelling(known = []) {
  const spellings = new Map(known.map((name) => [keyOf(name), name]));
  return (name) => {
    const key = keyOf(name);
    return name && (spellings.get(key) ?? spellings.set(key, name).get(key));
  };
}

/**
 * @param {?string[]} names
 * @returns {string[]} each recipient among them, once
 */
const eachRecipient = (names) => [...new Set(names.filter(Boolean).map(oneSpelling()))];

module.exports = { eachRecipient, oneSpelling, sameNameAs };

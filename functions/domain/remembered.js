// Remembers results by their text. The same few names and towns fill a book.

const MOST_REMEMBERED = 50_000;

/**
 * @param {(text: string) => any} work
 * @returns {(text: string) => any}
 */
function remembered(work) {
  const results = new Map();
  return (text) => {
    if (results.size > MOST_REMEMBERED) results.clear();
    return results.get(text) ?? results.set(text, work(text)).get(text);
  };
}

module.exports = { remembered };

// Picks the three letters that start an event's receipt numbers.

const { searchKey } = require('../../domain/names');
const { eventsOf, readAll } = require('../common/store');

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

// Words that most events' names share, and titles.
const FILLER = new Set(
  `funeral burial memorial thanksgiving observance celebration anniversary service final rites one
   week forty days life loving memory honour the late of for in and mr mrs ms miss madam dr rev prof
   nana opanin obaapanin`.split(/\s+/),
);

/**
 * The words of an event's or an honoree's name that say whose it is.
 * @param {string} text
 * @returns {string[]} as `searchKey` spells them
 */
const tellingWords = (text) =>
  searchKey(text)
    .split(' ')
    .filter((word) => word && !FILLER.has(word));

function* candidates(text) {
  const words = searchKey(text).split(' ');
  const telling = tellingWords(text);
  const letters = `${[...telling, ...words].join('').replace(/[^a-z]/g, '')}nka`.toUpperCase();
  for (let third = 2; third < letters.length; third += 1) {
    for (let second = 1; second < third; second += 1) {
      yield letters[0] + letters[second] + letters[third];
    }
  }
  for (const second of ALPHABET) for (const third of ALPHABET) yield letters[0] + second + third;
}

/**
 * `AMA` for "Funeral of Ama", or the nearest prefix that is not among `taken`.
 * @param {{ honoree?: ?string, name: string }} event
 * @param {string[]} taken
 * @returns {string}
 */
function choosePrefix({ honoree, name }, taken) {
  for (const prefix of candidates(honoree ?? name)) if (!taken.includes(prefix)) return prefix;
  throw new Error('A user cannot have as many events as there are prefixes.');
}

/**
 * A prefix for an event, unlike those of a user's other events.
 * @param {Context} ctx
 * @param {string} uid
 * @param {{ id: string, honoree?: ?string, name: string }} event
 * @returns {Promise<string>}
 */
async function prefixFor(ctx, uid, event) {
  const events = await readAll(eventsOf(ctx, uid).select('receiptPrefix'));
  const taken = events.filter(({ id }) => id !== event.id).map((other) => other.receiptPrefix);
  return choosePrefix(event, taken);
}

module.exports = { choosePrefix, prefixFor, tellingWords };

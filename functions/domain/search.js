// Finds entries by what a user types: names however they are spelt, other text, and numbers. The
// phone and the server both search with this.

const { provisionalNumber } = require('./entry');
const { GIFT_FIELDS } = require('./giftFields');
const { searchKey } = require('./names');
const { remembered } = require('./remembered');
const { numberPatternOf } = require('./searchNumbers');
const { isSlipNumber } = require('./sources');
const { isNear, spellingOf, withoutTitles } = require('./spelling');
const { cleanText } = require('./text');

const fieldsSearchedAs = (way) =>
  GIFT_FIELDS.filter(({ searched }) => searched === way).map(({ name }) => name);
const NAME_FIELDS = fieldsSearchedAs('name');
const TEXT_FIELDS = fieldsSearchedAs('text');

// How well a row matches. A row is as good as the worst match among the typed words.
const [MISSED, NEAR, EXACT] = [0, 1, 2];

/** The words of a text, as `searchKey` spells them. @type {(text: string) => string[]} */
const wordsOf = remembered((text) => searchKey(text).split(' ').filter(Boolean));
const spelt = remembered(spellingOf);

const wordsIn = (row, fields) => fields.flatMap((name) => (row[name] ? wordsOf(row[name]) : []));

const keysByRow = new WeakMap();

/**
 * What a row is found by.
 * @param {Partial<Entry>} row
 * @returns {{ names: Spelling[], joined: string, words: string[], text: string, numbers: string }}
 */
function keysOf(row) {
  let keys = keysByRow.get(row);
  if (!keys) {
    const names = wordsIn(row, NAME_FIELDS);
    // An announcement has no number, and its id is no entry's.
    const provisional = row.recordedById && provisionalNumber(row.id);
    const [slip, leaf] = isSlipNumber(row.paperNo) ? [row.paperNo] : [null, row.paperNo];
    const paper = leaf ? ['leaf', leaf.toLowerCase()] : [];
    const words = [...names, ...wordsIn(row, TEXT_FIELDS), ...paper];
    keys = {
      names: names.map(spelt),
      joined: names.join(''),
      words,
      text: words.join(' '),
      numbers: [row.receiptNo, row.contributorPhone, provisional, slip].join(' '),
    };
    keysByRow.set(row, keys);
  }
  return keys;
}

const indexes = new WeakMap();

/**
 * For each different word and name in a list, the places of its rows. So each is compared only
 * once.
 */
function indexOf(rows) {
  if (indexes.has(rows)) return indexes.get(rows);
  const index = { keys: rows.map(keysOf), words: new Map(), names: new Map(), joined: new Map() };
  const add = (places, key, at) => (places.get(key) ?? places.set(key, []).get(key)).push(at);
  index.keys.forEach(({ words, names, joined }, at) => {
    for (const word of words) add(index.words, word, at);
    for (const name of names) add(index.names, name, at);
    add(index.joined, joined, at);
  });
  indexes.set(rows, index);
  return index;
}

// Fewer letters than this would often be found across the gap between two unrelated names.
const SHORTEST_JOINED = 6;

/** How well each row of an index matches one typed word. */
function matchWord(index, word, isNeeded) {
  const matches = new Uint8Array(index.keys.length).fill(isNeeded ? MISSED : NEAR);
  const mark = (keys, match, test) =>
    keys.forEach((places, key) => {
      if (test(key)) for (const at of places) matches[at] = match;
    });
  const typed = spellingOf(word);
  // Half-way through "3dem", a 3 may still be an ɛ.
  const asLetters = /[a-z]/.test(word) && word.includes('3') && word.replace(/3/g, 'e');
  mark(index.names, NEAR, (name) => isNear(typed, name));
  if (word.length >= SHORTEST_JOINED) mark(index.joined, NEAR, (name) => name.includes(word));
  mark(
    index.words,
    EXACT,
    (each) => each.includes(word) || (asLetters && each.includes(asLetters)),
  );
  return matches;
}

function matchFigures({ keys }, figures) {
  const pattern = numberPatternOf(figures);
  return keys.map(({ text, numbers }) =>
    text.includes(figures) || pattern.test(numbers) ? EXACT : MISSED,
  );
}

/**
 * A query's parts.
 * @param {?string} query
 * @returns {{ typed: string, words: string[], needed: string[], figures: string[] }} a title is not
 *   `needed`. Figures typed in groups, as a phone number is, stay together.
 */
function readQuery(query) {
  const typed = cleanText(query).normalize('NFKC');
  const parts = searchKey(typed).match(/\d+(?: \d+)*(?= |$)|\S+/g) ?? [];
  const words = parts.filter((part) => /[^\d ]/.test(part));
  const figures = parts.filter((part) => !words.includes(part));
  return { typed, words, needed: withoutTitles(words), figures };
}

/**
 * @template {Partial<Entry>} T
 * @param {T[]} rows are indexed at their first search, so the list must not be changed afterwards
 * @param {?string} query a blank one gives every row
 * @returns {T[]} those that have all that was typed: exact matches first, each kind in its order
 */
function searchEntries(rows, query) {
  const { typed, words, needed, figures } = readQuery(query);
  if (!typed) return rows;
  const index = indexOf(rows);
  const whole = !figures.includes(typed) && numberPatternOf(typed);
  const parts = [
    ...words.map((word) => matchWord(index, word, needed.includes(word))),
    ...figures.map((each) => matchFigures(index, each)),
  ];
  const found = { [NEAR]: [], [EXACT]: [] };
  for (let at = 0; at < rows.length; at += 1) {
    let match = parts.length ? EXACT : MISSED;
    for (let part = 0; match && part < parts.length; part += 1) {
      match = Math.min(match, parts[part][at]);
    }
    if (whole && match < EXACT && whole.test(index.keys[at].numbers)) match = EXACT;
    if (match) found[match].push(rows[at]);
  }
  return found[EXACT].concat(found[NEAR]);
}

module.exports = { keysOf, readQuery, searchEntries, wordsOf };

// Finds entries by what a user types: names however they are spelt, other text, and numbers. The
// phone and the server both search with this.

const { provisionalNumber } = require('./entry');
const { GIFT_FIELDS } = require('./giftFields');
const { searchKey } = require('./names');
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

const MOST_REMEMBERED = 50_000;

/** Remembers results by their text. The same few names and towns fill a book. */
function remembered(work) {
  const results = new Map();
  return (text) => {
    if (results.size > MOST_REMEMBERED) results.clear();
    return results.get(text) ?? results.set(text, work(text)).get(text);
  };
}

/** The words of a text, as `searchKey` spells them. */
const wordsOf = remembered((text) => searchKey(text).split(' ').filter(Boolean));
const spelt = remembered((word) => ({ ...spellingOf(word), comparedWith: null, isNear: false }));

const wordsIn = (row, fields) => fields.flatMap((name) => (row[name] ? wordsOf(row[name]) : []));

const keysByRow = new WeakMap();

/**
 * What a row is found by.
 * @param {object} row an entry, or anything with some of an entry's fields
 * @returns {{ names: object[], joined: string, text: string, numbers: string }}
 */
function keysOf(row) {
  let keys = keysByRow.get(row);
  if (!keys) {
    const names = wordsIn(row, NAME_FIELDS);
    // An announcement has no number, and its id is no entry's.
    const provisional = row.recordedById && provisionalNumber(row.id);
    const [slip, leaf] = isSlipNumber(row.paperNo) ? [row.paperNo] : [null, row.paperNo];
    const paper = leaf ? ['leaf', leaf.toLowerCase()] : [];
    keys = {
      names: names.map(spelt),
      joined: names.join(''),
      text: [...names, ...wordsIn(row, TEXT_FIELDS), ...paper].join(' '),
      numbers: [row.receiptNo, row.contributorPhone, provisional, slip].join(' '),
    };
    keysByRow.set(row, keys);
  }
  return keys;
}

// Fewer letters than this would often be found across the gap between two unrelated names.
const SHORTEST_JOINED = 6;

function wordMatcher(word, isNeeded) {
  // Half-way through "3dem", a 3 may still be an ɛ.
  const asLetters = /[a-z]/.test(word) && word.includes('3') && word.replace(/3/g, 'e');
  const typed = spellingOf(word);
  // Rows share their words, so each is compared once.
  const soundsLike = (name) => {
    if (name.comparedWith !== typed) {
      Object.assign(name, { comparedWith: typed, isNear: isNear(typed, name) });
    }
    return name.isNear;
  };
  return ({ names, joined, text }) => {
    if (text.includes(word) || (asLetters && text.includes(asLetters))) return EXACT;
    const isJoined = word.length >= SHORTEST_JOINED && joined.includes(word);
    return !isNeeded || isJoined || names.some(soundsLike) ? NEAR : MISSED;
  };
}

function figuresMatcher(figures) {
  const pattern = numberPatternOf(figures);
  return ({ text, numbers }) => (text.includes(figures) || pattern.test(numbers) ? EXACT : MISSED);
}

/**
 * A query's parts.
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

/** The rows that have all that was typed: exact matches first, each kind in the order given. */
function searchEntries(rows, query) {
  const { typed, words, needed, figures } = readQuery(query);
  if (!typed) return rows;
  const whole = numberPatternOf(typed);
  const matchers = [
    ...words.map((word) => wordMatcher(word, needed.includes(word))),
    ...figures.map(figuresMatcher),
  ];
  const found = { [NEAR]: [], [EXACT]: [] };
  for (const row of rows) {
    const keys = keysOf(row);
    let match = matchers.length ? EXACT : MISSED;
    for (let at = 0; match && at < matchers.length; at += 1) {
      match = Math.min(match, matchers[at](keys));
    }
    if (match < EXACT && whole?.test(keys.numbers)) match = EXACT;
    if (match) found[match].push(row);
  }
  return found[EXACT].concat(found[NEAR]);
}

module.exports = { keysOf, readQuery, searchEntries, wordsOf };

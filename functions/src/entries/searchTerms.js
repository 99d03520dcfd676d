// The index that finds entries by their words, numbers and sources. For a search it only narrows
// them down; domain/search.js then decides which match.

const { readProvisionalNumber, readReceiptNumber } = require('../../domain/receiptNumbers');
const { keysOf, readQuery } = require('../../domain/search');
const { keysHeldBy, sourcesOf } = require('../../domain/sources');
const { nearKeysOf, spellingOf } = require('../../domain/spelling');

// Firestore takes 30 values in one query, and one typed sign can unfold into many letters.
const MOST_ASKED = 30;
const LONGEST_WORD = 20;
// However a phone number is spelt, it ends alike.
const PHONE_END = 7;

const cut = (word) => [...word].slice(0, LONGEST_WORD).join('');
const nearKeys = (word) => nearKeysOf(spellingOf(cut(word)));

/** Each word run together with the next, for Osei Tutu and Oseitutu. */
const pairsOf = (words) => words.slice(1).map((word, at) => cut(words[at] + word));

/** @param {Entry} entry @returns {string[]} what is stored with an entry as `searchTerms` */
function searchTermsOf(entry) {
  const { names, text } = keysOf(entry);
  const words = names.map(({ word }) => word);
  const terms = [
    ...words.flatMap(nearKeys),
    ...pairsOf(words),
    ...text.split(' ').map(cut),
    entry.contributorPhone?.slice(-PHONE_END),
    entry.receiptSeq && `#${entry.receiptSeq}`,
    ...keysHeldBy(entry),
  ];
  return [...new Set(terms.filter(Boolean))];
}

/**
 * The terms to look for in `searchTerms`. An entry that has the query's whole words, or its whole
 * number, holds at least one of them.
 * @param {string} query as typed
 * @returns {string[]}
 */
function termsToAsk(query) {
  const { typed, needed, figures } = readQuery(query);
  const [longest] = [...needed].sort((a, b) => b.length - a.length);
  const [lastFigures] = /\d+$/.exec(readReceiptNumber(typed) ?? typed) ?? [];
  const slip = readProvisionalNumber(typed);
  const terms = [
    ...(slip ? [slip, ...sourcesOf({ paperNo: slip })] : []),
    lastFigures && `#${Number(lastFigures)}`,
    ...(longest ? nearKeys(longest) : []),
    ...figures.flatMap((each) => [each.replace(/ /g, '').slice(-PHONE_END), cut(each)]),
    ...pairsOf(needed),
  ];
  return [...new Set(terms.filter(Boolean))].slice(0, MOST_ASKED);
}

module.exports = { searchTermsOf, termsToAsk };

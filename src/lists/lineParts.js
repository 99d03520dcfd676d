// The parts of a written line that have a shape of their own: a phone, a date, an id, a thing.

const { DATE } = require('./days');

const PHONE = new RegExp(
  `(?<![\\d+])(?<!\\d[,.])(?:${[
    '(?:(?:\\+|00)?233[ -]?(?:\\(0\\) ?|0)?|0)[235](?:[ -]?\\d){8}',
    '\\+\\d{8,15}',
    '\\+\\d[\\d ]{7,16}\\d(?= ?[-–—:)|]|$)',
    '[25]\\d{8}',
    // Too short or too long, but surely meant as one.
    '0\\d{6,11}',
  ].join('|')})(?!\\d)`,
);
const THINGS =
  '(?:bag|crate|pack|carton|box|bottle|gallon|tuber|piece|yard|sachet|bundle|basket|goat|sheep|ram|cow|fowl|chicken|wreath|chair|canop|cloth|schnapp|yam)(?:s|es|y|ies)?';

/** In the order that they are taken out. The first group, if there is one, is the value. */
const PARTS = Object.entries({
  receipt: /\b(?:P-[0-9A-F]{8}|[A-Z]{3}-20\d\d-\d{5})\b/i,
  reference:
    /\b(?:ref(?:erence)?|(?:transaction|trans|txn) ?id|id|(?<=cheque |chq )no)\b[.:# ]*([a-z]*\d[\w.]{3,}\w)/i,
  contributorPhone: PHONE,
  givenOn: new RegExp(`(?:\\bon )?(?<![\\w/])(?<!\\d[,.])(${DATE})(?![\\w/]|[,.]\\d)`, 'i'),
  item: new RegExp(
    `(?:\\b(?:and|plus) )?(?<![\\w,₵¢$£€]|\\d\\.|gh[sc₵¢]? )((?:\\d\\d? ?|(?:an?|one|two|three|four|five|six|ten) )${THINGS}\\b(?: of(?: (?!(?:and|plus|from|by|gh[sc]?)\\b)[a-z]+)+)?)(?: (?:and|plus)\\b)?`,
    'i',
  ),
});

const EDGE = /[\s\-–—−:;=,.|/>→+&@]/;

/**
 * Without the dashes, dots and empty brackets that parted it from its neighbours.
 * @param {string} text @returns {string}
 */
function trimmed(text) {
  const signs = [...text.replace(/[([][\s|]*[)\]]/g, ' ')];
  const first = signs.findIndex((sign) => !EDGE.test(sign));
  const last = signs.findLastIndex((sign) => !EDGE.test(sign) && !'(['.includes(sign));
  return signs
    .slice(first, last + 1)
    .join('')
    .replace(/[ |]+/g, ' ');
}

/**
 * @param {string} line
 * @returns {{ typed: Typed, rest: string }} `rest` has a bar where each part was
 */
function takeParts(line) {
  const typed = {};
  let rest = line;
  for (const [field, pattern] of PARTS) {
    const found = pattern.exec(rest);
    if (!found) continue;
    typed[field] = found[1] ?? found[0];
    rest = rest.replace(pattern, ' | ').replace(/[([] *\| *[)\]]/, ' | ');
  }
  return { typed, rest: rest.replace(/\b(?:tel|phone|mob|contact)[.: ]*\|/i, '|') };
}

module.exports = { PHONE, takeParts, trimmed };
